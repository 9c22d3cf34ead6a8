import 'expo-router/entry';

import { holdSplash } from '@/services/systemChrome';
import { start } from '@/store/startupStore';

// The database opens while the first screen's code loads.
holdSplash();
void start();

import { holdSplash } from '@/services/systemChrome';

import { start } from './startupStore';

holdSplash();
void start();

import { Linking } from 'react-native';

import { strings } from '@/constants/strings';

/** For a notice about a refused permission. */
export const systemSettingsAction = { label: strings.openSystemSettings, onPress: () => void Linking.openSettings() };

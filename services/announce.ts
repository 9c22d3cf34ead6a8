import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say this, if one is running. */
export const announce = (message: string) => AccessibilityInfo.announceForAccessibility(message);

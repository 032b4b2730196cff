import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './screen-reader';

export function createDeviceScreenReader(): ScreenReader {
  return { announce: (message) => AccessibilityInfo.announceForAccessibility(message) };
}

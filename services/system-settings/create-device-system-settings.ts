import { getCalendars } from 'expo-localization';
import { Linking } from 'react-native';

import type { SystemSettings } from './system-settings';

export function createDeviceSystemSettings(): SystemSettings {
  return {
    getTimeSettings() {
      const [calendar] = getCalendars();
      return { timeZone: calendar.timeZone ?? 'UTC', uses24HourClock: calendar.uses24hourClock ?? false };
    },
    open: () => void Linking.openSettings(),
  };
}

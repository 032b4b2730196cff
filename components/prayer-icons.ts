import type { IconName } from '@/components/ui/icon';
import type { PrayerTimeName } from '@/lib/prayer-times/prayer-day';

export const PRAYER_ICONS: Record<PrayerTimeName, IconName> = {
  fajr: 'weather-sunset-up',
  sunrise: 'weather-sunny',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

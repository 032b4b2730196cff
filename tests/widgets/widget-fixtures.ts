import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { createWidgetCache } from '@/lib/widgets/widget-cache';
import { MAKKAH_SETTINGS } from '@/tests/support/stored-records';

/** Friday 22 January 2027, 16:18 in Makkah. All six times of this day equal the official table. */
export const FRIDAY_AFTERNOON_MS = Date.parse('2027-01-22T16:18+03:00');
export const MAGHRIB_MS = Date.parse('2027-01-22T18:04+03:00');

export function createTestCache({
  location = MAKKAH_SETTINGS,
  publishedAtMs = FRIDAY_AFTERNOON_MS,
  ...overrides
} = {}) {
  const settings = {
    getPrayerDay: (date) => calculatePrayerDay({ date, ...location }),
    tz: location.tz,
    locationName: 'Makkah',
    language: 'en',
    theme: 'system',
    uses24HourClock: false,
    hijriOffsetDays: 0,
    ...overrides,
  };
  return createWidgetCache(settings, publishedAtMs);
}

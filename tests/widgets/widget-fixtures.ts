import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { createWidgetCache } from '@/lib/widgets/widget-cache';
import { DEFAULT_NOW, MAKKAH_SETTINGS } from '@/tests/support/stored-records';

/** Friday 15 January 2027, 16:18 in Makkah. */
export const FRIDAY_AFTERNOON_MS = Date.parse(DEFAULT_NOW);
export const MAGHRIB_MS = Date.parse('2027-01-15T18:00+03:00');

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

import type { Coordinates } from '@/lib/geo/coordinates';
import { isInRamadan } from '@/lib/hijri/convert-to-hijri';
import { addDays } from '@/lib/time/civil-date';

import { calculatePrayerDay } from './calculate-prayer-day';
import type { CalculationOptions } from './calculation-options';
import { findNextPrayer } from './find-next-prayer';
import type { PrayerDay } from './prayer-day';

/**
 * Returns the day of the Ramadan fast in progress, or after iftar that of the next one; otherwise null.
 * A minute offset can lengthen the fast but never shorten it: iftar is never before sunset.
 */
export function findFastingDay(
  { lat, lng, tz }: Coordinates & { tz: string },
  options: CalculationOptions,
  nowMs: number,
): PrayerDay | null {
  const { fajr = 0, maghrib = 0 } = options.minuteOffsetsByPrayer;
  const minuteOffsetsByPrayer = { fajr: Math.min(fajr, 0), maghrib: Math.max(maghrib, 0) };
  const getFastingDay = (date: string): PrayerDay =>
    calculatePrayerDay({ date, lat, lng, tz }, { ...options, minuteOffsetsByPrayer });

  const nextPrayer = findNextPrayer(getFastingDay, tz, nowMs);
  const date = addDays(nextPrayer.prayerDay.date, nextPrayer.name === 'isha' ? 1 : 0);
  return isInRamadan(date, options.hijriOffsetDays) ? getFastingDay(date) : null;
}

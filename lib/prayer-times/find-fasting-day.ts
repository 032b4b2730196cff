import { isInRamadan } from '@/lib/hijri/convert-to-hijri';
import { addDays } from '@/lib/time/civil-date';

import type { NextPrayer } from './find-next-prayer';
import type { PrayerDay, PrayerDayCalculator } from './prayer-day';

/** Returns the day of the Ramadan fast in progress, or after Maghrib that of the next one; otherwise null. */
export function findFastingDay(
  getPrayerDay: PrayerDayCalculator,
  nextPrayer: NextPrayer,
  hijriOffsetDays: number,
): PrayerDay | null {
  const date = addDays(nextPrayer.prayerDay.date, nextPrayer.name === 'isha' ? 1 : 0);
  return isInRamadan(date, hijriOffsetDays) ? getPrayerDay(date) : null;
}

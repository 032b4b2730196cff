import { addDays } from '@/lib/time/civil-date';
import { getCivilDate } from '@/lib/time/time-zone';

import { PRAYER_NAMES, type PrayerDay, type PrayerDayCalculator, type PrayerName } from './prayer-day';

export interface NextPrayer {
  name: PrayerName;
  atMs: number;
  prayerDay: PrayerDay;
}

/** Returns the first prayer strictly after `nowMs`. Sunrise is not a prayer. */
export function findNextPrayer(getPrayerDay: PrayerDayCalculator, tz: string, nowMs: number): NextPrayer {
  // The search starts with yesterday, whose Maghrib and Isha can fall after midnight.
  for (let date = addDays(getCivilDate(tz, nowMs), -1); ; date = addDays(date, 1)) {
    const prayerDay = getPrayerDay(date);
    const name = PRAYER_NAMES.find((prayerName) => Date.parse(prayerDay[prayerName]) > nowMs);
    if (name) {
      return { name, atMs: Date.parse(prayerDay[name]), prayerDay };
    }
  }
}

import type { PrayerDay, PrayerDayCalculator } from '@/lib/prayer-times/prayer-day';
import { addDays } from '@/lib/time/civil-date';
import { getCivilDate } from '@/lib/time/time-zone';

import { getAdhkarWindowRange, type AdhkarWindow } from './adhkar-window';

export interface AdhkarPeriod {
  /** The date of the prayer day, which runs from one Fajr to the next. Progress belongs to it. */
  date: string;
  /** The window that opened last. Evening takes precedence where the two overlap. */
  latestWindow: AdhkarWindow;
  /** `latestWindow` until it ends, then null. */
  currentWindow: AdhkarWindow | null;
}

function findPrayerDay(getPrayerDay: PrayerDayCalculator, tz: string, nowMs: number): PrayerDay {
  // At high latitudes tomorrow's Fajr can precede midnight, so the search starts from tomorrow.
  let prayerDay = getPrayerDay(addDays(getCivilDate(tz, nowMs), 1));
  while (Date.parse(prayerDay.fajr) > nowMs) {
    prayerDay = getPrayerDay(addDays(prayerDay.date, -1));
  }
  return prayerDay;
}

export function findAdhkarPeriod(getPrayerDay: PrayerDayCalculator, tz: string, nowMs: number): AdhkarPeriod {
  const prayerDay = findPrayerDay(getPrayerDay, tz, nowMs);
  const latestWindow = nowMs >= getAdhkarWindowRange(prayerDay, 'evening').startMs ? 'evening' : 'morning';
  const isOpen = nowMs < getAdhkarWindowRange(prayerDay, latestWindow).endMs;

  return { date: prayerDay.date, latestWindow, currentWindow: isOpen ? latestWindow : null };
}

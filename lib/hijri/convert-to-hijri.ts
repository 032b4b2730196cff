import { type CalendarDate, toEpochDay } from '@/lib/time/civil-date';

import { lookUpHijriDate } from './hijri-table';

export const RAMADAN_MONTH = 9;

/** Returns the date in the Umm al-Qura calendar. Throws if `isoDate` is invalid or outside the table. */
export function convertToHijri(isoDate: string): CalendarDate {
  return lookUpHijriDate(toEpochDay(isoDate));
}

/** Applies the moon-sighting adjustment: with `hijriOffsetDays` of 1, every month starts a day earlier. */
export function convertToAdjustedHijri(isoDate: string, hijriOffsetDays: number): CalendarDate {
  return lookUpHijriDate(toEpochDay(isoDate) + hijriOffsetDays);
}

export function isInRamadan(isoDate: string, hijriOffsetDays: number): boolean {
  return convertToAdjustedHijri(isoDate, hijriOffsetDays).month === RAMADAN_MONTH;
}

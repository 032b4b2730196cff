import { convertToAdjustedHijri } from '@/lib/hijri/convert-to-hijri';
import { type DateRange, getSupportedDateRange, isInDateRange } from '@/lib/hijri/supported-date-range';
import { addDays, type CalendarDate, parseGregorianDate } from '@/lib/time/civil-date';
import type { CalendarSystem } from '@/lib/time/format-date';

import type { PrayerDay, PrayerDayCalculator } from './prayer-day';

export interface TimetableDay extends Record<CalendarSystem, CalendarDate> {
  prayerDay: PrayerDay;
}

export interface MonthTimetable extends DateRange {
  days: TimetableDay[];
}

export interface MonthQuery {
  /** Any date of the month. */
  date: string;
  calendarSystem: CalendarSystem;
  hijriOffsetDays: number;
}

export function convertToBothCalendars(
  isoDate: string,
  hijriOffsetDays: number,
): Record<CalendarSystem, CalendarDate> {
  return { hijri: convertToAdjustedHijri(isoDate, hijriOffsetDays), gregorian: parseGregorianDate(isoDate) };
}

/** A Gregorian month at an end of the Hijri table is cut off at that end. */
function findMonthRange({ date, calendarSystem, hijriOffsetDays }: MonthQuery): DateRange {
  const supportedRange = getSupportedDateRange(hijriOffsetDays);
  const { month } = convertToBothCalendars(date, hijriOffsetDays)[calendarSystem];

  function isInMonth(isoDate: string): boolean {
    return (
      isInDateRange(isoDate, supportedRange) &&
      convertToBothCalendars(isoDate, hijriOffsetDays)[calendarSystem].month === month
    );
  }

  function findBoundary(dayStep: 1 | -1): string {
    let boundaryDate = date;
    while (isInMonth(addDays(boundaryDate, dayStep))) {
      boundaryDate = addDays(boundaryDate, dayStep);
    }
    return boundaryDate;
  }

  return { firstDate: findBoundary(-1), lastDate: findBoundary(1) };
}

export function buildMonthTimetable(getPrayerDay: PrayerDayCalculator, query: MonthQuery): MonthTimetable {
  const { firstDate, lastDate } = findMonthRange(query);
  const days: TimetableDay[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    days.push({ ...convertToBothCalendars(date, query.hijriOffsetDays), prayerDay: getPrayerDay(date) });
  }
  return { firstDate, lastDate, days };
}

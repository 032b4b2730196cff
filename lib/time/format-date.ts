import type { Translator } from '@/locales/get-translator';

import { type CalendarDate, getWeekdayIndex, parseGregorianDate } from './civil-date';

export type CalendarSystem = 'hijri' | 'gregorian';

type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;
type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

function formatMonthName(calendarSystem: CalendarSystem, month: number, t: Translator): string {
  return t(`calendar.months.${calendarSystem}.month${month as MonthNumber}`);
}

/** Example: "15 January". */
export function formatDayAndMonth(
  calendarSystem: CalendarSystem,
  { month, day }: CalendarDate,
  t: Translator,
): string {
  return `${day} ${formatMonthName(calendarSystem, month, t)}`;
}

/** Example: "January 2027". */
function formatMonthAndYear(
  calendarSystem: CalendarSystem,
  { year, month }: CalendarDate,
  t: Translator,
): string {
  return `${formatMonthName(calendarSystem, month, t)} ${year}`;
}

/** Example: "January – February 2027". A month or a year that both dates share is named once. */
export function formatMonthRange(
  calendarSystem: CalendarSystem,
  first: CalendarDate,
  last: CalendarDate,
  t: Translator,
): string {
  const end = formatMonthAndYear(calendarSystem, last, t);
  if (first.year !== last.year) {
    return `${formatMonthAndYear(calendarSystem, first, t)} – ${end}`;
  }
  return first.month === last.month ? end : `${formatMonthName(calendarSystem, first.month, t)} – ${end}`;
}

/** Example: "15 January 2027". */
export function formatGregorianDate(isoDate: string, t: Translator): string {
  const date = parseGregorianDate(isoDate);
  return `${date.day} ${formatMonthAndYear('gregorian', date, t)}`;
}

/** Example: "7 Sha‘ban 1448". */
export function formatHijriDate(date: CalendarDate, t: Translator): string {
  return `${date.day} ${formatMonthAndYear('hijri', date, t)}`;
}

export function formatWeekday(isoDate: string, t: Translator): string {
  return t(`calendar.weekdays.day${getWeekdayIndex(isoDate) as WeekdayIndex}`);
}

import type { Translator } from '@/locales/get-translator';

import { type CalendarDate, getWeekdayIndex, parseGregorianDate } from './civil-date';

export type CalendarSystem = 'hijri' | 'gregorian';

type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;
type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export function formatMonthName(calendarSystem: CalendarSystem, month: number, t: Translator): string {
  return t(`calendar.months.${calendarSystem}.month${month as MonthNumber}`);
}

/** Example: "15 January 2027". */
export function formatGregorianDate(isoDate: string, t: Translator): string {
  const { year, month, day } = parseGregorianDate(isoDate);
  return `${day} ${formatMonthName('gregorian', month, t)} ${year}`;
}

/** Example: "7 Sha‘ban 1448". */
export function formatHijriDate({ year, month, day }: CalendarDate, t: Translator): string {
  return `${day} ${formatMonthName('hijri', month, t)} ${year}`;
}

export function formatWeekday(isoDate: string, t: Translator): string {
  return t(`calendar.weekdays.day${getWeekdayIndex(isoDate) as WeekdayIndex}`);
}

import type { ParseKeys } from 'i18next';

import type { DateRange } from '@/lib/hijri/supported-date-range';
import { isFriday } from '@/lib/time/civil-date';
import { type ClockFormat, formatClockTimeParts, joinClockTimeParts } from '@/lib/time/format-clock-time';
import {
  type CalendarSystem,
  formatDayAndMonth,
  formatMonthRange,
  formatWeekday,
} from '@/lib/time/format-date';
import type { Translator } from '@/locales/get-translator';

import { getPrayerLabel } from './get-prayer-label';
import {
  buildMonthTimetable,
  convertToBothCalendars,
  type MonthQuery,
  type TimetableDay,
} from './month-timetable';
import {
  PRAYER_TIME_NAMES,
  type PrayerDay,
  type PrayerDayCalculator,
  type PrayerTimeName,
} from './prayer-day';

interface TimeCell {
  name: PrayerTimeName;
  label: string;
  /** The time without its period, followed by an asterisk if it is estimated. */
  shortTime: string;
  /** The label, the full time and the estimated mark, for screen readers. */
  spokenText: string;
}

export interface TimetableRow {
  date: string;
  isFriday: boolean;
  title: string;
  /** The same day in the other calendar. */
  subtitle: string;
  cells: TimeCell[];
}

export interface TimetableDescription extends DateRange {
  title: string;
  subtitle: string;
  rows: TimetableRow[];
  hasEstimatedTimes: boolean;
}

const OTHER_CALENDAR_SYSTEM = { hijri: 'gregorian', gregorian: 'hijri' } as const;

export function describeTimeCell(
  prayerDay: PrayerDay,
  name: PrayerTimeName,
  clockFormat: ClockFormat,
): TimeCell {
  const { t } = clockFormat;
  const label = getPrayerLabel(name, prayerDay.date, t);
  const timeParts = formatClockTimeParts(Date.parse(prayerDay[name]), clockFormat);
  const spokenText = `${label} ${joinClockTimeParts(timeParts)}`;

  return prayerDay.estimatedTimes.includes(name)
    ? {
        name,
        label,
        shortTime: `${timeParts.digits}*`,
        spokenText: `${spokenText} ${t('prayerTimes.estimated')}`,
      }
    : { name, label, shortTime: timeParts.digits, spokenText };
}

function describeRow(
  day: TimetableDay,
  calendarSystem: CalendarSystem,
  clockFormat: ClockFormat,
): TimetableRow {
  const { t } = clockFormat;
  const { date } = day.prayerDay;
  const otherSystem = OTHER_CALENDAR_SYSTEM[calendarSystem];

  return {
    date,
    isFriday: isFriday(date),
    title: `${formatWeekday(date, t)} ${formatDayAndMonth(calendarSystem, day[calendarSystem], t)}`,
    subtitle: formatDayAndMonth(otherSystem, day[otherSystem], t),
    cells: PRAYER_TIME_NAMES.map((name) => describeTimeCell(day.prayerDay, name, clockFormat)),
  };
}

/** A month repeats some 20 keys 450 times, and i18next's lookup is slow. The result takes no interpolation values. */
function cacheTranslations(t: Translator): Translator {
  const textsByKey = new Map<ParseKeys, string>();
  return ((key: ParseKeys) => {
    const text = textsByKey.get(key) ?? t(key);
    textsByKey.set(key, text);
    return text;
  }) as Translator;
}

/** Returns every text of one month's timetable. */
export function describeTimetable(
  getPrayerDay: PrayerDayCalculator,
  query: MonthQuery,
  clockFormat: ClockFormat,
): TimetableDescription {
  const { firstDate, lastDate, days } = buildMonthTimetable(getPrayerDay, query);
  const first = convertToBothCalendars(firstDate, query.hijriOffsetDays);
  const last = convertToBothCalendars(lastDate, query.hijriOffsetDays);
  const rowFormat = { ...clockFormat, t: cacheTranslations(clockFormat.t) };

  function formatMonths(calendarSystem: CalendarSystem): string {
    return formatMonthRange(calendarSystem, first[calendarSystem], last[calendarSystem], clockFormat.t);
  }

  return {
    firstDate,
    lastDate,
    title: formatMonths(query.calendarSystem),
    subtitle: formatMonths(OTHER_CALENDAR_SYSTEM[query.calendarSystem]),
    rows: days.map((day) => describeRow(day, query.calendarSystem, rowFormat)),
    hasEstimatedTimes: days.some(({ prayerDay }) => prayerDay.estimatedTimes.length > 0),
  };
}

import { convertToAdjustedHijri } from '@/lib/hijri/convert-to-hijri';
import { getPrayerLabel } from '@/lib/prayer-times/get-prayer-label';
import { PRAYER_TIME_NAMES, type PrayerDay, type PrayerTimeName } from '@/lib/prayer-times/prayer-day';
import { formatClockTime, formatClockTimeParts } from '@/lib/time/format-clock-time';
import { formatDayAndMonth, formatWeekday } from '@/lib/time/format-date';
import type { Translator } from '@/locales/get-translator';

import type { WidgetCache } from './widget-cache';

const ESTIMATE_MARK = '≈';

export interface WidgetTime {
  name: PrayerTimeName;
  label: string;
  /** The clock time, with AM or PM on a 12-hour clock. */
  time: string;
  /** The clock time without AM or PM, for narrow cells. */
  digits: string;
}

export interface WidgetDay {
  /** The weekday and the Hijri day and month. The year would crowd out the location name. */
  dateText: string;
  times: WidgetTime[];
}

export function formatWidgetTime(
  prayerDay: PrayerDay,
  name: PrayerTimeName,
  { uses24HourClock }: WidgetCache,
  t: Translator,
): WidgetTime {
  const instantMs = Date.parse(prayerDay[name]);
  const clockFormat = { tz: prayerDay.tz, uses24HourClock, t };
  const prefix = prayerDay.estimatedTimes.includes(name) ? ESTIMATE_MARK : '';
  return {
    name,
    label: getPrayerLabel(name, prayerDay.date, t),
    time: prefix + formatClockTime(instantMs, clockFormat),
    digits: prefix + formatClockTimeParts(instantMs, clockFormat).digits,
  };
}

export function formatWidgetDay(prayerDay: PrayerDay, cache: WidgetCache, t: Translator): WidgetDay {
  const hijriDate = convertToAdjustedHijri(prayerDay.date, cache.hijriOffsetDays);
  return {
    dateText: `${formatWeekday(prayerDay.date, t)} ${formatDayAndMonth('hijri', hijriDate, t)}`,
    times: PRAYER_TIME_NAMES.map((name) => formatWidgetTime(prayerDay, name, cache, t)),
  };
}

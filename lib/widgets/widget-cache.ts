import * as v from 'valibot';

import { THEME_PREFERENCES } from '@/constants/theme';
import { PRAYER_TIME_NAMES, type PrayerDay, type PrayerDayCalculator } from '@/lib/prayer-times/prayer-day';
import { LANGUAGES, type Language } from '@/lib/text/language';
import { addDays } from '@/lib/time/civil-date';
import { getCivilDate } from '@/lib/time/time-zone';

const FUTURE_DAY_COUNT = 30;

const isoInstantSchema = v.pipe(v.string(), v.isoTimestamp());

const prayerDaySchema: v.GenericSchema<PrayerDay> = v.object({
  ...v.entriesFromList(PRAYER_TIME_NAMES, isoInstantSchema),
  date: v.pipe(v.string(), v.isoDate()),
  lat: v.number(),
  lng: v.number(),
  tz: v.string(),
  estimatedTimes: v.array(v.picklist(PRAYER_TIME_NAMES)),
});

export const widgetCacheSchema = v.object({
  /** Consecutive days; empty while the app has no location. */
  prayerDays: v.array(prayerDaySchema),
  locationName: v.string(),
  language: v.picklist(LANGUAGES),
  theme: v.picklist(THEME_PREFERENCES),
  uses24HourClock: v.boolean(),
  hijriOffsetDays: v.number(),
});

/** Everything that a widget needs while the app is closed. */
export type WidgetCache = v.InferOutput<typeof widgetCacheSchema>;

export function createEmptyWidgetCache(language: Language): WidgetCache {
  return {
    prayerDays: [],
    locationName: '',
    language,
    theme: 'system',
    uses24HourClock: false,
    hijriOffsetDays: 0,
  };
}

export interface WidgetSettings extends Omit<WidgetCache, 'prayerDays'> {
  /** Null while the app has no location. */
  getPrayerDay: PrayerDayCalculator | null;
  tz: string;
}

/** Caches yesterday, whose Isha can fall after midnight, today and the next 30 days. */
export function createWidgetCache(
  { getPrayerDay, tz, ...displaySettings }: WidgetSettings,
  nowMs: number,
): WidgetCache {
  const today = getCivilDate(tz, nowMs);
  const dates = Array.from({ length: FUTURE_DAY_COUNT + 2 }, (_, index) => addDays(today, index - 1));
  return { ...displaySettings, prayerDays: getPrayerDay ? dates.map((date) => getPrayerDay(date)) : [] };
}

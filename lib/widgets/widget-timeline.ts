import { findNextPrayer, type NextPrayer } from '@/lib/prayer-times/find-next-prayer';
import type { PrayerDay } from '@/lib/prayer-times/prayer-day';
import { getCivilDate } from '@/lib/time/time-zone';
import type { Translator } from '@/locales/get-translator';

import type { WidgetCache } from './widget-cache';
import { formatWidgetDay, formatWidgetTime, type WidgetDay, type WidgetTime } from './widget-day';

export interface WidgetPrayerEntry {
  kind: 'prayer';
  startMs: number;
  /** The instant of `nextPrayer`, at which the following entry starts. */
  endMs: number;
  nextPrayer: WidgetTime;
  /** The day to which `nextPrayer` belongs: tomorrow, once Isha has started. */
  day: WidgetDay;
}

interface WidgetMessageEntry {
  kind: 'empty' | 'expired';
  startMs: number;
}

export type WidgetEntry = WidgetPrayerEntry | WidgetMessageEntry;

/** Returns null when `prayerDays` does not cover `nowMs`, which includes a clock that was set back. */
function findCachedNextPrayer(prayerDays: PrayerDay[], nowMs: number): NextPrayer | null {
  const firstDay = prayerDays[0];
  const lastDay = prayerDays[prayerDays.length - 1];
  if (!firstDay || !lastDay || nowMs >= Date.parse(lastDay.isha)) return null;
  if (getCivilDate(firstDay.tz, nowMs) <= firstDay.date) return null;

  function getCachedPrayerDay(isoDate: string): PrayerDay {
    const prayerDay = prayerDays.find(({ date }) => date === isoDate);
    if (!prayerDay) throw new RangeError(`prayerDays must be consecutive, but ${isoDate} is missing`);
    return prayerDay;
  }
  return findNextPrayer(getCachedPrayerDay, firstDay.tz, nowMs);
}

function createEntry(
  cache: WidgetCache,
  startMs: number,
  t: Translator,
  previousEntry?: WidgetEntry,
): WidgetEntry {
  const nextPrayer = findCachedNextPrayer(cache.prayerDays, startMs);
  if (!nextPrayer) return { kind: cache.prayerDays.length === 0 ? 'empty' : 'expired', startMs };

  const { name, atMs, prayerDay } = nextPrayer;
  // The five entries of a day share its formatted table.
  const isSameDay = previousEntry?.kind === 'prayer' && name !== 'fajr';
  return {
    kind: 'prayer',
    startMs,
    endMs: atMs,
    nextPrayer: formatWidgetTime(prayerDay, name, cache, t),
    day: isSameDay ? previousEntry.day : formatWidgetDay(prayerDay, cache, t),
  };
}

/** Returns what a widget shows at `nowMs`. */
export function getWidgetEntry(cache: WidgetCache, nowMs: number, t: Translator): WidgetEntry {
  return createEntry(cache, nowMs, t);
}

/** Returns one entry per remaining prayer from `nowMs` on. The last entry is always a message, never a time. */
export function buildWidgetTimeline(cache: WidgetCache, nowMs: number, t: Translator): WidgetEntry[] {
  let entry = createEntry(cache, nowMs, t);
  const timeline = [entry];
  while (entry.kind === 'prayer') {
    entry = createEntry(cache, entry.endMs, t, entry);
    timeline.push(entry);
  }
  return timeline;
}

/** Returns the sentence that a screen reader speaks for a widget. */
export function describeWidgetEntry(entry: WidgetEntry, locationName: string, t: Translator): string {
  if (entry.kind !== 'prayer') return t(`widgets.messages.${entry.kind}`);
  const { label, time } = entry.nextPrayer;
  return t('widgets.spokenSummary', { prayer: label, time, location: locationName });
}

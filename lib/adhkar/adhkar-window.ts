import type { PrayerDay } from '@/lib/prayer-times/prayer-day';
import { MS_PER_HOUR } from '@/lib/time/units';

export const ADHKAR_WINDOWS = ['morning', 'evening'] as const;

export type AdhkarWindow = (typeof ADHKAR_WINDOWS)[number];

/** `startMs` is inclusive and `endMs` is exclusive. */
export interface AdhkarWindowRange {
  startMs: number;
  endMs: number;
}

const MORNING_DURATION_AFTER_SUNRISE_MS = 3 * MS_PER_HOUR;

export function getAdhkarWindowRange(prayerDay: PrayerDay, window: AdhkarWindow): AdhkarWindowRange {
  if (window === 'morning') {
    return {
      startMs: Date.parse(prayerDay.fajr),
      endMs: Date.parse(prayerDay.sunrise) + MORNING_DURATION_AFTER_SUNRISE_MS,
    };
  }
  return { startMs: Date.parse(prayerDay.asr), endMs: Date.parse(prayerDay.isha) };
}

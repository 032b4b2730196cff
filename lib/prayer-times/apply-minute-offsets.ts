import type { MinuteOffsets } from './calculation-options';
import type { RoundedTime } from './daylight-times';
import { calculateNextMorning, canReachNextFajr, clampFajr, type NightRules } from './night-times';
import type { PrayerTimeName } from './prayer-day';
import type { SolarDay } from './solar-day';

/**
 * Returns the minute of each time with its offset. Where offsets would reorder two times, the later one is
 * delayed to a minute after the earlier one. Sunrise does not move, and Isha stays before the next Fajr.
 */
export function applyMinuteOffsets(
  times: Record<PrayerTimeName, RoundedTime>,
  offsets: MinuteOffsets,
  solarDay: SolarDay,
  rules: NightRules,
): Record<PrayerTimeName, number> {
  const sunrise = times.sunrise.minute;
  const fajr = clampFajr(times.fajr.minute + (offsets.fajr ?? 0), solarDay, times.sunrise);
  const dhuhr = Math.max(times.dhuhr.minute + (offsets.dhuhr ?? 0), sunrise + 1);
  let asr = Math.max(times.asr.minute + (offsets.asr ?? 0), dhuhr + 1);
  let maghrib = Math.max(times.maghrib.minute + (offsets.maghrib ?? 0), asr + 1);
  let isha = Math.max(times.isha.minute + (offsets.isha ?? 0), maghrib + 1);

  if (canReachNextFajr(isha, solarDay)) {
    const next = calculateNextMorning(solarDay, rules);
    const nextFajr = clampFajr(next.fajr.minute + (offsets.fajr ?? 0), next.solarDay, next.sunrise);
    isha = Math.min(isha, nextFajr - 1);
    maghrib = Math.min(maghrib, isha - 1);
    asr = Math.min(asr, maghrib - 1);
  }
  return { fajr, sunrise, dhuhr, asr, maghrib, isha };
}

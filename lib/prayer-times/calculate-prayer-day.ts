import { type Coordinates, validateCoordinates } from '@/lib/geo/coordinates';
import { RAMADAN_MONTH } from '@/lib/hijri/convert-to-hijri';
import { lookUpHijriDate } from '@/lib/hijri/hijri-table';
import { toRadians } from '@/lib/math/angles';
import { toEpochDay, toIsoInstant } from '@/lib/time/civil-date';
import { getCivilEpochDay } from '@/lib/time/time-zone';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/lib/time/units';

import { applyMinuteOffsets } from './apply-minute-offsets';
import { CALCULATION_METHODS } from './calculation-methods';
import {
  type CalculationOptions,
  DEFAULT_CALCULATION_OPTIONS,
  resolveCalculationOptions,
} from './calculation-options';
import { calculateAsr, calculateDhuhr, calculateMaghrib, calculateSunrise } from './daylight-times';
import { calculateFajr, calculateIsha } from './night-times';
import { PRAYER_TIME_NAMES, type PrayerDay } from './prayer-day';
import { createSolarDay } from './solar-day';
import { getTimetableConvention } from './timetable-convention';

interface PrayerDayInput extends Coordinates {
  /** The civil date in `tz`, as YYYY-MM-DD. */
  date: string;
  tz: string;
}

/** Returns the mean noon at `lng` that falls on the civil date. Near the date line it is on another UTC date. */
function findMeanNoon(epochDay: number, lng: number, tz: string): number {
  const meanNoon = (epochDay + 0.5 - lng / 360) * MINUTES_PER_DAY;
  return meanNoon + (epochDay - getCivilEpochDay(tz, meanNoon * MS_PER_MINUTE)) * MINUTES_PER_DAY;
}

/**
 * Calculates one day's times, by Umm al-Qura unless `options` say otherwise. At every latitude,
 * Fajr < sunrise < Dhuhr < Asr < Maghrib < Isha < the next Fajr. Throws a RangeError that names an invalid value.
 */
export function calculatePrayerDay(
  { date, lat, lng, tz }: PrayerDayInput,
  options?: Partial<CalculationOptions>,
): PrayerDay {
  validateCoordinates({ lat, lng });
  const { method, asrShadowFactor, minuteOffsetsByPrayer, hijriOffsetDays } = options
    ? resolveCalculationOptions(options)
    : DEFAULT_CALCULATION_OPTIONS;
  const epochDay = toEpochDay(date);
  const isRamadan = lookUpHijriDate(epochDay + hijriOffsetDays).month === RAMADAN_MONTH;

  const convention = getTimetableConvention(method, tz);
  const nightRules = { method: CALCULATION_METHODS[method], convention, isRamadan };
  const solarDay = createSolarDay(toRadians(lat), findMeanNoon(epochDay, lng, tz));

  const sunrise = calculateSunrise(solarDay, convention);
  const dhuhr = calculateDhuhr(solarDay, convention);
  const maghrib = calculateMaghrib(solarDay, convention);
  const asr = calculateAsr(solarDay, convention, asrShadowFactor, { dhuhr, maghrib });
  const fajr = calculateFajr(solarDay, nightRules, sunrise);
  const isha = calculateIsha(solarDay, nightRules, maghrib);
  const times = { fajr, sunrise, dhuhr, asr, maghrib, isha };
  const minutes = applyMinuteOffsets(times, minuteOffsetsByPrayer, solarDay, nightRules);

  return {
    date,
    fajr: toIsoInstant(minutes.fajr),
    sunrise: toIsoInstant(minutes.sunrise),
    dhuhr: toIsoInstant(minutes.dhuhr),
    asr: toIsoInstant(minutes.asr),
    maghrib: toIsoInstant(minutes.maghrib),
    isha: toIsoInstant(minutes.isha),
    lat,
    lng,
    tz,
    estimatedTimes: PRAYER_TIME_NAMES.filter((name) => times[name].isEstimated),
  };
}

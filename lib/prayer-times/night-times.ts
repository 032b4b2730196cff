/** Fajr and Isha, with the one-seventh-of-the-night rule where twilight does not begin or end. */
import { toRadians } from '@/lib/math/angles';
import { clamp } from '@/lib/math/clamp';

import type { CalculationMethod } from './calculation-methods';
import { calculateMaghrib, calculateSunrise, type RoundedTime } from './daylight-times';
import {
  AFTER_NOON,
  BEFORE_NOON,
  createAdjacentSolarDay,
  findAltitudeCrossing,
  getSolarMidnight,
  type SolarDay,
} from './solar-day';
import type { TimetableConvention } from './timetable-convention';

export interface NightRules {
  method: CalculationMethod;
  convention: TimetableConvention;
  isRamadan: boolean;
}

/** Keeps Fajr between solar midnight and sunrise. */
export function clampFajr(fajrMinute: number, solarDay: SolarDay, sunrise: RoundedTime): number {
  return clamp(fajrMinute, Math.ceil(getSolarMidnight(solarDay, BEFORE_NOON)), sunrise.minute - 1);
}

/** Fajr is never before solar midnight, so only a later `minute` needs the next day to be calculated. */
export function canReachNextFajr(minute: number, solarDay: SolarDay): boolean {
  return minute >= getSolarMidnight(solarDay, AFTER_NOON) - 1;
}

export function calculateFajr(
  solarDay: SolarDay,
  { method, convention }: NightRules,
  sunrise: RoundedTime,
): RoundedTime {
  const altitude = toRadians(-method.fajrDepressionDegrees);
  const minute = convention.roundPrayer(
    findAltitudeCrossing(convention.getFajrAndAsrDay(solarDay), altitude, BEFORE_NOON),
  );
  if (minute < sunrise.minute) {
    return { minute, isEstimated: false };
  }

  const previousMaghrib = calculateMaghrib(createAdjacentSolarDay(solarDay, -1), convention);
  const estimate = Math.ceil(sunrise.minute - (sunrise.minute - previousMaghrib.minute) / 7);
  return { minute: clampFajr(estimate, solarDay, sunrise), isEstimated: true };
}

export function calculateNextMorning(
  solarDay: SolarDay,
  rules: NightRules,
): { solarDay: SolarDay; fajr: RoundedTime; sunrise: RoundedTime } {
  const nextSolarDay = createAdjacentSolarDay(solarDay, 1);
  const sunrise = calculateSunrise(nextSolarDay, rules.convention);
  return { solarDay: nextSolarDay, fajr: calculateFajr(nextSolarDay, rules, sunrise), sunrise };
}

/** The minute is NaN if the Sun does not reach the method's depression. */
function applyIshaRule(
  solarDay: SolarDay,
  { method: { isha }, convention, isRamadan }: NightRules,
  maghrib: RoundedTime,
): RoundedTime {
  if ('depressionDegrees' in isha) {
    const dusk = findAltitudeCrossing(solarDay, toRadians(-isha.depressionDegrees), AFTER_NOON);
    return { minute: convention.roundPrayer(dusk), isEstimated: false };
  }
  const intervalMinutes = isRamadan ? isha.ramadanIntervalMinutes : isha.intervalMinutes;
  return { minute: maghrib.minute + intervalMinutes, isEstimated: maghrib.isEstimated };
}

export function calculateIsha(solarDay: SolarDay, rules: NightRules, maghrib: RoundedTime): RoundedTime {
  const isha = applyIshaRule(solarDay, rules, maghrib);
  const isAfterMaghrib = isha.minute > maghrib.minute;
  if (isAfterMaghrib && !canReachNextFajr(isha.minute, solarDay)) {
    return isha;
  }

  const nextMorning = calculateNextMorning(solarDay, rules);
  if (isAfterMaghrib && isha.minute < nextMorning.fajr.minute) {
    return isha;
  }
  return {
    minute: Math.ceil(maghrib.minute + (nextMorning.sunrise.minute - maghrib.minute) / 7),
    isEstimated: true,
  };
}

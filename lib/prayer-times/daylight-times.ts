/** Sunrise, Dhuhr, Asr and Maghrib, in that order at every latitude. */
import { toRadians } from '@/lib/math/angles';
import { clamp } from '@/lib/math/clamp';

import type { AsrShadowFactor } from './calculation-options';
import {
  AFTER_NOON,
  BEFORE_NOON,
  findAltitudeCrossing,
  findShadowCrossing,
  getSolarMidnight,
  type SolarDay,
} from './solar-day';
import type { TimetableConvention } from './timetable-convention';

export interface RoundedTime {
  /** Whole minutes since the Unix epoch. */
  minute: number;
  isEstimated: boolean;
}

/** Refraction plus the Sun's radius, with no elevation term. */
const HORIZON_RADIANS = toRadians(-0.8333);
/** Isha and Fajr need a minute each between Maghrib and sunrise, after rounding. */
const MIN_MINUTES_FROM_MIDNIGHT = 3;
const HORIZON_CLEARANCE_RADIANS = toRadians(0.5);

/** Moves `solarDay` to the nearest latitude at which the Sun clears the horizon both at noon and at midnight. */
function moveToNearestValidLatitude(solarDay: SolarDay): SolarDay {
  const { latitudeRadians, declinationRadians } = solarDay;
  const isSummer = latitudeRadians * declinationRadians > 0;
  const noonLimit = Math.PI / 2 + (isSummer ? 1 : -1) * Math.abs(declinationRadians);
  const midnightLimit = Math.PI / 2 + HORIZON_RADIANS + (isSummer ? -1 : 1) * Math.abs(declinationRadians);
  const limit = Math.min(noonLimit, midnightLimit) - HORIZON_CLEARANCE_RADIANS;
  return {
    ...solarDay,
    latitudeRadians: clamp(latitudeRadians, -limit, limit),
    declinationRadiansPerMinute: 0,
  };
}

export function calculateDhuhr(solarDay: SolarDay, convention: TimetableConvention): RoundedTime {
  return { minute: convention.roundPrayer(solarDay.transit), isEstimated: false };
}

export function calculateSunrise(solarDay: SolarDay, convention: TimetableConvention): RoundedTime {
  const sunrise = findAltitudeCrossing(solarDay, HORIZON_RADIANS, BEFORE_NOON);
  const earliest = getSolarMidnight(solarDay, BEFORE_NOON) + MIN_MINUTES_FROM_MIDNIGHT;
  if (sunrise >= earliest && sunrise <= solarDay.transit - 1) {
    return { minute: convention.roundSunrise(sunrise), isEstimated: false };
  }

  const estimate = findAltitudeCrossing(moveToNearestValidLatitude(solarDay), HORIZON_RADIANS, BEFORE_NOON);
  return { minute: convention.roundSunrise(estimate), isEstimated: true };
}

export function calculateMaghrib(solarDay: SolarDay, convention: TimetableConvention): RoundedTime {
  const sunset = findAltitudeCrossing(solarDay, HORIZON_RADIANS, AFTER_NOON);
  const latest = getSolarMidnight(solarDay, AFTER_NOON) - MIN_MINUTES_FROM_MIDNIGHT;
  // Two minutes after the transit leave one minute for Asr.
  if (sunset >= solarDay.transit + 2 && sunset <= latest) {
    return { minute: convention.roundPrayer(sunset), isEstimated: false };
  }

  const estimate = findAltitudeCrossing(moveToNearestValidLatitude(solarDay), HORIZON_RADIANS, AFTER_NOON);
  return { minute: convention.roundPrayer(estimate), isEstimated: true };
}

export function calculateAsr(
  solarDay: SolarDay,
  convention: TimetableConvention,
  shadowFactor: AsrShadowFactor,
  { dhuhr, maghrib }: { dhuhr: RoundedTime; maghrib: RoundedTime },
): RoundedTime {
  const minute = convention.roundPrayer(
    findShadowCrossing(convention.getFajrAndAsrDay(solarDay), shadowFactor),
  );
  if (minute > dhuhr.minute && minute < maghrib.minute) {
    return { minute, isEstimated: false };
  }

  const estimate = convention.roundPrayer(
    findShadowCrossing(moveToNearestValidLatitude(solarDay), shadowFactor),
  );
  return { minute: clamp(estimate, dhuhr.minute + 1, maghrib.minute - 1), isEstimated: true };
}

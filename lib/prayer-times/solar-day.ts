/** The Sun's motion over one day at one location. Instants here are fractional minutes since the Unix epoch. */
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/lib/time/units';

import { calculateSolarCoordinates } from './solar-coordinates';

export interface SolarDay {
  latitudeRadians: number;
  meanNoon: number;
  /** The Sun's meridian passage. */
  transit: number;
  /** The declination at `transit`. */
  declinationRadians: number;
  declinationRadiansPerMinute: number;
  /** Clock minutes per radian of hour angle. It varies with the equation of time. */
  minutesPerRadian: number;
}

export const BEFORE_NOON = -1;
export const AFTER_NOON = 1;
type MeridianSide = typeof BEFORE_NOON | typeof AFTER_NOON;

const SAMPLE_OFFSET_MINUTES = 360;
const MAX_ITERATION_COUNT = 12;
const CONVERGENCE_MINUTES = 0.1;

const { abs, acos, atan, cos, PI, sin, tan } = Math;

/** Samples the Sun six hours before and after `meanNoon`; over one day its coordinates are linear in time. */
export function createSolarDay(latitudeRadians: number, meanNoon: number): SolarDay {
  const morning = calculateSolarCoordinates((meanNoon - SAMPLE_OFFSET_MINUTES) * MS_PER_MINUTE);
  const evening = calculateSolarCoordinates((meanNoon + SAMPLE_OFFSET_MINUTES) * MS_PER_MINUTE);
  const sampleInterval = 2 * SAMPLE_OFFSET_MINUTES;

  const equationOfTime = (morning.equationOfTimeMinutes + evening.equationOfTimeMinutes) / 2;
  const equationOfTimeRate = (evening.equationOfTimeMinutes - morning.equationOfTimeMinutes) / sampleInterval;
  const meanNoonDeclination = (morning.declinationRadians + evening.declinationRadians) / 2;
  const declinationRadiansPerMinute =
    (evening.declinationRadians - morning.declinationRadians) / sampleInterval;
  const transitOffset = -equationOfTime / (1 + equationOfTimeRate);

  return {
    latitudeRadians,
    meanNoon,
    transit: meanNoon + transitOffset,
    declinationRadians: meanNoonDeclination + declinationRadiansPerMinute * transitOffset,
    declinationRadiansPerMinute,
    minutesPerRadian: MINUTES_PER_DAY / (2 * PI) / (1 + equationOfTimeRate),
  };
}

export function createAdjacentSolarDay({ latitudeRadians, meanNoon }: SolarDay, dayCount: 1 | -1): SolarDay {
  return createSolarDay(latitudeRadians, meanNoon + dayCount * MINUTES_PER_DAY);
}

export function getSolarMidnight(solarDay: SolarDay, side: MeridianSide): number {
  return solarDay.transit + side * PI * solarDay.minutesPerRadian;
}

/**
 * Returns the instant at which the Sun's centre crosses `altitudeRadians`, or NaN if it does not; NaN fails
 * every range check of the callers. Meeus, formula 15.1, iterated with the declination at the event.
 */
export function findAltitudeCrossing(
  solarDay: SolarDay,
  altitudeRadians: number,
  side: MeridianSide,
): number {
  const altitudeSine = sin(altitudeRadians);
  const latitudeSine = sin(solarDay.latitudeRadians);
  const latitudeCosine = cos(solarDay.latitudeRadians);
  let minutesFromTransit = side * SAMPLE_OFFSET_MINUTES;

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const declination =
      solarDay.declinationRadians + solarDay.declinationRadiansPerMinute * minutesFromTransit;
    const hourAngleCosine =
      (altitudeSine - latitudeSine * sin(declination)) / (latitudeCosine * cos(declination));
    // Without a crossing at this declination, the next iteration tries the one at noon or at midnight.
    const hasCrossing = abs(hourAngleCosine) <= 1;
    const hourAngle = acos(hasCrossing ? hourAngleCosine : Math.sign(hourAngleCosine));

    const previousMinutesFromTransit = minutesFromTransit;
    minutesFromTransit = side * hourAngle * solarDay.minutesPerRadian;
    if (abs(minutesFromTransit - previousMinutesFromTransit) < CONVERGENCE_MINUTES) {
      return hasCrossing ? solarDay.transit + minutesFromTransit : NaN;
    }
  }
  return NaN;
}

/** Returns the instant at which a shadow exceeds its noon length by `shadowFactor` object heights, or NaN. */
export function findShadowCrossing(solarDay: SolarDay, shadowFactor: number): number {
  const noonZenithAngle = abs(solarDay.latitudeRadians - solarDay.declinationRadians);
  if (noonZenithAngle >= PI / 2) {
    return NaN;
  }
  return findAltitudeCrossing(solarDay, atan(1 / (shadowFactor + tan(noonZenithAngle))), AFTER_NOON);
}

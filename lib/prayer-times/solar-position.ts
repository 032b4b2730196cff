import type { Coordinates } from '@/lib/geo/coordinates';
import { normalizeDegrees, toDegrees, toRadians } from '@/lib/math/angles';
import { clamp } from '@/lib/math/clamp';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/lib/time/units';

import { calculateSolarCoordinates } from './solar-coordinates';

interface SunPosition {
  /** Clockwise from true north, in [0, 360). */
  azimuthDegrees: number;
  /** Of the Sun's centre, without refraction. */
  altitudeDegrees: number;
}

const { asin, atan2, cos, sin, tan } = Math;

/** Meeus, Astronomical Algorithms, formulas 13.5 and 13.6. */
export function calculateSunPosition({ lat, lng }: Coordinates, instantMs: number): SunPosition {
  const { declinationRadians, equationOfTimeMinutes } = calculateSolarCoordinates(instantMs);
  const dayFraction = ((instantMs / MS_PER_MINUTE + equationOfTimeMinutes) / MINUTES_PER_DAY) % 1;
  const hourAngle = toRadians(360 * dayFraction - 180 + lng);
  const latitude = toRadians(lat);

  const azimuthFromSouth = atan2(
    sin(hourAngle),
    cos(hourAngle) * sin(latitude) - tan(declinationRadians) * cos(latitude),
  );
  const altitudeSine =
    sin(latitude) * sin(declinationRadians) + cos(latitude) * cos(declinationRadians) * cos(hourAngle);

  return {
    azimuthDegrees: normalizeDegrees(toDegrees(azimuthFromSouth) + 180),
    altitudeDegrees: toDegrees(asin(clamp(altitudeSine, -1, 1))),
  };
}

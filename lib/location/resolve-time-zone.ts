import lookUpTimeZone from '@photostructure/tz-lookup';

import { calculateDestination } from '@/lib/geo/calculate-destination';
import type { Coordinates } from '@/lib/geo/coordinates';
import { isTimeZone } from '@/lib/time/is-time-zone';

import { findNearestCity } from './find-nearest-city';

const CITY_ZONE_RADIUS_KM = 5;
const SAMPLE_DISTANCES_KM = [8, 16, 25];
const SAMPLE_BEARINGS_DEGREES = [0, 30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330];

function isZoneNearby(tz: string, coordinates: Coordinates): boolean {
  return SAMPLE_DISTANCES_KM.some((distanceKm) =>
    SAMPLE_BEARINGS_DEGREES.some((bearingDegrees) => {
      const { lat, lng } = calculateDestination(coordinates, bearingDegrees, distanceKm);
      return lookUpTimeZone(lat, lng) === tz;
    }),
  );
}

/**
 * Returns the IANA zone at `coordinates`, offline. The lookup is coarse at borders, so a bundled city
 * within 5 km takes precedence over it, and so does `deviceTz` where that zone occurs within 25 km.
 */
export function resolveTimeZone(coordinates: Coordinates, deviceTz: string): string {
  const city = findNearestCity(coordinates, CITY_ZONE_RADIUS_KM);
  if (city) return city.tz;

  const tz = lookUpTimeZone(coordinates.lat, coordinates.lng);
  // The zone database of an older phone can predate the name that the lookup returns.
  return isZoneNearby(deviceTz, coordinates) || !isTimeZone(tz) ? deviceTz : tz;
}

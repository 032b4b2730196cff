import { normalizeDegrees, toDegrees, toRadians } from '@/lib/math/angles';
import { clamp } from '@/lib/math/clamp';

import { EARTH_RADIUS_KM } from './calculate-distance-km';
import type { Coordinates } from './coordinates';

/** Returns the point `distanceKm` from `origin` along the great circle that starts at `bearingDegrees`. */
export function calculateDestination(
  origin: Coordinates,
  bearingDegrees: number,
  distanceKm: number,
): Coordinates {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = toRadians(bearingDegrees);
  const originLat = toRadians(origin.lat);

  const lat = Math.asin(
    clamp(
      Math.sin(originLat) * Math.cos(angle) + Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
      -1,
      1,
    ),
  );
  const lngChange = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lng: normalizeDegrees(origin.lng + toDegrees(lngChange) + 180) - 180 };
}

import { toRadians } from '@/lib/math/angles';

import type { Coordinates } from './coordinates';

export const EARTH_RADIUS_KM = 6371;

/** Returns the great-circle distance between `from` and `to` by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;

  // Rounding can take `haversine` slightly above 1 for antipodal points.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

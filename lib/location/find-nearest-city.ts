import { calculateDistanceKm } from '@/lib/geo/calculate-distance-km';
import type { Coordinates } from '@/lib/geo/coordinates';

import { CITIES, type City } from './cities';

/** Returns the bundled city nearest to `coordinates`, or null if none is within `maxDistanceKm`. */
export function findNearestCity(coordinates: Coordinates, maxDistanceKm: number): City | null {
  let nearestCity: City | null = null;
  let nearestDistanceKm = maxDistanceKm;
  for (const city of CITIES) {
    const distanceKm = calculateDistanceKm(coordinates, city);
    if (distanceKm < nearestDistanceKm) {
      nearestCity = city;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestCity;
}

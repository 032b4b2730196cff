import { calculateDistanceKm } from '@/lib/geo/calculate-distance-km';
import { validateCoordinates, type Coordinates } from '@/lib/geo/coordinates';
import { normalizeDegrees, toDegrees, toRadians } from '@/lib/math/angles';

export interface QiblaRoute {
  /** The initial great-circle bearing, clockwise from true north. */
  bearingDegrees: number;
  kaabaDistanceKm: number;
}

const KAABA: Coordinates = { lat: 21.4225, lng: 39.8262 };

export function calculateQiblaRoute(origin: Coordinates): QiblaRoute {
  validateCoordinates(origin);

  const originLat = toRadians(origin.lat);
  const kaabaLat = toRadians(KAABA.lat);
  const lngDifference = toRadians(KAABA.lng - origin.lng);
  const east = Math.cos(kaabaLat) * Math.sin(lngDifference);
  const north =
    Math.cos(originLat) * Math.sin(kaabaLat) -
    Math.sin(originLat) * Math.cos(kaabaLat) * Math.cos(lngDifference);

  return {
    bearingDegrees: normalizeDegrees(toDegrees(Math.atan2(east, north))),
    kaabaDistanceKm: calculateDistanceKm(origin, KAABA),
  };
}

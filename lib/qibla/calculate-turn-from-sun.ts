import type { Coordinates } from '@/lib/geo/coordinates';
import { calculateSunPosition } from '@/lib/prayer-times/solar-position';

import { calculateQiblaRoute } from './calculate-qibla-route';
import { calculateRotation, toTurn, type Turn } from './turn';

// Above this altitude a person cannot tell which way the sun lies.
const MAX_SUN_ALTITUDE_DEGREES = 70;

/** The turn from facing the sun to facing the Qibla. Null while the sun is down or nearly overhead. */
export function calculateTurnFromSun(origin: Coordinates, instantMs: number): Turn | null {
  const { azimuthDegrees, altitudeDegrees } = calculateSunPosition(origin, instantMs);
  if (altitudeDegrees <= 0 || altitudeDegrees > MAX_SUN_ALTITUDE_DEGREES) return null;
  return toTurn(calculateRotation(azimuthDegrees, calculateQiblaRoute(origin).bearingDegrees));
}

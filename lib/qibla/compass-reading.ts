import { normalizeDegrees, toDegrees } from '@/lib/math/angles';
import { clamp } from '@/lib/math/clamp';

import {
  calculateCrossProduct,
  calculateDotProduct,
  calculateMagnitude,
  scaleVector,
  type Vector,
} from './vector';

export interface CompassReading {
  /** Clockwise from magnetic north. Null when the sample defines no direction. */
  magneticHeadingDegrees: number | null;
  isAccurate: boolean;
}

const MAX_FLAT_PITCH_DEGREES = 50;
const MIN_UPRIGHT_PITCH_DEGREES = 70;
const MIN_HORIZONTAL_FIELD_MICROTESLA = 1;
const MAX_FIELD_DEVIATION_RATIO = 0.2;

/**
 * The direction that the user faces: the top edge of a flat phone, the back of an upright one, and a blend
 * in between, so that the heading never jumps as the phone is raised.
 */
function getForwardAxis(up: Vector): Vector {
  const pitchDegrees = toDegrees(Math.atan2(up.y, up.z));
  const blend =
    (pitchDegrees - MAX_FLAT_PITCH_DEGREES) / (MIN_UPRIGHT_PITCH_DEGREES - MAX_FLAT_PITCH_DEGREES);
  const uprightWeight = clamp(blend, 0, 1);
  return { x: 0, y: 1 - uprightWeight, z: -uprightWeight };
}

function calculateMagneticHeading(up: Vector, field: Vector): number | null {
  const upMagnitude = calculateMagnitude(up);
  if (upMagnitude === 0) return null;

  const unitUp = scaleVector(up, 1 / upMagnitude);
  const east = calculateCrossProduct(field, unitUp);
  // iOS reports a zero field until its magnetometer is calibrated.
  if (calculateMagnitude(east) < MIN_HORIZONTAL_FIELD_MICROTESLA) return null;

  const north = calculateCrossProduct(unitUp, east);
  const forward = getForwardAxis(unitUp);
  return normalizeDegrees(
    toDegrees(Math.atan2(calculateDotProduct(forward, east), calculateDotProduct(forward, north))),
  );
}

/**
 * Tilt-compensated heading from `up` (any unit) and the magnetic `field` (microtesla). The sensors report no
 * accuracy, so a field whose strength is far from the Earth's marks the reading as inaccurate.
 */
export function calculateCompassReading(
  up: Vector,
  field: Vector,
  expectedFieldMicrotesla: number,
): CompassReading {
  const magneticHeadingDegrees = calculateMagneticHeading(up, field);
  const deviationRatio = Math.abs(calculateMagnitude(field) / expectedFieldMicrotesla - 1);
  return {
    magneticHeadingDegrees,
    isAccurate: magneticHeadingDegrees !== null && deviationRatio <= MAX_FIELD_DEVIATION_RATIO,
  };
}

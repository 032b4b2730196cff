import { normalizeDegrees } from '@/lib/math/angles';

export interface Turn {
  direction: 'left' | 'right' | 'none';
  /** A whole number from 0 to 180. */
  degrees: number;
}

/** The shortest rotation from one bearing to another, from -180 to 180. Clockwise is positive. */
export function calculateRotation(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

export function toTurn(rotationDegrees: number): Turn {
  const degrees = Math.round(Math.abs(rotationDegrees));
  if (degrees === 0) return { direction: 'none', degrees };
  return { direction: rotationDegrees > 0 ? 'right' : 'left', degrees };
}

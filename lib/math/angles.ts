const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
}

export function toDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the point at `degrees` clockwise from the top of a circle around the origin, with y growing downwards. */
export function getCirclePoint(radius: number, degrees: number): { x: number; y: number } {
  const radians = toRadians(degrees);
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Device axes: x points to the screen's right edge, y to its top edge, and z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function calculateMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function calculateDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function calculateCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

import { toRadians } from '@/lib/math/angles';

export type Point = { x: number; y: number };

export const TAWAF_PLAN_SIZE = { width: 320, height: 236 } as const;
export const KAABA_CENTER: Point = { x: 160, y: 118 };
export const KAABA_CORNER_RADIUS = 38;
export const ROUTE_RADIUS = 96;

/**
 * In the order in which a round passes them. The plan has north at the top, and angles run anticlockwise
 * from east: the Black Stone is the east corner, the Maqam faces the north-east wall, the Hijr adjoins the
 * north-west wall, and the Yemeni Corner is the south one.
 */
export const LANDMARKS = {
  blackStone: { angleDegrees: 0, radius: KAABA_CORNER_RADIUS },
  maqam: { angleDegrees: 40, radius: 57 },
  hijr: { angleDegrees: 135, radius: 60 },
  yemeniCorner: { angleDegrees: 270, radius: KAABA_CORNER_RADIUS },
} as const;

export type Landmark = keyof typeof LANDMARKS;

export function getPlanPoint({ angleDegrees, radius }: { angleDegrees: number; radius: number }): Point {
  const angleRadians = toRadians(angleDegrees);
  return {
    x: KAABA_CENTER.x + radius * Math.cos(angleRadians),
    y: KAABA_CENTER.y - radius * Math.sin(angleRadians),
  };
}

/** Arrowheads on the route, each along its anticlockwise tangent. */
export const ROUTE_ARROWS = [20, 88, 165, 225, 315].map((angleDegrees) => ({
  ...getPlanPoint({ angleDegrees, radius: ROUTE_RADIUS }),
  rotationDegrees: -90 - angleDegrees,
}));

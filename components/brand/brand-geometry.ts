import { getCirclePoint } from '@/lib/math/angles';

/** One SVG path, in the coordinates of `BRAND_VIEW_BOX`. */
export interface BrandShape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

/** The origin is the centre of the mark, and the ring's outer edge has a radius of 50. */
export const BRAND_VIEW_BOX = '-50 -50 100 100';

export const BRAND_COLORS = {
  backgroundLight: '#1B6647',
  background: '#0F3D2E',
  emerald: '#4FD6A0',
  gold: '#F5CD5C',
  darkGold: '#D9A93A',
  cream: '#F3EAD3',
  roof: '#3A3835',
  litWall: '#1E1D1C',
  shadedWall: '#090909',
} as const;

/** The share of an app icon's width that the mark takes. */
export const ICON_MARK_RATIO = 0.78;

const SEGMENT_COUNT = 7;
const SEGMENT_WIDTH = 8.5;
const SEGMENT_RADIUS = 50 - SEGMENT_WIDTH / 2;
const SEGMENT_GAP_DEGREES = 16;
const MARK_DISC_RADIUS = 34;

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function getRingPoint(degreesFromTop: number): string {
  const { x, y } = getCirclePoint(SEGMENT_RADIUS, -degreesFromTop);
  return formatPoint(x, y);
}

/** The segments run anticlockwise, as Tawaf does, and the seventh, at the top, is gold. */
export const RING_SHAPES: BrandShape[] = Array.from({ length: SEGMENT_COUNT }, (_, index) => {
  const stepDegrees = 360 / SEGMENT_COUNT;
  const centerDegrees = (index + 1) * stepDegrees;
  const halfSweepDegrees = (stepDegrees - SEGMENT_GAP_DEGREES) / 2;
  const start = getRingPoint(centerDegrees - halfSweepDegrees);
  const end = getRingPoint(centerDegrees + halfSweepDegrees);
  return {
    d: `M${start}A${SEGMENT_RADIUS} ${SEGMENT_RADIUS} 0 0 0 ${end}`,
    fill: 'none',
    stroke: index === SEGMENT_COUNT - 1 ? BRAND_COLORS.gold : BRAND_COLORS.emerald,
    strokeWidth: SEGMENT_WIDTH,
  };
});

type Range = [start: number, end: number];

/** The parts of an isometric Kaaba whose corners are about `radius` from the origin. */
export function createKaabaShapes(radius: number): { faces: BrandShape[]; ornaments: BrandShape[] } {
  const halfWidth = radius * 0.86;
  const slopeHeight = radius * 0.43;
  const wallHeight = radius * 1.1;
  const frontTopY = slopeHeight - wallHeight / 2;

  // `x` runs from -1 (left corner) through 0 (front corner) to 1; `y` from 0 (roof) to 1 (ground).
  function getWallPoint(x: number, y: number): string {
    return formatPoint(x * halfWidth, frontTopY - Math.abs(x) * slopeHeight + y * wallHeight);
  }

  function createPanel([left, right]: Range, [top, bottom]: Range, fill: string): BrandShape {
    const corners = [
      getWallPoint(left, top),
      getWallPoint(right, top),
      getWallPoint(right, bottom),
      getWallPoint(left, bottom),
    ];
    return { d: `M${corners.join('L')}Z`, fill };
  }

  const backCorner = formatPoint(0, frontTopY - 2 * slopeHeight);
  const roofCorners = [getWallPoint(-1, 0), getWallPoint(0, 0), getWallPoint(1, 0), backCorner];
  return {
    faces: [
      { d: `M${roofCorners.join('L')}Z`, fill: BRAND_COLORS.roof },
      createPanel([-1, 0], [0, 1], BRAND_COLORS.litWall),
      createPanel([0, 1], [0, 1], BRAND_COLORS.shadedWall),
    ],
    ornaments: [
      createPanel([-1, 0], [0.2, 0.34], BRAND_COLORS.gold),
      createPanel([0, 1], [0.2, 0.34], BRAND_COLORS.darkGold),
      // The door is to the right of the Black Stone's corner, above the ground.
      createPanel([0.2, 0.48], [0.48, 0.88], BRAND_COLORS.darkGold),
    ],
  };
}

function createBadgeShapes(radius: number): BrandShape[] {
  const disc = `M${-radius} 0a${radius} ${radius} 0 0 0 ${2 * radius} 0a${radius} ${radius} 0 0 0 ${-2 * radius} 0Z`;
  const { faces, ornaments } = createKaabaShapes(radius * 0.7);
  return [{ d: disc, fill: BRAND_COLORS.cream }, ...faces, ...ornaments];
}

export const BADGE_SHAPES = createBadgeShapes(50);

export const MARK_SHAPES = [...RING_SHAPES, ...createBadgeShapes(MARK_DISC_RADIUS)];

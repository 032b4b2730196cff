import {
  getPlanPoint,
  KAABA_CENTER,
  LANDMARKS,
  ROUTE_ARROWS,
  ROUTE_RADIUS,
} from '@/components/illustrations/tawaf-geometry';
import { toRadians } from '@/lib/math/angles';

/** In screen coordinates, where y grows downwards. */
function isKaabaOnLeft(position, heading) {
  return heading.x * (KAABA_CENTER.y - position.y) - heading.y * (KAABA_CENTER.x - position.x) < 0;
}

test.each(ROUTE_ARROWS)('the arrow rotated by $rotationDegrees keeps the Kaaba on the left', (arrow) => {
  const rotationRadians = toRadians(arrow.rotationDegrees);

  expect(isKaabaOnLeft(arrow, { x: Math.cos(rotationRadians), y: Math.sin(rotationRadians) })).toBe(true);
});

test.each([
  ['blackStone', 'maqam'],
  ['maqam', 'hijr'],
  ['hijr', 'yemeniCorner'],
  ['yemeniCorner', 'blackStone'],
])('walking from %s to %s keeps the Kaaba on the left', (fromLandmark, toLandmark) => {
  const from = getPlanPoint(LANDMARKS[fromLandmark]);
  const to = getPlanPoint(LANDMARKS[toLandmark]);

  expect(isKaabaOnLeft(from, { x: to.x - from.x, y: to.y - from.y })).toBe(true);
});

test('the route passes outside the Hijr', () => {
  expect(ROUTE_RADIUS).toBeGreaterThan(LANDMARKS.hijr.radius);
});

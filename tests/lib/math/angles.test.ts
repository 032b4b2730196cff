import { normalizeDegrees, toDegrees, toRadians } from '@/lib/math/angles';

test('180 degrees are pi radians', () => {
  expect(toRadians(180)).toBeCloseTo(Math.PI, 12);
  expect(toDegrees(Math.PI)).toBeCloseTo(180, 12);
});

test.each([
  [-1, 359],
  [360, 0],
  [725, 5],
  [-1e-15, 0],
])('%d degrees normalise to %d', (degrees, expected) => {
  expect(normalizeDegrees(degrees)).toBe(expected);
});

import fc from 'fast-check';

import { calculateCompassReading } from '@/lib/qibla/compass-reading';
import { getAngularDistance, simulateSensors } from '@/tests/support/simulate-sensors';

const FLAT = { x: 0, y: 0, z: 1 };

const createAngleArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

function readHeading(pose) {
  const { up, field } = simulateSensors(pose);
  return calculateCompassReading(up, field, 48).magneticHeadingDegrees;
}

function assertHeadingIsRecovered(poseArbitraries) {
  const poses = fc.record({
    heading: createAngleArbitrary(0, 360),
    inclination: createAngleArbitrary(-85, 85),
    ...poseArbitraries,
  });
  fc.assert(
    fc.property(poses, (pose) => {
      expect(readHeading(pose)).not.toBeNull();
      expect(getAngularDistance(readHeading(pose), pose.heading)).toBeLessThan(1e-6);
    }),
    { numRuns: 500 },
  );
}

test.each([
  ['top', { x: 0, y: 24, z: -40 }, 0],
  ['left', { x: -24, y: 0, z: -40 }, 90],
  ['bottom', { x: 0, y: -24, z: -40 }, 180],
  ['right', { x: 24, y: 0, z: -40 }, 270],
])('a flat phone with north at its %s edge reads the matching heading', (_edge, field, expectedDegrees) => {
  expect(calculateCompassReading(FLAT, field, 48).magneticHeadingDegrees).toBeCloseTo(expectedDegrees);
});

test('raising the phone from tipped forward to past upright keeps the heading', () => {
  assertHeadingIsRecovered({ pitch: createAngleArbitrary(-60, 150) });
});

test('rolling a nearly flat phone keeps the heading of its top edge', () => {
  assertHeadingIsRecovered({ pitch: createAngleArbitrary(-40, 40), roll: createAngleArbitrary(-40, 40) });
});

test('twisting an upright phone keeps the heading of its back', () => {
  assertHeadingIsRecovered({ pitch: createAngleArbitrary(76, 120), twist: createAngleArbitrary(-40, 40) });
});

test('the heading does not jump while a rolled phone is raised', () => {
  const headings = Array.from({ length: 91 }, (_, pitch) => readHeading({ heading: 119, pitch, roll: 10 }));

  const steps = headings.slice(1).map((heading, index) => getAngularDistance(heading, headings[index]));

  expect(Math.max(...steps)).toBeLessThan(1.5);
});

test.each([
  ['a zero field', FLAT, { x: 0, y: 0, z: 0 }],
  ['a vertical field', FLAT, { x: 0, y: 0, z: -48 }],
  ['free fall', { x: 0, y: 0, z: 0 }, { x: 0, y: 24, z: -40 }],
])('%s gives no heading', (_description, up, field) => {
  expect(calculateCompassReading(up, field, 48)).toEqual({ magneticHeadingDegrees: null, isAccurate: false });
});

test.each([
  [48, 48, true],
  [55, 48, true],
  [60, 48, false],
  [36, 48, false],
  [23, 23, true],
  [48, 23, false],
])('a field of %d µT where %d µT is expected has isAccurate %s', (microtesla, expected, isAccurate) => {
  const { up, field } = simulateSensors({ heading: 0, microtesla });

  expect(calculateCompassReading(up, field, expected).isAccurate).toBe(isAccurate);
});

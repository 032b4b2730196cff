import fc from 'fast-check';

import { calculateGeomagneticField } from '@/lib/qibla/calculate-geomagnetic-field';
import { calculateQiblaRoute } from '@/lib/qibla/calculate-qibla-route';
import { isFacingQibla, trackHeading } from '@/lib/qibla/heading-tracker';
import { getAngularDistance } from '@/tests/support/simulate-sensors';

const TARGET = { bearingDegrees: 119, declinationDegrees: 0 };

const repeatSample = (sample, count) => Array(count).fill(sample);
const createInaccurateReading = (magneticHeadingDegrees) => ({ magneticHeadingDegrees, isAccurate: false });

/** Returns the state after each sample. A number stands for an accurate reading of that heading. */
function trackSamples(samples, target = TARGET) {
  let state = null;
  return samples.map((sample) => {
    const reading =
      typeof sample === 'number' ? { magneticHeadingDegrees: sample, isAccurate: true } : sample;
    state = trackHeading(state, reading, target);
    return state;
  });
}

const getFinalState = (samples, target) => trackSamples(samples, target).at(-1);

test('samples 358, 2, 358, 2 stay within 3 degrees of north without wrapping', () => {
  const headings = trackSamples([358, 2, 358, 2]).map((state) => state.headingDegrees);

  expect(Math.min(...headings)).toBeGreaterThan(357);
  expect(Math.max(...headings)).toBeLessThan(363);
});

test('the heading always moves the short way towards a sample', () => {
  const samples = fc.array(fc.double({ min: 0, max: 360, noNaN: true }), { minLength: 2 });
  fc.assert(
    fc.property(samples, (headings) => {
      const states = trackSamples(headings);
      states.slice(1).forEach((state, index) => {
        const previousDegrees = states[index].headingDegrees;
        const shortestDegrees = getAngularDistance(previousDegrees, headings[index + 1]);
        expect(Math.abs(state.headingDegrees - previousDegrees)).toBeLessThanOrEqual(shortestDegrees + 1e-9);
      });
    }),
  );
});

test('the heading settles within a degree 20 samples after a quarter turn', () => {
  expect(getFinalState([0, ...repeatSample(90, 20)]).headingDegrees).toBeCloseTo(90, 0);
});

test.each([
  [50, true],
  [23, false],
  [77, false],
])('in Cape Town, magnetic heading %d has isAligned %s', (magneticHeadingDegrees, isAligned) => {
  const capeTown = { lat: -33.92584, lng: 18.42322 };
  const target = {
    ...calculateQiblaRoute(capeTown),
    ...calculateGeomagneticField(capeTown, Date.parse('2027-01-15T12:00Z')),
  };

  expect(getFinalState([magneticHeadingDegrees], target).guidance.isAligned).toBe(isAligned);
});

test.each([
  [95, 24],
  [143, -24],
  [310, 169],
])('heading %d needs a rotation of %d degrees to bearing 119', (headingDegrees, expectedDegrees) => {
  expect(getFinalState([headingDegrees]).guidance.rotationDegrees).toBe(expectedDegrees);
});

test('5 degrees from the Qibla is not aligned on approach', () => {
  expect(getFinalState([114]).guidance.isAligned).toBe(false);
});

test('alignment survives a drift of 5 degrees', () => {
  expect(getFinalState([119, ...repeatSample(114, 30)]).guidance.isAligned).toBe(true);
});

test('alignment ends after a turn of 10 degrees', () => {
  expect(getFinalState([119, ...repeatSample(109, 30)]).guidance.isAligned).toBe(false);
});

test('sensor noise leaves the guidance unchanged', () => {
  const states = trackSamples([40, ...repeatSample([38, 42], 50).flat()]);

  expect(new Set(states.map((state) => state.guidance)).size).toBe(1);
});

test('a steady turn changes the guidance on at most one sample in six', () => {
  const states = trackSamples(Array.from({ length: 60 }, (_, index) => 140 + 3 * index));

  expect(new Set(states.map((state) => state.guidance)).size).toBeLessThanOrEqual(10);
});

test('the guidance converges on the heading once the turn stops', () => {
  const { guidance } = getFinalState([0, ...repeatSample(95, 40)]);

  expect(Math.abs(guidance.rotationDegrees - 24)).toBeLessThan(1.5);
});

test('a brief disturbance does not lower the accuracy', () => {
  expect(getFinalState([40, ...repeatSample(createInaccurateReading(40), 9)]).guidance.isAccurate).toBe(true);
});

test('a lasting disturbance lowers the accuracy', () => {
  expect(getFinalState([40, ...repeatSample(createInaccurateReading(40), 10)]).guidance.isAccurate).toBe(
    false,
  );
});

test('the accuracy recovers after the disturbance', () => {
  expect(getFinalState([createInaccurateReading(40), ...repeatSample(40, 10)]).guidance.isAccurate).toBe(
    true,
  );
});

test('an inaccurate compass never confirms the Qibla', () => {
  expect(isFacingQibla(getFinalState([createInaccurateReading(119)]).guidance)).toBe(false);
});

test('a reading without a direction keeps the last heading', () => {
  expect(getFinalState([40, createInaccurateReading(null)]).headingDegrees).toBe(40);
});

test('an uncalibrated sensor gives no rotation', () => {
  expect(getFinalState([createInaccurateReading(null)]).guidance.rotationDegrees).toBeNull();
});

test('the first direction from a sensor that was uncalibrated is shown at once', () => {
  expect(getFinalState([createInaccurateReading(null), 95]).guidance.rotationDegrees).toBe(24);
});

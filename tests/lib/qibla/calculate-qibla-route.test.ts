import { calculateQiblaRoute } from '@/lib/qibla/calculate-qibla-route';

test.each([
  ['London', { lat: 51.5074, lng: -0.1278 }, 119],
  ['Cape Town', { lat: -33.9249, lng: 18.4241 }, 23],
  ['Jakarta', { lat: -6.2, lng: 106.8167 }, 295],
  ['due north of the Kaaba', { lat: 50, lng: 39.8262 }, 180],
  ['due south of the Kaaba', { lat: 0, lng: 39.8262 }, 0],
])('the bearing from %s (%j) is %d degrees', (_name, origin, expectedDegrees) => {
  expect(calculateQiblaRoute(origin).bearingDegrees).toBeCloseTo(expectedDegrees, 0);
});

test('London is 4,794 km from the Kaaba', () => {
  expect(calculateQiblaRoute({ lat: 51.5074, lng: -0.1278 }).kaabaDistanceKm).toBeCloseTo(4794, 0);
});

test('an invalid latitude raises an error that names the value', () => {
  expect(() => calculateQiblaRoute({ lat: 91, lng: 0 })).toThrow(/lat.*91/);
});

import { calculateDistanceKm } from '@/lib/geo/calculate-distance-km';
import { validateCoordinates } from '@/lib/geo/coordinates';

describe('calculateDistanceKm', () => {
  test('London is 4,794 km from the Kaaba', () => {
    const distanceKm = calculateDistanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 21.4225, lng: 39.8262 });

    expect(distanceKm).toBeCloseTo(4794, 0);
  });

  test('takes the short way across the antimeridian', () => {
    expect(calculateDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.19, 2);
  });

  test('antipodal points are half a circumference apart', () => {
    expect(calculateDistanceKm({ lat: 8, lng: 10 }, { lat: -8, lng: -170 })).toBeCloseTo(20_015, 0);
  });
});

describe('validateCoordinates', () => {
  test('accepts the limits of both ranges', () => {
    expect(() => validateCoordinates({ lat: -90, lng: 180 })).not.toThrow();
  });

  test.each([
    [{ lat: 91, lng: 0 }, 'lat must be a number from -90 to 90, received 91'],
    [{ lat: 0, lng: -180.5 }, 'lng must be a number from -180 to 180, received -180.5'],
    [{ lat: NaN, lng: 0 }, 'lat must be a number from -90 to 90, received NaN'],
  ])('names the invalid value in %j', (coordinates, expectedMessage) => {
    expect(() => validateCoordinates(coordinates)).toThrow(expectedMessage);
  });
});

import { calculateGeomagneticField } from '@/lib/qibla/calculate-geomagnetic-field';
import { calculateQiblaRoute } from '@/lib/qibla/calculate-qibla-route';
import { readReferenceCsv } from '@/tests/support/read-reference';
import { getAngularDistance } from '@/tests/support/simulate-sensors';

function convertDecimalYearToMs(decimalYear) {
  const year = Math.floor(decimalYear);
  const startMs = Date.UTC(year, 0, 1);
  return startMs + (decimalYear - year) * (Date.UTC(year + 1, 0, 1) - startMs);
}

describe.each(readReferenceCsv('qibla-reference.csv'))('$city', (row) => {
  const route = calculateQiblaRoute({ lat: Number(row.latitude), lng: Number(row.longitude) });

  test('the bearing is within 0.001 degrees', () => {
    expect(getAngularDistance(route.bearingDegrees, Number(row.bearing_degrees))).toBeLessThan(0.001);
  });

  test('the distance is within 50 metres', () => {
    expect(route.kaabaDistanceKm).toBeCloseTo(Number(row.distance_km), 1);
  });
});

describe.each(readReferenceCsv('wmm2025-test-values.csv'))(
  'NOAA at $latitude, $longitude in $decimal_year',
  (row) => {
    const field = calculateGeomagneticField(
      { lat: Number(row.latitude), lng: Number(row.longitude), altitudeKm: Number(row.altitude_km) },
      convertDecimalYearToMs(Number(row.decimal_year)),
    );

    test('the declination is within 0.02 degrees', () => {
      expect(getAngularDistance(field.declinationDegrees, Number(row.declination))).toBeLessThan(0.02);
    });

    test('the strength is within 5 nanotesla', () => {
      expect(field.strengthMicrotesla).toBeCloseTo(Number(row.f_nt) / 1000, 2);
    });
  },
);

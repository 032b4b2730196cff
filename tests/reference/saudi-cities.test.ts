import { CITIES, getRegion } from '@/lib/location/cities';
import { searchCities } from '@/lib/location/search-cities';
import { readReferenceCsv } from '@/tests/support/read-reference';

const rows = readReferenceCsv('saudi-governorates.csv');

/** The known errors of the official list. Al Ahsa takes the point of Hofuf, its seat. */
const CORRECTED_POSITIONS = {
  Tayma: { lat: 27.635 },
  Hubuna: { lng: 44.013 },
  'Al Ahsa': { lat: 25.408, lng: 49.6132 },
  'Ras Tannurah': { lat: 26.71, lng: 50.07 },
};

const RESPELLED_REGIONS = { Bahah: 'Al-Baha', Jawf: 'Al-Jouf' };

function findSaudiCity(query) {
  return searchCities(query).find((city) => city.country === 'SA');
}

describe.each(rows)('$name_en', (row) => {
  const city = findSaudiCity(row.name_ar);

  test('is at its official point', () => {
    const { lat = Number(row.latitude), lng = Number(row.longitude) } =
      CORRECTED_POSITIONS[row.name_en] ?? {};

    expect(city).toMatchObject({
      lat: expect.closeTo(lat, 3.9),
      lng: expect.closeTo(lng, 3.9),
      tz: 'Asia/Riyadh',
    });
  });

  test('is in its region', () => {
    expect(getRegion(city).nameEn).toContain(RESPELLED_REGIONS[row.region_en] ?? row.region_en);
  });

  test('is found by its official English name', () => {
    expect(findSaudiCity(row.name_en)).toBe(city);
  });
});

test('every Saudi city corresponds to an official row', () => {
  const matchedCities = new Set(rows.map((row) => findSaudiCity(row.name_ar)));

  expect(matchedCities).toEqual(new Set(CITIES.filter((city) => city.country === 'SA')));
});

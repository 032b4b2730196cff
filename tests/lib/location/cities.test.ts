import lookUpTimeZone from '@photostructure/tz-lookup';

import { CITIES, findCity, getCity, getCityAreaName, getCountry, REGIONS } from '@/lib/location/cities';

test('city ids are unique', () => {
  expect(new Set(CITIES.map((city) => city.id)).size).toBe(CITIES.length);
});

test('at least 150 cities are outside Saudi Arabia', () => {
  expect(CITIES.filter((city) => city.country !== 'SA').length).toBeGreaterThanOrEqual(150);
});

test('cities are listed in the order of their regions, and no region is empty', () => {
  const regionRuns = CITIES.map((city) => city.region).filter((id, index, ids) => id !== ids[index - 1]);

  expect(regionRuns).toEqual(REGIONS.map((region) => region.id));
});

test('every city and its country are named in Arabic and Latin script', () => {
  const misnamedRecords = CITIES.flatMap((city) => [city, getCountry(city)]).filter(
    ({ nameAr, nameEn }) => !/^[ء-ْ ]+$/.test(nameAr) || !/^[A-Z][^ء-ْ]+$/.test(nameEn),
  );

  expect(misnamedRecords).toEqual([]);
});

test('the zone of every city is the zone at its position, but for the known errors of the lookup', () => {
  const mismatchedCities = CITIES.filter((city) => lookUpTimeZone(city.lat, city.lng) !== city.tz);

  expect(mismatchedCities.map((city) => city.id)).toEqual([
    'dhahran-al-janub',
    'al-farshah',
    'ad-dair',
    'al-harth',
    'qurayyat',
    'jayapura',
  ]);
});

test.each([
  ['jeddah', 'ar', 'منطقة مكة المكرمة'],
  ['london', 'en', 'United Kingdom'],
])('the area of %s in %s is %s', (cityId, language, expectedName) => {
  expect(getCityAreaName(getCity(cityId), language)).toBe(expectedName);
});

test('findCity returns null for an unknown id', () => {
  expect(findCity('atlantis')).toBeNull();
});

test('getCity names an unknown id in its error', () => {
  expect(() => getCity('atlantis')).toThrow('"atlantis"');
});

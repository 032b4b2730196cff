import { CITIES } from '@/lib/location/cities';
import { searchCities } from '@/lib/location/search-cities';

function searchIds(query) {
  return searchCities(query).map((city) => city.id);
}

describe.each([
  ['a missing hamza', { ابها: 'abha', الاحساء: 'al-ahsa', اسطنبول: 'istanbul', الطايف: 'taif' }],
  ['another final letter', { مكه: 'makkah', جدا: 'jeddah', 'المدينه المنوره': 'madinah' }],
  ['an alias', { mecca: 'makkah', jedda: 'jeddah', Medina: 'madinah', bombay: 'mumbai' }],
  ['capitals and stray spaces', { 'RIYAD ': 'riyadh', ' cape   TOWN': 'cape-town' }],
  ['a missing article', { رياض: 'riyadh', khobar: 'al-khobar', ahsa: 'al-ahsa' }],
  ['an added article', { 'Al Riyadh': 'riyadh', alqatif: 'qatif', 'At-Taif': 'taif', الجدة: 'jeddah' }],
  ['other spacing', { 'ابو ظبي': 'abu-dhabi', capetown: 'cape-town', 'al ula': 'al-ula' }],
  ['a typo', { jakrta: 'jakarta', 'kuala lumpor': 'kuala-lumpur', الرياظ: 'riyadh', makah: 'makkah' }],
  ['an Urdu keyboard', { 'مکہ مکرمہ': 'makkah', کراچی: 'karachi' }],
  ['an area type', { 'مدينة جدة': 'jeddah', 'محافظة الخرج': 'al-kharj', 'Makkah city': 'makkah' }],
  [
    'a country',
    { 'Hyderabad, India': 'hyderabad-india', 'london uk': 'london', 'طرابلس لبنان': 'tripoli-lebanon' },
  ],
])('with %s', (_description, expectedIdsByQuery) => {
  test.each(Object.entries(expectedIdsByQuery))('%j finds %s first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });
});

test.each([
  ['indonesia', 'country', 'ID'],
  ['Turkey', 'country', 'TR'],
  ['باكستان', 'country', 'PK'],
  ['القصيم', 'region', 'qassim'],
  ['منطقة عسير', 'region', 'asir'],
])('%s lists the cities of its %s', (query, property, id) => {
  expect(new Set(searchCities(query))).toEqual(new Set(CITIES.filter((city) => city[property] === id)));
});

test('principal cities come first among equal matches', () => {
  expect(searchIds('ma').slice(0, 2)).toEqual(['makkah', 'madinah']);
});

test('a city that shares its name with a region is listed alone', () => {
  expect(searchIds('مكة')).toEqual(['makkah']);
});

test.each(['zzzz', 'governorate'])('%s finds nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test.each(['nameAr', 'nameEn'])('every %s finds a city of that name first', (property) => {
  const outrankedCities = CITIES.filter(
    (city) => searchCities(city[property])[0][property] !== city[property],
  );

  expect(outrankedCities.map((city) => city.id)).toEqual([]);
});

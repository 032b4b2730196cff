import { calculateDestination } from '@/lib/geo/calculate-destination';
import { getCity } from '@/lib/location/cities';
import { applyFix, createCitySettings } from '@/lib/location/location-settings';
import { KAABA } from '@/tests/support/location-fixtures';

const DEVICE_TZ = 'Asia/Jakarta';
const NO_LOCATION = { locationMode: 'gps', cityId: null, lat: null, lng: null, tz: null };

const settingsAtKaaba = applyFix(NO_LOCATION, KAABA, DEVICE_TZ);

test('the first fix stores its coordinates, city and zone', () => {
  expect(settingsAtKaaba).toEqual({ locationMode: 'gps', cityId: 'makkah', ...KAABA, tz: 'Asia/Riyadh' });
});

test.each([
  ['Arafat', { lat: 21.3549, lng: 39.9842 }, 'makkah'],
  ["the Prophet's Mosque", { lat: 24.4672, lng: 39.6112 }, 'madinah'],
  ['Jeddah airport', { lat: 21.6796, lng: 39.1565 }, 'jeddah'],
])('a fix at %s is named after its city', (_description, fix, expectedCityId) => {
  expect(applyFix(NO_LOCATION, fix, DEVICE_TZ).cityId).toBe(expectedCityId);
});

test.each([
  [49, 'oslo'],
  [51, null],
])('a fix %d km from Oslo replaces the saved city with %s', (distanceKm, expectedCityId) => {
  const fix = calculateDestination(getCity('oslo'), 0, distanceKm);

  expect(applyFix(settingsAtKaaba, fix, DEVICE_TZ).cityId).toBe(expectedCityId);
});

test('a move of 4.9 km changes nothing', () => {
  expect(applyFix(settingsAtKaaba, calculateDestination(KAABA, 90, 4.9), DEVICE_TZ)).toEqual(settingsAtKaaba);
});

test('a move of 5.1 km replaces the coordinates', () => {
  const fix = calculateDestination(KAABA, 90, 5.1);

  expect(applyFix(settingsAtKaaba, fix, DEVICE_TZ)).toMatchObject(fix);
});

test('two moves of 3 km add up', () => {
  const fixes = [3, 6].map((distanceKm) => calculateDestination(KAABA, 90, distanceKm));

  const settings = fixes.reduce((previous, fix) => applyFix(previous, fix, DEVICE_TZ), settingsAtKaaba);

  expect(settings).toMatchObject(fixes[1]);
});

test('a fix replaces the coordinates of a chosen city at any distance', () => {
  expect(applyFix(createCitySettings(getCity('makkah')), KAABA, DEVICE_TZ)).toEqual(settingsAtKaaba);
});

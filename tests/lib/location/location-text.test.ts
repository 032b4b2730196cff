import { getCity } from '@/lib/location/cities';
import { describeClockDifference } from '@/lib/location/describe-clock-difference';
import { getLocationName } from '@/lib/location/get-location-name';
import { getTranslator } from '@/locales/get-translator';

const WINTER_MS = Date.parse('2027-01-15T18:00:00Z');
const SUMMER_MS = Date.parse('2027-07-15T18:00:00Z');

describe('getLocationName', () => {
  test.each([
    ['مكة المكرمة', 'ar', { city: getCity('makkah'), source: 'gps' }],
    ['Current location', 'en', { city: null, source: 'gps' }],
    ['Last location', 'en', { city: null, source: 'last-fix' }],
    ['Set location', 'en', null],
  ])('returns %s', (expectedName, language, location) => {
    expect(getLocationName(location, language, getTranslator(language))).toBe(expectedName);
  });
});

describe('describeClockDifference', () => {
  test.each([
    ['Asia/Jakarta', WINTER_MS, 'en', '4 hours behind'],
    ['Asia/Kolkata', WINTER_MS, 'en', '2 hours 30 minutes behind'],
    ['Europe/London', WINTER_MS, 'en', '3 hours ahead'],
    ['Europe/London', SUMMER_MS, 'ar', 'يسبق ساعة هاتفك بمقدار ساعتين'],
  ])('compares Makkah with a device in %s at %d', (deviceTz, nowMs, language, expectedText) => {
    const message = describeClockDifference({ tz: 'Asia/Riyadh', deviceTz, nowMs }, getTranslator(language));

    expect(message).toContain(expectedText);
  });

  test('says nothing for another zone with the same offset', () => {
    const zones = { tz: 'Asia/Riyadh', deviceTz: 'Europe/Istanbul' };

    expect(describeClockDifference({ ...zones, nowMs: WINTER_MS }, getTranslator('en'))).toBeNull();
  });
});

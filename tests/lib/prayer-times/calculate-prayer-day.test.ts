import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { PRAYER_TIME_NAMES } from '@/lib/prayer-times/prayer-day';
import {
  countMinutesBetween,
  createCalculator,
  getLocalDateTime,
  getLocalTime,
  listDates,
  LONDON,
  MAKKAH,
  RIYADH,
} from '@/tests/support/prayer-fixtures';
import { calculateSunPosition } from '@/lib/prayer-times/solar-position';

const getMakkahDay = createCalculator(MAKKAH);

describe('the official Umm al-Qura timetable', () => {
  test('Makkah on 20 February 2027', () => {
    expect(getMakkahDay('2027-02-20')).toEqual({
      date: '2027-02-20',
      fajr: '2027-02-20T02:32:00.000Z',
      sunrise: '2027-02-20T03:48:00.000Z',
      dhuhr: '2027-02-20T09:35:00.000Z',
      asr: '2027-02-20T12:54:00.000Z',
      maghrib: '2027-02-20T15:21:00.000Z',
      isha: '2027-02-20T17:21:00.000Z',
      ...MAKKAH,
      estimatedTimes: [],
    });
  });

  test.each([
    ['Makkah', '18:00', MAKKAH],
    ['Riyadh', '17:26', RIYADH],
  ])('Maghrib in %s on 15 January 2027 is at %s', (_, expected, location) => {
    expect(getLocalTime(createCalculator(location)('2027-01-15'), 'maghrib')).toBe(expected);
  });

  test.each([
    ['the eve of Ramadan', '2027-02-07', '19:44'],
    ['the first day of Ramadan', '2027-02-08', '20:15'],
    ['the last day of Ramadan', '2027-03-08', '20:28'],
    ['the day of Eid', '2027-03-09', '19:58'],
  ])('Isha in Makkah on %s (%s) is at %s', (_, date, expected) => {
    expect(getLocalTime(getMakkahDay(date), 'isha')).toBe(expected);
  });
});

test.each([
  ['Makkah', MAKKAH],
  ['London', LONDON],
])('in %s the Sun has set by Maghrib on every day of a year', (_, location) => {
  const altitudes = listDates('2029-01-01', 365)
    .map(createCalculator(location))
    .map(({ maghrib }) => calculateSunPosition(location, Date.parse(maghrib)).altitudeDegrees);

  expect(Math.max(...altitudes)).toBeLessThan(-0.833);
});

describe('time zones', () => {
  const getLondonDay = createCalculator(LONDON);

  test('Dhuhr in London moves by an hour on the clock when DST starts', () => {
    expect(getLocalTime(getLondonDay('2027-03-27'), 'dhuhr')).toMatch(/^12:0[67]$/);
    expect(getLocalTime(getLondonDay('2027-03-28'), 'dhuhr')).toMatch(/^13:0[67]$/);
  });

  test('the instants of Dhuhr stay 24 hours apart when DST starts', () => {
    const minuteCount = countMinutesBetween(
      getLondonDay('2027-03-27').dhuhr,
      getLondonDay('2027-03-28').dhuhr,
    );

    expect(Math.abs(minuteCount - 24 * 60)).toBeLessThanOrEqual(1);
  });

  test.each([
    ['Pacific/Apia', -13.83, -171.77],
    ['Pacific/Kiritimati', 1.87, -157.33],
    ['Pacific/Pago_Pago', -14.28, -170.7],
    ['Pacific/Fiji', -16.8, 180],
    ['Pacific/Fiji', -16.8, -180],
  ])('in %s (%d, %d) every time falls on the requested date', (tz, lat, lng) => {
    const prayerDay = calculatePrayerDay({ date: '2027-01-15', lat, lng, tz });

    const localDates = PRAYER_TIME_NAMES.map((name) => getLocalDateTime(prayerDay, name).slice(0, 10));

    expect(new Set(localDates)).toEqual(new Set(['2027-01-15']));
  });
});

test.each([
  [{ lat: 91 }, /lat .* 91/],
  [{ lng: NaN }, /lng .* NaN/],
  [{ date: '2027-02-30' }, /date .*2027-02-30/],
  [{ date: '2100-01-01' }, /date .*2100-01-01/],
  [{ tz: 'Asia/Atlantis' }, /Asia\/Atlantis/],
  [{ tz: undefined }, /tz .*undefined/],
])('the input %o raises an error that names the value', (invalidInput, expectedMessage) => {
  expect(() => calculatePrayerDay({ date: '2027-01-15', ...MAKKAH, ...invalidInput })).toThrow(
    expectedMessage,
  );
});

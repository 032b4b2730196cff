import fc from 'fast-check';

import { findAdhkarPeriod } from '@/lib/adhkar/find-adhkar-period';
import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { addDays } from '@/lib/time/civil-date';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/time/units';
import { createCalculator, MAKKAH, OSLO, TROMSO } from '@/tests/support/prayer-fixtures';

const makkahDay = calculatePrayerDay({ date: '2027-01-15', ...MAKKAH });

function findPeriod(location, nowMs) {
  return findAdhkarPeriod(createCalculator(location), location.tz, nowMs);
}

test.each([
  ['1 ms before Fajr', 'fajr', -1, null],
  ['at Fajr', 'fajr', 0, 'morning'],
  ['30 minutes after Fajr', 'fajr', 30 * MS_PER_MINUTE, 'morning'],
  ['1 ms before sunrise + 3 h', 'sunrise', 3 * MS_PER_HOUR - 1, 'morning'],
  ['at sunrise + 3 h', 'sunrise', 3 * MS_PER_HOUR, null],
  ['1 ms before Asr', 'asr', -1, null],
  ['at Asr', 'asr', 0, 'evening'],
  ['1 ms before Isha', 'isha', -1, 'evening'],
  ['at Isha', 'isha', 0, null],
])('the current window %s', (_, timeName, offsetMs, expectedWindow) => {
  expect(findPeriod(MAKKAH, Date.parse(makkahDay[timeName]) + offsetMs).currentWindow).toBe(expectedWindow);
});

test.each([
  ['2027-01-15T12:00+03:00', 'morning'],
  ['2027-01-15T23:00+03:00', 'evening'],
  ['2027-01-16T03:00+03:00', 'evening'],
])('between the windows, at %s, the latest window is %s', (instant, expectedWindow) => {
  expect(findPeriod(MAKKAH, Date.parse(instant)).latestWindow).toBe(expectedWindow);
});

test('the prayer day changes at Fajr, not at midnight', () => {
  const fajrMs = Date.parse(makkahDay.fajr);

  expect(findPeriod(MAKKAH, fajrMs - 1).date).toBe('2027-01-14');
  expect(findPeriod(MAKKAH, fajrMs).date).toBe('2027-01-15');
});

test('in Oslo at 00:05 on 22 June, the evening of the 21st is still current', () => {
  expect(findPeriod(OSLO, Date.parse('2027-06-22T00:05+02:00'))).toMatchObject({
    date: '2027-06-21',
    currentWindow: 'evening',
  });
});

test('Evening is current where the two windows overlap', () => {
  const { sunrise, asr } = calculatePrayerDay({ date: '2027-01-25', ...TROMSO });

  expect(Date.parse(asr)).toBeLessThan(Date.parse(sunrise) + 3 * MS_PER_HOUR);
  expect(findPeriod(TROMSO, Date.parse(asr)).currentWindow).toBe('evening');
});

test('at any latitude, the instant lies between the Fajr of its prayer day and the next one', () => {
  const latitudes = fc.integer({ min: -80, max: 80 });
  const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });

  fc.assert(
    fc.property(latitudes, instants, (lat, nowMs) => {
      const location = { lat, lng: 30, tz: 'Europe/Oslo' };
      const prayerDay = calculatePrayerDay({ date: findPeriod(location, nowMs).date, ...location });
      const nextDay = calculatePrayerDay({ date: addDays(prayerDay.date, 1), ...location });

      expect(Date.parse(prayerDay.fajr)).toBeLessThanOrEqual(nowMs);
      expect(Date.parse(nextDay.fajr)).toBeGreaterThan(nowMs);
    }),
  );
});

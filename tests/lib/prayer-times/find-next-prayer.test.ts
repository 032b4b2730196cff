import { findNextPrayer } from '@/lib/prayer-times/find-next-prayer';
import { getPrayerLabel } from '@/lib/prayer-times/get-prayer-label';
import { getTranslator } from '@/locales/get-translator';
import { createCalculator, MAKKAH, OSLO, RIYADH } from '@/tests/support/prayer-fixtures';

function findNextPrayerAt(location, instant) {
  return findNextPrayer(createCalculator(location), location.tz, Date.parse(instant));
}

test.each([
  ['Riyadh between Fajr and sunrise', RIYADH, '2027-01-15T06:00+03:00', 'dhuhr', '2027-01-15'],
  ['Riyadh after Isha', RIYADH, '2027-01-15T23:00+03:00', 'fajr', '2027-01-16'],
  ['Makkah at 18:00 UTC', MAKKAH, '2027-01-15T18:00Z', 'fajr', '2027-01-16'],
  ['Makkah a millisecond before Maghrib', MAKKAH, '2027-01-15T17:59:59.999+03:00', 'maghrib', '2027-01-15'],
  ['Makkah at Maghrib', MAKKAH, '2027-01-15T18:00+03:00', 'isha', '2027-01-15'],
  ['Oslo after midnight in June', OSLO, '2027-06-22T00:05+02:00', 'isha', '2027-06-21'],
])('the next prayer in %s', (_, location, instant, name, date) => {
  expect(findNextPrayerAt(location, instant)).toMatchObject({ name, prayerDay: { date } });
});

test.each([
  ['dhuhr', '2027-01-15', 'Jumu‘ah'],
  ['dhuhr', '2027-01-16', 'Dhuhr'],
  ['asr', '2027-01-15', 'Asr'],
])('%s on %s is labelled %s', (name, date, expected) => {
  expect(getPrayerLabel(name, date, getTranslator('en'))).toBe(expected);
});

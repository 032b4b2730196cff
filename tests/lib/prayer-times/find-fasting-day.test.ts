import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/prayer-times/calculation-options';
import { findFastingDay } from '@/lib/prayer-times/find-fasting-day';
import { MAKKAH } from '@/tests/support/prayer-fixtures';

function findFastingDayAt(instant, minuteOffsetsByPrayer = {}) {
  return findFastingDay(
    MAKKAH,
    { ...DEFAULT_CALCULATION_OPTIONS, minuteOffsetsByPrayer },
    Date.parse(instant),
  );
}

test.each([
  ['before Maghrib on the eve of Ramadan', '2027-02-07T17:00+03:00', undefined],
  ['after Maghrib on the eve of Ramadan', '2027-02-07T18:30+03:00', '2027-02-08'],
  ['during a fast', '2027-02-20T12:00+03:00', '2027-02-20'],
  ['after Isha in Ramadan', '2027-02-20T23:00+03:00', '2027-02-21'],
  ['after the last iftar', '2027-03-08T19:00+03:00', undefined],
])('the fasting day %s (%s) is %s', (_, instant, expectedDate) => {
  expect(findFastingDayAt(instant)?.date).toBe(expectedDate);
});

test.each([
  ['maghrib', -10, '18:21'],
  ['maghrib', 3, '18:24'],
  ['fajr', 10, '05:32'],
  ['fajr', -10, '05:22'],
])('with %s offset by %i minutes, the fast uses %s', (prayer, offset, expectedTime) => {
  const fastingDay = findFastingDayAt('2027-02-20T12:00+03:00', { [prayer]: offset });

  expect(new Date(fastingDay[prayer])).toEqual(new Date(`2027-02-20T${expectedTime}+03:00`));
});

test('the fast is still in progress between an early Maghrib and sunset', () => {
  expect(findFastingDayAt('2027-02-20T18:15+03:00', { maghrib: -10 }).date).toBe('2027-02-20');
});

import { parseFlightTime } from '@/lib/miqat/flight-reminder';
import { MS_PER_MINUTE } from '@/lib/time/units';

test.each([
  ['3', '30', 210],
  ['٣', '٣٠', 210],
  ['۳', '۳۰', 210],
  [' 03 ', ' 5', 185],
  ['2', '', 120],
  [' ', '45', 45],
])('hours "%s" and minutes "%s" are %i minutes', (hoursText, minutesText, expectedMinutes) => {
  expect(parseFlightTime(hoursText, minutesText)).toEqual({ durationMs: expectedMinutes * MS_PER_MINUTE });
});

test.each([
  ['', '', 'missingTime'],
  ['0', '0', 'missingTime'],
  ['2.5', '', 'invalidHours'],
  ['2:30', '', 'invalidHours'],
  ['-1', '30', 'invalidHours'],
  ['49', '', 'invalidHours'],
  ['1', '60', 'invalidMinutes'],
  ['1', 'ten', 'invalidMinutes'],
])('hours "%s" and minutes "%s" give the error %s', (hoursText, minutesText, expectedError) => {
  expect(parseFlightTime(hoursText, minutesText)).toEqual({ error: expectedError });
});

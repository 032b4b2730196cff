import { describeTimetable } from '@/lib/prayer-times/describe-timetable';
import { getTranslator } from '@/locales/get-translator';
import { createCalculator, LONDON, MAKKAH } from '@/tests/support/prayer-fixtures';

function describeMonth(location, date, calendarSystem) {
  const clockFormat = { tz: location.tz, uses24HourClock: false, t: getTranslator('en') };
  return describeTimetable(
    createCalculator(location),
    { date, calendarSystem, hijriOffsetDays: 0 },
    clockFormat,
  );
}

test.each([
  ['hijri', '2027-02-20', 'Ramadan 1448', 'February – March 2027'],
  ['hijri', '2027-01-01', 'Rajab 1448', 'December 2026 – January 2027'],
  ['gregorian', '2027-02-20', 'February 2027', 'Sha‘ban – Ramadan 1448'],
])(
  'the %s month of %s is titled %s, above the months that it overlaps',
  (calendarSystem, date, title, subtitle) => {
    expect(describeMonth(MAKKAH, date, calendarSystem)).toMatchObject({ title, subtitle });
  },
);

test('a row names its day in both calendars', () => {
  expect(describeMonth(MAKKAH, '2027-02-20', 'hijri').rows[0]).toMatchObject({
    title: 'Monday 1 Ramadan',
    subtitle: '8 February',
  });
});

test('Fridays are marked', () => {
  const fridays = describeMonth(MAKKAH, '2027-02-20', 'gregorian').rows.filter((row) => row.isFriday);

  expect(fridays.map((row) => row.date)).toEqual(['2027-02-05', '2027-02-12', '2027-02-19', '2027-02-26']);
});

test('an estimated time is marked, in print and for screen readers', () => {
  const { rows, hasEstimatedTimes } = describeMonth(LONDON, '2027-06-21', 'gregorian');
  const [fajr, sunrise] = rows[0].cells;

  expect(hasEstimatedTimes).toBe(true);
  expect(fajr).toMatchObject({
    shortTime: expect.stringMatching(/\*$/),
    spokenText: expect.stringMatching(/AM Estimated$/),
  });
  expect(sunrise.shortTime).toMatch(/^\d:\d\d$/);
});

test('each row uses the UTC offset of its own day across a DST change', () => {
  const { rows } = describeMonth(LONDON, '2027-03-01', 'gregorian');

  expect(rows.slice(26, 28).map((row) => row.cells[2].shortTime.split(':')[0])).toEqual(['12', '1']);
});

import { getSupportedDateRange } from '@/lib/hijri/supported-date-range';
import { buildMonthTimetable } from '@/lib/prayer-times/month-timetable';
import { createCalculator, listDates, MAKKAH } from '@/tests/support/prayer-fixtures';

function buildMakkahMonth(date, calendarSystem, hijriOffsetDays = 0) {
  return buildMonthTimetable(createCalculator(MAKKAH, { hijriOffsetDays }), {
    date,
    calendarSystem,
    hijriOffsetDays,
  });
}

test.each([
  ['hijri', '2027-02-20', 0, '2027-02-08', 29],
  ['hijri', '2027-02-20', 1, '2027-02-07', 29],
  ['hijri', '2027-02-07', 0, '2027-01-09', 30],
  ['gregorian', '2027-01-31', 0, '2027-01-01', 31],
  ['gregorian', '2028-02-01', 2, '2028-02-01', 29],
])(
  'the %s month of %s, adjusted by %d, starts on %s and has %d days',
  (calendarSystem, date, offsetDays, firstDate, dayCount) => {
    const { days } = buildMakkahMonth(date, calendarSystem, offsetDays);

    expect(days.map(({ prayerDay }) => prayerDay.date)).toEqual(listDates(firstDate, dayCount));
  },
);

test('a day carries its date in both calendars', () => {
  expect(buildMakkahMonth('2027-02-20', 'hijri').days[0]).toMatchObject({
    hijri: { year: 1448, month: 9, day: 1 },
    gregorian: { year: 2027, month: 2, day: 8 },
  });
});

test.each([
  ['hijri', -2],
  ['gregorian', 2],
])('a %s month adjusted by %d stops at the ends of the Hijri table', (calendarSystem, offsetDays) => {
  const { firstDate, lastDate } = getSupportedDateRange(offsetDays);

  expect(buildMakkahMonth(firstDate, calendarSystem, offsetDays).firstDate).toBe(firstDate);
  expect(buildMakkahMonth(lastDate, calendarSystem, offsetDays).lastDate).toBe(lastDate);
});

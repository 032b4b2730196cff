import { convertToAdjustedHijri, convertToHijri } from '@/lib/hijri/convert-to-hijri';
import { FIRST_TABLE_DATE, LAST_TABLE_DATE } from '@/lib/hijri/hijri-table';
import { getSupportedDateRange } from '@/lib/hijri/supported-date-range';
import { addDays } from '@/lib/time/civil-date';

test.each([
  ['2027-02-07', { year: 1448, month: 8, day: 30 }],
  ['2027-02-08', { year: 1448, month: 9, day: 1 }],
  ['2027-03-09', { year: 1448, month: 10, day: 1 }],
])('%s is %o', (date, expected) => {
  expect(convertToHijri(date)).toEqual(expected);
});

test('every date of the table equals the Umm al-Qura calendar of Intl', () => {
  const formatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  const mismatchedDates = [];

  for (let date = FIRST_TABLE_DATE; date <= LAST_TABLE_DATE; date = addDays(date, 1)) {
    const { year, month, day } = convertToHijri(date);
    if (!formatter.format(new Date(date)).startsWith(`${month}/${day}/${year}`)) mismatchedDates.push(date);
  }

  expect(mismatchedDates).toEqual([]);
});

test('the date of a phone whose clock was reset to 1970 has a Hijri date', () => {
  expect(convertToHijri('1970-01-01').year).toBe(1389);
});

test.each([addDays(FIRST_TABLE_DATE, -1), addDays(LAST_TABLE_DATE, 1)])(
  '%s, outside the table, raises an error that names it',
  (date) => {
    expect(() => convertToHijri(date)).toThrow(`received "${date}"`);
  },
);

test('an adjustment of +1 day starts Ramadan a day earlier', () => {
  expect(convertToAdjustedHijri('2027-02-07', 1)).toEqual({ year: 1448, month: 9, day: 1 });
});

test.each([-2, 0, 2])(
  'with an adjustment of %d days the supported range spans the whole table',
  (offsetDays) => {
    const { firstDate, lastDate } = getSupportedDateRange(offsetDays);

    expect(convertToAdjustedHijri(firstDate, offsetDays)).toEqual({ year: 1389, month: 1, day: 1 });
    expect(convertToAdjustedHijri(lastDate, offsetDays)).toEqual({ year: 1500, month: 12, day: 30 });
  },
);

import fc from 'fast-check';

import { addDays, isFriday, toEpochDay, toIsoInstant } from '@/lib/time/civil-date';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each(['2027-02-30', '2027-13-01', '2027-1-5', '15/01/2027', '2027-01-15T00:00:00Z', '', undefined])(
  'the invalid date "%s" raises an error that names it',
  (date) => {
    expect(() => toEpochDay(date)).toThrow(`received "${date}"`);
  },
);

test('only 15 January is a Friday among 14, 15 and 16 January 2027', () => {
  expect(['2027-01-14', '2027-01-15', '2027-01-16'].filter(isFriday)).toEqual(['2027-01-15']);
});

test('toIsoInstant equals toISOString for every whole minute', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1_000_000, max: 60_000_000 }), (epochMinute) => {
      expect(toIsoInstant(epochMinute)).toBe(new Date(epochMinute * 60_000).toISOString());
    }),
  );
});

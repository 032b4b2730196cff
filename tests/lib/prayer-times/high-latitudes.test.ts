import fc from 'fast-check';

import { METHOD_IDS } from '@/lib/prayer-times/calculation-methods';
import { PRAYER_NAMES, PRAYER_TIME_NAMES } from '@/lib/prayer-times/prayer-day';
import {
  countMinutesBetween,
  createCalculator,
  getLocalDateTime,
  listDates,
  LONDON,
  OSLO,
  TROMSO,
} from '@/tests/support/prayer-fixtures';

const YEAR_DATES = listDates('2027-01-01', 366);

/** Lists each time of the year that is invalid or not after the one before it, across days too. */
function listOrderViolations(location, options) {
  const times = YEAR_DATES.map(createCalculator(location, options)).flatMap((prayerDay) =>
    PRAYER_TIME_NAMES.map((name) => ({ date: prayerDay.date, name, atMs: Date.parse(prayerDay[name]) })),
  );
  return times.slice(1).filter((time, index) => !(time.atMs > times[index].atMs));
}

describe('the order of the times, up to the next Fajr', () => {
  const latitudes = [0, 49, 60, 64, 65.8, 66.6, 67.4, 72, 80].flatMap((lat) => [lat, -lat]);

  test.each(
    METHOD_IDS.flatMap((method) => [
      [method, 1],
      [method, 2],
    ]),
  )('holds on every day up to latitude 80 for %s with Asr factor %d', (method, asrShadowFactor) => {
    const violations = latitudes.flatMap((lat) =>
      listOrderViolations({ ...OSLO, lat }, { method, asrShadowFactor }),
    );

    expect(violations).toEqual([]);
  });

  test.each([90, -90])('holds at latitude %d', (lat) => {
    expect(listOrderViolations({ ...OSLO, lat })).toEqual([]);
  });

  test('holds with any minute offsets', () => {
    const offset = fc.oneof(fc.constantFrom(-30, 30), fc.integer({ min: -30, max: 30 }));
    const options = fc.record({
      method: fc.constantFrom(...METHOD_IDS),
      asrShadowFactor: fc.constantFrom(1, 2),
      minuteOffsetsByPrayer: fc.record(Object.fromEntries(PRAYER_NAMES.map((name) => [name, offset]))),
    });

    fc.assert(
      fc.property(
        fc.integer({ min: 4500, max: 9000 }),
        fc.constantFrom(1, -1),
        options,
        (centidegrees, sign, calculationOptions) => {
          expect(
            listOrderViolations({ ...OSLO, lat: (sign * centidegrees) / 100 }, calculationOptions),
          ).toEqual([]);
        },
      ),
      { numRuns: 50 },
    );
  });
});

describe('the one-seventh rule', () => {
  function measureNight(location, options, eveningDate, morningDate) {
    const [evening, morning] = [eveningDate, morningDate].map(createCalculator(location, options));
    return { evening, morning, seventhMinutes: countMinutesBetween(evening.maghrib, morning.sunrise) / 7 };
  }

  test('an undefined Fajr is one-seventh of the night before sunrise, and estimated', () => {
    const { morning, seventhMinutes } = measureNight(LONDON, {}, '2027-06-20', '2027-06-21');

    expect(countMinutesBetween(morning.fajr, morning.sunrise)).toBe(Math.floor(seventhMinutes));
    expect(morning.estimatedTimes).toEqual(['fajr']);
  });

  test('an undefined Isha is one-seventh of the night after Maghrib, and estimated', () => {
    const { evening, seventhMinutes } = measureNight(
      LONDON,
      { method: 'muslim-world-league' },
      '2027-06-20',
      '2027-06-21',
    );

    expect(countMinutesBetween(evening.maghrib, evening.isha)).toBe(Math.ceil(seventhMinutes));
    expect(evening.estimatedTimes).toContain('isha');
  });

  test('an Isha interval that would reach the next Fajr is one-seventh of the night, and estimated', () => {
    const { evening, seventhMinutes } = measureNight({ ...OSLO, lat: 65.3 }, {}, '2027-06-20', '2027-06-21');

    expect(countMinutesBetween(evening.maghrib, evening.isha)).toBe(Math.ceil(seventhMinutes));
    expect(evening.estimatedTimes).toEqual(['fajr', 'isha']);
  });
});

test('Isha in Oslo on 21 June keeps its interval and falls after midnight', () => {
  expect(getLocalDateTime(createCalculator(OSLO)('2027-06-21'), 'isha')).toMatch(/^2027-06-22 00:1[45]$/);
});

test.each([
  ['the midnight sun', '2027-06-21', ['fajr', 'sunrise', 'maghrib', 'isha']],
  ['the polar night', '2027-12-21', ['sunrise', 'asr', 'maghrib', 'isha']],
  ['a day whose Sun rises but casts no noon shadow', '2027-11-25', ['asr']],
])('in Tromsø during %s (%s) the estimated times are %j', (_, date, expected) => {
  expect(createCalculator(TROMSO)(date).estimatedTimes).toEqual(expected);
});

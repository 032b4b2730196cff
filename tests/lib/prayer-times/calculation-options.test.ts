import { CalculationMethod, Coordinates, Madhab, PrayerTimes } from 'adhan';

import { isInRamadan } from '@/lib/hijri/convert-to-hijri';
import { areDefaultOptions, DEFAULT_CALCULATION_OPTIONS } from '@/lib/prayer-times/calculation-options';
import { getCalculationLabel } from '@/lib/prayer-times/get-calculation-label';
import { PRAYER_NAMES, PRAYER_TIME_NAMES } from '@/lib/prayer-times/prayer-day';
import { getTranslator } from '@/locales/get-translator';
import {
  countMinutesBetween,
  createCalculator,
  getLocalTime,
  listDates,
  MAKKAH,
  TROMSO,
} from '@/tests/support/prayer-fixtures';

describe('agreement with the adhan package below latitude 45', () => {
  const locations = [
    MAKKAH,
    { lat: -6.21, lng: 106.85, tz: 'Asia/Jakarta' },
    { lat: 41.01, lng: 28.95, tz: 'Europe/Istanbul' },
    { lat: 44.94, lng: -123.03, tz: 'America/Los_Angeles' },
    { lat: -43.53, lng: 172.63, tz: 'Pacific/Auckland' },
  ];

  function listDifferences(location, date, options, adhanMethod) {
    const parameters = CalculationMethod[adhanMethod]();
    parameters.madhab = options.asrShadowFactor === 2 ? Madhab.Hanafi : Madhab.Shafi;
    // adhan leaves the Ramadan interval to its caller.
    parameters.adjustments.isha = options.method === 'umm-al-qura' && isInRamadan(date, 0) ? 30 : 0;
    const expected = new PrayerTimes(
      new Coordinates(location.lat, location.lng),
      new Date(`${date}T12:00`),
      parameters,
    );
    const prayerDay = createCalculator(location, options)(date);

    return PRAYER_TIME_NAMES.map((name) =>
      Math.abs(countMinutesBetween(expected[name].toISOString(), prayerDay[name])),
    );
  }

  test.each([
    ['umm-al-qura', 'UmmAlQura'],
    ['muslim-world-league', 'MuslimWorldLeague'],
    ['egyptian', 'Egyptian'],
    ['karachi', 'Karachi'],
    ['isna', 'NorthAmerica'],
    ['indonesia', 'Singapore'],
  ])('%s is within 2 minutes of %s all year, with either Asr', (method, adhanMethod) => {
    const differences = listDates('2027-01-01', 365).flatMap((date, dayIndex) =>
      locations.flatMap((location) =>
        listDifferences(location, date, { method, asrShadowFactor: 1 + (dayIndex % 2) }, adhanMethod),
      ),
    );

    expect(Math.max(...differences)).toBeLessThanOrEqual(2);
  });
});

test('passing the default options changes nothing', () => {
  expect(createCalculator(MAKKAH, DEFAULT_CALCULATION_OPTIONS)('2027-01-15')).toEqual(
    createCalculator(MAKKAH)('2027-01-15'),
  );
});

describe('minute offsets', () => {
  test('an Isha offset is added on top of the Ramadan interval', () => {
    const prayerDay = createCalculator(MAKKAH, { minuteOffsetsByPrayer: { isha: 5 } })('2027-02-20');

    expect(getLocalTime(prayerDay, 'isha')).toBe('20:26');
  });

  test.each(
    PRAYER_NAMES.flatMap((name) => [
      [name, -30],
      [name, 30],
    ]),
  )('an offset moves only %s, by %d minutes', (name, offset) => {
    const original = createCalculator(MAKKAH)('2027-01-15');

    const adjusted = createCalculator(MAKKAH, { minuteOffsetsByPrayer: { [name]: offset } })('2027-01-15');

    expect(countMinutesBetween(original[name], adjusted[name])).toBe(offset);
    expect({ ...adjusted, [name]: original[name] }).toEqual(original);
  });

  test('an offset that would put Isha before Maghrib does not make Maghrib earlier', () => {
    const original = createCalculator(TROMSO)('2027-06-21');

    const adjusted = createCalculator(TROMSO, { minuteOffsetsByPrayer: { isha: -30 } })('2027-06-21');

    expect(adjusted.maghrib).toBe(original.maghrib);
    expect(countMinutesBetween(adjusted.maghrib, adjusted.isha)).toBe(1);
  });
});

test.each([
  ['2027-02-07', 1, 120],
  ['2027-02-08', -1, 90],
  ['2027-03-09', -1, 120],
])('on %s a Hijri adjustment of %d makes the Isha interval %d minutes', (date, hijriOffsetDays, expected) => {
  const { maghrib, isha } = createCalculator(MAKKAH, { hijriOffsetDays })(date);

  expect(countMinutesBetween(maghrib, isha)).toBe(expected);
});

test.each([
  [{ method: 'tehran' }, /method .* tehran/],
  [{ asrShadowFactor: 3 }, /asrShadowFactor .* 3/],
  [{ hijriOffsetDays: 3 }, /hijriOffsetDays .* 3/],
  [{ minuteOffsetsByPrayer: { isha: 31 } }, /isha .* 31/],
  [{ minuteOffsetsByPrayer: { fajr: 1.5 } }, /fajr .* 1\.5/],
  [{ minuteOffsetsByPrayer: { zuhr: 1 } }, /received zuhr/],
])('the options %j raise an error that names the value', (options, expectedMessage) => {
  expect(() => createCalculator(MAKKAH, options)('2027-01-15')).toThrow(expectedMessage);
});

describe.each([
  [{}, true, 'Umm al-Qura'],
  [{ minuteOffsetsByPrayer: { isha: 0 } }, true, 'Umm al-Qura'],
  [{ method: 'isna' }, false, 'ISNA'],
  [{ asrShadowFactor: 2 }, false, 'Umm al-Qura, Hanafi Asr'],
  [{ minuteOffsetsByPrayer: { isha: 5 } }, false, 'Umm al-Qura, adjusted times'],
  [{ hijriOffsetDays: -1 }, false, 'Umm al-Qura, adjusted Hijri date'],
])('with the changes %j', (changes, isDefault, expectedLabel) => {
  const options = { ...DEFAULT_CALCULATION_OPTIONS, ...changes };

  test(`areDefaultOptions is ${isDefault}`, () => {
    expect(areDefaultOptions(options)).toBe(isDefault);
  });

  test(`the label is "${expectedLabel}"`, () => {
    expect(getCalculationLabel(options, getTranslator('en'))).toBe(expectedLabel);
  });
});

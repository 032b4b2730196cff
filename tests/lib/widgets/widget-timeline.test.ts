import fc from 'fast-check';

import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { findNextPrayer } from '@/lib/prayer-times/find-next-prayer';
import { MS_PER_DAY } from '@/lib/time/units';
import { createEmptyWidgetCache } from '@/lib/widgets/widget-cache';
import { buildWidgetTimeline, getWidgetEntry } from '@/lib/widgets/widget-timeline';
import { getTranslator } from '@/locales/get-translator';
import { MAKKAH_SETTINGS } from '@/tests/support/stored-records';
import { createTestCache, FRIDAY_AFTERNOON_MS } from '@/tests/widgets/widget-fixtures';

const t = getTranslator('en');

const OSLO = { lat: 59.91, lng: 10.75, tz: 'Europe/Oslo' };
const TROMSO = { lat: 69.65, lng: 18.96, tz: 'Europe/Oslo' };
const LONDON = { lat: 51.507, lng: -0.128, tz: 'Europe/London' };
const APIA = { lat: -13.83, lng: -171.77, tz: 'Pacific/Apia' };

function getEntryAt(isoInstant, cacheOptions = {}) {
  const nowMs = Date.parse(isoInstant);
  return getWidgetEntry(createTestCache({ publishedAtMs: nowMs, ...cacheOptions }), nowMs, t);
}

test('the cache holds yesterday, today and the next 30 days', () => {
  const dates = createTestCache().prayerDays.map(({ date }) => date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([32, '2027-01-21', '2027-02-21']);
});

test('an entry names the next prayer and its time', () => {
  expect(getEntryAt('2027-01-15T16:18+03:00').nextPrayer).toMatchObject({
    label: 'Maghrib',
    time: '6:00 PM',
  });
});

test('times follow the 24-hour clock', () => {
  expect(getEntryAt('2027-01-15T16:18+03:00', { uses24HourClock: true }).nextPrayer.time).toBe('18:00');
});

test('the entry switches at the exact instant of the prayer', () => {
  expect(getEntryAt('2027-01-15T17:59:59.999+03:00').nextPrayer.name).toBe('maghrib');
  expect(getEntryAt('2027-01-15T18:00+03:00').nextPrayer.name).toBe('isha');
});

test("the prayer after Friday's Fajr is Jumu‘ah, not sunrise", () => {
  expect(getEntryAt('2027-01-15T06:00+03:00').nextPrayer.label).toBe(t('prayerTimes.names.jumuah'));
});

test("after Isha the table is tomorrow's", () => {
  expect(getEntryAt('2027-01-15T23:00+03:00').day.dateText).toBe('Saturday 8 Sha‘ban');
});

test('the date follows the Hijri adjustment', () => {
  expect(getEntryAt('2027-01-15T12:00+03:00', { hijriOffsetDays: 1 }).day.dateText).toBe('Friday 8 Sha‘ban');
});

test("in Oslo at 00:05 on 22 June the next prayer is the 21st's Isha", () => {
  const entry = getEntryAt('2027-06-22T00:05+02:00', { location: OSLO });

  expect([entry.nextPrayer.name, entry.day.dateText.split(' ')[0]]).toEqual(['isha', 'Monday']);
});

test('an estimated time carries a mark', () => {
  expect(getEntryAt('2027-06-21T18:30+02:00', { location: TROMSO }).day.times[0].time).toMatch(/^≈\d/);
});

test('an empty cache gives one empty entry', () => {
  expect(buildWidgetTimeline(createEmptyWidgetCache('en'), FRIDAY_AFTERNOON_MS, t)).toEqual([
    { kind: 'empty', startMs: FRIDAY_AFTERNOON_MS },
  ]);
});

test('the timeline expires at the last cached Isha', () => {
  const cache = createTestCache();

  expect(buildWidgetTimeline(cache, FRIDAY_AFTERNOON_MS, t).at(-1)).toEqual({
    kind: 'expired',
    startMs: Date.parse(cache.prayerDays.at(-1).isha),
  });
});

test.each([
  ['40 days after', 40],
  ['3 days before', -3],
])('the cache is expired when the clock is %s its publication', (_, dayCount) => {
  expect(getWidgetEntry(createTestCache(), FRIDAY_AFTERNOON_MS + dayCount * MS_PER_DAY, t).kind).toBe(
    'expired',
  );
});

describe('for 30 days after any publication', () => {
  const scenarios = fc.record({
    location: fc.constantFrom(MAKKAH_SETTINGS, OSLO, TROMSO, LONDON, APIA),
    publishedAtMs: fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') }),
    elapsedMs: fc.integer({ min: 0, max: 29.5 * MS_PER_DAY }),
  });

  test("Android's entry is the app's next prayer", () => {
    fc.assert(
      fc.property(scenarios, ({ location, publishedAtMs, elapsedMs }) => {
        const nowMs = publishedAtMs + elapsedMs;
        const expected = findNextPrayer(
          (date) => calculatePrayerDay({ date, ...location }),
          location.tz,
          nowMs,
        );

        const entry = getWidgetEntry(createTestCache({ location, publishedAtMs }), nowMs, t);

        expect(entry).toMatchObject({ endMs: expected.atMs, nextPrayer: { name: expected.name } });
      }),
    );
  });

  test("the iOS timeline's current entry equals Android's entry", () => {
    fc.assert(
      fc.property(scenarios, ({ location, publishedAtMs, elapsedMs }) => {
        const nowMs = publishedAtMs + elapsedMs;
        const cache = createTestCache({ location, publishedAtMs });

        const entry = buildWidgetTimeline(cache, publishedAtMs, t).findLast(
          ({ startMs }) => startMs <= nowMs,
        );

        expect({ ...entry, startMs: nowMs }).toEqual(getWidgetEntry(cache, nowMs, t));
      }),
      { numRuns: 30 },
    );
  });
});

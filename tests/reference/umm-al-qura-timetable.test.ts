import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { PRAYER_TIME_NAMES } from '@/lib/prayer-times/prayer-day';
import { countMinutesBetween } from '@/tests/support/prayer-fixtures';
import { readReferenceCsv } from '@/tests/support/read-reference';

const rows = readReferenceCsv('umm-al-qura-2027.csv');

/** Positive where the app is later than the official table. */
function getErrorMinutes(row, name) {
  const prayerDay = calculatePrayerDay({
    date: row.date,
    lat: Number(row.latitude),
    lng: Number(row.longitude),
    tz: row.time_zone,
  });
  return countMinutesBetween(`${row.date}T${row[name]}+03:00`, prayerDay[name]);
}

function getShareWithin(name, toleranceMinutes) {
  return rows.filter((row) => Math.abs(getErrorMinutes(row, name)) <= toleranceMinutes).length / rows.length;
}

describe.each(PRAYER_TIME_NAMES)('%s', (name) => {
  test('equals the official table on at least 95% of the rows', () => {
    expect(getShareWithin(name, 0)).toBeGreaterThanOrEqual(0.95);
  });

  test('is within one minute on at least 99.9% of the rows', () => {
    expect(getShareWithin(name, 1)).toBeGreaterThanOrEqual(0.999);
  });
});

test('Fajr in Makkah is within one minute on every day', () => {
  const errors = rows
    .filter((row) => row.city === 'Mecca')
    .map((row) => Math.abs(getErrorMinutes(row, 'fajr')));

  expect(errors).toHaveLength(365);
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

// About once a lunar month the official table prints the previous day's times, which no solar formula follows.
test('Maghrib is earlier than the official table on at most 2% of the rows', () => {
  const earlyRows = rows.filter((row) => getErrorMinutes(row, 'maghrib') < 0);

  expect(earlyRows.length / rows.length).toBeLessThanOrEqual(0.02);
});

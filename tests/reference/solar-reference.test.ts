import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { readReferenceCsv } from '@/tests/support/read-reference';

const days = readReferenceCsv('solar-reference.csv').map((row) => ({
  row,
  prayerDay: calculatePrayerDay({
    date: row.date,
    lat: Number(row.latitude),
    lng: Number(row.longitude),
    tz: row.time_zone,
  }),
}));

function describeDay({ row }) {
  return `${row.location_name} ${row.date}`;
}

describe.each([
  ['fajr', 'fajr', Math.ceil],
  ['sunrise', 'sunrise', Math.floor],
  ['dhuhr', 'transit', Math.ceil],
  ['asr', 'asr', Math.ceil],
  ['maghrib', 'sunset', Math.ceil],
])('%s', (name, column, round) => {
  test('is within one minute of the rounded reference wherever the event occurs', () => {
    const errors = days
      .filter(({ row }) => row[column])
      .map(
        ({ row, prayerDay }) =>
          Date.parse(prayerDay[name]) / MS_PER_MINUTE - round(Date.parse(row[column]) / MS_PER_MINUTE),
      );

    expect(errors.length).toBeGreaterThan(900);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(1);
  });

  test('is marked estimated exactly where the event does not occur', () => {
    const estimatedDays = days.filter(({ prayerDay }) => prayerDay.estimatedTimes.includes(name));

    expect(estimatedDays.map(describeDay)).toEqual(days.filter(({ row }) => !row[column]).map(describeDay));
  });
});

test('Maghrib is never before the reference sunset', () => {
  const earlyDays = days.filter(
    ({ row, prayerDay }) => Date.parse(prayerDay.maghrib) < Date.parse(row.sunset),
  );

  expect(earlyDays.map(describeDay)).toEqual([]);
});

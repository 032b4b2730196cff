import fc from 'fast-check';

import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { PRAYER_NAMES } from '@/lib/prayer-times/prayer-day';
import { addDays } from '@/lib/time/civil-date';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/lib/time/units';
import {
  ANDROID_PENDING_ALERT_LIMIT,
  IOS_PENDING_ALERT_LIMIT,
} from '@/services/alert-scheduler/alert-scheduler';
import { switchAdhanAlerts } from '@/store/alerts/alert-thunks';
import { chooseCity } from '@/store/location/location-thunks';
import { selectSettings } from '@/store/settings/settings-slice';
import { advanceTimers, openTestStore } from '@/tests/support/create-test-store';

const YEAR_START_MS = Date.parse('2027-01-01T00:00Z');
const YEAR_END_MS = Date.parse('2028-01-01T00:00Z');
const DATES = Array.from({ length: 368 }, (_, dayIndex) => addDays('2026-12-31', dayIndex));

// Ramadan starts in Makkah, DST starts and ends in London, and Oslo's Isha falls after midnight.
const TRIPS = [
  ['2027-01-01T00:00Z', 'jakarta'],
  ['2027-02-03T21:30Z', 'makkah'],
  ['2027-03-02T10:40Z', 'madinah'],
  ['2027-03-20T16:00Z', 'london'],
  ['2027-06-10T08:00Z', 'oslo'],
  ['2027-07-15T19:00Z', 'new-york'],
  ['2027-09-01T07:00Z', 'london'],
  ['2027-11-20T23:00Z', 'riyadh'],
].map(([isoInstant, cityId]) => ({ atMs: Date.parse(isoInstant), cityId }));

/** Opens at seeded intervals of up to 7 days. Every third interval is a full week. */
function listOpenings() {
  const intervals = fc.sample(fc.noBias(fc.integer({ min: MS_PER_MINUTE, max: 7 * MS_PER_DAY })), 200);
  let atMs = YEAR_START_MS;
  const openings = intervals.map((intervalMs, index) => ({
    atMs: (atMs += index % 3 === 0 ? 7 * MS_PER_DAY : intervalMs),
  }));
  return [...TRIPS, ...openings.filter((opening) => opening.atMs < YEAR_END_MS)].sort(
    (first, second) => first.atMs - second.atMs,
  );
}

function listPrayerTimes(stays, prayerNames) {
  return stays.flatMap(({ atMs, lat, lng, tz }, index) =>
    DATES.map((date) => calculatePrayerDay({ date, lat, lng, tz }))
      .flatMap((prayerDay) => prayerNames.map((name) => Date.parse(prayerDay[name])))
      .filter((prayerMs) => prayerMs > atMs && prayerMs <= (stays[index + 1]?.atMs ?? YEAR_END_MS)),
  );
}

async function simulateYear(pendingAlertLimit, disabledPrayers) {
  let app = await openTestStore({
    alerts: 'granted',
    now: new Date(YEAR_START_MS).toISOString(),
    settings: { preReminderMin: 10, adhkarReminders: true },
  });
  const { alertScheduler, clock } = app.services;
  alertScheduler.pendingAlertLimit = pendingAlertLimit;
  await app.store.dispatch(switchAdhanAlerts(disabledPrayers, false));
  const stays = [];

  for (const [index, { atMs, cityId }] of listOpenings().entries()) {
    clock.setTime(new Date(atMs).toISOString());
    const isColdStart = index % 2 === 1;
    if (isColdStart) {
      app = await openTestStore({
        storedTexts: app.storedTexts,
        wrapServices: () => ({ alertScheduler, clock }),
      });
    } else {
      app.services.appState.setInForeground(true);
    }
    if (cityId) {
      app.store.dispatch(chooseCity(cityId));
      stays.push({ atMs, ...selectSettings(app.store.getState()) });
    }
    await advanceTimers();
  }

  clock.setTime(new Date(YEAR_END_MS).toISOString());
  const listTimes = (channel) =>
    alertScheduler.deliveredAlerts
      .filter((alert) => alert.channel === channel)
      .map(({ fireAt }) => fireAt.getTime());
  return { stays, listTimes };
}

test.each([
  ['iOS', IOS_PENDING_ALERT_LIMIT, []],
  ['Android', ANDROID_PENDING_ALERT_LIMIT, []],
  ['iOS with Dhuhr off', IOS_PENDING_ALERT_LIMIT, ['dhuhr']],
])(
  '%s: a year delivers every enabled adhan exactly once, at its minute',
  async (_, limit, disabledPrayers) => {
    const { stays, listTimes } = await simulateYear(limit, disabledPrayers);

    const enabledPrayers = PRAYER_NAMES.filter((name) => !disabledPrayers.includes(name));
    expect(stays.map(({ cityId }) => cityId)).toEqual(TRIPS.map(({ cityId }) => cityId));
    expect(listTimes('adhan')).toEqual(listPrayerTimes(stays, enabledPrayers));
  },
);

test('Android: a year delivers a reminder 10 minutes before every adhan', async () => {
  const { listTimes } = await simulateYear(ANDROID_PENDING_ALERT_LIMIT, []);

  expect(listTimes('prePrayer')).toEqual(listTimes('adhan').map((adhanMs) => adhanMs - 10 * MS_PER_MINUTE));
});

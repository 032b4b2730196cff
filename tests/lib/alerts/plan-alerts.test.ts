import fc from 'fast-check';

import { getAdhkarItems } from '@/lib/adhkar/adhkar-items';
import { PRAYER_NAMES } from '@/lib/prayer-times/prayer-day';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/time/units';
import {
  ALL_ADHANS,
  ALL_REMINDERS,
  APIA,
  createAlertPlan,
  filterByChannel,
  findById,
  LONDON,
  MAGHRIB_ID,
  MAGHRIB_MS,
  MAKKAH,
  NO_ADHANS,
  NOW_MS,
  OSLO,
  TROMSO,
} from '@/tests/support/create-alert-plan';

describe('adhan alerts', () => {
  test('at 16:00 the first alert is Maghrib, and nothing earlier is replayed', () => {
    expect(createAlertPlan({ preferences: { adhkarReminders: false } })[0]).toEqual({
      id: MAGHRIB_ID,
      fireAtMs: MAGHRIB_MS,
      channel: 'adhan',
      title: 'It is time for Maghrib',
      body: '6:00 PM · Makkah',
      linkPath: '/prayer-times',
    });
  });

  test('they run to the end of the seventh day', () => {
    expect(filterByChannel(createAlertPlan(), 'adhan').at(-1).id).toBe('adhan-2027-01-22-isha');
  });

  test('a prayer that is switched off has neither an adhan nor a reminder', () => {
    const isAdhanEnabledByPrayer = { ...ALL_ADHANS, fajr: false };

    const plan = createAlertPlan({ preferences: { isAdhanEnabledByPrayer, preReminderMin: 5 } });

    expect(plan.filter(({ id }) => id.includes('fajr'))).toEqual([]);
  });

  test("Friday's Dhuhr is announced as Jumu'ah", () => {
    const plan = createAlertPlan({ preferences: { language: 'ar' } });

    expect(findById(plan, 'adhan-2027-01-22-dhuhr').title).toBe('حان وقت صلاة الجمعة');
  });

  test('the time in the text follows a 24-hour device', () => {
    expect(createAlertPlan({ preferences: { uses24HourClock: true } })[0].body).toBe('18:00 · Makkah');
  });

  test('an estimated time says so', () => {
    const plan = createAlertPlan({ location: TROMSO, nowMs: Date.parse('2027-06-21T12:00Z') });

    expect(findById(plan, 'adhan-2027-06-22-fajr').body).toContain('(estimated)');
  });

  test("London's Dhuhr keeps its instant when DST starts, and its text moves by an hour", () => {
    const plan = createAlertPlan({ location: LONDON, nowMs: Date.parse('2027-03-27T08:00Z') });

    const dhuhr = findById(plan, 'adhan-2027-03-28-dhuhr');
    expect(dhuhr.fireAtMs).toBe(Date.parse('2027-03-28T12:06Z'));
    expect(dhuhr.body).toBe('1:06 PM · London');
  });

  test("Oslo's Isha after midnight is planned from the day before", () => {
    const plan = createAlertPlan({ location: OSLO, nowMs: Date.parse('2027-06-22T00:05+02:00') });

    expect(plan[0].id).toBe('adhan-2027-06-21-isha');
  });
});

describe('reminders', () => {
  test.each([
    [5, 'أذان المغرب بعد 5 دقائق'],
    [10, 'أذان المغرب بعد 10 دقائق'],
    [15, 'أذان المغرب بعد 15 دقيقة'],
  ])('a reminder %i minutes before has its own Arabic wording', (preReminderMin, expectedTitle) => {
    expect(createAlertPlan({ preferences: { preReminderMin, language: 'ar' } })[0]).toMatchObject({
      fireAtMs: MAGHRIB_MS - preReminderMin * MS_PER_MINUTE,
      title: expectedTitle,
    });
  });

  test.each([
    ['morning', 'fajr'],
    ['evening', 'asr'],
  ])('the %s adhkar reminder comes 30 minutes after %s', (window, prayerName) => {
    const plan = createAlertPlan({ preferences: { adhkarReminders: true } });

    expect(findById(plan, `adhkar-2027-01-16-${window}`)).toMatchObject({
      fireAtMs: Date.parse(MAKKAH.getPrayerDay('2027-01-16')[prayerName]) + 30 * MS_PER_MINUTE,
      linkPath: `/adhkar/${window}`,
    });
  });

  test.each([
    ['ar', 'textAr'],
    ['en', 'meaning'],
  ])('in %s, each evening reminder carries a different evening dhikr', (language, field) => {
    const plan = createAlertPlan({ preferences: { adhkarReminders: true, language } });

    const bodies = plan.filter(({ id }) => id.endsWith('evening')).map(({ body }) => body);
    expect(getAdhkarItems('evening').map((item) => item[field])).toEqual(expect.arrayContaining(bodies));
    expect(new Set(bodies.slice(0, 5)).size).toBe(5);
  });

  test('the last alert asks the user to open the app', () => {
    expect(createAlertPlan({ preferences: ALL_REMINDERS, pendingAlertLimit: 64 }).at(-1).title).toBe(
      'Open Ashwat to keep your alerts',
    );
  });

  test('with everything switched off there is no alert at all', () => {
    expect(createAlertPlan({ preferences: { isAdhanEnabledByPrayer: NO_ADHANS } })).toEqual([]);
  });
});

describe('the pending limit', () => {
  const fullPlan = createAlertPlan({ preferences: ALL_REMINDERS });
  const limitedPlan = createAlertPlan({ preferences: ALL_REMINDERS, pendingAlertLimit: 64 });
  const isReminder = ({ channel }) => channel === 'prePrayer' || channel === 'adhkar';

  test('Android gets every reminder of every day', () => {
    expect(filterByChannel(fullPlan, 'prePrayer')).toHaveLength(37);
    expect(filterByChannel(fullPlan, 'adhkar')).toHaveLength(15);
  });

  test('iOS gets every adhan', () => {
    expect(filterByChannel(limitedPlan, 'adhan')).toEqual(filterByChannel(fullPlan, 'adhan'));
  });

  test('iOS fills the rest of its 64 with the nearest reminders', () => {
    expect(limitedPlan).toHaveLength(64);
    expect(limitedPlan.filter(isReminder)).toEqual(fullPlan.filter(isReminder).slice(0, 26));
  });

  test('anywhere and at any time, the plan fits the limit and has each adhan of the next 7 days once', () => {
    const locations = fc.constantFrom(MAKKAH, LONDON, OSLO, TROMSO, APIA);

    fc.assert(
      fc.property(locations, fc.nat(365 * 24 * 60), (location, minuteCount) => {
        const nowMs = NOW_MS + minuteCount * MS_PER_MINUTE;
        const isInWeek = (atMs) => atMs > nowMs && atMs <= nowMs + 7 * MS_PER_DAY;
        const expectedTimes = Array.from({ length: 12 }, (_, index) => nowMs + (index - 2) * MS_PER_DAY)
          .map((instantMs) => location.getPrayerDay(new Date(instantMs).toISOString().slice(0, 10)))
          .flatMap((prayerDay) => PRAYER_NAMES.map((name) => Date.parse(prayerDay[name])));

        const plan = createAlertPlan({
          location,
          nowMs,
          preferences: ALL_REMINDERS,
          flightLandingAtMs: nowMs + 9 * MS_PER_HOUR,
          testAlertAtMs: nowMs + 10_000,
          pendingAlertLimit: 64,
        });

        const adhanTimes = plan.filter(({ id }) => id.startsWith('adhan')).map(({ fireAtMs }) => fireAtMs);
        expect(adhanTimes.filter(isInWeek)).toEqual(expectedTimes.filter(isInWeek));
        expect(new Set(plan.map(({ id }) => id)).size).toBe(64);
        expect(plan).toHaveLength(64);
      }),
    );
  });
});

describe('a time that shifts around the present instant', () => {
  function planMaghribMinute({ existingMinute, nowMinute }) {
    const plan = createAlertPlan({
      nowMs: MAGHRIB_MS + nowMinute * MS_PER_MINUTE,
      existingAlerts: [{ id: MAGHRIB_ID, fireAtMs: MAGHRIB_MS + existingMinute * MS_PER_MINUTE }],
    });
    const maghrib = findById(plan, MAGHRIB_ID);
    return maghrib ? (maghrib.fireAtMs - MAGHRIB_MS) / MS_PER_MINUTE : null;
  }

  // Minutes are relative to the new time of Maghrib.
  test.each([
    ['a delivered adhan is not repeated a minute later', -1, -0.5, -1],
    ['a pending adhan stays when its new time has just passed', 1, 0.5, 1],
    ['an adhan that is just due stays', 0, 0.1, 0],
    ['a pending adhan that would be early moves to the new time', -1, -1.5, 0],
    ['an adhan delivered for a distant city is repeated at the local time', -34, -20, 0],
    ['an adhan pending for a distant city is dropped when the local time has passed', 34, 2, null],
    ['an adhan that is long overdue is dropped', 0, 6, null],
  ])('%s', (_, existingMinute, nowMinute, expectedMinute) => {
    expect(planMaghribMinute({ existingMinute, nowMinute })).toBe(expectedMinute);
  });
});

describe('the flight reminder', () => {
  test.each([
    [300, [180, 240]],
    [121, [1, 61]],
    [120, [60]],
    [90, [30]],
    [60, []],
  ])('%i minutes before landing, with no location, alerts come after %j minutes', (minuteCount, expected) => {
    const plan = createAlertPlan({ location: null, flightLandingAtMs: NOW_MS + minuteCount * MS_PER_MINUTE });

    expect(plan.map(({ fireAtMs }) => (fireAtMs - NOW_MS) / MS_PER_MINUTE)).toEqual(expected);
  });

  test('its alerts give the two pieces of advice in order and open the Miqat screen', () => {
    const plan = createAlertPlan({ location: null, flightLandingAtMs: NOW_MS + 5 * MS_PER_HOUR });

    expect(plan).toMatchObject([
      { title: 'Change into your Ihram clothes', linkPath: '/miqat' },
      { title: 'Be ready for the miqat', linkPath: '/miqat' },
    ]);
  });
});

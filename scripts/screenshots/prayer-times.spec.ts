import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from '@/lib/prayer-times/calculation-options';

import { test } from './fixtures';

const RAMADAN_EVENING = '2027-02-20T18:30:00Z';
const TROMSO_IN_JUNE = {
  now: '2027-06-21T10:00:00Z',
  settings: { cityId: null, lat: 69.65, lng: 18.96, tz: 'Europe/Oslo' },
};
const NO_LOCATION = { settings: { cityId: null, lat: null, lng: null, tz: null } };
const ADJUSTED_OPTIONS: CalculationOptions = {
  ...DEFAULT_CALCULATION_OPTIONS,
  method: 'muslim-world-league',
  asrShadowFactor: 2,
  minuteOffsetsByPrayer: { fajr: 30, maghrib: -2 },
};

test('prayer times', async ({ open, capture, scroll, page, t }) => {
  await open('/prayer-times', { alerts: 'granted' });
  await capture('prayer-times');
  await page.getByRole('button', { name: t('prayerTimes.next.day') }).click();
  await scroll();
  await capture('prayer-times-other-day');
});

test('prayer times with alerts denied', async ({ open, capture }) => {
  await open('/prayer-times', { alerts: 'denied' });
  await capture('prayer-times-alerts-denied');
});

test('prayer times without a location', async ({ open, capture }) => {
  await open('/prayer-times', NO_LOCATION);
  await capture('prayer-times-no-location');
});

test('month timetable', async ({ open, capture, page, t }) => {
  await open('/prayer-times/month', { now: '2027-01-19T10:00:00Z' });
  await capture('month-timetable');
  await page.getByRole('radio', { name: t('prayerTimes.month.gregorian') }).click();
  await page.getByRole('button', { name: t('prayerTimes.next.month') }).click();
  await capture('month-timetable-other-month');
});

test('Ramadan', async ({ open, capture, scroll }) => {
  await open('/home', { now: RAMADAN_EVENING });
  await capture('home-ramadan');
  await open('/prayer-times', { now: RAMADAN_EVENING });
  await scroll();
  await capture('prayer-times-ramadan');
});

test('estimated times', async ({ open, capture, scroll }) => {
  await open('/home', TROMSO_IN_JUNE);
  await capture('home-estimated');
  await open('/prayer-times', TROMSO_IN_JUNE);
  await scroll(0.4);
  await capture('prayer-times-estimated');
  await open('/prayer-times/month', TROMSO_IN_JUNE);
  await capture('month-timetable-estimated');
});

test('calculation options', async ({ open, capture, scroll }) => {
  await open('/home', { records: { calculation: { options: ADJUSTED_OPTIONS, isOfferPending: true } } });
  await capture('home-official-times-offer');
  await open('/settings/calculation');
  await capture('calculation');
  await scroll();
  await capture('calculation-end');
  await scroll(-0.9);
  await capture('calculation-offsets');
});

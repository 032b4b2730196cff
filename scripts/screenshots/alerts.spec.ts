import { test } from './fixtures';

const ALL_REMINDERS = { preReminderMin: 10, adhkarReminders: true } as const;

test('alert status when scheduled', async ({ open, capture, scroll, page, t }) => {
  await open('/alerts', { alerts: 'granted', settings: ALL_REMINDERS });
  await capture('alerts-scheduled');
  await scroll();
  await capture('alerts-tips');
  await page.getByRole('button', { name: t('alerts.status.sendTest') }).click();
  await capture('alerts-test-sent');
});

for (const alerts of ['undetermined', 'denied', 'throw']) {
  test(`alert status when ${alerts}`, async ({ open, capture }) => {
    await open('/alerts', { alerts });
    await capture(`alerts-${alerts}`);
  });
}

test('alert status without a location', async ({ open, capture }) => {
  await open('/alerts', { alerts: 'granted', settings: { cityId: null, lat: null, lng: null, tz: null } });
  await capture('alerts-no-location');
});

test('alert status with everything switched off', async ({ open, capture }) => {
  const isAdhanEnabledByPrayer = { fajr: false, dhuhr: false, asr: false, maghrib: false, isha: false };
  await open('/alerts', {
    alerts: 'granted',
    records: { 'alerts/preferences': { isAdhanEnabledByPrayer, isOfferDismissed: false } },
  });
  await capture('alerts-switched-off');
});

test('alert settings', async ({ open, capture, page, t }) => {
  for (const alerts of ['granted', 'denied']) {
    await open('/settings', { alerts, settings: ALL_REMINDERS });
    await page
      .getByRole('radiogroup', { name: t('alerts.settings.prePrayer') })
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(`alerts-settings-${alerts}`);
  }
});

test('alert offer on Home', async ({ open, capture, page, t }) => {
  await open('/home');
  await page
    .getByText(t('alerts.offer.message'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('alerts-offer');
});

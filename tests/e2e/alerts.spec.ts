import { expect, test } from '@playwright/test';

import { openPreview } from '@/tests/support/open-preview';

function listAlertTitles(page, channel) {
  return page.evaluate(
    (expectedChannel) =>
      globalThis.devServices.alertScheduler.scheduledAlerts
        .filter((alert) => alert.channel === expectedChannel)
        .map(({ title }) => title),
    channel,
  );
}

test('a flight reminder is scheduled again after a reload', async ({ page }) => {
  await openPreview(page, '/miqat', { alerts: 'granted' });
  await page.getByLabel('Hours', { exact: true }).fill('5');
  await page.getByRole('button', { name: 'Remind me' }).click();

  await openPreview(page, '/miqat', { alerts: 'granted' });

  await expect
    .poll(() => listAlertTitles(page, 'flight'))
    .toEqual(['Change into your Ihram clothes', 'Be ready for the miqat']);
});

import { expect, test } from '@playwright/test';

import { openPreview } from '@/tests/support/open-preview';

test.describe('on a device with a Saudi locale and the time zone of Jakarta', () => {
  test.use({ locale: 'ar-SA', timezoneId: 'Asia/Jakarta' });

  test('the date is that of Makkah, and the Gregorian date stays Gregorian', async ({ page }) => {
    await openPreview(page, '/prayer-times', { now: '2027-02-07T18:00:00Z', settings: { lang: 'ar' } });

    await expect(page.getByText('الأحد 30 شعبان 1448')).toBeVisible();
    await expect(page.getByText('7 فبراير 2027', { exact: true })).toBeVisible();
  });
});

test("the month timetable opens at today's row", async ({ page }) => {
  await openPreview(page, '/prayer-times/month', { now: '2027-02-02T09:00:00Z' });

  await expect(page.getByText('Today, Tuesday 25 Sha‘ban')).toBeInViewport();
});

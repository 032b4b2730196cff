import { expect, test } from '@playwright/test';

import { openPreview } from '@/tests/support/open-preview';

test('a city picked after denying location survives a reload', async ({ page }) => {
  await openPreview(page, '/', { settings: null, location: 'denied' });

  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('searchbox').fill('RIYAD ');
  await page.getByRole('button', { name: 'Riyadh. Riyadh Region' }).click();
  await expect(page).toHaveURL(/\/home/);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Riyadh. Change location' })).toBeVisible();
});

test('a search after scrolling shows the best match', async ({ page }) => {
  await openPreview(page, '/cities');
  await page.getByRole('button', { name: 'Jeddah' }).hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByRole('button', { name: 'Jeddah' })).toBeHidden();

  await page.getByRole('searchbox').fill('saudi');

  await expect(page.getByRole('button', { name: 'Makkah. Makkah Region' })).toBeInViewport();
});

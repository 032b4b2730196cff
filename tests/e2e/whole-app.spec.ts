import { expect, test } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { LINK_PATHS } from '@/tests/support/link-paths';
import { openPreview } from '@/tests/support/open-preview';

test('acceptance check 7: the main screens work offline and make no request', async ({ page, context }) => {
  await openPreview(page, '/home');
  await page.waitForLoadState('networkidle');
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Prayers' }).click();
  await expect(page.getByRole('heading', { name: 'Prayer times' })).toBeVisible();
  await page.getByRole('tab', { name: 'Umrah' }).click();
  await expect(page.getByText('Tahallul', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Adhkar' }).click();
  await expect(page.getByTestId('adhkar-current-window')).toBeVisible();
  await page.getByRole('button', { name: 'Tasbih' }).click();
  await page.getByTestId('tasbih-increment').click();
  await expect(page.getByTestId('tasbih-count')).toHaveText('1');

  expect(requestedUrls).toEqual([]);
});

test('loading the app requests nothing but its own files', async ({ page, baseURL }) => {
  const requestedOrigins = new Set();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  await openPreview(page, '/home');
  await page.waitForLoadState('networkidle');

  expect([...requestedOrigins]).toEqual([baseURL]);
});

for (const path of LINK_PATHS) {
  test(`every control on ${path} is at least 48 pt on a small phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page, path, { settings: { lang: 'ar' } });

    const sizes = await page
      .locator('button, input, [role=tab], [role=radio], [role=switch]')
      .filter({ visible: true })
      .evaluateAll((controls) =>
        controls.map((control) => ({
          label: control.ariaLabel,
          size: Math.min(control.offsetWidth, control.offsetHeight),
        })),
      );

    expect(sizes.length).toBeGreaterThan(0);
    expect(sizes.filter(({ size }) => size < MIN_TOUCH_SIZE)).toEqual([]);
  });
}

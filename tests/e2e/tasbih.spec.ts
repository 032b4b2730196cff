import { expect, test } from '@playwright/test';

import { openPreview } from '@/tests/support/open-preview';

const TAP_COUNT = 500;
const TAP_INTERVAL_MS = 50;

test('500 taps at 20 a second give exactly 500, on screen and in storage', async ({ page }) => {
  await openPreview(page, '/tasbih');
  await page.getByRole('button', { name: 'Count', exact: true }).hover();

  // The taps are not awaited one by one, so a slow page cannot lower their rate.
  const inputEvents = [];
  for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex++) {
    inputEvents.push(page.mouse.down(), page.mouse.up());
    await new Promise((resolve) => setTimeout(resolve, TAP_INTERVAL_MS));
  }
  await Promise.all(inputEvents);

  await expect(page.getByTestId('tasbih-count')).toHaveText('500');
  await page.reload();
  await expect(page.getByTestId('tasbih-count')).toHaveText('500');
});

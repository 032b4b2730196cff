import { expect, test } from '@playwright/test';

import { createSession } from '@/tests/support/create-umrah-session';
import { openPreview } from '@/tests/support/open-preview';

async function openHelpAtRoundFour(page) {
  const records = { 'umrah/current': createSession({ tawafRoundCount: 4, doneStages: ['ihram'] }) };
  await openPreview(page, '/umrah/tawaf/counter', { records });
  await page.getByRole('button', { name: 'What if…' }).click();
}

test('reading an answer and going back keeps the count', async ({ page }) => {
  await openHelpAtRoundFour(page);

  await page.getByRole('button', { name: 'The prayer starts' }).click();
  await page.getByRole('button', { name: 'Back to the counter' }).click();

  await expect(page.getByText('You are now in round 5')).toBeVisible();
});

test('restarting Tawaf after losing wudu returns to the counter in round 1', async ({ page }) => {
  await openHelpAtRoundFour(page);

  await page.getByRole('button', { name: 'I lose my wudu during Tawaf' }).click();
  await page.getByRole('button', { name: 'Restart Tawaf' }).click();
  await page.getByRole('button', { name: 'Restart from round 1' }).click();

  await expect(page.getByTestId('round-count')).toBeVisible();
  await expect(page.getByTestId('round-count')).toHaveText('0');
});

import { expect, test } from '@playwright/test';

import { createAdhkarRecords } from '@/tests/support/create-adhkar-records';
import { openPreview } from '@/tests/support/open-preview';

// Scrolling depends on real layout, which Jest does not have.

test("Home's shortcut shows the progress and opens the list at the first unfinished item", async ({
  page,
}) => {
  await openPreview(page, '/home', { records: createAdhkarRecords('evening', 10) });

  await page.getByRole('button', { name: 'Evening adhkar. Now · 10 of 23 done' }).click();

  await expect(page.getByRole('button', { name: 'Count dhikr 11, 0 of 7' })).toBeInViewport();
});

test("finishing an item advances to the next one and keeps the finished item's undo in view", async ({
  page,
}) => {
  await openPreview(page, '/adhkar');

  await page.getByRole('button', { name: 'Count dhikr 1, 0 of 1' }).click();

  await expect(page.getByRole('button', { name: 'Count dhikr 2, 0 of 3' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Undo a count of dhikr 1', exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('finishing the last item shows the finished state', async ({ page }) => {
  await openPreview(page, '/adhkar', { records: createAdhkarRecords('evening', 22) });

  await page.getByRole('button', { name: /^Count dhikr 23/ }).click({ clickCount: 10 });

  await expect(page.getByText('You have completed the evening adhkar.')).toBeInViewport();
});

test('Continue at the end of the list returns to the first unfinished item', async ({ page }) => {
  await openPreview(page, '/adhkar', { records: createAdhkarRecords('evening', 10) });

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Count dhikr 11, 0 of 7' })).toBeInViewport();
});

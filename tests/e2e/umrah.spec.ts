import { expect, type Page, test } from '@playwright/test';

import { createSession } from '@/tests/support/create-umrah-session';
import { openPreview } from '@/tests/support/open-preview';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function countRounds(page: Page, roundCount: number) {
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) await pressButton(page, 'Round completed');
}

test('a whole Umrah, with a reload in the middle of Tawaf', async ({ page }) => {
  await openPreview(page, '/umrah');
  await pressButton(page, 'Start Umrah');
  await pressButton(page, 'Man');
  await pressButton(page, 'Mark Ihram as done');
  await pressButton(page, 'Next: Tawaf');
  await pressButton(page, 'Open the counter');
  await countRounds(page, 4);

  await page.reload();
  await expect(page.getByRole('img', { name: '4 of 7 rounds completed' })).toBeVisible();

  await countRounds(page, 3);
  await pressButton(page, 'Go on to Sa‘i');
  await countRounds(page, 7);
  await pressButton(page, 'Go on to Tahallul');
  await pressButton(page, 'Mark Tahallul as done');
  await expect(page.getByText('The prohibitions of Ihram have ended.')).toBeVisible();

  await pressButton(page, 'Back to the guide');
  await pressButton(page, 'Past Umrahs');
  await expect(page.getByText('Complete', { exact: true })).toBeVisible();
});

test('in full screen, a tap counts nothing and a hold counts one round', async ({ page }) => {
  await openPreview(page, '/voluntary-tawaf');
  await pressButton(page, 'Full-screen counting');
  const countArea = page.getByRole('button', { name: /Hold anywhere to count/ });

  await countArea.click();
  await countArea.hover();
  await page.mouse.down();

  await expect(countArea).toHaveAccessibleName(/^1 of 7/);
});

test('in full screen, a hold counts although the finger drifts', async ({ page }) => {
  await openPreview(page, '/voluntary-tawaf');
  await pressButton(page, 'Full-screen counting');
  const countArea = page.getByRole('button', { name: /Hold anywhere to count/ });
  await countArea.hover({ position: { x: 200, y: 400 } });

  await page.mouse.down();
  await page.mouse.move(230, 520, { steps: 4 });

  await expect(countArea).toHaveAccessibleName(/^1 of 7/);
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openPreview(page, '/umrah');
  await pressButton(page, 'Start Umrah');
  const title = page.getByRole('heading', { name: 'Start your Umrah?' });
  await title.hover();

  await page.mouse.down();
  await page.mouse.move(100, 840, { steps: 8 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});

for (const lang of ['ar', 'en'] as const) {
  for (const tawafRoundCount of [3, 7]) {
    test(`the count, +1 and Undo fit 320x568 at the largest font: ${lang}, ${tawafRoundCount} rounds`, async ({
      page,
    }) => {
      await page.setViewportSize({ width: 320, height: 568 });

      await openPreview(page, '/umrah/tawaf/counter', {
        settings: { lang, fontScale: 3 },
        records: { 'umrah/current': createSession({ tawafRoundCount }) },
      });

      for (const testId of ['round-count', 'round-increment', 'round-undo']) {
        await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
      }
    });
  }
}

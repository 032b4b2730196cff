import { expect, test } from '@playwright/test';

import { createTasbihRecords } from '@/tests/support/create-tasbih-records';
import { createSession } from '@/tests/support/create-umrah-session';
import { openPreview } from '@/tests/support/open-preview';

const TAWAF_AT_4 = {
  records: { 'umrah/current': createSession({ tawafRoundCount: 4, doneStages: ['ihram'] }) },
};

function getButton(page, name) {
  return page.getByRole('button', { name }).first();
}

/** Two taps at one point, whatever is under it by the time of the second. */
async function doubleTap(page, name) {
  const button = getButton(page, name);
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2);
}

test('a double tap on "Open the counter" counts no round', async ({ page }) => {
  await openPreview(page, '/umrah/tawaf', TAWAF_AT_4);

  await doubleTap(page, 'Open the counter');

  await expect(page.getByTestId('round-count')).toHaveText('4');
});

for (const [openerName, closerName, expectedCount] of [
  ['Reset', 'Keep my count', '4'],
  ['Reset', 'Reset to 0', '0'],
  ['What if…', 'Back to the counter', '4'],
]) {
  test(`a double tap on "${closerName}" does not reach +1 underneath`, async ({ page }) => {
    await openPreview(page, '/umrah/tawaf/counter', TAWAF_AT_4);
    await getButton(page, openerName).click();

    await doubleTap(page, closerName);

    await expect(page.getByTestId('round-count')).toHaveText(expectedCount);
  });
}

test('a double tap on "Abandon this Umrah" does not answer its question', async ({ page }) => {
  await openPreview(page, '/umrah', TAWAF_AT_4);

  await doubleTap(page, 'Abandon this Umrah');

  await expect(getButton(page, 'Keep my Umrah')).toBeVisible();
});

test('a double tap on "Pick a city" chooses no city', async ({ page }) => {
  await openPreview(page, '/onboarding', { settings: { isOnboardingComplete: false } });

  await doubleTap(page, 'Pick a city');

  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a double tap on a delete button removes one tasbih session', async ({ page }) => {
  await openPreview(page, '/tasbih/history', { records: createTasbihRecords(null, [{}, {}, {}]) });

  await doubleTap(page, 'Delete the session');

  await expect(page.getByRole('button', { name: 'Delete the session' })).toHaveCount(2);
});

test('a double tap on +1 counts both taps', async ({ page }) => {
  await openPreview(page, '/umrah/tawaf/counter', TAWAF_AT_4);

  await doubleTap(page, 'Round completed');

  await expect(page.getByTestId('round-count')).toHaveText('6');
});

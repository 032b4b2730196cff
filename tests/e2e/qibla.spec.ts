import { expect, test } from '@playwright/test';

import { openPreview } from '@/tests/support/open-preview';

/** Returns the Kaaba's angle on the screen, clockwise from the top of the dial. */
async function measureKaabaDegrees(page) {
  const [kaaba, dial] = await Promise.all(
    ['qibla-kaaba', 'qibla-rose'].map(async (testId) => {
      const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );
  return Math.round((Math.atan2(kaaba.x - dial.x, dial.y - kaaba.y) * 180) / Math.PI);
}

for (const lang of ['ar', 'en']) {
  test(`the dial follows the phone and is not mirrored in ${lang}`, async ({ page }) => {
    await openPreview(page, '/qibla', {
      settings: { lang, locationMode: 'city', cityId: 'london' },
      heading: '94',
    });
    await expect.poll(() => measureKaabaDegrees(page)).toBe(24);

    await page.evaluate(() => {
      for (let index = 0; index < 40; index++) {
        globalThis.devServices.compass.emitReading({ magneticHeadingDegrees: 168, isAccurate: true });
      }
    });

    await expect.poll(() => measureKaabaDegrees(page)).toBe(-50);
  });
}

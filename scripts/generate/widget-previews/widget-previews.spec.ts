// Captures the images of Android's widget picker from the in-app gallery. Run:
// npm run build:preview && npx playwright test --config scripts/generate/widget-previews
import path from 'node:path';

import { test } from '@playwright/test';

import { LANGUAGES } from '@/lib/text/language';
import { ANDROID_WIDGET_NAMES } from '@/services/widget-publisher/widget-publisher';
import { openPreview } from '@/tests/support/open-preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../assets/widget-previews');
const WIDGET_SELECTOR = '[role="img"] > :first-child';

/** 16:18 in Makkah, on a day whose six times equal the official table. */
const PREVIEW_INSTANT = '2027-01-22T13:18:00Z';

/** Leaves the rounded corners transparent. */
const WIDGET_ONLY_STYLE = `
  html, body { background: none !important; }
  body * { visibility: hidden; box-shadow: none !important; }
  ${WIDGET_SELECTOR}, ${WIDGET_SELECTOR} * { visibility: visible; }`;

for (const language of LANGUAGES) {
  test(`widget previews in ${language}`, async ({ page }) => {
    await openPreview(page, '/widgets', {
      now: PREVIEW_INSTANT,
      widgets: 'android',
      settings: { lang: language },
    });

    for (const [index, widgetName] of ANDROID_WIDGET_NAMES.entries()) {
      await page
        .locator(WIDGET_SELECTOR)
        .nth(index)
        .screenshot({
          path: path.join(OUTPUT_DIRECTORY, language, `${widgetName.toLowerCase()}_preview.png`),
          omitBackground: true,
          style: WIDGET_ONLY_STYLE,
        });
    }
  });
}

import path from 'node:path';

import { test as base } from '@playwright/test';

import type { Language } from '@/lib/text/language';
import { getTranslator, type Translator } from '@/locales/get-translator';
import type { Settings } from '@/store/settings/settings-schema';
import { openPreview, type PreviewOptions } from '@/tests/support/open-preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 450;

export type VariantOptions = { language: Language; fontScale: Settings['fontScale'] };

type Fixtures = {
  t: Translator;
  open(linkPath: string, options?: PreviewOptions): Promise<void>;
  /** Writes `screenshots/<name>/<variant>.png`. */
  capture(name: string): Promise<void>;
  /** Scrolls every scrollable view by `pageCount` times its height, or to its end. */
  scroll(pageCount?: number): Promise<void>;
};

export const test = base.extend<VariantOptions & Fixtures>({
  language: ['ar', { option: true }],
  fontScale: [1, { option: true }],
  t: ({ language }, provide) => provide(getTranslator(language)),
  open: ({ page, language, fontScale }, provide) =>
    provide((linkPath, options) =>
      openPreview(page, linkPath, {
        ...options,
        settings: { lang: language, fontScale, ...options?.settings },
      }),
    ),
  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${project.name}.png`) });
    }),
  scroll: ({ page }, provide) =>
    provide((pageCount = 1000) =>
      page.evaluate((count) => {
        for (const view of document.querySelectorAll('div')) {
          if (getComputedStyle(view).overflowY === 'auto') view.scrollTop += view.clientHeight * count;
        }
      }, pageCount),
    ),
});

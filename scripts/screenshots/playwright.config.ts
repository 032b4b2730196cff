import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '@/lib/text/language';
import { browserConfig } from '@/tests/support/browser-config';

import type { VariantOptions } from './fixtures';

const SIZES = [
  { suffix: '', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { suffix: '-small', viewport: { width: 320, height: 568 }, fontScale: 3 },
] as const;

export default defineConfig<VariantOptions>(browserConfig, {
  fullyParallel: true,
  projects: SIZES.flatMap(({ suffix, viewport, fontScale }) =>
    LANGUAGES.flatMap((language) =>
      (['dark', 'light'] as const).map((colorScheme) => ({
        name: `${language}-${colorScheme}${suffix}`,
        use: { language, colorScheme, viewport, fontScale, deviceScaleFactor: 2 },
      })),
    ),
  ),
});

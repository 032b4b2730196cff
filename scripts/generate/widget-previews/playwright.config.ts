import { defineConfig } from '@playwright/test';

import { browserConfig } from '@/tests/support/browser-config';

export default defineConfig(browserConfig, { use: { colorScheme: 'dark', deviceScaleFactor: 2 } });

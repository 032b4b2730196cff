import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

/** The Playwright settings that the browser tests and the screenshots share. They serve `dev/dist`. */
export const browserConfig: PlaywrightTestConfig = {
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  outputDir: path.join(__dirname, '../../test-results'),
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    cwd: path.join(__dirname, '../..'),
    port,
  },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
};

import { defineConfig } from '@playwright/test';

import { browserConfig } from '../support/browser-config';

export default defineConfig(browserConfig);

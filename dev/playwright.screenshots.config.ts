import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { Options } from './support/fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };

export default defineConfig<Options>(baseConfig, {
  testDir: 'screenshots',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'de', use: { language: 'de', viewport: SMALL_VIEWPORT } },
    { name: 'fr', use: { language: 'fr', viewport: SMALL_VIEWPORT } },
  ],
});

import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';
import { TIMEZONE } from './support/clock';
import type { Options } from './support/fixtures';
import { OUTPUT_DIRECTORY } from './support/paths';

process.loadEnvFile(path.join(__dirname, 'development.env'));

export default defineConfig<Options>({
  testDir: 'flows',
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results'),
  globalSetup: './support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: TIMEZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-lcd-text'] },
  },
});

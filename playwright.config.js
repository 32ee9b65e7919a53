import {defineConfig} from '@playwright/test';

import {getChromiumLaunchOptions} from './dev/chromium.mjs';
import {REGULAR_PHONE_SIZE} from './dev/preview/phoneSizes.mjs';

// Workers inherit the variable, so each concurrent run has one directory.
process.env.E2E_OUTPUT_DIRECTORY ??= `build/e2e/${process.pid}`;

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180000,
  expect: {timeout: 30000},
  use: {
    actionTimeout: 30000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/London',
    viewport: REGULAR_PHONE_SIZE,
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.states.js',
      timeout: 600000,
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});

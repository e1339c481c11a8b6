import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromiumExecutable } from '@sop/fakes/chromium';

import { getScreenSize, SCREEN_SCALE } from './test/browser/support/screen-size';

export default defineConfig({
  globalSetup: './test/browser/support/global-setup.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: getScreenSize(),
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumExecutable(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'flows', testDir: 'test/browser' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: SCREEN_SCALE, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});

/** Browser tests of the dev entry. */
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.json',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.GALPI_APP_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});

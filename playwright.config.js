import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // globalSetup sets APP_URL before the workers load this file.
    baseURL: process.env.APP_URL,
    viewport: { width: 1194, height: 834 },
    timezoneId: 'Europe/London',
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});

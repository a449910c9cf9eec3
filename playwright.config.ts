import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_VIEWPORT } from './test/e2e/support/browser';

const PORT = 8147;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
  },
  webServer: {
    command: `sirv dev/out --single --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
});

import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_VIEWPORT } from './test/e2e/support/browser';

const PORT = 8147;
const DEV_SERVER_PORT = 8148;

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
  projects: [
    { name: 'preview', testIgnore: 'devServer.spec.ts' },
    {
      name: 'dev server',
      testMatch: 'devServer.spec.ts',
      timeout: 300_000,
      use: { baseURL: `http://localhost:${DEV_SERVER_PORT}` },
    },
  ],
  webServer: [
    {
      command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
      port: DEV_SERVER_PORT,
      timeout: 120_000,
    },
    {
      command: `sirv dev/out --single --quiet --host 127.0.0.1 --port ${PORT}`,
      port: PORT,
    },
  ],
});

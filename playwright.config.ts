import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, findChromium, TEST_APP_URL } from './tests/e2e/support/browser';

export default defineConfig({
  fullyParallel: true,
  workers: '50%',
  forbidOnly: true,
  // On a shared machine, software-rendered maps can be starved of CPU. Retries are reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...BROWSER_OPTIONS,
    actionTimeout: 45_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'tsx tests/e2e/support/runTestServer.ts',
    url: TEST_APP_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 900_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});

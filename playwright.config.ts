import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './test/e2e/support/chromium';
import { STATIC_SERVER_URL } from './test/e2e/support/static-server';
import { DEV_SERVER_URL } from './test/emulator/test-run';

export default defineConfig({
  globalSetup: './test/e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  expect: { timeout: 20_000 },
  use: {
    baseURL: DEV_SERVER_URL || STATIC_SERVER_URL,
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', timeout: 120_000, fullyParallel: true },
    { name: 'bench', testDir: 'test/bench', testMatch: '*.bench.ts', timeout: 1_800_000 },
  ],
});

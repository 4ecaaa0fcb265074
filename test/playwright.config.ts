import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions() },
});

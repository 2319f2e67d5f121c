import { defineConfig } from '@playwright/test';
import { contextOptions, launchOptions } from './e2e/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/global-setup.ts',
  fullyParallel: true,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only catch hangs. Speed is measured by the benchmarks.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...contextOptions,
    baseURL: process.env.APP_URL,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './support/browser.js';

export default defineConfig({
  testDir: '.',
  globalSetup: '../server/testing/samples-folder.cjs',
  outputDir: '../test-results',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only the second time has failed.
  retries: 0,
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});

import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE} from './support/chromium';

export default defineConfig({
  globalSetup: './support/build.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
  },
});

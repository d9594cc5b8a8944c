import { defineConfig } from '@playwright/test';
import {
  chromiumLaunchOptions,
  phoneContextOptions,
} from './test/e2e/helpers/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/helpers/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phoneContextOptions,
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

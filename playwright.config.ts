import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import {
  chromiumLaunchOptions,
  phoneContextOptions,
} from './test/e2e/helpers/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/helpers/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The cap keeps the workers' servers within PostgreSQL's default connection limit.
  workers: Math.min(6, Math.ceil(availableParallelism() * 0.75)),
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

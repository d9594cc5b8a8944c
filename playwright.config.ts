import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import {
  chromiumLaunchOptions,
  phoneContextOptions,
} from './test/e2e/helpers/chromium';

/** One step can wait for a batch of 50 photos. */
const STEP_TIMEOUT_MS = 60_000;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/helpers/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A retry starts a new browser, which recovers from one that has stopped responding.
  retries: process.env.CI ? 1 : 0,
  // The cap keeps the workers' servers within PostgreSQL's default connection limit.
  workers: Math.min(6, Math.ceil(availableParallelism() * 0.75)),
  timeout: 240_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    ...phoneContextOptions,
    launchOptions: chromiumLaunchOptions,
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});

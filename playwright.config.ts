import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';
import { resultsDirectory } from './test/support/browser/directories';

// Each worker runs a service with its own pool, and a stock PostgreSQL takes 100 connections.
const MAX_WORKERS = 4;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  outputDir: resultsDirectory,
  globalSetup: ['./dev/database-check.ts', './test/support/browser/build-front-ends.ts'],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKERS),
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // Generous timeouts: tests assert results, and speed is measured in bench/.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 45_000,
    locale: 'es-MX',
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
    // A service worker hides requests from `page.route`. Tests of the offline app opt in.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});

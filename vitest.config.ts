import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Generous timeouts: tests assert results, and speed is measured in bench/.
const common = { testTimeout: 120_000, hookTimeout: 300_000, expect: { requireAssertions: true } };
const globalSetup = 'dev/database-check.ts';

// Each worker runs services with their own pools, and a stock PostgreSQL takes 100 connections.
const MAX_WORKERS = 4;

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
    projects: [
      {
        test: {
          ...common,
          name: 'unit',
          include: ['packages/**/*.test.ts', 'apps/{applicant,back-office}/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.native.test.ts'],
        },
      },
      {
        test: {
          ...common,
          name: 'service',
          globalSetup,
          include: ['{apps/case-service,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/operations/**'],
        },
      },
      {
        test: {
          ...common,
          name: 'operations',
          globalSetup,
          include: ['test/operations/**/*.test.ts'],
        },
      },
    ],
  },
});

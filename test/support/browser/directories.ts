import { join, resolve } from 'node:path';

// Runs that overlap each need their own BROWSER_TEST_DIRECTORY.
const { BROWSER_TEST_DIRECTORY } = process.env;
const buildDirectory = resolve(BROWSER_TEST_DIRECTORY ?? '.cache/browser-tests');

export const appDirectory = join(buildDirectory, 'app');
export const backOfficeDirectory = join(buildDirectory, 'back-office');
export const resultsDirectory = resolve(BROWSER_TEST_DIRECTORY ?? '.', 'test-results');

module.exports = {
  // Generous, because the first test of a file also waits for Babel.
  testTimeout: 180_000,
  globalSetup: '<rootDir>/test/start-service.mjs',
  globalTeardown: '<rootDir>/test/stop-service.mjs',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.native.test.ts?(x)'],
    clearMocks: true,
  })),
};

module.exports = {
  ...require('./transformSettings'),
  displayName: 'e2e',
  globalSetup: '<rootDir>/test/e2e/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.ts',
  setupFilesAfterEnv: ['<rootDir>/test/e2e/support/setupBrowser.ts'],
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
};

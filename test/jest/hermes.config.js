module.exports = {
  ...require('./transformSettings'),
  displayName: 'hermes',
  setupFilesAfterEnv: ['<rootDir>/test/hermes/setupTimeout.ts'],
  testMatch: ['<rootDir>/test/hermes/**/*.test.ts'],
};

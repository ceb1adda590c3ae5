const { testTimeout } = require('../../jest.config');

module.exports = {
  ...require('../jest/transformSettings'),
  testTimeout,
  globalSetup: '<rootDir>/test/reference/globalSetup.js',
  testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
};

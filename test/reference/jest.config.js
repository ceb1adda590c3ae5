const { existsSync } = require('node:fs');
const { testTimeout } = require('../../jest.config');
const { THIRD_PARTY_DIRECTORY } = require('./thirdPartyDirectory');

if (!existsSync(THIRD_PARTY_DIRECTORY)) {
  console.error(`The reference tests need third-party data files in ${THIRD_PARTY_DIRECTORY}`);
  process.exit(1);
}

module.exports = {
  ...require('../jest/transformSettings'),
  testTimeout,
  testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
};

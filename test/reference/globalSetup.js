const { existsSync } = require('node:fs');
const { THIRD_PARTY_DIRECTORY } = require('./thirdPartyDirectory');

module.exports = function requireThirdPartyFiles() {
  if (!existsSync(THIRD_PARTY_DIRECTORY)) {
    console.error(`The reference tests need third-party data files in ${THIRD_PARTY_DIRECTORY}`);
    process.exit(1);
  }
};

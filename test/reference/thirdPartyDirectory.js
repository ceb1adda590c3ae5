const path = require('node:path');

/** Other people's data files, which are not part of the repository. */
exports.THIRD_PARTY_DIRECTORY = path.resolve(__dirname, '../../../shared/third-party');

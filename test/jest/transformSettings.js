const path = require('node:path');

/** Dependencies that ship only ES modules or Flow sources. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@iconify-icons',
  '@notifee',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'kdbush',
  'nanoid',
  'react-error-boundary',
  'standard-navigation',
  'suncalc',
  'supercluster',
  'uuid',
];

module.exports = {
  rootDir: path.join(__dirname, '../..'),
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/build'],
};

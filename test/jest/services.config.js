module.exports = {
  ...require('./transformSettings'),
  displayName: 'services',
  testMatch: [
    '<rootDir>/src/{services,data,i18n}/**/*.test.ts',
    '<rootDir>/{contracts,dev,scripts}/**/*.test.ts',
  ],
};

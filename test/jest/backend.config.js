module.exports = {
  ...require('./transformSettings'),
  displayName: 'backend',
  testMatch: ['<rootDir>/backend/**/*.test.ts'],
};

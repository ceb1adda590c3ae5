module.exports = {
  ...require('./transformSettings'),
  displayName: 'backend',
  testMatch: ['<rootDir>/backend/**/*.test.ts'],
  // These packages ship only ES modules, and node-pg-migrate also reads `import.meta`.
  transformIgnorePatterns: ['node_modules/(?!(cookie|node-pg-migrate|uuid)/)'],
  transform: { '\\.[jt]s$': ['babel-jest', { plugins: ['babel-plugin-transform-import-meta'] }] },
};

module.exports = {
  ...require('./transformSettings'),
  displayName: 'backend',
  testMatch: ['<rootDir>/backend/**/*.test.ts'],
  // Both packages ship only ES modules, and node-pg-migrate also reads `import.meta`.
  transformIgnorePatterns: ['node_modules/(?!(node-pg-migrate|uuid)/)'],
  transform: { '\\.[jt]s$': ['babel-jest', { plugins: ['babel-plugin-transform-import-meta'] }] },
};

process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Ljubljana';

module.exports = {
  projects: ['<rootDir>/test/jest/*.config.js'],
  testTimeout: 300_000,
};

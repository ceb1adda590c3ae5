module.exports = {
  ...require('./transformSettings'),
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupRenderer.ts'],
  testMatch: [
    '<rootDir>/src/{components,context,hooks,navigation,platform,screens}/**/*.test.{ts,tsx}',
    '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
  ],
};

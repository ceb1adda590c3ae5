const { mergeConfig } = require('@react-native/metro-config');

// React Native's own start-up code needs native modules; installGlobals.js takes its place.
module.exports = mergeConfig(require('../../metro.config'), {
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
});

/** A directory of `src/` may import its own layer and the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks|context',
  'services',
  'platform|data|i18n|theme|types',
];

const DEVICE_LIBRARIES = [
  '@notifee/',
  '@react-native-(async-storage|clipboard|documents)/',
  '@react-native-community/(netinfo|datetimepicker)/',
  'react-native-(fs|geolocation-service|localize|maps|permissions|share|sqlite-storage|video|vision-camera)/',
];

const layerRules = LAYERS.slice(1).map((layer, layerIndex) => ({
  name: 'layer-order',
  from: { path: `^src/(${layer})/` },
  to: {
    path: `^src/(${LAYERS.slice(0, layerIndex + 1).join('|')})/`,
    pathNot: '^src/navigation/routes\\.ts$',
  },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycles', from: {}, to: { circular: true } },
    { name: 'no-development-code', from: {}, to: { path: '^(dev|test|bench|scripts)/' } },
    { name: 'no-backend-in-app', from: { path: '^(src|contracts)/' }, to: { path: '^backend/' } },
    { name: 'no-app-in-backend', from: { path: '^(backend|contracts)/' }, to: { path: '^src/' } },
    {
      name: 'no-react-in-services',
      from: { path: '^src/services/' },
      to: { path: '^node_modules/@?react' },
    },
    {
      name: 'device-libraries-only-in-adapters',
      from: { path: '^src/', pathNot: '^src/platform/native/' },
      to: {
        path: ['^src/platform/native/', ...DEVICE_LIBRARIES.map(name => `^node_modules/${name}`)],
      },
    },
  ].map(rule => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '__tests__' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};

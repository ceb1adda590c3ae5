import { validateReleaseSettings } from '../releaseSettings';

const environment = {
  ZALAZ_BACKEND_URL: 'https://backend.example',
  ZALAZ_BUILD_NUMBER: '12',
  ZALAZ_ANDROID_MAPS_KEY: 'android-key',
  ZALAZ_KEYSTORE_PATH: __filename,
  ZALAZ_KEYSTORE_PASSWORD: 'keystore-password',
  ZALAZ_KEY_ALIAS: 'upload',
  ZALAZ_KEY_PASSWORD: 'key-password',
  ZALAZ_IOS_MAPS_KEY: 'ios-key',
  ZALAZ_APPLE_TEAM_ID: 'ABCDE12345',
};

test.each(['android', 'ios'])('accepts a complete %s environment', platform => {
  expect(() => validateReleaseSettings(platform, environment)).not.toThrow();
});

test('names every missing variable of the platform at once', () => {
  expect(() => validateReleaseSettings('ios', {})).toThrow(
    [
      'error: ZALAZ_BACKEND_URL must be the https URL of the backend',
      'error: ZALAZ_BUILD_NUMBER must be a positive integer',
      'error: ZALAZ_IOS_MAPS_KEY must be a key for the Maps SDK for iOS',
      'error: ZALAZ_APPLE_TEAM_ID must be the 10-character id of the Apple team',
      'docs/building.md lists the release settings.',
    ].join('\n'),
  );
});

test.each([
  ['ZALAZ_BACKEND_URL', 'http://backend.example'],
  ['ZALAZ_BACKEND_URL', 'backend.example'],
  ['ZALAZ_BUILD_NUMBER', '1.2'],
  ['ZALAZ_ANDROID_MAPS_KEY', ' '],
  ['ZALAZ_KEYSTORE_PATH', 'package.json'],
  ['ZALAZ_KEYSTORE_PATH', '/missing/upload.keystore'],
  ['ZALAZ_KEY_PASSWORD', ''],
])('rejects %s=%j', (name, value) => {
  expect(() => validateReleaseSettings('android', { ...environment, [name]: value })).toThrow(
    `error: ${name} must be`,
  );
});

import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { setOperatingSystem } from '../../../../test/support/setOperatingSystem';
import { createNativePermissions } from '../nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, CAMERA } = PERMISSIONS.ANDROID;

test.each([
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'microphone', ['ios.permission.MICROPHONE']],
  ['android', 'location', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'microphone', ['android.permission.RECORD_AUDIO']],
] as const)('requests the %s permissions for %s', async (system, name, expectedPermissions) => {
  setOperatingSystem(system);

  await createNativePermissions().requestPermission(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['blocked', 'granted', 'granted'],
  ['limited', 'limited', 'granted'],
  ['denied', 'denied', 'requestable'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'unavailable'],
] as const)('precise location %s with approximate %s is %s', async (fine, coarse, expected) => {
  jest
    .mocked(checkMultiple)
    .mockResolvedValue({ [ACCESS_FINE_LOCATION]: fine, [ACCESS_COARSE_LOCATION]: coarse });

  expect(await createNativePermissions().checkPermission('location')).toBe(expected);
});

test('remembers a blocked request on Android until the user opens the settings', async () => {
  const permissions = createNativePermissions();
  jest.mocked(requestMultiple).mockResolvedValue({ [CAMERA]: 'blocked' });
  jest.mocked(checkMultiple).mockResolvedValue({ [CAMERA]: 'denied' });

  expect(await permissions.requestPermission('camera')).toBe('blocked');
  expect(await permissions.checkPermission('camera')).toBe('blocked');

  jest.mocked(checkMultiple).mockResolvedValueOnce({ [CAMERA]: 'granted' });
  expect(await permissions.checkPermission('camera')).toBe('granted');

  await permissions.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
  expect(await permissions.checkPermission('camera')).toBe('requestable');
});

test('uses the notification calls for notifications', async () => {
  const permissions = createNativePermissions();
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'denied', settings: {} });
  jest.mocked(requestNotifications).mockResolvedValue({ status: 'granted', settings: {} });

  expect(await permissions.checkPermission('notifications')).toBe('requestable');
  expect(await permissions.requestPermission('notifications')).toBe('granted');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

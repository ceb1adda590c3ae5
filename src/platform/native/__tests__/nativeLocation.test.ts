import { DeviceEventEmitter, NativeModules } from 'react-native';
import { PositionError, type GeoError } from 'react-native-geolocation-service';
import { setOperatingSystem } from '../../../../test/support/setOperatingSystem';
import { createNativeLocation, RESTART_DELAY_MS } from '../nativeLocation';

jest.mock('react-native-geolocation-service', () => {
  require('react-native').NativeModules.RNFusedLocation = {
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});
jest.useFakeTimers();

const { startObserving, stopObserving } = NativeModules.RNFusedLocation;
const location = createNativeLocation();
const subscribers = [];

function addSubscriber() {
  const [onFix, onFailure] = [jest.fn(), jest.fn()];
  subscribers.push({ onFix, onFailure, unsubscribe: location.watchPosition(onFix, onFailure) });
  return subscribers.at(-1);
}

function emitPosition(accuracy = 8) {
  const coords = { latitude: 46.1, longitude: 14.5, accuracy };
  DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp: 1_000 });
}

function emitError(code: PositionError, message = '') {
  DeviceEventEmitter.emit('geolocationError', { code, message } satisfies GeoError);
}

afterEach(() => {
  subscribers.splice(0).forEach(subscriber => subscriber.unsubscribe());
  jest.clearAllMocks();
});

test('reports valid fixes, also when stationary, and shows no dialog', () => {
  const { onFix } = addSubscriber();

  emitPosition(-1);
  emitPosition(8);

  expect(onFix.mock.calls).toEqual([
    [{ lat: 46.1, lon: 14.5, accuracyMeters: 8, timestampMs: 1_000 }],
  ]);
  expect(startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ distanceFilter: 0, showLocationDialog: false }),
  );
});

test('runs the GPS until the last subscriber leaves', () => {
  const [first, second] = [addSubscriber(), addSubscriber()];

  first.unsubscribe();
  emitPosition();
  expect(first.onFix).not.toHaveBeenCalled();
  expect(second.onFix).toHaveBeenCalledTimes(1);
  expect(stopObserving).not.toHaveBeenCalled();

  second.unsubscribe();
  expect(stopObserving).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 'PERMISSION_DENIED', '', ['permissionDenied']],
  ['android', 'POSITION_UNAVAILABLE', 'No location provider available.', ['servicesDisabled']],
  ['android', 'SETTINGS_NOT_SATISFIED', '', ['servicesDisabled']],
  ['android', 'INTERNAL_ERROR', '', ['noFix']],
  ['ios', 'POSITION_UNAVAILABLE', 'Location service is turned off', ['servicesDisabled']],
  ['ios', 'POSITION_UNAVAILABLE', 'Unable to retrieve location', []],
] as const)('on %s, %s "%s" reports %j', (system, codeName, message, expectedFailures) => {
  setOperatingSystem(system);
  const { onFailure } = addSubscriber();

  emitError(PositionError[codeName], message);

  expect(onFailure.mock.calls.flat()).toEqual(expectedFailures);
});

test('restarts a failed watch after a delay, and at once for a new subscriber', () => {
  addSubscriber();
  emitError(PositionError.SETTINGS_NOT_SATISFIED);
  jest.advanceTimersByTime(RESTART_DELAY_MS);
  expect(startObserving).toHaveBeenCalledTimes(2);

  emitError(PositionError.SETTINGS_NOT_SATISFIED);
  addSubscriber();
  expect(startObserving).toHaveBeenCalledTimes(3);
});

test('does not restart for a subscriber that left on the failure', () => {
  const { onFailure, unsubscribe } = addSubscriber();
  onFailure.mockImplementation(unsubscribe);

  emitError(PositionError.PERMISSION_DENIED);
  jest.advanceTimersByTime(RESTART_DELAY_MS);

  expect(startObserving).toHaveBeenCalledTimes(1);
});

import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from '../nativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const lifecycle = { isForeground: () => true, subscribe: jest.fn() };
const connectivity = createNativeConnectivity(lifecycle);
const emitState = jest.mocked(NetInfo.addEventListener).mock.calls[0][0];

test('is online until the device is known to be offline', () => {
  const observedStates = [connectivity.isOnline()];
  const unsubscribe = connectivity.subscribe(() => observedStates.push(connectivity.isOnline()));

  [null, false, true].forEach(isConnected =>
    emitState({ isConnected, isInternetReachable: false }),
  );
  unsubscribe();
  emitState({ isConnected: false });

  expect(observedStates).toEqual([true, true, false, true]);
});

test('sends no reachability requests', () => {
  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('reads the state again when the app resumes', () => {
  lifecycle.subscribe.mock.calls[0][0]();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

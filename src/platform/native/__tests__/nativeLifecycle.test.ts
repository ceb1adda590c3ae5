import { AppState } from 'react-native';
import { nativeLifecycle } from '../nativeLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('in the state %s, isForeground is %s', (state, expected) => {
  AppState.currentState = state;

  expect(nativeLifecycle.isForeground()).toBe(expected);
});

test('listens for state changes until unsubscribed', () => {
  const listener = jest.fn();

  nativeLifecycle.subscribe(listener)();

  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  expect(calls).toEqual([['change', listener]]);
  expect(results[0].value.remove).toHaveBeenCalled();
});

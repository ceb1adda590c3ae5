import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import notifee from '@notifee/react-native';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { createFakeSqliteModule } from '../fakes/fakeSqliteModule';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { flushUpdates } from '../support/renderApp';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-fs', () => require('../fakes/fakeReactNativeFs').createFakeReactNativeFs());
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'sl' }] }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));

// A mock's factory runs when its module is first imported.
jest.mock('xlsx', () => mockRecordEvaluation('xlsx'));
jest.mock('proj4', () => mockRecordEvaluation('proj4'));
jest.mock('react-native-maps', () => mockRecordEvaluation('map'));
jest.mock('react-native-video', () => mockRecordEvaluation('video player'));
jest.mock('react-native-vision-camera', () => mockRecordEvaluation('camera'));
jest.mock('../../generated/geodata/grounds.json', () => mockRecordEvaluation('boundaries'), {
  virtual: true,
});

// `var` is hoisted above the imports, which may already evaluate one of the modules.
var mockEvaluatedNames: string[] | undefined;

function mockRecordEvaluation(name: string) {
  mockEvaluatedNames = [...(mockEvaluatedNames ?? []), name];
  return jest.fn();
}

test('index.js shows Seasons without evaluating any large module', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await keyValueStore.setItem('settings', JSON.stringify({ onboardingStep: 'complete' }));
  jest.mocked(createAsyncStorage).mockReturnValue(keyValueStore);
  NativeModules.SQLite = createFakeSqliteModule();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  const [appName, getRoot] = registerComponent.mock.calls[0];
  const Root = getRoot();
  await renderAsync(<Root backendUrl="https://backend.example" appVersion="1.0.0" />);

  expect(appName).toBe('Zalaz');
  expect(await screen.findByRole('tab', { name: 'Lovne dobe', selected: true })).toBeVisible();
  expect(await screen.findAllByText('Odprto')).not.toHaveLength(0);
  await flushUpdates();
  expect(mockEvaluatedNames).toBeUndefined();

  // Proves that an evaluation would have been recorded.
  require('../../src/services/coordinates/gkConversion');
  expect(mockEvaluatedNames).toEqual(['proj4']);
});

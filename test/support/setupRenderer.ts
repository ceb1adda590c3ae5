import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first query for a lazily loaded screen also waits for Babel to transform its modules.
configure({ asyncUtilTimeout: 60_000 });

// The drawer library reads InteractionManager, whose first access logs a deprecation warning.
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
void require('react-native').InteractionManager;
consoleWarn.mockRestore();

notifyManager.setNotifyFunction(notifyObserver => act(() => void notifyObserver()));

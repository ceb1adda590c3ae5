import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { STORED_SETTINGS } from '../../src/services/settings/settings';
import { updateStoredValue } from '../../src/services/storage/storedValue';
import type { FakePlatform } from '../fakes/createFakePlatform';
import type { DeviceChanges } from '../fakes/fakeDevice';

/** Renders the whole app past onboarding and waits for navigation to mount. */
export async function renderApp(platform: FakePlatform) {
  await updateStoredValue(platform.keyValueStore, STORED_SETTINGS, settings => ({
    ...settings,
    onboardingStep: 'complete' as const,
  }));
  await renderAsync(<App platform={platform} />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  await flushUpdates();
}

/** Unmounts the app without any cleanup by the user and starts it again on the same storage. */
export async function restartApp(platform: FakePlatform) {
  await screen.unmountAsync();
  await renderApp(platform);
}

/** Lets pending promises and the query cache's zero-delay notifications complete. */
export async function flushUpdates() {
  const hasFakeTimers = 'clock' in setTimeout;
  await act(() =>
    hasFakeTimers
      ? jest.advanceTimersByTimeAsync(1)
      : new Promise(resolve => setTimeout(resolve, 5)),
  );
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function openDrawerItem(name: string) {
  await pressButton(/^Men[ui]$/);
  fireEvent.press(screen.getAllByText(name, { includeHiddenElements: true }).at(-1));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Answers the open date or time picker with "YYYY-MM-DD" or "HH:mm". */
export async function pickDateTime(text: string) {
  fireEvent.changeText(await screen.findByTestId('date-time-picker'), text);
  await flushUpdates();
}

export async function updateDevice(platform: FakePlatform, changes: DeviceChanges) {
  await act(async () => platform.device.updateState(changes));
  await flushUpdates();
}

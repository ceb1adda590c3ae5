import { act, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { getMediaFilePaths, openNewEntry, saveAndCloseEditor } from '../support/editorActions';
import { pressButton, renderApp, updateDevice } from '../support/renderApp';

jest.useFakeTimers();

let platform;

beforeEach(async () => {
  platform = await createFakePlatform();
  await renderApp(platform);
  await openNewEntry();
  await pressButton('Video');
});

test('a recording shows its time and stops after 60 seconds', async () => {
  await screen.findByText('0:00 / 1:00');
  await pressButton('Start recording');
  await act(() => jest.advanceTimersByTimeAsync(12_500));
  expect(screen.getByRole('timer')).toHaveTextContent('0:12 / 1:00');
  await act(() => jest.advanceTimersByTimeAsync(50_000));

  await pressButton('Play video 1');
  expect(await screen.findByTestId('video-player')).toHaveTextContent(/documents\/media\/.*mp4$/);
  await pressButton('Back');
  await saveAndCloseEditor();
  expect(await platform.database.executeQuery('SELECT * FROM media')).toMatchObject([
    { kind: 'video', durationSec: 60 },
  ]);
});

test.each([
  ['pressing Stop', () => pressButton('Stop recording')],
  ['closing the camera', () => pressButton('Close')],
  ['leaving the app', () => updateDevice(platform, { isForeground: false })],
])('%s ends the recording and keeps the video', async (_name, interruptRecording) => {
  await pressButton('Start recording');
  await interruptRecording();
  await screen.findByLabelText('Play video 1');
  expect(getMediaFilePaths(platform)).toHaveLength(1);
});

import { screen, waitFor } from '@testing-library/react-native';
import { loadUnsavedDrafts } from '../../src/services/editor/entryDrafts';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  getMediaFilePaths,
  getStoredEntries,
  openNewEntry,
  saveAndCloseEditor,
  takePhoto,
  waitForEditorToClose,
} from '../support/editorActions';
import {
  enterText,
  openDrawerItem,
  pressButton,
  renderApp,
  restartApp,
  updateDevice,
} from '../support/renderApp';

let platform;

beforeEach(async () => {
  platform = await createFakePlatform();
  await renderApp(platform);
  await openNewEntry();
  await screen.findByText(/GPS ±6 m/);
});

test('a draft keeps its text, position and photo through an app kill and another entry', async () => {
  await enterText('Title', 'Old buck');
  await takePhoto();
  await updateDevice(platform, { position: { lat: 46.3, lon: 15.2, accuracyMeters: 3 } });
  await platform.fileSystem.deletePath(platform.fileSystem.cacheDirectory);
  await restartApp(platform);
  await screen.findByText('Not saved yet: Old buck');
  await openNewEntry();
  await enterText('Title', 'Fox');
  await saveAndCloseEditor();

  await openNewEntry();
  await pressButton('Continue');
  await screen.findByDisplayValue('Old buck');
  await screen.findByLabelText('Open photo 1');
  await saveAndCloseEditor();

  expect(await getStoredEntries(platform)).toMatchObject([
    { title: 'Fox', lat: 46.3 },
    { title: 'Old buck', lat: 45.92483 },
  ]);
  const [{ localPath }] = await platform.database.executeQuery('SELECT localPath FROM media');
  expect(getMediaFilePaths(platform)).toEqual([`/app/documents/${localPath}`]);
  expect(await loadUnsavedDrafts(platform)).toEqual([]);
});

test('leaving with changes asks first, and discarding deletes the captured files', async () => {
  await takePhoto();
  await pressButton('Close');
  await pressButton('Keep editing');
  await restartApp(platform);
  await pressButton('Continue');
  await screen.findByLabelText('Open photo 1');

  await pressButton('Close');
  await pressButton('Discard');
  await waitForEditorToClose();
  expect(getMediaFilePaths(platform)).toEqual([]);
  expect(await loadUnsavedDrafts(platform)).toEqual([]);
  expect(await getStoredEntries(platform)).toEqual([]);
});

test('an editor with only a GPS fix and reverted text closes without a question or a draft', async () => {
  await enterText('Title', 'B');
  await enterText('Title', '');
  await pressButton('Close');
  await waitForEditorToClose();
  expect(await loadUnsavedDrafts(platform)).toEqual([]);
});

test('removing a photo that was never saved deletes its file', async () => {
  await takePhoto();
  await pressButton('Remove photo 1');
  await pressButton('Remove');
  await saveAndCloseEditor();
  expect(getMediaFilePaths(platform)).toEqual([]);
  expect(await platform.database.executeQuery('SELECT id FROM media')).toEqual([]);
});

test('a list offers its unsaved draft until the draft is saved', async () => {
  await saveAndCloseEditor();
  await openNewEntry();
  await enterText('Title', 'Old buck');
  await restartApp(platform);
  // The message of another save replaces the offer at start-up.
  await openNewEntry();
  await saveAndCloseEditor();
  await pressButton('Back');

  await openDrawerItem('Lists');
  await pressButton(/^My entries/);
  await screen.findByLabelText('Add entry');
  await pressButton('Continue');
  await screen.findByDisplayValue('Old buck');
  await saveAndCloseEditor();
  await waitFor(() => expect(screen.queryByText(/^Not saved yet/) === null).toBe(true));
});

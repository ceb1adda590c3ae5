import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';
import { JPEG_BYTES } from '../fixtures/jpegBytes';
import {
  getMediaFilePaths,
  getStoredEntries,
  saveAndCloseEditor,
  selectSpecies,
  takePhoto,
  waitForEditorToClose,
} from '../support/editorActions';
import { seedList } from '../support/factories';
import {
  enterText,
  openDrawerItem,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

let platform;
let savedEntry;

async function openEntry() {
  await openDrawerItem('Lists');
  await pressButton(/^Hides/);
  await pressButton(/^Hide 3/);
}

async function attachPhoto() {
  await pressButton('Edit');
  await takePhoto();
  await saveAndCloseEditor();
}

beforeEach(async () => {
  platform = await createFakePlatform({ permissions: { location: 'granted' } });
  const content = {
    type: 'facility',
    title: 'Hide 3',
    lat: 46.123456789,
    lon: 14.5,
    accuracyMeters: 35,
    occurredAt: new Date('2027-01-07T07:24:31').toISOString(),
  };
  [savedEntry] = (await seedList(platform.database, 'Hides', [content])).entries;
  await renderApp(platform);
  await openEntry();
});

test('editing changes only what the user changed', async () => {
  await pressButton('Edit');
  await enterText('Description', 'New ladder');
  await pressButton('Change');
  await pressControl('radio', 'D48/GK');
  fireEvent(screen.getByLabelText('Easting (Y)'), 'blur');
  await saveAndCloseEditor();

  await screen.findByText('New ladder');
  expect(await getStoredEntries(platform)).toEqual([
    { ...savedEntry, description: 'New ladder', updatedAt: expect.any(String) },
  ]);
});

test('the file of a removed photo is deleted by Save, and kept by Discard', async () => {
  await attachPhoto();
  await pressButton('Edit');
  await pressButton('Remove photo 1');
  await pressButton('Remove');
  await pressButton('Close');
  await pressButton('Discard');
  await waitForEditorToClose();
  expect(getMediaFilePaths(platform)).toHaveLength(1);

  await pressButton('Edit');
  await pressButton('Remove photo 1');
  await pressButton('Remove');
  await saveAndCloseEditor();
  expect(getMediaFilePaths(platform)).toEqual([]);
});

test('media still opens after the documents directory moves and the cache is emptied', async () => {
  await attachPhoto();
  const files = new Map(
    getMediaFilePaths(platform).map(path => [
      path.replace('/app/', '/moved/'),
      platform.fileSystem.files.get(path),
    ]),
  );
  const fileSystem = createMemoryFileSystem({ rootDirectory: '/moved', files });
  await restartApp({ ...platform, fileSystem });
  await openEntry();
  await pressButton('Open photo 1');
  await waitFor(() => expect(screen.getByLabelText('Photo')).toHaveProp('resizeMode', 'contain'));

  const photo = screen.getByLabelText('Photo');
  expect(await fileSystem.readBytes(photo.props.source.uri.replace('file://', ''))).toEqual(
    JPEG_BYTES,
  );
  fireEvent(photo, 'error');
  await screen.findByText('This photo cannot be opened');
});

test('Share sends the title, time and all three coordinate forms, and reports a failure', async () => {
  platform.shareSheet.share.mockRejectedValueOnce(new Error('no share target'));
  await pressButton('Share');
  await screen.findByText('Sharing did not work. Try again.');
  expect(platform.shareSheet.share.mock.lastCall[0].message.split('\n')).toEqual([
    'Hide 3',
    '7 Jan 2027, 07:24',
    'WGS84: 46.123457, 14.500000',
    expect.stringMatching(/^D48\/GK: Y 461\d{3}\.\d X 108\d{3}\.\d$/),
    'Map link: https://www.google.com/maps?q=46.123457,14.500000',
  ]);
});

test('a title that was saved as suggested follows a corrected species', async () => {
  await pressButton('Edit');
  await enterText('Title', '');
  await pressControl('radio', 'Harvest');
  await selectSpecies('Red fox');
  await saveAndCloseEditor();

  await pressButton('Edit');
  await screen.findByText('The season on 7 Jan 2027, not today');
  await selectSpecies('Golden jackal');
  await saveAndCloseEditor();
  expect(await getStoredEntries(platform)).toMatchObject([{ title: 'Golden jackal' }]);
});

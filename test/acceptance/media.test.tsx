import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import piexif from 'piexifjs';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { JPEG_BYTES } from '../fixtures/jpegBytes';
import {
  getMediaFilePaths,
  openNewEntry,
  saveAndCloseEditor,
  selectSpecies,
  takePhoto,
} from '../support/editorActions';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  updateDevice,
} from '../support/renderApp';

let platform;

async function openEditor(deviceChanges = {}) {
  platform = await createFakePlatform(deviceChanges);
  await renderApp(platform);
  await openNewEntry();
}

function getStoredMedia() {
  return platform.database.executeQuery('SELECT * FROM media');
}

async function sharePhoto(buttonName) {
  platform.shareSheet.share.mockClear();
  await pressButton(buttonName);
  await waitFor(() => expect(platform.shareSheet.share).toHaveBeenCalledTimes(1));
  const [request] = platform.shareSheet.share.mock.lastCall;
  const bytes = await platform.fileSystem.readBytes(request.files[0].path);
  return { ...request, gpsTags: piexif.load(Buffer.from(bytes).toString('latin1')).GPS };
}

test('acceptance check 7: a photo is attached with its time and position, and can be shared', async () => {
  await openEditor();
  await screen.findByText(/GPS ±6 m/);
  await updateDevice(platform, { position: { lat: 45.925, lon: 14.9, accuracyMeters: 5 } });
  const startTime = platform.clock.now().toISOString();
  await takePhoto();
  await pressButton('Open photo 1');
  const { message, files, gpsTags } = await sharePhoto('Share');

  expect(message).toMatch(
    /^Roe deer\n15 Jan 2027, 10:0\d\nWGS84: 45.925000, 14.900000\nD48\/GK: Y /,
  );
  expect(files).toMatchObject([{ mimeType: 'image/jpeg' }]);
  expect(piexif.GPSHelper.dmsRationalToDeg(gpsTags[piexif.GPSIFD.GPSLatitude], 'N')).toBeCloseTo(
    45.925,
    5,
  );

  await pressButton('Back');
  await saveAndCloseEditor();
  const [photo] = await getStoredMedia();
  expect(photo).toMatchObject({
    kind: 'photo',
    localPath: `media/${photo.id}.jpg`,
    lat: 45.925,
    lon: 14.9,
  });
  expect(photo.takenAt >= startTime && photo.takenAt <= platform.clock.now().toISOString()).toBe(
    true,
  );
  expect(await platform.fileSystem.readBytes(getMediaFilePaths(platform)[0])).toEqual(JPEG_BYTES);
});

test('a protected species is shared without its location unless the user includes it', async () => {
  await openEditor();
  await selectSpecies('Eurasian lynx');
  await takePhoto();
  await pressButton('Open photo 1');
  await pressButton('Share');
  const defaultShare = await sharePhoto('Share without location');
  expect(defaultShare.message).toMatch(/^Eurasian lynx\n15 Jan 2027, 10:0\d$/);
  expect(defaultShare.gpsTags).toEqual({});

  await pressButton('Share');
  await pressControl('switch', 'Include the location');
  expect((await sharePhoto('Share with location')).message).toContain('45.924830, 14.901200');
});

test('a photo without GPS takes the coordinates of its entry', async () => {
  await openEditor({ locationFailure: 'servicesDisabled' });
  await takePhoto();
  await pressButton('Type in');
  await enterText('Latitude', '46.0569, 14.5058');
  await saveAndCloseEditor();
  expect(await getStoredMedia()).toMatchObject([{ lat: 46.0569, lon: 14.5058 }]);
});

test('a denied permission disables only the button that needs it', async () => {
  await openEditor({ permissions: { camera: 'granted' }, permissionResponse: 'requestable' });
  await pressButton('Video');
  await screen.findByText(/allow Zalaz to use the microphone/);
  expect(screen.getByLabelText('Video')).toBeDisabled();
  expect(screen.getByLabelText('Photo')).toBeEnabled();

  await updateDevice(platform, { permissions: { camera: 'blocked' } });
  await screen.findByText(/allow Zalaz to use the camera/);
  expect(screen.getByLabelText('Photo')).toBeDisabled();

  await updateDevice(platform, { permissions: { camera: 'unavailable' } });
  await screen.findByText(/^This device has no camera/);

  await updateDevice(platform, { permissions: { camera: 'granted', microphone: 'granted' } });
  await waitFor(() => expect(screen.getByLabelText('Video')).toBeEnabled());
});

test('a camera failure and a storage failure are explained and can be retried', async () => {
  await openEditor();
  await pressButton('Photo');
  fireEvent(await screen.findByTestId('camera-view'), 'error', new Error('no device'));
  await screen.findByText('The camera is not available');
  await pressButton('Try again');

  jest.spyOn(platform.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Take photo');
  await screen.findByText(/^The photo was not taken/);
  await pressButton('Take photo');
  expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
});

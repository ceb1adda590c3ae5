import Share from 'react-native-share';
import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { convertUriToPath } from '../filePaths';
import { createNativeShareSheet } from '../nativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openSheet = jest.mocked(Share.open);
const fileSystem = createMemoryFileSystem();
const shareSheet = createNativeShareSheet(fileSystem);

beforeEach(() => openSheet.mockReset().mockResolvedValue({ success: true, message: '' }));

test('shares text without any file option', async () => {
  expect(await shareSheet.share({ title: 'Preža', message: '46.1, 14.5' })).toBe('shared');

  expect(openSheet.mock.calls).toStrictEqual([
    [{ title: 'Preža', subject: 'Preža', message: '46.1, 14.5', failOnCancel: false }],
  ]);
});

test('shares one cached file in place, under a percent-encoded URL', async () => {
  const path = `${fileSystem.cacheDirectory}/Škoda #1 50%.json`;

  await shareSheet.share({ title: 'Škoda', files: [{ path, mimeType: 'application/json' }] });

  expect(openSheet.mock.calls[0][0]).toMatchObject({
    url: `file://${fileSystem.cacheDirectory}/%C5%A0koda%20%231%2050%25.json`,
    type: 'application/json',
  });
});

test('copies other files to the cache and keeps the copies until the next share', async () => {
  const paths = ['a', 'b'].map(name => `${fileSystem.documentsDirectory}/${name}/photo.jpg`);
  await Promise.all(paths.map((path, index) => fileSystem.writeBytes(path, Uint8Array.of(index))));

  await shareSheet.share({
    title: 'Photos',
    files: paths.map(path => ({ path, mimeType: 'image/jpeg' })),
  });

  const copyPaths = openSheet.mock.calls[0][0].urls.map(convertUriToPath);
  const expectedPath = expect.stringMatching(`^${fileSystem.cacheDirectory}/.*/photo.jpg$`);
  expect(copyPaths).toEqual([expectedPath, expectedPath]);
  expect([...(await fileSystem.readBytes(copyPaths[0]))]).toEqual([0]);
  expect([...(await fileSystem.readBytes(copyPaths[1]))]).toEqual([1]);

  await shareSheet.share({ title: 'Text', message: 'Text' });
  expect(await fileSystem.getFileInfo(copyPaths[0])).toBeNull();
  expect(await fileSystem.getFileInfo(paths[0])).not.toBeNull();
});

test('distinguishes a dismissal from a failure', async () => {
  openSheet.mockResolvedValueOnce({ success: false, dismissedAction: true, message: '' });
  expect(await shareSheet.share({ title: 'a', message: 'b' })).toBe('dismissed');

  openSheet.mockRejectedValueOnce(new Error('not_available'));
  await expect(shareSheet.share({ title: 'a', message: 'b' })).rejects.toThrow('not_available');
});

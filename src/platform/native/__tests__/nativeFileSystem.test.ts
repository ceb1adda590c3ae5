import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import RNFS from 'react-native-fs';
import { setOperatingSystem } from '../../../../test/support/setOperatingSystem';
import { CHUNK_SIZE_BYTES } from '../fileContents';
import { createNativeFileSystem } from '../nativeFileSystem';

jest.mock('react-native-fs', () =>
  require('../../../../test/fakes/fakeReactNativeFs').createFakeReactNativeFs(),
);

const fileSystem = createNativeFileSystem();
const filePath = `${fileSystem.documentsDirectory}/nested/Čšž 50% #1.bin`;
const otherPath = `${fileSystem.cacheDirectory}/other.bin`;

afterEach(() => {
  rmSync(RNFS.TemporaryDirectoryPath, { recursive: true, force: true });
  jest.clearAllMocks();
});

test('writes and reads a large file in chunks', async () => {
  const bytes = randomBytes(2 * CHUNK_SIZE_BYTES + 7);

  await fileSystem.writeBytes(filePath, bytes);

  expect(Buffer.compare(await fileSystem.readBytes(filePath), bytes)).toBe(0);
  expect(RNFS.read).toHaveBeenCalledTimes(3);
});

test('a write replaces the content and an append extends it', async () => {
  await fileSystem.writeBytes(filePath, Uint8Array.of(1, 2, 3));
  await fileSystem.writeBytes(filePath, Uint8Array.of());
  expect(await fileSystem.readBytes(filePath)).toHaveLength(0);

  await fileSystem.appendBytes(filePath, Uint8Array.of(4));
  await fileSystem.appendBytes(filePath, Uint8Array.of(5));
  expect([...(await fileSystem.readBytes(filePath))]).toEqual([4, 5]);
});

test.each([
  [1, 2, [2, 3]],
  [2, 100, [3, 4]],
  [1, 0, []],
  [4, 1, []],
  [9, 1, []],
])('reads the range at offset %i with length %i', async (offset, length, expectedBytes) => {
  await fileSystem.writeBytes(filePath, Uint8Array.of(1, 2, 3, 4));

  expect([...(await fileSystem.readBytes(filePath, { offset, length }))]).toEqual(expectedBytes);
});

describe.each(['moveFile', 'copyFile'] as const)('%s', operation => {
  beforeEach(() => fileSystem.writeBytes(filePath, Uint8Array.of(1)));

  test('replaces the target', async () => {
    await fileSystem.writeBytes(otherPath, Uint8Array.of(2));

    await fileSystem[operation](otherPath, filePath);

    expect([...(await fileSystem.readBytes(filePath))]).toEqual([2]);
    expect(await RNFS.exists(otherPath)).toBe(operation === 'copyFile');
  });

  test('keeps the target when the source is missing or is the target', async () => {
    await expect(fileSystem[operation](otherPath, filePath)).rejects.toThrow('ENOENT');
    await fileSystem[operation](filePath, filePath);

    expect([...(await fileSystem.readBytes(filePath))]).toEqual([1]);
  });
});

test('a missing path is not an error, except for a read', async () => {
  expect(await fileSystem.getFileInfo(filePath)).toBeNull();
  expect(await fileSystem.listDirectory(filePath)).toEqual([]);
  await expect(fileSystem.deletePath(filePath)).resolves.toBeUndefined();
  await expect(fileSystem.readBytes(filePath)).rejects.toThrow('ENOENT');
});

test('reports a failure to delete an existing path', async () => {
  await fileSystem.writeBytes(filePath, Uint8Array.of(1));
  jest.mocked(RNFS.unlink).mockRejectedValueOnce(new Error('EPERM'));

  await expect(fileSystem.deletePath(filePath)).rejects.toThrow('EPERM');
});

test('lists files with composed names, sizes and times in milliseconds', async () => {
  const path = `${fileSystem.cacheDirectory}/${'Preža.jpg'.normalize('NFD')}`;
  await fileSystem.writeBytes(path, Uint8Array.of(1, 2));

  const files = await fileSystem.listDirectory(fileSystem.cacheDirectory);

  const modifiedAtMs = expect.closeTo(Date.now(), -6);
  expect(files).toEqual([
    { path, name: 'Preža.jpg', isDirectory: false, sizeBytes: 2, modifiedAtMs },
  ]);
  expect(await fileSystem.getFileInfo(path)).toEqual(files[0]);
});

test('excludes only offline data from the iOS backup', async () => {
  await fileSystem.writeBytes(`${fileSystem.offlineDirectory}/tiles/1.jpg`, Uint8Array.of(1));
  await fileSystem.writeBytes(filePath, Uint8Array.of(1));

  expect(jest.mocked(RNFS.mkdir).mock.calls).toEqual([
    [`${fileSystem.offlineDirectory}/tiles`, { NSURLIsExcludedFromBackupKey: true }],
    [`${fileSystem.documentsDirectory}/nested`, {}],
  ]);
});

test('uses the directories that the Android backup rules name', () => {
  setOperatingSystem('android');

  expect(createNativeFileSystem()).toMatchObject({
    documentsDirectory: `${RNFS.DocumentDirectoryPath}/documents`,
    offlineDirectory: `${RNFS.DocumentDirectoryPath}/offline`,
  });
});

test('percent-encodes file URIs', async () => {
  expect(await fileSystem.getFileUri('/a/č 5% #?.jpg')).toBe(
    'file:///a/%C4%8D%205%25%20%23%3F.jpg',
  );
});

test('reports the free space', async () => {
  expect(await fileSystem.getFreeBytes()).toBe(3e9);
});

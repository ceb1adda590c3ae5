import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { createNativeDocumentPicker } from '../nativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
    saveDocuments: jest.fn(),
    keepLocalCopy: jest.fn(),
  };
});

const uri = 'content://com.android.providers.downloads.documents/document/msf%3A42';
const fileSystem = createMemoryFileSystem();
const { pickDocument, saveDocument } = createNativeDocumentPicker(fileSystem);

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(pick).mockResolvedValue([{ uri, name: 'Preže.xlsx'.normalize('NFD'), size: 12 }]);
});

test('reports the name and size without copying the document', async () => {
  expect(await pickDocument()).toMatchObject({ name: 'Preže.xlsx', sizeBytes: 12 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('accepts a provider that reports no metadata', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri, name: null, size: null }]);

  expect(await pickDocument()).toMatchObject({ name: 'document', sizeBytes: null });
});

test('turns a content URI into a readable path in the cache directory', async () => {
  await fileSystem.writeBytes('/Caches č/1f2e/document', Uint8Array.of(7));
  const localUri = 'file:///Caches%20%C4%8D/1f2e/document';
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri: uri, localUri }]);

  const path = await (await pickDocument()).copyToCache();

  expect(jest.mocked(keepLocalCopy).mock.calls[0][0].files[0].uri).toBe(uri);
  expect(path).toBe(`${fileSystem.cacheDirectory}/picked/1f2e`);
  expect([...(await fileSystem.readBytes(path))]).toEqual([7]);
  expect(await fileSystem.getFileInfo('/Caches č/1f2e')).toBeNull();
});

test('rejects when the library resolves with a copy error', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: uri, copyError: 'No space left' }]);

  await expect((await pickDocument()).copyToCache()).rejects.toThrow('No space left');
});

test.each([
  ['Android', Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' })],
  ['iOS', { code: 'OPERATION_CANCELED' }],
])('resolves to null when the user cancels on %s', async (_name, error) => {
  jest.mocked(pick).mockRejectedValue(error);

  expect(await pickDocument()).toBeNull();
});

test('rejects with any other error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  jest.mocked(pick).mockRejectedValue(error);

  await expect(pickDocument()).rejects.toBe(error);
});

describe('saveDocument', () => {
  const file = { path: '/cache/Preže #1.csv', mimeType: 'text/csv' };

  test('copies the file from a percent-encoded URI and suggests its name', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri, name: 'Preže #1.csv', error: null }]);

    expect(await saveDocument(file)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/Pre%C5%BEe%20%231.csv'],
      fileName: 'Preže #1.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('reports a cancellation as a dismissal', async () => {
    jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await saveDocument(file)).toBe('dismissed');
  });

  test('rejects when the library resolves with a write error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri, name: null, error: 'No output stream' }]);

    await expect(saveDocument(file)).rejects.toThrow('No output stream');
  });
});

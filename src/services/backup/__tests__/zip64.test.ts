import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { CHUNK_BYTES } from '../zip/fileChunks';
import { readZipDirectory } from '../zip/readZipDirectory';
import { readZipFile } from '../zip/readZipFile';
import { DATA_DESCRIPTOR } from '../zip/zipRecords';
import { encodeEndRecords } from '../zip/zipTrailer';
import { createZipWriter } from '../zip/zipWriter';

// The checksum of 4 GiB of padding would dominate the test's duration.
jest.mock('crc-32', () => ({
  buf: (bytes, seed) => (bytes.length > 1024 ? 0 : jest.requireActual('crc-32').buf(bytes, seed)),
}));

const ARCHIVE_PATH = '/archive.zip';
const ZERO_CHUNK = Buffer.alloc(CHUNK_BYTES);

/** Stores the archive as chunks, of which those that hold only zeros share their memory. */
function createSparseFileSystem() {
  const fileSystem = createMemoryFileSystem();
  const chunks = [];
  return {
    ...fileSystem,
    appendBytes: async (path, bytes) =>
      path === ARCHIVE_PATH
        ? chunks.push(ZERO_CHUNK.equals(bytes) ? ZERO_CHUNK : Buffer.from(bytes))
        : fileSystem.appendBytes(path, bytes),
    getFileInfo: async () => ({
      sizeBytes: chunks.reduce((total, { length }) => total + length, 0),
    }),
    async readBytes(path, { offset, length }) {
      const chunkIndex = Math.floor(offset / CHUNK_BYTES);
      return path === ARCHIVE_PATH
        ? Buffer.concat(chunks.slice(chunkIndex, chunkIndex + 2))
            .subarray(offset % CHUNK_BYTES)
            .subarray(0, length)
        : fileSystem.readBytes(path, { offset, length });
    },
  };
}

test('a file that starts beyond 4 GiB is written and read back', async () => {
  const fileSystem = createSparseFileSystem();
  const writer = createZipWriter(fileSystem, ARCHIVE_PATH, new Date('2027-01-15T09:00:00Z'));
  for (const path of ['first.mp4', 'second.mp4']) {
    await writer.addStreamedFile(path, async writeChunk => {
      for (let offset = 0; offset < 2 ** 31; offset += CHUNK_BYTES) {
        await writeChunk(ZERO_CHUNK);
      }
    });
  }
  await writer.addCompressedFile('last.json', new Uint8Array([91, 93]));
  await writer.finishArchive();
  const files = await readZipDirectory(fileSystem, ARCHIVE_PATH);
  const content = [];
  await readZipFile(fileSystem, ARCHIVE_PATH, files[2], chunk => content.push(...chunk));

  expect(files.map(({ sizeBytes }) => sizeBytes)).toEqual([2 ** 31, 2 ** 31, 2]);
  expect(files[2].headerOffset).toBeGreaterThan(2 ** 32);
  expect(content).toEqual([91, 93]);
});

test('a count above 65,535 files is stored in the ZIP64 end record', () => {
  const records = Buffer.from(
    encodeEndRecords({ fileCount: 70_000, directoryOffset: 1e6, directoryBytes: 4e6 }),
  );

  expect(records.readBigUInt64LE(32)).toBe(70_000n);
  expect(records.readUInt16LE(records.length - 12)).toBe(0xffff);
});

test('a size that overflows its field is an error', () => {
  expect(() => DATA_DESCRIPTOR.encodeRecord({ sizeBytes: 2 ** 32 })).toThrow('must fit in 4 bytes');
});

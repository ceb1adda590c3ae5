import { deflateSync, strToU8 } from 'fflate';
import type { FileSystem } from '../../../platform/storage';
import { assertFileSize, createBufferedWriter, readChunks, type ConsumeChunk } from './fileChunks';
import { encodeCentralHeader, encodeEndRecords, ZIP_VERSION } from './zipTrailer';
import {
  DATA_DESCRIPTOR,
  DEFLATED_METHOD,
  LOCAL_HEADER,
  STORED_METHOD,
  updateChecksum,
} from './zipRecords';

/** The checksum and sizes follow the content, and the name is UTF-8. */
const HEADER_FLAGS = 0x0808;

interface ZipWriter {
  addCompressedFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Stores the chunks uncompressed. Rejects when they total 4 GiB or more. */
  addStreamedFile(
    path: string,
    produceChunks: (writeChunk: ConsumeChunk) => Promise<void>,
  ): Promise<void>;
  /** Resolves to the size of the archive in bytes. */
  finishArchive(): Promise<number>;
}

function convertToDosTimestamp(time: Date): { dosDate: number; dosTime: number } {
  const yearOffset = Math.min(Math.max(time.getFullYear() - 1980, 0), 127);
  return {
    dosDate: yearOffset * 512 + (time.getMonth() + 1) * 32 + time.getDate(),
    dosTime: time.getHours() * 2048 + time.getMinutes() * 32,
  };
}

/** `archivePath` must not exist. Memory is constant: the central directory is spooled to a file. */
export function createZipWriter(fileSystem: FileSystem, archivePath: string, now: Date): ZipWriter {
  const directoryPath = `${archivePath}.directory`;
  const archive = createBufferedWriter(fileSystem, archivePath);
  const directory = createBufferedWriter(fileSystem, directoryPath);
  let fileCount = 0;

  async function addFile(
    path: string,
    method: number,
    writeContent: () => Promise<{ checksum: number; sizeBytes: number }>,
  ): Promise<void> {
    const name = strToU8(path);
    const header = {
      ...convertToDosTimestamp(now),
      requiredVersion: ZIP_VERSION,
      flags: HEADER_FLAGS,
      method,
      nameLength: name.length,
    };
    const headerOffset = archive.getOffset();
    await archive.writeBytes(LOCAL_HEADER.encodeRecord(header));
    await archive.writeBytes(name);
    const contentOffset = archive.getOffset();
    const content = {
      ...(await writeContent()),
      compressedBytes: archive.getOffset() - contentOffset,
    };
    await archive.writeBytes(DATA_DESCRIPTOR.encodeRecord(content));
    await directory.writeBytes(encodeCentralHeader({ ...header, ...content }, name, headerOffset));
    fileCount += 1;
  }

  return {
    addCompressedFile: (path, bytes) =>
      addFile(path, DEFLATED_METHOD, async () => {
        await archive.writeBytes(deflateSync(bytes, { level: 1 }));
        return { checksum: updateChecksum(0, bytes), sizeBytes: bytes.length };
      }),
    addStreamedFile: (path, produceChunks) =>
      addFile(path, STORED_METHOD, async () => {
        const content = { checksum: 0, sizeBytes: 0 };
        await produceChunks(chunk => {
          content.checksum = updateChecksum(content.checksum, chunk);
          content.sizeBytes += chunk.length;
          return archive.writeBytes(chunk);
        });
        return content;
      }),
    async finishArchive() {
      const directoryOffset = archive.getOffset();
      const directoryBytes = directory.getOffset();
      await directory.flushBuffer();
      await readChunks(
        fileSystem,
        directoryPath,
        { offset: 0, length: directoryBytes },
        archive.writeBytes,
      );
      await archive.writeBytes(encodeEndRecords({ fileCount, directoryOffset, directoryBytes }));
      await archive.flushBuffer();
      await fileSystem.deletePath(directoryPath);
      await assertFileSize(fileSystem, archivePath, archive.getOffset());
      return archive.getOffset();
    },
  };
}

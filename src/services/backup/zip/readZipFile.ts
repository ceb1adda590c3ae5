import { Inflate } from 'fflate';
import type { FileSystem } from '../../../platform/storage';
import { assertIntact, runDecoder } from '../backupRefusal';
import { readChunks, type ConsumeChunk } from './fileChunks';
import type { ZipFile } from './readZipDirectory';
import { LOCAL_HEADER, STORED_METHOD, updateChecksum } from './zipRecords';

/** Deflate expands at most 1,032-fold, so one step yields at most about 16 MB. */
const INFLATE_STEP_BYTES = 16 * 1024;

function createInflater(consumeChunk: ConsumeChunk): ConsumeChunk {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate(chunk => outputChunks.push(chunk));
  return async input => {
    for (let offset = 0; offset < input.length; offset += INFLATE_STEP_BYTES) {
      runDecoder(() => inflater.push(input.subarray(offset, offset + INFLATE_STEP_BYTES)));
      for (const chunk of outputChunks.splice(0)) {
        await consumeChunk(chunk);
      }
    }
  };
}

/** Streams the content of `file`. The chunks are verified only once the promise has resolved. */
export async function readZipFile(
  fileSystem: FileSystem,
  archivePath: string,
  file: ZipFile,
  consumeChunk: ConsumeChunk,
): Promise<void> {
  const { nameLength, extraLength } = LOCAL_HEADER.decodeRecord(
    await fileSystem.readBytes(archivePath, {
      offset: file.headerOffset,
      length: LOCAL_HEADER.sizeBytes,
    }),
  );
  let checksum = 0;
  let sizeBytes = 0;
  const consumeContent: ConsumeChunk = chunk => {
    sizeBytes += chunk.length;
    assertIntact(sizeBytes <= file.sizeBytes, `${file.path} must have ${file.sizeBytes} bytes`);
    checksum = updateChecksum(checksum, chunk);
    return consumeChunk(chunk);
  };
  await readChunks(
    fileSystem,
    archivePath,
    {
      offset: file.headerOffset + LOCAL_HEADER.sizeBytes + nameLength + extraLength,
      length: file.compressedBytes,
    },
    file.method === STORED_METHOD ? consumeContent : createInflater(consumeContent),
  );
  assertIntact(
    checksum === file.checksum && sizeBytes === file.sizeBytes,
    `${file.path} must have checksum ${file.checksum}, received ${checksum}`,
  );
}

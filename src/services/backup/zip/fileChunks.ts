import type { FileSystem } from '../../../platform/storage';

export const CHUNK_BYTES = 512 * 1024;

export type ConsumeChunk = (chunk: Uint8Array) => Promise<void> | void;

export async function readChunks(
  fileSystem: FileSystem,
  path: string,
  range: { offset: number; length: number },
  consumeChunk: ConsumeChunk,
): Promise<void> {
  const endOffset = range.offset + range.length;
  for (let offset = range.offset; offset < endOffset; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, endOffset - offset);
    const chunk = await fileSystem.readBytes(path, { offset, length });
    if (chunk.length < length) {
      throw new Error(`${path} ended at byte ${offset + chunk.length}, expected ${endOffset}`);
    }
    await consumeChunk(chunk);
  }
}

interface BufferedWriter {
  getOffset(): number;
  writeBytes(bytes: Uint8Array): Promise<void>;
  flushBuffer(): Promise<void>;
}

/** Appends to `path` in whole chunks, because each call to the file system has a fixed cost. */
export function createBufferedWriter(fileSystem: FileSystem, path: string): BufferedWriter {
  const buffer = new Uint8Array(CHUNK_BYTES);
  let bufferedByteCount = 0;
  let flushedByteCount = 0;

  async function flushBuffer(): Promise<void> {
    await fileSystem.appendBytes(path, buffer.subarray(0, bufferedByteCount));
    flushedByteCount += bufferedByteCount;
    bufferedByteCount = 0;
  }

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + CHUNK_BYTES - bufferedByteCount);
      buffer.set(part, bufferedByteCount);
      bufferedByteCount += part.length;
      offset += part.length;
      if (bufferedByteCount === CHUNK_BYTES) {
        await flushBuffer();
      }
    }
  }

  return { getOffset: () => flushedByteCount + bufferedByteCount, writeBytes, flushBuffer };
}

/** The OS may empty the cache between two appends, after which the file silently starts again. */
export async function assertFileSize(
  fileSystem: FileSystem,
  path: string,
  expectedBytes: number,
): Promise<void> {
  const sizeBytes = (await fileSystem.getFileInfo(path))?.sizeBytes;
  if (sizeBytes !== expectedBytes) {
    throw new Error(`${path} must have ${expectedBytes} bytes, received ${sizeBytes}`);
  }
}

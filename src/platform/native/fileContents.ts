import { fromByteArray, toByteArray } from 'base64-js';
import RNFS from 'react-native-fs';

/** Bytes cross to native code as base64, and each layer on the way holds its own copy of a chunk. */
export const CHUNK_SIZE_BYTES = 1024 * 1024;

export async function readFileBytes(
  path: string,
  { offset, length } = { offset: 0, length: Infinity },
): Promise<Uint8Array> {
  // A read at the end of the file throws on Android, and one of length 0 reads everything on iOS.
  const { size } = await RNFS.stat(path);
  const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
  let readByteCount = 0;
  while (readByteCount < bytes.length) {
    const chunkLength = Math.min(CHUNK_SIZE_BYTES, bytes.length - readByteCount);
    const chunk = toByteArray(await RNFS.read(path, chunkLength, offset + readByteCount, 'base64'));
    if (chunk.length === 0) {
      throw new Error(`${path} ended at byte ${offset + readByteCount}, expected ${size} bytes`);
    }
    bytes.set(chunk, readByteCount);
    readByteCount += chunk.length;
  }
  return bytes;
}

export async function appendFileBytes(path: string, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    await RNFS.appendFile(path, fromByteArray(chunk), 'base64');
  }
}

export async function writeFileBytes(path: string, bytes: Uint8Array): Promise<void> {
  await RNFS.writeFile(path, fromByteArray(bytes.subarray(0, CHUNK_SIZE_BYTES)), 'base64');
  await appendFileBytes(path, bytes.subarray(CHUNK_SIZE_BYTES));
}

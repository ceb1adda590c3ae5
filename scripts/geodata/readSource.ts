import axios from 'axios';
import { readFile, stat } from 'node:fs/promises';

const MAX_SOURCE_BYTES = 100_000_000;
const DOWNLOAD_TIMEOUT_MS = 180_000;

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

async function readSourceBytes(source: string): Promise<Uint8Array> {
  if (isUrl(source)) {
    const response = await axios.get<Uint8Array>(source, {
      responseType: 'arraybuffer',
      maxContentLength: MAX_SOURCE_BYTES,
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    return response.data;
  }
  const { size } = await stat(source);
  if (size > MAX_SOURCE_BYTES) {
    throw new Error(`file size must be at most ${MAX_SOURCE_BYTES} bytes, received ${size}`);
  }
  return readFile(source);
}

/** `source` is a file path or an HTTP URL. */
export async function readSource(source: string): Promise<string> {
  return new TextDecoder().decode(await readSourceBytes(source));
}

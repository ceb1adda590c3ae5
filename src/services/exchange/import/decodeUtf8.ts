import { strFromU8 } from 'fflate';
import { ImportRefusal } from './importErrors';

/** One character per byte. On Hermes this is many times faster than fflate's UTF-8 decoder. */
export function convertToByteString(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

/** Refuses any other encoding, in which č, š and ž would be misread. */
export function decodeUtf8(byteString: string): string {
  try {
    return decodeURIComponent(escape(byteString));
  } catch {
    throw new ImportRefusal('unsupportedEncoding');
  }
}

import { unzipSync } from 'fflate';
import { MAX_ARCHIVE_FILE_COUNT, MAX_UNPACKED_BYTES } from '../limits';
import { ImportRefusal, runFileParser } from './importErrors';

export interface Archive {
  paths: string[];
  /** Throws when the archive has no file at `path`. */
  readFile(path: string): Uint8Array;
}

/** Checks the declared sizes before inflating anything. fflate never outputs more than those. */
export function openArchive(bytes: Uint8Array): Archive {
  const paths: string[] = [];
  let unpackedByteCount = 0;
  runFileParser(() =>
    unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        paths.push(name);
        unpackedByteCount += Math.max(size, originalSize);
        return false;
      },
    }),
  );
  if (unpackedByteCount > MAX_UNPACKED_BYTES) {
    throw new ImportRefusal('unpackedTooLarge');
  }
  if (paths.length > MAX_ARCHIVE_FILE_COUNT) {
    throw new ImportRefusal('tooComplex');
  }
  return {
    paths,
    readFile(path) {
      if (!paths.includes(path)) {
        throw new ImportRefusal('damagedFile');
      }
      return runFileParser(() => unzipSync(bytes, { filter: file => file.name === path })[path]);
    },
  };
}

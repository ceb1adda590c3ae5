import type { FileSystem } from '../../../platform/storage';
import { convertToByteString } from '../../exchange/import/decodeUtf8';
import { assertIntact, BackupRefusal } from '../backupRefusal';
import {
  CENTRAL_HEADER,
  decodeInteger,
  END_RECORD,
  MAX_UINT16,
  MAX_UINT32,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from './zipRecords';
import type { DirectoryLocation } from './zipTrailer';

/** About 300,000 media files. */
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
/** The end records and the longest archive comment. */
const MAX_TRAILER_BYTES = ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_UINT16;

export interface ZipFile {
  path: string;
  method: number;
  checksum: number;
  sizeBytes: number;
  compressedBytes: number;
  headerOffset: number;
}

type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

async function locateDirectory(
  readRange: ReadRange,
  archiveBytes: number,
): Promise<DirectoryLocation> {
  const trailer = await readRange(Math.max(0, archiveBytes - MAX_TRAILER_BYTES), MAX_TRAILER_BYTES);
  let endOffset = trailer.length - END_RECORD.sizeBytes;
  while (endOffset >= 0 && !END_RECORD.hasSignature(trailer, endOffset)) {
    endOffset -= 1;
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (!ZIP64_LOCATOR.hasSignature(trailer, locatorOffset)) {
    return END_RECORD.decodeRecord(trailer, endOffset);
  }
  const { recordOffset } = ZIP64_LOCATOR.decodeRecord(trailer, locatorOffset);
  return ZIP64_END_RECORD.decodeRecord(await readRange(recordOffset, ZIP64_END_RECORD.sizeBytes));
}

/** The ZIP64 extra field holds only the values that overflow, in a fixed order. */
function applyZip64Values(file: ZipFile, extraFields: Uint8Array): ZipFile {
  let offset = 0;
  while (
    offset < extraFields.length &&
    decodeInteger(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID
  ) {
    offset += 4 + decodeInteger(extraFields, offset + 2, 2);
  }
  const resolvedFile = { ...file };
  for (const fieldName of ['sizeBytes', 'compressedBytes', 'headerOffset'] as const) {
    if (file[fieldName] === MAX_UINT32) {
      resolvedFile[fieldName] = decodeInteger(extraFields, offset + 4, 8);
      offset += 8;
    }
  }
  return resolvedFile;
}

/** Lists the files of an archive from its central directory, which a truncated archive lacks. */
export async function readZipDirectory(
  fileSystem: FileSystem,
  archivePath: string,
): Promise<ZipFile[]> {
  const readRange: ReadRange = (offset, length) =>
    fileSystem.readBytes(archivePath, { offset, length });
  if (!'PK'.startsWith(convertToByteString(await readRange(0, 2)))) {
    throw new BackupRefusal('notBackup', 'the file must start with the ZIP signature');
  }
  const archiveBytes = (await fileSystem.getFileInfo(archivePath))?.sizeBytes ?? 0;
  const { fileCount, directoryOffset, directoryBytes } = await locateDirectory(
    readRange,
    archiveBytes,
  );
  assertIntact(
    directoryBytes <= MAX_DIRECTORY_BYTES,
    `directoryBytes must be at most ${MAX_DIRECTORY_BYTES}, received ${directoryBytes}`,
  );
  const directory = await readRange(directoryOffset, directoryBytes);
  const files: ZipFile[] = [];
  for (let offset = 0; files.length < fileCount;) {
    const header = CENTRAL_HEADER.decodeRecord(directory, offset);
    const nameOffset = offset + CENTRAL_HEADER.sizeBytes;
    const extraOffset = nameOffset + header.nameLength;
    const commentOffset = extraOffset + header.extraLength;
    const path = convertToByteString(directory.subarray(nameOffset, extraOffset));
    const file = applyZip64Values(
      { ...header, path },
      directory.subarray(extraOffset, commentOffset),
    );
    assertIntact(
      file.headerOffset + file.compressedBytes < directoryOffset,
      `${path} must end before the central directory`,
    );
    files.push(file);
    offset = commentOffset + header.commentLength;
  }
  return files;
}

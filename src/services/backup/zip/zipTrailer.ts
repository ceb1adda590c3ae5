import {
  CENTRAL_HEADER,
  encodeInteger,
  END_RECORD,
  MAX_UINT16,
  MAX_UINT32,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from './zipRecords';

export const ZIP_VERSION = 20;
const ZIP64_VERSION = 45;

export interface DirectoryLocation {
  fileCount: number;
  directoryOffset: number;
  directoryBytes: number;
}

export function encodeCentralHeader(
  fields: Parameters<typeof CENTRAL_HEADER.encodeRecord>[0],
  name: Uint8Array,
  headerOffset: number,
): Uint8Array {
  const needsZip64 = headerOffset >= MAX_UINT32;
  const extraField = needsZip64
    ? [
        ...encodeInteger(ZIP64_EXTRA_FIELD_ID, 2),
        ...encodeInteger(8, 2),
        ...encodeInteger(headerOffset, 8),
      ]
    : [];
  const header = CENTRAL_HEADER.encodeRecord({
    ...fields,
    writerVersion: ZIP64_VERSION,
    requiredVersion: needsZip64 ? ZIP64_VERSION : ZIP_VERSION,
    extraLength: extraField.length,
    headerOffset: Math.min(headerOffset, MAX_UINT32),
  });
  return Uint8Array.from([...header, ...name, ...extraField]);
}

/** Includes the ZIP64 records only when a value overflows the original end record. */
export function encodeEndRecords(location: DirectoryLocation): Uint8Array {
  const { fileCount, directoryOffset, directoryBytes } = location;
  const recordOffset = directoryOffset + directoryBytes;
  const endRecord = END_RECORD.encodeRecord({
    diskFileCount: Math.min(fileCount, MAX_UINT16),
    fileCount: Math.min(fileCount, MAX_UINT16),
    directoryBytes,
    directoryOffset: Math.min(directoryOffset, MAX_UINT32),
  });
  if (fileCount < MAX_UINT16 && recordOffset < MAX_UINT32) {
    return endRecord;
  }
  return Uint8Array.from([
    ...ZIP64_END_RECORD.encodeRecord({
      ...location,
      // Excludes the signature and this field.
      remainingBytes: ZIP64_END_RECORD.sizeBytes - 12,
      writerVersion: ZIP64_VERSION,
      requiredVersion: ZIP64_VERSION,
      diskFileCount: fileCount,
    }),
    ...ZIP64_LOCATOR.encodeRecord({ recordOffset, diskCount: 1 }),
    ...endRecord,
  ]);
}

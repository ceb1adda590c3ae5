import { buf as computeCrc32 } from 'crc-32';
import { assertIntact } from '../backupRefusal';

// The records of PKWARE's APPNOTE.TXT, section 4.3. fflate's containers are not used: its writer
// lacks ZIP64, so offsets overflow at 4 GiB, and its readers neither seek nor verify checksums.

/** In a field of that width, these values refer the reader to the ZIP64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export const STORED_METHOD = 0;
export const DEFLATED_METHOD = 8;
export const ZIP64_EXTRA_FIELD_ID = 1;

const SIGNATURE_BYTES = 4;

interface RecordCodec<FieldName extends string> {
  sizeBytes: number;
  hasSignature(bytes: Uint8Array, offset: number): boolean;
  /** An omitted field is 0. */
  encodeRecord(values: Partial<Record<FieldName, number>>): Uint8Array;
  decodeRecord(bytes: Uint8Array, offset?: number): Record<FieldName, number>;
}

/** Little-endian. Exact up to 2^53. */
export function encodeInteger(value: number, width: number): number[] {
  if (value >= 256 ** width) {
    throw new Error(`value must fit in ${width} bytes, received ${value}`);
  }
  return Array.from({ length: width }, (_item, index) => Math.floor(value / 256 ** index) % 256);
}

export function decodeInteger(bytes: Uint8Array, offset: number, width: number): number {
  return bytes.subarray(offset, offset + width).reduceRight((value, byte) => value * 256 + byte, 0);
}

/** Continues an unsigned CRC-32, which starts at 0. */
export function updateChecksum(checksum: number, bytes: Uint8Array): number {
  return (computeCrc32(bytes, checksum) + 2 ** 32) % 2 ** 32;
}

function defineRecord<FieldName extends string>(
  signature: number,
  fieldWidths: Record<FieldName, number>,
): RecordCodec<FieldName> {
  const fields = Object.entries(fieldWidths) as [FieldName, number][];
  const sizeBytes = fields.reduce((total, [, width]) => total + width, SIGNATURE_BYTES);
  const hasSignature = (bytes: Uint8Array, offset: number): boolean =>
    offset >= 0 &&
    offset + sizeBytes <= bytes.length &&
    decodeInteger(bytes, offset, SIGNATURE_BYTES) === signature;
  return {
    sizeBytes,
    hasSignature,
    encodeRecord: values =>
      Uint8Array.from([
        ...encodeInteger(signature, SIGNATURE_BYTES),
        ...fields.flatMap(([name, width]) => encodeInteger(values[name] ?? 0, width)),
      ]),
    decodeRecord(bytes, offset = 0) {
      assertIntact(hasSignature(bytes, offset), `expected signature 0x${signature.toString(16)}`);
      const values = {} as Record<FieldName, number>;
      let fieldOffset = offset + SIGNATURE_BYTES;
      for (const [name, width] of fields) {
        values[name] = decodeInteger(bytes, fieldOffset, width);
        fieldOffset += width;
      }
      return values;
    },
  };
}

const CONTENT_FIELDS = { checksum: 4, compressedBytes: 4, sizeBytes: 4 };
const HEADER_FIELDS = {
  requiredVersion: 2,
  flags: 2,
  method: 2,
  dosTime: 2,
  dosDate: 2,
  ...CONTENT_FIELDS,
  nameLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = defineRecord(0x04034b50, HEADER_FIELDS);

export const DATA_DESCRIPTOR = defineRecord(0x08074b50, CONTENT_FIELDS);

export const CENTRAL_HEADER = defineRecord(0x02014b50, {
  writerVersion: 2,
  ...HEADER_FIELDS,
  commentLength: 2,
  diskNumber: 2,
  attributes: 6,
  headerOffset: 4,
});

export const ZIP64_END_RECORD = defineRecord(0x06064b50, {
  remainingBytes: 8,
  writerVersion: 2,
  requiredVersion: 2,
  diskNumbers: 8,
  diskFileCount: 8,
  fileCount: 8,
  directoryBytes: 8,
  directoryOffset: 8,
});

export const ZIP64_LOCATOR = defineRecord(0x07064b50, {
  diskNumber: 4,
  recordOffset: 8,
  diskCount: 4,
});

export const END_RECORD = defineRecord(0x06054b50, {
  diskNumbers: 4,
  diskFileCount: 2,
  fileCount: 2,
  directoryBytes: 4,
  directoryOffset: 4,
  commentLength: 2,
});

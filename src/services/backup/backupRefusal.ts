import type { en } from '../../i18n/en';
import type { FileSystem } from '../../platform/storage';

/** Left free, so that the phone can still save an entry. */
const RESERVED_BYTES = 20e6;

/** A backup or restore that cannot proceed. Nothing has changed. */
export class BackupRefusal extends Error {
  constructor(
    readonly reason: keyof typeof en.backup.refusals,
    detail: string,
    readonly missingBytes = 0,
  ) {
    super(`${reason}: ${detail}`);
  }
}

export async function requireFreeBytes(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (freeBytes < requiredBytes) {
    throw new BackupRefusal(
      'insufficientSpace',
      `freeBytes must be at least ${requiredBytes}, received ${freeBytes}`,
      requiredBytes - freeBytes,
    );
  }
}

export function assertIntact(condition: unknown, requirement: string): asserts condition {
  if (!condition) {
    throw new BackupRefusal('damaged', requirement);
  }
}

/** Runs a synchronous decoder, whose every failure means that the archive is damaged. */
export function runDecoder<Result>(decodeContent: () => Result): Result {
  try {
    return decodeContent();
  } catch (error) {
    throw new BackupRefusal('damaged', String(error));
  }
}

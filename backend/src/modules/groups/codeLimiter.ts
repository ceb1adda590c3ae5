import { LruMap } from 'toad-cache';

const MAX_ADDRESS_COUNT = 50_000;

export interface CodeLimits {
  /** The number of different group codes that an address may use within the window. */
  maxCodeCount: number;
  codeWindowSeconds: number;
}

/** Returns 0 when the use is allowed, and otherwise the seconds until a new code would be. */
type RecordCodeUse = (address: string, code: string, nowMs: number) => number;

/** Limits code guessing over a sliding window. A code that an address is using is never refused. */
export function createCodeLimiter({ maxCodeCount, codeWindowSeconds }: CodeLimits): RecordCodeUse {
  // Each inner map is in order of expiry.
  const expiryTimesByAddress = new LruMap<Map<string, number>>(MAX_ADDRESS_COUNT);

  return (address, code, nowMs) => {
    const expiryTimesByCode = expiryTimesByAddress.get(address) ?? new Map<string, number>();
    const isKnownCode = expiryTimesByCode.delete(code);
    if (!isKnownCode && expiryTimesByCode.size >= maxCodeCount) {
      const [[oldestCode, expiryTimeMs]] = expiryTimesByCode;
      if (expiryTimeMs > nowMs) {
        return Math.ceil((expiryTimeMs - nowMs) / 1000);
      }
      expiryTimesByCode.delete(oldestCode);
    }
    expiryTimesByCode.set(code, nowMs + codeWindowSeconds * 1000);
    expiryTimesByAddress.set(address, expiryTimesByCode);
    return 0;
  };
}

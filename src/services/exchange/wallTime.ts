// A wall time is a clock reading without a zone, held as the epoch milliseconds of that reading in UTC.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** The serial numbers of 1970-01-01 in Excel's two date systems. */
const UNIX_EPOCH_SERIALS = { 1900: 25_569, 1904: 24_107 };

export type DateSystem = keyof typeof UNIX_EPOCH_SERIALS;

export function convertSerialToWallTime(serial: number, dateSystem: DateSystem): number {
  return Math.round((serial - UNIX_EPOCH_SERIALS[dateSystem]) * DAY_MS);
}

export function convertWallTimeToSerial(wallTimeMs: number): number {
  return wallTimeMs / DAY_MS + UNIX_EPOCH_SERIALS[1900];
}

/** The offset of the device's time zone at `instantMs`, positive east of Greenwich. */
export function getLocalOffsetMs(instantMs: number): number {
  return -Math.round(new Date(instantMs).getTimezoneOffset()) * MINUTE_MS;
}

/** In the repeated autumn hour, returns the first of the two instants. */
export function convertWallTimeToLocalInstant(wallTimeMs: number): number {
  const earlierOffsetMs = getLocalOffsetMs(wallTimeMs - DAY_MS);
  const laterOffsetMs = getLocalOffsetMs(wallTimeMs + DAY_MS);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    candidateMs => getLocalOffsetMs(wallTimeMs - candidateMs) === candidateMs,
  );
  return wallTimeMs - (offsetMs ?? earlierOffsetMs);
}

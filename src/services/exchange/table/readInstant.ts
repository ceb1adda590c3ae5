import type { ImportColumn, InstantColumns } from '../columns';
import {
  parseDateText,
  parseTimeText,
  parseUtcOffset,
  type DateReading,
} from '../import/parseDateText';
import {
  convertSerialToWallTime,
  convertWallTimeToLocalInstant,
  DAY_MS,
  getLocalOffsetMs,
  MINUTE_MS,
} from '../wallTime';
import { readValue, rejectCell, type TableRow } from './tableRow';

/** About 1927 to 2173. Other numbers, such as 2027 or 20270107, are not date cells. */
const MIN_DATE_SERIAL = 10_000;
const MAX_DATE_SERIAL = 100_000;

function readDate(row: TableRow, column: ImportColumn): DateReading | undefined {
  const value = readValue(row, column);
  if (value === undefined) {
    return undefined;
  }
  if (typeof value === 'number') {
    return value >= MIN_DATE_SERIAL && value < MAX_DATE_SERIAL
      ? { wallTimeMs: convertSerialToWallTime(value, row.dateSystem) }
      : rejectCell(row, column, 'invalidDate');
  }
  const reading = parseDateText(value) ?? rejectCell(row, column, 'invalidDate');
  return reading === 'ambiguous' ? rejectCell(row, column, 'ambiguousDate') : reading;
}

function addTimeColumn(row: TableRow, reading: DateReading): DateReading {
  const value = readValue(row, 'time');
  if (value === undefined) {
    return reading;
  }
  // A time cell is a fraction of a day. The number 6.5 could mean 6:30 or 6:50.
  const isTimeCell = typeof value === 'number' && value >= 0 && value < 1;
  if (typeof value === 'number' && !isTimeCell && !Number.isInteger(value)) {
    rejectCell(row, 'time', 'invalidTime');
  }
  const timeMs = isTimeCell
    ? Math.round(value * DAY_MS)
    : (parseTimeText(String(value)) ?? rejectCell(row, 'time', 'invalidTime'));
  const ownTimeMs = reading.wallTimeMs % DAY_MS;
  if (ownTimeMs === 0) {
    return { ...reading, wallTimeMs: reading.wallTimeMs + timeMs };
  }
  return Math.abs(ownTimeMs - timeMs) < MINUTE_MS
    ? reading
    : rejectCell(row, 'time', 'conflictingTimes');
}

function readOffset(row: TableRow, column: ImportColumn): number | undefined {
  const value = readValue(row, column);
  if (value === undefined) {
    return undefined;
  }
  // A spreadsheet turns a typed "+01:00" into a fraction of a day.
  return typeof value === 'number' && Math.abs(value) < 1
    ? Math.round(value * DAY_MS)
    : (parseUtcOffset(String(value)) ?? rejectCell(row, column, 'invalidValue'));
}

/** True when the device's time zone has `offsetMs` only in the other half of the year. */
function isOtherSeasonOffset(instantMs: number, offsetMs: number): boolean {
  const year = new Date(instantMs).getUTCFullYear();
  return (
    getLocalOffsetMs(instantMs) !== offsetMs &&
    [Date.UTC(year, 0), Date.UTC(year, 6)].map(getLocalOffsetMs).includes(offsetMs)
  );
}

function applyOffsetColumn(row: TableRow, columns: InstantColumns, wallTimeMs: number): number {
  const offsetMs = readOffset(row, columns.utcOffset);
  if (offsetMs === undefined) {
    return convertWallTimeToLocalInstant(wallTimeMs);
  }
  const instantMs = wallTimeMs - offsetMs;
  const exportedMs = Number(readValue(row, columns.exportedInstant));
  // Saving a sheet as CSV drops the seconds that its date format hides.
  const isUnedited = exportedMs - instantMs > -1000 && exportedMs - instantMs < MINUTE_MS;
  if (isUnedited) {
    return exportedMs;
  }
  if (!isOtherSeasonOffset(instantMs, offsetMs)) {
    return instantMs;
  }
  // In a row exported here, the date was moved across a clock change. In any other row the offset
  // may be stale as well, or belong to a neighbouring time zone.
  return getLocalOffsetMs(exportedMs) === offsetMs
    ? convertWallTimeToLocalInstant(wallTimeMs)
    : rejectCell(row, columns.utcOffset, 'conflictingOffset');
}

/** Returns an ISO instant, or undefined when the date cell is empty. */
export function readInstant(row: TableRow, columns: InstantColumns): string | undefined {
  const date = readDate(row, columns.wallTime);
  if (!date) {
    return undefined;
  }
  const { wallTimeMs, offsetMs } = columns.wallTime === 'date' ? addTimeColumn(row, date) : date;
  const instantMs =
    offsetMs === undefined ? applyOffsetColumn(row, columns, wallTimeMs) : wallTimeMs - offsetMs;
  return new Date(instantMs).toISOString();
}

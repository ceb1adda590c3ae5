import type { ImportColumn, InstantColumns } from '../columns';
import {
  convertReadingToInstant,
  parseDateText,
  parseTimeText,
  parseUtcOffset,
  type DateReading,
} from '../import/parseDateText';
import { convertSerialToWallTime, DAY_MS, getLocalOffsetMs, MINUTE_MS } from '../wallTime';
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

function resolveInstant(wallTimeMs: number, offsetMs: number, exportedMs: number): number {
  const instantMs = wallTimeMs - offsetMs;
  // Saving a sheet as CSV drops the seconds that its date format hides.
  const isUnedited = exportedMs - instantMs > -1000 && exportedMs - instantMs < MINUTE_MS;
  if (isUnedited) {
    return exportedMs;
  }
  // The date of a row exported in this time zone was moved across a clock change.
  const isOffsetStale =
    getLocalOffsetMs(exportedMs) === offsetMs && getLocalOffsetMs(instantMs) !== offsetMs;
  return isOffsetStale ? convertReadingToInstant({ wallTimeMs }) : instantMs;
}

/** Returns an ISO instant, or undefined when the date cell is empty. */
export function readInstant(row: TableRow, columns: InstantColumns): string | undefined {
  const date = readDate(row, columns.wallTime);
  if (!date) {
    return undefined;
  }
  const reading = columns.wallTime === 'date' ? addTimeColumn(row, date) : date;
  const offsetMs = reading.offsetMs === undefined ? readOffset(row, columns.utcOffset) : undefined;
  const instantMs =
    offsetMs === undefined
      ? convertReadingToInstant(reading)
      : resolveInstant(
          reading.wallTimeMs,
          offsetMs,
          Number(readValue(row, columns.exportedInstant)),
        );
  return new Date(instantMs).toISOString();
}

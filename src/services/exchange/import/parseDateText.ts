import { convertWallTimeToLocalInstant, MINUTE_MS } from '../wallTime';

export interface DateReading {
  wallTimeMs: number;
  /** Present when the text states its own offset. */
  offsetMs?: number;
}

const MAX_TEXT_LENGTH = 60;
const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'ma[jy]',
  'jun',
  'jul',
  'a[uv]g',
  'sep',
  'o[ck]t',
  'nov',
  'dec',
].map(prefix => new RegExp(`^${prefix}`));
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)(.*)$/;
const YEAR_LAST_DATE =
  /^(\d\d?|[a-z]{3,9})( ?[-/.] ?| )(\d\d?|[a-z]{3,9})(?: ?[-/.,] ?| )(\d{4}|\d\d)(?![\d:]|\.\d)(.*)$/;
const TIME_WITH_OFFSET = /^(?:t|\.?,? (?:ob |at )?)(.+?) ?(z|utc|(?:utc|gmt)?[+-][\d:]+)?$/;
const TIME = /^(\d\d?)(?:[:.](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?)?\s?(?:h|([ap])\.?m\.?)?$/i;
const UTC_OFFSET = /^(?:z|utc|gmt)?(?:([+-]?)(\d\d?)(?::?([0-5]\d))?(?::00)?)?$/i;

/** Returns the milliseconds since midnight for "6:30", "6.30", "18:30:15" or "6:30 PM". */
export function parseTimeText(text: string): number | null {
  const match = TIME.exec(text);
  if (!match) {
    return null;
  }
  const [hour, minute, second] = [match[1], match[2], match[3]].map(part => Number(part ?? 0));
  const period = match[5]?.toLowerCase();
  if (hour > (period ? 12 : 23) || minute > 59 || second > 59) {
    return null;
  }
  const hourOfDay = period ? (hour % 12) + (period === 'p' ? 12 : 0) : hour;
  const millisecond = Number((match[4] ?? '').padEnd(3, '0').slice(0, 3));
  return (hourOfDay * 60 + minute) * MINUTE_MS + second * 1000 + millisecond;
}

/** Returns milliseconds for "+01:00", "+1", "UTC+2" or "Z". */
export function parseUtcOffset(text: string): number | null {
  const match = UTC_OFFSET.exec(text);
  if (!match || Number(match[2]) > 14) {
    return null;
  }
  const offsetMs = (Number(match[2] ?? 0) * 60 + Number(match[3] ?? 0)) * MINUTE_MS;
  return match[1] === '-' ? -offsetMs : offsetMs;
}

function buildReading(
  year: string,
  month: string,
  day: string,
  timeText: string,
): DateReading | null {
  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex(name => name.test(month));
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const dateMs = Date.UTC(fullYear, monthIndex, Number(day));
  if (fullYear < 1900 || new Date(dateMs).getUTCMonth() !== monthIndex) {
    return null;
  }
  if (timeText === '' || timeText === '.') {
    return { wallTimeMs: dateMs };
  }
  const match = TIME_WITH_OFFSET.exec(timeText);
  const timeMs = match && parseTimeText(match[1]);
  const offsetMs = match?.[2] ? parseUtcOffset(match[2]) : undefined;
  return timeMs === null || offsetMs === null ? null : { wallTimeMs: dateMs + timeMs, offsetMs };
}

/** A date with dots has the day first. With slashes or hyphens, 01/02/2027 is ambiguous. */
export function parseDateText(dateText: string): DateReading | 'ambiguous' | null {
  if (dateText.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const text = dateText.toLowerCase().replace(/\s+/g, ' ');
  const isoMatch = YEAR_FIRST_DATE.exec(text);
  if (isoMatch) {
    return buildReading(isoMatch[1], isoMatch[2], isoMatch[3], isoMatch[4]);
  }
  const match = YEAR_LAST_DATE.exec(text);
  if (!match) {
    return null;
  }
  const [, first, separator, second, year, timeText] = match;
  // After such a date, "6:30-8:00" is a period of time and not a UTC offset.
  if (/\d ?-/.test(timeText)) {
    return null;
  }
  const dayFirst = buildReading(year, second, first, timeText);
  const monthFirst = separator.includes('.') ? null : buildReading(year, first, second, timeText);
  return dayFirst && monthFirst && dayFirst.wallTimeMs !== monthFirst.wallTimeMs
    ? 'ambiguous'
    : (dayFirst ?? monthFirst);
}

/** A reading without an offset is in the device's time zone. */
export function convertReadingToInstant({ wallTimeMs, offsetMs }: DateReading): number {
  return offsetMs === undefined ? convertWallTimeToLocalInstant(wallTimeMs) : wallTimeMs - offsetMs;
}

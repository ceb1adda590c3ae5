import type { EntryContent } from '../../../types/entry';
import { entryContentSchema, isOccurrenceAllowed } from '../../entries/entrySchema';
import { MAX_ROW_COUNT } from '../limits';
import { mapInChunks, scaleProgress } from '../progress';
import { ImportRefusal, RowRejection } from './importErrors';
import type { ImportContext, ParsedImport, RowLocation } from './importTypes';

/** The share of an import's progress that reading the file takes. Converting rows takes the rest. */
export const READING_PROGRESS_SHARE = 0.5;

export type EntryCandidate = Partial<Record<keyof EntryContent, unknown>>;

const TEXT_FIELDS = ['title', 'description', 'tagNumber', 'cropName'] as const;

/** SQLite would cut a text off at its first NUL character. */
function removeNulCharacters(candidate: EntryCandidate): void {
  TEXT_FIELDS.forEach(field => {
    const text = candidate[field];
    if (typeof text === 'string' && text.includes('\0')) {
      candidate[field] = text.split('\0').join('');
    }
  });
}

function validateEntry(candidate: EntryCandidate, now: Date): EntryContent {
  removeNulCharacters(candidate);
  const result = entryContentSchema.safeParse(candidate);
  if (!result.success) {
    const [issue] = result.error.issues;
    const field = issue.path[0] as keyof EntryContent;
    const value = candidate[field] ?? '';
    if (typeof value === 'string' && value.trim() === '') {
      throw new RowRejection('missingValue', field);
    }
    throw issue.code === 'too_big' && issue.origin === 'string'
      ? new RowRejection('textTooLong', field, issue.maximum)
      : new RowRejection('invalidValue', field, value);
  }
  const entry = result.data;
  if (!isOccurrenceAllowed(entry, now)) {
    throw new RowRejection('futureDate');
  }
  if (entry.endsAt && entry.endsAt <= entry.occurredAt) {
    throw new RowRejection('endsBeforeStart');
  }
  return entry;
}

/** Applies the editor's rules to each row. `readRow` throws a `RowRejection` to skip its row. */
export async function convertRows<Row extends RowLocation>(
  rows: readonly Row[],
  readRow: (row: Row) => EntryCandidate,
  { now, reportProgress }: ImportContext,
): Promise<ParsedImport> {
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportRefusal('tooManyRows');
  }
  const result: ParsedImport = { entries: [], skippedRows: [] };

  function convertRow(row: Row): void {
    try {
      result.entries.push(validateEntry(readRow(row), now));
    } catch (error) {
      if (!(error instanceof RowRejection)) {
        throw error;
      }
      const { rowNumber, sheetName } = row;
      result.skippedRows.push({ rowNumber, sheetName, ...error.problem });
    }
  }

  await mapInChunks(rows, convertRow, scaleProgress(reportProgress, READING_PROGRESS_SHARE, 1));
  return result;
}

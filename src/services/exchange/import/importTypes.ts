import type { TFunction } from 'i18next';
import type { EntryContent } from '../../../types/entry';
import type { ReferenceContent } from '../../../types/reference';
import type { ReportProgress } from '../progress';
import type { RowProblem } from './importErrors';

export interface ImportContext {
  referenceContent: ReferenceContent;
  now: Date;
  t: TFunction;
  reportProgress: ReportProgress;
}

export interface RowLocation {
  /** The row of a sheet, or the position of an item in another format. It starts at 1. */
  rowNumber: number;
  /** Set when the rows come from more than one sheet. */
  sheetName?: string;
}

export interface SkippedRow extends RowLocation, RowProblem {}

export interface ParsedImport {
  /** Absent when the file does not name its list. */
  listName?: string;
  entries: EntryContent[];
  skippedRows: SkippedRow[];
  /** The headers of the columns that match no entry field. */
  ignoredColumns?: string[];
  /** The names of the sheets that have content but lack a required header. */
  ignoredSheets?: string[];
}

import type { ImportColumn } from '../columns';
import { RowRejection, type RowProblem } from '../import/importErrors';
import type { RowLocation } from '../import/importTypes';
import type { LookUpTerm } from '../import/vocabulary';
import type { Cell } from '../spreadsheet/workbook';
import type { DateSystem } from '../wallTime';
import type { Header } from './findHeader';

export interface TableRow extends RowLocation {
  cells: Cell[];
  header: Header;
  dateSystem: DateSystem;
}

/** What people type into a cell that has no value. */
const PLACEHOLDERS = new Set(['', '-', '–', '—', '/']);

export function rejectCell(
  row: TableRow,
  column: ImportColumn,
  reason: RowProblem['reason'],
): never {
  const columnIndex = row.header.columnIndexes[column] ?? -1;
  throw new RowRejection(reason, row.header.labels[columnIndex], row.cells[columnIndex]);
}

function readCell(row: TableRow, column: ImportColumn): string | number | undefined {
  const columnIndex = row.header.columnIndexes[column];
  const cell = columnIndex === undefined ? undefined : row.cells[columnIndex];
  return cell === null ? rejectCell(row, column, 'formulaError') : cell;
}

/** The content of a free-text cell, unchanged. */
export function readText(row: TableRow, column: ImportColumn): string {
  return String(readCell(row, column) ?? '');
}

/** The trimmed content of a cell, or undefined when it holds no value. */
export function readValue(row: TableRow, column: ImportColumn): string | number | undefined {
  const cell = readCell(row, column);
  if (typeof cell !== 'string') {
    return cell;
  }
  const text = cell.trim();
  return text.length < 2 && PLACEHOLDERS.has(text) ? undefined : text;
}

export function readTerm<Meaning>(
  row: TableRow,
  column: ImportColumn,
  lookUpTerm: LookUpTerm<Meaning>,
): Meaning | undefined {
  const value = readValue(row, column);
  return value === undefined
    ? undefined
    : (lookUpTerm(String(value)) ??
        rejectCell(row, column, column === 'type' ? 'unknownType' : 'invalidValue'));
}

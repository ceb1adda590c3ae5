import type { DateSystem } from '../wallTime';

/** An empty cell is undefined. A formula without a usable result is null. */
export type Cell = string | number | null | undefined;

export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** The rows that have content, in ascending order. */
  rows: SheetRow[];
}

export interface Workbook {
  sheets: Sheet[];
  dateSystem: DateSystem;
  /** True for CSV, where an unquoted delimiter shifts the rest of its row. */
  isDelimited?: boolean;
  /** Present in a workbook that Zalaz exported. */
  listName?: string;
}

export interface MergedRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

/** The custom document property that keeps the list's name when a messenger renames the file. */
export const LIST_NAME_PROPERTY = 'ZalazListName';

export function hasContent(cell: Cell): boolean {
  return typeof cell === 'string' ? cell.trim() !== '' : cell !== undefined;
}

/** Gives each row of a vertically merged cell the value that the sheet displays for it. */
export function fillMergedCells(rows: readonly SheetRow[], ranges: readonly MergedRange[]): void {
  if (ranges.length === 0) {
    return;
  }
  const rowIndexes = new Map(rows.map((row, rowIndex) => [row.rowNumber, rowIndex]));
  for (const { columnIndex, firstRowNumber, lastRowNumber } of ranges) {
    const firstIndex = rowIndexes.get(firstRowNumber) ?? rows.length;
    const value = rows[firstIndex]?.cells[columnIndex];
    for (
      let rowIndex = firstIndex + 1;
      hasContent(value) && rowIndex < rows.length;
      rowIndex += 1
    ) {
      const { rowNumber, cells } = rows[rowIndex];
      if (rowNumber > lastRowNumber || hasContent(cells[columnIndex])) {
        break;
      }
      cells[columnIndex] = value;
    }
  }
}

import { ImportRefusal } from '../import/importErrors';
import { MAX_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from '../limits';
import { mapInChunks, type ReportProgress } from '../progress';
import {
  fillMergedCells,
  hasContent,
  type Cell,
  type MergedRange,
  type SheetRow,
} from './workbook';
import { decodeText, getAttribute, listStartTags, readRichText, splitAtTags } from './xlsxMarkup';

const ROW_NUMBER = /^[^<>]*?\sr=["'](\d+)/;

// The bounded repetitions keep a malformed start tag from causing quadratic backtracking.
const CELL_START_TAG =
  /<c\b(?=[^<>]*?\sr=["']([A-Z]+)|)(?:[^<>]{0,200}?\st=["'](\w+)["'])?[^<>/]{0,200}>\s*/;
const CELL_CONTENT = /(<f\b[^<>]*>(?:[^<]*<\/f>)?\s*)?(?:<v\b[^<>]*>([^<]*)<\/v>)?/;

/** Captures a cell's column letters, type, formula and value. Attributes may come in any order. */
const CELL = new RegExp(CELL_START_TAG.source + CELL_CONTENT.source, 'g');

function parseColumnIndex(letters: string): number {
  let columnNumber = 0;
  for (let index = 0; index < letters.length; index += 1) {
    columnNumber = columnNumber * 26 + letters.charCodeAt(index) - 64;
  }
  return columnNumber - 1;
}

function readCell(match: RegExpExecArray, sharedStrings: readonly string[]): Cell {
  const type = match[2];
  const value = match[4];
  if (type === 'inlineStr') {
    const endIndex = match.input.indexOf('</c>', match.index);
    if (endIndex < 0) {
      throw new ImportRefusal('damagedFile');
    }
    CELL.lastIndex = endIndex;
    return readRichText(match.input.slice(match.index, endIndex));
  }
  if (!value) {
    const isUncalculatedFormula = match[3] !== undefined && type !== 'str';
    return isUncalculatedFormula ? null : undefined;
  }
  switch (type) {
    case undefined:
    case 'n':
      return Number(value);
    case 's':
      return sharedStrings[Number(value)] ?? null;
    case 'e':
      return null;
    case 'b':
      return value === '0' ? 'FALSE' : 'TRUE';
    case 'd':
      // Spreadsheets display an ISO date cell without converting it from UTC.
      return value.replace(/Z$/, '');
    default:
      return decodeText(value);
  }
}

function readCells(rowMarkup: string, sharedStrings: readonly string[]): Cell[] {
  const cells: Cell[] = [];
  let columnIndex = -1;
  let previousEndIndex = 0;
  CELL.lastIndex = 0;
  for (let match = CELL.exec(rowMarkup); match; match = CELL.exec(rowMarkup)) {
    // A cell without a reference follows the previous one and any empty cells between them.
    columnIndex = match[1]
      ? parseColumnIndex(match[1])
      : columnIndex + rowMarkup.slice(previousEndIndex, match.index).split(/<c\b/).length;
    if (columnIndex < MAX_COLUMN_COUNT) {
      cells[columnIndex] = readCell(match, sharedStrings);
    }
    previousEndIndex = CELL.lastIndex;
  }
  return cells;
}

function readMergedRanges(markup: string): MergedRange[] {
  return listStartTags(markup, 'mergeCell').flatMap(tag => {
    const match = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(getAttribute(tag, 'ref'));
    return match
      ? {
          columnIndex: parseColumnIndex(match[1]),
          firstRowNumber: Number(match[2]),
          lastRowNumber: Number(match[3]),
        }
      : [];
  });
}

export async function readXlsxRows(
  sheetMarkup: string,
  sharedStrings: readonly string[],
  reportProgress: ReportProgress,
): Promise<SheetRow[]> {
  const rowMarkups = splitAtTags(sheetMarkup, 'row');
  const trailingMarkup = rowMarkups[rowMarkups.length - 1];
  if (trailingMarkup === undefined) {
    return [];
  }
  if (!trailingMarkup.includes('</worksheet>')) {
    throw new ImportRefusal('damagedFile');
  }
  if (
    rowMarkups.length > MAX_SHEET_ROW_COUNT &&
    rowMarkups.filter(markup => /<[vt]>[^<]/.test(markup)).length > MAX_SHEET_ROW_COUNT
  ) {
    throw new ImportRefusal('tooManyRows');
  }
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  function readRow(rowMarkup: string): void {
    rowNumber = Number(ROW_NUMBER.exec(rowMarkup)?.[1] ?? rowNumber + 1);
    const cells = readCells(rowMarkup, sharedStrings);
    if (cells.some(hasContent)) {
      rows.push({ rowNumber, cells });
    }
  }

  await mapInChunks(rowMarkups, readRow, reportProgress);
  fillMergedCells(
    rows,
    readMergedRanges(sheetMarkup.slice(sheetMarkup.lastIndexOf('</sheetData>'))),
  );
  return rows;
}

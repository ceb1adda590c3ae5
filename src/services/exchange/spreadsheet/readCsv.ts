import { parse } from 'papaparse';
import { ImportRefusal } from '../import/importErrors';
import { MAX_COLUMN_COUNT, MAX_HEADER_ROW_COUNT, MAX_SHEET_ROW_COUNT } from '../limits';
import { findHeader } from '../table/findHeader';
import { hasContent, type SheetRow, type Workbook } from './workbook';

const DELIMITERS = [';', ',', '\t', '|'];

function readRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { rows: SheetRow[]; hasQuoteError: boolean } {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let hasQuoteError = false;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      hasQuoteError ||= errors.length > 0;
      if (cells.some(hasContent)) {
        rows.push({ rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT) });
      }
      if (rows.length > maxRowCount) {
        parser.abort();
      }
    },
  });
  return { rows, hasQuoteError };
}

/** The delimiter is the one that splits a row into the most of our headers. */
export function readCsv(fileText: string): Workbook {
  const text = fileText.replace(/\r\n?/g, '\n');
  const [bestMatch] = DELIMITERS.flatMap(delimiter => {
    const header = findHeader(readRows(text, delimiter, MAX_HEADER_ROW_COUNT).rows);
    return header ? { delimiter, missingCount: header.missingColumns.length } : [];
  }).sort((left, right) => left.missingCount - right.missingCount);
  if (!bestMatch) {
    throw new ImportRefusal('unknownFormat');
  }
  const { rows, hasQuoteError } = readRows(text, bestMatch.delimiter, MAX_SHEET_ROW_COUNT);
  if (rows.length > MAX_SHEET_ROW_COUNT) {
    throw new ImportRefusal('tooManyRows');
  }
  if (hasQuoteError) {
    throw new ImportRefusal('unbalancedQuotes');
  }
  return { sheets: [{ name: '', rows }], dateSystem: 1900, isDelimited: true };
}

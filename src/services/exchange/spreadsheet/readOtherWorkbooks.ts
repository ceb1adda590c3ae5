import { zipSync } from 'fflate';
import { read, type CellObject, type WorkBook, type WorkSheet } from 'xlsx';
import { convertToByteString } from '../import/decodeUtf8';
import { ImportRefusal } from '../import/importErrors';
import type { Archive } from '../import/openArchive';
import { MAX_COLUMN_COUNT } from '../limits';
import { checkOdsSize } from './checkOdsSize';
import { fillMergedCells, hasContent, type Cell, type SheetRow, type Workbook } from './workbook';

/** The row capacity of an .xls sheet. It also bounds the repeated rows of an .ods sheet. */
const MAX_READ_ROW_COUNT = 65_536;
const ODS_PATHS = ['META-INF/manifest.xml', 'content.xml'];

function convertCell(cell: CellObject | undefined): Cell {
  if (cell?.t === 'e') {
    return null;
  }
  return cell?.v === undefined || typeof cell.v === 'number' ? (cell?.v as Cell) : String(cell.v);
}

function convertSheet(sheet: WorkSheet): SheetRow[] {
  const rows: SheetRow[] = [];
  (sheet['!data'] ?? []).forEach((cellObjects: CellObject[] | undefined, rowIndex: number) => {
    const cells = (cellObjects ?? []).slice(0, MAX_COLUMN_COUNT).map(convertCell);
    if (cells.some(hasContent)) {
      rows.push({ rowNumber: rowIndex + 1, cells });
    }
  });
  const mergedRanges = (sheet['!merges'] ?? []).map(({ s: start, e: end }) => ({
    columnIndex: start.c,
    firstRowNumber: start.r + 1,
    lastRowNumber: end.r + 1,
  }));
  fillMergedCells(rows, mergedRanges);
  return rows;
}

function readWorkbook(bytes: Uint8Array): WorkBook {
  try {
    return read(bytes, {
      type: 'array',
      dense: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: MAX_READ_ROW_COUNT,
    });
  } catch (error) {
    const isEncrypted = /password|encrypt/i.test(String(error));
    throw new ImportRefusal(isEncrypted ? 'passwordProtected' : 'damagedFile');
  }
}

function convertWorkbook({ SheetNames, Sheets, Workbook: properties }: WorkBook): Workbook {
  return {
    sheets: SheetNames.map(name => ({ name, rows: convertSheet(Sheets[name] ?? {}) })),
    dateSystem: properties?.WBProps?.date1904 ? 1904 : 1900,
  };
}

export function readXls(bytes: Uint8Array): Workbook {
  return convertWorkbook(readWorkbook(bytes));
}

/** Repacks the parts uncompressed, because xlsx's own inflater has no size limit. */
export function readOds(archive: Archive): Workbook {
  const parts = Object.fromEntries(ODS_PATHS.map(path => [path, archive.readFile(path)]));
  checkOdsSize(convertToByteString(parts['content.xml']));
  // xlsx requires this part, but logs errors for LibreOffice's default number formats in it.
  parts['styles.xml'] = new Uint8Array();
  return convertWorkbook(readWorkbook(zipSync(parts, { level: 0 })));
}

import { utils, write, type CellObject, type ColInfo, type WorkSheet } from 'xlsx';
import { mapInChunks, scaleProgress } from '../progress';
import { LIST_NAME_PROPERTY } from '../spreadsheet/workbook';
import { buildNumberCell, buildTextCell, defineEntryColumns, escapeCellText } from './entryCells';
import type { ExportContext, ExportDocument } from './exportTypes';
import { buildSheetName } from './fileNames';

const CELLS_PROGRESS_SHARE = 0.3;

function buildSheet(rows: (CellObject | undefined)[][], layouts: ColInfo[]): WorkSheet {
  const lastCell = { r: Math.max(rows.length - 1, 0), c: Math.max(layouts.length - 1, 0) };
  return {
    '!data': rows as CellObject[][],
    '!ref': utils.encode_range({ r: 0, c: 0 }, lastCell),
    '!cols': layouts,
  };
}

function buildExtraSheet(rows: readonly (string | number | null)[][]): WorkSheet {
  const widths: number[] = [];
  const cellRows = rows.map(row =>
    row.map((value, columnIndex) => {
      widths[columnIndex] = Math.max(widths[columnIndex] ?? 8, String(value ?? '').length + 2);
      return typeof value === 'number' ? buildNumberCell(value) : buildTextCell(value);
    }),
  );
  return buildSheet(
    cellRows,
    widths.map(wch => ({ wch })),
  );
}

export async function writeXlsx(
  { list, entries, extraSheet }: ExportDocument,
  context: ExportContext,
): Promise<Uint8Array> {
  const columnsByHeader = defineEntryColumns(context);
  const columns = Object.values(columnsByHeader);
  const entryRows = await mapInChunks(
    entries,
    entry => columns.map(column => column.buildCell(entry)),
    scaleProgress(context.reportProgress, 0, CELLS_PROGRESS_SHARE),
  );
  const entrySheet = buildSheet(
    [Object.keys(columnsByHeader).map(buildTextCell), ...entryRows],
    columns.map(column => column.layout),
  );
  entrySheet['!autofilter'] = { ref: entrySheet['!ref']! };

  const workbook = utils.book_new();
  workbook.Custprops = { [LIST_NAME_PROPERTY]: escapeCellText(list.name) };
  utils.book_append_sheet(workbook, entrySheet, buildSheetName(list.name, []));
  if (extraSheet) {
    const sheetName = buildSheetName(extraSheet.name, workbook.SheetNames);
    utils.book_append_sheet(workbook, buildExtraSheet(extraSheet.rows), sheetName);
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
}

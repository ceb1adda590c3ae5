import { REQUIRED_COLUMNS } from '../columns';
import { convertRows, type EntryCandidate } from '../import/convertRows';
import { ImportRefusal, RowRejection } from '../import/importErrors';
import type { ImportContext, ParsedImport } from '../import/importTypes';
import { createSpeciesResolver } from '../import/speciesResolver';
import { lookUpType } from '../import/vocabulary';
import { hasContent, type SheetRow, type Workbook } from '../spreadsheet/workbook';
import { findHeader, type Header } from './findHeader';
import { readEntryRow } from './readEntryRow';
import type { TableRow } from './tableRow';

const TOTALS_LABEL = /^\s*(skupaj|skupno|vsota|seštevek|(grand |sub)?totals?|sum)\b/i;

/** False for a totals row and for a header that is repeated further down. */
function isDataRow({ cells }: SheetRow, { columnIndexes, labels }: Header): boolean {
  const typeIndex = columnIndexes.type ?? -1;
  const typeText = String(cells[typeIndex] ?? '').trim();
  return (
    lookUpType(typeText) !== undefined ||
    (typeText !== labels[typeIndex] && !TOTALS_LABEL.test(String(cells.find(hasContent))))
  );
}

/** Imports the rows of every sheet that has all required headers. */
export async function parseWorkbook(
  { sheets, dateSystem, isDelimited, listName }: Workbook,
  context: ImportContext,
): Promise<ParsedImport> {
  const candidates = sheets.flatMap(sheet => {
    const header = findHeader(sheet.rows);
    return header ? { sheet, header } : [];
  });
  const tables = candidates.filter(({ header }) => header.missingColumns.length === 0);
  if (tables.length === 0) {
    const [missingColumns = REQUIRED_COLUMNS] = candidates
      .map(({ header }) => header.missingColumns)
      .sort((left, right) => left.length - right.length);
    throw new ImportRefusal('missingColumns', missingColumns.join(', '));
  }
  const [duplicateLabel] = tables.flatMap(({ header }) => header.duplicateLabels);
  if (duplicateLabel) {
    throw new ImportRefusal('duplicateColumn', duplicateLabel);
  }

  const rows = tables.flatMap(({ sheet, header }) => {
    const sheetName = tables.length > 1 ? sheet.name : undefined;
    return sheet.rows
      .filter(row => row.rowNumber > header.rowNumber && isDataRow(row, header))
      .map(({ rowNumber, cells }): TableRow => ({
        rowNumber,
        sheetName,
        cells,
        header,
        dateSystem,
      }));
  });
  const resolveSpecies = createSpeciesResolver(context);

  function readRow(row: TableRow): EntryCandidate {
    if (isDelimited && row.cells.slice(row.header.labels.length).some(hasContent)) {
      throw new RowRejection('extraValues');
    }
    return readEntryRow(row, resolveSpecies);
  }

  return {
    ...(await convertRows(rows, readRow, context)),
    listName,
    ignoredColumns: [...new Set(tables.flatMap(({ header }) => header.ignoredLabels))],
    ignoredSheets: sheets
      .filter(sheet => sheet.rows.length > 0 && !tables.some(table => table.sheet === sheet))
      .map(sheet => sheet.name),
  };
}

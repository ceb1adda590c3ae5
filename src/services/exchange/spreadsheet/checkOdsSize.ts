import { ImportRefusal } from '../import/importErrors';
import { MAX_SHEET_ROW_COUNT, MAX_XML_ELEMENT_COUNT } from '../limits';

const ROW_REPEAT = /^[^<>]*number-rows-repeated=["'](\d+)/;
const COLUMN_REPEAT = /^[^<>]*number-columns-repeated=["'](\d+)/;
const CELL_CONTENT = /value-type=|<text:p/;

/** Counts the filled rows and cells of an .ods file, which stores equal neighbours only once. */
export function checkOdsSize(contentMarkup: string): void {
  let rowCount = 0;
  let cellCount = 0;
  for (const rowMarkup of contentMarkup.split('<table:table-row').slice(1)) {
    const rowCellCount = rowMarkup
      .split('<table:table-cell')
      .filter(cellMarkup => CELL_CONTENT.test(cellMarkup))
      .reduce((sum, cellMarkup) => sum + Number(COLUMN_REPEAT.exec(cellMarkup)?.[1] ?? 1), 0);
    const repeatCount = rowCellCount > 0 ? Number(ROW_REPEAT.exec(rowMarkup)?.[1] ?? 1) : 0;
    rowCount += repeatCount;
    cellCount += repeatCount * rowCellCount;
  }
  if (rowCount > MAX_SHEET_ROW_COUNT) {
    throw new ImportRefusal('tooManyRows');
  }
  if (cellCount > MAX_XML_ELEMENT_COUNT) {
    throw new ImportRefusal('tooComplex');
  }
}

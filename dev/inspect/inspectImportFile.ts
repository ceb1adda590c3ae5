import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { REFERENCE_CONTENT } from '../../src/data/referenceContent';
import { createI18n } from '../../src/i18n';
import { convertWgsToGk } from '../../src/services/coordinates/gkConversion';
import {
  describeRefusal,
  describeRowProblem,
} from '../../src/services/exchange/import/describeProblems';
import { ImportRefusal } from '../../src/services/exchange/import/importErrors';
import { parseImportFile } from '../../src/services/exchange/import/parseImportFile';
import { MAX_FILE_BYTES } from '../../src/services/exchange/limits';

export async function inspectImportFile(filePath: string): Promise<object> {
  const { t } = createI18n('en');
  // One byte past the limit is enough for the importer to refuse the file.
  const bytes = new Uint8Array(await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES })));
  try {
    const { entries, skippedRows } = await parseImportFile(bytes, {
      referenceContent: REFERENCE_CONTENT,
      now: new Date(),
      t,
      reportProgress: () => {},
    });
    return {
      entries: entries.map(entry => ({
        ...entry,
        ...(convertWgsToGk(entry) ?? { gkE: null, gkN: null }),
      })),
      skippedRows: skippedRows.map(row => ({
        rowNumber: row.rowNumber,
        sheetName: row.sheetName,
        reason: describeRowProblem(row, t),
      })),
    };
  } catch (error) {
    throw error instanceof ImportRefusal ? new Error(describeRefusal(error, t)) : error;
  }
}

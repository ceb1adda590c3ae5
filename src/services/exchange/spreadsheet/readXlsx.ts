import type { Archive } from '../import/openArchive';
import { mapInChunks, scaleProgress, type ReportProgress } from '../progress';
import { readXlsxRows } from './readXlsxRows';
import { LIST_NAME_PROPERTY, type Sheet, type Workbook } from './workbook';
import {
  decodeText,
  getAttribute,
  listStartTags,
  readMarkup,
  readRichText,
  splitAtTags,
} from './xlsxMarkup';

export const WORKBOOK_PATH = 'xl/workbook.xml';

const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const CUSTOM_PROPERTIES_PATH = 'docProps/custom.xml';
const LIST_NAME = new RegExp(`name="${LIST_NAME_PROPERTY}"[^<>]*>\\s*<[^<>]*>([^<]*)`);
const STRINGS_PROGRESS_SHARE = 0.2;

/** Maps each relationship id of the given type to the path of its part. */
function getPartPaths(relationshipsMarkup: string, type: string): Map<string, string> {
  return new Map(
    listStartTags(relationshipsMarkup, 'Relationship')
      .filter(tag => getAttribute(tag, 'Type').endsWith(`/${type}`))
      .map(tag => {
        const target = getAttribute(tag, 'Target');
        return [getAttribute(tag, 'Id'), target.startsWith('/') ? target.slice(1) : `xl/${target}`];
      }),
  );
}

function readListName(archive: Archive): string | undefined {
  const hasProperties = archive.paths.includes(CUSTOM_PROPERTIES_PATH);
  const match = hasProperties && LIST_NAME.exec(readMarkup(archive, CUSTOM_PROPERTIES_PATH));
  return match ? decodeText(match[1]) : undefined;
}

/**
 * Reads only the cell values of an .xlsx file. xlsx's `read` blocks the JS thread for the whole
 * workbook, so it can neither report progress nor refuse an oversized sheet early.
 */
export async function readXlsx(
  archive: Archive,
  reportProgress: ReportProgress,
): Promise<Workbook> {
  const workbookMarkup = readMarkup(archive, WORKBOOK_PATH);
  const relationshipsMarkup = readMarkup(archive, RELATIONSHIPS_PATH);
  const [stringsPath] = getPartPaths(relationshipsMarkup, 'sharedStrings').values();
  const sharedStrings = await mapInChunks(
    archive.paths.includes(stringsPath) ? splitAtTags(readMarkup(archive, stringsPath), 'si') : [],
    readRichText,
    scaleProgress(reportProgress, 0, STRINGS_PROGRESS_SHARE),
  );

  const sheetPaths = getPartPaths(relationshipsMarkup, 'worksheet');
  const sheetNamesByPath = new Map(
    listStartTags(workbookMarkup, 'sheet').map(tag => [
      sheetPaths.get(getAttribute(tag, 'id')),
      getAttribute(tag, 'name'),
    ]),
  );
  const reportSheetsProgress = scaleProgress(reportProgress, STRINGS_PROGRESS_SHARE, 1);
  const sheets: Sheet[] = [];
  for (const [path, name] of sheetNamesByPath) {
    // A chart sheet has no worksheet part.
    if (path) {
      const rows = await readXlsxRows(readMarkup(archive, path), sharedStrings, fraction =>
        reportSheetsProgress((sheets.length + fraction) / sheetNamesByPath.size),
      );
      sheets.push({ name, rows });
    }
  }

  const [propertiesTag = ''] = listStartTags(workbookMarkup, 'workbookPr');
  const is1904 = ['1', 'true'].includes(getAttribute(propertiesTag, 'date1904'));
  return { sheets, dateSystem: is1904 ? 1904 : 1900, listName: readListName(archive) };
}

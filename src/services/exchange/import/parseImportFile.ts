import { isManifestPath } from '../../backup/archivePaths';
import { MAX_FILE_BYTES } from '../limits';
import { scaleProgress } from '../progress';
import { readCsv } from '../spreadsheet/readCsv';
import { readXlsx, WORKBOOK_PATH } from '../spreadsheet/readXlsx';
import { parseWorkbook } from '../table/parseWorkbook';
import { convertToByteString, decodeUtf8 } from './decodeUtf8';
import { READING_PROGRESS_SHARE } from './convertRows';
import { ImportRefusal } from './importErrors';
import type { ImportContext, ParsedImport } from './importTypes';
import { openArchive } from './openArchive';
import { parseJson } from './parseJson';

const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const UTF16_BYTE_ORDER_MARK = /^(\xff\xfe|\xfe\xff)/;

async function parseXml(xml: string, context: ImportContext): Promise<ParsedImport> {
  const { parseWaypointFile } = await import('../waypoints/parseWaypointFile');
  return parseWaypointFile(xml, context);
}

async function parseArchive(bytes: Uint8Array, context: ImportContext): Promise<ParsedImport> {
  const archive = openArchive(bytes);
  if (archive.paths.some(isManifestPath)) {
    throw new ImportRefusal('backupArchive');
  }
  if (archive.paths.includes(WORKBOOK_PATH)) {
    const reportProgress = scaleProgress(context.reportProgress, 0, READING_PROGRESS_SHARE);
    return parseWorkbook(await readXlsx(archive, reportProgress), context);
  }
  if (archive.paths.includes('content.xml')) {
    const { readOds } = await import('../spreadsheet/readOtherWorkbooks');
    return parseWorkbook(readOds(archive), context);
  }
  const kmlPaths = archive.paths.filter(path => /\.kml$/i.test(path));
  const kmlPath = kmlPaths.find(path => !path.includes('/')) ?? kmlPaths[0];
  if (!kmlPath) {
    throw new ImportRefusal('unknownFormat');
  }
  return parseXml(decodeUtf8(convertToByteString(archive.readFile(kmlPath))), context);
}

async function parseContent(bytes: Uint8Array, context: ImportContext): Promise<ParsedImport> {
  const leadingBytes = convertToByteString(bytes.subarray(0, 512));
  if (leadingBytes.startsWith(ZIP_SIGNATURE)) {
    return parseArchive(bytes, context);
  }
  if (leadingBytes.startsWith(COMPOUND_FILE_SIGNATURE)) {
    const { readXls } = await import('../spreadsheet/readOtherWorkbooks');
    return parseWorkbook(readXls(bytes), context);
  }
  const isBinary = leadingBytes.includes('\0') && !UTF16_BYTE_ORDER_MARK.test(leadingBytes);
  if (isBinary || leadingBytes.startsWith('%PDF')) {
    throw new ImportRefusal('unknownFormat');
  }
  const text = decodeUtf8(convertToByteString(bytes));
  const trimmedText = text.trim();
  switch (trimmedText.charAt(0)) {
    case '':
      throw new ImportRefusal('noEntries');
    case '{':
    case '[':
      return parseJson(trimmedText, context);
    case '<':
      return parseXml(trimmedText, context);
    default:
      return parseWorkbook(readCsv(text), context);
  }
}

/**
 * Recognises the format by content and validates every row. Rejects with an `ImportRefusal`, or
 * with the rejection of `context.reportProgress`.
 */
export async function parseImportFile(
  bytes: Uint8Array,
  context: ImportContext,
): Promise<ParsedImport> {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ImportRefusal('fileTooLarge');
  }
  const parsedImport = await parseContent(bytes, context);
  if (parsedImport.entries.length + parsedImport.skippedRows.length === 0) {
    throw new ImportRefusal('noEntries');
  }
  return parsedImport;
}

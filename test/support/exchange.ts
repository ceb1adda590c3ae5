import { utils, write, type BookType, type WorkSheet } from 'xlsx';
import { REFERENCE_CONTENT } from '../../src/data/referenceContent';
import { createI18n } from '../../src/i18n';
import type { PickedDocument } from '../../src/platform/exchange';
import type { FileSystem } from '../../src/platform/storage';
import { parseImportFile } from '../../src/services/exchange/import/parseImportFile';

export const IMPORT_CONTEXT = {
  referenceContent: REFERENCE_CONTENT,
  now: new Date('2027-12-31T12:00:00Z'),
  t: createI18n('en').t,
  reportProgress: () => {},
};

const VALID_ROW = {
  title: 'Pri potoku',
  type: 'harvest',
  species: 'Roe deer',
  date: '7. 1. 2027 6:30',
  lat: 45.92483,
  lon: 14.9012,
  gkE: null,
  gkN: null,
  description: 'Čez žago',
};

function encodeContent(content: Uint8Array | string) {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function parseFile(content: Uint8Array | string) {
  return parseImportFile(encodeContent(content), IMPORT_CONTEXT);
}

/** A header row and one data row for each item of `overrides`. */
export function buildTable(...overrides: object[]): unknown[][] {
  const records: Record<string, unknown>[] = overrides.map(fields => ({ ...VALID_ROW, ...fields }));
  const headers = [...new Set(records.flatMap(Object.keys))];
  return [headers, ...records.map(record => headers.map(header => record[header]))];
}

export function buildWorkbook(
  sheets: Record<string, unknown[][] | WorkSheet>,
  { bookType = 'xlsx' as BookType, date1904 = false } = {},
) {
  const workbook = utils.book_new();
  workbook.Workbook = { WBProps: { date1904 } };
  for (const [name, sheet] of Object.entries(sheets)) {
    utils.book_append_sheet(
      workbook,
      Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet,
      name,
    );
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType, bookSST: true }));
}

export function buildJsonFile(name: string, entries: unknown[]) {
  return JSON.stringify({ version: 1, list: { name }, entries });
}

export function createPickedDocument(
  fileSystem: FileSystem,
  name: string,
  content: Uint8Array | string,
): PickedDocument {
  const bytes = encodeContent(content);
  return {
    name,
    sizeBytes: bytes.length,
    async copyToCache() {
      const path = `${fileSystem.cacheDirectory}/picked/document`;
      await fileSystem.writeBytes(path, bytes);
      return path;
    },
  };
}

import { fromByteArray, toByteArray } from 'base64-js';
import { REFERENCE_CONTENT } from '../../../src/data/referenceContent';
import { createI18n } from '../../../src/i18n';
import { buildEntry } from '../../../src/services/entries/buildEntry';
import { EXPORT_FORMATS } from '../../../src/services/exchange/export/exportTypes';
import { writeParts } from '../../../src/services/exchange/export/writeParts';
import { parseImportFile } from '../../../src/services/exchange/import/parseImportFile';
import type { EntryContent } from '../../../src/types/entry';

interface Input {
  contents: EntryContent[];
  /** Base64 file contents by name. */
  files: Record<string, string>;
}

/** Exports `contents` in every format, then imports those exports and `files`. */
export default async function runExchange({ contents, files }: Input) {
  const context = {
    referenceContent: REFERENCE_CONTENT,
    language: 'sl' as const,
    now: new Date('2027-01-08T12:00:00Z'),
    t: createI18n('sl').t,
    reportProgress() {},
  };
  const entries = contents.map(content => ({
    ...buildEntry(content, { listId: 'list' }, context.now),
    media: [],
    ground: null,
    groundCode: null,
  }));

  const exportedFiles: Record<string, string> = {};
  for (const format of EXPORT_FORMATS) {
    const [bytes] = await writeParts({ list: { name: 'Preže' }, entries }, format, context);
    exportedFiles[format] = fromByteArray(bytes);
  }
  const imports: Record<string, unknown> = {};
  for (const [name, base64] of Object.entries({ ...exportedFiles, ...files })) {
    imports[name] = await parseImportFile(toByteArray(base64), context).catch(String);
  }
  return { exportedFiles, imports };
}

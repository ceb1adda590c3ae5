import type { TFunction } from 'i18next';
import type { PickedDocument } from '../../../platform/exchange';
import type { PlatformServices } from '../../../platform/PlatformServices';
import type { FileSystem } from '../../../platform/storage';
import type { List } from '../../../types/entry';
import { isWithinBounds, SLOVENIA_BOUNDS } from '../../coordinates/coordinateRanges';
import { buildEntry } from '../../entries/buildEntry';
import { buildEntryUpserts } from '../../entries/entryRows';
import { buildList, buildListUpserts, MAX_LIST_NAME_LENGTH } from '../../lists/listRepository';
import { MAX_FILE_BYTES } from '../limits';
import { flatMapChunks, scaleProgress, type ReportProgress } from '../progress';
import { truncateText } from '../text';
import { ImportRefusal } from './importErrors';
import type { ParsedImport } from './importTypes';
import { parseImportFile } from './parseImportFile';

const PARSING_PROGRESS_SHARE = 0.6;

export interface ImportResult extends Omit<ParsedImport, 'listName' | 'entries'> {
  /** Null when every row was skipped. */
  list: List | null;
  entryCount: number;
  /** Imported entries outside `SLOVENIA_BOUNDS`, which may have a mistyped position. */
  abroadEntryCount: number;
}

async function readDocument(fileSystem: FileSystem, document: PickedDocument): Promise<Uint8Array> {
  // A backup can have gigabytes, so an oversized file is judged by its name, without being read.
  const oversizeReason = /^zalaz-backup|\.zip$/i.test(document.name)
    ? 'backupArchive'
    : 'fileTooLarge';
  if ((document.sizeBytes ?? 0) > MAX_FILE_BYTES) {
    throw new ImportRefusal(oversizeReason);
  }
  const path = await document.copyToCache();
  try {
    // A document provider may report no size, or a wrong one.
    if (((await fileSystem.getFileInfo(path))?.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new ImportRefusal(oversizeReason);
    }
    return await fileSystem.readBytes(path);
  } finally {
    await fileSystem.deletePath(path);
  }
}

function buildListName(listName: string | undefined, fileName: string, t: TFunction): string {
  const baseName =
    listName?.trim() || fileName.replace(/\.[a-z]{3,4}$/i, '').trim() || t('exchange.unnamedList');
  const suffix = ` ${t('exchange.importedSuffix')}`;
  return truncateText(baseName.replace(/\s+/g, ' '), MAX_LIST_NAME_LENGTH - suffix.length) + suffix;
}

/**
 * Stores the valid rows of `document` as a new list, in one batch. `reportProgress` receives 1 just
 * before the batch starts, which is the last chance to cancel.
 */
export async function importDocument(
  platform: Pick<PlatformServices, 'database' | 'fileSystem' | 'clock' | 'referenceContent'>,
  document: PickedDocument,
  { t, reportProgress }: { t: TFunction; reportProgress: ReportProgress },
): Promise<ImportResult> {
  const now = platform.clock.now();
  const bytes = await readDocument(platform.fileSystem, document);
  const { listName, entries, ...omissions } = await parseImportFile(bytes, {
    referenceContent: platform.referenceContent,
    now,
    t,
    reportProgress: scaleProgress(reportProgress, 0, PARSING_PROGRESS_SHARE),
  });
  if (entries.length === 0) {
    return { list: null, entryCount: 0, abroadEntryCount: 0, ...omissions };
  }
  const list = buildList(buildListName(listName, document.name, t), now);
  const entryUpserts = await flatMapChunks(
    entries,
    chunk => buildEntryUpserts(chunk.map(content => buildEntry(content, { listId: list.id }, now))),
    scaleProgress(reportProgress, PARSING_PROGRESS_SHARE, 1),
  );
  await reportProgress(1);
  await platform.database.executeBatch([...buildListUpserts([list]), ...entryUpserts]);
  const abroadEntryCount = entries.filter(entry => !isWithinBounds(entry, SLOVENIA_BOUNDS)).length;
  return { list, entryCount: entries.length, abroadEntryCount, ...omissions };
}

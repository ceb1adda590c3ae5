import type { PlatformServices } from '../../../platform/PlatformServices';
import type { Database } from '../../../platform/storage';
import type { Entry, Media } from '../../../types/entry';
import { loadGroundIndex } from '../../grounds/loadGroundIndex';
import { mapInChunks, type ReportProgress } from '../progress';
import type { ExportedEntry } from './exportTypes';

async function getMediaFileNames(database: Database): Promise<Map<string, string[]>> {
  const rows = await database.executeQuery<Pick<Media, 'entryId' | 'localPath'>>(
    'SELECT entryId, localPath FROM media ORDER BY entryId, takenAt',
  );
  const fileNamesByEntryId = new Map<string, string[]>();
  for (const { entryId, localPath } of rows) {
    const fileName = localPath.slice(localPath.lastIndexOf('/') + 1);
    fileNamesByEntryId.set(entryId, [...(fileNamesByEntryId.get(entryId) ?? []), fileName]);
  }
  return fileNamesByEntryId;
}

/** Adds each entry's media file names and hunting ground, and removes its group code. */
export async function buildExportedEntries(
  { database, groundDataSource }: Pick<PlatformServices, 'database' | 'groundDataSource'>,
  entries: readonly Entry[],
  reportProgress: ReportProgress,
): Promise<ExportedEntry[]> {
  const mediaFileNames = await getMediaFileNames(database);
  // A build without boundary data still exports, with the ground left empty.
  const groundIndex = await loadGroundIndex(groundDataSource).catch(() => null);
  return mapInChunks(
    entries,
    entry => {
      const ground = groundIndex?.findGroundAtPoint(entry);
      return {
        ...entry,
        groupCode: undefined,
        media: mediaFileNames.get(entry.id) ?? [],
        ground: ground?.name ?? null,
        groundCode: ground?.groundCode ?? null,
      };
    },
    reportProgress,
  );
}

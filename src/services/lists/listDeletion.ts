import type { Database } from '../../platform/storage';
import type { Media } from '../../types/entry';
import {
  buildFileDeletionInserts,
  purgePendingFiles,
  type StorageServices,
} from '../entries/fileDeletions';

const LIST_MEDIA_SQL =
  'FROM media WHERE EXISTS (SELECT 1 FROM entries WHERE entries.id = media.entryId AND listId = ?)';

interface ListContentCounts {
  entryCount: number;
  photoCount: number;
  videoCount: number;
}

export async function countListContents(
  database: Database,
  listId: string,
): Promise<ListContentCounts> {
  const [counts] = await database.executeQuery<ListContentCounts>(
    `SELECT (SELECT COUNT(*) FROM entries WHERE listId = ?) AS entryCount,
      (SELECT COUNT(*) ${LIST_MEDIA_SQL} AND kind = 'photo') AS photoCount,
      (SELECT COUNT(*) ${LIST_MEDIA_SQL} AND kind = 'video') AS videoCount`,
    [listId, listId, listId],
  );
  return counts;
}

/** Deletes the list with its entries, their media rows and the media files. */
export async function deleteList(storage: StorageServices, listId: string): Promise<void> {
  const parameters = [listId];
  const media = await storage.database.executeQuery<Pick<Media, 'localPath'>>(
    `SELECT localPath ${LIST_MEDIA_SQL}`,
    parameters,
  );
  const localPaths = media.map(({ localPath }) => localPath);
  await storage.database.executeBatch([
    { sql: `DELETE ${LIST_MEDIA_SQL}`, parameters },
    { sql: 'DELETE FROM entries WHERE listId = ?', parameters },
    { sql: 'DELETE FROM lists WHERE id = ?', parameters },
    ...buildFileDeletionInserts(localPaths),
  ]);
  await purgePendingFiles(storage, localPaths);
}

import type { Database } from '../../platform/storage';
import type { Entry, Media } from '../../types/entry';
import { createTaskQueue } from '../common/taskQueue';
import { buildMediaUpserts, getEntryMedia } from '../media/mediaRepository';
import { getEntry } from './entryRepository';
import { buildEntryUpserts } from './entryRows';
import { buildFileDeletionInserts, buildFileDequeueStatement } from './fileDeletions';

export interface DeletedEntry {
  entry: Entry;
  media: Media[];
  localPaths: string[];
}

// Concurrent deletions of one entry would both offer Undo, and the first to expire purges the files.
const enqueueDeletion = createTaskQueue();

/**
 * Deletes the rows and queues the media files, which remain until `purgePendingFiles`. Resolves to
 * the argument for `restoreEntry`, or to null when the entry does not exist.
 */
export function deleteEntry(database: Database, entryId: string): Promise<DeletedEntry | null> {
  return enqueueDeletion(async () => {
    const entry = await getEntry(database, entryId);
    if (!entry) {
      return null;
    }
    const media = await getEntryMedia(database, entryId);
    const localPaths = media.map(({ localPath }) => localPath);
    await database.executeBatch([
      { sql: 'DELETE FROM media WHERE entryId = ?', parameters: [entryId] },
      { sql: 'DELETE FROM entries WHERE id = ?', parameters: [entryId] },
      ...buildFileDeletionInserts(localPaths),
    ]);
    return { entry, media, localPaths };
  });
}

export function restoreEntry(
  database: Database,
  { entry, media, localPaths }: DeletedEntry,
): Promise<void> {
  return database.executeBatch([
    ...buildEntryUpserts([entry]),
    ...buildMediaUpserts(media),
    ...localPaths.map(buildFileDequeueStatement),
  ]);
}

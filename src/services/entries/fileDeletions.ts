import type { PlatformServices } from '../../platform/PlatformServices';
import type { SqlStatement } from '../../platform/storage';
import { createTaskQueue } from '../common/taskQueue';
import { buildUpsertStatements } from '../storage/sqlStatements';

export type StorageServices = Pick<PlatformServices, 'database' | 'fileSystem'>;

/** Serializes purges and restores. A task must not await `purgePendingFiles`. */
export const enqueueMediaFileTask = createTaskQueue();

/** Queues files for `purgePendingFiles`. Run in the batch that deletes their media rows. */
export function buildFileDeletionInserts(localPaths: readonly string[]): SqlStatement[] {
  return buildUpsertStatements(
    'pendingFileDeletions',
    ['localPath'],
    localPaths.map(localPath => ({ localPath })),
  );
}

export function buildFileDequeueStatement(localPath: string): SqlStatement {
  return { sql: 'DELETE FROM pendingFileDeletions WHERE localPath = ?', parameters: [localPath] };
}

async function purgeFile(
  { database, fileSystem }: StorageServices,
  localPath: string,
): Promise<void> {
  await fileSystem.deletePath(`${fileSystem.documentsDirectory}/${localPath}`);
  await database.executeBatch([buildFileDequeueStatement(localPath)]);
}

/**
 * Deletes the queued files that no media row refers to. Without `localPaths` it also deletes the
 * files of a deletion that can still be undone, so only start-up omits the argument. Never rejects:
 * after a storage failure the file stays queued, and the next start retries it.
 */
export function purgePendingFiles(
  storage: StorageServices,
  localPaths?: readonly string[],
): Promise<void> {
  const selectedPaths = localPaths && new Set(localPaths);
  return enqueueMediaFileTask(async () => {
    const queuedFiles = await storage.database
      .executeQuery<{ localPath: string }>(
        `SELECT localPath FROM pendingFileDeletions AS pending
        WHERE NOT EXISTS (SELECT 1 FROM media WHERE media.localPath = pending.localPath)`,
      )
      .catch(() => []);
    for (const { localPath } of queuedFiles) {
      if (!selectedPaths || selectedPaths.has(localPath)) {
        await purgeFile(storage, localPath).catch(() => undefined);
      }
    }
  });
}

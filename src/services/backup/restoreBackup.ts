import type { PickedDocument } from '../../platform/exchange';
import type { PlatformServices } from '../../platform/PlatformServices';
import { enqueueMediaFileTask } from '../entries/fileDeletions';
import type { ReportProgress } from '../exchange/progress';
import { isMediaPath, SETTINGS_PATH } from './archivePaths';
import { requireFreeBytes } from './backupRefusal';
import { applyBackupSettings, backupSettingsSchema } from './backupSettings';
import { openBackup, type BackupArchive } from './openBackup';
import { createProgressCounter } from './progressCounter';
import {
  findAbsentPaths,
  getStagingDirectory,
  installMediaFiles,
  stageMediaFiles,
} from './restoreMedia';
import { stageRows } from './stageRows';
import {
  countMergeChanges,
  DROP_STAGING_TABLES,
  MERGE_STAGED_ROWS,
  type MergeCounts,
} from './stagingTables';

type RestorePlatform = Pick<PlatformServices, 'database' | 'fileSystem' | 'keyValueStore'>;

/** A row is held by its staging table, its table, the indexes and the journal. */
const DATABASE_BYTES_PER_JSON_BYTE = 4;

export interface RestoreResult extends MergeCounts {
  createdAt: string;
  addedFileCount: number;
  missingFileCount: number;
  hasNotifications: boolean;
}

/** Never rejects: the next restore starts by deleting what remains. */
async function deleteStagedData({ database, fileSystem }: RestorePlatform): Promise<void> {
  await Promise.allSettled([
    database.executeBatch(DROP_STAGING_TABLES),
    fileSystem.deletePath(getStagingDirectory(fileSystem)),
  ]);
}

async function restoreArchive(
  platform: RestorePlatform,
  archive: BackupArchive,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  const { database, fileSystem, keyValueStore } = platform;
  const sumBytes = (paths: readonly string[]): number =>
    paths.reduce((total, path) => total + archive.getSizeBytes(path), 0);

  const settings = await archive.readJson(SETTINGS_PATH, backupSettingsSchema);
  const absentPaths = await findAbsentPaths(fileSystem, archive);
  const jsonBytes = sumBytes(archive.paths.filter(path => !isMediaPath(path)));
  await requireFreeBytes(
    fileSystem,
    sumBytes([...absentPaths]) + jsonBytes * DATABASE_BYTES_PER_JSON_BYTE,
  );

  const advanceProgress = createProgressCounter(sumBytes(archive.paths), reportProgress);
  await stageRows(database, archive, advanceProgress);
  const stagedPaths = await stageMediaFiles(platform, archive, absentPaths, advanceProgress);
  const mergeCounts = await countMergeChanges(database);
  await reportProgress(1);

  await installMediaFiles(platform, stagedPaths, () =>
    applyBackupSettings(keyValueStore, settings, () =>
      database.executeBatch([...MERGE_STAGED_ROWS, ...DROP_STAGING_TABLES]),
    ),
  );
  return {
    ...mergeCounts,
    createdAt: archive.manifest.createdAt,
    addedFileCount: stagedPaths.length,
    missingFileCount: archive.manifest.missingFileCount,
    hasNotifications: settings.notificationPref.enabled,
  };
}

/**
 * Merges the backup into the phone's data. When it rejects, that data is unchanged.
 * `reportProgress` receives 1 once everything is verified, which is the last chance to cancel.
 */
export async function restoreBackup(
  platform: RestorePlatform,
  document: PickedDocument,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  const { fileSystem } = platform;
  await requireFreeBytes(fileSystem, document.sizeBytes ?? 0);
  const archivePath = await document.copyToCache();
  // A queued file that the restore finds on disk must still be there when its row returns.
  return enqueueMediaFileTask(async () => {
    try {
      const archive = await openBackup(fileSystem, archivePath);
      await deleteStagedData(platform);
      return await restoreArchive(platform, archive, reportProgress);
    } finally {
      await Promise.allSettled([deleteStagedData(platform), fileSystem.deletePath(archivePath)]);
    }
  });
}

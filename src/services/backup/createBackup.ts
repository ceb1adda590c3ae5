import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';
import type { PlatformServices } from '../../platform/PlatformServices';
import { createTaskQueue } from '../common/taskQueue';
import type { ReportProgress } from '../exchange/progress';
import { getPagePath, MANIFEST_PATH, SETTINGS_PATH, TABLE_NAMES } from './archivePaths';
import { requireFreeBytes } from './backupRefusal';
import { BACKUP_FORMAT_VERSION, type Manifest } from './backupSchemas';
import { readBackupSettings } from './backupSettings';
import type { BackupInfo } from './lastBackup';
import { createProgressCounter, type AdvanceProgress } from './progressCounter';
import { forEachMediaFile, forEachRowPage } from './storedPages';
import { readChunks } from './zip/fileChunks';
import { createZipWriter } from './zip/zipWriter';

type BackupPlatform = Pick<PlatformServices, 'database' | 'fileSystem' | 'keyValueStore' | 'clock'>;

export interface Backup {
  path: string;
  info: BackupInfo;
}

/** A typical row before compression. */
const ESTIMATED_ROW_BYTES = 600;

// A cancelled backup may still be deleting its output when the next one starts.
const enqueueBackup = createTaskQueue();

async function estimateArchiveBytes(platform: BackupPlatform): Promise<number> {
  const [{ rowCount }] = await platform.database.executeQuery<{ rowCount: number }>(
    `SELECT ${TABLE_NAMES.map(name => `(SELECT COUNT(*) FROM ${name})`).join(' + ')} AS rowCount`,
  );
  let totalBytes = rowCount * ESTIMATED_ROW_BYTES;
  await forEachMediaFile(platform, file => {
    totalBytes += file?.sizeBytes ?? 0;
  });
  return totalBytes;
}

async function writeArchive(
  platform: BackupPlatform,
  archivePath: string,
  now: Date,
  advanceProgress: AdvanceProgress,
): Promise<BackupInfo> {
  const { database, fileSystem, keyValueStore } = platform;
  const writer = createZipWriter(fileSystem, archivePath, now);
  const addJsonFile = (path: string, value: unknown): Promise<void> =>
    writer.addCompressedFile(path, strToU8(JSON.stringify(value)));

  await addJsonFile(SETTINGS_PATH, await readBackupSettings(keyValueStore));

  const pageCounts = { lists: 0, entries: 0, media: 0 };
  for (const tableName of TABLE_NAMES) {
    await forEachRowPage(database, tableName, async rows => {
      pageCounts[tableName] += 1;
      await addJsonFile(getPagePath(tableName, pageCounts[tableName]), rows);
      await advanceProgress(rows.length * ESTIMATED_ROW_BYTES);
    });
  }

  let missingFileCount = 0;
  await forEachMediaFile(platform, async (file, localPath) => {
    if (!file) {
      missingFileCount += 1;
      return;
    }
    await writer.addStreamedFile(localPath, writeChunk =>
      readChunks(fileSystem, file.path, { offset: 0, length: file.sizeBytes }, async chunk => {
        await writeChunk(chunk);
        await advanceProgress(chunk.length);
      }),
    );
  });

  const createdAt = now.toISOString();
  const manifest: Manifest = {
    version: BACKUP_FORMAT_VERSION,
    createdAt,
    pageCounts,
    missingFileCount,
  };
  await addJsonFile(MANIFEST_PATH, manifest);
  return { createdAt, missingFileCount, sizeBytes: await writer.finishArchive() };
}

/** Writes the archive into the cache directory, in place of the previous one. */
export function createBackup(
  platform: BackupPlatform,
  reportProgress: ReportProgress,
): Promise<Backup> {
  const { fileSystem, clock } = platform;
  const outputDirectory = `${fileSystem.cacheDirectory}/backup`;
  return enqueueBackup(async () => {
    await fileSystem.deletePath(outputDirectory);
    const estimatedBytes = await estimateArchiveBytes(platform);
    await requireFreeBytes(fileSystem, estimatedBytes);
    const now = clock.now();
    const path = `${outputDirectory}/Zalaz-backup-${format(now, 'yyyy-MM-dd-HHmm')}.zip`;
    try {
      const advanceProgress = createProgressCounter(estimatedBytes, reportProgress);
      const info = await writeArchive(platform, path, now, advanceProgress);
      await reportProgress(1);
      return { path, info };
    } catch (error) {
      await fileSystem.deletePath(outputDirectory);
      throw error;
    }
  });
}

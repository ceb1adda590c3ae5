import type { FileSystem } from '../../platform/storage';
import {
  buildFileDeletionInserts,
  buildFileDequeueStatement,
  type StorageServices,
} from '../entries/fileDeletions';
import { isMediaPath } from './archivePaths';
import { assertIntact } from './backupRefusal';
import type { BackupArchive } from './openBackup';
import type { AdvanceProgress } from './progressCounter';
import { getStagedMediaPaths } from './stagingTables';
import { assertFileSize } from './zip/fileChunks';

export function getStagingDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/restore`;
}

/** The archive's media paths at which this phone has no file. */
export async function findAbsentPaths(
  fileSystem: FileSystem,
  archive: BackupArchive,
): Promise<Set<string>> {
  const absentPaths = new Set(archive.paths.filter(isMediaPath));
  for (const { name } of await fileSystem.listDirectory(`${fileSystem.documentsDirectory}/media`)) {
    absentPaths.delete(`media/${name}`);
  }
  return absentPaths;
}

/**
 * Verifies the file of every staged media row, and extracts those that the phone needs into the
 * staging directory. Resolves to the paths of the latter.
 */
export async function stageMediaFiles(
  { database, fileSystem }: StorageServices,
  archive: BackupArchive,
  absentPaths: ReadonlySet<string>,
  advanceProgress: AdvanceProgress,
): Promise<string[]> {
  const archivePaths = new Set(archive.paths);
  const files = await getStagedMediaPaths(database);
  const includedFiles = files.filter(({ localPath }) => archivePaths.has(localPath));
  const expectedCount = files.length - archive.manifest.missingFileCount;
  assertIntact(
    includedFiles.length >= expectedCount,
    `expected ${expectedCount} media files, found ${includedFiles.length}`,
  );

  const stagedPaths: string[] = [];
  for (const { localPath, isReferenced } of includedFiles) {
    const isNeeded = isReferenced && absentPaths.has(localPath);
    const outputPath = `${getStagingDirectory(fileSystem)}/${localPath}`;
    if (isNeeded) {
      await fileSystem.writeBytes(outputPath, new Uint8Array());
      stagedPaths.push(localPath);
    }
    await archive.readFile(localPath, async chunk => {
      if (isNeeded) {
        await fileSystem.appendBytes(outputPath, chunk);
      }
      await advanceProgress(chunk.length);
    });
    if (isNeeded) {
      await assertFileSize(fileSystem, outputPath, archive.getSizeBytes(localPath));
    }
  }
  return stagedPaths;
}

/**
 * Moves the staged files into the documents directory, then calls `commitRows`. When either fails,
 * the files are removed. They are queued for deletion first, so start-up does so after a crash.
 */
export async function installMediaFiles(
  { database, fileSystem }: StorageServices,
  localPaths: readonly string[],
  commitRows: () => Promise<void>,
): Promise<void> {
  const getTargetPath = (localPath: string): string =>
    `${fileSystem.documentsDirectory}/${localPath}`;
  await database.executeBatch(buildFileDeletionInserts(localPaths));
  try {
    for (const localPath of localPaths) {
      await fileSystem.moveFile(
        `${getStagingDirectory(fileSystem)}/${localPath}`,
        getTargetPath(localPath),
      );
    }
    await commitRows();
  } catch (error) {
    for (const localPath of localPaths) {
      await fileSystem.deletePath(getTargetPath(localPath));
    }
    await database.executeBatch(localPaths.map(buildFileDequeueStatement));
    throw error;
  }
}

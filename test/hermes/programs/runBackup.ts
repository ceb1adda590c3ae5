import { fromByteArray, toByteArray } from 'base64-js';
import type { SqlStatement } from '../../../src/platform/storage';
import { createBackup } from '../../../src/services/backup/createBackup';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { createMemoryFileSystem } from '../../fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '../../fakes/memoryKeyValueStore';

interface Input {
  /** Hermes cannot run sql.js, so the queries receive these results in order. */
  queryResults: never[][];
  /** Base64 file contents by path. */
  files: Record<string, string>;
}

/** Backs up, deletes the media files, and restores. */
export default async function runBackup({ queryResults, files }: Input) {
  const fileSystem = createMemoryFileSystem();
  const statements: SqlStatement[] = [];
  const platform = {
    fileSystem,
    keyValueStore: createMemoryKeyValueStore(),
    clock: { now: () => new Date('2027-01-15T09:00:00Z') },
    database: {
      executeQuery: async () => queryResults.shift()!,
      async executeBatch(batch: readonly SqlStatement[]) {
        statements.push(...batch);
      },
    },
  };
  for (const [path, base64] of Object.entries(files)) {
    await fileSystem.writeBytes(path, toByteArray(base64));
  }
  const backup = await createBackup(platform, () => {});
  await fileSystem.deletePath(fileSystem.documentsDirectory);
  const document = { name: 'backup.zip', sizeBytes: null, copyToCache: async () => backup.path };
  await restoreBackup(platform, document, () => {});
  return {
    statements,
    files: Object.fromEntries(
      [...fileSystem.files].map(([path, { bytes }]) => [path, fromByteArray(bytes)]),
    ),
  };
}

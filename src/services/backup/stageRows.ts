import type { Database, SqlStatement } from '../../platform/storage';
import { buildEntryUpserts } from '../entries/entryRows';
import { buildUpsertStatements } from '../storage/sqlStatements';
import { getPagePath, isMediaPath, TABLE_NAMES, type TableName } from './archivePaths';
import { assertIntact, BackupRefusal } from './backupRefusal';
import { entryRowSchema, listRowSchema, mediaRowSchema } from './backupSchemas';
import type { BackupArchive } from './openBackup';
import type { AdvanceProgress } from './progressCounter';
import { CREATE_STAGING_TABLES, STAGING_TABLES } from './stagingTables';

type ReadPage = (archive: BackupArchive, path: string) => Promise<SqlStatement[]>;

const PAGE_READERS: Record<TableName, ReadPage> = {
  async lists(archive, path) {
    const rows = await archive.readJson(path, listRowSchema.array());
    return buildUpsertStatements(STAGING_TABLES.lists, listRowSchema.keyof().options, rows);
  },
  async entries(archive, path) {
    const rows = await archive.readJson(path, entryRowSchema.array());
    return buildEntryUpserts(rows, STAGING_TABLES.entries);
  },
  async media(archive, path) {
    const rows = await archive.readJson(path, mediaRowSchema.array());
    const unsafeRow = rows.find(({ localPath }) => !isMediaPath(localPath));
    if (unsafeRow) {
      throw new BackupRefusal('unsafePath', `received localPath ${unsafeRow.localPath}`);
    }
    return buildUpsertStatements(STAGING_TABLES.media, mediaRowSchema.keyof().options, rows);
  },
};

/** Validates the archive's rows and their references while it fills the staging tables. */
export async function stageRows(
  database: Database,
  archive: BackupArchive,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  await database.executeBatch(CREATE_STAGING_TABLES);
  for (const tableName of TABLE_NAMES) {
    for (
      let pageNumber = 1;
      pageNumber <= archive.manifest.pageCounts[tableName];
      pageNumber += 1
    ) {
      const path = getPagePath(tableName, pageNumber);
      await database.executeBatch(await PAGE_READERS[tableName](archive, path));
      await advanceProgress(archive.getSizeBytes(path));
    }
  }
  const orphanRows = await database.executeQuery<{ id: string }>(
    `SELECT id FROM stagedEntries WHERE listId NOT IN (SELECT id FROM stagedLists)
      UNION ALL SELECT id FROM stagedMedia WHERE entryId NOT IN (SELECT id FROM stagedEntries)
      LIMIT 1`,
  );
  assertIntact(
    orphanRows.length === 0,
    `row ${orphanRows[0]?.id} must have its parent in the archive`,
  );
}

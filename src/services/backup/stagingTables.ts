import type { Database, SqlStatement } from '../../platform/storage';
import { TABLE_NAMES } from './archivePaths';

/** Rows enter these copies page by page, and reach the app's tables in one transaction. */
export const STAGING_TABLES = {
  lists: 'stagedLists',
  entries: 'stagedEntries',
  media: 'stagedMedia',
} as const;

export const DROP_STAGING_TABLES: readonly SqlStatement[] = TABLE_NAMES.map(tableName => ({
  sql: `DROP TABLE IF EXISTS ${STAGING_TABLES[tableName]}`,
}));

export const CREATE_STAGING_TABLES: readonly SqlStatement[] = TABLE_NAMES.flatMap(tableName => {
  const stagingTable = STAGING_TABLES[tableName];
  return [
    { sql: `CREATE TABLE ${stagingTable} AS SELECT * FROM ${tableName} WHERE 0` },
    { sql: `CREATE UNIQUE INDEX ${stagingTable}ById ON ${stagingTable} (id)` },
  ];
});

/** Adds the staged rows that are new, and replaces the stored rows that are older. */
export const MERGE_STAGED_ROWS: readonly SqlStatement[] = [
  // Media follows its entry: a photo that a newer version of the entry has removed stays removed.
  {
    sql: `INSERT OR REPLACE INTO media SELECT staged.* FROM stagedMedia AS staged
      JOIN stagedEntries ON stagedEntries.id = staged.entryId
      LEFT JOIN entries ON entries.id = staged.entryId
      LEFT JOIN media ON media.id = staged.id
      WHERE CASE WHEN media.id IS NULL
        THEN stagedEntries.updatedAt >= IFNULL(entries.updatedAt, '')
        ELSE stagedEntries.updatedAt > entries.updatedAt
          AND media.entryId = staged.entryId AND media.localPath = staged.localPath
      END`,
  },
  ...(['lists', 'entries'] as const).map(tableName => ({
    sql: `INSERT OR REPLACE INTO ${tableName} SELECT staged.* FROM ${STAGING_TABLES[tableName]} AS staged
      LEFT JOIN ${tableName} AS existing ON existing.id = staged.id
      WHERE staged.updatedAt > IFNULL(existing.updatedAt, '')`,
  })),
  { sql: 'DELETE FROM pendingFileDeletions WHERE localPath IN (SELECT localPath FROM media)' },
];

export interface MergeCounts {
  addedListCount: number;
  addedEntryCount: number;
  updatedEntryCount: number;
  /** Entries of the backup that the phone has in the same or a newer version. */
  keptEntryCount: number;
}

/** What `MERGE_STAGED_ROWS` will do. */
export async function countMergeChanges(database: Database): Promise<MergeCounts> {
  const [counts] = await database.executeQuery<MergeCounts>(
    `SELECT
      (SELECT COUNT(*) FROM stagedLists WHERE id NOT IN (SELECT id FROM lists)) AS addedListCount,
      TOTAL(existing.id IS NULL) AS addedEntryCount,
      TOTAL(staged.updatedAt > existing.updatedAt) AS updatedEntryCount,
      TOTAL(staged.updatedAt <= existing.updatedAt) AS keptEntryCount
      FROM stagedEntries AS staged LEFT JOIN entries AS existing ON existing.id = staged.id`,
  );
  return counts;
}

/** The backup's media paths. `isReferenced` is 1 when a row will refer to it after the merge. */
export function getStagedMediaPaths(
  database: Database,
): Promise<{ localPath: string; isReferenced: number }[]> {
  return database.executeQuery(
    `SELECT localPath, MAX(stagedEntries.updatedAt >= IFNULL(entries.updatedAt, '')
        OR localPath IN (SELECT localPath FROM media)) AS isReferenced
      FROM stagedMedia
      JOIN stagedEntries ON stagedEntries.id = entryId
      LEFT JOIN entries ON entries.id = entryId
      GROUP BY localPath`,
  );
}

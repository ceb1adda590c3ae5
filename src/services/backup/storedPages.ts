import type { Database, FileInfo } from '../../platform/storage';
import { convertRowToEntry, SELECT_ENTRIES_SQL, type EntryRow } from '../entries/entryRows';
import type { StorageServices } from '../entries/fileDeletions';
import type { TableName } from './archivePaths';

const PAGE_ROW_COUNT = 500;

/** Keyset pagination over the unique text column `keyColumn`. */
async function forEachPage<Row>(
  database: Database,
  selectSql: string,
  keyColumn: keyof Row & string,
  consumePage: (rows: Row[]) => Promise<void>,
): Promise<void> {
  const readPage = (previousKey: string): Promise<Row[]> =>
    database.executeQuery<Row>(
      `${selectSql} WHERE ${keyColumn} > ? ORDER BY ${keyColumn} LIMIT ${PAGE_ROW_COUNT}`,
      [previousKey],
    );
  let rows = await readPage('');
  while (rows.length > 0) {
    await consumePage(rows);
    rows = await readPage(String(rows[rows.length - 1][keyColumn]));
  }
}

export function forEachRowPage(
  database: Database,
  tableName: TableName,
  consumePage: (rows: object[]) => Promise<void>,
): Promise<void> {
  return tableName === 'entries'
    ? forEachPage<EntryRow>(database, SELECT_ENTRIES_SQL, 'id', rows =>
        consumePage(rows.map(convertRowToEntry)),
      )
    : forEachPage<{ id: string }>(database, `SELECT * FROM ${tableName}`, 'id', consumePage);
}

/** Visits each file that a media row refers to. `file` is null when it is missing on disk. */
export function forEachMediaFile(
  { database, fileSystem }: StorageServices,
  visitFile: (file: FileInfo | null, localPath: string) => Promise<void> | void,
): Promise<void> {
  return forEachPage<{ localPath: string }>(
    database,
    'SELECT DISTINCT localPath FROM media',
    'localPath',
    async rows => {
      for (const { localPath } of rows) {
        const file = await fileSystem.getFileInfo(`${fileSystem.documentsDirectory}/${localPath}`);
        await visitFile(file, localPath);
      }
    },
  );
}

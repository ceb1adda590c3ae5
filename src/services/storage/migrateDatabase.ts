import type { Database } from '../../platform/storage';
import { createTaskQueue } from '../common/taskQueue';
import { MIGRATIONS } from './migrations';

const enqueueMigration = createTaskQueue();

/** Applies all pending migrations in one transaction, so a failure leaves the database as it was. */
export function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  return enqueueMigration(() => applyMigrations(database, migrations));
}

async function applyMigrations(database: Database, migrations: typeof MIGRATIONS): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `schemaVersion must be at most ${migrations.length}, received ${schemaVersion}`,
    );
  }
  if (schemaVersion < migrations.length) {
    await database.executeBatch([
      { sql: 'CREATE TABLE IF NOT EXISTS schemaVersions (version INTEGER PRIMARY KEY)' },
      ...migrations
        .slice(schemaVersion)
        .flat()
        .map(sql => ({ sql })),
      { sql: 'INSERT INTO schemaVersions (version) VALUES (?)', parameters: [migrations.length] },
    ]);
  }
}

async function getSchemaVersion(database: Database): Promise<number> {
  const tables = await database.executeQuery(
    "SELECT name FROM sqlite_master WHERE name = 'schemaVersions'",
  );
  if (tables.length === 0) {
    return 0;
  }
  const [{ version }] = await database.executeQuery<{ version: number }>(
    'SELECT MAX(version) AS version FROM schemaVersions',
  );
  return version;
}

import initSqlJs from 'sql.js';
import type { Database } from '../../src/platform/storage';
import { migrateDatabase } from '../../src/services/storage/migrateDatabase';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';

export async function createEmptyDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return createSqlJsDatabase(new sqlJs.Database());
}

export async function createMigratedDatabase(): Promise<Database> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database);
  return database;
}

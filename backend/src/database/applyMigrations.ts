import { runner as runMigrations } from 'node-pg-migrate';
import path from 'node:path';
import { Client, type ClientConfig } from 'pg';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');
const MIGRATION_TIMEOUT_MS = 30_000;

/** Migrates the first schema of the search path. Concurrent callers wait on an advisory lock. */
export async function applyMigrations(clientConfig: ClientConfig): Promise<void> {
  const client = new Client({ ...clientConfig, query_timeout: MIGRATION_TIMEOUT_MS });
  // A lost connection also rejects the current query; an unhandled event would end the process.
  client.on('error', () => {});
  await client.connect();
  try {
    const { rows } = await client.query<{ name: string }>('SELECT current_schema() AS name');
    await runMigrations({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsSchema: rows[0].name,
      migrationsTable: 'schema_migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

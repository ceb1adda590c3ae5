import { setTimeout as sleep } from 'node:timers/promises';
import { Pool, type QueryConfig, type QueryResultRow } from 'pg';
import { HttpError } from '../http/httpError';
import { applyMigrations } from './applyMigrations';

/** Limits migrating, connecting and querying each, so that their sum is below the app's 8 s. */
const STEP_TIMEOUT_MS = 2_500;

interface Database {
  /** Rejects with status 503 when PostgreSQL fails or does not answer in time. */
  executeQuery<Row extends QueryResultRow>(query: QueryConfig): Promise<Row[]>;
  close(): Promise<void>;
}

async function rejectAfterTimeout(): Promise<never> {
  await sleep(STEP_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`migrations are still running after ${STEP_TIMEOUT_MS} ms`);
}

/** The first query that reaches PostgreSQL applies the migrations, so the server may be down now. */
export function createDatabase(connectionString: string): Database {
  const clientConfig = { connectionString, connectionTimeoutMillis: STEP_TIMEOUT_MS };
  const pool = new Pool({
    ...clientConfig,
    query_timeout: STEP_TIMEOUT_MS,
    statement_timeout: STEP_TIMEOUT_MS,
  });
  // The pool discards an idle connection that fails; an unhandled event would end the process.
  pool.on('error', () => {});
  let isMigrated = false;
  let migrationRun: Promise<void> | undefined;

  async function waitForMigrations(): Promise<void> {
    migrationRun ??= applyMigrations(clientConfig).catch((error: unknown) => {
      migrationRun = undefined;
      throw error;
    });
    await Promise.race([migrationRun, rejectAfterTimeout()]);
    isMigrated = true;
  }

  return {
    async executeQuery<Row extends QueryResultRow>(query: QueryConfig) {
      try {
        if (!isMigrated) {
          await waitForMigrations();
        }
        return (await pool.query<Row>(query)).rows;
      } catch (cause) {
        throw new HttpError(503, 'database is unavailable', { cause });
      }
    },
    close: () => pool.end(),
  };
}

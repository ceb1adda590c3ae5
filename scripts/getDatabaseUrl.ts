import { Client } from 'pg';

/** Resolves to `DATABASE_URL` after verifying that PostgreSQL accepts a connection there. */
export async function getDatabaseUrl(): Promise<string> {
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) {
    throw new Error('DATABASE_URL must be set, for example to postgres://localhost/postgres');
  }
  const client = new Client({ connectionString, connectionTimeoutMillis: 5_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL at DATABASE_URL refused the connection: ${error.message || error.code}`,
    );
  });
  await client.end();
  return connectionString;
}

import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { getDatabaseUrl } from './getDatabaseUrl';

interface TemporarySchema {
  /** `DATABASE_URL` with the schema as its search path. */
  databaseUrl: string;
  /** A connection to `databaseUrl`. */
  client: Client;
  dropSchema(): Promise<void>;
}

export async function createTemporarySchema(): Promise<TemporarySchema> {
  const schemaName = `zalaz_test_${randomBytes(8).toString('hex')}`;
  const baseUrl = await getDatabaseUrl();
  const options = encodeURIComponent(`-c search_path=${schemaName}`);
  const databaseUrl = `${baseUrl}${baseUrl.includes('?') ? '&' : '?'}options=${options}`;
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`CREATE SCHEMA ${schemaName}`);
  return {
    databaseUrl,
    client,
    async dropSchema() {
      await client.query(`DROP SCHEMA ${schemaName} CASCADE`).finally(() => client.end());
    },
  };
}

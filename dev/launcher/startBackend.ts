import { buildApp } from '../../backend/src/app';
import { parseHttpConfig } from '../../backend/src/config';
import { createPostgresGroupStore } from '../../backend/src/modules/groups/postgresGroupStore';
import type { ProviderConfig } from '../../backend/src/providers/providerConfig';
import { createMemoryGroupStore } from '../../test/fakes/memoryGroupStore';
import { listenOnLoopback, type RunningServer } from './runningServer';

export async function startBackend(providerConfig: ProviderConfig): Promise<RunningServer> {
  const databaseUrl = process.env.DATABASE_URL;
  console.log(
    `Group points: ${databaseUrl ? 'PostgreSQL at DATABASE_URL' : 'in-memory store (set DATABASE_URL to use PostgreSQL)'}`,
  );
  const app = await buildApp({
    ...parseHttpConfig(process.env),
    groupStore: databaseUrl ? createPostgresGroupStore(databaseUrl) : createMemoryGroupStore(),
    providerConfig,
    log: { level: 'warn' },
  });
  return listenOnLoopback(app, Number(process.env.PORT ?? 3000));
}

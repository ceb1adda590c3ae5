import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { parseConfig } from './config';
import { createPostgresGroupStore } from './modules/groups/postgresGroupStore';
import { createLiveProviderConfig } from './providers/providerConfig';

/** Below the 10 s after which `docker stop` kills the process. */
const SHUTDOWN_TIMEOUT_MS = 9_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const app = await buildApp({
    ...config.http,
    groupStore: createPostgresGroupStore(config.databaseUrl),
    providerConfig: createLiveProviderConfig(config.providerContact),
    log: { level: config.logLevel },
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'shutting down');
    // A keep-alive connection would otherwise stay open after its running request has finished.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await app.close();
  });
  await app.listen({ host: config.host, port: config.port });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

import type { FastifyInstance } from 'fastify';
import type { GroupStore } from './groupStore';

const EXPIRY_INTERVAL_MS = 30_000;

/** Deletes expired points at start, which also migrates the database, and then periodically. */
export function registerExpiryJob(app: FastifyInstance, store: GroupStore): void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function deleteExpiredPoints(): Promise<void> {
    return store
      .deleteExpiredPoints()
      .catch((err: unknown) => app.log.warn({ err }, 'expiry job could not reach the database'));
  }

  app.addHook('onReady', async () => {
    await deleteExpiredPoints();
    timer = setInterval(deleteExpiredPoints, EXPIRY_INTERVAL_MS);
  });
  app.addHook('preClose', async () => clearInterval(timer));
}

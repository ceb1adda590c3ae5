import type { FastifyInstance } from 'fastify';

export const LOOPBACK_HOST = '127.0.0.1';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export async function listenOnLoopback(
  server: FastifyInstance,
  port: number,
): Promise<RunningServer> {
  return { url: await server.listen({ host: LOOPBACK_HOST, port }), close: () => server.close() };
}

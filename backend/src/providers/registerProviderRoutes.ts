import type { FastifyInstance } from 'fastify';
import type { ProviderConfig } from './providerConfig';

// PENDING(weather)
export async function registerProviderRoutes(
  _app: FastifyInstance,
  _options: { config: ProviderConfig },
): Promise<void> {}

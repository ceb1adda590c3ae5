import createFastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ProviderConfig } from './providers/providerConfig';
import { registerProviderRoutes } from './providers/registerProviderRoutes';

export async function buildApp(options: {
  providerConfig: ProviderConfig;
}): Promise<FastifyInstance> {
  const app = createFastify();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.get('/health', () => ({ status: 'ok' }));
  await app.register(registerProviderRoutes, { config: options.providerConfig });
  return app;
}

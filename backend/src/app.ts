import rateLimit from '@fastify/rate-limit';
import createFastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { handleError } from './http/errorHandler';
import { HttpError } from './http/httpError';
import { buildLoggerOptions, type LogOptions } from './http/logging';
import { registerOpenApi } from './http/registerOpenApi';
import type { CodeLimits } from './modules/groups/codeLimiter';
import { registerExpiryJob } from './modules/groups/expiryJob';
import type { GroupStore } from './modules/groups/groupStore';
import { registerGroupRoutes } from './modules/groups/routes';
import type { ProviderConfig } from './providers/providerConfig';
import { registerProviderRoutes } from './providers/registerProviderRoutes';

const MAX_BODY_BYTES = 8_192;
const REQUEST_TIMEOUT_MS = 10_000;
/** The app does not read them, and they would be sent with every poll. */
const NO_QUOTA_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** Each limit applies per client address and process. */
export interface RateLimits extends CodeLimits {
  maxRequestsPerMinute: number;
}

export interface AppOptions {
  /** Closed together with the app. */
  groupStore: GroupStore;
  providerConfig: ProviderConfig;
  rateLimits?: Partial<RateLimits>;
  /** The addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
  /** Nothing is logged without it. */
  log?: LogOptions;
}

export async function buildApp({
  groupStore,
  providerConfig,
  // 200 phones behind one carrier address poll 2,400 times a minute.
  rateLimits: { maxRequestsPerMinute = 6_000, maxCodeCount = 100, codeWindowSeconds = 600 } = {},
  trustedProxies,
  log,
}: AppOptions): Promise<FastifyInstance> {
  const app = createFastify({
    logger: log && buildLoggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // An overlong parameter must reach its schema, whose error names the field.
    routerOptions: { maxParamLength: MAX_BODY_BYTES },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'no route matches the method and path');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const level = statusCode < 400 ? 'debug' : 'info';
    request.log[level]({ req: request, statusCode, durationMs: elapsedTime }, 'request completed');
    done();
  });
  app.addHook('onClose', () => groupStore.close());
  registerExpiryJob(app, groupStore);

  await registerOpenApi(app);
  app.get('/health/live', () => ({ status: 'ok' }));
  app.get('/health', async () => {
    await groupStore.checkAvailability();
    return { status: 'ok' };
  });
  const rateLimitOptions = { max: maxRequestsPerMinute, addHeadersOnExceeding: NO_QUOTA_HEADERS };
  // The scopes count requests separately, so that radar downloads cannot block polling.
  await app.register(async scope => {
    await scope.register(rateLimit, rateLimitOptions);
    await scope.register(registerGroupRoutes, {
      groupStore,
      codeLimits: { maxCodeCount, codeWindowSeconds },
    });
  });
  await app.register(async scope => {
    await scope.register(rateLimit, rateLimitOptions);
    await scope.register(registerProviderRoutes, { config: providerConfig });
  });
  return app;
}

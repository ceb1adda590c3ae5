import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, preHandlerHookHandler } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  groupParamsSchema,
  groupPointSchema,
  joinRequestSchema,
  joinResponseSchema,
  memberParamsSchema,
  pointListSchema,
  removalQuerySchema,
  shareRequestSchema,
} from '../../../../contracts/groups';
import { errorResponseSchema } from '../../http/errorHandler';
import { HttpError } from '../../http/httpError';
import { createCodeLimiter, type CodeLimits } from './codeLimiter';
import type { GroupStore } from './groupStore';
import { joinGroup, removePoint, sharePoint } from './service';

const ERROR_RESPONSES = { '4xx': errorResponseSchema, 503: errorResponseSchema };

type GroupParams = z.infer<typeof groupParamsSchema>;

/** The hook runs after validation, when `code` is in its normalized form. */
function createCodeLimitHook(codeLimits: CodeLimits): preHandlerHookHandler {
  const recordCodeUse = createCodeLimiter(codeLimits);
  return (request, reply, done) => {
    const { code } = request.params as GroupParams;
    const retryAfterSeconds = recordCodeUse(normalizeIP(request.ip), code, Date.now());
    if (retryAfterSeconds) {
      void reply.header('retry-after', retryAfterSeconds);
      throw new HttpError(429, 'code: too many different codes from this address');
    }
    done();
  };
}

export async function registerGroupRoutes(
  app: FastifyInstance,
  { groupStore, codeLimits }: { groupStore: GroupStore; codeLimits: CodeLimits },
): Promise<void> {
  const typedApp = app.withTypeProvider<ZodTypeProvider>();
  app.addHook('preHandler', createCodeLimitHook(codeLimits));

  typedApp.post('/groups/:code/join', {
    schema: {
      summary: 'Obtain a member id',
      params: groupParamsSchema,
      body: joinRequestSchema,
      response: { 200: joinResponseSchema, ...ERROR_RESPONSES },
    },
    handler: ({ params }) => joinGroup(groupStore, params.code),
  });

  typedApp.put('/groups/:code/points/:memberId', {
    schema: {
      summary: 'Replace the member’s point with one that expires in 60 minutes',
      params: memberParamsSchema,
      body: shareRequestSchema,
      response: { 200: groupPointSchema, ...ERROR_RESPONSES },
    },
    handler: ({ params, body }) => sharePoint(groupStore, params, body),
  });

  typedApp.delete('/groups/:code/points/:memberId', {
    schema: {
      summary: 'Remove the member’s point, if there is one',
      params: memberParamsSchema,
      querystring: removalQuerySchema,
      response: { 204: z.undefined(), ...ERROR_RESPONSES },
    },
    async handler({ params, query }, reply) {
      await removePoint(groupStore, params, query.sequenceNumber);
      return reply.code(204).send();
    },
  });

  // Fastify sends a JSON string as it is, so the response schema only documents this route.
  app.get<{ Params: GroupParams }>('/groups/:code/points', {
    schema: {
      summary: 'List the unexpired points',
      params: groupParamsSchema,
      response: { 200: pointListSchema, ...ERROR_RESPONSES },
    },
    handler({ params }, reply) {
      void reply.type('application/json; charset=utf-8');
      return groupStore.getPointListJson(params.code);
    },
  });
}

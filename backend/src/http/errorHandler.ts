import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { HttpError } from './httpError';

export const errorResponseSchema = z.object({
  statusCode: z.number(),
  error: z.string(),
  message: z.string(),
  field: z.string().optional().describe('The first invalid field of the request.'),
});

function describeError(error: FastifyError): Omit<z.infer<typeof errorResponseSchema>, 'error'> {
  const { statusCode = 500, validation, validationContext } = error;
  if (validation) {
    const fields = validation.map(issue => issue.instancePath.slice(1) || validationContext);
    const messages = validation.map((issue, index) => `${fields[index]}: ${issue.message}`);
    return { statusCode: 400, message: messages.join('; '), field: fields[0] };
  }
  return statusCode < 500 || error instanceof HttpError
    ? { statusCode, message: error.message }
    : { statusCode: 500, message: 'request failed unexpectedly' };
}

/** Answers every failed request. The message of an unexpected error never reaches the client. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, ...description } = describeError(error);
  if (statusCode >= 500) {
    request.log.error({ req: request, err: error }, description.message);
  }
  void reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ statusCode, error: STATUS_CODES[statusCode], ...description });
}

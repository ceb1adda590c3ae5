import type { FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  cause?: SerializedError;
};

/** Logs the error code in place of the message, in which a library may quote request data. */
function serializeError(error: Error & { code?: string }): SerializedError {
  return {
    type: error.name,
    message: error.code ?? '',
    stack: error.stack?.replace(error.message, '') ?? '',
    ...(error.cause instanceof Error && { cause: serializeError(error.cause) }),
  };
}

/** A request is logged by its route pattern, because URLs hold codes, member ids and coordinates. */
export function buildLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: request => ({ method: request.method, route: request.routeOptions.url }),
      err: serializeError,
    },
  };
}

import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** The default serializer copies every property, and pg attaches its client and row values to errors. */
function serializeError(error: Error): { type: string; message: string; stack: string; code: unknown } {
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    code: 'code' in error ? error.code : undefined,
  };
}

export function createLoggerOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return { level, stream, serializers: { err: serializeError, req: ({ method }) => ({ method }) } };
}

/** Logs one line for each response. It has the route's pattern, because a URL can hold a share link's token. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        ip: request.ip,
        userId: request.userId || undefined,
      },
      'request completed',
    );
  });
}

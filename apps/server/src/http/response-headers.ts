import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Omits Date and Cache-Control, for a route that is called so often that their bytes matter. */
    hasMinimalHeaders?: boolean;
  }
}

export function registerResponseHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.hasMinimalHeaders) reply.raw.sendDate = false;
    // A phone's HTTP cache would keep a response after its user has lost access.
    else void reply.header('cache-control', 'no-store');
  });
}

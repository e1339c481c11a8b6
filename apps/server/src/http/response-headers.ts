import type { FastifyInstance } from 'fastify';

export function registerResponseHeaders(app: FastifyInstance): void {
  // A phone's HTTP cache would keep a response after its user has lost access.
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
}

import type { FastifyInstance } from 'fastify';

/**
 * Fastify closes only the connections that are idle when shutdown starts. One that is busy then, such as
 * a long poll, would stay open after its response and delay the shutdown until its keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', async () => {
    if (isClosing) app.server.closeIdleConnections();
  });
}

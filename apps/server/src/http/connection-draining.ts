import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

const SWEEP_INTERVAL_MS = 100;

/**
 * Node closes only the connections that are idle when shutdown begins. This also closes those that
 * become idle later, as after a long poll, and those that have never sent a request.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, SWEEP_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}

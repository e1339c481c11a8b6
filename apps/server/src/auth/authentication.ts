import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { verifyAccessToken } from './access-tokens';
import { requireSession } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Empty on a public route. */
    userId: string;
    /** Empty on a public route. */
    sessionId: string;
  }
}

/** Requires an access token of a current session, before the body is read, on every route that is not public. */
export function registerAuthentication(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('token_invalid', 'the Authorization header has no bearer token');
    const { userId, sessionId } = await verifyAccessToken(context, token);
    await requireSession(context.database, sessionId);
    request.userId = userId;
    request.sessionId = sessionId;
  });
}

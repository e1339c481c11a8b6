import { ACCOUNT_ENDPOINTS } from '@sop/domain';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { createAccessToken } from './access-tokens';
import { extendSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './sign-in';

export function registerAuthRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;

  registerEndpoint(app, ACCOUNT_ENDPOINTS.requestCode, async ({ body, ip }) => {
    await sendSignInCode(context, body.email, ip);
    return {};
  });

  registerEndpoint(app, ACCOUNT_ENDPOINTS.verifyCode, ({ body, ip }) => verifySignInCode(context, body, ip));

  registerEndpoint(app, ACCOUNT_ENDPOINTS.refreshToken, async ({ body }) => {
    const session = await extendSession(context, body.refreshToken);
    return { accessToken: await createAccessToken(context, session) };
  });

  registerEndpoint(app, ACCOUNT_ENDPOINTS.signOut, async ({ sessionId }) => {
    await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
    return {};
  });

  registerEndpoint(app, ACCOUNT_ENDPOINTS.signOutOthers, async ({ userId, sessionId }) => {
    await database.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', sessionId).execute();
    return {};
  });
}

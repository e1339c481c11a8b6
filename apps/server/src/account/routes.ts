import { ACCOUNT_ENDPOINTS } from '@sop/domain';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { deleteAccount, getAccount, setDisplayName } from './account';

export function registerAccountRoutes(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(app, ACCOUNT_ENDPOINTS.getAccount, (request) => getAccount(context, request));

  registerEndpoint(app, ACCOUNT_ENDPOINTS.updateAccount, async ({ userId, body }) => {
    await setDisplayName(context, userId, body.displayName);
    return {};
  });

  registerEndpoint(app, ACCOUNT_ENDPOINTS.deleteAccount, async ({ userId }) => {
    await deleteAccount(context, userId);
    return {};
  });
}

import { TEAM_ENDPOINTS } from '@sop/domain';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { requireMember } from '../teams/require-member';
import { registerFontRoutes } from './page/fonts';
import { registerPublicShareRoutes } from './public-routes';
import { createShareLink, listShareLinks, revokeShareLink } from './share-links';

export async function registerShareRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  registerEndpoint(app, TEAM_ENDPOINTS.listShareLinks, async ({ userId, params }) => {
    await requireMember(context.database, params.workspaceId, userId, 'approve');
    return { shareLinks: await listShareLinks(context, params) };
  });

  registerEndpoint(app, TEAM_ENDPOINTS.createShareLink, ({ userId, params, body }) =>
    createShareLink(context, userId, { ...params, ...body }),
  );

  registerEndpoint(app, TEAM_ENDPOINTS.revokeShareLink, async ({ userId, params }) => {
    await revokeShareLink(context, userId, params);
    return {};
  });

  registerFontRoutes(app);
  await app.register(async (scope) => registerPublicShareRoutes(scope, context));
}

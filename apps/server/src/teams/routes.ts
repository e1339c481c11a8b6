import { TEAM_ENDPOINTS } from '@sop/domain';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { createTeam } from './create-team';
import { acceptInvite, createInvite, listInvites, revokeInvite } from './invites';
import { listMemberLog } from './member-log';
import { listMembers, removeMember, setMemberRoles } from './members';
import { requireMember } from './require-member';

export function registerTeamRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;

  registerEndpoint(app, TEAM_ENDPOINTS.createTeam, ({ userId, body }) => createTeam(context, userId, body));

  registerEndpoint(app, TEAM_ENDPOINTS.listMembers, async ({ userId, params: { workspaceId } }) => {
    await requireMember(database, workspaceId, userId, 'manageWorkspace');
    return {
      members: await listMembers(database, workspaceId),
      log: await listMemberLog(database, workspaceId),
    };
  });

  registerEndpoint(app, TEAM_ENDPOINTS.setMemberRoles, async ({ userId, params, body }) => {
    await setMemberRoles(context, userId, params, body.roles);
    return {};
  });

  registerEndpoint(app, TEAM_ENDPOINTS.removeMember, async ({ userId, params }) => {
    await removeMember(context, userId, params);
    return {};
  });

  registerEndpoint(app, TEAM_ENDPOINTS.listInvites, async ({ userId, params: { workspaceId } }) => {
    await requireMember(database, workspaceId, userId, 'manageWorkspace');
    return { invites: await listInvites(context, workspaceId) };
  });

  registerEndpoint(app, TEAM_ENDPOINTS.createInvite, ({ userId, params, body }) =>
    createInvite(context, userId, { ...params, ...body }),
  );

  registerEndpoint(app, TEAM_ENDPOINTS.revokeInvite, async ({ userId, params }) => {
    await revokeInvite(context, userId, params);
    return {};
  });

  registerEndpoint(app, TEAM_ENDPOINTS.acceptInvite, ({ userId, body, ip }) =>
    acceptInvite(context, userId, body.code, ip),
  );
}

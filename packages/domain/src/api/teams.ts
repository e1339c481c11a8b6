import { z } from 'zod';

import { idSchema } from '../content/schema';
import { memberSchema, nameSchema, roleSchema, rolesSchema } from '../workspace';
import { membershipSchema } from './account';
import { emptyResponseSchema, type Endpoint } from './endpoint';

export const MAX_INVITE_LIFETIME_DAYS = 30;
export const MAX_SHARE_LINK_LIFETIME_DAYS = 90;

/** An invite cannot make an owner: its code may be posted on a wall. */
export const inviteRoleSchema = roleSchema.exclude(['owner']);

export const workspaceParamsSchema = z.object({ workspaceId: idSchema });
const memberParamsSchema = workspaceParamsSchema.extend({ memberId: idSchema });
const sopParamsSchema = workspaceParamsSchema.extend({ sopId: idSchema });

const memberLogEntrySchema = z.object({
  id: idSchema,
  timeMs: z.number(),
  action: z.enum(['team_created', 'joined', 'roles_changed', 'removed', 'left', 'account_deleted']),
  actorName: z.string(),
  memberName: z.string(),
  previousRoles: z.array(roleSchema),
  roles: z.array(roleSchema),
});
export type MemberLogEntry = z.infer<typeof memberLogEntrySchema>;

const inviteSchema = z.object({
  id: idSchema,
  code: z.string(),
  role: inviteRoleSchema,
  expiresAtMs: z.number(),
  useCount: z.int(),
});
export type Invite = z.infer<typeof inviteSchema>;

const shareLinkSchema = z.object({
  id: idSchema,
  /** The page's path under the server's address, such as `/share/<token>`. */
  path: z.string(),
  revisionId: idSchema,
  revisionNumber: z.int(),
  creatorName: z.string(),
  expiresAtMs: z.number(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const TEAM_ENDPOINTS = {
  createTeam: {
    method: 'POST',
    url: '/workspaces',
    summary:
      'Creates a team that the user owns. The client chooses the ids, so a repeated request has the same result.',
    body: z.object({
      workspaceId: idSchema,
      memberId: idSchema,
      name: nameSchema,
      /** When true, the team accepts only photos and its import until that import is done. */
      isAwaitingImport: z.boolean(),
    }),
    response: membershipSchema,
  },
  listMembers: {
    method: 'GET',
    url: '/workspaces/:workspaceId/members',
    summary:
      'Returns the current members with their emails, and the log of changes, newest first. Owner only.',
    params: workspaceParamsSchema,
    response: z.object({
      members: z.array(memberSchema.extend({ email: z.string() })),
      log: z.array(memberLogEntrySchema),
    }),
  },
  setMemberRoles: {
    method: 'PUT',
    url: '/workspaces/:workspaceId/members/:memberId/roles',
    summary: "Replaces a member's roles. Owner only.",
    params: memberParamsSchema,
    body: z.object({ roles: rolesSchema }),
    response: emptyResponseSchema,
  },
  removeMember: {
    method: 'DELETE',
    url: '/workspaces/:workspaceId/members/:memberId',
    summary: 'Removes a member. An owner may remove anyone, and anyone may leave, except the last owner.',
    params: memberParamsSchema,
    response: emptyResponseSchema,
  },
  listInvites: {
    method: 'GET',
    url: '/workspaces/:workspaceId/invites',
    summary: 'Returns the invites that can still be used. Owner only.',
    params: workspaceParamsSchema,
    response: z.object({ invites: z.array(inviteSchema) }),
  },
  createInvite: {
    method: 'POST',
    url: '/workspaces/:workspaceId/invites',
    summary: 'Creates an invite code that several people can use. Owner only.',
    params: workspaceParamsSchema,
    body: z.object({ role: inviteRoleSchema, lifetimeDays: z.int().min(1).max(MAX_INVITE_LIFETIME_DAYS) }),
    response: inviteSchema,
  },
  revokeInvite: {
    method: 'DELETE',
    url: '/workspaces/:workspaceId/invites/:inviteId',
    summary: 'Revokes an invite. Owner only.',
    params: workspaceParamsSchema.extend({ inviteId: idSchema }),
    response: emptyResponseSchema,
  },
  acceptInvite: {
    method: 'POST',
    url: '/invites/accept',
    summary:
      "Joins the invite's team. Case, spaces and hyphens in the code make no difference. A member keeps their roles.",
    body: z.object({ code: z.string().max(40) }),
    response: membershipSchema,
  },
  listShareLinks: {
    method: 'GET',
    url: '/workspaces/:workspaceId/sops/:sopId/share-links',
    summary: "Returns the SOP's links that still open. Approver or owner.",
    params: sopParamsSchema,
    response: z.object({ shareLinks: z.array(shareLinkSchema) }),
  },
  createShareLink: {
    method: 'POST',
    url: '/workspaces/:workspaceId/sops/:sopId/share-links',
    summary: 'Creates a link to a read-only page of an approved revision. Approver or owner.',
    params: sopParamsSchema,
    body: z.object({ revisionId: idSchema, lifetimeDays: z.int().min(1).max(MAX_SHARE_LINK_LIFETIME_DAYS) }),
    response: shareLinkSchema,
  },
  revokeShareLink: {
    method: 'DELETE',
    url: '/workspaces/:workspaceId/share-links/:shareLinkId',
    summary: 'Revokes a link. Approver or owner.',
    params: workspaceParamsSchema.extend({ shareLinkId: idSchema }),
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;

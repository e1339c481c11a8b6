import { parseServerUrl } from '@sop/client';
import { inviteRoleSchema, TEAM_ENDPOINTS, type Invite } from '@sop/domain';
import type { Href } from 'expo-router';
import { z } from 'zod';

/** The scheme is the one in app.json, and the path is the route `/join`. */
const LINK_PREFIX = 'sopbuilder://join?';

export const inviteCodeSchema = TEAM_ENDPOINTS.acceptInvite.body.shape.code.regex(/^[A-Z\d][A-Z\d -]*$/i);

const inviteLinkSchema = z.object({
  server: z.string().transform(parseServerUrl).pipe(z.string()),
  code: inviteCodeSchema,
  role: inviteRoleSchema,
});

/** Anyone can write a link, so `role` is only a claim: the server grants the role that it stored with `code`. */
export interface InviteLink extends Pick<Invite, 'code' | 'role'> {
  server: string;
}

export function formatInviteLink({ server, code, role }: InviteLink): string {
  return LINK_PREFIX + new URLSearchParams({ server, code, role }).toString();
}

export function parseInviteParams(params: unknown): InviteLink | null {
  return inviteLinkSchema.safeParse(params).data ?? null;
}

/** Returns the invite of the first link in `text`, which may be a whole shared message, or null. */
export function parseInviteLink(text: string): InviteLink | null {
  const query = text.split(LINK_PREFIX)[1]?.split(/\s/)[0];
  return query === undefined ? null : parseInviteParams(Object.fromEntries(new URLSearchParams(query)));
}

export function getJoinRoute(invite: InviteLink): Href {
  return { pathname: '/join', params: { ...invite } };
}

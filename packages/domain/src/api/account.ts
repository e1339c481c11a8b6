import { z } from 'zod';

import { idSchema } from '../content/schema';
import { nameSchema, rolesSchema } from '../workspace';
import { emptyResponseSchema, type Endpoint } from './endpoint';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** `displayName` is empty until the user sets it, which they must do before they create or join a team. */
export const userSchema = z.object({ id: idSchema, email: z.string(), displayName: z.string() });
export type User = z.infer<typeof userSchema>;

export const membershipSchema = z.object({
  workspaceId: idSchema,
  workspaceName: z.string(),
  memberId: idSchema,
  roles: rolesSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const ACCOUNT_ENDPOINTS = {
  requestCode: {
    method: 'POST',
    url: '/auth/code',
    isPublic: true,
    summary: 'Emails a sign-in code. The answer is the same for known and unknown addresses.',
    body: z.object({ email: emailSchema }),
    response: emptyResponseSchema,
  },
  verifyCode: {
    method: 'POST',
    url: '/auth/verify',
    isPublic: true,
    summary: 'Exchanges a sign-in code for a session, and creates the account at first use.',
    body: z.object({ email: emailSchema, code: z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH) }),
    response: z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema }),
  },
  refreshToken: {
    method: 'POST',
    url: '/auth/refresh',
    isPublic: true,
    summary:
      'Returns a new access token. The refresh token stays the same, so a lost response costs nothing.',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: z.object({ accessToken: z.string() }),
  },
  signOut: {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'Ends this session.',
    response: emptyResponseSchema,
  },
  signOutOthers: {
    method: 'POST',
    url: '/auth/sign-out-others',
    summary: "Ends the user's other sessions.",
    response: emptyResponseSchema,
  },
  getAccount: {
    method: 'GET',
    url: '/account',
    summary: 'Returns the user and their teams, without teams that wait for their import.',
    response: z.object({
      user: userSchema,
      memberships: z.array(membershipSchema),
      canCreateTeam: z.boolean(),
      otherSessionCount: z.int(),
    }),
  },
  updateAccount: {
    method: 'PATCH',
    url: '/account',
    summary: "Sets the user's name in all their teams. Existing records keep the old name.",
    body: z.object({ displayName: nameSchema }),
    response: emptyResponseSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    url: '/account',
    summary: 'Deletes the account and leaves its teams. Records keep the name.',
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;

import { randomUUID } from 'node:crypto';

import { ACCOUNT_ENDPOINTS, TEAM_ENDPOINTS, type Role, type User } from '@sop/domain';
import type { FastifyInstance } from 'fastify';

import { getSignInCode, type SmtpInbox } from '../smtp-inbox';
import { createApiCaller, type ApiCaller } from './api-caller';

export interface TestUser extends ApiCaller {
  user: User;
  refreshToken: string;
  /** The Authorization header, with the latest access token. */
  headers: { authorization: string };
  /** Replaces the access token, which expires when the clock advances by 15 minutes. */
  refreshAccessToken(): Promise<void>;
}

export interface TestMember extends TestUser {
  workspaceId: string;
  memberId: string;
}

let signInCount = 0;

/** Each user has a loopback address of their own, so that a test's set-up never meets a rate limit. */
function createClientIp(): string {
  signInCount += 1;
  return `127.1.${Math.floor(signInCount / 256) % 256}.${signInCount % 256}`;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function signIn(
  app: FastifyInstance,
  inbox: SmtpInbox,
  email: string,
  displayName: string,
): Promise<TestUser> {
  const headers = { authorization: '' };
  const caller = createApiCaller(app, { ip: createClientIp(), getHeaders: () => headers });
  await caller.call(ACCOUNT_ENDPOINTS.requestCode, { body: { email } });
  const { accessToken, refreshToken, user } = await caller.call(ACCOUNT_ENDPOINTS.verifyCode, {
    body: { email, code: getSignInCode(inbox, email) },
  });
  headers.authorization = `Bearer ${accessToken}`;
  if (user.displayName === '' && displayName !== '') {
    await caller.call(ACCOUNT_ENDPOINTS.updateAccount, { body: { displayName } });
    user.displayName = displayName;
  }
  return {
    ...caller,
    user,
    refreshToken,
    headers,
    async refreshAccessToken() {
      const response = await caller.call(ACCOUNT_ENDPOINTS.refreshToken, { body: { refreshToken } });
      headers.authorization = `Bearer ${response.accessToken}`;
    },
  };
}

export async function createTeam(
  owner: TestUser,
  { name = 'North Plant', isAwaitingImport = false } = {},
): Promise<TestMember> {
  const ids = { workspaceId: randomUUID(), memberId: randomUUID() };
  await owner.call(TEAM_ENDPOINTS.createTeam, { body: { ...ids, name, isAwaitingImport } });
  return { ...owner, ...ids };
}

/** Invites `user` to the team of `owner`, and gives them `roles`. */
export async function addMember(owner: TestMember, user: TestUser, roles: Role[]): Promise<TestMember> {
  const { workspaceId } = owner;
  const { code } = await owner.call(TEAM_ENDPOINTS.createInvite, {
    params: { workspaceId },
    body: { role: 'reader', lifetimeDays: 1 },
  });
  const { memberId } = await user.call(TEAM_ENDPOINTS.acceptInvite, { body: { code } });
  await owner.call(TEAM_ENDPOINTS.setMemberRoles, { params: { workspaceId, memberId }, body: { roles } });
  return { ...user, workspaceId, memberId };
}

import { addMember, createTeam, startTestServer } from '@sop/dev-server/testing';
import { MS_PER_DAY, TEAM_ENDPOINTS } from '@sop/domain';
import { afterAll, expect, it } from 'vitest';

import { RATE_LIMITS } from '../auth/rate-limits';

const { createInvite, listInvites, revokeInvite, removeMember, setMemberRoles } = TEAM_ENDPOINTS;

const server = await startTestServer();
afterAll(() => server.close());

async function createTeamWithInvite() {
  const owner = await createTeam(await server.signIn());
  return { owner, invite: await inviteAuthor(owner) };
}

function inviteAuthor(owner) {
  return owner.call(createInvite, { params: owner, body: { role: 'author', lifetimeDays: 7 } });
}

function acceptInvite(user, code) {
  return user.call(TEAM_ENDPOINTS.acceptInvite, { body: { code } });
}

it("joins the team with the invite's role", async () => {
  const { owner, invite } = await createTeamWithInvite();

  expect(await acceptInvite(await server.signIn(), invite.code)).toMatchObject({
    workspaceId: owner.workspaceId,
    workspaceName: 'North Plant',
    roles: ['author'],
  });
});

it('ignores case, spaces and hyphens in the code', async () => {
  const { owner, invite } = await createTeamWithInvite();
  const typedCode = [...invite.code.replace('-', '').toLowerCase()].join(' ');

  expect((await acceptInvite(await server.signIn(), typedCode)).workspaceId).toBe(owner.workspaceId);
});

it('counts each person once, however often they use the code', async () => {
  const { owner, invite } = await createTeamWithInvite();
  const users = [await server.signIn(), await server.signIn()];

  await Promise.all([...users, ...users].map((user) => acceptInvite(user, invite.code)));

  expect((await owner.call(listInvites, { params: owner })).invites).toEqual([{ ...invite, useCount: 2 }]);
});

it("keeps a current member's roles", async () => {
  const { owner, invite } = await createTeamWithInvite();

  expect((await acceptInvite(owner, invite.code)).roles).toEqual(['owner']);
});

it('requires a display name', async () => {
  const { invite } = await createTeamWithInvite();

  await expect(acceptInvite(await server.signIn(undefined, ''), invite.code)).rejects.toMatchObject({
    reason: 'name_missing',
  });
});

it('rejects an expired invite', async () => {
  const { invite } = await createTeamWithInvite();

  server.clock.advanceTime(7 * MS_PER_DAY);

  await expect(acceptInvite(await server.signIn(), invite.code)).rejects.toMatchObject({
    reason: 'invite_invalid',
  });
});

it('rejects a revoked invite', async () => {
  const { owner, invite } = await createTeamWithInvite();

  await owner.call(revokeInvite, { params: { workspaceId: owner.workspaceId, inviteId: invite.id } });

  await expect(acceptInvite(await server.signIn(), invite.code)).rejects.toMatchObject({
    reason: 'invite_invalid',
  });
});

it("does not revoke another team's invite", async () => {
  const { owner, invite } = await createTeamWithInvite();
  const otherOwner = await createTeam(await server.signIn());

  await otherOwner.call(revokeInvite, {
    params: { workspaceId: otherOwner.workspaceId, inviteId: invite.id },
  });

  expect((await owner.call(listInvites, { params: owner })).invites).toEqual([invite]);
});

it.each(['', '\0', 'AAAAA-AAAAA'])('rejects the code %j', async (code) => {
  await expect(acceptInvite(await server.signIn(), code)).rejects.toMatchObject({ reason: 'invite_invalid' });
});

it('limits guesses', async () => {
  const { invite } = await createTeamWithInvite();
  const user = await server.signIn();

  await Promise.allSettled(
    Array.from({ length: RATE_LIMITS.inviteGuessesPerUser }, () => acceptInvite(user, 'A')),
  );

  await expect(acceptInvite(user, invite.code)).rejects.toMatchObject({ reason: 'rate_limited' });
});

it('creates no invite for the owner role', async () => {
  const owner = await createTeam(await server.signIn());

  const response = await owner.send(createInvite, {
    params: owner,
    body: { role: 'owner', lifetimeDays: 7 },
  });

  expect(response.json().reason).toBe('request_invalid');
});

it('creates no invite while the team awaits its import', async () => {
  const owner = await createTeam(await server.signIn(), { isAwaitingImport: true });

  await expect(inviteAuthor(owner)).rejects.toMatchObject({ reason: 'request_invalid' });
});

it('revokes the invites of a removed owner', async () => {
  const { owner, invite } = await createTeamWithInvite();
  const secondOwner = await addMember(owner, await server.signIn(), ['owner']);

  await secondOwner.call(removeMember, { params: owner });

  await expect(acceptInvite(await server.signIn(), invite.code)).rejects.toMatchObject({
    reason: 'invite_invalid',
  });
});

it('does not let a removed member back in with an earlier invite', async () => {
  const { owner, invite } = await createTeamWithInvite();
  const member = await addMember(owner, await server.signIn(), ['approver']);

  await owner.call(removeMember, { params: member });

  await expect(acceptInvite(member, invite.code)).rejects.toMatchObject({ reason: 'invite_invalid' });
});

it('gives a removed member their old id and the role of a later invite', async () => {
  const owner = await createTeam(await server.signIn());
  const member = await addMember(owner, await server.signIn(), ['approver']);
  await owner.call(removeMember, { params: member });

  const membership = await acceptInvite(member, (await inviteAuthor(owner)).code);

  expect(membership).toMatchObject({ memberId: member.memberId, roles: ['author'] });
});

it('lets a member who left back in with an earlier invite', async () => {
  const { owner, invite } = await createTeamWithInvite();
  const member = await addMember(owner, await server.signIn(), ['reader']);

  await member.call(removeMember, { params: member });

  expect((await acceptInvite(member, invite.code)).memberId).toBe(member.memberId);
});

it('does not give a lost role back to a member who leaves and enters their earlier invite', async () => {
  const { owner, invite } = await createTeamWithInvite();
  const user = await server.signIn();
  const params = await acceptInvite(user, invite.code);
  await owner.call(setMemberRoles, { params, body: { roles: ['reader'] } });

  await user.call(removeMember, { params });

  await expect(acceptInvite(user, invite.code)).rejects.toMatchObject({ reason: 'invite_invalid' });
});

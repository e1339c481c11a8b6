import { addMember, createTeam, startTestServer } from '@sop/dev-server/testing';
import { TEAM_ENDPOINTS } from '@sop/domain';
import { afterAll, expect, it } from 'vitest';

import { requireMember } from './require-member';

const { listMembers, setMemberRoles, removeMember } = TEAM_ENDPOINTS;

const server = await startTestServer();
afterAll(() => server.close());

async function createOwnerAndMember(roles = ['author']) {
  const owner = await createTeam(await server.signIn(undefined, 'Plant Manager'));
  return { owner, member: await addMember(owner, await server.signIn(undefined, 'Safety Lead'), roles) };
}

function getMember({ workspaceId, user }) {
  return requireMember(server.database, workspaceId, user.id);
}

function getVersions({ workspaceId }) {
  const query = server.database.selectFrom('workspaces').select(['version', 'rosterVersion']);
  return query.where('id', '=', workspaceId).executeTakeFirstOrThrow();
}

it('lists the current members with their emails', async () => {
  const { owner, member } = await createOwnerAndMember();

  expect((await owner.call(listMembers, { params: owner })).members).toMatchObject([
    { id: owner.memberId, email: owner.user.email, roles: ['owner'] },
    { id: member.memberId, email: member.user.email, roles: ['author'] },
  ]);
});

it('stores several roles once each, in a fixed order', async () => {
  const { owner, member } = await createOwnerAndMember();

  await owner.call(setMemberRoles, { params: member, body: { roles: ['approver', 'author', 'approver'] } });

  expect((await getMember(member)).roles).toEqual(['author', 'approver']);
});

it('logs each change, newest first', async () => {
  const { owner, member } = await createOwnerAndMember();

  await owner.call(removeMember, { params: member });

  expect((await owner.call(listMembers, { params: owner })).log).toMatchObject([
    {
      action: 'removed',
      actorName: 'Plant Manager',
      memberName: 'Safety Lead',
      previousRoles: ['author'],
      roles: [],
    },
    { action: 'roles_changed', previousRoles: ['reader'], roles: ['author'] },
    { action: 'joined', actorName: 'Safety Lead', roles: ['reader'] },
    { action: 'team_created', actorName: 'Plant Manager', roles: ['owner'] },
  ]);
});

it('advances the roster version once for each change, and not for a repeat', async () => {
  const { owner, member } = await createOwnerAndMember();

  await owner.call(setMemberRoles, { params: member, body: { roles: ['author'] } });
  await owner.call(removeMember, { params: member });
  await owner.call(removeMember, { params: member });

  expect(await getVersions(owner)).toEqual({ version: 3, rosterVersion: 3 });
});

it("ends a removed member's access at once", async () => {
  const { owner, member } = await createOwnerAndMember(['owner']);

  await owner.call(removeMember, { params: member });

  await expect(member.call(listMembers, { params: member })).rejects.toMatchObject({
    reason: 'member_removed',
  });
});

it('lets a reader leave', async () => {
  const { owner, member } = await createOwnerAndMember(['reader']);

  await member.call(removeMember, { params: member });

  expect((await owner.call(listMembers, { params: owner })).log[0].action).toBe('left');
});

it('does not let a member who is no owner remove another', async () => {
  const { owner, member } = await createOwnerAndMember(['author', 'approver']);

  await expect(member.call(removeMember, { params: owner })).rejects.toMatchObject({
    reason: 'role_missing',
  });
});

it('does not let a member who is no owner change their own roles', async () => {
  const { member } = await createOwnerAndMember(['author', 'approver']);

  const response = await member.send(setMemberRoles, { params: member, body: { roles: ['owner'] } });

  expect(response.json().reason).toBe('role_missing');
});

it('does not find a member of another team', async () => {
  const { member } = await createOwnerAndMember();
  const otherOwner = await createTeam(await server.signIn());

  const response = await otherOwner.send(setMemberRoles, {
    params: { workspaceId: otherOwner.workspaceId, memberId: member.memberId },
    body: { roles: ['owner'] },
  });

  expect(response.json().reason).toBe('not_found');
});

it('does not let the last owner leave', async () => {
  const { owner } = await createOwnerAndMember();

  await expect(owner.call(removeMember, { params: owner })).rejects.toMatchObject({ reason: 'last_owner' });
});

it('does not let the last owner give up the role', async () => {
  const { owner } = await createOwnerAndMember();

  const response = await owner.send(setMemberRoles, { params: owner, body: { roles: ['author'] } });

  expect(response.json().reason).toBe('last_owner');
});

it('keeps one owner when two owners remove each other at once', async () => {
  const { owner, member } = await createOwnerAndMember(['owner']);

  const responses = await Promise.all([
    owner.send(removeMember, { params: member }),
    member.send(removeMember, { params: owner }),
  ]);

  expect(responses.map((response) => response.json().reason).sort()).toEqual(['member_removed', undefined]);
});

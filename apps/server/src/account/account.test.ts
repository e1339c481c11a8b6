import { addMember, createTeam, startTestServer } from '@sop/dev-server/testing';
import { ACCOUNT_ENDPOINTS, TEAM_ENDPOINTS } from '@sop/domain';
import { afterAll, describe, expect, it } from 'vitest';

const { getAccount, updateAccount, deleteAccount } = ACCOUNT_ENDPOINTS;

const server = await startTestServer();
afterAll(() => server.close());

function getMemberRow({ memberId }) {
  return server.database
    .selectFrom('members')
    .selectAll()
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
}

describe('GET /account', () => {
  it('lists the teams, without one that awaits its import', async () => {
    const user = await server.signIn();
    const { workspaceId, memberId } = await createTeam(user, { name: 'North Plant' });
    await createTeam(user, { isAwaitingImport: true });

    expect((await user.call(getAccount)).memberships).toEqual([
      { workspaceId, memberId, workspaceName: 'North Plant', roles: ['owner'] },
    ]);
  });

  it('counts the other sessions', async () => {
    const phone = await server.signIn();
    await server.signIn(phone.user.email);

    expect((await phone.call(getAccount)).otherSessionCount).toBe(1);
  });
});

describe('PATCH /account', () => {
  it('renames the member in every team', async () => {
    const user = await server.signIn();
    const members = [await createTeam(user), await createTeam(user)];

    await user.call(updateAccount, { body: { displayName: 'Safety Lead' } });

    const rows = await Promise.all(members.map(getMemberRow));
    expect(rows.map(({ displayName }) => displayName)).toEqual(['Safety Lead', 'Safety Lead']);
  });

  it('advances the roster version', async () => {
    const owner = await createTeam(await server.signIn());

    await owner.call(updateAccount, { body: { displayName: 'Safety Lead' } });

    const query = server.database.selectFrom('workspaces').selectAll().where('id', '=', owner.workspaceId);
    expect(await query.executeTakeFirst()).toMatchObject({ version: 1, rosterVersion: 1 });
  });

  it.each(['', 'Ana\0Silva', 'A'.repeat(61)])('rejects the name %j', async (displayName) => {
    const user = await server.signIn();

    await expect(user.call(updateAccount, { body: { displayName } })).rejects.toMatchObject({
      reason: 'request_invalid',
    });
  });
});

describe('DELETE /account', () => {
  it('ends every session', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.user.email);

    await phone.call(deleteAccount);

    await expect(tablet.call(getAccount)).rejects.toMatchObject({ reason: 'session_ended' });
  });

  it('keeps the name on the member record and in the log', async () => {
    const owner = await createTeam(await server.signIn());
    const author = await addMember(owner, await server.signIn(undefined, 'Safety Lead'), ['author']);

    await author.call(deleteAccount);

    const { log } = await owner.call(TEAM_ENDPOINTS.listMembers, { params: owner });
    expect(log[0]).toMatchObject({ action: 'account_deleted', memberName: 'Safety Lead' });
    expect(await getMemberRow(author)).toMatchObject({
      userId: null,
      displayName: 'Safety Lead',
      removedAtMs: expect.any(Number),
    });
  });

  it('frees the email for a new account without teams', async () => {
    const owner = await createTeam(await server.signIn());

    await owner.call(deleteAccount);

    const account = await (await server.signIn(owner.user.email)).call(getAccount);
    expect(account.user.id).not.toBe(owner.user.id);
    expect(account.memberships).toEqual([]);
  });

  it('changes nothing when one team would keep members but no owner', async () => {
    const user = await server.signIn();
    await createTeam(user);
    await addMember(await createTeam(user), await server.signIn(), ['author']);

    await expect(user.call(deleteAccount)).rejects.toMatchObject({ reason: 'last_owner' });

    expect((await user.call(getAccount)).memberships).toHaveLength(2);
  });

  it("revokes the invites of a team's only member", async () => {
    const owner = await createTeam(await server.signIn());
    const { code } = await owner.call(TEAM_ENDPOINTS.createInvite, {
      params: owner,
      body: { role: 'reader', lifetimeDays: 7 },
    });

    await owner.call(deleteAccount);

    const response = await (await server.signIn()).send(TEAM_ENDPOINTS.acceptInvite, { body: { code } });
    expect(response.json().reason).toBe('invite_invalid');
  });

  it('keeps one owner when two owners delete their accounts at once', async () => {
    const firstOwner = await createTeam(await server.signIn());
    const secondOwner = await addMember(firstOwner, await server.signIn(), ['owner']);
    await addMember(firstOwner, await server.signIn(), ['reader']);

    const responses = await Promise.all([firstOwner.send(deleteAccount), secondOwner.send(deleteAccount)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });
});

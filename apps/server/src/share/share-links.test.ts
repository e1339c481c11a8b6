import { addMember, createTeam, startTestServer, TEST_SOP_ID } from '@sop/dev-server/testing';
import { TEAM_ENDPOINTS } from '@sop/domain';
import { buildEvent, buildSubmissionEvent } from '@sop/fakes';
import { afterAll, expect, it } from 'vitest';

import { createShareLink, shareRevision } from '../../../../test/support/share-links';

const { listShareLinks, revokeShareLink, removeMember } = TEAM_ENDPOINTS;

const server = await startTestServer();
afterAll(() => server.close());

async function listLinks({ call, workspaceId }) {
  return (await call(listShareLinks, { params: { workspaceId, sopId: TEST_SOP_ID } })).shareLinks;
}

it('lists a created link', async () => {
  const { owner, link } = await shareRevision(server);

  expect(await listLinks(owner)).toEqual([{ ...link, revisionNumber: 1, creatorName: 'Team Member' }]);
});

it('refuses a revision that is not approved', async () => {
  const { owner, link, appendEvents } = await shareRevision(server);
  const start = buildEvent({ kind: 'revisionStarted', previousRevisionId: link.revisionId });

  await appendEvents(start, buildSubmissionEvent(start.id));

  await expect(createShareLink(owner, start.id)).rejects.toMatchObject({ reason: 'revision_not_approved' });
});

it("refuses another team's SOP", async () => {
  const { link } = await shareRevision(server);
  const otherOwner = await createTeam(await server.signIn());

  await expect(createShareLink(otherOwner, link.revisionId)).rejects.toMatchObject({ reason: 'not_found' });
});

it("does not revoke another team's link", async () => {
  const { link } = await shareRevision(server);
  const { call, workspaceId } = await createTeam(await server.signIn());

  await call(revokeShareLink, { params: { workspaceId, shareLinkId: link.id } });

  expect((await server.app.inject(link.path)).statusCode).toBe(200);
});

it("revokes a removed member's links only", async () => {
  const { owner, link } = await shareRevision(server);
  const approver = await addMember(owner, await server.signIn(), ['approver']);
  await createShareLink(approver, link.revisionId);

  await owner.call(removeMember, { params: approver });

  expect(await listLinks(owner)).toEqual([link]);
});

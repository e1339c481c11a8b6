import { addMember, createTeam, startTestServer } from '@sop/dev-server/testing';
import { SYNC_ENDPOINTS, TEAM_ENDPOINTS } from '@sop/domain';
import { buildStep } from '@sop/fakes';
import { afterAll, describe, expect, it } from 'vitest';

import {
  buildApproval,
  buildEventChange,
  buildFields,
  buildMemberEvent,
  buildSubmission,
  createApiTeam,
  pullPage,
  pullSop,
  pushChange,
  pushEvent,
  pushFields,
  storeApprovedSop,
  storeDraft,
  storeEvent,
  storeSubmission,
  uploadPhoto,
} from './support/api-team';

const server = await startTestServer();
afterAll(() => server.close());

const team = await createApiTeam(server);
const { founder, reviewer, owner, author, reader } = team;
const { workspaceId } = founder;

const submitSop = async (member) => storeSubmission(member, await storeDraft(member));

async function startRevision(member, { sopId, revisionId }) {
  return {
    sopId,
    revisionId: await storeEvent(member, sopId, { kind: 'revisionStarted', previousRevisionId: revisionId }),
  };
}

async function approveSopWithPhoto() {
  const draft = await storeDraft(founder);
  const { photo } = await uploadPhoto(server, founder, draft.sopId);
  return { ...(await storeApprovedSop(team, draft, { steps: [buildStep({ photo })] })), photo };
}

function importApproval(member, isSelfApproval) {
  const creation = buildMemberEvent(member, 'sop', { kind: 'sopCreated' });
  const submission = buildMemberEvent(member, 'sop', { ...buildSubmission(creation.id), timestampMs: 2 });
  const approval = buildMemberEvent(member, 'sop', {
    ...buildApproval({ ...submission, submissionId: submission.id }),
    isSelfApproval,
    timestampMs: 3,
  });
  const sops = [{ sopId: 'sop', fields: {}, events: [creation, submission, approval] }];
  return member.call(SYNC_ENDPOINTS.importWorkspace, {
    params: { workspaceId: member.workspaceId },
    body: { settingsFields: {}, sops },
  });
}

describe('self-approval', () => {
  it.each([false, true])('is refused to the submitter with isSelfApproval %s', async (isSelfApproval) => {
    const sop = await submitSop(owner);

    expect(await pushEvent(owner, sop.sopId, { ...buildApproval(sop), isSelfApproval })).toBe(
      'self_approval',
    );
  });

  it('is refused to the member who started the revision', async () => {
    const sop = await storeSubmission(author, await startRevision(owner, await storeApprovedSop(team)));

    expect(await pushEvent(owner, sop.sopId, buildApproval(sop))).toBe('self_approval');
  });

  it('is refused to a submitter who leaves and joins again', async () => {
    const submitter = await addMember(founder, await server.signIn(undefined, 'Contractor'), ['author']);
    const sop = await submitSop(submitter);
    await submitter.call(TEAM_ENDPOINTS.removeMember, {
      params: { workspaceId, memberId: submitter.memberId },
    });

    const rejoined = await addMember(founder, submitter, ['approver']);

    expect(await pushEvent(rejoined, sop.sopId, buildApproval(sop))).toBe('self_approval');
  });

  it('cannot be imported into a team in use', async () => {
    await expect(importApproval(owner, true)).rejects.toMatchObject({ reason: 'workspace_not_empty' });
  });

  it('cannot be imported after creating the same team again', async () => {
    const body = { workspaceId, memberId: owner.memberId, name: 'North Plant', isAwaitingImport: true };
    await owner.call(TEAM_ENDPOINTS.createTeam, { body });

    await expect(importApproval(owner, true)).rejects.toMatchObject({ reason: 'workspace_not_empty' });
  });

  it('cannot be imported without its mark', async () => {
    const importer = await createTeam(owner, { isAwaitingImport: true });

    await expect(importApproval(importer, false)).rejects.toThrow('self_approval');
  });
});

describe('approved content', () => {
  it("is not replaced by a submission with its submission's id", async () => {
    const sop = await storeApprovedSop(team);
    const { revisionId } = await startRevision(author, sop);
    const approvedState = await pullSop(reader, sop.sopId);

    const answer = await pushEvent(author, sop.sopId, {
      ...buildSubmission(revisionId, { title: 'Forged' }),
      id: sop.submissionId,
    });

    expect(answer).toBe('change_invalid');
    expect(await pullSop(reader, sop.sopId)).toEqual(approvedState);
  });

  it('is not replaced by a second submission of its revision', async () => {
    const { sopId, revisionId } = await storeApprovedSop(team);

    expect(await pushEvent(author, sopId, buildSubmission(revisionId))).toBe('target_not_current');
  });

  it('is not changed by an edit of the draft', async () => {
    const { sopId } = await storeApprovedSop(team);
    const approvedState = await pullSop(reader, sopId);

    await pushFields(author, sopId, buildFields({ title: 'Forged' }));

    expect(await pullSop(reader, sopId)).toEqual(approvedState);
  });

  it('has the hash that its submission states', async () => {
    const { sopId, revisionId } = await storeDraft(author);
    const submission = {
      ...buildSubmission(revisionId),
      contentJson: buildSubmission(revisionId).contentJson,
    };

    expect(await pushEvent(author, sopId, submission)).toBe('content_hash_mismatch');
  });

  it('has the hash that its approver saw', async () => {
    const sop = await submitSop(author);

    expect(await pushEvent(reviewer, sop.sopId, buildApproval({ ...sop, contentHash: '0'.repeat(64) }))).toBe(
      'content_hash_mismatch',
    );
  });

  it('keeps its photo when other bytes are uploaded under that id', async () => {
    const { sopId, photo } = await approveSopWithPhoto();

    const { response } = await uploadPhoto(server, author, sopId, photo.mediaId);

    expect(response.json().reason).toBe('media_conflict');
  });

  it("does not share its photo's id with another SOP's draft", async () => {
    const approved = await approveSopWithPhoto();
    const { sopId } = await storeDraft(author);
    const { photo } = await uploadPhoto(server, author, sopId, approved.photo.mediaId);

    expect(await pushFields(author, sopId, buildFields({ 'steps.a.photo': photo }))).toBe('change_invalid');
  });

  it("does not share its photo's id with a submission that states another hash", async () => {
    const sop = await approveSopWithPhoto();
    const { revisionId } = await startRevision(author, sop);
    const steps = [buildStep({ photo: { ...sop.photo, sha256: '0'.repeat(64) } })];

    expect(await pushEvent(author, sop.sopId, buildSubmission(revisionId, { steps }))).toBe(
      'content_invalid',
    );
  });
});

describe("another member's identity", () => {
  it("cannot be an event's actor", async () => {
    const sop = await submitSop(owner);

    expect(await pushChange(owner, buildEventChange(reviewer, sop.sopId, buildApproval(sop)))).toBe(
      'role_missing',
    );
  });

  it("cannot be an event's printed name", async () => {
    const sop = await submitSop(author);

    await storeEvent(owner, sop.sopId, {
      ...buildApproval(sop),
      actor: { memberId: owner.memberId, name: 'Reviewer' },
    });

    const { events } = await pullSop(reader, sop.sopId);
    expect(events.find(({ kind }) => kind === 'reviewApproved').actor.name).toBe('Plant Manager');
  });

  it('cannot be named as an editor', async () => {
    const { sopId, revisionId } = await storeDraft(author);

    await storeEvent(author, sopId, { ...buildSubmission(revisionId), editorNames: ['Reviewer'] });

    const { events } = await pullSop(reviewer, sopId);
    expect(events.find(({ kind }) => kind === 'reviewSubmitted').editorNames).toEqual(['Maintenance Tech']);
  });

  it('cannot be the actor of an imported event', async () => {
    const importer = await createTeam(owner, { isAwaitingImport: true });

    await expect(importApproval({ ...importer, memberId: reviewer.memberId }, true)).rejects.toMatchObject({
      reason: 'import_invalid',
    });
  });
});

describe('a reader', () => {
  /** Revision 2 has unapproved text in its draft, a returned submission, a comment and a conflict. */
  async function storeUnapprovedText() {
    const draft = await startRevision(author, await storeApprovedSop(team));
    const { sopId, submissionId } = await storeSubmission(author, draft, { title: 'Unapproved submission' });
    await storeEvent(reviewer, sopId, {
      kind: 'commentAdded',
      submissionId,
      stepId: null,
      text: 'Unapproved comment',
    });
    await storeEvent(reviewer, sopId, { kind: 'reviewReturned', submissionId, reason: 'Unapproved reason' });
    await pushFields(author, sopId, buildFields({ title: 'Unapproved draft' }));
    await pushFields(owner, sopId, {
      title: { value: 'Unapproved conflict', timestampMs: 1, deviceId: 'tablet' },
    });
    return sopId;
  }

  it.each([
    ['no cursor', () => undefined],
    ["an author's cursor", ([version, versionId]) => [version, versionId, 'd', -1]],
    [
      'a cursor that starts before the first version',
      ([version, versionId]) => [version, versionId, 'r', -999],
    ],
    ['a cursor in the middle of a page', ([version, versionId]) => [version, versionId, 'r', -1, 0, '0']],
  ])('receives no unapproved text with %s', async (_name, editCursor) => {
    const sopId = await storeUnapprovedText();
    const since = editCursor((await pullPage(reader)).cursor.split('.'))?.join('.');

    const pageJson = JSON.stringify(await pullPage(reader, since));

    expect(pageJson).toContain(sopId);
    expect(pageJson).not.toContain('Unapproved');
  });

  it("is refused a pending submission's photo, in an SOP that has an approved revision", async () => {
    const draft = await startRevision(author, await approveSopWithPhoto());
    const { photo, url } = await uploadPhoto(server, author, draft.sopId);
    await storeSubmission(author, draft, { steps: [buildStep({ photo })] });

    const response = await server.app.inject({ url, headers: reader.headers });

    expect(response.statusCode).toBe(404);
  });
});

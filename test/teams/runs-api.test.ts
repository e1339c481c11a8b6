import { randomUUID } from 'node:crypto';

import { startTestServer } from '@sop/dev-server/testing';
import { PROBLEM_MEDIA_ID_PREFIX } from '@sop/domain';
import { buildPhoto, buildRunResult, buildRunSteps } from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import {
  buildFields,
  createApiTeam,
  pullSop,
  pushEvent,
  pushFields,
  storeApprovedSop,
  storeDraft,
  storeEvent,
  uploadPhoto,
} from './support/api-team';

const server = await startTestServer();
afterAll(() => server.close());
const team = await createApiTeam(server);
const { reader, author } = team;

let sopId, revisionId;
beforeEach(async () => {
  ({ sopId, revisionId } = await storeApprovedSop(team, undefined, { steps: buildRunSteps() }));
});

const createProblemMediaId = () => `${PROBLEM_MEDIA_ID_PREFIX}${randomUUID()}`;

function buildRunPayload(overrides = {}) {
  const id = randomUUID();
  return { id, kind: 'checklistRunEnded', run: buildRunResult({ id, revisionId, ...overrides }) };
}

function buildProblemPayload(photo) {
  return buildRunPayload({ problems: [{ id: 'leak', stepId: null, note: 'Leak.', photo, reportedAtMs: 1 }] });
}

function buildContinuationPayload(runId, overrides = {}) {
  const handover = { runId, memberName: 'Somebody Else', handedOverAtMs: 1, note: '', completedStepCount: 3 };
  return buildRunPayload({ handovers: [handover], ...overrides });
}

const storeHandover = () =>
  storeEvent(author, sopId, buildRunPayload({ outcome: 'handed_over', stepCompletionTimesMs: { lock: 2 } }));

describe('a run', () => {
  it('is accepted when it follows the rules', async () => {
    expect(await pushEvent(reader, sopId, buildRunPayload())).toBe('accepted');
  });

  it('is rejected when it claims completion without its critical step', async () => {
    const payload = buildRunPayload({ stepCompletionTimesMs: { lock: 2, drain: 3 } });

    expect(await pushEvent(reader, sopId, payload)).toBe('change_invalid');
  });

  it('is rejected when it names a submission other than the approved one', async () => {
    expect(await pushEvent(reader, sopId, buildRunPayload({ submissionId: 'other' }))).toBe(
      'target_not_current',
    );
  });

  it('is rejected when it continues an unknown run', async () => {
    expect(await pushEvent(reader, sopId, buildContinuationPayload('unknown'))).toBe('target_not_current');
  });

  it("is rejected when it alters an earlier shift's step", async () => {
    const payload = buildContinuationPayload(await storeHandover(), {
      stepCompletionTimesMs: { lock: 9, drain: 9, verify: 9 },
    });

    expect(await pushEvent(reader, sopId, payload)).toBe('change_invalid');
  });

  it('is stored with the name and the steps of the earlier shift as the server knows them', async () => {
    const runId = await storeEvent(reader, sopId, buildContinuationPayload(await storeHandover()));

    const { run } = (await pullSop(reader, sopId)).events.find(({ id }) => id === runId);

    expect(run.handovers).toMatchObject([{ memberName: 'Maintenance Tech', completedStepCount: 1 }]);
  });
});

it('rejects the resolution of a problem that its run does not have', async () => {
  const runId = await storeEvent(reader, sopId, buildRunPayload());

  const answer = await pushEvent(author, sopId, {
    kind: 'problemResolved',
    runId,
    problemId: 'leak',
    note: 'Done.',
  });

  expect(answer).toBe('target_not_current');
});

describe("a problem's photo", () => {
  it("cannot be a draft's photo", async () => {
    const { photo } = await uploadPhoto(server, author, sopId);

    expect(await pushEvent(reader, sopId, buildProblemPayload(photo))).toBe('change_invalid');
  });

  it("cannot become a draft's photo", async () => {
    const { photo } = await uploadPhoto(server, reader, sopId, createProblemMediaId());

    expect(await pushFields(author, sopId, buildFields({ 'steps.lock.photo': photo }))).toBe(
      'change_invalid',
    );
  });

  it('is refused from a reader for an SOP that was never approved', async () => {
    const draft = await storeDraft(author);

    const { response } = await uploadPhoto(server, reader, draft.sopId, createProblemMediaId());

    expect(response.json().reason).toBe('not_found');
  });

  it('is refused with other bytes than its run names', async () => {
    const photo = buildPhoto({ mediaId: createProblemMediaId() });
    await storeEvent(author, sopId, buildProblemPayload(photo));

    const { response } = await uploadPhoto(server, reader, sopId, photo.mediaId);

    expect(response.json().reason).toBe('media_conflict');
  });
});

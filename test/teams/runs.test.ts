import {
  answerCheck,
  answerReading,
  approveReview,
  completeStep,
  continueRun,
  convertToTeam,
  findMediaState,
  getRunRecord,
  handOverRun,
  listOpenProblems,
  listRunRows,
  reportProblem,
  resolveProblem,
  setDisplayName,
  startRun,
  startSoloWorkspace,
  stopRun,
} from '@sop/client';
import { buildJpeg, startTestServer } from '@sop/dev-server/testing';
import { buildRunSteps, createApprovedSop, createSubmittedSop } from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { backUpDatabase } from './support/database-backup';
import { hasPhotoFile } from './support/photo-sops';
import {
  createDevice,
  createMemberDevice,
  createOwnerDevice,
  setRoles,
  syncAll,
} from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, reader, sopId;
beforeEach(async () => {
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
  const target = await createSubmittedSop(author.client, { steps: buildRunSteps() });
  sopId = target.sopId;
  await syncAll(author, owner);
  await approveReview(owner.client, target);
  await syncAll(owner, author, reader);
});

async function startAndLock({ client }) {
  await startRun(client, sopId);
  await answerCheck(client, sopId, 'tag', 'passed');
  await completeStep(client, sopId, 'lock');
}

async function recordProblem(client, problemSopId = sopId) {
  const jpeg = { bytes: new Uint8Array(await buildJpeg()), width: 64, height: 48 };
  await startRun(client, problemSopId);
  await reportProblem(client, problemSopId, { stepId: null, note: 'V-33 leaks.', jpeg });
  await stopRun(client, problemSopId, '');
  return (await listOpenProblems(client, problemSopId, 1))[0];
}

describe('a critical failure', () => {
  async function listFailureMail() {
    await server.sendDueMail();
    // The server's own sender may have claimed a message and not yet delivered it.
    await expect.poll(() => server.database.selectFrom('mailOutbox').select('id').execute()).toEqual([]);
    const addresses = [owner, author, reader].map(({ email }) => email);
    return server.inbox.messages.filter(
      ({ to, subject }) => addresses.includes(to) && subject.startsWith('Critical'),
    );
  }

  async function failRun() {
    await startAndLock(reader);
    await answerReading(reader.client, sopId, 'pressure', { text: '2,5', value: 2.5 });
    await stopRun(reader.client, sopId, 'V-31 is passing.');
  }

  it('is mailed once, to the approvers only, although the push is repeated', async () => {
    await failRun();
    reader.network.isLosingResponses = true;
    await reader.sync();
    reader.network.isLosingResponses = false;

    await reader.sync();

    expect((await listFailureMail()).map(({ to }) => to)).toEqual([owner.email]);
  });

  it('is mailed with its reading, its reason and the steps already done', async () => {
    await failRun();

    await reader.sync();

    const [{ text }] = await listFailureMail();
    expect(text).toMatch(/Failed · 2\.5 bar.*V-31 is passing\..*Locks may still be on.*1\. Lock DS-12\./s);
  });

  it('is mailed although its answer was changed', async () => {
    await startAndLock(reader);
    await answerReading(reader.client, sopId, 'pressure', { text: '2', value: 2 });
    await answerReading(reader.client, sopId, 'pressure', { text: '0', value: 0 });
    await stopRun(reader.client, sopId, 'Called away.');

    await reader.sync();

    const [{ text }] = await listFailureMail();
    expect(text).toContain('Failed · 2 bar, changed to: Passed · 0 bar');
  });

  it('is not mailed for a run that was only stopped', async () => {
    await startAndLock(reader);
    await stopRun(reader.client, sopId, 'Called away.');

    await reader.sync();

    expect(await listFailureMail()).toEqual([]);
  });
});

describe("a reader's problem", () => {
  it('reaches another reader with its photo', async () => {
    const otherReader = await createMemberDevice(server, owner, 'Night Operator', ['reader']);
    const { photo } = await recordProblem(reader.client);

    await syncAll(reader, otherReader);

    expect(hasPhotoFile(otherReader, photo)).toBe(true);
  });

  it('cannot be resolved by the reader', async () => {
    const problem = await recordProblem(reader.client);

    await expect(resolveProblem(reader.client, problem, 'Done.')).rejects.toMatchObject({
      reason: 'role_missing',
    });
  });

  it('keeps both resolutions that were made offline', async () => {
    const problem = await recordProblem(reader.client);
    await syncAll(reader, author, owner);
    await resolveProblem(author.client, problem, 'New seal.');
    await resolveProblem(owner.client, problem, 'Ordered a valve.');

    await syncAll(author, owner, reader);

    const { resolutions } = await getRunRecord(reader.client, problem.runId);
    expect(resolutions.map(({ note }) => note)).toEqual(['New seal.', 'Ordered a valve.']);
  });

  it('is open again when the server rejects its resolution', async () => {
    const problem = await recordProblem(reader.client);
    await syncAll(reader, author);
    await resolveProblem(author.client, problem, 'New seal.');
    await setRoles(owner, author, ['reader']);

    await syncAll(author);

    expect(await listOpenProblems(author.client, sopId, 10)).toHaveLength(1);
  });

  it('keeps its photo on the phone of a member who becomes a reader', async () => {
    const { photo } = await recordProblem(reader.client);
    await syncAll(reader, author);
    await setRoles(owner, author, ['reader']);

    await syncAll(author);

    expect(hasPhotoFile(author, photo)).toBe(true);
  });

  it('returns with its photo after a restore of the server', async () => {
    const backup = await backUpDatabase(server);
    const { photo } = await recordProblem(reader.client);
    await reader.sync();
    await backup.restore();

    await syncAll(reader, owner);

    expect(await findMediaState(owner.client, photo.mediaId)).toBe('uploaded');
  });
});

it('keeps the photo of a problem when a solo workspace becomes a team', async () => {
  const founder = await createDevice(server);
  const soloClient = await startSoloWorkspace(founder.session);
  await setDisplayName(soloClient, 'Solo Tech');
  const { photo } = await recordProblem(soloClient, await createApprovedSop(soloClient));
  await founder.signIn('Solo Tech');

  await convertToTeam(founder.session, soloClient, 'South Plant');

  expect(hasPhotoFile(await createMemberDevice(server, founder, 'Operator', ['reader']), photo)).toBe(true);
});

describe('a handover', () => {
  let runId;
  beforeEach(async () => {
    await startAndLock(reader);
    runId = await handOverRun(reader.client, sopId, 'My lock is on.');
    await syncAll(reader, author, owner);
  });

  async function continueAndStop({ client }) {
    await continueRun(client, runId);
    return stopRun(client, sopId, 'Called away.');
  }

  it('is continued by another member in a run that names the first', async () => {
    const nextRunId = await continueAndStop(author);

    await syncAll(author, reader);

    expect((await getRunRecord(reader.client, nextRunId)).event).toMatchObject({
      actor: { name: 'Maintenance Tech' },
      run: { handovers: [{ runId, memberName: 'Operator', completedStepCount: 1 }] },
    });
  });

  it('keeps both records when two members continue it offline', async () => {
    const nextRunIds = [await continueAndStop(author), await continueAndStop(owner)];

    await syncAll(author, owner, reader);

    const rows = await listRunRows(reader.client, 10);
    expect(rows.map((row) => row.runId).sort()).toEqual([runId, ...nextRunIds].sort());
  });
});

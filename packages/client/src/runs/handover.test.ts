import { approveNextRevision, buildRunSteps, createApprovedSop, createTestClient } from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { getWorkspace } from '../workspace/workspace';
import { handOverRun, stopRun } from './end-run';
import { answerCheck, answerReading, completeStep } from './run-actions';
import { findUnfinishedRun, getRunRecord, listWaitingHandovers } from './run-queries';
import { continueRun, startRun } from './start-run';

let client, sopId, runId;
beforeEach(async () => {
  client = await createTestClient();
  sopId = await createApprovedSop(client, { steps: buildRunSteps() });
  await startRun(client, sopId);
  await answerCheck(client, sopId, 'tag', 'passed');
  await completeStep(client, sopId, 'lock');
  runId = await handOverRun(client, sopId, 'My lock is on.');
});

it('lists a handed-over run as waiting', async () => {
  expect(await listWaitingHandovers(client)).toMatchObject([{ runId, completedStepCount: 1 }]);
});

it('stops listing it once this phone continues it', async () => {
  await continueRun(client, runId, 'Night Tech');

  expect(await listWaitingHandovers(client, sopId)).toEqual([]);
});

it('does not list it again after the continuation ends', async () => {
  await continueRun(client, runId, 'Night Tech');

  await stopRun(client, sopId, '');

  expect(await listWaitingHandovers(client)).toEqual([]);
});

it("signs the continuation with the next person's name, and leaves the phone's name alone", async () => {
  await continueRun(client, runId, 'Night Tech');

  const { event } = await getRunRecord(client, await stopRun(client, sopId, ''));

  expect([event.actor.name, (await getWorkspace(client)).member.displayName]).toEqual([
    'Night Tech',
    'Maintenance Tech',
  ]);
});

it('records who did which steps across three shifts', async () => {
  await continueRun(client, runId, 'Night Tech');
  await answerReading(client, sopId, 'level', { text: '5', value: 5 });
  await completeStep(client, sopId, 'drain');

  await continueRun(client, await handOverRun(client, sopId, 'Drained.'), 'Day Tech');

  expect((await findUnfinishedRun(client, sopId)).run.handovers).toMatchObject([
    { runId, memberName: 'Maintenance Tech', completedStepCount: 1, note: 'My lock is on.' },
    { memberName: 'Night Tech', completedStepCount: 2, note: 'Drained.' },
  ]);
});

it("rejects changing an earlier shift's answer", async () => {
  await continueRun(client, runId, 'Night Tech');

  await expect(answerCheck(client, sopId, 'tag', 'failed')).rejects.toMatchObject({
    reason: 'answer_invalid',
  });
});

it('continues on the revision of the first run after it is superseded', async () => {
  await approveNextRevision(client, sopId, { title: 'Revised' });

  await continueRun(client, runId, 'Night Tech');

  expect((await findUnfinishedRun(client, sopId)).revision.number).toBe(1);
});

it('rejects continuing while another run of the SOP is unfinished', async () => {
  await startRun(client, sopId);

  await expect(continueRun(client, runId)).rejects.toMatchObject({ reason: 'run_unfinished' });
});

it('rejects continuing a stopped run', async () => {
  await startRun(client, sopId);
  const stoppedRunId = await stopRun(client, sopId, '');

  await expect(continueRun(client, stoppedRunId)).rejects.toMatchObject({ reason: 'target_not_current' });
});

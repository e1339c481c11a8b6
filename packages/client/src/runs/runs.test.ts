import { createChecklistItem } from '@sop/domain';
import {
  approveNextRevision,
  buildStep,
  createApprovedSop,
  createDraftSop,
  createFakeDependencies,
  createTestClient,
} from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { getRevisionView } from '../sops/revision-view';
import { suspendRevision } from '../sops/revisions';
import { completeRun, stopRun } from './end-run';
import { answerCheck, completeStep } from './run-actions';
import { findUnfinishedRun, listRunRows } from './run-queries';
import { startRun } from './start-run';

const STEP_INCOMPLETE = { reason: 'step_incomplete' };

let dependencies;
let client;
let sopId;
beforeEach(async () => {
  dependencies = createFakeDependencies();
  client = await createTestClient(dependencies);
  sopId = await createApprovedSop(client, {
    steps: [
      buildStep({ id: 'drain', checklist: [createChecklistItem({ id: 'hose', text: 'Hose secured' })] }),
      buildStep({
        id: 'verify',
        isCritical: true,
        checklist: [createChecklistItem({ id: 'gauge', text: 'Gauge at 0 psi' })],
      }),
    ],
  });
  await startRun(client, sopId);
});

async function passStep(stepId, itemId, result = 'passed') {
  await answerCheck(client, sopId, itemId, result);
  await completeStep(client, sopId, stepId);
}

async function suspendSop() {
  await suspendRevision(client, sopId, (await getRevisionView(client, sopId)).revision.id, 'Wrong valve.');
}

it('rejects a run of a draft', async () => {
  await expect(startRun(client, await createDraftSop(client))).rejects.toMatchObject({
    reason: 'revision_not_runnable',
  });
});

it('rejects a new run of a suspended revision', async () => {
  await stopRun(client, sopId, '');
  await suspendSop();

  await expect(startRun(client, sopId)).rejects.toMatchObject({ reason: 'revision_not_runnable' });
});

it('rejects completing a step with an unanswered check', async () => {
  await expect(completeStep(client, sopId, 'drain')).rejects.toMatchObject(STEP_INCOMPLETE);
});

it('rejects completing steps out of order', async () => {
  await expect(passStep('verify', 'gauge')).rejects.toMatchObject(STEP_INCOMPLETE);
});

it('rejects completing a critical step whose check failed', async () => {
  await passStep('drain', 'hose');

  await expect(passStep('verify', 'gauge', 'failed')).rejects.toMatchObject(STEP_INCOMPLETE);
});

it('rejects marking a check of a critical step not applicable', async () => {
  await expect(answerCheck(client, sopId, 'gauge', 'not_applicable')).rejects.toMatchObject({
    reason: 'answer_invalid',
  });
});

it('rejects completing the run after an answer of a completed step is cleared', async () => {
  await passStep('drain', 'hose');
  await passStep('verify', 'gauge');

  await answerCheck(client, sopId, 'hose', 'unanswered');

  await expect(completeRun(client, sopId)).rejects.toMatchObject(STEP_INCOMPLETE);
});

it('keeps the answers after a restart', async () => {
  await answerCheck(client, sopId, 'hose', 'failed');

  const { run } = await findUnfinishedRun(await createTestClient(dependencies), sopId);

  expect(run.answers).toMatchObject({ hose: { result: 'failed' } });
});

it('records who completed which revision, with the failed checks', async () => {
  await passStep('drain', 'hose', 'failed');
  await passStep('verify', 'gauge');

  await completeRun(client, sopId);

  expect(await listRunRows(client, 10)).toMatchObject([
    { outcome: 'completed', memberName: 'Maintenance Tech', revisionNumber: 1, failedCheckCount: 1 },
  ]);
});

it('records the revision that the run started on after it is superseded', async () => {
  await approveNextRevision(client, sopId, { title: 'Revised' });

  await stopRun(client, sopId, 'End of shift');

  expect(await listRunRows(client, 10)).toMatchObject([{ outcome: 'stopped', revisionNumber: 1 }]);
});

it('rejects answers once the revision is suspended', async () => {
  await suspendSop();

  await expect(answerCheck(client, sopId, 'hose', 'passed')).rejects.toMatchObject({
    reason: 'revision_not_runnable',
  });
});

import { createHash } from 'node:crypto';

import {
  acknowledgeRevision,
  continueRun,
  failCriticalStep,
  findUnfinishedRun,
  handOverRun,
  listOpenProblems,
  listWaitingHandovers,
  recordPeriodicReview,
  reportProblem,
  resolveProblem,
  startRun,
  stopRun,
} from '@sop/client';
import { buildJpeg } from '@sop/dev-server/testing';
import { getCalendarDate } from '@sop/domain';

import type { Scene } from './world';

async function reportProblemWithPhoto({ world: { ledger }, client, sopId }: Scene) {
  const bytes = await buildJpeg(8, 8);
  await reportProblem(client, sopId, {
    stepId: null,
    note: 'The seal leaks.',
    jpeg: { bytes, width: 8, height: 8 },
  });
  const photo = (await findUnfinishedRun(client, sopId))?.run.problems.at(-1)?.photo;
  if (photo) ledger.photoHashes.set(photo.mediaId, createHash('sha256').update(bytes).digest('hex'));
}

/** Starts a run or continues a handed-over one, and ends it in one of the ways that need no answers. */
export async function runChecklist(scene: Scene) {
  const { world, client, sopId } = scene;
  const [handover] = await listWaitingHandovers(client, sopId);
  if (handover) await continueRun(client, handover.runId);
  else await startRun(client, sopId);
  if (world.random.drawBoolean()) await reportProblemWithPhoto(scene);

  const firstStep = (await findUnfinishedRun(client, sopId))?.content.steps[0];
  if (firstStep?.isCritical) await failCriticalStep(client, sopId, firstStep.id, 'The valve is passing.');
  else if (world.random.drawBoolean()) await handOverRun(client, sopId, 'Locks are on.');
  else await stopRun(client, sopId, 'Shift ended.');
}

export async function resolveFirstProblem({ client, sopId }: Scene) {
  const [problem] = await listOpenProblems(client, sopId, 1);
  if (problem) await resolveProblem(client, problem, 'Seal replaced.');
}

export function acknowledge({ client, sopId, state }: Scene) {
  return acknowledgeRevision(client, sopId, state.approvedRevision?.id ?? '');
}

export function recordReview({ client, sopId, state }: Scene) {
  const date = getCalendarDate(client.clock.getTime());
  return recordPeriodicReview(client, sopId, state.approvedRevision?.id ?? '', {
    outcome: 'no_change',
    findings: '',
    inspection: { machine: 'Pump P-3', date, employeeNames: ['Operator'], inspectorName: 'Safety Lead' },
  });
}

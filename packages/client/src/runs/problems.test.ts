import { buildRunSteps, createApprovedSop, createFakeDependencies, createTestClient } from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { deleteOrphanedMedia } from '../media/media-cleanup';
import { deleteEvents } from '../sops/event-store';
import { stopRun } from './end-run';
import { listOpenProblems, removeProblem, reportProblem, resolveProblem } from './problems';
import { findUnfinishedRun, getRunRecord } from './run-queries';
import { startRun } from './start-run';

const REPORT = {
  stepId: 'drain',
  note: 'V-33 leaks.',
  jpeg: { bytes: Uint8Array.of(1, 2), width: 3, height: 2 },
};

let dependencies, client, sopId;
beforeEach(async () => {
  dependencies = createFakeDependencies();
  client = await createTestClient(dependencies);
  sopId = await createApprovedSop(client, { steps: buildRunSteps() });
  await startRun(client, sopId);
});

async function recordProblem() {
  await reportProblem(client, sopId, REPORT);
  await stopRun(client, sopId, '');
  return (await listOpenProblems(client, sopId, 10))[0];
}

it('lists a problem on its SOP once its run has ended', async () => {
  expect(await recordProblem()).toMatchObject({
    note: 'V-33 leaks.',
    stepNumber: 2,
    reporterName: 'Maintenance Tech',
    photo: { width: 3 },
  });
});

it('stops listing a resolved problem', async () => {
  await resolveProblem(client, await recordProblem(), 'New seal.');

  expect(await listOpenProblems(client, sopId, 10)).toEqual([]);
});

it("keeps a resolution in the run's record", async () => {
  const problem = await recordProblem();

  await resolveProblem(client, problem, 'New seal.');

  expect((await getRunRecord(client, problem.runId)).resolutions).toMatchObject([{ note: 'New seal.' }]);
});

it('lists a problem again when its resolution is undone', async () => {
  const problem = await recordProblem();
  await resolveProblem(client, problem, 'New seal.');
  const { resolutions } = await getRunRecord(client, problem.runId);

  await deleteEvents(client, [resolutions[0].id]);

  expect(await listOpenProblems(client, sopId, 10)).toHaveLength(1);
});

it('leaves no file behind when a report is rejected', async () => {
  await expect(reportProblem(client, sopId, { ...REPORT, note: ' ' })).rejects.toMatchObject({
    reason: 'text_missing',
  });

  expect(dependencies.fileStore.files.size).toBe(0);
});

it('deletes the photo of a removed problem', async () => {
  await reportProblem(client, sopId, REPORT);
  const [problem] = (await findUnfinishedRun(client, sopId)).run.problems;

  await removeProblem(client, sopId, problem.id);

  expect(dependencies.fileStore.files.size).toBe(0);
});

it('keeps the photo of a recorded problem through a clean-up', async () => {
  await recordProblem();

  await deleteOrphanedMedia(client);

  expect(dependencies.fileStore.files.size).toBe(1);
});

import { MAX_RUN_NOTE_LENGTH } from '@sop/domain';
import { buildRunSteps, buildStep, createApprovedSop, createTestClient } from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { failCriticalStep, handOverRun, stopRun } from './end-run';
import { answerCheck, answerReading } from './run-actions';
import { findUnfinishedRun, getRunRecord } from './run-queries';
import { startRun } from './start-run';

let client, sopId;
beforeEach(async () => {
  client = await createTestClient();
  sopId = await createApprovedSop(client, {
    steps: [...buildRunSteps(), buildStep({ id: 'try-start', isCritical: true })],
  });
  await startRun(client, sopId);
});

const getRecordedRun = async (runId) => (await getRunRecord(client, runId)).event.run;
const failPressure = () => answerReading(client, sopId, 'pressure', { text: '2,5', value: 2.5 });

describe('a reading', () => {
  it('fails when out of range, and keeps the typed text in the record', async () => {
    await answerReading(client, sopId, 'level', { text: '100,5', value: 100.5 });

    const { answers } = await getRecordedRun(await stopRun(client, sopId, ''));

    expect(answers.level).toMatchObject({ result: 'failed', reading: { text: '100,5', value: 100.5 } });
  });

  it('cannot be passed without a value', async () => {
    await expect(answerCheck(client, sopId, 'level', 'passed')).rejects.toMatchObject({
      reason: 'answer_invalid',
    });
  });

  it('keeps a failed value that is typed over', async () => {
    await failPressure();

    await answerReading(client, sopId, 'pressure', { text: '0,25', value: 0.25 });

    const { replacedFailures } = await getRecordedRun(await stopRun(client, sopId, ''));
    expect(replacedFailures).toMatchObject([{ itemId: 'pressure', reading: { value: 2.5 } }]);
  });
});

describe('a critical failure', () => {
  it('makes a stopped run a failed one', async () => {
    await failPressure();

    const run = await getRecordedRun(await stopRun(client, sopId, 'V-31 is passing.'));

    expect(run).toMatchObject({ outcome: 'failed', failedStepId: 'verify', stopReason: 'V-31 is passing.' });
  });

  it('is recorded for a step without checks', async () => {
    const run = await getRecordedRun(await failCriticalStep(client, sopId, 'try-start', 'It started.'));

    expect(run).toMatchObject({ outcome: 'failed', failedStepId: 'try-start' });
  });

  it('requires a reason', async () => {
    await failPressure();

    await expect(stopRun(client, sopId, ' ')).rejects.toMatchObject({ reason: 'text_missing' });
  });

  it('cannot be handed over', async () => {
    await failPressure();

    await expect(handOverRun(client, sopId, 'Yours.')).rejects.toMatchObject({ reason: 'step_incomplete' });
  });
});

it('keeps the run when its reason exceeds MAX_RUN_NOTE_LENGTH', async () => {
  const reason = 'x'.repeat(MAX_RUN_NOTE_LENGTH + 1);

  await expect(stopRun(client, sopId, reason)).rejects.toMatchObject({ reason: 'note_too_long' });

  expect(await findUnfinishedRun(client, sopId)).not.toBeNull();
});

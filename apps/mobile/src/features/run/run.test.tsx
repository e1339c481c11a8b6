import { archiveSop, completeStep, deleteSop, listRunRows } from '@sop/client';
import { createChecklistItem, createSafetyNote } from '@sop/domain';
import { approveNextRevision, buildStep, buildSteps, suspendApprovedRevision } from '@sop/fakes';
import { fireEvent } from 'expo-router/testing-library';

import {
  advanceTime,
  enterText,
  press,
  renderApp,
  restartApp,
  screen,
} from '../../../../../test/support/render-app';
import { createRun, openRun, pressAfterGuard } from '../../../../../test/support/runs';

const PLAIN_STEPS = buildSteps('Notify the operators.', 'Press STOP.', 'Open DS-12.');
const CHECKED_STEP = buildStep({
  text: 'Open drain V-33.',
  checklist: [
    createChecklistItem({ id: 'hose', text: 'Hose secured' }),
    createChecklistItem({ id: 'gauge', text: 'Gauge at 0 psi' }),
  ],
});
const CRITICAL_STEP = { ...CHECKED_STEP, isCritical: true };

async function chooseAnswer(checkText, answerName) {
  await press(`Other answers for ${checkText}`);
  await press(answerName, 'radio');
}

describe('steps', () => {
  it("puts a step's warning before its text", async () => {
    const note = createSafetyNote({
      id: 'hot',
      level: 'caution',
      text: 'Hot water.',
      stepId: CHECKED_STEP.id,
    });
    await openRun([CHECKED_STEP], { safetyNotes: [note] });

    const texts = await screen.findAllByText(/Hot water|Open drain/);

    expect(texts[0]).toHaveTextContent('Hot water.');
    expect(texts[1]).toHaveTextContent(/^Open drain/);
  });

  it('keeps an equipment tag on one line', async () => {
    await openRun([CHECKED_STEP]);

    expect(await screen.findByText('Open drain V-\u206033.')).toBeOnTheScreen();
  });

  it('completes only one step on a double tap', async () => {
    const { getRun } = await openRun(PLAIN_STEPS);

    await pressAfterGuard('Done, next');
    await screen.findByText('Step 2 of 3');
    await advanceTime(300);
    await press('Done, next');

    expect(Object.keys((await getRun()).stepCompletionTimesMs)).toEqual([PLAIN_STEPS[0].id]);
  });

  it('goes back to a completed step', async () => {
    await openRun(PLAIN_STEPS);
    await pressAfterGuard('Done, next');

    await press('Previous step');

    expect(screen.getByText('Notify the operators.')).toBeOnTheScreen();
    expect(screen.getByText('Done 09:00')).toBeOnTheScreen();
  });

  it('returns from the PPE and hazards to the same step', async () => {
    await openRun(PLAIN_STEPS);
    await pressAfterGuard('Done, next');

    await press('PPE and hazards');
    await pressAfterGuard('Go to step 2');

    expect(screen.getByText('Press STOP.')).toBeOnTheScreen();
  });

  it('resumes at the right step with its answers after a kill', async () => {
    const device = await openRun([PLAIN_STEPS[0], CHECKED_STEP]);
    await pressAfterGuard('Done, next');
    await press(/Hose secured/, 'checkbox');

    await restartApp(device, `/sop/${device.sopId}/run`);

    expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Hose secured, Passed · 09:00' })).toBeChecked();
  });

  it('stays on a step whose completion cannot be stored, and says why', async () => {
    const { services } = await openRun(PLAIN_STEPS);
    services.setDiskFull(true);

    await pressAfterGuard('Done, next');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});

describe('checks', () => {
  it('counts the checks that block the step', async () => {
    await openRun([CHECKED_STEP]);

    await press(/Hose secured/, 'checkbox');

    expect(await screen.findByRole('button', { name: '1 check left' })).toBeDisabled();
  });

  it('stores fast taps on different checks', async () => {
    const { getRun } = await openRun([CHECKED_STEP]);

    for (const checkbox of await screen.findAllByRole('checkbox')) fireEvent.press(checkbox);
    await advanceTime(10);

    expect((await getRun()).answers).toMatchObject({
      hose: { result: 'passed' },
      gauge: { result: 'passed' },
    });
  });

  it('clears a passed check on a second tap', async () => {
    const { getRun } = await openRun([CHECKED_STEP]);
    await press(/Hose secured/, 'checkbox');

    await press(/Hose secured, Passed/, 'checkbox');

    expect((await getRun()).answers).toEqual({});
  });

  it('does not pass a failed check on a single tap', async () => {
    const { getRun } = await openRun([CHECKED_STEP]);
    await chooseAnswer('Hose secured', 'Failed');

    await press(/Hose secured, Failed/, 'checkbox');

    expect((await getRun()).answers.hose.result).toBe('failed');
  });

  it('offers no "Not applicable" on a critical step', async () => {
    await openRun([CRITICAL_STEP]);

    await press('Other answers for Hose secured');

    expect(screen.getByRole('radio', { name: 'Failed' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Not applicable' })).toBeNull();
  });

  it('leads from a failed critical check to a stopped run', async () => {
    await openRun([CRITICAL_STEP]);
    await chooseAnswer('Gauge at 0 psi', 'Failed');

    await pressAfterGuard('Stop the run');
    await enterText('Why are you stopping?', 'V-31 is passing.');
    await press('Stop and record');

    expect(await screen.findByText('Run record')).toBeOnTheScreen();
    expect(screen.getByText('V-31 is passing.')).toBeOnTheScreen();
  });
});

describe('ending', () => {
  it("lists the failed checks and the user's name before finishing", async () => {
    await openRun([CHECKED_STEP]);
    await chooseAnswer('Hose secured', 'Not applicable');
    await chooseAnswer('Gauge at 0 psi', 'Failed');

    await pressAfterGuard('Done, next');

    expect(await screen.findByText('Failed · Step 1')).toBeOnTheScreen();
    expect(screen.getByText('Signing as Maintenance Tech')).toBeOnTheScreen();
  });

  it('records a finished run and opens its record', async () => {
    const device = await createRun([PLAIN_STEPS[0]]);
    await completeStep(device.client, device.sopId, PLAIN_STEPS[0].id);
    await renderApp(device, `/sop/${device.sopId}/run`);

    await pressAfterGuard('Finish run');

    expect(await screen.findByText('Run record')).toBeOnTheScreen();
    expect(await listRunRows(device.client, 10)).toMatchObject([{ outcome: 'completed' }]);
  });

  it('keeps the run to resume later, and lets the screen sleep again', async () => {
    const { getRun, state } = await openRun(PLAIN_STEPS);
    await press('Close');
    expect(state.isScreenKeptAwake).toBe(true);

    await press(/Resume later/);

    expect(await getRun()).toBeDefined();
    expect(state.isScreenKeptAwake).toBe(false);
  });

  it('does not stop without a reason', async () => {
    const { getRun } = await openRun(PLAIN_STEPS);
    await press('Close');
    await press(/Stop with a reason/);

    await press('Stop and record');

    expect(screen.getByText(/Give a reason/)).toBeOnTheScreen();
    expect(await getRun()).toBeDefined();
  });
});

describe('a revision that changes status during its run', () => {
  async function openRunAfter(changeStatus) {
    const device = await createRun(PLAIN_STEPS);
    await changeStatus(device.client, device.sopId);
    await renderApp(device, `/sop/${device.sopId}/run`);
  }

  it('can only be stopped once it is suspended', async () => {
    await openRunAfter(suspendApprovedRevision);

    expect(await screen.findByText('Do not use rev 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop the run' })).toBeOnTheScreen();
    expect(screen.queryByText('Notify the operators.')).toBeNull();
  });

  it.each([
    [
      'Rev 2 has replaced rev 1',
      (client, sopId) => approveNextRevision(client, sopId, { steps: [CHECKED_STEP] }),
    ],
    ['This procedure was archived', archiveSop],
    ['This procedure was moved to Trash', deleteSop],
  ])('goes on under the warning "%s"', async (expectedWarning, changeStatus) => {
    await openRunAfter(changeStatus);

    await pressAfterGuard('Done, next');

    expect(await screen.findByText('Press STOP.')).toBeOnTheScreen();
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });
});

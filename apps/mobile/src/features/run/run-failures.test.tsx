import {
  answerCheck,
  completeStep,
  enableBackup,
  findUnfinishedRun,
  handOverRun,
  listOpenProblems,
  reportProblem,
  startRun,
  stopRun,
} from '@sop/client';
import { createSafetyNote, MS_PER_DAY, MS_PER_MINUTE } from '@sop/domain';
import { approveNextRevision, buildRunSteps, buildStep, createApprovedSop } from '@sop/fakes';

import { waitForFile } from '../../../../../test/support/exported-files';
import {
  extractPageTextsInChildProcess,
  renderPdfInChildProcess,
} from '../../../../../test/support/pdf-process';
import {
  advanceTime,
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
  setAppState,
} from '../../../../../test/support/render-app';
import { pressAfterGuard } from '../../../../../test/support/runs';
import { createTestTeam, openApp } from '../../../../../test/support/team';
import { FAILURE_TIMEOUT_MINUTES } from './abandoned-runs';

const [LOCK_STEP, DRAIN_STEP, VERIFY_STEP] = buildRunSteps();

/** Starts a run, and completes its first step if that is LOCK_STEP. */
async function createRun(steps, overrides = {}) {
  const device = await createTestDevice();
  const { client } = device;
  const sopId = await createApprovedSop(client, { steps, ...overrides });
  await startRun(client, sopId);
  if (steps[0] === LOCK_STEP) {
    await answerCheck(client, sopId, 'tag', 'passed');
    await completeStep(client, sopId, 'lock');
  }
  return { ...device, sopId, getRun: async () => (await findUnfinishedRun(client, sopId))?.run };
}

async function openRun(steps, overrides = {}) {
  const device = await createRun(steps, overrides);
  await renderApp(device, `/sop/${device.sopId}/run`);
  return device;
}

async function enterReading(checkName, text) {
  await press(checkName);
  await enterText(/^Reading in/, text);
  await press('Record');
}

describe('a reading', () => {
  it('passes with a decimal comma', async () => {
    await openRun([DRAIN_STEP]);

    await enterReading(/^Sump level/, '40,5');

    expect(await screen.findByText(/^Passed · 40\.5 mm/)).toBeOnTheScreen();
  });

  it('stores nothing for text that is not a number, and says so', async () => {
    const { getRun } = await openRun([DRAIN_STEP]);

    await enterReading(/^Sump level/, '4o');

    expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
    expect((await getRun()).answers).toEqual({});
  });

  it.each([
    [/^1 mm/, 'passed'],
    [/^1000 mm/, 'failed'],
  ])('asks what 1,000 means, and records %s as %s', async (choiceName, expectedResult) => {
    const { getRun } = await openRun([DRAIN_STEP]);
    await enterReading(/^Sump level/, '1,000');

    await press(choiceName);

    expect((await getRun()).answers.level).toMatchObject({
      result: expectedResult,
      reading: { text: '1,000' },
    });
  });

  it('offers no "Passed" without a value', async () => {
    await openRun([DRAIN_STEP]);

    await press('Other answers for Sump level');

    expect(screen.getByRole('radio', { name: /^Failed/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Passed' })).toBeNull();
  });
});

describe('a critical step', () => {
  it('shows the steps already done when its reading fails', async () => {
    await openRun([LOCK_STEP, VERIFY_STEP]);

    await enterReading(/^Casing pressure/, '2');

    expect(await screen.findByText('Locks may still be on')).toBeOnTheScreen();
    expect(screen.getByText('Lock DS-12.')).toBeOnTheScreen();
  });

  it('asks for the reason when the failed run is closed', async () => {
    await openRun([VERIFY_STEP]);
    await enterReading(/^Casing pressure/, '2');

    await press('Close');

    expect(screen.getByText('Critical step 1 failed')).toBeOnTheScreen();
  });

  it('asks before a failed reading is typed over', async () => {
    await openRun([VERIFY_STEP]);
    await enterReading(/^Casing pressure/, '2');

    await press(/^Casing pressure/);

    expect(screen.getByText('Was the failure a mistake?')).toBeOnTheScreen();
  });

  it('can be failed without checks', async () => {
    await openRun([LOCK_STEP, buildStep({ isCritical: true })]);

    await press('Fail this step');
    await enterText('Why are you stopping?', 'The pump started.');
    await press('Stop and record');

    expect(await screen.findByText('Stopped: critical step 2 failed')).toBeOnTheScreen();
  });
});

describe('a run that is left after a critical failure', () => {
  const FAILED_TITLE = 'Stopped: critical step 1 failed';

  async function openFailedRun() {
    const device = await openRun([VERIFY_STEP]);
    await enterReading(/^Casing pressure/, '2');
    return device;
  }

  it('is recorded when the app enters the background', async () => {
    await openFailedRun();

    await setAppState('background');

    expect(await screen.findByText(FAILED_TITLE)).toBeOnTheScreen();
  });

  it('stays open in the background while its reason is being typed', async () => {
    const { getRun } = await openFailedRun();
    await press('Close');

    await setAppState('background');

    expect(await getRun()).toBeDefined();
  });

  it('is recorded after the timeout', async () => {
    const { services } = await openFailedRun();
    services.clock.advance(FAILURE_TIMEOUT_MINUTES * MS_PER_MINUTE);

    await advanceTime(MS_PER_MINUTE);

    expect(await screen.findByText(FAILED_TITLE)).toBeOnTheScreen();
  });

  it('is recorded at the next start of the app', async () => {
    const device = await createRun([VERIFY_STEP]);
    await answerCheck(device.client, device.sopId, 'pressure', 'failed');
    device.services.clock.advance(MS_PER_DAY);

    await renderApp(device, '/records');

    expect(await screen.findByText('Critical step failed')).toBeOnTheScreen();
  });
});

it('keeps a run without a critical failure open in the background', async () => {
  const { getRun } = await openRun([DRAIN_STEP]);
  await enterReading(/^Sump level/, '500');

  await setAppState('background');

  expect(await getRun()).toBeDefined();
});

describe('a problem', () => {
  it('is reported with a note and a photo', async () => {
    const { getRun } = await openRun([DRAIN_STEP]);
    await press('Report a problem');
    await enterText('What is wrong?', 'V-33 leaks.');
    await press('Add a photo');
    await press(/gallery/i);

    await press('Report');

    expect((await getRun()).problems).toMatchObject([
      { stepId: 'drain', note: 'V-33 leaks.', photo: { mediaId: expect.stringMatching(/^problem-/) } },
    ]);
  });

  it('keeps its note when it cannot be stored', async () => {
    const { services } = await openRun([DRAIN_STEP]);
    await press('Report a problem');
    await enterText('What is wrong?', 'V-33 leaks.');
    services.setDiskFull(true);

    await press('Report');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('V-33 leaks.');
  });

  it('is resolved from the SOP', async () => {
    const device = await createRun([DRAIN_STEP]);
    const { client, sopId } = device;
    await reportProblem(client, sopId, { stepId: 'drain', note: 'V-33 leaks.', jpeg: null });
    await stopRun(client, sopId, '');
    await renderApp(device, `/sop/${sopId}`);

    await press('Resolve: V-33 leaks.');
    await enterText('What was done?', 'New seal.');
    await press('Mark resolved');

    expect(await listOpenProblems(client, sopId, 10)).toEqual([]);
  });

  it('is listed for a reader without "Resolve"', async () => {
    const { reader, approveSop } = await createTestTeam();
    const { sopId } = await approveSop();
    await startRun(reader.client, sopId);
    await reportProblem(reader.client, sopId, { stepId: null, note: 'V-33 leaks.', jpeg: null });
    await stopRun(reader.client, sopId, '');

    await openApp(reader, `/sop/${sopId}`);

    expect(await screen.findByText('V-33 leaks.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Resolve/ })).toBeNull();
  });
});

describe('a handover', () => {
  async function createHandover() {
    const device = await createRun([LOCK_STEP, buildStep()]);
    return { ...device, runId: await handOverRun(device.client, device.sopId, 'My lock is on.') };
  }

  async function takeOver() {
    const device = await createHandover();
    await renderApp(device, `/record/${device.runId}`);
    await pressAfterGuard('Continue this run');
    await pressAfterGuard('Continue at step 2');
    await enterText('Full name', 'Night Tech');
    await press('Take over');
  }

  it('ends the run with a note', async () => {
    await openRun([LOCK_STEP, DRAIN_STEP]);
    await press('Close');
    await press(/^Hand over to the next shift/);
    await enterText('Note for the next shift', 'My lock is on.');

    await press('Hand over');

    expect(await screen.findByRole('button', { name: 'Continue this run' })).toBeOnTheScreen();
  });

  it('is announced to someone who starts the procedure again', async () => {
    const device = await createHandover();

    await renderApp(device, `/sop/${device.sopId}/run`);

    expect(await screen.findByText('Maintenance Tech handed over a run')).toBeOnTheScreen();
  });

  it('is signed by the next person on a solo phone', async () => {
    await takeOver();

    await pressAfterGuard('Done, next');

    expect(await screen.findByText('Signing as Night Tech')).toBeOnTheScreen();
  });

  it('shows in the record who did which step', async () => {
    await takeOver();
    await pressAfterGuard('Done, next');

    await pressAfterGuard('Finish run');

    expect(await screen.findByText('Done 09:00 by Maintenance Tech')).toBeOnTheScreen();
    expect(screen.getByText('Done 09:00 by Night Tech')).toBeOnTheScreen();
  });
});

describe('reading aloud', () => {
  it("says a step's warning first, then its text and its checks", async () => {
    const note = createSafetyNote({ id: 'hot', level: 'caution', text: 'Hot water.', stepId: 'drain' });
    const { state } = await openRun([DRAIN_STEP], { safetyNotes: [note] });

    await press('Read aloud');

    expect(state.voice.spokenTexts).toEqual([
      'Caution. Hot water.',
      'Step 1 of 1. Open drain V-33.',
      'Reading: Sump level. At most 100 mm',
    ]);
  });

  it('goes on with the next step', async () => {
    const { state } = await openRun([buildStep(), buildStep({ text: 'Press STOP.' })]);
    await press('Read aloud');

    await pressAfterGuard('Done, next');

    expect(state.voice.spokenTexts.at(-1)).toBe('Step 2 of 2. Press STOP.');
  });

  it('starts with the warning that the revision has been replaced', async () => {
    const device = await createRun([DRAIN_STEP]);
    await approveNextRevision(device.client, device.sopId, { title: 'Revised' });
    await renderApp(device, `/sop/${device.sopId}/run`);

    await press('Read aloud');

    expect(device.state.voice.spokenTexts[0]).toBe('Rev 2 has replaced rev 1');
  });
});

it('says at the start how long ago a team phone synced', async () => {
  const { reader, approveSop } = await createTestTeam();
  const { sopId } = await approveSop();
  reader.setServerReachable(false);
  reader.services.clock.advance(3 * MS_PER_DAY);

  await openApp(reader, `/sop/${sopId}/run`);

  expect(await screen.findByText('This phone last synced 3 days ago')).toBeOnTheScreen();
});

it('warns at the start when a solo phone has a backup that has never synced', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await enableBackup(device.client);

  await renderApp(device, `/sop/${sopId}/run`);

  expect(await screen.findByText('This phone has not synced yet')).toBeOnTheScreen();
});

it('shares the record as a PDF', async () => {
  const device = await createRun([LOCK_STEP, DRAIN_STEP]);
  device.services.printer.renderPdf = renderPdfInChildProcess;
  await renderApp(device, `/record/${await stopRun(device.client, device.sopId, 'Called away.')}`);

  await pressAfterGuard('Export PDF record');

  const { bytes } = await waitForFile(device.state.sharedFiles);
  expect(extractPageTextsInChildProcess(bytes)[0]).toContain('Called away.');
});

import { handOverRun } from '@sop/client';
import { buildStep } from '@sop/fakes';

import { enterText, press, renderApp, screen } from '../../../../../test/support/render-app';
import { createRun, DRAIN_STEP, LOCK_STEP, openRun, pressAfterGuard } from '../../../../../test/support/runs';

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

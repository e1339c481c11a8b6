import { answerCheck } from '@sop/client';
import { MS_PER_DAY, MS_PER_MINUTE } from '@sop/domain';
import { buildStep } from '@sop/fakes';

import {
  advanceTime,
  enterText,
  press,
  renderApp,
  screen,
  setAppState,
} from '../../../../../test/support/render-app';
import {
  createRun,
  DRAIN_STEP,
  enterReading,
  LOCK_STEP,
  openRun,
  VERIFY_STEP,
} from '../../../../../test/support/runs';
import { FAILURE_TIMEOUT_MINUTES } from './abandoned-runs';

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

import { answerReading, completeRun, completeStep, failCriticalStep, startRun, stopRun } from '@sop/client';
import { MS_PER_MINUTE } from '@sop/domain';

import { renderApp, screen } from '../../../../../test/support/render-app';
import { createRun, VERIFY_STEP } from '../../../../../test/support/runs';

const BANNER_TITLE = 'A run failed a critical step';

async function createFailedRun() {
  const device = await createRun([VERIFY_STEP]);
  await failCriticalStep(device.client, device.sopId, VERIFY_STEP.id, 'V-31 is passing.');
  device.services.clock.advance(MS_PER_MINUTE);
  return device;
}

it.each(['', '/run'])('warns the next person on "/sop/<id>%s"', async (path) => {
  const device = await createFailedRun();

  await renderApp(device, `/sop/${device.sopId}${path}`);

  expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('stays after a later run that was stopped', async () => {
  const device = await createFailedRun();
  await startRun(device.client, device.sopId);
  await stopRun(device.client, device.sopId, 'Called away.');

  await renderApp(device, `/sop/${device.sopId}`);

  expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('ends once a later run is completed', async () => {
  const device = await createFailedRun();
  const { client, sopId } = device;
  await startRun(client, sopId);
  await answerReading(client, sopId, 'pressure', { text: '0', value: 0 });
  await completeStep(client, sopId, VERIFY_STEP.id);
  await completeRun(client, sopId);

  await renderApp(device, `/sop/${sopId}`);

  await screen.findByText(/^Approved by/);
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

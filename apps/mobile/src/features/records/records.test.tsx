import { answerCheck, completeRun, completeStep, startRun, stopRun } from '@sop/client';
import { createChecklistItem, MS_PER_DAY } from '@sop/domain';
import { buildStep, createApprovedSop, suspendApprovedRevision } from '@sop/fakes';

import { createTestDevice, press, renderApp, screen } from '../../../../../test/support/render-app';

const STEP = buildStep({
  checklist: [
    createChecklistItem({ id: 'hose', text: 'Hose secured' }),
    createChecklistItem({ id: 'gauge', text: 'Gauge at 0 psi' }),
  ],
});

async function createStartedRun(client, title = 'Pump P-3 lockout') {
  const sopId = await createApprovedSop(client, { title, steps: [STEP] });
  await startRun(client, sopId);
  await answerCheck(client, sopId, 'hose', 'passed');
  return sopId;
}

it('has an empty state', async () => {
  await renderApp(await createTestDevice(), '/records');

  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});

it('lists unfinished runs before ended ones', async () => {
  const device = await createTestDevice();
  await createStartedRun(device.client, 'Baler lockout');
  device.services.clock.advance(MS_PER_DAY);
  await stopRun(device.client, await createStartedRun(device.client), 'Shift ended.');

  await renderApp(device, '/records');

  const rows = await screen.findAllByRole('button', { name: /lockout/ });
  expect(rows[0]).toHaveTextContent(/Baler lockout.*Unfinished/);
  expect(rows[1]).toHaveTextContent(
    /Rev 1.*Pump P-3 lockout.*Stopped.*Maintenance Tech · Jan 11, 2027, 09:00/,
  );
});

it('shows the failed checks of a completed run on its row', async () => {
  const device = await createTestDevice();
  const sopId = await createStartedRun(device.client);
  await answerCheck(device.client, sopId, 'gauge', 'failed');
  await completeStep(device.client, sopId, STEP.id);
  await completeRun(device.client, sopId);

  await renderApp(device, '/records');

  expect(await screen.findByRole('button', { name: /lockout/ })).toHaveTextContent(
    /Completed.*1 failed check/,
  );
});

it('says "Do not use" only on the runs of a suspended revision', async () => {
  const device = await createTestDevice();
  const sopId = await createStartedRun(device.client);
  await stopRun(device.client, sopId, 'Wrong breaker.');
  await stopRun(device.client, await createStartedRun(device.client, 'Baler lockout'), 'Shift ended.');
  await suspendApprovedRevision(device.client, sopId);

  await renderApp(device, '/records');

  expect(await screen.findByRole('button', { name: /Pump/ })).toHaveTextContent(/Do not use/);
  expect(screen.getByRole('button', { name: /Baler/ })).not.toHaveTextContent(/Do not use/);
});

it("lists only one SOP's runs on that SOP's records", async () => {
  const device = await createTestDevice();
  const sopId = await createStartedRun(device.client);
  const otherSopId = await createStartedRun(device.client, 'Baler lockout');
  await stopRun(device.client, otherSopId, 'Shift ended.');
  await startRun(device.client, otherSopId);

  await renderApp(device, `/sop/${sopId}/records`);

  expect(await screen.findByText('Pump P-3 lockout')).toBeOnTheScreen();
  expect(screen.queryByText('Baler lockout')).toBeNull();
});

it('tells an unanswered check and an undone step from passed ones', async () => {
  const device = await createTestDevice();
  await stopRun(device.client, await createStartedRun(device.client), 'Shift ended.');
  await renderApp(device, '/records');

  await press(/Pump P-3 lockout/);

  expect(await screen.findByText('Passed · 09:00')).toBeOnTheScreen();
  expect(screen.getByText('Not answered')).toBeOnTheScreen();
  expect(screen.getByText('Not done')).toBeOnTheScreen();
});

it('gives the date of an answer from an earlier day', async () => {
  const device = await createTestDevice();
  const sopId = await createStartedRun(device.client);
  device.services.clock.advance(MS_PER_DAY);

  await renderApp(device, `/record/${await stopRun(device.client, sopId, 'Shift ended.')}`);

  expect(await screen.findByText('Passed · Jan 10, 2027, 09:00')).toBeOnTheScreen();
});

import { countSops, discardRevision, getDraftContent, getRevisionView, suspendRevision } from '@sop/client';
import { createEnergySource } from '@sop/domain';
import { approveNextRevision, buildSteps, createApprovedSop, createDraftSop, reviseSop } from '@sop/fakes';
import { fireEvent } from 'expo-router/testing-library';

import {
  advanceTime,
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

let device;
let sopId;
beforeEach(async () => {
  device = await createTestDevice();
  sopId = await createApprovedSop(device.client, {
    steps: buildSteps('Wait 2 minutes.'),
    energySources: [
      createEnergySource({
        id: 'e',
        type: 'electrical',
        labelNumber: 1,
        magnitude: '480 V',
        isolationPoint: 'DS-12',
      }),
    ],
  });
});

const openDetail = (query = '') => renderApp(device, `/sop/${sopId}${query}`);
const getView = () => getRevisionView(device.client, sopId);

async function chooseFromMenu(label: string) {
  await press('More actions');
  await press(label);
}

it('says that a solo approval is a self-approval', async () => {
  await openDetail();

  expect(
    await screen.findByText('Jan 10, 2027, 09:00 · Self-approved\nNext review Jan 10, 2028'),
  ).toBeOnTheScreen();
});

it('shows the energy sources with their labels', async () => {
  await openDetail();

  expect(await screen.findByText('E-1')).toBeOnTheScreen();
  expect(screen.getByText('Electrical, 480 V')).toBeOnTheScreen();
});

it('shows the approved text, and says why, while the next revision is a draft', async () => {
  await reviseSop(device.client, sopId, { steps: buildSteps('Wait 5 minutes.') });

  await openDetail();

  expect(await screen.findByText('Wait 2 minutes.')).toBeOnTheScreen();
  expect(screen.getByText('Keep using rev 1 until it is approved.')).toBeOnTheScreen();
});

it('does not offer to run a superseded revision', async () => {
  const { revision } = await getView();
  await approveNextRevision(device.client, sopId, { scope: 'Pump house' });

  await openDetail(`?revisionId=${revision.id}`);

  expect(await screen.findByText('This is an old revision')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Run checklist' })).toBeNull();
});

it('shows the reason instead of the run button after a suspension', async () => {
  await openDetail();
  await chooseFromMenu('Suspend');
  await enterText('What is wrong with it?', 'DS-12 feeds P-4.');

  await press('Suspend');

  expect(await screen.findByText(/^DS-\u206012 feeds P-\u20604\./)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Run checklist' })).toBeNull();
});

it('asks for a reason before suspending', async () => {
  await openDetail();
  await chooseFromMenu('Suspend');

  await press('Suspend');

  expect(await screen.findByText(/Give a reason/)).toBeOnTheScreen();
});

it('keeps the typed reason when the disk is full', async () => {
  await openDetail();
  await chooseFromMenu('Suspend');
  await enterText('What is wrong with it?', 'DS-12 feeds P-4.');
  device.services.setDiskFull(true);

  await press('Suspend');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('DS-12 feeds P-4.')).toBeOnTheScreen();
});

it('offers the run again after a reinstatement', async () => {
  await suspendRevision(device.client, sopId, (await getView()).revision.id, 'Wrong breaker.');
  await openDetail();
  await chooseFromMenu('Reinstate');
  await enterText('Why is it safe to use?', 'The drawing was wrong.');

  await press('Reinstate');

  expect(await screen.findByRole('button', { name: 'Run checklist' })).toBeOnTheScreen();
});

it('returns to the approved revision when the draft on screen is discarded', async () => {
  await reviseSop(device.client, sopId, { steps: buildSteps('Wait 5 minutes.') });
  await openDetail(`?revisionId=${(await getView()).state.openRevision.id}`);
  await chooseFromMenu('Discard draft rev 2');

  await press('Discard draft');

  expect(await screen.findByText('Wait 2 minutes.')).toBeOnTheScreen();
});

it('offers to keep discarded edits in a new revision', async () => {
  await reviseSop(device.client, sopId, { scope: 'Pump house' });
  await discardRevision(device.client, sopId, (await getView()).state.openRevision.id);
  await openDetail();
  await chooseFromMenu('Start new revision');

  await press('Keep the edits');

  expect((await getDraftContent(device.client, sopId)).scope).toBe('Pump house');
});

it('explains the 30 days before deleting an approved SOP', async () => {
  await openDetail();

  await chooseFromMenu('Delete');

  expect(await screen.findByText(/After 30 days in Trash, its history/)).toBeOnTheScreen();
});

it('archives instead of deleting on request', async () => {
  await openDetail();
  await chooseFromMenu('Delete');

  await press('Archive instead');

  expect(await countSops(device.client)).toEqual({ library: 0, archive: 1, trash: 0 });
});

it('brings a deleted draft back with Undo', async () => {
  sopId = await createDraftSop(device.client);
  await openDetail();
  await chooseFromMenu('Delete');

  fireEvent.press(await screen.findByText('Undo'));
  await advanceTime(10);

  expect((await countSops(device.client)).trash).toBe(0);
});

it('leads to the Library from a link to an unknown SOP', async () => {
  await renderApp(device, '/sop/unknown');

  await press('Go to the Library');

  expect(await screen.findByLabelText('Search')).toBeOnTheScreen();
});

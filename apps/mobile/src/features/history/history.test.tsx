import {
  discardRevision,
  getRevisionView,
  reinstateRevision,
  returnReview,
  submitForReview,
  suspendRevision,
} from '@sop/client';
import { approveNextRevision, createApprovedSop, reviseSop } from '@sop/fakes';

import { createTestDevice, press, renderApp, screen } from '../../../../../test/support/render-app';

async function openHistory(arrange = async (_client, _sopId) => {}) {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client, { scope: 'Seal work' });
  await arrange(device.client, sopId);
  await renderApp(device, `/sop/${sopId}/history`);
  await screen.findByText('First issue.');
}

const approveSecondRevision = (client, sopId) => approveNextRevision(client, sopId, { scope: 'All work' });

it('names the author, the self-approval and its time', async () => {
  await openHistory();

  expect(screen.getByText('Written by Maintenance Tech')).toBeOnTheScreen();
  expect(screen.getByText('Self-approved by Maintenance Tech')).toBeOnTheScreen();
  expect(screen.getByText('Jan 10, 2027, 09:00')).toBeOnTheScreen();
});

it('lists the revisions newest first, each with its status', async () => {
  await openHistory(approveSecondRevision);

  const labels = screen.getAllByText(/^(Rev \d|Approved|Superseded)$/).map((text) => text.props.children);
  expect(labels).toEqual(['Rev 2', 'Approved', 'Rev 1', 'Superseded']);
});

it('shows a return with its reason and the summary that was submitted', async () => {
  await openHistory(async (client, sopId) => {
    await reviseSop(client, sopId, { scope: 'All work' });
    await returnReview(client, await submitForReview(client, sopId, 'Wider scope.'), 'Exclude wiring.');
  });

  expect(screen.getByText('Exclude wiring.')).toBeOnTheScreen();
  expect(screen.getByText('Wider scope.')).toBeOnTheScreen();
});

it('shows a suspension and its reinstatement with their reasons', async () => {
  await openHistory(async (client, sopId) => {
    await suspendRevision(
      client,
      sopId,
      (await getRevisionView(client, sopId)).revision.id,
      'Wrong breaker.',
    );
    const { suspension } = (await getRevisionView(client, sopId)).revision;
    await reinstateRevision(client, sopId, suspension.id, 'The label was wrong.');
  });

  expect(screen.getByText('Wrong breaker.')).toBeOnTheScreen();
  expect(screen.getByText('The label was wrong.')).toBeOnTheScreen();
});

it('lists a discarded draft without any action', async () => {
  await openHistory(async (client, sopId) => {
    await reviseSop(client, sopId, { scope: 'All work' });
    await discardRevision(client, sopId, (await getRevisionView(client, sopId)).state.openRevision.id);
  });

  expect(screen.getByText('Draft rev 2 discarded')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /rev 2/ })).toBeNull();
});

it('offers no comparison for revision 1', async () => {
  await openHistory();

  expect(screen.queryByRole('button', { name: /Compare/ })).toBeNull();
});

it.each([
  ['Open rev 1', 'Seal work'],
  ['Compare rev 2', 'Scope · Edited'],
  ['Export rev 1', 'Every page is marked SUPERSEDED'],
])('leads from "%s" to "%s"', async (buttonName, expectedText) => {
  await openHistory(approveSecondRevision);

  await press(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

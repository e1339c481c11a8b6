import { loadSopState } from '@sop/client';
import { createEnergySource } from '@sop/domain';
import { buildSteps, createApprovedSop, createDraftSop, reviseSop } from '@sop/fakes';

import { openDraft, openSop } from '../../../../../../test/support/authoring';
import { createTestDevice, enterText, press, screen } from '../../../../../../test/support/render-app';

async function openSecondRevision() {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await reviseSop(device.client, sopId, { scope: 'Line 2' });
  return openSop(device, sopId);
}

async function findSubmission({ client, sopId }: Awaited<ReturnType<typeof openSop>>) {
  return (await loadSopState(client, sopId)).openRevision?.reviews[0]?.submission;
}

it('submits the text that was just typed, and opens its review', async () => {
  const { sopId } = await openDraft();
  await enterText('Step 1', 'Close V-31.');

  await press('Submit for review');

  expect(screen).toHavePathname(`/sop/${sopId}/review`);
  expect(await screen.findByText('Close V-\u206031.')).toBeOnTheScreen();
});

it('asks for a name before the first submission', async () => {
  const device = await createTestDevice({ displayName: '' });
  const draft = await openSop(device, await createDraftSop(device.client));

  await press('Submit for review');
  await enterText('Full name', 'Night Shift');
  await press('Continue');

  expect((await findSubmission(draft))?.actor.name).toBe('Night Shift');
});

it('requires a change summary from revision 2', async () => {
  const draft = await openSecondRevision();

  await press('Submit for review');
  await press('Submit');

  expect(screen.getByText('Say what changed and why.')).toBeOnTheScreen();
  expect(await findSubmission(draft)).toBeUndefined();
});

it('records the change summary', async () => {
  const draft = await openSecondRevision();

  await press('Submit for review');
  await enterText('What changed, and why?', 'The pump moved to line 2.');
  await press('Submit');

  expect((await findSubmission(draft))?.changeSummary).toBe('The pump moved to line 2.');
});

it.each([
  ['Add a title', { title: '' }, 'Title'],
  ['Write a step', { steps: [] }, 'Step 1'],
  ['Go to step 2', { steps: buildSteps('Stop.', '', 'Lock.') }, 'Add check'],
  ['Choose PPE', { ppeItems: [] }, 'No PPE required'],
  [
    'Add the isolation point',
    { energySources: [createEnergySource({ id: 'source', type: 'steam', labelNumber: 1 })] },
    'Isolation point of S-1',
  ],
])('leads from "%s" to the field', async (buttonName, overrides, expectedLabel) => {
  await openDraft(overrides);

  await press('Submit for review');
  await press(buttonName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('counts every problem', async () => {
  await openDraft({ title: '', steps: [], ppeItems: [] });

  await press('Submit for review');

  expect(await screen.findByText('3 things to fix first')).toBeOnTheScreen();
});

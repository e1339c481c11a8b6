import { listLibraryRows, loadSopState } from '@sop/client';
import { buildSteps, createApprovedSop } from '@sop/fakes';

import { openDraft, waitForAutosave } from '../support/authoring';
import { readDocxPart, waitForFile } from '../support/exported-files';
import { createTestDevice, enterText, press, renderApp, restartApp, screen } from '../support/render-app';

it('acceptance 2: a blank SOP with a title and 3 steps is Draft rev 1 with its steps in order after a restart', async () => {
  const stepTexts = ['Stop the pump.', 'Open disconnect DS-12.', 'Apply your lock.'];
  const device = await createTestDevice();
  await renderApp(device);
  await press('Blank (text)');
  await press('Lockout/tagout');
  await enterText('Title', 'Pump P-3 lockout');
  for (const [index, text] of stepTexts.entries()) {
    await press('Add step');
    await enterText(`Step ${index + 1}`, text);
  }
  await waitForAutosave();

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Pump P-3 lockout' })).toHaveTextContent(/Draft.*Rev 1/);
  await press('Pump P-3 lockout');
  const expectedTexts = ['Stop the pump.', 'Open disconnect DS-\u206012.', 'Apply your lock.'];
  const shownSteps = await screen.findAllByText(new RegExp(expectedTexts.join('|')));
  expect(shownSteps.map((element) => element.props.children)).toEqual(expectedTexts);
});

it('acceptance 3: submitting a draft with no PPE is blocked with a PPE message', async () => {
  const { client, sopId } = await openDraft({ ppeItems: [] });

  await press('Submit for review');

  expect(await screen.findByText('One thing to fix first')).toBeOnTheScreen();
  expect(screen.getByText('Add the PPE for this job, or choose “No PPE required”.')).toBeOnTheScreen();
  expect((await loadSopState(client, sopId)).openRevision?.state).toBe('draft');
});

it('acceptance 8: after a step of a new revision is edited, the Library shows rev 2 Draft and rev 1 is readable and exportable', async () => {
  const device = await createTestDevice();
  await createApprovedSop(device.client, {
    title: 'Pump P-3 lockout',
    steps: buildSteps('Close valve V-31.'),
  });
  await renderApp(device);
  await press('Pump P-3 lockout');
  await press('More actions');
  await press(/^Start new revision/);

  await enterText('Step 1', 'Close valve V-99.');
  await press('Back');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Pump P-3 lockout' })).toHaveTextContent(/Draft.*Rev 2/);
  await press('Pump P-3 lockout');
  await press('History');
  await press('Open rev 2');
  expect(await screen.findByText('Close valve V-\u206099.')).toBeOnTheScreen();
  await press('Back');
  await press('Open rev 1');
  expect(await screen.findByText('Close valve V-\u206031.')).toBeOnTheScreen();
  await press('Export or share');
  await press(/DOCX/, 'radio');
  await press('Share DOCX');
  const xml = readDocxPart(await waitForFile(device.state.sharedFiles), 'document.xml');
  expect(xml).toContain('Close valve V-31.');
  expect(xml).not.toContain('V-99');
});

it.each([
  ['Voice interview', 'interview'],
  ['Photo + voice', 'capture'],
  ['Blank (text)', 'edit'],
])('makes a draft with %s, and opens its %s screen', async (optionName, expectedScreenName) => {
  const device = await createTestDevice();
  await createApprovedSop(device.client);
  await renderApp(device);
  await press('New SOP');

  await press(optionName);

  const [draftRow] = await listLibraryRows(device.client, { status: 'draft' });
  expect(screen).toHavePathname(`/sop/${draftRow.sopId}/${expectedScreenName}`);
});

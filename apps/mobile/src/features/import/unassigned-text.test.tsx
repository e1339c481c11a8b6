import { buildSteps } from '@sop/fakes';

import { openDraft } from '../../../../../test/support/authoring';
import { press, screen } from '../../../../../test/support/render-app';

const CONTENT = {
  steps: buildSteps('Stop.', 'Rinse.'),
  unassignedText: 'Drain the bowl.\n\nThe lid is heavy.',
};

it('opens from the Builder', async () => {
  await openDraft(CONTENT);

  await press('View');

  expect(await screen.findByText('The lid is heavy.')).toBeOnTheScreen();
});

it('moves a paragraph to a step at the chosen position', async () => {
  const draft = await openDraft(CONTENT, 'unassigned-text');

  await press('Drain the bowl.');
  await press('Make it a step');
  await press(/Before step 2/);

  expect(await draft.getSavedDraft()).toMatchObject({
    steps: [{ text: 'Stop.' }, { text: 'Drain the bowl.' }, { text: 'Rinse.' }],
    unassignedText: 'The lid is heavy.',
  });
});

it('moves a paragraph to a safety note of a step', async () => {
  const draft = await openDraft(CONTENT, 'unassigned-text');

  await press('The lid is heavy.');
  await press('Make it a safety note');
  await press(/^Caution/);
  await press(/^Step 2/);

  expect((await draft.getSavedDraft()).safetyNotes).toContainEqual(
    expect.objectContaining({ level: 'caution', text: 'The lid is heavy.', stepId: CONTENT.steps[1].id }),
  );
});

it('copies a paragraph', async () => {
  const draft = await openDraft(CONTENT, 'unassigned-text');

  await press('The lid is heavy.');
  await press('Copy');

  expect(draft.state.clipboardText).toBe('The lid is heavy.');
});

it('brings a deleted paragraph back with Undo', async () => {
  const draft = await openDraft(CONTENT, 'unassigned-text');
  await press('The lid is heavy.');
  await press('Delete');

  await press('Undo', 'text');

  expect((await draft.getSavedDraft()).unassignedText).toBe(CONTENT.unassignedText);
});

it('shows the reviewer what was left unassigned', async () => {
  await openDraft(CONTENT);

  await press('Submit for review');

  expect(await screen.findByText(/The lid is heavy/)).toBeOnTheScreen();
});

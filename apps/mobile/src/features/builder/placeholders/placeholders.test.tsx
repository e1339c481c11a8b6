import { buildSteps } from '@sop/fakes';

import { openDraft } from '../../../../../../test/support/authoring';
import { enterText, press, screen } from '../../../../../../test/support/render-app';

function openTemplateDraft() {
  return openDraft({ title: '⟦pump⟧ lockout', steps: buildSteps('Stop ⟦pump⟧.', 'Close ⟦valve⟧.') });
}

it('asks for each name once and fills it in everywhere', async () => {
  const draft = await openTemplateDraft();

  await press('Fill in');
  await enterText('Pump', 'P-3');
  await press('Next');
  await enterText('Valve', 'V-31');
  await press('Done');

  expect(await draft.getSavedDraft()).toMatchObject({
    title: 'P-3 lockout',
    steps: [{ text: 'Stop P-3.' }, { text: 'Close V-31.' }],
  });
});

it('leaves a placeholder whose answer is empty', async () => {
  const draft = await openTemplateDraft();

  await press('Fill in');
  await press('Next');

  await screen.findByLabelText('Valve');
  expect((await draft.getSavedDraft()).title).toBe('⟦pump⟧ lockout');
});

it('keeps the earlier answers when the author cancels', async () => {
  await openTemplateDraft();

  await press('Fill in');
  await enterText('Pump', 'P-3');
  await press('Next');
  await press('Cancel');

  expect(await screen.findByText('1 blank to fill in')).toBeOnTheScreen();
});

it('fills one placeholder from its step', async () => {
  await openTemplateDraft();

  await press('Close [valve].');
  await press('Fill in valve');
  await enterText('Valve', 'V-31');
  await press('Done');

  expect(screen.getByLabelText('Step 2')).toHaveDisplayValue('Close V-31.');
});

it('leads from a blocked submission to the first placeholder', async () => {
  await openTemplateDraft();

  await press('Submit for review');
  await press('Fill in the blanks');

  expect(await screen.findByText('Blank 1 of 2')).toBeOnTheScreen();
});

it('leads from a blocked submission to a bracket that is left over', async () => {
  await openDraft({ steps: buildSteps('Stop.', 'Close ⟦V-31.') });

  await press('Submit for review');
  await press('Go to the text');

  expect(await screen.findByLabelText('Step 2')).toHaveDisplayValue('Close ⟦V-31.');
});

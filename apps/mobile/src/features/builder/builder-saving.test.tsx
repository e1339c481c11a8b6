import { archiveSop, getDraftContent, loadSopState, returnReview } from '@sop/client';
import { buildSteps, createApprovedSop, createDraftSop, createSubmittedSop } from '@sop/fakes';

import {
  listShownStepTexts,
  openDraft,
  openSop,
  waitForAutosave,
} from '../../../../../test/support/authoring';
import {
  advanceTime,
  createTestDevice,
  enterText,
  press,
  screen,
  setAppState,
} from '../../../../../test/support/render-app';

async function openReturnedSop() {
  const device = await createTestDevice();
  const target = await createSubmittedSop(device.client);
  await returnReview(device.client, target, 'Add the drain valve.');
  return openSop(device, target.sopId);
}

async function typeOnFullDisk() {
  const draft = await openDraft();
  draft.services.setDiskFull(true);
  await enterText('Step 1', 'Close V-31.');
  await waitForAutosave();
  return draft;
}

it('says "Saved" only after the autosave', async () => {
  await openDraft();

  await enterText('Step 1', 'Close V-31.');
  expect(screen.queryByText('Saved')).toBeNull();
  await waitForAutosave();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it.each(['inactive', 'background'] as const)(
  'saves at once when the app state becomes %s',
  async (appState) => {
    const { client, sopId } = await openDraft();
    await enterText('Step 1', 'Close V-31.');

    await setAppState(appState);
    await advanceTime(1);

    expect((await getDraftContent(client, sopId)).steps[0].text).toBe('Close V-31.');
  },
);

it('saves at once on leaving', async () => {
  const { client, sopId } = await openDraft();
  await enterText('Step 1', 'Close V-31.');

  await press('Back');

  expect((await getDraftContent(client, sopId)).steps[0].text).toBe('Close V-31.');
});

it('previews the text that was just typed', async () => {
  await openDraft();
  await enterText('Step 1', 'Close V-31.');

  await press('Preview');

  expect(await screen.findByText('Close V-\u206031.')).toBeOnTheScreen();
});

it('shows the cause of a failed save and keeps the text', async () => {
  await typeOnFullDisk();

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(listShownStepTexts()).toEqual(['Close V-31.']);
});

it('saves on Retry', async () => {
  const { services, getSavedDraft } = await typeOnFullDisk();
  services.setDiskFull(false);

  await press('Retry');

  expect((await getSavedDraft()).steps[0].text).toBe('Close V-31.');
});

it('warns on leaving with unsaved text', async () => {
  await typeOnFullDisk();

  await press('Back');

  expect(await screen.findByText(/are not saved yet/)).toBeOnTheScreen();
});

it('shows unsaved text again after leaving and returning', async () => {
  await typeOnFullDisk();

  await press('Back');
  await press('Pump P-3 lockout');
  await press('Edit');

  expect(await screen.findByDisplayValue('Close V-31.')).toBeOnTheScreen();
});

it('does not submit while the text is unsaved', async () => {
  const { client, sopId } = await typeOnFullDisk();

  await press('Submit for review');

  expect(await screen.findByText(/Your changes are not saved/)).toBeOnTheScreen();
  expect((await loadSopState(client, sopId)).openRevision?.state).toBe('draft');
});

it('shows the tab of a change that is undone', async () => {
  await openDraft();
  await press('Details', 'tab');
  await enterText('Scope', 'Line 2');
  await press('Safety', 'tab');

  await press('Undo last change');

  expect(screen.getByLabelText('Scope')).toHaveDisplayValue('');
});

it('redoes an undone change', async () => {
  await openDraft({ steps: buildSteps('Stop.') });
  await enterText('Step 1', 'Stop the pump.');
  await press('Undo last change');

  await press('Redo', 'text');

  expect(listShownStepTexts()).toEqual(['Stop the pump.']);
});

it('shows why a revision was returned, and that an edit comes first', async () => {
  await openReturnedSop();

  expect(screen.getByText('Add the drain valve.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit it to resubmit' })).toBeDisabled();
});

it('leaves a returned revision returned when it is only looked at', async () => {
  const { client, sopId } = await openReturnedSop();

  await press('Details', 'tab');
  await press('Safety', 'tab');
  await press('Back');
  await waitForAutosave();

  expect((await loadSopState(client, sopId)).openRevision?.state).toBe('returned');
});

it('makes a returned revision a draft at the first edit', async () => {
  await openReturnedSop();

  await enterText('Step 1', 'Open the drain valve.');
  await waitForAutosave();

  expect(await screen.findByText('Draft · Rev 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeEnabled();
});

it('leads from a revision in review to its review', async () => {
  const device = await createTestDevice();
  const { sopId } = await openSop(device, (await createSubmittedSop(device.client)).sopId);

  await press('Open review');

  expect(screen).toHavePathname(`/sop/${sopId}/review`);
});

it('explains that an approved revision cannot change', async () => {
  const device = await createTestDevice();

  await openSop(device, await createApprovedSop(device.client));

  expect(screen.getByText('Rev 1 is approved')).toBeOnTheScreen();
});

it('opens an archived draft once it is moved to the Library', async () => {
  const device = await createTestDevice();
  const sopId = await createDraftSop(device.client);
  await archiveSop(device.client, sopId);
  await openSop(device, sopId);

  await press('Move to Library');

  expect(await screen.findByLabelText('Step 1')).toBeOnTheScreen();
});

import { createSafetyNote, MAX_PHOTO_EDGE_PX } from '@sop/domain';
import { buildPhoto, buildStep, buildSteps } from '@sop/fakes';
import { fireEvent } from 'expo-router/testing-library';

import { listShownStepTexts, openDraft, waitForAutosave } from '../../../../../../test/support/authoring';
import { advanceTime, enterText, press, screen } from '../../../../../../test/support/render-app';
import * as stepNumberModule from '../../../ui/sop/step-number';

function buildNumberedSteps(stepCount: number) {
  return Array.from({ length: stepCount }, (_, index) => buildStep({ text: `Check bolt ${index + 1}.` }));
}

it('renders only the edited step while typing and saving', async () => {
  // Each step renders one StepNumber, which is not memoized.
  const stepNumberSpy = jest.spyOn(stepNumberModule, 'StepNumber');
  await openDraft({ steps: buildNumberedSteps(200) });
  expect(stepNumberSpy.mock.calls.length).toBeGreaterThan(5);
  await press('Tools for step 2');
  await advanceTime(1000);
  stepNumberSpy.mockClear();

  for (const text of ['C', 'Cl', 'Clo']) await enterText('Step 2', text);
  await waitForAutosave();

  expect(stepNumberSpy.mock.calls.map(([props]) => props.value)).toEqual([2, 2, 2]);
});

it('shows a tag and a quantity without line breaks while their step has no focus', async () => {
  await openDraft({ steps: buildSteps('Bleed P-3 to 40 psi.') });

  expect(
    screen.getByText('Bleed P-\u20603 to 40\u00A0psi.', { includeHiddenElements: true, normalizer: String }),
  ).toBeOnTheScreen();
});

it('keeps no-break characters out of the text that is edited', async () => {
  await openDraft({ steps: buildSteps('Bleed P-3 to 40 psi.') });

  expect(listShownStepTexts()).toEqual(['Bleed P-3 to 40 psi.']);
});

it('makes one step per pasted line', async () => {
  await openDraft({ steps: buildSteps('') });

  await enterText('Step 1', '1. Stop the pump.\r\n\r\n2. Close V-31.');

  expect(listShownStepTexts()).toEqual(['Stop the pump.', 'Close V-31.']);
});

it('makes one check per pasted line', async () => {
  const { getSavedDraft } = await openDraft({ steps: buildSteps('Lock.') });
  await press('Tools for step 1');
  await press('Add check');

  await enterText('Check 1 of step 1', '• Handle is off\n• 0.5 bar or less');

  const [step] = (await getSavedDraft()).steps;
  expect(step?.checklist.map((item) => item.text)).toEqual(['Handle is off', '0.5 bar or less']);
});

it('removes the Undo toast when a menu opens', async () => {
  await openDraft({ steps: buildSteps('Stop.', 'Open.', 'Lock.') });
  await press('Move or delete step 3');
  await press('Move up');
  await screen.findByText('Step 3 is now step 2');

  await press('Move or delete step 2');
  await advanceTime(1000);

  expect(screen.queryByText('Step 3 is now step 2')).toBeNull();
});

it('says where the pasted lines past the limit went', async () => {
  await openDraft({ steps: [buildStep({ text: '' }), ...buildNumberedSteps(198)] });

  await enterText('Step 1', 'Notify.\nStop.\nLock.');

  expect(await screen.findByText(/also holds 1 more line/)).toBeOnTheScreen();
  expect(listShownStepTexts().slice(0, 2)).toEqual(['Notify.', 'Stop.\nLock.']);
});

it('refuses a step past the limit', async () => {
  await openDraft({ steps: buildNumberedSteps(200) });

  await press('Add step');

  expect(await screen.findByText('This procedure already has 200 steps.')).toBeOnTheScreen();
});

it('inserts a step below on the Return key', async () => {
  await openDraft({ steps: buildSteps('Stop.', 'Lock.') });

  fireEvent(screen.getByLabelText('Step 1'), 'submitEditing');
  await advanceTime(10);

  expect(listShownStepTexts()).toEqual(['Stop.', '', 'Lock.']);
});

it.each([
  ['Move up', ['Open.', 'Stop.', 'Lock.']],
  ['Move down', ['Stop.', 'Lock.', 'Open.']],
  ['Insert step above', ['Stop.', '', 'Open.', 'Lock.']],
  ['Delete step', ['Stop.', 'Lock.']],
])('stores "%s" from the menu of a step', async (actionName, expectedTexts) => {
  const { getSavedDraft } = await openDraft({ steps: buildSteps('Stop.', 'Open.', 'Lock.') });

  await press('Move or delete step 2');
  await press(actionName);

  expect((await getSavedDraft()).steps.map((step) => step.text)).toEqual(expectedTexts);
});

it('restores a deleted step whole on Undo', async () => {
  const steps = [buildStep({ photo: buildPhoto(), isCritical: true, sectionTitle: 'Isolate' }), buildStep()];
  const { getSavedDraft } = await openDraft({ steps });
  await press('Move or delete step 1');
  await press('Delete step');
  await waitForAutosave();

  await press('Undo', 'text');

  expect((await getSavedDraft()).steps).toEqual(steps);
});

it('offers to keep the safety note of a deleted step', async () => {
  const note = createSafetyNote({ id: 'note', level: 'danger', text: 'Live parts.', stepId: 'first' });
  const { getSavedDraft } = await openDraft({
    steps: [buildStep({ id: 'first' }), buildStep()],
    safetyNotes: [note],
  });

  await press('Move or delete step 1');
  await press('Delete step');
  await press(/Delete it and keep the note/);

  expect((await getSavedDraft()).safetyNotes).toEqual([{ ...note, stepId: null }]);
});

it('stores a section title', async () => {
  const { getSavedDraft } = await openDraft();

  await press('Move or delete step 1');
  await press('Start a section here');
  await enterText('Section title', 'Isolate');
  await press('Save');

  expect((await getSavedDraft()).steps[0].sectionTitle).toBe('Isolate');
});

describe('the tools of a step', () => {
  async function openTools(stepOverrides = {}) {
    const draft = await openDraft({ steps: [buildStep({ id: 'first', ...stepOverrides })] });
    await press('Tools for step 1');
    return { ...draft, getSavedStep: async () => (await draft.getSavedDraft()).steps[0] };
  }

  it('mark it critical', async () => {
    const { getSavedStep } = await openTools();

    await press('Critical', 'checkbox');

    expect((await getSavedStep()).isCritical).toBe(true);
  });

  it('add a check', async () => {
    const { getSavedStep } = await openTools();

    await press('Add check');
    await enterText('Check 1 of step 1', 'Handle is OFF');

    expect((await getSavedStep()).checklist).toMatchObject([{ text: 'Handle is OFF' }]);
  });

  it('add a safety note', async () => {
    const { getSavedDraft } = await openTools();

    await press('Add safety note');
    await press(/^Danger/);
    await enterText('Danger note', 'Arc flash.');

    expect((await getSavedDraft()).safetyNotes).toMatchObject([
      { level: 'danger', text: 'Arc flash.', stepId: 'first' },
    ]);
  });

  it('add a resized photo from the camera', async () => {
    const { services, getSavedStep } = await openTools();

    await press('Add photo');
    await press('Take a photo');
    await press('Take photo');

    const { photo } = await getSavedStep();
    expect([...services.fileStore.files.keys()]).toEqual([
      expect.stringContaining(`media/${photo?.mediaId}.jpg`),
    ]);
    expect(services.imageEncoder.encodeJpeg).toHaveBeenCalledWith(
      'file:///cache/camera.jpg',
      MAX_PHOTO_EDGE_PX,
    );
  });

  it('replace the photo from the gallery', async () => {
    const { getSavedStep } = await openTools({ photo: buildPhoto({ width: 1200 }) });

    await press('Change photo');
    await press('Choose from gallery');

    expect((await getSavedStep()).photo?.width).toBe(3);
  });

  it('keep the photo when its replacement cannot be read', async () => {
    const photo = buildPhoto();
    const { services, getSavedStep } = await openTools({ photo });
    services.imageEncoder.encodeJpeg.mockRejectedValueOnce(new Error('unsupported format'));

    await press('Change photo');
    await press('Choose from gallery');

    expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
    expect((await getSavedStep()).photo).toEqual(photo);
  });

  it('remove the photo', async () => {
    const { getSavedStep } = await openTools({ photo: buildPhoto() });

    await press('Change photo');
    await press('Remove photo');

    expect((await getSavedStep()).photo).toBeNull();
  });
});

import { createEnergySource, createSafetyNote, type SopContent } from '@sop/domain';
import { buildStep } from '@sop/fakes';

import { openDraft } from '../../../../../../test/support/authoring';
import { enterText, press, screen } from '../../../../../../test/support/render-app';

async function openSafety(overrides: Partial<SopContent> = {}) {
  const draft = await openDraft(overrides);
  await press('Safety', 'tab');
  return draft;
}

it('replaces "No PPE required" with a chosen item', async () => {
  const { getSavedDraft } = await openSafety({ ppeItems: [], isPpeNotRequired: true });

  await press('Hard hat', 'checkbox');

  expect(await getSavedDraft()).toMatchObject({ ppeItems: [{ name: 'Hard hat' }], isPpeNotRequired: false });
});

it('says that "No PPE required" removed the items', async () => {
  await openSafety();

  await press('No PPE required', 'checkbox');

  expect(await screen.findByText('1 PPE item removed')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Safety glasses' })).not.toBeChecked();
});

it('adds PPE as free text', async () => {
  await openSafety();

  await press('Add other PPE');
  await enterText('PPE item', 'Cut-resistant sleeves');
  await press('Add');

  expect(screen.getByRole('checkbox', { name: 'Cut-resistant sleeves' })).toBeChecked();
});

it('adds a note for the whole SOP', async () => {
  const { getSavedDraft } = await openSafety();

  await press('Add safety note');
  await press(/^Caution/);
  await enterText('Caution note', 'Hot casing.');

  expect((await getSavedDraft()).safetyNotes).toMatchObject([
    { level: 'caution', text: 'Hot casing.', stepId: null },
  ]);
});

it('moves a note to one step', async () => {
  const { getSavedDraft } = await openSafety({
    steps: [buildStep(), buildStep({ id: 'second' })],
    safetyNotes: [createSafetyNote({ id: 'note', level: 'warning', text: 'Hot casing.' })],
  });

  await press(/^Options for this warning note/);
  await press('Change where it applies');
  await press(/^Step 2/, 'radio');

  expect((await getSavedDraft()).safetyNotes[0].stepId).toBe('second');
});

it('stores the fields of a new energy source', async () => {
  const { getSavedDraft } = await openSafety();

  await press('Add energy source');
  await press('Water');
  await enterText('Magnitude of W-1', '60 psi');
  await enterText('Isolation point of W-1', 'V-31');
  await enterText('Method of W-1', 'Close and chain');
  await enterText('Verification of W-1', 'Gauge reads 0');

  expect((await getSavedDraft()).energySources).toMatchObject([
    {
      type: 'water',
      magnitude: '60 psi',
      isolationPoint: 'V-31',
      method: 'Close and chain',
      verification: 'Gauge reads 0',
    },
  ]);
});

it('keeps the label of an energy source when an earlier one is deleted', async () => {
  await openSafety({
    energySources: [1, 2].map((labelNumber) =>
      createEnergySource({
        id: `source-${labelNumber}`,
        type: 'electrical',
        labelNumber,
        magnitude: `${labelNumber} kV`,
      }),
    ),
  });

  await press('Delete E-1');

  expect(screen.getByLabelText('Magnitude of E-2')).toHaveDisplayValue('2 kV');
});

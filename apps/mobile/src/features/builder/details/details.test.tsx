import { createDraftSop } from '@sop/fakes';

import { openSop, waitForAutosave } from '../../../../../../test/support/authoring';
import { createTestDevice, enterText, press, screen } from '../../../../../../test/support/render-app';

/** Opens LOTO-001 in a Library that also holds FAN-12. */
async function openDetails() {
  const device = await createTestDevice();
  await createDraftSop(device.client, { code: 'FAN-12', title: 'Fan lockout', tags: ['line 2'] });
  const draft = await openSop(device, await createDraftSop(device.client));
  await press('Details', 'tab');
  return draft;
}

it.each([
  ['Title', 'title'],
  ['Code', 'code'],
  ['Equipment', 'equipment'],
  ['Purpose', 'purpose'],
  ['Scope', 'scope'],
])('stores the field %s', async (label, fieldName) => {
  const { getSavedDraft } = await openDetails();

  await enterText(label, 'P-3 new');

  expect(await getSavedDraft()).toHaveProperty(fieldName, 'P-3 new');
});

it.each(['Code', 'Tags', 'Equipment'])('does not autocorrect the field %s', async (label) => {
  await openDetails();

  expect(screen.getByLabelText(label)).toHaveProp('autoCorrect', false);
});

it('says that a title is too short', async () => {
  await openDetails();

  await enterText('Title', 'P3');

  expect(screen.getByText('Enter a title of at least 3 characters.')).toBeOnTheScreen();
});

it('names the holder of a taken code, and stores neither it nor its prefix', async () => {
  const { getSavedDraft } = await openDetails();

  await enterText('Code', 'fan-1');
  await waitForAutosave();
  await enterText('Code', 'fan-12');

  expect((await getSavedDraft()).code).toBe('LOTO-001');
  expect(screen.getByText('“Fan lockout” already uses this code.')).toBeOnTheScreen();
});

it('offers the next free code for a taken one', async () => {
  const { getSavedDraft } = await openDetails();
  await enterText('Code', 'fan-12');
  await waitForAutosave();

  await press('Use LOTO-002');

  expect((await getSavedDraft()).code).toBe('LOTO-002');
});

it('blocks submission while the typed code is taken', async () => {
  await openDetails();
  await enterText('Code', 'fan-12');

  await press('Submit for review');

  expect(await screen.findByText('“Fan lockout” already uses the code fan-12.')).toBeOnTheScreen();
});

it('changes a suggested code with the document type', async () => {
  const { getSavedDraft } = await openDetails();

  await press('Document type: Lockout/tagout');
  await press('Inspection', 'radio');

  expect(await getSavedDraft()).toMatchObject({ documentType: 'inspection', code: 'INSP-001' });
});

it('files the SOP under a new category', async () => {
  const { getSavedDraft } = await openDetails();

  await press('Category: None');
  await press('New category');
  await enterText('Category name', 'Boiler house');
  await press('Add');

  expect((await getSavedDraft()).category?.name).toBe('Boiler house');
});

it('stores tag text that was not confirmed, without its earlier prefixes', async () => {
  const { getSavedDraft } = await openDetails();

  for (const text of ['pu', 'pump', 'pump,', 'sea', 'seal']) await enterText('Tags', text);

  expect((await getSavedDraft()).tags).toEqual(['pump', 'seal']);
});

it('completes typed text with an existing tag', async () => {
  const { getSavedDraft } = await openDetails();
  await enterText('Tags', 'li');

  await press('Add tag line 2');

  expect((await getSavedDraft()).tags).toEqual(['line 2']);
});

it('stores a captioned reference photo', async () => {
  const { getSavedDraft } = await openDetails();

  await press('Add photo reference');
  await press('Choose from gallery');
  await enterText('Caption', 'Nameplate');

  expect((await getSavedDraft()).references).toMatchObject([
    { kind: 'photo', title: 'Nameplate', photo: { width: 3 } },
  ]);
});

it('says that a link which is not a web address will not open', async () => {
  await openDetails();

  await press('Add link reference');
  await enterText('Web address', 'javascript:alert(1)');

  expect(screen.getByText(/only if it starts with https/)).toBeOnTheScreen();
});

import { listShownStepTexts } from '../../../../../test/support/authoring';
import { advanceTime, press, screen, setAppState } from '../../../../../test/support/render-app';
import { openVoiceDraft } from '../../../../../test/support/voice';

it('records a note after each shot', async () => {
  const { say } = await openVoiceDraft('capture');

  await press('Take photo');
  await say('Open DS-12.');
  await press('Save the note');
  await press('Take photo');
  await say('Close V-31.');
  await press('Finish');

  expect(await screen.findByText('Draft · Rev 1')).toBeOnTheScreen();
  expect(listShownStepTexts()).toEqual(['Open DS-12.', 'Close V-31.']);
});

it('records a note for each gallery image in turn', async () => {
  const { say, getSavedDraft } = await openVoiceDraft(
    'capture',
    ({ state }) => (state.galleryUris = ['file:///a.jpg', 'file:///b.jpg']),
  );

  await press('Choose from gallery');
  await say('Open DS-12.', 'next', 'Close V-31.', 'finish');

  expect((await getSavedDraft()).steps).toMatchObject([{ text: 'Open DS-12.' }, { text: 'Close V-31.' }]);
});

it('hands what was said to the keyboard', async () => {
  const { say } = await openVoiceDraft('capture');
  await press('Take photo');
  await say('Open DS-12.');

  await press('Type the note');

  expect(screen.getByLabelText('What to do in step 1')).toHaveDisplayValue('Open DS-12.');
});

it('stores the note when the screen locks', async () => {
  const { say, getSavedDraft } = await openVoiceDraft('capture');
  await press('Take photo');
  await say('Open DS-12.');

  await setAppState('background');
  await advanceTime(10);

  expect((await getSavedDraft()).steps).toMatchObject([{ text: 'Open DS-12.' }]);
});

import { listShownStepTexts } from '../support/authoring';
import { createTestDevice, press, renderApp, screen } from '../support/render-app';
import { openVoiceDraft, runOnDevice } from '../support/voice';

it('acceptance 4: an interview in airplane mode awaits transcription until the reconnect', async () => {
  const draft = await openVoiceDraft('interview', ({ state }) => {
    state.voice.support = { modes: ['online'], canDownloadLanguage: false };
    state.setOnline(false);
  });
  await press('Use the online service');
  for (let count = 0; count < 6; count += 1) await press('Skip');
  await draft.say('Open disconnect DS-12.');
  await press('Next');
  await draft.say('Press the start button.');
  await press('Next');
  await press('Finish');
  await press('View');
  expect(await screen.findAllByText('Awaiting transcription')).toHaveLength(2);

  await runOnDevice(() => draft.state.setOnline(true));

  expect(screen.queryByText('Awaiting transcription')).toBeNull();
  await press('Back');
  await press('Steps 2', 'tab');
  expect(listShownStepTexts()).toEqual(['Open disconnect DS-12.', 'Press the start button.']);
});

it('acceptance 5: with the camera denied, Photo + voice offers the settings and the gallery', async () => {
  const draft = await openVoiceDraft('capture', ({ state }) => (state.cameraPermission = 'blocked'));

  await press('Open settings');
  await press('Choose from gallery');
  await draft.say('Close valve V-31.', 'next');

  expect(draft.services.device.openSettings).toHaveBeenCalled();
  expect((await draft.getSavedDraft()).steps).toMatchObject([
    { text: 'Close valve V-31.', photo: { width: 3 } },
  ]);
});

it('finishes an interview by voice commands alone', async () => {
  const { say, getSavedDraft } = await openVoiceDraft('interview');

  await say('Changing the seal.', 'next question', 'skip', 'repeat', 'Pump P-3.', 'next', 'skip');
  await say('go back', 'The casing is hot.', 'next question', 'Safety glasses.', 'next question', 'skip');
  await say(
    'Stop the pump',
    'next',
    'Close valve V-31',
    'next question',
    'Press the start button.',
    'finish',
  );

  expect(await screen.findByText('Draft · Rev 1')).toBeOnTheScreen();
  expect(listShownStepTexts()).toEqual(['Stop the pump.', 'Close valve V-31.', 'Press the start button.']);
  expect(await getSavedDraft()).toMatchObject({
    equipment: expect.stringContaining('P-3'),
    safetyNotes: [{ text: 'The casing is hot.' }],
    ppeItems: [{ name: 'Safety glasses' }],
  });
});

it('asks the questions of a lockout in their set order', async () => {
  const { say, voice } = await openVoiceDraft('interview');

  await say(...Array(8).fill('skip'));

  expect(voice.spokenTexts).toEqual(
    [
      /procedure for/,
      /when does it apply/,
      /Which equipment/,
      /hurt someone/,
      /people wear/,
      /energy sources/,
      /steps/,
      /prove that the equipment is isolated/,
      /back in service/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

it('offers typing in place of each voice option while the microphone is denied', async () => {
  const device = await createTestDevice();
  device.state.voice.permission = 'blocked';

  await renderApp(device);

  expect(await screen.findByText('Microphone is off. Type the answers')).toBeOnTheScreen();
  expect(screen.getByText('Microphone is off. Type the notes')).toBeOnTheScreen();
});

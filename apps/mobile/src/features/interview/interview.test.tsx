import { getPreferences, setPreference } from '@sop/client';
import { MAX_VOICE_NOTE_MS } from '@sop/domain';

import { listShownStepTexts, type TestDevice } from '../../../../../test/support/authoring';
import {
  advanceTime,
  enterText,
  press,
  restartApp,
  screen,
  setAppState,
} from '../../../../../test/support/render-app';
import { openVoiceDraft, runOnDevice } from '../../../../../test/support/voice';

const openInterview = (arrangeDevice?: (device: TestDevice) => unknown) =>
  openVoiceDraft('interview', arrangeDevice);
const blockMicrophone = ({ state }: TestDevice) => (state.voice.permission = 'blocked');
const allowOnlyOnline = ({ state }: TestDevice) =>
  (state.voice.support = { modes: ['online'], canDownloadLanguage: true });
const recordOnly = ({ client }: TestDevice) => setPreference(client, 'recordingMode', 'record_only');

it('listens only after it has spoken the question', async () => {
  const { voice } = await openInterview(({ state }) => (state.voice.isSpeechHeld = true));
  expect(voice.spokenTexts).toEqual(['What is this procedure for?']);
  expect(voice.recording).toBeNull();

  await runOnDevice(() => voice.endSpeech());

  expect(voice.recording).not.toBeNull();
});

it('keeps the screen awake', async () => {
  expect((await openInterview()).state.isScreenKeptAwake).toBe(true);
});

it('keeps a command word that is part of a sentence', async () => {
  const { say } = await openInterview();

  await say('never skip the next question');

  expect(screen.getByText('never skip the next question')).toBeOnTheScreen();
});

it('asks seven questions for a document type other than lockout', async () => {
  await openVoiceDraft('interview', undefined, { documentType: 'maintenance' });

  expect(screen.getByText('1 of 7')).toBeOnTheScreen();
});

it('adds speech to a corrected answer', async () => {
  const { say } = await openInterview();
  await say('change the seat');

  await press('Type or correct the answer');
  await enterText('Your answer', 'change the seal');
  await press('Speak the answer');
  await say('on P-3');

  expect(screen.getByText('change the seal on P-3')).toBeOnTheScreen();
});

it('stores words that the recognizer has not finalized', async () => {
  const { voice, listCaptures } = await openInterview();

  await runOnDevice(() => voice.hear('change the', { isFinal: false }));

  expect(await listCaptures()).toMatchObject([{ state: 'recording', transcript: 'change the' }]);
});

it('saves the note at 3 minutes and continues in another', async () => {
  const { say, listCaptures } = await openInterview();
  await say('change the seal');

  await advanceTime(MAX_VOICE_NOTE_MS);
  await say('on P-3');

  expect(await listCaptures()).toMatchObject([
    { state: 'done', transcript: 'change the seal' },
    { state: 'recording', transcript: 'on P-3' },
  ]);
});

it('waits for a tap at 3 minutes when no words were recognized', async () => {
  const { voice } = await openInterview(recordOnly);

  await advanceTime(MAX_VOICE_NOTE_MS);

  expect(voice.recording).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue in another' })).toBeOnTheScreen();
});

it('resumes the same answer after a call', async () => {
  const { voice, say } = await openInterview();
  await say('change the seal');

  await runOnDevice(() => voice.endRecording('interrupted'));
  await press('Resume');
  await say('on P-3');

  expect(screen.getByText('change the seal on P-3')).toBeOnTheScreen();
});

it('stores the note when the screen locks', async () => {
  const { say, listCaptures } = await openInterview();
  await say('change the seal');

  await setAppState('background');
  await advanceTime(10);

  expect(await listCaptures()).toMatchObject([{ state: 'done', audioFormat: 'wav' }]);
});

it('listens again when the screen is unlocked', async () => {
  const { voice } = await openInterview();
  await setAppState('background');

  await setAppState('active');
  await advanceTime(10);

  expect(voice.recording).not.toBeNull();
});

it('goes on recording when recognition fails', async () => {
  const { voice } = await openInterview();

  await runOnDevice(() => voice.endRecording('failed'));

  expect(voice.recording).toMatchObject({ recognition: null });
});

it('resumes from the draft at the same question after a restart', async () => {
  const draft = await openInterview();
  await draft.say('next question', 'fitters on days');

  await restartApp(draft, `/sop/${draft.sopId}/edit`);
  await press('Resume');

  expect(await screen.findByText('fitters on days')).toBeOnTheScreen();
  expect(screen.getByText('2 of 9')).toBeOnTheScreen();
});

it('transcribes a note afterwards with Record only', async () => {
  const { say } = await openInterview();
  await press('Voice options');
  await press('Record only', 'switch');
  await press('Done');
  await say('change the seal');
  expect(screen.queryByText('change the seal')).toBeNull();

  await press('Pause');

  expect(await screen.findByText('change the seal')).toBeOnTheScreen();
});

it('keeps typed text when a note is transcribed again', async () => {
  const { voice } = await openInterview();
  await runOnDevice(() => voice.hear('change the seal', { heardText: 'chain the seat' }));
  await press('Type or correct the answer');
  await enterText('Your answer', 'replace the seal');

  await press('Transcribe again');

  expect(await screen.findByText('change the seal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('replace the seal');
});

it('keeps a typed answer on screen when it cannot be saved', async () => {
  const { services } = await openInterview(blockMicrophone);
  services.setDiskFull(true);

  await enterText('Your answer', 'change the seal');
  await press('Next');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('change the seal');
});

it('asks before closing loses a typed answer that could not be saved', async () => {
  const { services } = await openInterview(blockMicrophone);
  services.setDiskFull(true);
  await enterText('Your answer', 'change the seal');

  await press('Close');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

it('remembers a refusal of the online service and records without it', async () => {
  const { client, voice } = await openInterview(allowOnlyOnline);

  await press('Do not use it');

  expect(voice.recording).toMatchObject({ recognition: null });
  expect(await getPreferences(client)).toMatchObject({ onlineRecognition: 'refused' });
});

it('recognizes on the device after the language download', async () => {
  const { voice } = await openInterview(allowOnlyOnline);
  await press('Do not use it');

  await press('Download');
  await press('Next');

  expect(voice.recording).toMatchObject({ recognition: 'on_device' });
});

it('offers no language download while offline', async () => {
  const { state } = await openInterview(allowOnlyOnline);

  await runOnDevice(() => state.setOnline(false));

  expect(screen.queryByText('Download')).toBeNull();
});

it('can be typed when the microphone is denied', async () => {
  await openInterview(blockMicrophone);

  for (let count = 0; count < 6; count += 1) await press('Skip');
  await enterText('Your answer', 'Stop the pump.\nLock DS-12.');
  for (const label of ['Next', 'Skip', 'Finish']) await press(label);

  expect(await screen.findByText('Draft · Rev 1')).toBeOnTheScreen();
  expect(listShownStepTexts()).toEqual(['Stop the pump.', 'Lock DS-12.']);
});

it('listens on return from the settings', async () => {
  const { voice } = await openInterview(blockMicrophone);
  await press('Open settings');

  voice.permission = 'granted';
  await setAppState('active');

  expect(await screen.findByText('Listening')).toBeOnTheScreen();
});

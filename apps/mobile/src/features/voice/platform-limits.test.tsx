import type { TestDevice } from '../../../../../test/support/authoring';
import { enterText, press, screen } from '../../../../../test/support/render-app';
import { openVoiceDraft, runOnDevice } from '../../../../../test/support/voice';

const removeRecognition = ({ state }: TestDevice) =>
  (state.voice.support = { modes: [], canDownloadLanguage: false });

it('records without recognition when the recognizer does not start', async () => {
  const { voice, listCaptures } = await openVoiceDraft(
    'interview',
    ({ state }) => (state.voice.isRecognizerBroken = true),
  );

  expect(voice.recording).toMatchObject({ recognition: null });
  expect(await listCaptures()).toHaveLength(1);
});

it('resumes a step’s note without recognition after recognition fails', async () => {
  const { voice } = await openVoiceDraft('capture');
  await press('Take photo');
  await runOnDevice(() => voice.endRecording('failed'));

  await press('Resume');

  expect(voice.recording).toMatchObject({ recognition: null });
});

it('keeps a short note when the platform sends no levels', async () => {
  const { say, listCaptures } = await openVoiceDraft('interview', (device) => {
    removeRecognition(device);
    device.state.voice.hasLevels = false;
  });
  await say('gloves');

  await press('Pause');

  expect(await listCaptures()).toMatchObject([{ state: 'recorded', audioFormat: 'wav' }]);
});

it('drops a partial utterance that the recognizer revises to nothing', async () => {
  const { voice, say, listCaptures } = await openVoiceDraft('interview');
  await say('close V-31');
  await runOnDevice(() => voice.hear('', { heardText: 'not', isFinal: false }));

  await runOnDevice(() => voice.hear('', { isFinal: false }));
  await press('Pause');

  expect(await listCaptures()).toMatchObject([{ transcript: 'close V-31' }]);
});

describe('with no recognizer and no team', () => {
  it('says during the recording that the text must be typed', async () => {
    await openVoiceDraft('interview', removeRecognition);

    expect(await screen.findByText(/This phone cannot transcribe/)).toBeOnTheScreen();
  });

  it('marks a recording as one to type', async () => {
    const { say } = await openVoiceDraft('capture', removeRecognition);
    await press('Take photo');
    await say('Close V-31.');

    await press('Finish');

    expect(await screen.findByText('Needs typing: 1 recording')).toBeOnTheScreen();
    expect(screen.queryByText(/Awaiting transcription/)).toBeNull();
  });

  it('stops asking for the text once the author types it into the step', async () => {
    const { say } = await openVoiceDraft('capture', removeRecognition);
    await press('Take photo');
    await say('Close V-31.');
    await press('Finish');
    await screen.findByText('Needs typing: 1 recording');

    await enterText('Step 1', 'Close V-31.');

    expect(screen.queryByText(/Needs typing/)).toBeNull();
  });
});

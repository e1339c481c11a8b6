import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { OUTPUT_TIMEOUT_MS } from './audio-output';
import { acquireInputLock } from './input-lock';
import { speaker } from './speaker';
import { MAX_MS_PER_CHARACTER } from './speech-synthesis';
import { FakeEmitter, installFakeAppState } from './testing/fake-modules';

let mockPlayer;
let setAppState;

jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

const TEXT = 'What is the job?';
const URI = 'file:///note.wav';

/** Returns an object whose `status` and `value` follow the promise. */
async function trackPromise(promise) {
  const tracker = { status: 'pending' };
  promise.then(
    (value) => Object.assign(tracker, { status: 'resolved', value }),
    () => (tracker.status = 'rejected'),
  );
  await jest.advanceTimersByTimeAsync(0);
  return tracker;
}

function getSpeechOptions() {
  return Speech.speak.mock.lastCall[1];
}

function emitStatus(status) {
  mockPlayer.emit('playbackStatusUpdate', { error: null, didJustFinish: false, currentTime: 0, ...status });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setAppState = installFakeAppState();
  const methods = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  mockPlayer = Object.assign(new FakeEmitter(), methods);
});

afterEach(() => speaker.stop());

it.each([
  [true, 'it is done', () => getSpeechOptions().onDone()],
  [false, 'the engine fails', () => getSpeechOptions().onError(new Error('no engine'))],
  [false, 'the system stops it', () => getSpeechOptions().onStopped()],
  [false, 'it is stopped', () => speaker.stop()],
  [false, 'playback starts', () => void speaker.play(URI)],
  [false, 'the app enters the background', () => setAppState('background')],
  [false, 'it never starts', () => jest.advanceTimersByTime(OUTPUT_TIMEOUT_MS)],
])('resolves speech to %s when %s', async (expectedValue, _title, act) => {
  const speech = await trackPromise(speaker.speak(TEXT));

  act();
  await jest.advanceTimersByTimeAsync(0);

  expect(speech.value).toBe(expectedValue);
});

it('stays pending while speech is running', async () => {
  const speech = await trackPromise(speaker.speak(TEXT));

  getSpeechOptions().onStart();
  await jest.advanceTimersByTimeAsync(OUTPUT_TIMEOUT_MS);

  expect(speech.status).toBe('pending');
});

it('resolves speech that never ends', async () => {
  const speech = await trackPromise(speaker.speak(TEXT));

  getSpeechOptions().onStart();
  await jest.advanceTimersByTimeAsync(OUTPUT_TIMEOUT_MS + TEXT.length * MAX_MS_PER_CHARACTER);

  expect(speech.value).toBe(false);
});

it('does not cut slow speech short while its words advance', async () => {
  const speech = await trackPromise(speaker.speak(TEXT));
  getSpeechOptions().onStart();

  for (const charIndex of [0, 5, 8, 12]) {
    getSpeechOptions().onBoundary({ charIndex });
    await jest.advanceTimersByTimeAsync(OUTPUT_TIMEOUT_MS);
  }

  expect(speech.status).toBe('pending');
});

describe('when stopped speech starts ahead of the active speech', () => {
  async function startStoppedSpeech() {
    await trackPromise(speaker.speak('Step 1'));
    const stoppedOptions = getSpeechOptions();
    const speech = await trackPromise(speaker.speak('Step 2'));
    const droppedOptions = getSpeechOptions();
    jest.clearAllMocks();
    stoppedOptions.onStart();
    return { speech, droppedOptions };
  }

  it('stops it and queues the active text again', async () => {
    await startStoppedSpeech();

    expect(Speech.stop).toHaveBeenCalledTimes(1);
    expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Step 2']);
  });

  it('resolves the active speech by its repeated utterance', async () => {
    const { speech, droppedOptions } = await startStoppedSpeech();

    droppedOptions.onStopped();
    getSpeechOptions().onDone();
    await jest.advanceTimersByTimeAsync(0);

    expect(speech.value).toBe(true);
  });
});

it('does not speak after an immediate stop', async () => {
  const speech = speaker.speak(TEXT);

  speaker.stop();
  await speech;

  expect(Speech.speak).not.toHaveBeenCalled();
});

it('silences queued speech that starts after a stop', async () => {
  await trackPromise(speaker.speak(TEXT));
  speaker.stop();
  Speech.stop.mockClear();

  getSpeechOptions().onStart();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

it('speaks English in the form that the platform parses', async () => {
  await trackPromise(speaker.speak(TEXT));

  expect(getSpeechOptions().language).toBe(Platform.OS === 'ios' ? 'en-GB' : 'en');
});

it('overrides the silent switch on iOS only', async () => {
  await trackPromise(speaker.speak(TEXT));

  const expectedCalls = Platform.OS === 'ios' ? [[{ playsInSilentMode: true, allowsRecording: false }]] : [];
  expect(setAudioModeAsync.mock.calls).toMatchObject(expectedCalls);
});

it('leaves the audio session of a running recording unchanged', async () => {
  const lock = await acquireInputLock('recording');

  await trackPromise(speaker.speak(TEXT));
  lock.release();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

it.each([
  ['resolved', 'finishes', { didJustFinish: true }],
  ['resolved', 'is paused by the system', { currentTime: 1 }],
  ['rejected', 'fails', { error: 'Source error' }],
  ['rejected', 'never starts', {}],
])('is %s and releases the player when playback %s', async (expectedStatus, _title, status) => {
  const playback = await trackPromise(speaker.play(URI));

  emitStatus(status);
  await jest.advanceTimersByTimeAsync(OUTPUT_TIMEOUT_MS);

  expect(playback.status).toBe(expectedStatus);
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

it('stays pending while playback advances', async () => {
  const playback = await trackPromise(speaker.play(URI));

  for (const currentTime of [1, 2, 3]) {
    emitStatus({ currentTime });
    await jest.advanceTimersByTimeAsync(OUTPUT_TIMEOUT_MS - 1);
  }

  expect(playback.status).toBe('pending');
});

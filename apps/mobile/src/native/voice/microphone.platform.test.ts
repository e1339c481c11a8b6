import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { microphone } from './microphone';
import { encodeWav } from './pcm';
import { END_TIMEOUT_MS, PAUSE_MS, START_TIMEOUT_MS, STOP_TIMEOUT_MS } from './recognition-session';
import { BUFFER_TIMEOUT_MS } from './stream-recorder';
import { FakeAudioStream, FakeRecognizer, installFakeAppState } from './testing/fake-modules';

let mockRecognizer;
let mockStream;
const mockLanguageTag = 'en-US';
let setAppState;

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockLanguageTag }] }));
jest.mock('expo-speech-recognition', () => ({
  AudioEncodingAndroid: { ENCODING_PCM_16BIT: 2 },
  get ExpoSpeechRecognitionModule() {
    return mockRecognizer;
  },
}));
jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn(() => mockStream) } }));

const RECORDING_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const PCM = Uint8Array.of(1, 2, 3, 4);
const AUDIO = { bytes: encodeWav([PCM]), format: 'wav' };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const listener = { onUtterance: jest.fn(), onLevel: jest.fn(), onEnded: jest.fn() };

function startRecording(recognition = 'on_device') {
  return microphone.startRecording({
    recordingId: RECORDING_ID,
    recognition,
    vocabulary: ['CB-12'],
    ...listener,
  });
}

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockRecognizer = new FakeRecognizer();
  mockStream = new FakeAudioStream();
  setAppState = installFakeAppState();
});

afterEach(async () => {
  setAppState('background');
  await advanceTime(START_TIMEOUT_MS);
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe('permission', () => {
  it('is blocked when the system no longer asks', async () => {
    mockRecognizer.microphonePermission = BLOCKED;

    expect(await microphone.getPermission()).toBe('blocked');
  });

  it('includes a speech recognition prompt on iOS only', async () => {
    await microphone.requestPermission();

    expect(mockRecognizer.speechPromptCount).toBe(Platform.OS === 'ios' ? 1 : 0);
  });

  it('is required for a recording', async () => {
    mockRecognizer.microphonePermission = BLOCKED;

    await expect(startRecording()).rejects.toThrow('permission is "blocked"');
  });
});

describe('with recognition', () => {
  it('requires on-device recognition and passes the vocabulary', async () => {
    await startRecording();

    expect(mockRecognizer.startOptions).toMatchObject([
      { lang: 'en-US', requiresOnDeviceRecognition: true, contextualStrings: ['CB-12'] },
    ]);
  });

  it('does not start the recognizer without an on-device model', async () => {
    Object.assign(mockRecognizer, { isOnDeviceSupported: false, installedLocales: [] });

    await expect(startRecording()).rejects.toThrow('"on_device" is unavailable');

    expect(mockRecognizer.startOptions).toEqual([]);
  });

  it('finalizes an utterance after a pause', async () => {
    await startRecording();

    mockRecognizer.emitResult('skip');
    await advanceTime(PAUSE_MS);

    expect(listener.onUtterance.mock.calls).toEqual([
      ['skip', false],
      ['skip', true],
    ]);
  });

  it('finalizes the pending utterance before stop resolves', async () => {
    const recording = await startRecording();
    mockRecognizer.emitResult('open it');

    await recording.stop();

    expect(listener.onUtterance).toHaveBeenLastCalledWith('open it', true);
  });

  it('does not call onEnded for repeated stops', async () => {
    const recording = await startRecording();

    await recording.stop();
    await recording.stop();

    expect(listener.onEnded).not.toHaveBeenCalled();
  });

  it('aborts a recognizer that ignores stop', async () => {
    mockRecognizer.stop = () => {};
    const recording = await startRecording();

    await Promise.all([recording.stop(), advanceTime(STOP_TIMEOUT_MS)]);

    expect(mockRecognizer.isRunning).toBe(false);
  });

  it('normalizes the level', async () => {
    await startRecording();

    for (const value of [-2.12, 4, 12]) mockRecognizer.emit('volumechange', { value });

    expect(listener.onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  it('joins the audio from before and after a silence timeout', async () => {
    const recording = await startRecording();
    mockRecognizer.writeAudio(PCM.slice(0, 2));

    mockRecognizer.fail('no-speech');
    await advanceTime();
    mockRecognizer.writeAudio(PCM.slice(2));
    await recording.stop();

    expect(await microphone.readRecording(RECORDING_ID)).toEqual(AUDIO);
  });

  it('ignores a second end event of the previous session', async () => {
    const { start } = mockRecognizer;
    mockRecognizer.start = (options) => {
      void Promise.resolve().then(() => mockRecognizer.emit('end'));
      start.call(mockRecognizer, options);
    };

    await startRecording();
    await advanceTime();

    expect(mockRecognizer.startOptions).toHaveLength(1);
  });

  it('fails when the recognizer keeps ending at once', async () => {
    await startRecording();

    for (let count = 0; count < 3; count += 1) {
      mockRecognizer.end();
      await advanceTime();
    }

    expect(listener.onEnded.mock.calls).toEqual([['failed']]);
  });

  it('restarts after the error of the online time limit on iOS only', async () => {
    await startRecording('online');
    await advanceTime(60_000);

    mockRecognizer.fail('audio-capture');
    await advanceTime();

    expect(mockRecognizer.isRunning).toBe(Platform.OS === 'ios');
  });

  it.each([
    ['interrupted', 'interrupted'],
    ['network', 'failed'],
  ])('reports the error "%s" as "%s" and keeps the audio', async (error, expectedCause) => {
    await startRecording();
    mockRecognizer.writeAudio(PCM);

    mockRecognizer.fail(error);
    await advanceTime();

    expect(listener.onEnded.mock.calls).toEqual([[expectedCause]]);
    expect(await microphone.readRecording(RECORDING_ID)).toEqual(AUDIO);
  });

  it('rejects after a start error that has no end event', async () => {
    mockRecognizer.start = () => setTimeout(() => mockRecognizer.emit('error', { error: 'not-allowed' }));

    await Promise.all([
      expect(startRecording()).rejects.toThrow('did not start'),
      advanceTime(2 * END_TIMEOUT_MS),
    ]);
  });

  it('reads the audio of a recording that was never stopped', async () => {
    await startRecording();

    mockRecognizer.writeAudio(PCM);

    expect(await microphone.readRecording(RECORDING_ID)).toEqual(AUDIO);
  });

  it('deletes all audio of a recording that was never stopped', async () => {
    await startRecording();
    mockRecognizer.writeAudio(PCM);
    mockRecognizer.end = () => mockRecognizer.emit('end');

    await microphone.deleteRecording(RECORDING_ID);

    expect(await microphone.readRecording(RECORDING_ID)).toBeNull();
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('without recognition', () => {
  it('reads the audio of a recording that was never stopped', async () => {
    await startRecording(null);

    mockStream.emit('audioStreamBuffer', { data: PCM.slice(0, 2).buffer });
    mockStream.emit('audioStreamBuffer', { data: PCM.slice(2).buffer });

    expect(await microphone.readRecording(RECORDING_ID)).toEqual(AUDIO);
  });

  it('releases the stream at stop', async () => {
    await (await startRecording(null)).stop();

    expect(mockStream).toMatchObject({ isStreaming: false, isReleased: true });
  });

  it('is interrupted when buffers stop arriving', async () => {
    await startRecording(null);

    await advanceTime(BUFFER_TIMEOUT_MS);

    expect(listener.onEnded.mock.calls).toEqual([['interrupted']]);
  });

  it('fails when a write fails', async () => {
    await startRecording(null);
    jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    mockStream.emit('audioStreamBuffer', { data: PCM.buffer });
    await advanceTime();

    expect(listener.onEnded.mock.calls).toEqual([['failed']]);
  });

  it('rejects an interruption during the start', async () => {
    mockStream.start = async () => setAppState('background');

    await expect(startRecording(null)).rejects.toThrow('interrupted');
  });

  it('rejects another sample rate', async () => {
    mockStream.sampleRate = 48_000;

    await expect(startRecording(null)).rejects.toThrow('sampleRate 48000');
  });
});

it.each(['on_device', null])('is interrupted in the background with recognition %s', async (recognition) => {
  await startRecording(recognition);

  setAppState('background');
  await advanceTime();

  expect(listener.onEnded.mock.calls).toEqual([['interrupted']]);
});

it('does not start in the background', async () => {
  setAppState('background');

  await expect(startRecording()).rejects.toThrow('background');
});

it('returns null for a recording without samples', async () => {
  await (await startRecording()).stop();

  expect(await microphone.readRecording(RECORDING_ID)).toBeNull();
});

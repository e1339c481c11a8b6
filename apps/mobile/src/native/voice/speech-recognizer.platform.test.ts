import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { microphone } from './microphone';
import { BYTES_PER_MS, encodeWav } from './pcm';
import { FILE_TIMEOUT_MARGIN_MS, speechRecognizer } from './speech-recognizer';
import { FakeRecognizer, installFakeAppState } from './testing/fake-modules';

let mockRecognizer;
let mockLanguageTag;

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockLanguageTag }] }));
jest.mock('expo-speech-recognition', () => ({
  AudioEncodingAndroid: { ENCODING_PCM_16BIT: 2 },
  get ExpoSpeechRecognitionModule() {
    return mockRecognizer;
  },
}));
jest.mock('expo-audio', () => ({}));

const audioFile = new File(Paths.document, 'note.wav');

/** Returns the outcome in an object, so that the caller can await it later. */
async function startTranscription(recognition = 'on_device') {
  const outcome = speechRecognizer
    .transcribeFile(audioFile.uri, { recognition, vocabulary: [] })
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

function startRecording() {
  const listener = { onUtterance: jest.fn(), onLevel: jest.fn(), onEnded: jest.fn() };
  return microphone.startRecording({
    recordingId: 'id',
    recognition: 'on_device',
    vocabulary: [],
    ...listener,
  });
}

async function getModes() {
  return (await speechRecognizer.getRecognitionSupport()).modes;
}

beforeEach(() => {
  jest.useFakeTimers();
  installFakeAppState();
  mockRecognizer = new FakeRecognizer();
  mockLanguageTag = 'en-US';
  audioFile.write(encodeWav([new Uint8Array(1000 * BYTES_PER_MS)]));
});

it('offers both modes when the language is on the device', async () => {
  expect(await speechRecognizer.getRecognitionSupport()).toEqual({
    modes: ['on_device', 'online'],
    canDownloadLanguage: false,
  });
});

if (Platform.OS === 'ios') {
  it.each(['de-DE', 'en-DE'])(
    'offers no on-device mode when the device language is %s',
    async (languageTag) => {
      mockLanguageTag = languageTag;

      expect(await getModes()).toEqual(['online']);
    },
  );

  it('offers no mode when the recognition permission is denied', async () => {
    mockRecognizer.speechPermission = { status: 'denied', granted: false };

    expect(await getModes()).toEqual([]);
  });

  it('transcribes a long file online in parts', async () => {
    audioFile.write(encodeWav([new Uint8Array(70_000 * BYTES_PER_MS)]));
    const { outcome } = await startTranscription('online');

    for (const text of ['Open it.', 'Drain it.']) {
      mockRecognizer.emitResult(text, true);
      mockRecognizer.end();
      await jest.advanceTimersByTimeAsync(0);
    }

    expect(await outcome).toBe('Open it. Drain it.');
  });
} else {
  it('offers no mode before Android 13', async () => {
    mockRecognizer.isRecordingSupported = false;

    expect(await getModes()).toEqual([]);
  });

  it('offers the download when English is not installed', async () => {
    mockRecognizer.installedLocales = ['de-DE'];

    expect(await speechRecognizer.getRecognitionSupport()).toEqual({
      modes: ['online'],
      canDownloadLanguage: true,
    });
  });

  it('offers only online recognition when the locale query never answers', async () => {
    mockRecognizer.getSupportedLocales = () => new Promise(() => {});

    const [modes] = await Promise.all([getModes(), jest.runAllTimersAsync()]);

    expect(modes).toEqual(['online']);
  });

  it.each([
    ['download_success', 'downloaded'],
    ['download_scheduled', 'scheduled'],
    ['opened_dialog', 'scheduled'],
  ])('reports the download status "%s" as "%s"', async (downloadStatus, expectedResult) => {
    Object.assign(mockRecognizer, { installedLocales: [], downloadStatus });

    expect(await speechRecognizer.downloadLanguage()).toBe(expectedResult);
  });
}

it.each([
  ['en-GB-u-fw-mon', 'en-GB'],
  ['de-DE', 'en-US'],
])('recognizes in the device language %s as %s', async (languageTag, expectedLanguage) => {
  mockLanguageTag = languageTag;
  const { outcome } = await startTranscription('online');

  mockRecognizer.end();
  await outcome;

  expect(mockRecognizer.startOptions).toMatchObject([{ lang: expectedLanguage }]);
});

it('joins the utterances of a file', async () => {
  const { outcome } = await startTranscription();

  mockRecognizer.emitResult('Open it.', true);
  mockRecognizer.emitResult(' Drain it');
  mockRecognizer.end();

  expect(await outcome).toBe('Open it. Drain it');
});

it('returns empty text for silence', async () => {
  const { outcome } = await startTranscription();

  mockRecognizer.fail('no-speech');

  expect(await outcome).toBe('');
});

it('rejects a partial transcript after an error', async () => {
  const { outcome } = await startTranscription();

  mockRecognizer.emitResult('Open it.', true);
  mockRecognizer.fail('network');

  expect((await outcome).message).toContain('network');
});

it('does not give a file to the recognizer without an on-device model', async () => {
  Object.assign(mockRecognizer, { isOnDeviceSupported: false, installedLocales: [] });

  const { outcome } = await startTranscription();

  expect((await outcome).message).toContain('"on_device" is unavailable');
  expect(mockRecognizer.startOptions).toEqual([]);
});

it('rejects a missing file', async () => {
  audioFile.delete();

  const { outcome } = await startTranscription();

  expect((await outcome).message).toContain('does not exist');
});

it('rejects when the recognizer never ends', async () => {
  const { outcome } = await startTranscription();

  await jest.advanceTimersByTimeAsync(2 * FILE_TIMEOUT_MARGIN_MS);

  expect((await outcome).message).toContain('no result within');
});

it('rejects when a recording starts', async () => {
  const { outcome } = await startTranscription();

  await (await startRecording()).stop();

  expect((await outcome).message).toContain('a recording has started');
});

it('waits for a running recording', async () => {
  const recording = await startRecording();
  const { outcome } = await startTranscription();
  mockRecognizer.emitResult('live', true);

  await recording.stop();
  await jest.advanceTimersByTimeAsync(0);
  mockRecognizer.emitResult('file', true);
  mockRecognizer.end();

  expect(await outcome).toBe('file');
});

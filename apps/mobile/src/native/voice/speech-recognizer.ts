import { File, Paths } from 'expo-file-system';
import {
  AudioEncodingAndroid,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { RecognitionMode, SpeechRecognizer } from '../../services/voice-services';
import { deleteTemporaryEntry, writeTemporaryFile } from '../temporary-files';
import { waitWithTimeout } from './deferred';
import { acquireInputLock } from './input-lock';
import { BYTES_PER_MS, encodeWav, extractPcm, SAMPLE_RATE_HZ, splitPcm } from './pcm';
import { createRecognitionOptions, getRecognitionLanguages } from './recognition-languages';
import { hasOnlineTimeLimit, IOS_ONLINE_LIMIT_MS } from './recognition-recorder';
import { startRecognitionSession } from './recognition-session';

const RECOGNITION_MODES: RecognitionMode[] = ['on_device', 'online'];
/** A file may take its own duration plus this. */
export const FILE_TIMEOUT_MARGIN_MS = 30_000;
/** After this, the download is left to the system. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function recognizeFile(
  file: File,
  options: ExpoSpeechRecognitionOptions,
  signal: AbortSignal,
): Promise<string> {
  if (signal.aborted) throw new Error(`A recording interrupted the transcription of ${file.uri}`);
  const timeoutMs = file.size / BYTES_PER_MS + FILE_TIMEOUT_MARGIN_MS;
  const audioSource = {
    uri: file.uri,
    sampleRate: SAMPLE_RATE_HZ,
    audioChannels: 1,
    audioEncoding: AudioEncodingAndroid.ENCODING_PCM_16BIT,
  };
  const utterances: string[] = [];
  const session = startRecognitionSession(
    { ...options, audioSource },
    {
      onUtterance(text, isFinal) {
        if (isFinal) utterances.push(text);
      },
    },
  );
  let abortReason: string | null = null;

  function abortSession(reason: string): void {
    abortReason = reason;
    session.abort();
  }

  const timer = setTimeout(() => abortSession(`no result within ${timeoutMs} ms`), timeoutMs);
  signal.addEventListener('abort', () => abortSession('a recording has started'));
  const error = await session.ended;
  clearTimeout(timer);
  const failure = abortReason ?? (error && `${error.error}: ${error.message}`);
  if (failure) throw new Error(`Failed to transcribe ${file.uri}: ${failure}`);
  return utterances.join(' ');
}

async function recognizeFileInParts(
  file: File,
  options: ExpoSpeechRecognitionOptions,
  signal: AbortSignal,
): Promise<string> {
  const texts: string[] = [];
  for (const pcm of splitPcm(extractPcm(await file.bytes()), IOS_ONLINE_LIMIT_MS)) {
    const partFile = writeTemporaryFile(Paths.cache, 'part.wav', encodeWav([pcm]));
    try {
      texts.push(await recognizeFile(partFile, options, signal));
    } finally {
      deleteTemporaryEntry(partFile.parentDirectory);
    }
  }
  return texts.filter((text) => text !== '').join(' ');
}

export const speechRecognizer: SpeechRecognizer = {
  async getRecognitionSupport() {
    const languages = await getRecognitionLanguages();
    return {
      modes: RECOGNITION_MODES.filter((mode) => languages[mode] !== null),
      canDownloadLanguage: languages.download !== null,
    };
  },

  async downloadLanguage() {
    const languages = await getRecognitionLanguages();
    if (languages.on_device !== null) return 'downloaded';
    if (languages.download === null) throw new Error('No English on-device model can be downloaded');
    const result = await waitWithTimeout(
      ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: languages.download }),
      DOWNLOAD_TIMEOUT_MS,
    );
    // Android 13 opens a dialog and does not report the user's answer.
    return result?.status === 'download_success' ? 'downloaded' : 'scheduled';
  },

  async transcribeFile(uri, { recognition, vocabulary }) {
    const lock = await acquireInputLock('file');
    try {
      const options = await createRecognitionOptions(recognition, vocabulary);
      const file = new File(uri);
      // iOS would report a missing file as silence.
      if (!file.exists) throw new Error(`${uri} does not exist`);
      const isOverLimit = hasOnlineTimeLimit(options) && file.size / BYTES_PER_MS > IOS_ONLINE_LIMIT_MS;
      return await (isOverLimit ? recognizeFileInParts : recognizeFile)(file, options, lock.signal);
    } finally {
      lock.release();
    }
  },
};

import type { Directory } from 'expo-file-system';
import type { ExpoSpeechRecognitionErrorEvent, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { SAMPLE_RATE_HZ } from './pcm';
import {
  startRecognitionSession,
  type RecognitionSession,
  type SessionListener,
} from './recognition-session';
import type { EndCause, Recorder } from './recorder';
import { getNextSegmentIndex, linkSpoolFile, listSpoolFileNames } from './recording-files';

/** Apple's online service ends a request after about a minute. */
export const IOS_ONLINE_LIMIT_MS = 55_000;
const LEVEL_INTERVAL_MS = 100;
/** A recognizer that ends this early, MAX_SHORT_SESSION_COUNT times in a row, is not restarted again. */
const SHORT_SESSION_MS = 1000;
const MAX_SHORT_SESSION_COUNT = 3;

export function hasOnlineTimeLimit(options: ExpoSpeechRecognitionOptions): boolean {
  return Platform.OS === 'ios' && !options.requiresOnDeviceRecognition;
}

async function startSegment(
  directory: Directory,
  options: ExpoSpeechRecognitionOptions,
  listener: SessionListener,
): Promise<RecognitionSession> {
  const segmentIndex = getNextSegmentIndex(directory);
  const earlierSpoolNames = Platform.OS === 'android' ? listSpoolFileNames() : null;
  const session = startRecognitionSession(
    {
      ...options,
      recordingOptions: {
        persist: true,
        outputDirectory: directory.uri,
        outputFileName: `${segmentIndex}.wav`,
        outputSampleRate: SAMPLE_RATE_HZ,
        outputEncoding: 'pcmFormatInt16',
      },
      volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
      // The library's default mode, "measurement", turns off gain control and lowers the speaker's volume.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    },
    listener,
  );
  if (!(await session.started)) {
    throw new Error('The recognizer did not start', { cause: await session.ended });
  }
  try {
    if (earlierSpoolNames) linkSpoolFile(directory, segmentIndex, earlierSpoolNames);
    return session;
  } catch (error) {
    session.abort();
    await session.ended;
    throw error;
  }
}

/** Records with a live transcript, and restarts a recognizer that ends on silence or at its time limit. */
export async function startRecognitionRecorder(
  directory: Directory,
  options: ExpoSpeechRecognitionOptions,
  listener: SessionListener,
  signal: AbortSignal,
): Promise<Recorder> {
  let session = await startSegment(directory, options, listener);
  let isStopRequested = false;

  /** Returns null if the recording continues in a new session. */
  function getEndCause(error: ExpoSpeechRecognitionErrorEvent | null, durationMs: number): EndCause | null {
    if (isStopRequested) return 'stopped';
    if (signal.aborted || error?.error === 'interrupted') return 'interrupted';
    if (!error || (hasOnlineTimeLimit(options) && durationMs >= IOS_ONLINE_LIMIT_MS)) return null;
    console.warn(`Recognition failed with "${error.error}": ${error.message}`);
    return 'failed';
  }

  async function runSessions(): Promise<EndCause> {
    let shortSessionCount = 0;
    while (shortSessionCount < MAX_SHORT_SESSION_COUNT) {
      if (signal.aborted) session.abort();
      else if (isStopRequested) session.stop();
      const startTimeMs = Date.now();
      const error = await session.ended;
      const durationMs = Date.now() - startTimeMs;
      const cause = getEndCause(error, durationMs);
      if (cause) return cause;
      shortSessionCount = durationMs < SHORT_SESSION_MS ? shortSessionCount + 1 : 0;
      if (shortSessionCount < MAX_SHORT_SESSION_COUNT)
        session = await startSegment(directory, options, listener);
    }
    return 'failed';
  }

  // An abort needs no timer to complete, and Android suspends timers in the background.
  signal.addEventListener('abort', () => session.abort());
  return {
    ended: runSessions().catch((error: unknown) => {
      console.warn('Failed to restart the recognizer', error);
      return signal.aborted ? 'interrupted' : 'failed';
    }),
    stop() {
      isStopRequested = true;
      session.stop();
    },
  };
}

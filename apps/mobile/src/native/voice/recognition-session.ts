import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createDeferred } from './deferred';
import {
  applyResult,
  finalizeUtterance,
  INITIAL_TRANSCRIPT_STATE,
  type RecognitionResult,
  type TranscriptUpdate,
} from './utterance-tracker';

/** A live transcript that stays unchanged for this long ends its utterance. */
export const PAUSE_MS = 1500;
export const START_TIMEOUT_MS = 5000;
/** How long `stop` waits for the last result before it aborts. */
export const STOP_TIMEOUT_MS = 2000;
/** How long the "end" event may take after an error or an abort. iOS omits it after one start failure. */
export const END_TIMEOUT_MS = 1000;

const SILENCE_ERROR_CODES = ['no-speech', 'speech-timeout'];
/** The range of "volumechange" on iOS, and the usual range of Android's `onRmsChanged`. */
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

export interface SessionListener {
  onUtterance(text: string, isFinal: boolean): void;
  onLevel?(level: number): void;
}

export interface RecognitionSession {
  /** Resolves to false if the session ended before it read any audio. */
  started: Promise<boolean>;
  /** Resolves after the last utterance, to the first error other than silence. */
  ended: Promise<ExpoSpeechRecognitionErrorEvent | null>;
  stop(): void;
  abort(): void;
}

function normalizeVolume(volume: number): number {
  return Math.min(1, Math.max(0, (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME)));
}

function createUtteranceReporter(
  listener: SessionListener,
  isLive: boolean,
): { addResult(result: RecognitionResult): void; finalize(): void } {
  let state = INITIAL_TRANSCRIPT_STATE;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  function report(update: TranscriptUpdate): void {
    state = update.state;
    if (isLive && update.utterances.length > 0) {
      clearTimeout(pauseTimer);
      if (state.reportedCount < state.words.length) pauseTimer = setTimeout(finalize, PAUSE_MS);
    }
    for (const { text, isFinal } of update.utterances) listener.onUtterance(text, isFinal);
  }

  function finalize(): void {
    report(finalizeUtterance(state));
  }

  return { addResult: (result) => report(applyResult(state, result, Platform.OS === 'ios')), finalize };
}

/** Runs the native recognizer once. The caller holds the input lock until `ended` resolves. */
export function startRecognitionSession(
  options: ExpoSpeechRecognitionOptions,
  listener: SessionListener,
): RecognitionSession {
  const recognizer = ExpoSpeechRecognitionModule;
  // The events are delivered after the current task, and no listener is left behind if this throws.
  recognizer.start(options);

  const reporter = createUtteranceReporter(listener, options.audioSource === undefined);
  const started = createDeferred<boolean>();
  const ended = createDeferred<ExpoSpeechRecognitionErrorEvent | null>();
  let phase: 'starting' | 'running' | 'stopping' | 'ending' | 'ended' = 'starting';
  let firstError: ExpoSpeechRecognitionErrorEvent | null = null;
  let timer = setTimeout(() => {
    firstError = { error: 'unknown', message: `No "audiostart" event within ${START_TIMEOUT_MS} ms` };
    abortRecognizer();
  }, START_TIMEOUT_MS);

  function enterPhase(nextPhase: 'stopping' | 'ending', onTimeout: () => void, timeoutMs: number): void {
    phase = nextPhase;
    clearTimeout(timer);
    timer = setTimeout(onTimeout, timeoutMs);
  }

  function finish(): void {
    phase = 'ended';
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
    started.resolve(false);
    ended.resolve(firstError);
    reporter.finalize();
  }

  function abortRecognizer(): void {
    if (phase === 'ending' || phase === 'ended') return;
    enterPhase('ending', finish, END_TIMEOUT_MS);
    recognizer.abort();
  }

  function stopRecognizer(): void {
    if (phase !== 'running') return;
    enterPhase('stopping', abortRecognizer, STOP_TIMEOUT_MS);
    recognizer.stop();
  }

  const subscriptions = [
    recognizer.addListener('audiostart', () => {
      if (phase !== 'starting') return;
      phase = 'running';
      clearTimeout(timer);
      started.resolve(true);
    }),
    recognizer.addListener('result', ({ results, isFinal }) => {
      if (phase !== 'starting') reporter.addResult({ transcript: results[0]?.transcript ?? '', isFinal });
    }),
    recognizer.addListener('nomatch', () => reporter.addResult({ transcript: '', isFinal: true })),
    recognizer.addListener('volumechange', ({ value }) => listener.onLevel?.(normalizeVolume(value))),
    recognizer.addListener('error', (event) => {
      // "aborted" only echoes a call of abort(), possibly that of the previous session.
      if (phase === 'ending' || event.error === 'aborted') return;
      if (!SILENCE_ERROR_CODES.includes(event.error)) firstError ??= event;
      enterPhase('stopping', abortRecognizer, END_TIMEOUT_MS);
    }),
    recognizer.addListener('end', () => {
      // Android can end the previous session twice. This session's own end follows "audiostart" or "error".
      if (phase !== 'starting') finish();
    }),
  ];

  return {
    started: started.promise,
    ended: ended.promise,
    // iOS starts asynchronously: an earlier stop or abort could overtake the start and leave the microphone on.
    stop: () => void started.promise.then(stopRecognizer),
    abort: () => void started.promise.then(abortRecognizer),
  };
}

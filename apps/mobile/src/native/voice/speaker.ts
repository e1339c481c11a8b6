import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { Speaker } from '../../services/voice-services';
import { addBackgroundListener, isInBackground } from './app-state';
import { isRecordingActive } from './input-lock';
import { getEnglishLanguage } from './recognition-languages';

/** Speech must start, and playback must advance, within this time. */
export const OUTPUT_TIMEOUT_MS = 5000;
/** About twice the time of normal speech. iOS reports no event when speech fails or a call pauses it. */
export const MAX_MS_PER_CHARACTER = 150;

/** Starts speech or playback, calls `end` when it is over, and returns the function that stops it. */
type StartOutput = (end: (error?: Error) => void) => () => void;

let activeOutput: AbortController | null = null;

function stopOutput(): void {
  activeOutput?.abort();
  activeOutput = null;
}

/**
 * Recording leaves iOS in a category that is silent or uses the microphone, and the default category obeys
 * the silent switch. Android's defaults are right, and setting its mode would turn on a call's speakerphone.
 */
async function prepareAudioSession(): Promise<void> {
  // The playback category has no input, so it would end a running recording.
  if (Platform.OS !== 'ios' || isRecordingActive()) return;
  await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false, interruptionMode: 'doNotMix' });
}

async function runOutput(startOutput: StartOutput): Promise<void> {
  stopOutput();
  if (isInBackground()) return;
  const controller = new AbortController();
  activeOutput = controller;
  const removeBackgroundListener = addBackgroundListener(stopOutput);
  try {
    await prepareAudioSession();
    if (controller.signal.aborted) return;
    await new Promise<void>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => resolve());
      const stop = startOutput((error) => (error ? reject(error) : resolve()));
      controller.signal.addEventListener('abort', stop);
    });
  } finally {
    removeBackgroundListener();
    if (activeOutput === controller) stopOutput();
  }
}

function stopSynthesizer(): void {
  Speech.stop().catch((error: unknown) => console.warn('Speech.stop failed', error));
}

function startSpeech(text: string, end: (error?: Error) => void): () => void {
  let isStopped = false;
  let timer = setTimeout(() => end(new Error(`No speech within ${OUTPUT_TIMEOUT_MS} ms`)), OUTPUT_TIMEOUT_MS);
  Speech.speak(text, {
    // Android passes the whole string to Locale(language), which does not parse a region.
    language: Platform.OS === 'ios' ? getEnglishLanguage() : 'en',
    onStart() {
      if (isStopped) {
        // Android queues speech until its engine is ready, and `stop` does not clear that queue.
        if (!activeOutput) stopSynthesizer();
        return;
      }
      clearTimeout(timer);
      timer = setTimeout(() => end(), OUTPUT_TIMEOUT_MS + text.length * MAX_MS_PER_CHARACTER);
    },
    onDone: () => end(),
    onStopped: () => end(),
    onError: end,
  });
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopSynthesizer();
  };
}

function startPlayback(uri: string, end: (error?: Error) => void): () => void {
  // By default iOS deactivates the audio session 100 ms after playback, which would stop the next recording.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let positionSeconds = 0;
  let timer = setTimeout(
    () => end(new Error(`Playback of ${uri} did not start within ${OUTPUT_TIMEOUT_MS} ms`)),
    OUTPUT_TIMEOUT_MS,
  );
  const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish, currentTime }) => {
    if (error) return end(new Error(`Failed to play ${uri}: ${error}`));
    if (didJustFinish) return end();
    if (currentTime <= positionSeconds) return;
    // A call or unplugged headphones pause the player. That ends the playback.
    positionSeconds = currentTime;
    clearTimeout(timer);
    timer = setTimeout(() => end(), OUTPUT_TIMEOUT_MS);
  });
  try {
    player.play();
  } catch (cause) {
    end(new Error(`Failed to play ${uri}`, { cause }));
  }
  return () => {
    clearTimeout(timer);
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
}

export const speaker: Speaker = {
  speak: (text) =>
    runOutput((end) => startSpeech(text, end)).catch((error: unknown) =>
      console.warn('Failed to speak', error),
    ),
  play: (uri) => runOutput((end) => startPlayback(uri, end)),
  stop: stopOutput,
};

import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { Speaker } from '../../services/voice-services';
import { addBackgroundListener, isInBackground } from './app-state';
import type { StartOutput } from './audio-output';
import { isRecordingActive } from './input-lock';
import { startPlayback } from './playback';
import { startSpeech } from './speech-synthesis';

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

/** Resolves to true if the output reached its end. */
async function runOutput(startOutput: StartOutput): Promise<boolean> {
  stopOutput();
  if (isInBackground()) return false;
  const controller = new AbortController();
  activeOutput = controller;
  const removeBackgroundListener = addBackgroundListener(stopOutput);
  try {
    await prepareAudioSession();
    if (controller.signal.aborted) return false;
    return await new Promise<boolean>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => resolve(false));
      const stop = startOutput({ onEnd: resolve, onError: reject });
      controller.signal.addEventListener('abort', stop);
    });
  } finally {
    removeBackgroundListener();
    if (activeOutput === controller) stopOutput();
  }
}

export const speaker: Speaker = {
  async speak(text) {
    try {
      return await runOutput((listener) => startSpeech(text, listener));
    } catch (error) {
      console.warn('Failed to speak', error);
      return false;
    }
  },

  async play(uri) {
    await runOutput((listener) => startPlayback(uri, listener));
  },

  stop: stopOutput,
};

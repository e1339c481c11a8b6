import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { OUTPUT_TIMEOUT_MS, type OutputListener } from './audio-output';
import { getEnglishLanguage } from './recognition-languages';

/** About twice the time of normal speech. iOS reports no event when speech fails or a call pauses it. */
export const MAX_MS_PER_CHARACTER = 150;

/** Queues the text of the speech in progress again. Null while there is none. */
let requeueActiveSpeech: (() => void) | null = null;

function stopSynthesizer(): void {
  Speech.stop().catch((error: unknown) => console.warn('Speech.stop failed', error));
}

export function startSpeech(text: string, { onEnd, onError }: OutputListener): () => void {
  let isStopped = false;
  let utteranceCount = 0;
  let timer = setTimeout(
    () => onError(new Error(`No speech within ${OUTPUT_TIMEOUT_MS} ms`)),
    OUTPUT_TIMEOUT_MS,
  );

  /** Each word restarts the timer, so that a slow speech rate does not cut the text short. */
  function restartTimer(): void {
    if (isStopped) return;
    clearTimeout(timer);
    timer = setTimeout(() => onEnd(false), OUTPUT_TIMEOUT_MS + text.length * MAX_MS_PER_CHARACTER);
  }

  function handleStart(): void {
    if (!isStopped) return restartTimer();
    // Android holds speech until its engine is ready, and `stop` does not clear that queue. This stopped
    // text would be read before the active one, and stopping the synthesizer drops both.
    stopSynthesizer();
    requeueActiveSpeech?.();
  }

  function queueUtterance(): void {
    const utteranceNumber = (utteranceCount += 1);
    function handleEnd(isComplete: boolean): void {
      if (utteranceNumber === utteranceCount) onEnd(isComplete);
    }
    Speech.speak(text, {
      // Android passes the whole string to Locale(language), which does not parse a region.
      language: Platform.OS === 'ios' ? getEnglishLanguage() : 'en',
      onStart: handleStart,
      onBoundary: restartTimer,
      onDone: () => handleEnd(true),
      onStopped: () => handleEnd(false),
      onError,
    });
  }

  queueUtterance();
  requeueActiveSpeech = queueUtterance;
  return () => {
    isStopped = true;
    requeueActiveSpeech = null;
    clearTimeout(timer);
    stopSynthesizer();
  };
}

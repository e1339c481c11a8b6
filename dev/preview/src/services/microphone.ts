import type { Microphone, Recording, RecordingOptions } from '@sop/mobile/services';

import { readSettings, subscribeToSetting, updateSettings } from '../device/device-settings';
import { createPermission } from './permission';
import { encodeSpeech } from './simulated-audio';

const WORD_INTERVAL_MS = 80;
const LEVELS_PER_WORD = 2;
/** At the end of the heard text, it leaves the utterance open, as a speaker who has not paused yet does. */
const OPEN_UTTERANCE_MARK = '…';

/** The words of a recording are kept as they are heard, so that they survive a reload as audio survives a kill. */
function getStorageKey(recordingId: string): string {
  return `preview-recording-${recordingId}`;
}

function startRecording({
  recordingId,
  recognition,
  onUtterance,
  onLevel,
  onEnded,
}: RecordingOptions): Recording {
  const heardWords: string[] = [];
  let utteranceWords: string[] = [];
  let waitingWords: string[] = [];

  function endUtterance(): void {
    const text = utteranceWords.join(' ');
    utteranceWords = [];
    if (recognition && text !== '') onUtterance(text, true);
  }

  function hearNextWord(): void {
    const { heardText } = readSettings();
    if (heardText === '') return;
    if (waitingWords.length === 0)
      waitingWords = heardText.replace(OPEN_UTTERANCE_MARK, '').trim().split(/\s+/);
    const word = waitingWords.shift() ?? '';
    heardWords.push(word);
    utteranceWords.push(word);
    localStorage.setItem(getStorageKey(recordingId), heardWords.join(' '));
    for (let index = 1; index <= LEVELS_PER_WORD; index += 1)
      onLevel(Math.min(1, 0.15 + word.length / (6 * index)));
    if (recognition) onUtterance(utteranceWords.join(' '), false);
    if (waitingWords.length > 0) return;
    updateSettings({ heardText: '' });
    if (!heardText.endsWith(OPEN_UTTERANCE_MARK)) endUtterance();
  }

  const timer = setInterval(hearNextWord, WORD_INTERVAL_MS);
  const unsubscribe = subscribeToSetting('isOnCall', () => {
    stopRecording();
    onEnded('interrupted');
  });
  let isStopped = false;
  function stopRecording(): void {
    if (isStopped) return;
    isStopped = true;
    clearInterval(timer);
    unsubscribe();
    endUtterance();
    updateSettings({ isListening: false, ...(waitingWords.length > 0 && { heardText: '' }) });
  }

  localStorage.setItem(getStorageKey(recordingId), '');
  updateSettings({ isListening: true });
  onLevel(0);
  return { stop: async () => stopRecording() };
}

/** Hears the `heardText` setting, word by word. */
export const microphone: Microphone = {
  ...createPermission('microphone'),
  async startRecording(options) {
    const { isOnCall, microphonePermission } = readSettings();
    if (isOnCall || microphonePermission !== 'granted')
      throw new Error(
        `cannot record with isOnCall ${isOnCall} and microphonePermission ${microphonePermission}`,
      );
    return startRecording(options);
  },
  async readRecording(recordingId) {
    const speech = localStorage.getItem(getStorageKey(recordingId));
    return speech === null ? null : { bytes: encodeSpeech(speech), format: 'wav' };
  },
  deleteRecording: async (recordingId) => localStorage.removeItem(getStorageKey(recordingId)),
};

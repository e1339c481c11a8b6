import type { RecognitionSupport, Speaker, SpeechRecognizer } from '@sop/mobile/services';

import { readSettings, updateSettings, type DeviceSettings } from '../device/device-settings';
import { decodeSpeech } from './simulated-audio';

const SPEECH_MS_PER_CHARACTER = 15;

const SUPPORTS: Record<DeviceSettings['recognitionSupport'], RecognitionSupport> = {
  on_device: { modes: ['on_device', 'online'], canDownloadLanguage: false },
  downloadable: { modes: ['online'], canDownloadLanguage: true },
  online: { modes: ['online'], canDownloadLanguage: false },
  none: { modes: [], canDownloadLanguage: false },
};

export const speechRecognizer: SpeechRecognizer = {
  getRecognitionSupport: async () => SUPPORTS[readSettings().recognitionSupport],
  async downloadLanguage() {
    updateSettings({ recognitionSupport: 'on_device' });
    return 'downloaded';
  },
  async transcribeFile(uri, { recognition }) {
    if (recognition === 'online' && readSettings().isOffline)
      throw new Error('recognition "online" needs a network');
    return decodeSpeech(await (await fetch(uri)).arrayBuffer());
  },
};

let stopOutput = (): void => {};

/** Speech appears as text beside the phone, for as long as a fast voice would take. Recordings do play. */
export const speaker: Speaker = {
  speak(text) {
    stopOutput();
    updateSettings({ spokenText: text });
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(true), text.length * SPEECH_MS_PER_CHARACTER);
      stopOutput = () => {
        clearTimeout(timer);
        resolve(false);
      };
    });
  },
  play(uri) {
    stopOutput();
    const audio = new Audio(uri);
    return new Promise((resolve, reject) => {
      stopOutput = () => {
        resolve();
        audio.pause();
      };
      audio.addEventListener('ended', () => resolve());
      audio.play().catch(reject);
    });
  },
  stop: () => stopOutput(),
};

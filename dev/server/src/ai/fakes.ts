import { ANSWER_KEYS } from '@sop/domain';
import type { AudioDecoder, Drafter, Transcriber } from '@sop/server';

import { createPcm, getSpeechLikeSample } from './synthetic-pcm';

const CANNED_TRANSCRIPT = 'open breaker CB-12 then lock it out and verify zero volts';
const FAKE_DURATION_MS = 1000;

/** Decodes any file to a second of speech-like sound. */
export function createFakeAudioDecoder(): AudioDecoder {
  return {
    async verifyInstallation() {},
    decodeAudio: async () => createPcm(FAKE_DURATION_MS, getSpeechLikeSample),
  };
}

export function createFakeTranscriber(text = CANNED_TRANSCRIPT): Transcriber {
  return { transcribeAudio: async () => text };
}

/** Makes one step of each answer, word for word. */
export function createFakeDrafter(): Drafter {
  return {
    createDraft: async (answers) => ({
      title: 'Dictated procedure',
      ppe: [],
      steps: ANSWER_KEYS.flatMap((key) => answers[key] || []).map((text) => ({ text, critical: false })),
    }),
  };
}

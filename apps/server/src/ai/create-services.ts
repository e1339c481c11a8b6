import { createDraftFromAnswers } from '@sop/drafting';

import type { AiConfig } from './config';
import { createFfmpegDecoder } from './ffmpeg-decoder';
import { createLanguageModelDrafter } from './language-model-drafter';
import type { AiServices, Drafter } from './services';
import { createWhisperTranscriber } from './whisper-transcriber';

const RULE_BASED_DRAFTER: Drafter = { createDraft: async (answers) => createDraftFromAnswers(answers) };

export function createAiServices({ whisperUrl, languageModel }: AiConfig): AiServices {
  return {
    audioDecoder: createFfmpegDecoder(),
    transcriber: whisperUrl ? createWhisperTranscriber(whisperUrl) : null,
    drafter: languageModel ? createLanguageModelDrafter(languageModel) : RULE_BASED_DRAFTER,
  };
}

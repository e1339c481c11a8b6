import { z } from 'zod';

import { answersSchema, generatedContentSchema } from '../content/generated-content';
import { idSchema } from '../content/schema';
import type { Endpoint } from './endpoint';

export const MAX_VOICE_NOTE_MS = 3 * 60_000;
export const MAX_AUDIO_BYTE_COUNT = 20 * 1024 * 1024;
/** After this long, the drafter's answer is replaced by the raw transcript. */
export const DRAFT_TIMEOUT_MS = 30_000;

export const AUDIO_CONTENT_TYPES = { wav: 'audio/wav', m4a: 'audio/mp4', aac: 'audio/aac' } as const;
export type AudioFormat = keyof typeof AUDIO_CONTENT_TYPES;

export const AI_ENDPOINTS = {
  transcribe: {
    method: 'POST',
    url: '/ai/transcribe',
    summary:
      'Returns the speech in the body, which is the audio file itself, as text. Silence gives empty text. Author or owner.',
    querystring: z.object({ workspaceId: idSchema }),
    response: z.object({ text: z.string() }),
  },
  draft: {
    method: 'POST',
    url: '/ai/draft',
    summary:
      "Turns an interview's answers into a draft. If the drafter fails, the steps are the raw answers. Author or owner.",
    body: z.object({ workspaceId: idSchema, answers: answersSchema }),
    response: generatedContentSchema.extend({ isRawTranscript: z.boolean() }),
  },
} as const satisfies Record<string, Endpoint>;

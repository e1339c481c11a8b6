import { AUDIO_CONTENT_TYPES } from '@sop/domain';
import { z } from 'zod';

import { encodeWav } from './pcm';
import { postToService } from './service-request';
import type { Transcriber } from './services';

const DEFAULT_INFERENCE_PATH = '/inference';

/** whisper.cpp 1.8.3 answers its errors with HTTP 200. */
const responseSchema = z.union([z.object({ error: z.string() }), z.object({ text: z.string() })]);

/** Such as "[BLANK_AUDIO]", a music note, and the ">>" of a change of speaker. */
const MARKER_PATTERN = /\[[^\]]*\]|[♪♫]|>>/g;
/** Such as "(engine running)". Inside a sentence, parentheses can hold words that were spoken. */
const SOUND_SEGMENT_PATTERN = /^(\s*(\([^)]*\)|\*[^*]*\*))+[\s.]*$/;

/** `text` has one segment on each line. */
function removeMarkers(text: string): string {
  return text
    .split('\n')
    .map((segment) => segment.replace(MARKER_PATTERN, ' '))
    .filter((segment) => /[\p{L}\p{N}]/u.test(segment) && !SOUND_SEGMENT_PATTERN.test(segment))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** `whisperUrl` is the address of whisper.cpp's server, with a path only if its inference path is not the default. */
export function createWhisperTranscriber(whisperUrl: string): Transcriber {
  const url = new URL(whisperUrl);
  if (url.pathname === '/') url.pathname = DEFAULT_INFERENCE_PATH;

  return {
    async transcribeAudio({ pcm, equipmentTags, signal }) {
      const body = new FormData();
      body.set('file', new Blob([encodeWav(pcm)], { type: AUDIO_CONTENT_TYPES.wav }), 'audio.wav');
      body.set('response_format', 'json');
      body.set('language', 'en');
      // A version that limits the length of a segment would otherwise break lines inside words.
      body.set('split_on_word', 'true');
      // Sent even when empty: after a failed request, whisper.cpp keeps that request's prompt.
      body.set('prompt', equipmentTags.join(', '));

      const response = await postToService({ serviceName: 'whisper.cpp', url, body, signal }, responseSchema);
      if ('error' in response) throw new Error(`whisper.cpp failed: ${response.error}`);
      return removeMarkers(response.text);
    },
  };
}

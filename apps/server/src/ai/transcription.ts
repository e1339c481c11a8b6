import { MAX_VOICE_NOTE_MS, MS_PER_MINUTE } from '@sop/domain';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { loadEquipmentTags } from './equipment-tags';
import { BYTES_PER_MS } from './pcm';
import type { AiServices, Transcriber } from './services';
import { mayContainSpeech } from './speech-detection';
import { runWithTimeout } from './timeout';

/** A recorder stops a moment after the app tells it to. */
const MAX_DURATION_MS = MAX_VOICE_NOTE_MS + 10_000;
/** Decoding continues past the limit, which shows that a recording exceeds it. */
const MAX_DECODED_DURATION_MS = MAX_DURATION_MS + 1000;
const DECODE_TIMEOUT_MS = 30_000;
/** Includes the wait in whisper.cpp, which serves one request at a time. fetch itself gives up at 5 minutes. */
const TRANSCRIBE_TIMEOUT_MS = 4 * MS_PER_MINUTE;

export function requireTranscriber({ transcriber }: AiServices): Transcriber {
  if (!transcriber) throw new ApiError('transcriber_missing', 'WHISPER_URL is not set');
  return transcriber;
}

/** A phone retries after `unavailable`, and keeps the recording meanwhile. */
function throwAsUnavailable(error: unknown, message: string): never {
  throw error instanceof ApiError ? error : new ApiError('unavailable', message, { cause: error });
}

export async function transcribeRecording(
  { ai, database }: ServerContext,
  { workspaceId, file, signal }: { workspaceId: string; file: Buffer; signal: AbortSignal },
): Promise<string> {
  const transcriber = requireTranscriber(ai);
  const pcm = await runWithTimeout({ timeoutMs: DECODE_TIMEOUT_MS, signal }, (taskSignal) =>
    ai.audioDecoder.decodeAudio(file, { maxDurationMs: MAX_DECODED_DURATION_MS, signal: taskSignal }),
  ).catch((error: unknown) => throwAsUnavailable(error, 'the audio decoder failed'));

  if (pcm.length > MAX_DURATION_MS * BYTES_PER_MS) {
    throw new ApiError('audio_too_long', `the recording exceeds MAX_DURATION_MS ${MAX_DURATION_MS}`);
  }
  if (!mayContainSpeech(pcm)) return '';

  const equipmentTags = await loadEquipmentTags(database, workspaceId);
  return runWithTimeout({ timeoutMs: TRANSCRIBE_TIMEOUT_MS, signal }, (taskSignal) =>
    transcriber.transcribeAudio({ pcm, equipmentTags, signal: taskSignal }),
  ).catch((error: unknown) => throwAsUnavailable(error, 'the transcriber failed'));
}

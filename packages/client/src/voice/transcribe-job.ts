import type { AudioFormat } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { isServerError, ServerError, type ServerErrorReason } from '../server/server-error';
import { getPreferences } from '../workspace/preferences';
import { getWorkspace } from '../workspace/workspace';
import { getAudioPath } from './audio-files';
import {
  findVoiceCapture,
  isAwaitingTranscription,
  updateVoiceCapture,
  type VoiceCapture,
} from './capture-store';
import { deliverTranscript, enqueueDraftIfComplete } from './deliver-transcript';
import { listVocabulary, selectRecognitionMode } from './recognition';
import type { VoiceJobContext } from './voice-job-context';

/** The server would refuse the same audio again. */
const PERMANENT_REASONS: ServerErrorReason[] = ['audio_invalid', 'audio_too_long', 'too_large'];

type StoredCapture = VoiceCapture & { audioFormat: AudioFormat };

async function transcribeOnPhone(
  client: Client,
  context: VoiceJobContext,
  capture: StoredCapture,
): Promise<string> {
  const { modes } = await context.recognizer.getRecognitionSupport();
  const preferences = await getPreferences(client);
  const recognition = selectRecognitionMode(modes, preferences, context.isOnline());
  if (!recognition) {
    throw new ServerError(
      selectRecognitionMode(modes, preferences, true) ? 'unreachable' : 'transcriber_missing',
      `none of the recognition modes [${modes.join(', ')}] can be used`,
    );
  }
  const vocabulary = await listVocabulary(client, capture.sopId);
  await updateVoiceCapture(client, capture.id, { state: 'transcribing' });
  const uri = client.fileStore.getUri(getAudioPath(capture.id, capture.audioFormat));
  return context.recognizer.transcribeFile(uri, { recognition, vocabulary });
}

async function transcribeAudio(
  client: Client,
  context: VoiceJobContext,
  capture: StoredCapture,
  signal: AbortSignal,
): Promise<string> {
  const { id: workspaceId, mode } = await getWorkspace(client);
  if (mode === 'solo' || !context.api) return transcribeOnPhone(client, context, capture);
  if (!context.isOnline()) throw new ServerError('unreachable', 'the device is offline');

  const { id, audioFormat: format } = capture;
  const bytes = await client.fileStore.readFile(getAudioPath(id, format));
  await updateVoiceCapture(client, id, { state: 'transcribing', isServerFallback: 0 });
  try {
    return await context.api.transcribeAudio(workspaceId, { bytes, format }, signal);
  } catch (error) {
    if (!isServerError(error, 'transcriber_missing')) throw error;
    await updateVoiceCapture(client, id, { isServerFallback: 1 });
    return transcribeOnPhone(client, context, capture);
  }
}

function removeTrailingCommand(text: string, commandText: string): string {
  const words = commandText.match(/[a-z]+/gi);
  return words ? text.replace(new RegExp(`\\s*\\b${words.join('\\W+')}\\W*$`, 'i'), '') : text;
}

export async function runTranscribeJob(
  client: Client,
  context: VoiceJobContext,
  voiceCaptureId: string,
  signal: AbortSignal,
): Promise<void> {
  const capture = await findVoiceCapture(client, voiceCaptureId);
  if (!capture?.audioFormat || !isAwaitingTranscription(capture)) return;
  try {
    const text = await transcribeAudio(
      client,
      context,
      { ...capture, audioFormat: capture.audioFormat },
      signal,
    );
    await deliverTranscript(client, capture.id, removeTrailingCommand(text.trim(), capture.commandText));
  } catch (error) {
    const isPermanent = PERMANENT_REASONS.some((reason) => isServerError(error, reason));
    await runTransaction(client, async (transaction) => {
      // The author may have typed the transcript during the attempt.
      if ((await findVoiceCapture(transaction, capture.id))?.state !== 'transcribing') return;
      await updateVoiceCapture(transaction, capture.id, { state: isPermanent ? 'failed' : 'recorded' });
      if (isPermanent) await enqueueDraftIfComplete(transaction, capture.sopId);
    });
    if (!isPermanent) throw error;
  }
}

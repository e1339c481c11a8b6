import { findStep, type AnswerKey, type AudioFormat } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { getDraftEditor } from '../editor/editor-registry';
import { enqueueJobs } from '../jobs/job-queue';
import { getAudioPath } from './audio-files';
import { findVoiceCapture, updateVoiceCapture, type VoiceCapture } from './capture-store';
import { deliverStepText, enqueueDraftIfComplete } from './deliver-transcript';
import { setInterviewPosition } from './interview';

export type CaptureTarget = { answerKey: AnswerKey } | { stepId: string };

/** Where the microphone keeps audio until it is in the workspace's file store. */
export interface RecordingStore {
  readRecording(recordingId: string): Promise<{ bytes: Uint8Array; format: AudioFormat } | null>;
  deleteRecording(recordingId: string): Promise<void>;
}

export interface CaptureEnd {
  durationMs: number;
  /** The live transcript, or an empty string. */
  transcript: string;
  /** The voice command that ended the recording. */
  commandText?: string;
  /** False when the audio may hold speech that `transcript` lacks. A complete, empty capture is deleted. */
  isTranscriptComplete: boolean;
}

/** The captures that this run of the app is recording or storing, which `recoverVoiceCaptures` must leave alone. */
const activeIdsByClient = new WeakMap<Client, Set<string>>();

function getActiveIds(client: Client): Set<string> {
  const ids = activeIdsByClient.get(client) ?? new Set<string>();
  activeIdsByClient.set(client, ids);
  return ids;
}

/** Call it before the recording starts, and record under the returned id, so that the audio is found after a kill. */
export async function beginVoiceCapture(
  client: Client,
  sopId: string,
  target: CaptureTarget,
): Promise<string> {
  const id = client.generateId();
  const step =
    'stepId' in target ? findStep((await getDraftEditor(client, sopId)).getContent(), target.stepId) : null;
  getActiveIds(client).add(id);
  await runTransaction(client, async (transaction) => {
    if ('answerKey' in target) await setInterviewPosition(transaction, sopId, target.answerKey);
    await transaction.database
      .insertInto('voiceCaptures')
      .values({ id, sopId, ...target, state: 'recording', stepTextAtStart: step?.text ?? '' })
      .execute();
  });
  return id;
}

/** Runs several times a second, so it notifies no commit listener. */
export async function saveLiveTranscript(
  { database }: Client,
  voiceCaptureId: string,
  values: { transcript: string; durationMs: number },
): Promise<void> {
  await database
    .updateTable('voiceCaptures')
    .set(values)
    .where('id', '=', voiceCaptureId)
    .where('state', '=', 'recording')
    .execute();
}

async function storeCapture(
  client: Client,
  recordings: RecordingStore,
  id: string,
  end: CaptureEnd,
): Promise<void> {
  const { durationMs, commandText = '', isTranscriptComplete } = end;
  const transcript = end.transcript.trim() === '' && !isTranscriptComplete ? '' : end.transcript;
  const capture = await findVoiceCapture(client, id);
  if (capture?.state !== 'recording') return;
  // The text goes first: it is small, and must survive a disk that is too full for the audio.
  await updateVoiceCapture(client, id, { transcript, durationMs, commandText });
  if (capture.stepId) await deliverStepText(client, capture, transcript, { isLate: false });

  const audio = isTranscriptComplete && transcript === '' ? null : await recordings.readRecording(id);
  if (audio) await client.fileStore.writeFile(getAudioPath(id, audio.format), audio.bytes);
  await runTransaction(client, async (transaction) => {
    const needsTranscription = audio !== null && !isTranscriptComplete;
    if (!audio && transcript === '')
      await transaction.database.deleteFrom('voiceCaptures').where('id', '=', id).execute();
    const state = needsTranscription ? 'recorded' : 'done';
    await updateVoiceCapture(transaction, id, { state, audioFormat: audio?.format ?? null });
    if (needsTranscription) await enqueueJobs(transaction, 'transcribe', [id]);
    await enqueueDraftIfComplete(transaction, capture.sopId);
  });
  await recordings.deleteRecording(id);
}

/** Moves the audio into the file store. After a failure, `recoverVoiceCaptures` completes the capture. */
export async function endVoiceCapture(
  client: Client,
  recordings: RecordingStore,
  voiceCaptureId: string,
  end: CaptureEnd,
): Promise<void> {
  getActiveIds(client).add(voiceCaptureId);
  try {
    await storeCapture(client, recordings, voiceCaptureId, end);
  } finally {
    getActiveIds(client).delete(voiceCaptureId);
  }
}

/** Completes the captures that a kill or a full disk cut off. Their audio may outlast their live transcript. */
export async function recoverVoiceCaptures(client: Client, recordings: RecordingStore): Promise<void> {
  const rows = await client.database
    .selectFrom('voiceCaptures')
    .select(['id', 'transcript', 'durationMs', 'commandText'])
    .where('state', '=', 'recording')
    .execute();
  for (const { id, ...end } of rows) {
    if (!getActiveIds(client).has(id))
      await endVoiceCapture(client, recordings, id, { ...end, isTranscriptComplete: false });
  }
}

/** "Transcribe again". */
export function requestTranscription(client: Client, voiceCaptureId: string): Promise<void> {
  return runTransaction(client, async (transaction) => {
    await updateVoiceCapture(transaction, voiceCaptureId, { state: 'recorded' });
    await enqueueJobs(transaction, 'transcribe', [voiceCaptureId]);
  });
}

/** Deletes a recording that has no transcript, so that the answers that wait for it are drafted without it. */
export async function discardVoiceCapture(client: Client, { id, sopId }: VoiceCapture): Promise<void> {
  const deletedRow = await runTransaction(client, async (transaction) => {
    const row = await transaction.database
      .deleteFrom('voiceCaptures')
      .where('id', '=', id)
      .where('transcript', '=', '')
      .returning('audioFormat')
      .executeTakeFirst();
    await enqueueDraftIfComplete(transaction, sopId);
    return row;
  });
  if (deletedRow?.audioFormat) await client.fileStore.deleteFile(getAudioPath(id, deletedRow.audioFormat));
}

/** Returns null for a capture without audio. */
export function getAudioUri({ fileStore }: Client, { id, audioFormat }: VoiceCapture): string | null {
  return audioFormat && fileStore.getUri(getAudioPath(id, audioFormat));
}

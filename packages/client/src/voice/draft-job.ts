import {
  addGeneratedContent,
  AI_ENDPOINTS,
  DICTATED_LIST_NAMES,
  DRAFT_TIMEOUT_MS,
  markDictation,
  type Answers,
  type GeneratedContent,
  type SopContent,
} from '@sop/domain';
import { createDraftFromAnswers, createRawDraft } from '@sop/drafting';

import { runTransaction, type Client } from '../client';
import type { ServerApi } from '../server/server-api';
import { isServerError, ServerError } from '../server/server-error';
import { getWorkspace } from '../workspace/workspace';
import { editDraft } from './edit-draft';
import { findSourceCaptureId, listTextSources } from './find-text-source';
import { findInterview, listDraftableAnswers, type InterviewAnswer } from './interview';
import { storeTranscriptOffer, type TranscriptOffer } from './transcript-offers';
import type { VoiceJobContext } from './voice-job-context';

type Draft = GeneratedContent & { isRawTranscript: boolean };
type OfferedText = Pick<TranscriptOffer, 'answerKey' | 'fieldPath' | 'voiceCaptureId' | 'text'>;

/** Resolves with null when the server cannot be asked or is busy, so that the phone drafts instead. */
async function requestDraft(
  api: ServerApi,
  body: { workspaceId: string; answers: Answers },
  signal: AbortSignal,
): Promise<Draft | null> {
  // A timeout and a lost connection both reject as "unreachable". This timer fires first, and tells them apart.
  let isTimedOut = false;
  const timer = setTimeout(() => (isTimedOut = true), DRAFT_TIMEOUT_MS);
  try {
    return await api.call(AI_ENDPOINTS.draft, { body, signal, timeoutMs: DRAFT_TIMEOUT_MS });
  } catch (error) {
    const hasDrafterFailed =
      isTimedOut || isServerError(error, 'response_invalid') || isServerError(error, 'internal');
    if (error instanceof ServerError && !hasDrafterFailed) return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

async function createDraft(
  client: Client,
  { api, isOnline }: VoiceJobContext,
  answers: Answers,
  signal: AbortSignal,
): Promise<Draft> {
  const { id: workspaceId, mode } = await getWorkspace(client);
  try {
    const draft =
      mode === 'team' && api && isOnline() && (await requestDraft(api, { workspaceId, answers }, signal));
    return draft || { ...createDraftFromAnswers(answers), isRawTranscript: false };
  } catch (error) {
    if (!(error instanceof ServerError)) console.warn(error);
    return { ...createRawDraft(answers), isRawTranscript: true };
  }
}

function hasBatch(content: SopContent, batchId: string): boolean {
  return [...DICTATED_LIST_NAMES, 'unconfirmedDictations' as const].some((listName) =>
    content[listName].some(({ id }) => id.startsWith(batchId)),
  );
}

/** Adds `draft` with its marks, and returns the texts that could not go in. */
async function addDraft(
  client: Client,
  { sopId, batchId, answers }: { sopId: string; batchId: string; answers: InterviewAnswer[] },
  draft: Draft,
): Promise<OfferedText[]> {
  const sources = listTextSources(answers);
  let offeredTexts: OfferedText[] = [];
  function addContent(content: SopContent): SopContent {
    const result = addGeneratedContent(content, draft, batchId);
    offeredTexts = result.refusedTexts.map((refused) => ({
      answerKey: null,
      fieldPath: refused.path,
      voiceCaptureId: findSourceCaptureId(sources, refused),
      text: refused.text,
    }));
    // An earlier attempt has added this batch, and was cut off before it recorded that.
    if (hasBatch(content, batchId)) return content;
    return result.addedTexts.reduce((marked, added, index) => {
      const voiceCaptureId = findSourceCaptureId(sources, added);
      const mark = { id: `${batchId}-mark-${index}`, fieldPath: added.path, voiceCaptureId };
      return voiceCaptureId ? markDictation(marked, mark) : marked;
    }, result.content);
  }
  if (await editDraft(client, sopId, addContent, { canUndo: false })) return offeredTexts;
  return answers.map(({ answerKey, text, captures }) => ({
    answerKey,
    fieldPath: null,
    voiceCaptureId: captures[0]?.id ?? null,
    text,
  }));
}

export async function runDraftJob(
  client: Client,
  context: VoiceJobContext,
  sopId: string,
  signal: AbortSignal,
): Promise<void> {
  const interview = await findInterview(client, sopId);
  const answers = listDraftableAnswers(interview);
  if (!interview || answers.length === 0) return;
  const texts: Answers = Object.fromEntries(answers.map(({ answerKey, text }) => [answerKey, text]));
  const draft = await createDraft(client, context, texts, signal);
  const offeredTexts = await addDraft(client, { sopId, batchId: interview.batchId, answers }, draft);

  await runTransaction(client, async (transaction) => {
    const { database, generateId } = transaction;
    for (const offered of offeredTexts)
      await storeTranscriptOffer(transaction, { ...offered, id: generateId(), sopId, replacedText: '' });
    await database
      .insertInto('interviewAnswers')
      .values(answers.map(({ answerKey, typedText }) => ({ sopId, answerKey, typedText, isDrafted: 1 })))
      // An answer that has changed during the request is left for the next job.
      .onConflict((conflict) =>
        conflict
          .columns(['sopId', 'answerKey'])
          .doUpdateSet({ isDrafted: 1 })
          .whereRef('interviewAnswers.typedText', '=', 'excluded.typedText'),
      )
      .execute();
    await database
      .updateTable('transcriptOffers')
      .set({ replacedText: '' })
      .where('sopId', '=', sopId)
      .where(
        'answerKey',
        'in',
        answers.map(({ answerKey }) => answerKey),
      )
      .execute();
    await database
      .updateTable('interviews')
      .set({ batchId: generateId(), isRawTranscript: Number(draft.isRawTranscript) })
      .where('sopId', '=', sopId)
      .execute();
  });
}

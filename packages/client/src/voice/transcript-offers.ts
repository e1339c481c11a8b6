import {
  addGeneratedContent,
  appendText,
  listDictatableItems,
  markDictation,
  setDictatedText,
  type AnswerKey,
  type SopContent,
} from '@sop/domain';
import type { Selectable } from 'kysely';

import { runTransaction, type Client } from '../client';
import { ClientError } from '../client-error';
import { enqueueJobs } from '../jobs/job-queue';
import { editDraft } from './edit-draft';
import { findAnswer, findInterview, saveTypedAnswer } from './interview';
import type { VoiceTables } from './voice-tables';

export type TranscriptOffer = Selectable<VoiceTables['transcriptOffers']>;

export async function storeTranscriptOffer({ database }: Client, offer: TranscriptOffer): Promise<void> {
  await database.replaceInto('transcriptOffers').values(offer).execute();
}

export function listTranscriptOffers({ database }: Client, sopId: string): Promise<TranscriptOffer[]> {
  return database.selectFrom('transcriptOffers').selectAll().where('sopId', '=', sopId).execute();
}

export function dismissTranscriptOffer(client: Client, { id }: TranscriptOffer): Promise<void> {
  return runTransaction(client, async ({ database }) => {
    await database.deleteFrom('transcriptOffers').where('id', '=', id).execute();
  });
}

/** The offer replaces the earlier transcript only where that stands unchanged, so typed text always stays. */
function mergeOffer(currentText: string, { text, replacedText }: TranscriptOffer): string {
  return replacedText !== '' && currentText.includes(replacedText)
    ? currentText.replace(replacedText, () => text)
    : appendText(currentText, text);
}

function addOfferToContent(content: SopContent, offer: TranscriptOffer, id: string): SopContent {
  const { voiceCaptureId, text } = offer;
  const item = listDictatableItems(content).find(({ path }) => path === offer.fieldPath);
  const field = item?.texts[0];
  if (item && field?.path) {
    const mergedContent = setDictatedText(content, field.path, mergeOffer(field.text, offer));
    return markDictation(mergedContent, { id, fieldPath: item.path, voiceCaptureId });
  }
  // The step has been deleted, so the text becomes a new one.
  const result = addGeneratedContent(content, { title: '', ppe: [], steps: [{ text, critical: false }] }, id);
  return result.addedTexts.reduce(
    (marked, { path }) => markDictation(marked, { id, fieldPath: path, voiceCaptureId }),
    result.content,
  );
}

function addOfferToAnswer(client: Client, offer: TranscriptOffer, answerKey: AnswerKey): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const answer = findAnswer(await findInterview(transaction, offer.sopId), answerKey);
    // The text of a drafted answer is in the draft already, so only the offer is drafted.
    const text = answer && !answer.isDrafted ? mergeOffer(answer.text, offer) : offer.text;
    await saveTypedAnswer(transaction, offer.sopId, answerKey, text);
    await enqueueJobs(transaction, 'draft', [offer.sopId]);
    await dismissTranscriptOffer(transaction, offer);
  });
}

export async function acceptTranscriptOffer(client: Client, offer: TranscriptOffer): Promise<void> {
  if (offer.answerKey) return addOfferToAnswer(client, offer, offer.answerKey);
  const update = (content: SopContent): SopContent => addOfferToContent(content, offer, client.generateId());
  if (!(await editDraft(client, offer.sopId, update, { canUndo: true })))
    throw new ClientError('draft_locked', `sopId ${offer.sopId} has no editable revision`);
  await dismissTranscriptOffer(client, offer);
}

import { appendText, findStep, getItemPath, markDictation, updateItem, type SopContent } from '@sop/domain';
import { normalizeDictation } from '@sop/drafting';

import { runTransaction, type Client } from '../client';
import { enqueueJobs } from '../jobs/job-queue';
import { findVoiceCapture, updateVoiceCapture, type VoiceCapture } from './capture-store';
import { editDraft } from './edit-draft';
import { findAnswer, findInterview } from './interview';
import { storeTranscriptOffer } from './transcript-offers';

/** Returns the words and numbers of `text`, in the same form whichever recognizer wrote them. */
export function listWords(text: string): string[] {
  return (
    normalizeDictation(text)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+(?:[./-]\p{N}+)*/gu) ?? []
  );
}

function offerTranscript(
  client: Client,
  capture: VoiceCapture,
  text: string,
  replacedText: string,
): Promise<void> {
  const { id, sopId, answerKey, stepId } = capture;
  const formatText = (value: string): string => (stepId ? normalizeDictation(value) : value.trim());
  return storeTranscriptOffer(client, {
    id,
    sopId,
    answerKey,
    fieldPath: stepId && getItemPath('steps', stepId),
    voiceCaptureId: id,
    text: formatText(text),
    replacedText: formatText(replacedText),
  });
}

/** Appends `transcript` to the capture's step, or offers it when the step is gone, locked or, if `isLate`, retyped. */
export async function deliverStepText(
  client: Client,
  capture: VoiceCapture,
  transcript: string,
  { isLate }: { isLate: boolean },
): Promise<void> {
  const { id, sopId, stepId, stepTextAtStart } = capture;
  const text = normalizeDictation(transcript);
  if (text === '') return;
  let isDelivered = false;
  function addText(content: SopContent): SopContent {
    // The mark shows that an earlier attempt added the text, and was cut off before it recorded that.
    isDelivered = content.unconfirmedDictations.some((mark) => mark.id === id);
    const step = findStep(content, stepId);
    if (isDelivered || !step || (isLate && step.text !== stepTextAtStart)) return content;
    isDelivered = true;
    const mark = { id, fieldPath: getItemPath('steps', step.id), voiceCaptureId: id };
    return markDictation(updateItem(content, 'steps', step.id, { text: appendText(step.text, text) }), mark);
  }
  await editDraft(client, sopId, addText, { canUndo: !isLate });
  if (!isDelivered) await offerTranscript(client, capture, transcript, '');
}

/** Queues the drafting of a finished interview once its last transcript is in, so that the answers go together. */
export async function enqueueDraftIfComplete(client: Client, sopId: string): Promise<void> {
  const interview = await findInterview(client, sopId);
  if (interview?.isFinished && !interview.answers.some((answer) => answer.isIncomplete))
    await enqueueJobs(client, 'draft', [sopId]);
}

/** Stores the text of a finished recording. A second transcript never replaces the first: it is offered. */
export async function deliverTranscript(client: Client, voiceCaptureId: string, text: string): Promise<void> {
  const initialCapture = await findVoiceCapture(client, voiceCaptureId);
  if (initialCapture?.stepId && initialCapture.transcript === '')
    await deliverStepText(client, initialCapture, text, { isLate: true });

  await runTransaction(client, async (transaction) => {
    const capture = await findVoiceCapture(transaction, voiceCaptureId);
    if (!capture) return;
    const { sopId, answerKey, transcript } = capture;
    const answer = findAnswer(await findInterview(transaction, sopId), answerKey);
    const isFieldTaken = transcript !== '' || Boolean(capture.isSuperseded) || answer?.isDrafted;
    const isNewText = text !== '' && listWords(text).join(' ') !== listWords(transcript).join(' ');
    // Drafting has rewritten the earlier transcript, so the new one can only be added.
    const replacedText = answer?.isDrafted ? '' : transcript;
    if (isFieldTaken && isNewText) await offerTranscript(transaction, capture, text, replacedText);
    await updateVoiceCapture(transaction, capture.id, { state: 'done', transcript: transcript || text });
    await enqueueDraftIfComplete(transaction, sopId);
  });
}

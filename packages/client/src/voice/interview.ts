import { ANSWER_KEYS, appendText, type AnswerKey } from '@sop/domain';

import { runSnapshot, runTransaction, type Client } from '../client';
import { enqueueJobs } from '../jobs/job-queue';
import { isAwaitingTranscription, listVoiceCaptures, type VoiceCapture } from './capture-store';

export interface InterviewAnswer {
  answerKey: AnswerKey;
  typedText: string;
  /** `typedText`, then the transcripts of the captures that were made after it. */
  text: string;
  captures: VoiceCapture[];
  /** True while a recording that belongs in `text` has no transcript yet. */
  isIncomplete: boolean;
  isDrafted: boolean;
}

export interface Interview {
  answerKey: AnswerKey;
  isFinished: boolean;
  batchId: string;
  /** True when drafting failed, so that the answers went into the draft word for word. */
  isRawTranscript: boolean;
  /** One for each of ANSWER_KEYS, in that order. */
  answers: InterviewAnswer[];
}

function createAnswer(
  answerKey: AnswerKey,
  row: { typedText: string; isDrafted: number } | undefined,
  captures: VoiceCapture[],
): InterviewAnswer {
  const typedText = row?.typedText ?? '';
  const currentCaptures = captures.filter((capture) => !capture.isSuperseded);
  return {
    answerKey,
    typedText,
    text: currentCaptures.map((capture) => capture.transcript).reduce(appendText, typedText),
    captures,
    isIncomplete: currentCaptures.some(
      (capture) => capture.state === 'recording' || (isAwaitingTranscription(capture) && !capture.transcript),
    ),
    isDrafted: Boolean(row?.isDrafted),
  };
}

export function findInterview(client: Client, sopId: string): Promise<Interview | null> {
  return runSnapshot(client, async (snapshot) => {
    const { database } = snapshot;
    const row = await database
      .selectFrom('interviews')
      .selectAll()
      .where('sopId', '=', sopId)
      .executeTakeFirst();
    if (!row) return null;
    const answerRows = await database
      .selectFrom('interviewAnswers')
      .selectAll()
      .where('sopId', '=', sopId)
      .execute();
    const captures = await listVoiceCaptures(snapshot, sopId);
    return {
      answerKey: row.answerKey,
      isFinished: Boolean(row.isFinished),
      batchId: row.batchId,
      isRawTranscript: Boolean(row.isRawTranscript),
      answers: ANSWER_KEYS.map((key) =>
        createAnswer(
          key,
          answerRows.find(({ answerKey }) => answerKey === key),
          captures.filter(({ answerKey }) => answerKey === key),
        ),
      ),
    };
  });
}

export function findAnswer(interview: Interview | null, answerKey: AnswerKey | null): InterviewAnswer | null {
  return interview?.answers.find((answer) => answer.answerKey === answerKey) ?? null;
}

/** Starts the interview of `sopId` if it has none. */
export function setInterviewPosition(client: Client, sopId: string, answerKey: AnswerKey): Promise<void> {
  return runTransaction(client, async ({ database, generateId }) => {
    await database
      .insertInto('interviews')
      .values({ sopId, answerKey, batchId: generateId() })
      .onConflict((conflict) => conflict.column('sopId').doUpdateSet({ answerKey }))
      .execute();
  });
}

/** Replaces the whole answer. A transcript that arrives later for one of its recordings is offered instead. */
export function saveTypedAnswer(
  client: Client,
  sopId: string,
  answerKey: AnswerKey,
  typedText: string,
): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const { database } = transaction;
    await setInterviewPosition(transaction, sopId, answerKey);
    await database.replaceInto('interviewAnswers').values({ sopId, answerKey, typedText }).execute();
    await database
      .updateTable('voiceCaptures')
      .set({ isSuperseded: 1 })
      .where('sopId', '=', sopId)
      .where('answerKey', '=', answerKey)
      .execute();
  });
}

/** Queues the drafting, and retries at once the transcriptions that the interview's own recordings interrupted. */
export function finishInterview(client: Client, sopId: string): Promise<void> {
  return runTransaction(client, async (transaction) => {
    await transaction.database
      .updateTable('interviews')
      .set({ isFinished: 1 })
      .where('sopId', '=', sopId)
      .execute();
    const captures = await listVoiceCaptures(transaction, sopId);
    const waitingIds = captures.filter(({ state }) => state === 'recorded').map(({ id }) => id);
    await enqueueJobs(transaction, 'transcribe', waitingIds);
    await enqueueJobs(transaction, 'draft', [sopId]);
  });
}

/** These become one list of steps, so they are drafted together: a late one would land out of order. */
const STEP_ANSWER_KEYS: AnswerKey[] = ['steps', 'verification', 'restoration'];

/** Returns the answers of a finished interview that are complete and not in the draft yet. */
export function listDraftableAnswers(interview: Interview | null): InterviewAnswer[] {
  if (!interview?.isFinished) return [];
  const answers = interview.answers.filter((answer) => !answer.isDrafted);
  const isStepAnswer = ({ answerKey }: InterviewAnswer): boolean => STEP_ANSWER_KEYS.includes(answerKey);
  const areStepsIncomplete = answers.some((answer) => isStepAnswer(answer) && answer.isIncomplete);
  return answers.filter(
    (answer) =>
      answer.text.trim() !== '' && !answer.isIncomplete && !(areStepsIncomplete && isStepAnswer(answer)),
  );
}

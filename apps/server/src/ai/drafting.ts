import { DRAFT_TIMEOUT_MS, type Answers, type GeneratedContent } from '@sop/domain';
import { createRawDraft, findFactDifferences } from '@sop/drafting';
import type { FastifyBaseLogger } from 'fastify';

import type { Drafter } from './services';
import { runWithTimeout } from './timeout';

interface DraftRequest {
  answers: Answers;
  signal: AbortSignal;
  log: Pick<FastifyBaseLogger, 'warn'>;
}

function requireSameFacts(answers: Answers, draft: GeneratedContent): void {
  const differenceCount = findFactDifferences(answers, draft).length;
  if (differenceCount > 0) {
    throw new Error(`the draft changes ${differenceCount} quantities, tags, negations or opposites`);
  }
  if (answers.steps?.trim() && !draft.steps.some(({ text }) => text.trim())) {
    throw new Error('the draft has no steps, although answers.steps is not empty');
  }
}

/** Returns the drafter's draft, or the raw answers when it fails, times out or changes a fact. */
export async function createVerifiedDraft(
  drafter: Drafter,
  { answers, signal, log }: DraftRequest,
): Promise<GeneratedContent & { isRawTranscript: boolean }> {
  try {
    const draft = await runWithTimeout({ timeoutMs: DRAFT_TIMEOUT_MS, signal }, (taskSignal) =>
      drafter.createDraft(answers, taskSignal),
    );
    requireSameFacts(answers, draft);
    return { ...draft, isRawTranscript: false };
  } catch (error) {
    if (signal.aborted) throw error;
    log.warn({ err: error }, 'drafting fell back to the raw transcript');
    return { ...createRawDraft(answers), isRawTranscript: true };
  }
}

import { computeContentHash, findReview, isOwnSubmission, normalizeContent } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { assertPhotosOnDevice } from '../media/photos';
import { appendEvent } from '../sops/append-event';
import { findCodeHolder } from '../sops/codes';
import { getDraftContent } from '../sops/drafts';
import { loadSubmissionContent } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';

export interface ReviewTarget {
  sopId: string;
  submissionId: string;
}

/** Freezes the draft as a submission. From revision 2, `changeSummary` is required. A null `approverId` asks any approver. */
export function submitForReview(
  client: Client,
  sopId: string,
  changeSummary = '',
  approverId: string | null = null,
): Promise<ReviewTarget> {
  return runTransaction(client, async (transaction) => {
    const content = normalizeContent(await getDraftContent(transaction, sopId));
    if (await findCodeHolder(transaction, content.code, sopId))
      throw new ClientError('code_taken', `code "${content.code}" is in use`);
    const contentJson = JSON.stringify(content);
    const submission = await appendEvent(transaction, sopId, ({ openRevision }) => {
      if (!openRevision) throw new ClientError('draft_locked', `sopId ${sopId} has no open revision`);
      return {
        kind: 'reviewSubmitted',
        revisionId: openRevision.id,
        contentJson,
        contentHash: computeContentHash(contentJson),
        changeSummary: changeSummary.trim(),
        approverId,
      };
    });
    return { sopId, submissionId: submission.id };
  });
}

/** Rejects with "media_missing" until this device holds every photo of the submission. */
export async function approveReview(client: Client, { sopId, submissionId }: ReviewTarget): Promise<void> {
  const { member } = await getWorkspace(client);
  await assertPhotosOnDevice(client, await loadSubmissionContent(client, submissionId));
  await appendEvent(client, sopId, (state) => {
    const { review } = requireFound(findReview(state, submissionId), `submissionId ${submissionId}`);
    return {
      kind: 'reviewApproved',
      submissionId,
      contentHash: review.submission.contentHash,
      isSelfApproval: isOwnSubmission(state, submissionId, member.id),
    };
  });
}

export async function returnReview(
  client: Client,
  { sopId, submissionId }: ReviewTarget,
  reason: string,
): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'reviewReturned', submissionId, reason: reason.trim() }));
}

export async function withdrawReview(client: Client, { sopId, submissionId }: ReviewTarget): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'reviewWithdrawn', submissionId }));
}

export async function addComment(
  client: Client,
  { sopId, submissionId }: ReviewTarget,
  text: string,
  stepId: string | null = null,
): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'commentAdded', submissionId, stepId, text: text.trim() }));
}

import { findRevision, type PeriodicReview } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { appendEvent } from '../sops/append-event';
import { loadRevisionContent, loadSopState } from '../sops/stored-sop';

/** Records a review of the approved revision. A lockout's review must have an inspection. */
export function recordPeriodicReview(
  client: Client,
  sopId: string,
  revisionId: string,
  review: PeriodicReview,
): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const revision = findRevision(await loadSopState(transaction, sopId), revisionId);
    const { documentType } = await loadRevisionContent(
      transaction,
      requireFound(revision, `revisionId ${revisionId}`),
    );
    if (documentType === 'lockout_tagout' && !review.inspection)
      throw new ClientError(
        'content_invalid',
        `review of lockout revisionId ${revisionId} has no inspection`,
      );
    await appendEvent(transaction, sopId, () => ({
      kind: 'periodicReviewRecorded',
      revisionId,
      ...review,
    }));
  });
}

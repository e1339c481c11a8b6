import { findReview, parseContentJson, type SopEvent, type SopState } from '@sop/domain';

import type { Client } from '../client';
import { requireFound } from '../client-error';

/** Adds the row of a submission, or updates it after a decision. `state` includes `event`. */
export async function updateReviewProjection(
  { database }: Client,
  state: SopState,
  event: SopEvent,
): Promise<void> {
  if (event.kind !== 'reviewSubmitted' && !('submissionId' in event)) return;
  const submissionId = event.kind === 'reviewSubmitted' ? event.id : event.submissionId;
  const { revision, review } = requireFound(findReview(state, submissionId), `submissionId ${submissionId}`);

  if (event.kind !== 'reviewSubmitted') {
    await database
      .updateTable('reviewRows')
      .set({ state: review.state })
      .where('submissionId', '=', submissionId)
      .execute();
    return;
  }
  const { title, code } = parseContentJson(event.contentJson);
  await database
    .insertInto('reviewRows')
    .values({
      submissionId,
      sopId: event.sopId,
      revisionNumber: revision.number,
      title,
      code,
      state: review.state,
      submitterId: event.actor.memberId,
      submitterName: event.actor.name,
      changeSummary: event.changeSummary,
      submittedAtMs: event.time.timeMs,
    })
    .execute();
}

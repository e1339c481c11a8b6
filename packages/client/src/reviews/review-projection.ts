import { findUnsyncedDecision } from '@sop/domain';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import type { StoredSop } from '../sops/stored-sop';

/** Rewrites the review rows of `sops`. */
export async function updateReviewProjection({ database }: Client, sops: StoredSop[]): Promise<void> {
  const rows = sops.flatMap(({ sopId, state }) =>
    state.revisions.flatMap((revision) =>
      revision.reviews.map(({ submission, state: reviewState }) => ({
        submissionId: submission.id,
        sopId,
        revisionNumber: revision.number,
        state: reviewState,
        hasUnsyncedDecision: Number(findUnsyncedDecision(state, submission.id) !== null),
        submitterId: submission.actor.memberId,
        submitterName: submission.actor.name,
        starterId: revision.start.actor.memberId,
        approverId: submission.approverId,
        changeSummary: submission.changeSummary,
        submittedAtMs: submission.time.timeMs,
      })),
    ),
  );
  await writeInChunks(sops, (chunk) =>
    database
      .deleteFrom('reviewRows')
      .where(
        'sopId',
        'in',
        chunk.map((sop) => sop.sopId),
      )
      .execute(),
  );
  await writeInChunks(rows, (chunk) => database.insertInto('reviewRows').values(chunk).execute());
}

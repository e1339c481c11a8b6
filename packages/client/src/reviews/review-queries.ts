import {
  commentEventSchema,
  diffContent,
  findReview,
  findRevision,
  isOwnSubmission,
  type CommentEvent,
  type ContentChange,
  type Review,
  type Revision,
  type SopContent,
  type SopState,
} from '@sop/domain';
import type { SelectQueryBuilder } from 'kysely';

import { runSnapshot, type Client } from '../client';
import { requireFound } from '../client-error';
import type { Tables } from '../database/tables';
import { loadRevisionContent, loadSopState, loadSubmissionContent } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';
import type { ReviewTarget } from './review-actions';

export type ReviewRow = Tables['reviewRows'];

/** Reviews of archived and deleted SOPs are hidden until the SOP is back in the Library. */
function selectVisibleReviews({ database }: Client): SelectQueryBuilder<Tables, 'reviewRows', object> {
  const hiddenSopIds = database
    .selectFrom('libraryRows')
    .select('sopId')
    .where('location', 'in', ['archive', 'trash']);
  return database.selectFrom('reviewRows').where('sopId', 'not in', hiddenSopIds);
}

/** Returns the first `limit` reviews that wait for a decision, oldest first. */
export function listPendingReviews(client: Client, limit: number): Promise<ReviewRow[]> {
  return selectVisibleReviews(client)
    .selectAll()
    .where('state', '=', 'pending')
    .orderBy('submittedAtMs')
    .limit(limit)
    .execute();
}

export async function countPendingReviews(client: Client): Promise<number> {
  const { reviewCount } = await selectVisibleReviews(client)
    .select(({ fn }) => fn.countAll<number>().as('reviewCount'))
    .where('state', '=', 'pending')
    .executeTakeFirstOrThrow();
  return reviewCount;
}

/** Returns the first `limit` submissions of this device's member, newest first. */
export async function listSubmittedReviews(client: Client, limit: number): Promise<ReviewRow[]> {
  const { member } = await getWorkspace(client);
  return selectVisibleReviews(client)
    .selectAll()
    .where('submitterId', '=', member.id)
    .orderBy('submittedAtMs', 'desc')
    .limit(limit)
    .execute();
}

export interface ReviewView extends ReviewTarget {
  state: SopState;
  revision: Revision;
  review: Review;
  content: SopContent;
  /** Null for revision 1. */
  sinceApproved: { revisionNumber: number; changes: ContentChange[] } | null;
  /** The latest earlier submission of this revision that was returned, or null. */
  sinceReturned: { review: Review; changes: ContentChange[] } | null;
  /** The comments on this and earlier submissions of the revision, oldest first. */
  comments: CommentEvent[];
  /** True when an approval by this device's member would be a self-approval. */
  isOwnSubmission: boolean;
}

async function loadComments(client: Client, sopId: string, reviews: Review[]): Promise<CommentEvent[]> {
  const rows = await client.database
    .selectFrom('events')
    .select('eventJson')
    .where('sopId', '=', sopId)
    .where('isWorkflow', '=', 0)
    .where('kind', '=', 'commentAdded')
    .orderBy('timestampMs')
    .execute();
  return rows
    .map((row) => commentEventSchema.parse(JSON.parse(row.eventJson)))
    .filter((comment) => reviews.some(({ submission }) => submission.id === comment.submissionId));
}

export function getReviewView(client: Client, { sopId, submissionId }: ReviewTarget): Promise<ReviewView> {
  return runSnapshot(client, async (snapshot) => {
    const state = await loadSopState(snapshot, sopId);
    const { revision, review } = requireFound(
      findReview(state, submissionId),
      `submissionId ${submissionId}`,
    );
    const { member } = await getWorkspace(snapshot);
    const content = await loadSubmissionContent(snapshot, submissionId);
    const previousRevision = findRevision(state, revision.previousRevisionId);
    const earlierReviews = revision.reviews.slice(0, revision.reviews.indexOf(review));
    const returnedReview = earlierReviews.filter((earlier) => earlier.state === 'returned').at(-1) ?? null;

    return {
      sopId,
      submissionId,
      state,
      revision,
      review,
      content,
      sinceApproved: previousRevision && {
        revisionNumber: previousRevision.number,
        changes: diffContent(await loadRevisionContent(snapshot, previousRevision), content),
      },
      sinceReturned: returnedReview && {
        review: returnedReview,
        changes: diffContent(await loadSubmissionContent(snapshot, returnedReview.submission.id), content),
      },
      comments: await loadComments(snapshot, sopId, [...earlierReviews, review]),
      isOwnSubmission: isOwnSubmission(state, submissionId, member.id),
    };
  });
}

import {
  commentEventSchema,
  diffContent,
  findReview,
  findRevision,
  isOwnSubmission,
  listAskedApprovers,
  type CommentEvent,
  type ContentChange,
  type Member,
  type Review,
  type Revision,
  type SopContent,
  type SopState,
} from '@sop/domain';
import type { SelectQueryBuilder } from 'kysely';

import { runSnapshot, type Client } from '../client';
import { requireFound } from '../client-error';
import type { Tables } from '../database/tables';
import { listMissingMediaIds } from '../media/photos';
import { loadRevisionContent, loadSopState, loadSubmissionContent } from '../sops/stored-sop';
import { listMembers } from '../workspace/members';
import { getWorkspace } from '../workspace/workspace';
import type { ReviewTarget } from './review-actions';

export type ReviewRow = Tables['reviewRows'] & { title: string; code: string };

type ReviewQuery<Row> = SelectQueryBuilder<Tables, 'reviewRows' | 'submissionContents', Row>;

/** Reviews of archived and deleted SOPs are hidden until the SOP is back in the Library. */
function selectVisibleReviews({ database }: Client): ReviewQuery<ReviewRow> {
  const hiddenSopIds = database
    .selectFrom('libraryRows')
    .select('sopId')
    .where('location', 'in', ['archive', 'trash']);
  return database
    .selectFrom('reviewRows')
    .innerJoin('submissionContents', 'submissionContents.submissionId', 'reviewRows.submissionId')
    .selectAll('reviewRows')
    .select(['title', 'code'])
    .where('reviewRows.sopId', 'not in', hiddenSopIds);
}

/** Returns the first `limit` reviews that this device's member is asked to decide, oldest first. */
export async function listPendingReviews(client: Client, limit: number): Promise<ReviewRow[]> {
  const { mode, member } = await getWorkspace(client);
  const rows = await selectVisibleReviews(client)
    .where('state', '=', 'pending')
    .orderBy('submittedAtMs')
    .execute();
  if (mode === 'solo') return rows.slice(0, limit);

  const members = await listMembers(client);
  const isAsked = (row: ReviewRow): boolean =>
    listAskedApprovers(members, [row.submitterId, row.starterId], row.approverId).some(
      ({ id }) => id === member.id,
    );
  return rows.filter(isAsked).slice(0, limit);
}

/** A review that was decided here, and only waits for the sync, is not counted. */
export async function countPendingReviews(client: Client): Promise<number> {
  return (await listPendingReviews(client, Infinity)).filter((row) => !row.hasUnsyncedDecision).length;
}

/** Returns the first `limit` submissions of this device's member, newest first. */
export async function listSubmittedReviews(client: Client, limit: number): Promise<ReviewRow[]> {
  const { member } = await getWorkspace(client);
  return selectVisibleReviews(client)
    .where('submitterId', '=', member.id)
    .orderBy('submittedAtMs', 'desc')
    .limit(limit)
    .execute();
}

/** Returns the members who could approve the open revision of `sopId`, if this device's member submitted it. */
export async function listApproverChoices(client: Client, sopId: string): Promise<Member[]> {
  const { member } = await getWorkspace(client);
  const { openRevision } = await loadSopState(client, sopId);
  return listAskedApprovers(
    await listMembers(client),
    [member.id, openRevision?.start.actor.memberId ?? member.id],
    null,
  );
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
  /** In a team, the members who are asked to decide. Empty when nobody is eligible. */
  askedApprovers: Member[];
  /** True until the server has accepted the submission. */
  isUnsynced: boolean;
  /** The submission's photos that this device has not downloaded. It cannot be approved until there are none. */
  missingPhotoCount: number;
}

/** Returns the comments on `reviews`, oldest first. */
export async function listComments(
  client: Client,
  sopId: string,
  reviews: Review[],
): Promise<CommentEvent[]> {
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
    const { member, mode } = await getWorkspace(snapshot);
    const { submission } = review;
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
      comments: await listComments(snapshot, sopId, [...earlierReviews, review]),
      isOwnSubmission: isOwnSubmission(state, submissionId, member.id),
      askedApprovers: listAskedApprovers(
        await listMembers(snapshot),
        [submission.actor.memberId, revision.start.actor.memberId],
        submission.approverId,
      ),
      isUnsynced: mode === 'team' && submission.receivedAtMs === undefined,
      missingPhotoCount: (await listMissingMediaIds(snapshot, content)).length,
    };
  });
}

import { createHash } from 'node:crypto';

import { createApprovedSop, createSubmittedSop, createTestClient, reviseSop } from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { saveDraftChanges } from '../sops/drafts';
import { archiveSop } from '../sops/lifecycle';
import { getRevisionView } from '../sops/revision-view';
import { setDisplayName } from '../workspace/workspace';
import { addComment, returnReview, submitForReview, withdrawReview } from './review-actions';
import { countPendingReviews, getReviewView, listSubmittedReviews } from './review-queries';

let client;
beforeEach(async () => {
  client = await createTestClient();
});

it('binds an approval to the SHA-256 of the stored content', async () => {
  const { revision } = await getRevisionView(
    client,
    await createApprovedSop(client, { title: 'Zawór 阀门 🔒' }),
  );

  const { contentJson } = await client.database
    .selectFrom('submissionContents')
    .selectAll()
    .executeTakeFirstOrThrow();

  expect(revision.approval.contentHash).toBe(createHash('sha256').update(contentJson).digest('hex'));
});

it('keeps the signed name after the member changes theirs', async () => {
  const sopId = await createApprovedSop(client);

  await setDisplayName(client, 'Safety Lead');

  expect((await getRevisionView(client, sopId)).revision.approval.actor.name).toBe('Maintenance Tech');
});

it('keeps withdrawn content unchanged when the draft is edited', async () => {
  const target = await createSubmittedSop(client, { title: 'As submitted' });
  await withdrawReview(client, target);

  await saveDraftChanges(client, target.sopId, { title: 'Edited' });

  expect((await getReviewView(client, target)).content.title).toBe('As submitted');
});

it('compares a resubmission with both the approved revision and the returned submission', async () => {
  const sopId = await createApprovedSop(client);
  await reviseSop(client, sopId, { title: 'New title' });
  await returnReview(client, await submitForReview(client, sopId, 'Renamed.'), 'State the scope.');
  await saveDraftChanges(client, sopId, { scope: 'Pump house' });

  const view = await getReviewView(client, await submitForReview(client, sopId, 'Renamed, with a scope.'));

  expect(view.sinceApproved.changes.map((change) => change.subject)).toEqual(['Title', 'Scope']);
  expect(view.sinceReturned.changes.map((change) => change.subject)).toEqual(['Scope']);
});

it('shows the comments of an earlier submission on the next', async () => {
  const target = await createSubmittedSop(client);
  await addComment(client, target, 'Is V-31 the right valve?');
  await withdrawReview(client, target);

  const view = await getReviewView(client, await submitForReview(client, target.sopId));

  expect(view.comments).toMatchObject([{ text: 'Is V-31 the right valve?' }]);
});

it('lists a submission with its decision', async () => {
  await returnReview(client, await createSubmittedSop(client), 'Add PPE.');

  expect(await listSubmittedReviews(client, 10)).toMatchObject([{ state: 'returned', revisionNumber: 1 }]);
});

it('does not count the review of an archived SOP as pending', async () => {
  await archiveSop(client, (await createSubmittedSop(client)).sopId);

  expect(await countPendingReviews(client)).toBe(0);
});

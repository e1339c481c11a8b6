import { buildApprovalEvent, buildEvent, buildSubmissionEvent } from '@sop/fakes';
import { expect, it } from 'vitest';

import { deriveSopState } from './derive-sop-state';
import { getRevisionStatus } from './revision-status';
import { findRecordedRevision, listCompetingRevisions } from './sop-state';

function buildApproval(revisionId) {
  const submission = buildSubmissionEvent(revisionId);
  return [submission, buildApprovalEvent(submission)];
}

const created = buildEvent({ kind: 'sopCreated' });
const approvedEvents = [created, ...buildApproval(created.id)];

function buildStart(previousRevisionId = created.id) {
  return buildEvent({ kind: 'revisionStarted', previousRevisionId });
}

function listStatuses(events) {
  const state = deriveSopState(events);
  return state.revisions
    .filter((revision) => revision.state !== 'discarded')
    .map((revision) => `${revision.number} ${getRevisionStatus(state, revision)}`);
}

it('keeps both approvals of two submissions of one revision', () => {
  expect(listStatuses([...approvedEvents, ...buildApproval(created.id)])).toEqual([
    '1 superseded',
    '1 approved',
  ]);
});

it('counts two approvals of the same submission once', () => {
  expect(listStatuses([...approvedEvents, buildApprovalEvent(approvedEvents[1])])).toEqual(['1 approved']);
});

it('finds the revision of a record by its submission', () => {
  const [submission, approval] = buildApproval(created.id);
  const state = deriveSopState([...approvedEvents, submission, approval]);

  const revision = findRecordedRevision(state, { revisionId: created.id, submissionId: submission.id });

  expect(revision.approval).toEqual(approval);
});

it.each([
  [[0], '1 suspended'],
  [[1], '1 suspended'],
  [[1, 0], '1 approved'],
])('after lifting %j of two concurrent suspensions, the revision is %j', (liftedIndexes, expectedStatus) => {
  const suspensions = ['Wrong breaker.', 'Wrong valve.'].map((reason) =>
    buildEvent({ kind: 'revisionSuspended', revisionId: created.id, reason }),
  );
  const reinstatements = liftedIndexes.map((index) =>
    buildEvent({ kind: 'revisionReinstated', suspensionId: suspensions[index].id, reason: 'Checked.' }),
  );

  expect(listStatuses([...approvedEvents, ...suspensions, ...reinstatements])).toEqual([expectedStatus]);
});

it('suspends both approved texts of a revision', () => {
  const events = [...approvedEvents, ...buildApproval(created.id)];
  const suspension = buildEvent({
    kind: 'revisionSuspended',
    revisionId: created.id,
    reason: 'Wrong breaker.',
  });

  expect(listStatuses([...events, suspension])).toEqual(['1 suspended', '1 suspended']);
});

it('lists two approved revisions with one number as competing', () => {
  const starts = [buildStart(), buildStart()];
  const events = [...approvedEvents, ...starts, ...starts.flatMap(({ id }) => buildApproval(id))];

  expect(listCompetingRevisions(deriveSopState(events)).map(({ start }) => start)).toEqual(starts);
});

it('lists none as competing after the next revision is approved', () => {
  const events = [...approvedEvents, ...buildApproval(created.id)];
  const start = buildStart(deriveSopState(events).approvedRevision.id);

  expect(listCompetingRevisions(deriveSopState([...events, start, ...buildApproval(start.id)]))).toEqual([]);
});

it('leaves one of two concurrent drafts open', () => {
  expect(listStatuses([...approvedEvents, buildStart(), buildStart()])).toEqual(['1 approved', '2 draft']);
});

it('prefers the concurrent revision that is in review', () => {
  const starts = [buildStart(), buildStart()];

  expect(listStatuses([...approvedEvents, ...starts, buildSubmissionEvent(starts[0].id)])).toEqual([
    '1 approved',
    '2 in_review',
  ]);
});

it('closes a draft whose number another device has approved', () => {
  const starts = [buildStart(), buildStart()];

  expect(listStatuses([...approvedEvents, ...starts, ...buildApproval(starts[0].id)])).toEqual([
    '1 superseded',
    '2 approved',
  ]);
});

it('discards two concurrent drafts together', () => {
  const starts = [buildStart(), buildStart()];
  const discard = buildEvent({ kind: 'revisionDiscarded', revisionId: starts[1].id });

  expect(listStatuses([...approvedEvents, ...starts, discard])).toEqual(['1 approved']);
});

it('leaves only the later of two concurrent submissions pending', () => {
  const state = deriveSopState([created, buildSubmissionEvent(created.id), buildSubmissionEvent(created.id)]);

  expect(state.openRevision.reviews.map((review) => review.state)).toEqual(['withdrawn', 'pending']);
});

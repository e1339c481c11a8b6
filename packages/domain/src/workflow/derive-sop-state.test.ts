import { buildApprovalEvent, buildEvent, buildSubmissionEvent } from '@sop/fakes';
import { expect, it } from 'vitest';

import { deriveSopState } from './derive-sop-state';
import { getRevisionStatus } from './revision-status';

const created = buildEvent({ kind: 'sopCreated' });
const submission = buildSubmissionEvent(created.id);

function buildApprovedEvents() {
  return [created, submission, buildApprovalEvent(submission)];
}

function buildSecondApprovalEvents() {
  const start = buildEvent({ kind: 'revisionStarted', previousRevisionId: created.id });
  const secondSubmission = buildSubmissionEvent(start.id);
  return [start, secondSubmission, buildApprovalEvent(secondSubmission)];
}

function listStatuses(events) {
  const state = deriveSopState(events);
  return state.revisions.map((revision) => `${revision.number} ${getRevisionStatus(state, revision)}`);
}

it('keeps revision 1 approved while revision 2 is a draft', () => {
  const events = [
    ...buildApprovedEvents(),
    buildEvent({ kind: 'revisionStarted', previousRevisionId: created.id }),
  ];

  expect(listStatuses(events)).toEqual(['1 approved', '2 draft']);
});

it('supersedes revision 1 when revision 2 is approved', () => {
  expect(listStatuses([...buildApprovedEvents(), ...buildSecondApprovalEvents()])).toEqual([
    '1 superseded',
    '2 approved',
  ]);
});

it('keeps a suspended revision marked after it is superseded and archived', () => {
  const events = [
    ...buildApprovedEvents(),
    buildEvent({ kind: 'revisionSuspended', revisionId: created.id, reason: 'Wrong breaker.' }),
    ...buildSecondApprovalEvents(),
    buildEvent({ kind: 'sopArchived' }),
  ];

  expect(listStatuses(events)).toEqual(['1 suspended', '2 archived']);
});

it('counts an approval that sorts after a withdrawal', () => {
  const withdrawal = buildEvent({ kind: 'reviewWithdrawn', submissionId: submission.id });

  expect(listStatuses([created, submission, withdrawal, buildApprovalEvent(submission)])).toEqual([
    '1 approved',
  ]);
});

it('ignores a return that sorts after the approval', () => {
  const events = [
    ...buildApprovedEvents(),
    buildEvent({ kind: 'reviewReturned', submissionId: submission.id, reason: 'No.' }),
  ];

  expect(listStatuses(events)).toEqual(['1 approved']);
});

it('gives the same state for any order of the events', () => {
  const events = [...buildApprovedEvents(), ...buildSecondApprovalEvents()];

  expect(deriveSopState(events.toReversed())).toEqual(deriveSopState(events));
});

it('ignores an event whose target is unknown', () => {
  expect(listStatuses([created, buildApprovalEvent(submission)])).toEqual(['1 draft']);
});

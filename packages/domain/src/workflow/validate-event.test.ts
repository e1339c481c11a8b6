import { buildApprovalEvent, buildEvent, buildSopContent, buildSubmissionEvent } from '@sop/fakes';
import { expect, it } from 'vitest';

import { deriveSopState } from './derive-sop-state';
import { validateEvent } from './validate-event';

const created = buildEvent({ kind: 'sopCreated' });
const submission = buildSubmissionEvent(created.id);
const approval = buildApprovalEvent(submission);

function validateAfterEvents(events, event, { roles = ['owner'], workspaceMode = 'solo' } = {}) {
  return validateEvent(deriveSopState(events), event, {
    id: event.actor.memberId,
    displayName: event.actor.name,
    roles,
    workspaceMode,
  });
}

it('accepts a marked self-approval in a solo workspace', () => {
  expect(validateAfterEvents([created, submission], buildApprovalEvent(submission, 'author'))).toBeNull();
});

it('rejects a self-approval that is not marked as one', () => {
  expect(
    validateAfterEvents([created, submission], {
      ...buildApprovalEvent(submission, 'author'),
      isSelfApproval: false,
    }),
  ).toBe('self_approval');
});

it('rejects approval in a team when the approver is the submitter', () => {
  expect(
    validateAfterEvents([created, submission], buildApprovalEvent(submission, 'author'), {
      workspaceMode: 'team',
    }),
  ).toBe('self_approval');
});

it('rejects approval in a team when the approver started the revision', () => {
  const otherSubmission = buildSubmissionEvent(created.id, buildSopContent(), 'colleague');

  expect(
    validateAfterEvents([created, otherSubmission], buildApprovalEvent(otherSubmission, 'author'), {
      workspaceMode: 'team',
    }),
  ).toBe('self_approval');
});

it('rejects an approval that names another content hash', () => {
  expect(validateAfterEvents([created, submission], { ...approval, contentHash: 'other' })).toBe(
    'content_hash_mismatch',
  );
});

it('rejects approval of a withdrawn submission', () => {
  const withdrawal = buildEvent({ kind: 'reviewWithdrawn', submissionId: submission.id });

  expect(validateAfterEvents([created, submission, withdrawal], approval)).toBe('target_not_current');
});

it('rejects a submission while a review is pending', () => {
  expect(validateAfterEvents([created, submission], buildSubmissionEvent(created.id))).toBe('review_pending');
});

it('rejects a submission whose hash is not that of its content', () => {
  expect(
    validateAfterEvents([created], {
      ...submission,
      contentJson: submission.contentJson.replace('P-3', 'P-4'),
    }),
  ).toBe('content_hash_mismatch');
});

it('rejects a submission of incomplete content', () => {
  expect(
    validateAfterEvents([created], buildSubmissionEvent(created.id, buildSopContent({ steps: [] }))),
  ).toBe('content_invalid');
});

it('rejects a submission of a returned revision that was not edited', () => {
  const returned = buildEvent({ kind: 'reviewReturned', submissionId: submission.id, reason: 'Add PPE.' });

  expect(validateAfterEvents([created, submission, returned], buildSubmissionEvent(created.id))).toBe(
    'target_not_current',
  );
});

it('rejects a submission of revision 2 without a change summary', () => {
  const start = buildEvent({ kind: 'revisionStarted', previousRevisionId: created.id });

  expect(
    validateAfterEvents([created, submission, approval, start], {
      ...buildSubmissionEvent(start.id),
      changeSummary: ' ',
    }),
  ).toBe('text_missing');
});

it('rejects a return without a reason', () => {
  expect(
    validateAfterEvents(
      [created, submission],
      buildEvent({ kind: 'reviewReturned', submissionId: submission.id, reason: '' }),
    ),
  ).toBe('text_missing');
});

it('rejects discarding revision 1', () => {
  expect(
    validateAfterEvents([created], buildEvent({ kind: 'revisionDiscarded', revisionId: created.id })),
  ).toBe('target_not_current');
});

it('rejects approval of an archived SOP', () => {
  expect(validateAfterEvents([created, submission, buildEvent({ kind: 'sopArchived' })], approval)).toBe(
    'sop_inactive',
  );
});

it('rejects approval by a member who is only an author', () => {
  expect(validateAfterEvents([created, submission], approval, { roles: ['author'] })).toBe('role_missing');
});

it('rejects deletion of an approved SOP by an author', () => {
  expect(
    validateAfterEvents([created, submission, approval], buildEvent({ kind: 'sopDeleted' }), {
      roles: ['author'],
    }),
  ).toBe('role_missing');
});

it('rejects a signed event without a name', () => {
  expect(validateAfterEvents([created], { ...submission, actor: { memberId: 'author', name: '' } })).toBe(
    'name_missing',
  );
});

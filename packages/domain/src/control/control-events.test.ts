import { buildApprovalEvent, buildEvent, buildInspection, buildSubmissionEvent } from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import { deriveSopState } from '../workflow/derive-sop-state';
import { validateEvent } from '../workflow/validate-event';
import { listPeriodicReviewProblems } from './periodic-review';

const creation = buildEvent({ kind: 'sopCreated' });
const submission = buildSubmissionEvent(creation.id);
const APPROVED = [creation, submission, buildApprovalEvent(submission)];
const nextStart = buildEvent({ kind: 'revisionStarted', previousRevisionId: creation.id });
const nextSubmission = buildSubmissionEvent(nextStart.id);
const SUPERSEDED = [...APPROVED, nextStart, nextSubmission, buildApprovalEvent(nextSubmission)];
const SUSPENDED = [
  ...APPROVED,
  buildEvent({ kind: 'revisionSuspended', revisionId: creation.id, reason: 'Wrong breaker.' }),
];
const ARCHIVED = [...APPROVED, buildEvent({ kind: 'sopArchived' })];

function validateAs(role, events, payload) {
  return validateEvent(deriveSopState(events), buildEvent(payload, role), {
    id: role,
    roles: [role],
    workspaceMode: 'team',
  });
}

describe('revisionAcknowledged', () => {
  const payload = {
    kind: 'revisionAcknowledged',
    revisionId: creation.id,
    contentHash: submission.contentHash,
    meaning: 'read_and_understood',
  };

  it.each([
    ['approved', APPROVED],
    ['superseded', SUPERSEDED],
    ['suspended', SUSPENDED],
    ['archived', ARCHIVED],
  ])('is accepted from a reader for a revision that is %s', (_status, events) => {
    expect(validateAs('reader', events, payload)).toBeNull();
  });

  it('is rejected for a revision that was never approved', () => {
    expect(validateAs('reader', [creation, submission], payload)).toBe('target_not_current');
  });

  it('is rejected with another content hash', () => {
    expect(validateAs('reader', APPROVED, { ...payload, contentHash: 'other' })).toBe(
      'content_hash_mismatch',
    );
  });
});

describe('periodicReviewRecorded', () => {
  const payload = {
    kind: 'periodicReviewRecorded',
    revisionId: creation.id,
    outcome: 'no_change',
    findings: '',
    inspection: null,
  };

  it.each([
    ['reader', 'role_missing'],
    ['author', 'role_missing'],
    ['approver', null],
    ['owner', null],
  ])('from the %s gives %s', (role, expectedRejection) => {
    expect(validateAs(role, APPROVED, payload)).toBe(expectedRejection);
  });

  it.each([
    ['superseded', SUPERSEDED, 'target_not_current'],
    ['suspended', SUSPENDED, 'target_not_current'],
    ['archived', ARCHIVED, 'sop_inactive'],
  ])('cannot confirm a revision that is %s', (_status, events, expectedRejection) => {
    expect(validateAs('approver', events, payload)).toBe(expectedRejection);
  });

  it('is rejected with an invalid inspection', () => {
    const inspection = buildInspection({ date: '1970-01-01', machine: '' });

    expect(validateAs('approver', APPROVED, { ...payload, inspection })).toBe('content_invalid');
  });
});

describe('listPeriodicReviewProblems', () => {
  it.each([
    [{}, []],
    [{ machine: ' ' }, ['machine_missing']],
    [{ date: '2027-01-11' }, ['date_in_future']],
    [{ employeeNames: [] }, ['employees_missing']],
    [{ employeeNames: ['x'.repeat(201)] }, ['employees_too_long']],
    [{ inspectorName: '' }, ['inspector_missing']],
    [{ inspectorName: 'line  OPERATOR' }, ['inspector_is_employee']],
  ])('finds in the inspection %j the problems %j', (overrides, expectedProblems) => {
    const review = { outcome: 'no_change', findings: '', inspection: buildInspection(overrides) } as const;

    expect(listPeriodicReviewProblems(review, '2027-01-10')).toEqual(expectedProblems);
  });

  it('requires findings when a revision is needed', () => {
    const review = { outcome: 'revision_needed', findings: '', inspection: null } as const;

    expect(listPeriodicReviewProblems(review, '2027-01-10')).toEqual(['findings_missing']);
  });
});

import { buildApprovalEvent, buildEvent, buildInspection, buildSubmissionEvent } from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import { deriveSopState } from '../workflow/derive-sop-state';
import { computeNextReview, getReviewDueStatus } from './next-review';

const MAINTENANCE = { documentType: 'maintenance', reviewIntervalMonths: 12 } as const;
const LOCKOUT = { documentType: 'lockout_tagout', reviewIntervalMonths: 12 } as const;

function setDate(event, date: string) {
  return { ...event, time: { timeMs: Date.parse(`${date}T12:00Z`), utcOffsetMinutes: 0 } };
}

/** Returns the start, the submission and the approval of a revision. */
function buildRevision(approvalDate: string, previousRevisionId?: string) {
  const start = buildEvent(
    previousRevisionId ? { kind: 'revisionStarted', previousRevisionId } : { kind: 'sopCreated' },
  );
  const submission = buildSubmissionEvent(start.id);
  return [start, submission, setDate(buildApprovalEvent(submission), approvalDate)];
}

function buildReview([start], date: string, overrides = {}) {
  const payload = {
    revisionId: start.id,
    outcome: 'no_change',
    findings: '',
    inspection: null,
    ...overrides,
  };
  return setDate(buildEvent({ kind: 'periodicReviewRecorded', ...payload }), date);
}

const computeFromEvents = (events, content = MAINTENANCE) =>
  computeNextReview(deriveSopState(events), content);

it('has no date before an approval', () => {
  expect(computeFromEvents([buildEvent({ kind: 'sopCreated' })])).toBeNull();
});

it.each([
  ['2027-01-08', 12, '2028-01-08'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2027-01-08', 1e9, '2032-01-08'],
])('counts from an approval on %s by %i months to %s', (approvalDate, reviewIntervalMonths, expectedDate) => {
  const content = { ...MAINTENANCE, reviewIntervalMonths };

  expect(computeFromEvents(buildRevision(approvalDate), content).dueDate).toBe(expectedDate);
});

it('counts from a review that found no change', () => {
  const revision = buildRevision('2027-01-08');

  expect(computeFromEvents([...revision, buildReview(revision, '2027-12-20')]).dueDate).toBe('2028-12-20');
});

it('counts from the approval of a new revision', () => {
  const first = buildRevision('2027-01-08');

  expect(computeFromEvents([...first, ...buildRevision('2027-06-01', first[0].id)]).dueDate).toBe(
    '2028-06-01',
  );
});

it('is due after a review that asks for a revision', () => {
  const revision = buildRevision('2027-01-08');
  const review = buildReview(revision, '2027-02-01', { outcome: 'revision_needed' });

  expect(getReviewDueStatus(computeFromEvents([...revision, review]), '2027-02-01')).toBe('due');
});

it('ignores a review that the server has not accepted', () => {
  const revision = buildRevision('2027-01-08');
  const state = deriveSopState(revision, [buildReview(revision, '2027-12-20')]);

  expect(computeNextReview(state, MAINTENANCE).dueDate).toBe('2028-01-08');
});

it.each([
  ['2027-12-08', 'scheduled'],
  ['2027-12-09', 'due'],
  ['2028-01-08', 'due'],
  ['2028-01-09', 'overdue'],
])('on %s, a review of Jan 8, 2028 is %s', (currentDate, expectedStatus) => {
  expect(getReviewDueStatus(computeFromEvents(buildRevision('2027-01-08')), currentDate)).toBe(
    expectedStatus,
  );
});

describe('for a lockout', () => {
  it('limits the interval to a year', () => {
    const content = { ...LOCKOUT, reviewIntervalMonths: 36 };

    expect(computeFromEvents(buildRevision('2027-01-08'), content).dueDate).toBe('2028-01-08');
  });

  it('does not count a new revision as an inspection', () => {
    const first = buildRevision('2027-01-08');
    const events = [...first, ...buildRevision('2027-06-01', first[0].id)];

    expect(computeFromEvents(events, LOCKOUT)).toMatchObject({
      dueDate: '2028-01-08',
      isInspectionOnly: true,
    });
  });

  it('counts the inspection that led to a new revision', () => {
    const first = buildRevision('2027-01-08');
    const inspection = buildInspection({ date: '2027-12-01' });
    const review = buildReview(first, '2027-12-01', { outcome: 'revision_needed', inspection });
    const events = [...first, review, ...buildRevision('2027-12-15', first[0].id)];

    expect(computeFromEvents(events, LOCKOUT)).toMatchObject({
      dueDate: '2028-12-01',
      isRevisionNeeded: false,
    });
  });

  it('counts from the day of the inspection, not of its record', () => {
    const revision = buildRevision('2027-01-08');
    const review = buildReview(revision, '2027-12-20', {
      inspection: buildInspection({ date: '2027-12-01' }),
    });

    expect(computeFromEvents([...revision, review], LOCKOUT).dueDate).toBe('2028-12-01');
  });
});

describe('with a clock that is ten years fast', () => {
  it('counts from the receipt by the server', () => {
    const revision = buildRevision('2027-01-08');
    const review = {
      ...buildReview(revision, '2037-06-01', { inspection: buildInspection({ date: '2037-06-01' }) }),
      receivedAtMs: Date.parse('2027-06-01T12:00Z'),
    };

    expect(computeFromEvents([...revision, review], LOCKOUT).dueDate).toBe('2028-06-01');
  });

  it('is due without a server, once the clock is right', () => {
    expect(getReviewDueStatus(computeFromEvents(buildRevision('2037-01-08')), '2027-01-09')).toBe('due');
  });

  it('is corrected by the next review', () => {
    const revision = buildRevision('2027-01-08');
    const reviews = [buildReview(revision, '2037-06-01'), buildReview(revision, '2027-06-02')];

    expect(computeFromEvents([...revision, ...reviews]).dueDate).toBe('2028-06-02');
  });
});

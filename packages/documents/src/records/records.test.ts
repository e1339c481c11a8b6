import {
  computeContentHash,
  createChecklistItem,
  createChecklistRun,
  createEnergySource,
  deriveSopState,
  isWorkflowEvent,
} from '@sop/domain';
import {
  buildApprovalEvent,
  buildEvent,
  buildInspection,
  buildPhoto,
  buildSopContent,
  buildStep,
  buildSubmissionEvent,
} from '@sop/fakes';
import { buildExportOptions } from '@sop/fakes/export-builders';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';
import { beforeAll, describe, expect, it } from 'vitest';

import { exportAuditReport } from './audit-report';
import { exportInspectionCertificate } from './inspection-certificate';

const CHROMIUM_TIMEOUT_MS = 60_000;
const TIME = { timeMs: Date.UTC(2027, 0, 10, 14), utcOffsetMinutes: 330 };

const gauge = createChecklistItem({
  id: 'gauge',
  text: 'Line pressure',
  reading: { unit: 'bar', minimum: 4, maximum: 6 },
});
const photo = buildPhoto({
  annotations: [{ id: 'note', shape: 'label', start: { x: 0, y: 0 }, text: 'Here' }],
});
const energySource = createEnergySource({
  id: 'supply',
  type: 'electrical',
  labelNumber: 1,
  magnitude: '480 V',
  isolationPoint: 'Disconnect DS-12',
});
const content = buildSopContent({
  steps: [buildStep({ id: 'drain', checklist: [gauge], photo })],
  energySources: [energySource],
});
const contentHash = computeContentHash(JSON.stringify(content));
const creation = buildEvent({ kind: 'sopCreated' });
const revisionId = creation.id;
const submission = { ...buildSubmissionEvent(revisionId, content), editorNames: ['author', 'Electrician'] };
const approval = { ...buildApprovalEvent(submission), time: TIME, receivedAtMs: Date.UTC(2027, 0, 10, 15) };
const inspection = buildInspection({ employeeNames: ['Łukasz <b>Nowak</b>'] });
const review = buildEvent(
  { kind: 'periodicReviewRecorded', revisionId, outcome: 'no_change', findings: 'Tag replaced.', inspection },
  'approver',
);
const acknowledgement = buildEvent(
  { kind: 'revisionAcknowledged', revisionId, contentHash, meaning: 'read_and_understood' },
  'Operator',
);

function buildRunEvent(progress, result) {
  const run = createChecklistRun({ id: 'run', revisionId, startedAtMs: TIME.timeMs, ...progress });
  return buildEvent({
    kind: 'checklistRunEnded',
    run: { ...run, stopReason: '', failedStepId: null, handoverNote: '', ...result },
  });
}

const failedRun = buildRunEvent(
  {
    answers: { gauge: { result: 'failed', answeredAtMs: 0, reading: { text: '7,2', value: 7.2 } } },
    replacedFailures: [
      { itemId: 'gauge', result: 'failed', answeredAtMs: 0, reading: { text: '9', value: 9 } },
    ],
    problems: [{ id: 'leak', stepId: 'drain', note: 'Valve leaks.', photo: null, reportedAtMs: 0 }],
  },
  { outcome: 'handed_over', handoverNote: 'Locks are on.' },
);
const resolution = buildEvent({
  kind: 'problemResolved',
  runId: 'run',
  problemId: 'leak',
  note: 'New seal.',
});

describe('the audit report', () => {
  let text;
  beforeAll(async () => {
    const events = [creation, submission, approval, review, acknowledgement, failedRun, resolution];
    const report = {
      state: deriveSopState(events.filter(isWorkflowEvent)),
      content,
      approvedContents: new Map([[revisionId, content]]),
      entries: events.map((event) => ({ event, isUnsynced: event === acknowledgement })),
      unsignedMemberNames: ['Plant Manager'],
      workspaceMode: 'team',
      member: { id: 'owner', displayName: 'Plant Manager', roles: ['owner'], joinedAtMs: 0 },
      workspaceName: 'North Plant',
      exportTime: TIME,
      lastSyncedAtMs: TIME.timeMs,
    };
    text = (await extractPdfPageTexts(await exportAuditReport(report, buildExportOptions()))).join(' ');
  }, CHROMIUM_TIMEOUT_MS);

  it.each([
    ['the counts of the approved content', '1 step · 1 photo, 1 marked up'],
    ['an energy source', 'E-1 Electrical, 480 V, Disconnect DS-12'],
    ['the editors', 'Also edited by Electrician'],
    ['the time in the zone of the device', 'Jan 10, 2027, 19:30 UTC+5:30'],
    ['the receipt time', 'Server: Jan 10, 2027, 15:00 UTC'],
    ['an unsynced acknowledgement', 'Waiting to sync 1 Operator Read and understood'],
    ['who has not signed', 'Not signed rev 1 Plant Manager'],
    ['an inspection, with markup as text', 'Employees included: Łukasz <b>Nowak</b>'],
    ['a failed reading', 'Line pressure: Failed · 7.2 bar (typed "7,2"). Limits: 4 to 6 bar'],
    ['a failure that was changed', 'Failed · 9 bar. Limits: 4 to 6 bar (changed later)'],
    ['a problem', 'Problem at step 1: Valve leaks.'],
    ['a resolution', 'Problem resolved: Valve leaks. Resolution: New seal.'],
    ['a handover', 'Handover note: Locks are on.'],
  ])('prints %s', (_subject, expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('prints the whole content hash of an approval', () => {
    expect(text.replaceAll(' ', '')).toContain(`ApprovedSHA-256${contentHash}`);
  });
});

describe('the inspection certificate', () => {
  let pageTexts;
  beforeAll(async () => {
    const certificate = {
      event: review,
      inspection,
      content,
      contentHash,
      revisionNumber: 1,
      workspaceName: 'North Plant',
      exportTime: TIME,
    };
    pageTexts = await extractPdfPageTexts(
      await exportInspectionCertificate(certificate, buildExportOptions()),
    );
  }, CHROMIUM_TIMEOUT_MS);

  it('identifies the machine, the date, the inspector and the employees on one page', () => {
    expect(pageTexts).toEqual([expect.stringMatching(/Pump P-3 Jan 10, 2027 Safety Lead .* Łukasz/)]);
  });

  it('claims no compliance', () => {
    expect(pageTexts[0]).toContain('It does not state that the procedure or the workplace complies');
  });
});

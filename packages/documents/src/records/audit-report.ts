import {
  ACKNOWLEDGEMENT_MEANING_LABEL,
  computeNextReview,
  describeTrailEvent,
  DOCUMENT_TYPE_LABELS,
  formatCalendarDate,
  formatTitle,
  formatZonedDateTime,
  getCalendarDate,
  getReviewDueStatus,
  getRevisionStatus,
  hasPermission,
  isSopActive,
  REVIEW_DUE_LABELS,
  STATUS_LABELS,
  type AuditTrail,
  type Revision,
  type TrailEntry,
  type TrailEvent,
} from '@sop/domain';

import type { Block, PrintModel, Section } from '../export/model';
import { createRecordMarks } from '../export/page-marks';
import { printModelPdf } from '../export/pdf/export-pdf';
import { cleanLine, joinParts } from '../export/text';
import type { PdfExportOptions } from '../export/types';
import { listContentLines } from './content-lines';
import {
  createDetails,
  createParagraph,
  createTable,
  formatReceiptTime,
  joinLines,
  type RecordContext,
} from './record-blocks';
import { listRunLines } from './run-lines';

export interface AuditReport extends AuditTrail, RecordContext {
  /** Null in a solo workspace, and before the first sync. */
  lastSyncedAtMs: number | null;
}

/** Enough to match a signature with its approval, whose hash is printed in full. */
const SHORT_HASH_LENGTH = 12;

/** The kinds that have a section of their own. Every other kind is listed under "Workflow events". */
const SECTION_KINDS = {
  approvals: ['reviewApproved'],
  acknowledgements: ['revisionAcknowledged'],
  periodicReviews: ['periodicReviewRecorded'],
  runs: ['checklistRunEnded', 'problemResolved'],
} satisfies Record<string, TrailEvent['kind'][]>;

function formatEntryTimes({ event, isUnsynced }: TrailEntry): string {
  const receiptTime = formatReceiptTime(event);
  return joinLines([
    formatZonedDateTime(event.time),
    isUnsynced ? 'Waiting to sync' : receiptTime && `Server: ${receiptTime}`,
  ]);
}

function findProblemNote({ entries }: AuditReport, problemId: string): string | undefined {
  for (const { event } of entries) {
    const problem =
      event.kind === 'checklistRunEnded' && event.run.problems.find(({ id }) => id === problemId);
    if (problem) return problem.note;
  }
  return undefined;
}

function listEntryLines(report: AuditReport, { event, isUnsynced }: TrailEntry): string[] {
  const { title, revision, lines } = describeTrailEvent(report.state, event);
  switch (event.kind) {
    case 'reviewApproved':
      return [isUnsynced ? 'Approval that does not count yet' : title, `SHA-256 ${event.contentHash}`];
    case 'revisionAcknowledged':
      return [ACKNOWLEDGEMENT_MEANING_LABEL, `SHA-256 ${event.contentHash.slice(0, SHORT_HASH_LENGTH)}…`];
    case 'checklistRunEnded':
      return listRunLines(event, revision ? report.approvedContents.get(revision.id) : undefined);
    case 'problemResolved':
      return [
        [title, findProblemNote(report, event.problemId)].filter(Boolean).join(': '),
        `Resolution: ${event.note}`,
      ];
    default:
      return [title, ...lines];
  }
}

function createEntryBlock(report: AuditReport, isIncluded: (kind: TrailEvent['kind']) => boolean): Block {
  const rows = report.entries
    .filter(({ event }) => isIncluded(event.kind))
    .map((entry) => [
      formatEntryTimes(entry),
      String(describeTrailEvent(report.state, entry.event).revision?.number ?? ''),
      entry.event.actor.name,
      joinLines(listEntryLines(report, entry)),
    ]);
  if (rows.length === 0) return createParagraph('None.');
  return createTable(
    [
      ['When', 0.29],
      ['Rev', 0.06],
      ['Who', 0.16],
      ['What', 0.49],
    ],
    rows,
  );
}

function formatRevisionStatus({ state, member }: AuditReport, revision: Revision): string {
  if (revision.state === 'discarded') return 'Discarded';
  if (!revision.approval && !hasPermission(member, 'readDrafts')) return 'In progress';
  return STATUS_LABELS[getRevisionStatus(state, revision)];
}

function createRevisionRow(report: AuditReport, revision: Revision): string[] {
  const review = revision.reviews.find(({ state }) => state === 'approved') ?? revision.reviews.at(-1);
  const submission = review?.submission;
  const content = report.approvedContents.get(revision.id);
  const authorName = (submission ?? revision.start).actor.name;
  const editorNames = submission?.editorNames?.filter((name) => name !== authorName) ?? [];
  return [
    String(revision.number),
    formatRevisionStatus(report, revision),
    joinLines([authorName, editorNames.length > 0 ? `Also edited by ${editorNames.join(', ')}` : '']),
    joinLines([
      submission?.changeSummary || (revision.number === 1 ? 'First issue.' : ''),
      ...(content ? listContentLines(content) : []),
    ]),
  ];
}

function createSummarySection(report: AuditReport): Section {
  const { state, content, exportTime, member, lastSyncedAtMs } = report;
  const revision = state.approvedRevision ?? state.openRevision;
  const nextReview = isSopActive(state) ? computeNextReview(state, content) : null;
  const reviewStatus = nextReview && getReviewDueStatus(nextReview, getCalendarDate(exportTime));
  const status = revision && `Rev ${revision.number}, ${formatRevisionStatus(report, revision)}`;
  const syncTime =
    lastSyncedAtMs === null ? '' : formatZonedDateTime({ ...exportTime, timeMs: lastSyncedAtMs });
  return {
    heading: null,
    blocks: createDetails([
      ['Code', content.code],
      ['Document type', DOCUMENT_TYPE_LABELS[content.documentType]],
      ['Equipment', content.equipment],
      ['Status', joinParts([status ?? '', state.deletion ? 'In Trash' : ''])],
      [
        'Next review',
        nextReview && reviewStatus
          ? joinParts([formatCalendarDate(nextReview.dueDate), REVIEW_DUE_LABELS[reviewStatus]])
          : '',
      ],
      ['Exported', joinParts([formatZonedDateTime(exportTime), member.displayName])],
      ['Last synced', syncTime && `${syncTime}. Records that reached the team later are not included.`],
      [
        'Scope',
        hasPermission(member, 'readDrafts')
          ? ''
          : 'Approved revisions and their records. Drafts and comments are not included.',
      ],
      [
        'Times',
        report.workspaceMode === 'team'
          ? 'By the clock and in the zone of the phone that made the record, then when the team server received it.'
          : 'By the clock and in the zone of the phone that made the record.',
      ],
    ]),
  };
}

function listSignatureNotes({ state, unsignedMemberNames, workspaceMode }: AuditReport): Block[] {
  if (!unsignedMemberNames)
    return createDetails([
      ['Scope', 'Only the exporter’s own. An approver’s or owner’s report lists every member’s.'],
    ]);
  if (!state.approvedRevision || workspaceMode === 'solo') return [];
  const names = unsignedMemberNames.join('; ') || 'Nobody: every current member has signed.';
  return createDetails([[`Not signed rev ${state.approvedRevision.number}`, names]]);
}

function createAuditModel(report: AuditReport): PrintModel {
  const { state, content, exportTime } = report;
  const title = formatTitle(content);
  const createBlock = (kinds: string[]): Block => createEntryBlock(report, (kind) => kinds.includes(kind));
  const sectionKinds: string[] = Object.values(SECTION_KINDS).flat();
  const revisionTable = createTable(
    [
      ['Rev', 0.06],
      ['Status', 0.17],
      ['Written by', 0.28],
      ['What changed, and what was approved', 0.49],
    ],
    state.revisions.map((revision) => createRevisionRow(report, revision)),
  );
  return {
    title: cleanLine(title),
    overline: cleanLine(joinParts([report.workspaceName, 'Audit report'])),
    authorName: cleanLine(report.member.displayName),
    marks: createRecordMarks({ code: content.code, title, label: 'Audit report', exportTime }),
    banner: null,
    sections: [
      createSummarySection(report),
      { heading: 'Revisions', blocks: [revisionTable] },
      { heading: 'Approvals', blocks: [createBlock(SECTION_KINDS.approvals)] },
      {
        heading: 'Acknowledgements',
        blocks: [createBlock(SECTION_KINDS.acknowledgements), ...listSignatureNotes(report)],
      },
      { heading: 'Periodic reviews', blocks: [createBlock(SECTION_KINDS.periodicReviews)] },
      { heading: 'Runs', blocks: [createBlock(SECTION_KINDS.runs)] },
      {
        heading: 'Workflow events',
        blocks: [createEntryBlock(report, (kind) => !sectionKinds.includes(kind))],
      },
    ],
    approvalRecord: 'End of report. A content hash covers the revision’s text and the hashes of its photos.',
  };
}

export function exportAuditReport(report: AuditReport, options: PdfExportOptions): Promise<Uint8Array> {
  return printModelPdf(createAuditModel(report), options);
}

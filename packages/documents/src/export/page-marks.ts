import {
  createPrintedCopy,
  formatDate,
  formatSopLink,
  formatTitle,
  formatZonedDateTime,
  STATUS_LABELS,
  type RevisionStatus,
  type ZonedTime,
} from '@sop/domain';

import { cleanLine, cleanText, joinParts, truncateLine } from './text';
import type { ExportDocument } from './types';

/** Fits beside the longest status and the QR code at the header's monospaced size on A4. */
const MAX_IDENTIFIER_LENGTH = 66;

/** The text that every page carries. Only `identifier` contains user text. */
export interface PageMarks {
  /** The code and the title. */
  identifier: string;
  statusAndRevision: string;
  /** True for a revision that was taken out of use. */
  isWithdrawn: boolean;
  footer: string;
  watermark: string | null;
  /** The text of the QR code. */
  link: string | null;
}

export interface StatusBanner {
  heading: string;
  text: string;
}

const DRAFT_WARNING = { heading: 'UNCONTROLLED DRAFT', text: 'Not approved for use.' };

const WITHDRAWAL_WARNINGS: Partial<Record<RevisionStatus, StatusBanner>> = {
  superseded: { heading: 'SUPERSEDED', text: 'A later revision replaces this one.' },
  archived: { heading: 'ARCHIVED', text: 'This procedure is no longer in use.' },
  suspended: { heading: 'DO NOT USE', text: 'This revision is suspended.' },
};

/** Content without an approval is never labelled as approved, whatever its status. */
export function getPrintedStatus({ status, approval }: ExportDocument): RevisionStatus {
  return status === 'approved' && approval === null ? 'draft' : status;
}

function formatIdentifier(code: string, title: string): string {
  const shortCode = truncateLine(cleanLine(code), MAX_IDENTIFIER_LENGTH / 2);
  return joinParts([shortCode, truncateLine(cleanLine(title), MAX_IDENTIFIER_LENGTH - shortCode.length - 3)]);
}

/** Returns the marks of a record about an SOP. `label` is fixed text, such as "Audit report". */
export function createRecordMarks(record: {
  code: string;
  title: string;
  label: string;
  exportTime: ZonedTime;
}): PageMarks {
  return {
    identifier: formatIdentifier(record.code, record.title),
    statusAndRevision: record.label,
    isWithdrawn: false,
    footer: `Exported ${formatZonedDateTime(record.exportTime)}.`,
    watermark: null,
    link: null,
  };
}

export function createPageMarks(document: ExportDocument): PageMarks {
  const { sopId, content, approval, revisionNumber, exportTime } = document;
  const status = getPrintedStatus(document);
  const withdrawalWarning = WITHDRAWAL_WARNINGS[status];
  const warning = approval === null ? DRAFT_WARNING : withdrawalWarning;
  const statusLabel = status === 'suspended' ? STATUS_LABELS[status].toUpperCase() : STATUS_LABELS[status];
  const advice = warning
    ? `${warning.heading}. ${warning.text}`
    : 'Scan the code to check that this copy is current.';

  return {
    identifier: formatIdentifier(content.code, formatTitle(content)),
    statusAndRevision: joinParts([statusLabel, `Rev ${revisionNumber}`]),
    isWithdrawn: withdrawalWarning !== undefined,
    footer: `Exported ${formatDate(exportTime)}. ${advice}`,
    watermark: warning?.heading ?? null,
    link: formatSopLink({ sopId, copy: createPrintedCopy(revisionNumber, approval) }),
  };
}

/** Returns the first page's notice for a revision that was taken out of use. */
export function createStatusBanner({ status, suspensionReason }: ExportDocument): StatusBanner | null {
  const warning = WITHDRAWAL_WARNINGS[status];
  if (!warning) return null;
  const reason = cleanText(suspensionReason ?? '');
  return reason ? { ...warning, text: `${warning.text} Reason: ${reason}` } : warning;
}

/** Returns the parts of "Page x of y", so that DOCX can put fields where PDF has numbers. */
export function listPageLabelParts<Value>(pageNumber: Value, pageCount: Value): (string | Value)[] {
  return ['Page ', pageNumber, ' of ', pageCount];
}

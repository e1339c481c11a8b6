import type { RevisionSummary } from '@sop/client';
import type { RevisionStatus } from '@sop/domain';

interface ExportMark {
  /** The words across every page, or null when there are none. */
  watermark: string | null;
  explanation: string;
}

const DRAFT_MARK: ExportMark = {
  watermark: 'UNCONTROLLED DRAFT',
  explanation: 'This revision is not approved, so nobody should work by it.',
};

const APPROVED_MARK: ExportMark = {
  watermark: null,
  explanation: 'Every page shows the status, the revision and a QR code that checks the copy.',
};

const WITHDRAWN_MARKS: Partial<Record<RevisionStatus, ExportMark>> = {
  superseded: { watermark: 'SUPERSEDED', explanation: 'A later revision replaces this one.' },
  archived: { watermark: 'ARCHIVED', explanation: 'This procedure is no longer in use.' },
  suspended: { watermark: 'DO NOT USE', explanation: 'This revision is suspended. Page 1 gives the reason.' },
};

/** Returns the mark that an export of this revision carries. */
export function getExportMark({ revision, status }: RevisionSummary): ExportMark {
  if (!revision.approval) return DRAFT_MARK;
  return WITHDRAWN_MARKS[status] ?? APPROVED_MARK;
}

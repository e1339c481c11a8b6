import type { DocumentType, SopContent } from '../content/schema';
import type { CalendarDate } from '../time';
import type { EventStamp, WorkflowEventOf } from '../workflow/events';
import type { RevisionStatus } from '../workflow/revision-status';
import type { SopState } from '../workflow/sop-state';
import type { Member, WorkspaceMode } from '../workspace';
import type { ReviewDueStatus } from './next-review';
import type { TrailEntry } from './trail';

/** One SOP's records, as `member` may see them. */
export interface AuditTrail {
  state: SopState;
  /** The approved revision's content, or the draft's when none is approved. */
  content: SopContent;
  /** The content of each once-approved revision, by revision id. */
  approvedContents: Map<string, SopContent>;
  /** Oldest first. */
  entries: TrailEntry[];
  /** The current members who have not signed the approved revision, or null when `member` may not know. */
  unsignedMemberNames: string[] | null;
  workspaceMode: WorkspaceMode;
  member: Member;
}

/** Describes an SOP's approved revision, or its draft when none is approved. A purged SOP has only a code and a title. */
export interface MasterListEntry {
  code: string;
  title: string;
  documentType: DocumentType | null;
  categoryName: string;
  status: RevisionStatus | 'deleted' | 'purged';
  revisionNumber: number | null;
  approval: WorkflowEventOf<'reviewApproved'> | null;
  /** The number of the revision that is in progress after the approved one. */
  openRevisionNumber: number | null;
  lastReview: EventStamp | null;
  reviewDueDate: CalendarDate | null;
  reviewStatus: ReviewDueStatus | null;
  /** The archival, deletion or purge. */
  removal: EventStamp | null;
}

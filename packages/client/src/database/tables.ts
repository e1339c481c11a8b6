import type {
  DocumentType,
  ReviewState,
  RevisionStatus,
  RunOutcome,
  SopEvent,
  WorkspaceMode,
} from '@sop/domain';
import type { Generated, Kysely } from 'kysely';

export type SopLocation = 'library' | 'archive' | 'trash';

/** SQLite stores a boolean as 0 or 1. */
type SqlBoolean = number;

/** The tables that `migrations.ts` creates, with their names in camel case. */
export interface Tables {
  workspace: {
    id: string;
    mode: WorkspaceMode;
    createdAtMs: number;
    deviceId: string;
    memberId: string;
    fieldsJson: string;
  };
  members: { id: string; displayName: string; rolesJson: string; joinedAtMs: number };
  preferences: { name: string; value: string };
  drafts: { sopId: string; updatedAtMs: number; fieldsJson: string };
  events: {
    id: string;
    sopId: string;
    kind: SopEvent['kind'];
    isWorkflow: SqlBoolean;
    timestampMs: number;
    eventJson: string;
  };
  submissionContents: { submissionId: string; sopId: string; contentJson: string };
  media: {
    id: string;
    sopId: string;
    sha256: string;
    width: number;
    height: number;
    byteCount: number;
    createdAtMs: number;
  };
  favourites: { sopId: string };
  unfinishedRuns: { id: string; sopId: string; runJson: string };
  libraryRows: {
    rowId: Generated<number>;
    sopId: string;
    location: SopLocation;
    title: string;
    titleSortKey: string;
    code: string;
    codeSortKey: string;
    documentType: DocumentType;
    categoryId: string | null;
    status: RevisionStatus;
    revisionNumber: number;
    approvedRevisionNumber: number | null;
    isSuspended: SqlBoolean;
    thumbnailMediaId: string | null;
    updatedAtMs: number;
    deletedAtMs: number | null;
  };
  libraryTags: { sopId: string; normalizedTag: string; tag: string };
  sopCodes: { normalizedCode: string; sopId: string; isReserved: SqlBoolean };
  searchIndex: { rowid: number; header: string; body: string };
  reviewRows: {
    submissionId: string;
    sopId: string;
    revisionNumber: number;
    title: string;
    code: string;
    state: ReviewState;
    submitterId: string;
    submitterName: string;
    changeSummary: string;
    submittedAtMs: number;
  };
  runRows: {
    runId: string;
    eventId: string;
    sopId: string;
    revisionNumber: number;
    title: string;
    code: string;
    outcome: RunOutcome;
    memberName: string;
    endedAtMs: number;
    utcOffsetMinutes: number;
    completedStepCount: number;
    stepCount: number;
    failedCheckCount: number;
  };
}

export type Database = Kysely<Tables>;

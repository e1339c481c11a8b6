import type { Change, ChangeRejection, ReviewState, SopEvent, WorkspaceMode } from '@sop/domain';
import type { Generated, Kysely } from 'kysely';

import type { BackupTables } from '../backup/backup-tables';
import type { LibraryTables } from '../library/library-tables';
import type { RunTables } from '../runs/run-tables';
import type { ServerErrorReason } from '../server/server-error';
import type { VoiceTables } from '../voice/voice-tables';

/** "remote" is a photo that this device has not downloaded yet; in every other state the file is here. */
export type MediaState = 'local' | 'uploading' | 'uploaded' | 'failed' | 'remote';

export type RecoveryReason =
  ChangeRejection | 'concurrent_edit' | 'server_restored' | 'member_removed' | 'became_team';

export type JobKind = 'sync' | 'upload' | 'download' | 'transcribe' | 'draft' | 'backup';
export type JobFailureReason = ServerErrorReason | 'device_error';

/** SQLite stores a boolean as 0 or 1. */
export type SqlBoolean = number;

/** The tables that the migrations create, with their names in camel case. */
export interface Tables extends BackupTables, LibraryTables, RunTables, VoiceTables {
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
    isUnsynced: SqlBoolean;
    timestampMs: number;
    eventJson: string;
  };
  submissionContents: {
    submissionId: string;
    sopId: string;
    title: string;
    code: string;
    contentJson: string;
  };
  media: {
    id: string;
    sopId: string;
    sha256: string;
    width: number;
    height: number;
    state: MediaState;
    /** Set when the member may no longer see the photo. */
    isReleased: Generated<SqlBoolean>;
  };
  favourites: { sopId: string };
  seenConflicts: { sopId: string; eventId: string };
  outbox: {
    sequence: Generated<number>;
    id: string;
    sopId: string | null;
    kind: Change['kind'];
    changeJson: string;
    /** Set when the SOP left the Library while this change was queued, so that Recovered can name it. */
    hiddenSopTitle: string | null;
  };
  recoveredChanges: {
    id: string;
    sopId: string | null;
    title: string;
    reason: RecoveryReason;
    isOwn: SqlBoolean;
    recoveredAtMs: number;
    /** Changes with different values here are never shown as one item. */
    groupId: string;
    changeJson: string;
  };
  /** The timestamp of this device's latest queued write to each draft, and to the settings. */
  latestWrites: { documentId: string; timestampMs: number };
  /** One row, in a team workspace. */
  syncState: {
    cursor: string | null;
    isMemberRemoved: SqlBoolean;
    isRestoring: SqlBoolean;
    /** A new id at each pull from the start. */
    resetId: Generated<string>;
    lastSyncedAtMs: number | null;
  };
  /** During a pull from the start, the SOPs on this device that the server has not sent yet. */
  unreconciledSops: { sopId: string };
  jobs: {
    kind: JobKind;
    subjectId: string;
    token: string;
    failureCount: Generated<number>;
    dueAtMs: number;
    failureReason: Generated<JobFailureReason | null>;
  };
  reviewRows: {
    submissionId: string;
    sopId: string;
    revisionNumber: number;
    state: ReviewState;
    hasUnsyncedDecision: SqlBoolean;
    starterId: string;
    approverId: string | null;
    submitterId: string;
    submitterName: string;
    changeSummary: string;
    submittedAtMs: number;
  };
}

export type Database = Kysely<Tables>;

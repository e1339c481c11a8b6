import type { ChangeRejection, Invite, MemberLogEntry, Role, SopEvent } from '@sop/domain';
import type { Generated } from 'kysely';

interface UsersTable {
  id: string;
  email: string;
  displayName: string;
  createdAtMs: number;
}

interface SessionsTable {
  id: string;
  userId: string;
  refreshTokenHash: string;
  expiresAtMs: number;
}

interface SignInCodesTable {
  emailHash: string;
  codeHash: string;
  expiresAtMs: number;
}

interface RateLimitsTable {
  key: string;
  requestCount: number;
  expiresAtMs: number;
}

interface MailOutboxTable {
  id: Generated<number>;
  recipient: string;
  subject: string;
  body: string;
  attemptCount: Generated<number>;
  nextAttemptAtMs: Generated<number>;
}

interface WorkspacesTable {
  id: string;
  version: number;
  /** The version of the latest change to a member, a role or a member's name. */
  rosterVersion: number;
  isAwaitingImport: boolean;
  /** The FieldMap of WorkspaceSettings. */
  fieldsJson: string;
  /** The size of all stored photos, and of the problem photos among them. */
  mediaByteCount: Generated<number>;
  problemMediaByteCount: Generated<number>;
  createdAtMs: number;
}

interface WorkspaceVersionsTable {
  workspaceId: string;
  version: number;
  /** Random, so that a version number that is reused after a restore can be told from the original. */
  versionId: string;
}

interface MembersTable {
  workspaceId: string;
  id: string;
  /** Null after the account is deleted. */
  userId: string | null;
  displayName: string;
  roles: Role[];
  joinedAtMs: number;
  removedAtMs: number | null;
  /** The lowest `invites.createdVersion` that lets this member rejoin. */
  minInviteVersion: Generated<number>;
}

interface MemberLogTable extends Omit<MemberLogEntry, 'id'> {
  id: Generated<number>;
  workspaceId: string;
}

interface InvitesTable {
  id: string;
  workspaceId: string;
  code: string;
  role: Invite['role'];
  creatorId: string;
  /** The workspace's version when the invite was created. */
  createdVersion: number;
  useCount: Generated<number>;
  expiresAtMs: number;
}

interface ShareLinksTable {
  id: string;
  workspaceId: string;
  sopId: string;
  revisionId: string;
  revisionNumber: number;
  token: string;
  creatorId: string;
  expiresAtMs: number;
  revokedAtMs: number | null;
}

interface SopsTable {
  workspaceId: string;
  id: string;
  version: number;
  /** The version of the latest change that readers may see, or null while there is none. */
  readerVersion: number | null;
  /** About the size of its fields and events, by which pages are cut. */
  byteCount: number;
  /** The `timestampMs` of its latest event. */
  latestTimestampMs: number;
  deletedAtMs: number | null;
  isPurged: Generated<boolean>;
  /** The members who have edited the draft since the latest approval. */
  editorIds: string[];
}

/** The fields of a draft that one version wrote and no later version has replaced. */
interface DraftPartsTable {
  workspaceId: string;
  sopId: string;
  version: number;
  /** A FieldMap as JSON, without its braces. It is never empty. */
  entriesJson: string;
}

interface SopCodesTable {
  workspaceId: string;
  codeKey: string;
  sopId: string;
  /** False for a purged SOP, whose code may be typed again but is never assigned. */
  isReserved: boolean;
}

interface ChangeResultsTable {
  workspaceId: string;
  memberId: string;
  id: string;
  rejection: ChangeRejection | null;
}

interface EventsTable {
  workspaceId: string;
  id: string;
  sopId: string;
  kind: SopEvent['kind'];
  isWorkflow: boolean;
  version: number;
  readerVersion: number | null;
  timestampMs: number;
  /** The event without a submission's content. */
  eventJson: string;
  contentJson: string | null;
  /** The key of a submission's code. */
  codeKey: string | null;
}

interface MediaTable {
  workspaceId: string;
  sopId: string;
  id: string;
  sha256: string;
  byteCount: number;
  /** True when an approved revision shows the photo, so that readers may fetch it. */
  isApproved: Generated<boolean>;
  createdAtMs: number;
}

/** The SOP and the hash with which a draft or a submission first named each photo. */
interface PhotoClaimsTable {
  workspaceId: string;
  mediaId: string;
  sopId: string;
  /** Null once the SOP is purged. The id stays taken, because a device may still hold the file. */
  sha256: string | null;
}

export interface Tables {
  users: UsersTable;
  sessions: SessionsTable;
  signInCodes: SignInCodesTable;
  rateLimits: RateLimitsTable;
  mailOutbox: MailOutboxTable;
  workspaces: WorkspacesTable;
  workspaceVersions: WorkspaceVersionsTable;
  members: MembersTable;
  memberLog: MemberLogTable;
  invites: InvitesTable;
  shareLinks: ShareLinksTable;
  sops: SopsTable;
  draftParts: DraftPartsTable;
  sopCodes: SopCodesTable;
  changeResults: ChangeResultsTable;
  events: EventsTable;
  media: MediaTable;
  photoClaims: PhotoClaimsTable;
}

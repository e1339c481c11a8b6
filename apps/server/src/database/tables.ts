import type { MemberLogEntry, Invite, Role, SopEvent } from '@sop/domain';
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
  readerVersion: number | null;
  createdVersion: number;
  byteCount: number;
  deletedAtMs: number | null;
  isPurged: Generated<boolean>;
  fieldsJson: string;
  fieldVersionsJson: string;
  editorIds: string[];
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
  events: EventsTable;
  media: MediaTable;
}

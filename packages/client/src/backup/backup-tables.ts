import type { Generated } from 'kysely';

import type { BackupErrorReason } from './backup-error';
import type { MediaFormat } from './format';

/** A column named `is…` holds 0 or 1. */
export interface BackupTables {
  /** One row, from the first time that backup is turned on. */
  backupState: {
    id: number;
    isEnabled: number;
    /** Triggers raise it at every write to data that a backup holds. */
    changeCount: Generated<number>;
    /** The `changeCount` that the stored backup is known to cover. */
    syncedChangeCount: number | null;
    /** The tag and size of the stored backup that this device last validated or wrote. */
    remoteTag: string | null;
    byteCount: Generated<number>;
    /** The hash of the manifest that needs no upload while the backup has `remoteTag`. */
    syncedSha256: string | null;
    /** Null unless this workspace has had a solo backup. In a team, the tag that the backup had when it was last checked. */
    soloTag: string | null;
    /** Set when another device has turned this solo workspace into a team. */
    isMovedToTeam: Generated<number>;
    lastSyncedAtMs: number | null;
    errorReason: BackupErrorReason | null;
    /** The storage has asked for no request before this time. */
    retryAtMs: number | null;
  };
  /** One row, in the read-only copy of a team's backup. */
  backupCopy: { sourceWorkspaceId: string };
  /** The hash of each SOP's entry. Triggers delete the row when the SOP changes. */
  backupEntries: { sopId: string; sha256: string };
  /** The photos and recordings that a backup of this workspace refers or has referred to. */
  backupMedia: {
    id: string;
    format: MediaFormat;
    sopId: string;
    sha256: string;
    isUploaded: Generated<number>;
    /** Set while a merged SOP refers to the file and this device lacks it. */
    isPending: Generated<number>;
  };
  /** The write history of an SOP's personal data, or of the member's name. */
  personalFields: { documentId: string; fieldsJson: string };
  purgeCoverage: { sopId: string; coverageJson: string };
}

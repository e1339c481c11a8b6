// A write loads its SOPs once, changes them in memory and saves them together, so that the number of
// statements under the workspace lock does not grow with the number of changes.
import type { FieldMap, Member, SopState, WorkflowEvent } from '@sop/domain';
import type { Selectable } from 'kysely';

import type { DatabaseTransaction } from '../database/database';
import type { Tables } from '../database/tables';

export type SopRow = Selectable<Tables['sops']>;
export type EventRow = Selectable<Tables['events']>;
export type CodeRow = Omit<Tables['sopCodes'], 'workspaceId'>;

/** An SOP with the changes that the write has made so far. */
export interface LoadedSop {
  row: SopRow;
  fields: FieldMap;
  /** `fields`, grouped by the version that wrote them. */
  draftParts: Map<number, FieldMap>;
  workflowEvents: WorkflowEvent[];
  state: SopState;
  /** The key of each submission's code, by submission id. */
  submissionCodeKeys: Map<string, string>;
  /** The events that readers have not received. Of the stored events, it has only workflow events. */
  unpublishedEventIds: Set<string>;
  /** The keys of `draftParts` that differ from the stored rows. */
  changedPartVersions: Set<number>;
  /** The codes that replace the stored ones, or null to keep those. */
  newCodeRows: CodeRow[] | null;
}

/** A write to one workspace, whose lock `transaction` holds. */
export interface WorkspaceWrite {
  transaction: DatabaseTransaction;
  workspaceId: string;
  /** The version that everything in this transaction is stored under. */
  version: number;
  timeMs: number;
  /** Null for an id that is known to have no SOP. */
  sops: Map<string, LoadedSop | null>;
  /** Null for an id that is known to have no event. */
  eventRows: Map<string, EventRow | null>;
  newEventRows: EventRow[];
  /** The stored rows of each code key that has been looked for. */
  storedCodeRows: Map<string, CodeRow[]>;
  /** The events that readers receive at `version`. */
  publishedEventIds: Set<string>;
}

export interface MemberWrite extends WorkspaceWrite {
  member: Member;
}

export function createWrite(
  target: Pick<WorkspaceWrite, 'transaction' | 'workspaceId' | 'version' | 'timeMs'>,
): WorkspaceWrite {
  return {
    ...target,
    sops: new Map(),
    eventRows: new Map(),
    newEventRows: [],
    storedCodeRows: new Map(),
    publishedEventIds: new Set(),
  };
}

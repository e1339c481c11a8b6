// A device receives an SOP whole, in one page, so one that grew without bound would stop every new device's sync.
import type { SopEvent } from '@sop/domain';

/** The length as JSON of an SOP's draft and events, from which it takes no more edits, revisions or reviews. */
export const MAX_HISTORY_LENGTH = 50_000_000;
/** A reader's records stop earlier, so that they cannot keep an SOP from being corrected. */
const MAX_HISTORY_LENGTH_FOR_RECORDS = 40_000_000;
/** A full SOP can still be taken out of Trash before its purge. */
const MAX_HISTORY_LENGTH_FOR_RESTORE = 60_000_000;

/** Returns the length of the history from which an event of `kind` is rejected. */
export function getMaxHistoryLength(kind: SopEvent['kind']): number {
  switch (kind) {
    // An SOP can always be taken out of use. None of these can be repeated before an event that is limited.
    case 'revisionSuspended':
    case 'sopArchived':
    case 'sopDeleted':
      return Infinity;
    case 'sopRestored':
      return MAX_HISTORY_LENGTH_FOR_RESTORE;
    case 'checklistRunEnded':
    case 'revisionAcknowledged':
      return MAX_HISTORY_LENGTH_FOR_RECORDS;
    default:
      return MAX_HISTORY_LENGTH;
  }
}

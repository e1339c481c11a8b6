import { getRevisionStatus } from '../workflow/revision-status';
import type { Revision, SopState } from '../workflow/sop-state';
import type { PrintedCopy } from './sop-link';

export type ScanVerdict =
  | 'current'
  | 'superseded'
  | 'suspended'
  | 'archived'
  | 'in_trash'
  | 'purged'
  /** A label of an SOP that has no approved revision. */
  | 'not_approved'
  /** The page was printed before its approval. */
  | 'draft_copy'
  /** The page is of an approved revision after the latest that this device holds. */
  | 'newer_copy'
  /** This device holds that revision number with other content. */
  | 'mismatched_copy';

export interface ScanCheck {
  verdict: ScanVerdict;
  /** The approved revision that the code stands for, if this device holds it. */
  revision: Revision | null;
}

function findPrintedRevision(state: SopState, { revisionNumber, hashPrefix }: PrintedCopy): Revision | null {
  if (hashPrefix === null) return null;
  const matches = state.revisions.filter(
    ({ number, approval }) => number === revisionNumber && approval?.contentHash.startsWith(hashPrefix),
  );
  return matches.find(({ id }) => id === state.approvedRevision?.id) ?? matches[0] ?? null;
}

function getMissingRevisionVerdict(
  { approvedRevision, archival }: SopState,
  copy: PrintedCopy | null,
): ScanVerdict {
  if (!copy) return archival ? 'archived' : 'not_approved';
  if (copy.hashPrefix === null) return 'draft_copy';
  return copy.revisionNumber > (approvedRevision?.number ?? 0) ? 'newer_copy' : 'mismatched_copy';
}

function getVerdict(state: SopState, copy: PrintedCopy | null, revision: Revision | null): ScanVerdict {
  if (state.isPurged) return 'purged';
  if (state.deletion) return 'in_trash';
  if (!revision) return getMissingRevisionVerdict(state, copy);
  const status = getRevisionStatus(state, revision);
  return status === 'superseded' || status === 'suspended' || status === 'archived' ? status : 'current';
}

/** Says whether someone may work by the printed `copy`, or with null, by the SOP that a label leads to. */
export function checkScan(state: SopState, copy: PrintedCopy | null): ScanCheck {
  const revision = copy ? findPrintedRevision(state, copy) : state.approvedRevision;
  return { verdict: getVerdict(state, copy, revision), revision };
}

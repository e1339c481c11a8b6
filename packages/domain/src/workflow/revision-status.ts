import type { Revision, SopState } from './sop-state';

/** The status of one revision, as shown on screens and printed on exports. */
export type RevisionStatus =
  'draft' | 'in_review' | 'returned' | 'approved' | 'superseded' | 'suspended' | 'archived';

export const STATUS_LABELS: Record<RevisionStatus, string> = {
  draft: 'Draft',
  in_review: 'In review',
  returned: 'Returned',
  approved: 'Approved',
  superseded: 'Superseded',
  suspended: 'Do not use',
  archived: 'Archived',
};

/** Returns the status that matters most to someone about to work by `revision`. */
export function getRevisionStatus(state: SopState, revision: Revision): RevisionStatus {
  if (revision.suspension) return 'suspended';
  if (revision.state === 'approved' && revision.id !== state.approvedRevision?.id) return 'superseded';
  // An SOP in Trash is out of use too, so its revisions must not read or print as current.
  if (state.archival || state.deletion) return 'archived';
  return revision.state === 'discarded' ? 'draft' : revision.state;
}

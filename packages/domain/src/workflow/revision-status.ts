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

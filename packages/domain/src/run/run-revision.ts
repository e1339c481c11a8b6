import { findRecordedRevision, type Revision, type SopState } from '../workflow/sop-state';
import type { ChecklistRun } from './schema';

/** Returns null while the approval that `run` refers to is missing, as it can be after a restore of the server. */
export function findRunRevision(state: SopState, run: ChecklistRun): Revision | null {
  const revision = findRecordedRevision(state, run);
  if (!revision?.approval) return null;
  return run.submissionId === undefined || run.submissionId === revision.approval.submissionId
    ? revision
    : null;
}

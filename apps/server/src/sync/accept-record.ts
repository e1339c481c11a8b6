import {
  createInheritedProgress,
  findRunRevision,
  getPreviousRunId,
  isValidContinuation,
  listProblemPhotos,
  parseContentJson,
  runEventSchema,
  validateRun,
  type ChangeRejection,
  type ProblemResolutionEvent,
  type RunEvent,
  type SopContent,
  type SopState,
} from '@sop/domain';

import { findEventRow } from './load-sops';
import { claimProblemPhotos } from './photo-claims';
import type { WorkspaceWrite } from './workspace-write';

async function findRunEvent(write: WorkspaceWrite, sopId: string, runId: string): Promise<RunEvent | null> {
  const row = await findEventRow(write, runId);
  if (row?.sopId !== sopId || row.kind !== 'checklistRunEnded') return null;
  return runEventSchema.parse(JSON.parse(row.eventJson));
}

/** The run's revision must be approved in `state`. */
export async function loadRunRevision(
  write: WorkspaceWrite,
  state: SopState,
  { run }: RunEvent,
): Promise<{ revisionNumber: number; content: SopContent }> {
  const revision = findRunRevision(state, run);
  const submissionId = revision?.approval?.submissionId;
  const contentJson = submissionId && (await findEventRow(write, submissionId))?.contentJson;
  if (!revision || !contentJson) throw new Error(`revisionId ${run.revisionId} has no stored submission`);
  return { revisionNumber: revision.number, content: parseContentJson(contentJson) };
}

/**
 * Checks a run against its revision's content and claims its photos. Returns the event to store, whose
 * handovers are those of the stored earlier runs, so that the server says who did the earlier steps.
 */
export async function prepareRunEvent(
  write: WorkspaceWrite,
  state: SopState,
  event: RunEvent,
): Promise<RunEvent | ChangeRejection> {
  const { sopId, run } = event;
  if (!findRunRevision(state, run)) return 'target_not_current';
  const { content } = await loadRunRevision(write, state, event);
  if (validateRun(run, content)) return 'change_invalid';

  const previousRunId = getPreviousRunId(run);
  const previousEvent = previousRunId === null ? null : await findRunEvent(write, sopId, previousRunId);
  if (previousRunId !== null && !previousEvent) return 'target_not_current';
  if (previousEvent && !isValidContinuation(run, content, previousEvent)) return 'change_invalid';
  if (!(await claimProblemPhotos(write, sopId, listProblemPhotos(run)))) return 'change_invalid';
  const handovers = previousEvent ? createInheritedProgress(previousEvent, content).handovers : [];
  return { ...event, run: { ...run, handovers } };
}

export async function isProblemStored(
  write: WorkspaceWrite,
  { sopId, runId, problemId }: ProblemResolutionEvent,
): Promise<boolean> {
  const runEvent = await findRunEvent(write, sopId, runId);
  return runEvent?.run.problems.some(({ id }) => id === problemId) ?? false;
}

import {
  canRunRevision,
  createChecklistRun,
  createInheritedProgress,
  nameSchema,
  type ChecklistRun,
} from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError } from '../client-error';
import { loadSopState } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';
import { findUnfinishedRun, getRunRecord } from './run-queries';

async function insertRun(
  client: Client,
  sopId: string,
  values: Pick<ChecklistRun, 'revisionId'> & Partial<ChecklistRun>,
  signerName: string | null,
): Promise<void> {
  const { member } = await getWorkspace(client);
  if (member.isReadOnly) throw new ClientError('role_missing', `memberId ${member.id} is read-only`);
  if ((signerName ?? member.displayName) === '')
    throw new ClientError('name_missing', `memberId ${member.id} has no displayName`);
  const run = createChecklistRun({
    ...values,
    id: client.generateId(),
    startedAtMs: client.clock.getTime().timeMs,
  });
  await client.database
    .replaceInto('unfinishedRuns')
    .values({ id: run.id, sopId, signerName, runJson: JSON.stringify(run) })
    .execute();
}

/** Starts a run of the approved revision. If the SOP has an unfinished run, that one stays. */
export function startRun(client: Client, sopId: string): Promise<void> {
  return runTransaction(client, async (transaction) => {
    if (await findUnfinishedRun(transaction, sopId)) return;
    const state = await loadSopState(transaction, sopId);
    const revisionId = state.approvedRevision?.id;
    if (!revisionId || !canRunRevision(state, revisionId)) {
      throw new ClientError('revision_not_runnable', `sopId ${sopId} has no approved revision in use`);
    }
    await insertRun(
      transaction,
      sopId,
      { revisionId, submissionId: state.approvedRevision?.approval?.submissionId },
      null,
    );
  });
}

/**
 * Starts a run that continues the handed-over `runId`, on the same revision even if that is no longer in use.
 * `signerName` names the next person on a solo phone, and has no effect in a team.
 */
export function continueRun(client: Client, runId: string, signerName?: string): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const { sopId, event, content } = await getRunRecord(transaction, runId);
    if (event.run.outcome !== 'handed_over')
      throw new ClientError('target_not_current', `runId ${runId} has the outcome ${event.run.outcome}`);
    if (await findUnfinishedRun(transaction, sopId))
      throw new ClientError('run_unfinished', `sopId ${sopId} already has an unfinished run`);
    await insertRun(
      transaction,
      sopId,
      {
        revisionId: event.run.revisionId,
        submissionId: event.run.submissionId,
        ...createInheritedProgress(event, content),
      },
      signerName === undefined ? null : nameSchema.parse(signerName),
    );
  });
}

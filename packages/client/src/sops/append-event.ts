import { isWorkflowEvent, validateEvent, type EventPayload, type SopEvent, type SopState } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError } from '../client-error';
import { updateLibraryProjection } from '../library/library-projection';
import { updateReviewProjection } from '../reviews/review-projection';
import { updateRunProjection } from '../runs/run-projection';
import { getWorkspace } from '../workspace/workspace';
import { loadDraft, loadSopState } from './stored-sop';

async function computeEventTimestamp(client: Client, sopId: string, timeMs: number): Promise<number> {
  const { latestMs } = await client.database
    .selectFrom('events')
    .select(({ fn }) => fn.max<number | null>('timestampMs').as('latestMs'))
    .where('sopId', '=', sopId)
    .executeTakeFirstOrThrow();
  return Math.max(timeMs, (latestMs ?? 0) + 1);
}

async function insertEvent({ database }: Client, event: SopEvent): Promise<void> {
  const { id, sopId, kind, timestampMs } = event;
  // JSON.stringify omits an undefined property; submission_contents holds the content.
  const eventJson = JSON.stringify({ ...event, contentJson: undefined });
  await database
    .insertInto('events')
    .values({ id, sopId, kind, timestampMs, isWorkflow: Number(isWorkflowEvent(event)), eventJson })
    .execute();
  if (event.kind === 'reviewSubmitted') {
    await database
      .insertInto('submissionContents')
      .values({ submissionId: id, sopId, contentJson: event.contentJson })
      .execute();
  }
}

/**
 * Signs the event that `createPayload` returns as this device's member, validates it against the SOP's
 * state, and stores it with its projections, all in one transaction.
 */
export function appendEvent(
  client: Client,
  sopId: string,
  createPayload: (state: SopState) => EventPayload,
): Promise<SopEvent> {
  return runTransaction(client, async (transaction) => {
    const { member, mode } = await getWorkspace(transaction);
    const state = await loadSopState(transaction, sopId);
    const time = transaction.clock.getTime();
    const event: SopEvent = {
      ...createPayload(state),
      id: transaction.generateId(),
      sopId,
      actor: { memberId: member.id, name: member.displayName },
      time,
      timestampMs: await computeEventTimestamp(transaction, sopId, time.timeMs),
    };
    const rejection = validateEvent(state, event, { ...member, workspaceMode: mode });
    if (rejection)
      throw new ClientError(rejection, `event ${event.kind} on sopId ${sopId} was rejected: ${rejection}`);

    await insertEvent(transaction, event);
    if (event.kind === 'checklistRunEnded') await updateRunProjection(transaction, state, event);
    if (isWorkflowEvent(event)) {
      const updatedState = await loadSopState(transaction, sopId);
      await updateLibraryProjection(transaction, sopId, updatedState, await loadDraft(transaction, sopId));
      await updateReviewProjection(transaction, updatedState, event);
    }
    return event;
  });
}

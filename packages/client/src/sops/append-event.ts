import { isWorkflowEvent, validateEvent, type EventPayload, type SopEvent, type SopState } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError } from '../client-error';
import { updateLibraryProjection } from '../library/library-projection';
import { updateReviewProjection } from '../reviews/review-projection';
import { enqueueChange } from '../sync/outbox';
import { getWorkspace } from '../workspace/workspace';
import { replaceSopWithTombstone } from './erase-sop';
import { storeEvents } from './event-store';
import { updateRecordProjections } from './record-projections';
import { loadDraft, loadSopState } from './stored-sop';

async function computeEventTimestamp(client: Client, sopId: string, timeMs: number): Promise<number> {
  const { latestMs } = await client.database
    .selectFrom('events')
    .select(({ fn }) => fn.max<number | null>('timestampMs').as('latestMs'))
    .where('sopId', '=', sopId)
    .executeTakeFirstOrThrow();
  return Math.max(timeMs, (latestMs ?? 0) + 1);
}

/**
 * Signs the event that `createPayload` returns as this device's member, validates it against the SOP's
 * state, and stores it with its projections and, in a team, its outbox row, all in one transaction.
 * `signerName` replaces the member's name, for another person at a solo device.
 */
export function appendEvent(
  client: Client,
  sopId: string,
  createPayload: (state: SopState) => EventPayload,
  { signerName }: { signerName?: string } = {},
): Promise<SopEvent> {
  return runTransaction(client, async (transaction) => {
    const { member, mode } = await getWorkspace(transaction);
    const state = await loadSopState(transaction, sopId);
    const time = transaction.clock.getTime();
    const payload = createPayload(state);
    const event: SopEvent = {
      ...payload,
      id: payload.kind === 'checklistRunEnded' ? payload.run.id : transaction.generateId(),
      sopId,
      actor: { memberId: member.id, name: signerName ?? member.displayName },
      time,
      timestampMs: await computeEventTimestamp(transaction, sopId, time.timeMs),
    };
    const rejection = validateEvent(state, event, { ...member, workspaceMode: mode });
    if (rejection)
      throw new ClientError(rejection, `event ${event.kind} on sopId ${sopId} was rejected: ${rejection}`);
    if (event.kind === 'sopPurged') {
      await replaceSopWithTombstone(transaction, event);
      return event;
    }

    await storeEvents(transaction, [event], { isUnsynced: mode === 'team' });
    if (mode === 'team') await enqueueChange(transaction, { id: event.id, kind: 'event', event });
    await updateRecordProjections(transaction, state, [event]);
    if (isWorkflowEvent(event)) {
      const sop = {
        sopId,
        state: await loadSopState(transaction, sopId),
        draft: await loadDraft(transaction, sopId),
      };
      await updateLibraryProjection(transaction, [sop], member);
      await updateReviewProjection(transaction, [sop]);
    }
    return event;
  });
}

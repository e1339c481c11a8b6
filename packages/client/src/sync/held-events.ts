// After a restore of the server, a member's suspension or record can return before another member's event
// that it refers to, and the server would reject it. It is held under Recovered until that event is back.
import { compareEvents, findRevision, getPreviousRunId, type SopEvent, type SopState } from '@sop/domain';

import type { Client } from '../client';
import { storeEvents } from '../sops/event-store';
import { enqueueChange, parseChangeRow } from './outbox';

interface Prerequisites {
  /** A revision that must be approved. */
  revisionId?: string;
  /** An event that must exist. */
  eventId?: string | null;
}

function getPrerequisites(event: SopEvent): Prerequisites {
  switch (event.kind) {
    case 'revisionSuspended':
    case 'revisionAcknowledged':
    case 'periodicReviewRecorded':
      return { revisionId: event.revisionId };
    case 'checklistRunEnded':
      return { revisionId: event.run.revisionId, eventId: getPreviousRunId(event.run) };
    case 'problemResolved':
      return { eventId: event.runId };
    case 'revisionReinstated':
      return { eventId: event.suspensionId };
    default:
      return {};
  }
}

/** Returns those of `ownEvents`, which are in their order, that need one of `otherEvents` or a held event. */
export function selectHeldEvents(
  state: SopState,
  ownEvents: SopEvent[],
  otherEvents: SopEvent[],
): SopEvent[] {
  const awaitedIds = new Set(otherEvents.map(({ id }) => id));
  const heldEvents: SopEvent[] = [];
  for (const event of ownEvents) {
    const { revisionId = null, eventId } = getPrerequisites(event);
    const approvalId = findRevision(state, revisionId)?.approval?.id;
    if (![approvalId, eventId].some((id) => id && awaitedIds.has(id))) continue;
    heldEvents.push(event);
    awaitedIds.add(event.id);
  }
  return heldEvents;
}

async function hasPrerequisites({ database }: Client, state: SopState, event: SopEvent): Promise<boolean> {
  const { revisionId, eventId } = getPrerequisites(event);
  if (revisionId && findRevision(state, revisionId)?.state !== 'approved') return false;
  if (!eventId) return true;
  const row = await database.selectFrom('events').select('id').where('id', '=', eventId).executeTakeFirst();
  return row !== undefined;
}

/** Queues again the held events of `sopId` whose prerequisites are back, and returns them. */
export async function releaseHeldEvents(client: Client, sopId: string, state: SopState): Promise<SopEvent[]> {
  const rows = await client.database
    .selectFrom('recoveredChanges')
    .select('changeJson')
    .where('sopId', '=', sopId)
    .where('reason', '=', 'server_restored')
    .where('isOwn', '=', 1)
    .execute();
  const heldEvents = rows
    .map(parseChangeRow)
    .flatMap((change) => (change.kind === 'event' ? [{ ...change.event, receivedAtMs: undefined }] : []))
    .sort(compareEvents);

  const releasedEvents: SopEvent[] = [];
  for (const event of heldEvents) {
    if (!(await hasPrerequisites(client, state, event))) continue;
    await client.database.deleteFrom('recoveredChanges').where('id', '=', event.id).execute();
    await storeEvents(client, [event], { isUnsynced: true });
    await enqueueChange(client, { id: event.id, kind: 'event', event });
    releasedEvents.push(event);
  }
  return releasedEvents;
}

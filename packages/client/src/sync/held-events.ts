// After a restore of the server, a member's suspension or record can return before the approval that it
// refers to, and the server would reject it. It is held under Recovered until that approval is back.
import { compareEvents, findRevision, type SopEvent, type SopState } from '@sop/domain';

import type { Client } from '../client';
import { storeEvents } from '../sops/event-store';
import { enqueueChange, parseChangeRow } from './outbox';

/** Returns the id of the approved revision that `event` is about, or null. `events` holds a reinstatement's suspension. */
function findApprovedRevisionId(event: SopEvent, events: SopEvent[]): string | null {
  switch (event.kind) {
    case 'revisionSuspended':
    case 'revisionAcknowledged':
    case 'periodicReviewRecorded':
      return event.revisionId;
    case 'checklistRunEnded':
      return event.run.revisionId;
    case 'revisionReinstated': {
      const suspension = events.find(({ id }) => id === event.suspensionId);
      return suspension ? findApprovedRevisionId(suspension, events) : null;
    }
    default:
      return null;
  }
}

/** Returns those of `ownEvents` whose revision, in `state`, was approved by one of `otherEvents`. */
export function selectHeldEvents(
  state: SopState,
  ownEvents: SopEvent[],
  otherEvents: SopEvent[],
): SopEvent[] {
  const otherIds = new Set(otherEvents.map(({ id }) => id));
  return ownEvents.filter((event) => {
    const approval = findRevision(state, findApprovedRevisionId(event, ownEvents))?.approval;
    return approval && otherIds.has(approval.id);
  });
}

/** Queues again the held events of `sopId` whose revision is approved in `state`, and returns them. */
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
    .flatMap((change) => (change.kind === 'event' ? [change.event] : []));
  const events = heldEvents
    .filter((event) => findRevision(state, findApprovedRevisionId(event, heldEvents))?.state === 'approved')
    .map((event) => ({ ...event, receivedAtMs: undefined }))
    .sort(compareEvents);

  await storeEvents(client, events, { isUnsynced: true });
  for (const event of events) {
    await client.database.deleteFrom('recoveredChanges').where('id', '=', event.id).execute();
    await enqueueChange(client, { id: event.id, kind: 'event', event });
  }
  return events;
}

import {
  computeContentHash,
  deriveSopState,
  isWorkflowEvent,
  type ConflictEvent,
  type FieldConflict,
  type SopEvent,
} from '@sop/domain';

import type { Client } from '../client';
import { loadEvents, storeEvents } from '../sops/event-store';
import { getWorkspace, type Workspace } from '../workspace/workspace';

/** Every device derives the same id from a losing value, so a repeated merge logs nothing new. */
export function computeConflictId(sopId: string, { path, losingField }: FieldConflict): string {
  const { deviceId, timestampMs, value } = losingField;
  return computeContentHash(JSON.stringify([sopId, path, deviceId, timestampMs, value]));
}

/** Returns an event for each of `conflicts` that `events`, the SOP's history, has not logged yet. */
export function createConflictEvents(
  { clock }: Client,
  { member }: Workspace,
  { sopId, events }: { sopId: string; events: SopEvent[] },
  conflicts: FieldConflict[],
): ConflictEvent[] {
  if (conflicts.length === 0) return [];
  const { openRevision, approvedRevision } = deriveSopState(events.filter(isWorkflowEvent));
  const timestampMs = events.reduce((latestMs, event) => Math.max(latestMs, event.timestampMs), 0) + 1;
  const conflictsById = new Map(conflicts.map((conflict) => [computeConflictId(sopId, conflict), conflict]));
  for (const { id } of events) conflictsById.delete(id);
  return [...conflictsById].map(([id, { path, losingField, cause }]) => ({
    id,
    sopId,
    actor: { memberId: member.id, name: member.displayName },
    time: clock.getTime(),
    timestampMs,
    kind: 'conflictLogged',
    revisionId: (openRevision ?? approvedRevision)?.id ?? sopId,
    fieldPath: path,
    losingValue: losingField.value,
    cause,
  }));
}

/** Keeps the merged values that a save in a solo workspace replaced unseen. In a team, the server does. */
export async function logSoloConflicts(
  client: Client,
  sopId: string,
  conflicts: FieldConflict[],
): Promise<void> {
  if (conflicts.length === 0) return;
  const history = { sopId, events: await loadEvents(client, sopId) };
  const events = createConflictEvents(client, await getWorkspace(client), history, conflicts);
  await storeEvents(client, events, { isUnsynced: false });
}

import {
  compareEvents,
  isJsonEqual,
  isWorkflowEvent,
  listFieldConflicts,
  mergeDraftFields,
  selectWinningFields,
  type FieldMap,
  type SopEvent,
  type WorkflowEventOf,
} from '@sop/domain';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { updateLibraryProjection } from '../library/library-projection';
import { updateReviewProjection } from '../reviews/review-projection';
import { replaceSopWithTombstone } from '../sops/erase-sop';
import { storeEvents } from '../sops/event-store';
import { updateRecordProjections } from '../sops/record-projections';
import { createStoredDraft, loadSopStates, storeDrafts } from '../sops/stored-sop';
import { computeEditTimeMs } from '../sync/apply-sops';
import { recordLatestWrite } from '../sync/latest-writes';
import type { Workspace } from '../workspace/workspace';
import { assertIntact } from './backup-error';
import { createConflictEvents } from './conflict-events';
import { computeCoverage, recoverUncoveredWork, storePurgeCoverage } from './coverage';
import type { BackupSop } from './format';
import { loadLocalSops } from './local-sops';
import { registerPendingPhotos } from './media-files';
import { mergePersonalFields } from './merge-personal-fields';

/** One merge, inside one transaction. */
export interface MergeContext {
  client: Client;
  workspace: Workspace;
  /** Receives the files to delete after the commit. */
  obsoletePaths: string[];
}

interface SopUpdate {
  sopId: string;
  fields: FieldMap;
  /** The whole history. */
  events: SopEvent[];
  /** Those of `events` that are new on this device, or replace the stored one. */
  changedEvents: SopEvent[];
}

/** Stores `updates` and rewrites their projections. */
export async function writeSopUpdates(
  { client, workspace }: MergeContext,
  updates: SopUpdate[],
): Promise<void> {
  await storeEvents(
    client,
    updates.flatMap((update) => update.changedEvents),
    { isUnsynced: false },
  );
  const getState = await loadSopStates(
    client,
    updates.map(({ sopId }) => sopId),
  );
  const { timeMs } = client.clock.getTime();
  const sops = updates
    .filter(({ sopId }) => !getState(sopId).isPurged)
    .map(({ sopId, fields }) => ({
      sopId,
      state: getState(sopId),
      draft: createStoredDraft(fields, computeEditTimeMs(fields, timeMs)),
    }));
  await storeDrafts(client, sops);
  await updateLibraryProjection(client, sops, workspace.member);
  await updateReviewProjection(client, sops);
  for (const { sopId, events, changedEvents } of updates) {
    // An approval from another device can change the revision that an earlier record belongs to.
    const hasApproval = changedEvents.some((event) => event.kind === 'reviewApproved');
    await updateRecordProjections(client, getState(sopId), hasApproval ? events : changedEvents);
  }
}

function findTombstone(sop: BackupSop): WorkflowEventOf<'sopPurged'> | undefined {
  return sop.events.find((event) => event.kind === 'sopPurged');
}

/** Returns false, and does nothing, when neither of `sides` is purged. */
async function mergePurge(client: Client, sides: BackupSop[]): Promise<boolean> {
  const [tombstone] = sides.flatMap((sop) => findTombstone(sop) ?? []).sort(compareEvents);
  if (!tombstone) return false;
  const coverage = computeCoverage(sides.filter(findTombstone));
  for (const sop of sides) await recoverUncoveredWork(client, sop, coverage, 'sop_purged');
  await replaceSopWithTombstone(client, tombstone);
  await storePurgeCoverage(client, tombstone.sopId, coverage);
  return true;
}

/**
 * Two devices can create a record with one id: both log the same conflict. The lesser JSON wins on each.
 * A workflow event never changes.
 */
function selectChangedEvents(localEvents: SopEvent[], incomingEvents: SopEvent[]): SopEvent[] {
  const localEventsById = new Map(localEvents.map((event) => [event.id, event]));
  return incomingEvents.filter((event) => {
    const localEvent = localEventsById.get(event.id);
    if (!localEvent) return true;
    if (isJsonEqual(localEvent, event)) return false;
    assertIntact(
      event.kind === localEvent.kind && !isWorkflowEvent(event),
      `event ${event.id} differs from the stored one`,
    );
    return JSON.stringify(event) < JSON.stringify(localEvent);
  });
}

/** Returns null when `incoming` adds nothing. */
function mergeHistory(
  { client, workspace }: MergeContext,
  local: BackupSop | undefined,
  incoming: BackupSop,
): SopUpdate | null {
  if (!local) return { ...incoming, changedEvents: incoming.events };
  const { sopId } = incoming;
  const incomingEvents = selectChangedEvents(local.events, incoming.events);
  const events = [
    ...new Map([...local.events, ...incomingEvents].map((event) => [event.id, event])).values(),
  ];
  const conflicts = listFieldConflicts(local.fields, incoming.fields);
  const conflictEvents = createConflictEvents(client, workspace, { sopId, events }, conflicts);
  const changedEvents = [...incomingEvents, ...conflictEvents];
  if (changedEvents.length + Object.keys(selectWinningFields(local.fields, incoming.fields)).length === 0)
    return null;
  return {
    sopId,
    fields: mergeDraftFields(local.fields, incoming.fields),
    events: [...events, ...conflictEvents],
    changedEvents,
  };
}

/** Storing an event replaces the one with its id, so an id of another SOP would erase that SOP's event. */
function assertEventIdsFree({ database }: Client, events: SopEvent[]): Promise<void> {
  const sopIdsByEventId = new Map(events.map(({ id, sopId }) => [id, sopId]));
  assertIntact(sopIdsByEventId.size === events.length, 'two SOPs have an event with the same id');
  return writeInChunks([...sopIdsByEventId.keys()], async (ids) => {
    for (const row of await database
      .selectFrom('events')
      .select(['id', 'sopId'])
      .where('id', 'in', ids)
      .execute())
      assertIntact(
        sopIdsByEventId.get(row.id) === row.sopId,
        `event ${row.id} belongs to sopId ${row.sopId}`,
      );
  });
}

/** Records this device's latest write among `fields`, which the merge may replace. */
export async function recordOwnWrites(
  { client, workspace }: MergeContext,
  sopId: string | null,
  fields: FieldMap,
): Promise<void> {
  const ownEntries = Object.entries(fields).filter(([, field]) => field.deviceId === workspace.deviceId);
  if (ownEntries.length > 0) await recordLatestWrite(client, sopId, Object.fromEntries(ownEntries));
}

/** Merges one batch of validated SOPs. The result does not depend on the order or repetition of merges. */
export async function mergeSops(context: MergeContext, incomingSops: BackupSop[]): Promise<void> {
  const { client, workspace } = context;
  await assertEventIdsFree(
    client,
    incomingSops.flatMap((sop) => sop.events),
  );
  const localSops = await loadLocalSops(
    client,
    workspace,
    incomingSops.map(({ sopId }) => sopId),
  );
  const updates: SopUpdate[] = [];
  for (const incoming of incomingSops) {
    const local = localSops.get(incoming.sopId);
    if (await mergePurge(client, local ? [local, incoming] : [incoming])) continue;
    await mergePersonalFields(context, local, incoming);
    const update = mergeHistory(context, local, incoming);
    if (!update) continue;
    await recordOwnWrites(context, incoming.sopId, local?.fields ?? {});
    updates.push(update);
  }
  await writeSopUpdates(context, updates);
  await registerPendingPhotos(
    client,
    updates.map((update) => ({ ...update, events: update.changedEvents })),
  );
}

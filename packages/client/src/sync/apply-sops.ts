import {
  hasPermission,
  isSameWrite,
  isWorkflowEvent,
  listPhotos,
  mergeDraftFields,
  parseStoredFields,
  type FieldMap,
  type SopChanges,
  type SopEvent,
} from '@sop/domain';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { updateLibraryProjection } from '../library/library-projection';
import { registerRemotePhotos, requeueUploads } from '../media/transfer-queue';
import { updateReviewProjection } from '../reviews/review-projection';
import { eraseSop, hideSop, replaceSopWithTombstone } from '../sops/erase-sop';
import { storeEvents } from '../sops/event-store';
import { updateRecordProjections } from '../sops/record-projections';
import {
  createStoredDraft,
  loadSopState,
  loadSopStates,
  storeDrafts,
  type StoredSop,
} from '../sops/stored-sop';
import { releaseHeldEvents } from './held-events';
import { deleteOutboxChanges, keepSopTitle, listOutboxChanges } from './outbox';
import { reconcileSop, type ReconcileContext } from './reconcile';
import { deleteReturnedChanges, storeRecoveredChanges } from './recovered-store';

/** Handles the purged SOPs among `sops`, and returns the others. */
async function applyTombstones(client: Client, sops: SopChanges[]): Promise<SopChanges[]> {
  const liveSops: SopChanges[] = [];
  for (const sop of sops) {
    const tombstone = sop.events.find((event) => event.kind === 'sopPurged');
    if (!tombstone) {
      liveSops.push(sop);
      continue;
    }
    await storeRecoveredChanges(client, await listOutboxChanges(client, sop.sopId), {
      reason: 'sop_purged',
      isOwn: true,
    });
    await client.database.deleteFrom('outbox').where('sopId', '=', sop.sopId).execute();
    await replaceSopWithTombstone(client, tombstone);
  }
  return liveSops;
}

export async function loadFieldMaps({ database }: Client, sopIds: string[]): Promise<Map<string, FieldMap>> {
  const rows = await database
    .selectFrom('drafts')
    .select(['sopId', 'fieldsJson'])
    .where('sopId', 'in', sopIds)
    .execute();
  return new Map(rows.map((row) => [row.sopId, parseStoredFields(row.fieldsJson)]));
}

/** Returns true when `sop` holds nothing but fields that this device has, as the answer to its own edit does. */
function isEcho({ fields, events, missingMediaIds }: SopChanges, localFields?: FieldMap): boolean {
  if (!localFields || events.length > 0 || missingMediaIds) return false;
  const entries = Object.entries(fields);
  return entries.length > 0 && entries.every(([path, field]) => isSameWrite(localFields[path], field));
}

/** A device with a wrong clock must not keep its SOP at the top of the Library. */
export function computeEditTimeMs(fields: FieldMap, timeMs: number): number {
  return Math.min(
    timeMs,
    Object.values(fields).reduce((latestMs, field) => Math.max(latestMs, field.timestampMs), 0),
  );
}

/** The data of an SOP with queued changes stays until they are answered, because the SOP may come back first. */
async function removeInvisibleSop(client: Client, sop: StoredSop): Promise<void> {
  if (sop.state.isPurged) return;
  if ((await listOutboxChanges(client, sop.sopId)).length === 0) return eraseSop(client, sop.sopId);
  await keepSopTitle(client, sop.sopId);
  await hideSop(client, sop.sopId);
  await storeDrafts(client, [sop]);
}

async function writeSops(
  { client, workspace: { member } }: ReconcileContext,
  sops: StoredSop[],
): Promise<void> {
  const isVisible = ({ state }: StoredSop): boolean =>
    state.approvedRevision !== null || (state.openRevision !== null && hasPermission(member, 'readDrafts'));
  const visibleSops = sops.filter(isVisible);
  for (const sop of sops.filter((other) => !isVisible(other))) await removeInvisibleSop(client, sop);
  await storeDrafts(client, visibleSops);
  await updateLibraryProjection(client, visibleSops, member);
  await updateReviewProjection(client, visibleSops);
  await registerRemotePhotos(
    client,
    visibleSops.map(({ sopId, draft }) => ({ sopId, photos: listPhotos(draft.content) })),
  );
}

/** Takes off Recovered what has returned since a restore. Returns the held events that are queued again, by SOP id. */
async function settleRestoredChanges(
  client: Client,
  sops: SopChanges[],
  fieldMaps: Map<string, FieldMap>,
): Promise<Map<string, SopEvent[]>> {
  const recoveredRows = await client.database
    .selectFrom('recoveredChanges')
    .select('sopId')
    .distinct()
    .where('reason', '=', 'server_restored')
    .execute();
  const recoveredIds = new Set(recoveredRows.map((row) => row.sopId));
  const releasedEvents = new Map<string, SopEvent[]>();
  for (const { sopId, events } of sops.filter((sop) => recoveredIds.has(sop.sopId))) {
    await deleteReturnedChanges(client, sopId, fieldMaps.get(sopId) ?? {}, events);
    releasedEvents.set(sopId, await releaseHeldEvents(client, sopId, await loadSopState(client, sopId)));
  }
  return releasedEvents;
}

/** Merges what the server sent for `allSops`, at most a page, and rewrites their projections. */
export async function applySopChanges(context: ReconcileContext, allSops: SopChanges[]): Promise<void> {
  const { client } = context;
  const { database } = client;
  const allSopIds = allSops.map((sop) => sop.sopId);
  const unreconciledRows = await database
    .deleteFrom('unreconciledSops')
    .where('sopId', 'in', allSopIds)
    .returning('sopId')
    .execute();
  const unreconciledIds = new Set(unreconciledRows.map((row) => row.sopId));
  const liveSops = await applyTombstones(client, allSops);
  const localFieldMaps = await loadFieldMaps(client, allSopIds);
  const sops = liveSops.filter(
    (sop) => unreconciledIds.has(sop.sopId) || !isEcho(sop, localFieldMaps.get(sop.sopId)),
  );
  if (sops.length === 0) return;
  const sopIds = sops.map((sop) => sop.sopId);

  const fieldMaps = new Map<string, FieldMap>();
  for (const sop of sops) {
    const localFields = localFieldMaps.get(sop.sopId);
    if (!localFields) fieldMaps.set(sop.sopId, sop.fields);
    else if (unreconciledIds.has(sop.sopId)) fieldMaps.set(sop.sopId, await reconcileSop(context, sop));
    else fieldMaps.set(sop.sopId, mergeDraftFields(localFields, sop.fields));
  }

  const events = sops.flatMap((sop) => sop.events);
  await storeEvents(client, events, { isUnsynced: false });
  // An event can arrive while it is still queued, when the answer to its push was lost.
  await writeInChunks(events, (chunk) =>
    deleteOutboxChanges(
      client,
      chunk.map(({ id }) => id),
    ),
  );

  const releasedEvents = await settleRestoredChanges(client, sops, fieldMaps);

  const getState = await loadSopStates(client, sopIds);
  const { timeMs } = client.clock.getTime();
  const storedSops = [...fieldMaps].map(([sopId, fields]) => ({
    sopId,
    state: getState(sopId),
    draft: createStoredDraft(fields, computeEditTimeMs(fields, timeMs)),
  }));
  await writeSops(context, storedSops);
  // An upload moves no cursor, so a restore can take it back unnoticed.
  await requeueUploads(
    client,
    sops.flatMap((sop) => sop.missingMediaIds ?? []),
  );

  for (const { sopId, events: receivedEvents } of sops) {
    const records = [...receivedEvents, ...(releasedEvents.get(sopId) ?? [])].filter(
      (event) => !isWorkflowEvent(event),
    );
    if (records.length > 0) await updateRecordProjections(client, getState(sopId), records);
  }
}

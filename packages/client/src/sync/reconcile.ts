import {
  hasPermission,
  isFieldCovering,
  isJsonEqual,
  isSameWrite,
  isVisibleToReader,
  mergeDraftFields,
  selectWinningFields,
  SERVER_DEVICE_ID,
  type Change,
  type FieldMap,
  type SopChanges,
  type SopEvent,
} from '@sop/domain';

import type { Client } from '../client';
import { deleteEvents, loadEvents, storeEvents } from '../sops/event-store';
import { loadDraft, loadSopState } from '../sops/stored-sop';
import type { Workspace } from '../workspace/workspace';
import { selectHeldEvents } from './held-events';
import { createFieldChanges, enqueueChange, listOutboxChanges } from './outbox';
import { listOwnRecoveredChanges, storeRecoveredChanges } from './recovered-store';

export interface ReconcileContext {
  client: Client;
  workspace: Workspace;
  /** True when the server said that its database was restored. */
  isRestoring: boolean;
}

interface LostFields {
  own: FieldMap;
  others: FieldMap;
}

function listChangedFields(changes: Change[]): FieldMap[] {
  return changes.flatMap((change) => (change.kind === 'event' ? [] : [change.fields]));
}

/** Returns the fields that this device holds and that are not on the server, on their way to it, or rejected by it. */
async function findLostFields(
  { client, workspace, isRestoring }: ReconcileContext,
  sopId: string | null,
  localFields: FieldMap,
  server: Pick<SopChanges, 'fields' | 'events'>,
): Promise<LostFields> {
  const keptFields = listChangedFields([
    ...(await listOutboxChanges(client, sopId)),
    ...(await listOwnRecoveredChanges(client, sopId)),
  ]);
  const conflicts = server.events.filter((event) => event.kind === 'conflictLogged');
  const newerFields = selectWinningFields(server.fields, localFields);
  const lostFields: LostFields = { own: {}, others: {} };
  for (const [path, field] of Object.entries(localFields)) {
    const isKept =
      isFieldCovering(server.fields[path], field) ||
      keptFields.some((fields) => isSameWrite(fields[path], field)) ||
      (!newerFields[path] &&
        conflicts.some(
          ({ fieldPath, losingValue }) => fieldPath === path && isJsonEqual(losingValue, field.value),
        ));
    if (isKept) continue;
    // No other device would send a code that the server assigned.
    if (field.deviceId === workspace.deviceId || field.deviceId === SERVER_DEVICE_ID)
      lostFields.own[path] = field;
    // Without a restore, the server has replaced an older value by a merge, and logged any conflict.
    else if (isRestoring || newerFields[path]) lostFields.others[path] = field;
  }
  return lostFields;
}

function createEventChange(event: SopEvent): Change {
  return { id: event.id, kind: 'event', event };
}

/** The lost changes are older than the queued ones, so they go first. */
async function requeueChanges(client: Client, lostChanges: Change[], queuedChanges: Change[]): Promise<void> {
  if (lostChanges.length === 0) return;
  for (const { id } of queuedChanges)
    await client.database.deleteFrom('outbox').where('id', '=', id).execute();
  for (const change of [...lostChanges, ...queuedChanges]) await enqueueChange(client, change);
}

/** Returns the server's settings with this device's unsent changes on top. */
export async function reconcileSettings(
  context: ReconcileContext,
  serverFields: FieldMap,
): Promise<FieldMap> {
  const { client, workspace } = context;
  const queuedChanges = await listOutboxChanges(client, null);
  const lostFields = await findLostFields(context, null, workspace.fields, {
    fields: serverFields,
    events: [],
  });
  await requeueChanges(client, createFieldChanges(client, null, lostFields.own), queuedChanges);
  await storeRecoveredChanges(client, createFieldChanges(client, null, lostFields.others), {
    reason: 'server_restored',
    isOwn: false,
  });
  return [lostFields.own, ...listChangedFields(queuedChanges)].reduce(mergeDraftFields, serverFields);
}

/**
 * Compares an SOP on this device with the whole of it on the server. What the server lacks is queued again
 * if it is this member's, and otherwise kept under Recovered. Returns the draft's new fields.
 */
export async function reconcileSop(context: ReconcileContext, serverSop: SopChanges): Promise<FieldMap> {
  const { client, workspace, isRestoring } = context;
  const { sopId } = serverSop;
  const { member } = workspace;
  const queuedChanges = await listOutboxChanges(client, sopId);
  const presentIds = new Set([...serverSop.events, ...queuedChanges].map(({ id }) => id));
  const absentEvents = (await loadEvents(client, sopId)).filter(({ id }) => !presentIds.has(id));
  const lostFields = await findLostFields(context, sopId, (await loadDraft(client, sopId)).fields, serverSop);

  // A reader is not sent drafts, so their absence means a loss only after a restore, and only their own are kept.
  const canReadDrafts = hasPermission(member, 'readDrafts');
  const keepsOwnDrafts = canReadDrafts || isRestoring;
  const state = await loadSopState(client, sopId);
  const isOwn = (event: SopEvent): boolean =>
    event.actor.memberId === member.id && event.kind !== 'conflictLogged';
  const lostEvents = absentEvents.filter(
    (event) => isOwn(event) && (keepsOwnDrafts || isVisibleToReader(state, event)),
  );
  const otherEvents = absentEvents.filter(
    (event) => !isOwn(event) && (canReadDrafts || isVisibleToReader(state, event)),
  );
  const heldEvents = selectHeldEvents(state, lostEvents, otherEvents);
  const ownEvents = lostEvents.filter((event) => !heldEvents.includes(event));
  const ownFields = keepsOwnDrafts ? lostFields.own : {};

  const creations = ownEvents.filter((event) => event.kind === 'sopCreated');
  const laterEvents = ownEvents.filter((event) => event.kind !== 'sopCreated');
  await requeueChanges(
    client,
    [
      ...creations.map(createEventChange),
      ...createFieldChanges(client, sopId, ownFields),
      ...laterEvents.map(createEventChange),
    ],
    queuedChanges,
  );
  await storeRecoveredChanges(
    client,
    [
      ...createFieldChanges(client, sopId, canReadDrafts ? lostFields.others : {}),
      ...otherEvents.map(createEventChange),
    ],
    { reason: 'server_restored', isOwn: false },
  );
  await storeRecoveredChanges(client, heldEvents.map(createEventChange), {
    reason: 'server_restored',
    isOwn: true,
  });

  await deleteEvents(
    client,
    absentEvents.filter((event) => !ownEvents.includes(event)).map(({ id }) => id),
  );
  await storeEvents(
    client,
    ownEvents.map((event) => ({ ...event, receivedAtMs: undefined })),
    { isUnsynced: true },
  );
  if (!canReadDrafts)
    await client.database
      .updateTable('media')
      .set({ isReleased: 1 })
      .where('sopId', '=', sopId)
      .where('state', 'in', ['uploaded', 'remote'])
      .execute();
  return [ownFields, ...listChangedFields(queuedChanges)].reduce(mergeDraftFields, serverSop.fields);
}

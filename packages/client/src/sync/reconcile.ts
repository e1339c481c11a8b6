import {
  hasPermission,
  isFieldCovering,
  isSameWrite,
  isVisibleToReader,
  mergeDraftFields,
  SERVER_DEVICE_ID,
  type Change,
  type FieldMap,
  type SopChanges,
  type SopEvent,
} from '@sop/domain';

import type { Client } from '../client';
import { deleteEvents, loadEvents, storeEvents } from '../sops/event-store';
import { loadDraftFields, loadSopState } from '../sops/stored-sop';
import type { Workspace } from '../workspace/workspace';
import { enqueueChange, listOutboxChanges } from './outbox';
import { storeRecoveredChanges } from './recovered-store';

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

function listQueuedFields(changes: Change[]): FieldMap[] {
  return changes.flatMap((change) => (change.kind === 'event' ? [] : [change.fields]));
}

/** Returns the fields that this device holds and that are neither on the server nor on their way to it. */
function findLostFields(
  localFields: FieldMap,
  serverFields: FieldMap,
  queuedChanges: Change[],
  deviceId: string,
): LostFields {
  const queuedFields = listQueuedFields(queuedChanges);
  const lostFields: LostFields = { own: {}, others: {} };
  for (const [path, field] of Object.entries(localFields)) {
    if (
      isFieldCovering(serverFields[path], field) ||
      queuedFields.some((fields) => isSameWrite(fields[path], field))
    )
      continue;
    // No other device would send a code that the server assigned.
    const isOwn = field.deviceId === deviceId || field.deviceId === SERVER_DEVICE_ID;
    lostFields[isOwn ? 'own' : 'others'][path] = field;
  }
  return lostFields;
}

function createFieldChanges(client: Client, sopId: string | null, fields: FieldMap): Change[] {
  if (Object.keys(fields).length === 0) return [];
  const id = client.generateId();
  return [sopId === null ? { id, kind: 'settings', fields } : { id, kind: 'draft', sopId, fields }];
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
  { client, workspace }: ReconcileContext,
  serverFields: FieldMap,
): Promise<FieldMap> {
  const queuedChanges = await listOutboxChanges(client, null);
  const lostFields = findLostFields(workspace.fields, serverFields, queuedChanges, workspace.deviceId);
  await requeueChanges(client, createFieldChanges(client, null, lostFields.own), queuedChanges);
  await storeRecoveredChanges(client, createFieldChanges(client, null, lostFields.others), {
    reason: 'server_restored',
    isOwn: false,
  });
  return [lostFields.own, ...listQueuedFields(queuedChanges)].reduce(mergeDraftFields, serverFields);
}

/**
 * Compares an SOP on this device with the whole of it on the server. What the server lacks is queued again
 * if it is this member's, and otherwise kept under Recovered. Returns the draft's new fields.
 */
export async function reconcileSop(
  { client, workspace, isRestoring }: ReconcileContext,
  serverSop: SopChanges,
): Promise<FieldMap> {
  const { sopId } = serverSop;
  const { member, deviceId } = workspace;
  const queuedChanges = await listOutboxChanges(client, sopId);
  const presentIds = new Set([...serverSop.events, ...queuedChanges].map(({ id }) => id));
  const absentEvents = (await loadEvents(client, sopId)).filter(({ id }) => !presentIds.has(id));
  const lostFields = findLostFields(
    (await loadDraftFields(client, sopId)).fields,
    serverSop.fields,
    queuedChanges,
    deviceId,
  );

  // A reader is not sent drafts, so their absence means a loss only after a restore, and only their own are kept.
  const canReadDrafts = hasPermission(member, 'readDrafts');
  const keepsOwnDrafts = canReadDrafts || isRestoring;
  const state = await loadSopState(client, sopId);
  const isOwn = (event: SopEvent): boolean =>
    event.actor.memberId === member.id && event.kind !== 'conflictLogged';
  const ownEvents = absentEvents.filter(
    (event) => isOwn(event) && (keepsOwnDrafts || isVisibleToReader(state, event)),
  );
  const otherEvents = absentEvents.filter(
    (event) => !isOwn(event) && (canReadDrafts || isVisibleToReader(state, event)),
  );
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
  return [ownFields, ...listQueuedFields(queuedChanges)].reduce(mergeDraftFields, serverSop.fields);
}

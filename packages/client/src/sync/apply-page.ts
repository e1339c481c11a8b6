import {
  hasPermission,
  isSameWrite,
  mergeDraftFields,
  type Change,
  type ChangeResult,
  type FieldMap,
  type SyncPage,
} from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { enqueueJobs } from '../jobs/job-queue';
import { deleteEvents } from '../sops/event-store';
import { getWorkspace, toMemberRow } from '../workspace/workspace';
import { applySopChanges, loadFieldMaps } from './apply-sops';
import { deleteOutboxChanges, getChangeSopId } from './outbox';
import { reconcileSettings, type ReconcileContext } from './reconcile';
import { deleteReturnedChanges, storeRecoveredChanges } from './recovered-store';
import { getSyncState, updateSyncState } from './sync-state';

function omitRejectedFields(fields: FieldMap, rejectedFields: FieldMap): string {
  return JSON.stringify(
    Object.fromEntries(
      Object.entries(fields).filter(([path, field]) => !isSameWrite(rejectedFields[path], field)),
    ),
  );
}

async function undoChange(client: Client, change: Change): Promise<void> {
  const { database } = client;
  if (change.kind === 'event') return deleteEvents(client, [change.id]);
  if (change.kind === 'settings') {
    await database
      .updateTable('workspace')
      .set({ fieldsJson: omitRejectedFields((await getWorkspace(client)).fields, change.fields) })
      .execute();
    return;
  }
  const fields = (await loadFieldMaps(client, [change.sopId])).get(change.sopId) ?? {};
  await database
    .updateTable('drafts')
    .set({ fieldsJson: omitRejectedFields(fields, change.fields) })
    .where('sopId', '=', change.sopId)
    .execute();
}

/** Removes the answered changes from the outbox. Returns the rejected ones, which are undone and kept under Recovered. */
async function applyResults(client: Client, results: ChangeResult[]): Promise<Change[]> {
  const rejectedChanges: Change[] = [];
  for (const change of await deleteOutboxChanges(
    client,
    results.map(({ id }) => id),
  )) {
    const rejection = results.find(({ id }) => id === change.id)?.rejection;
    if (!rejection) continue;
    await storeRecoveredChanges(client, [change], { reason: rejection, isOwn: true });
    await undoChange(client, change);
    rejectedChanges.push(change);
  }
  return rejectedChanges;
}

async function beginReconciliation(client: Client, reset: SyncPage['reset']): Promise<void> {
  const { database } = client;
  await database
    .insertInto('unreconciledSops')
    .orIgnore()
    .columns(['sopId'])
    .expression(database.selectFrom('drafts').select('sopId'))
    .execute();
  if (reset !== 'restored') return;
  await updateSyncState(client, { isRestoring: 1 });
  // The server may have lost photos, and may hold again an SOP that it had purged.
  await database.deleteFrom('events').where('kind', '=', 'sopPurged').execute();
  if (!hasPermission((await getWorkspace(client)).member, 'editDrafts')) return;
  const rows = await database
    .updateTable('media')
    .set({ state: 'local' })
    .where('state', '=', 'uploaded')
    .returning('id')
    .execute();
  await enqueueJobs(
    client,
    'upload',
    rows.map(({ id }) => id),
  );
}

async function applyMembers(
  { database }: Client,
  { memberId, members }: NonNullable<SyncPage['roster']>,
): Promise<void> {
  await database.deleteFrom('members').execute();
  await writeInChunks(members, (chunk) =>
    database.insertInto('members').values(chunk.map(toMemberRow)).execute(),
  );
  await database.updateTable('workspace').set({ memberId }).execute();
}

async function applySettings(
  context: ReconcileContext,
  serverFields: FieldMap,
  isReset: boolean,
): Promise<void> {
  const fields = isReset
    ? await reconcileSettings(context, serverFields)
    : mergeDraftFields(context.workspace.fields, serverFields);
  await context.client.database
    .updateTable('workspace')
    .set({ fieldsJson: JSON.stringify(fields) })
    .execute();
  await deleteReturnedChanges(context.client, null, serverFields, []);
}

/** Passes `sopIds` through the merge with nothing from the server, which reconciles them or rewrites their projections. */
function refreshSops(context: ReconcileContext, sopIds: string[]): Promise<void> {
  return writeInChunks(sopIds, (chunk) =>
    applySopChanges(
      context,
      chunk.map((sopId) => ({ sopId, fields: {}, events: [] })),
    ),
  );
}

/**
 * Applies the answer to a request that was made with `requestCursor`, in one transaction. If another
 * request has moved the cursor meanwhile, the answer is dropped, and false is returned.
 */
export function applySyncPage(
  client: Client,
  requestCursor: string | null,
  page: SyncPage,
  results: ChangeResult[],
): Promise<boolean> {
  return runTransaction(client, async (transaction) => {
    const { cursor, isMemberRemoved } = await getSyncState(transaction);
    if (cursor !== requestCursor || isMemberRemoved) return false;

    const rejectedChanges = await applyResults(transaction, results);
    if (page.roster) await applyMembers(transaction, page.roster);
    if (page.reset) await beginReconciliation(transaction, page.reset);
    const context = {
      client: transaction,
      workspace: await getWorkspace(transaction),
      isRestoring: Boolean((await getSyncState(transaction)).isRestoring),
    };
    if (page.roster) await applySettings(context, page.roster.settingsFields, page.reset !== undefined);
    if (page.sops.length > 0) await applySopChanges(context, page.sops);

    if (!page.hasMore) {
      const absentRows = await transaction.database.selectFrom('unreconciledSops').select('sopId').execute();
      await refreshSops(
        context,
        absentRows.map(({ sopId }) => sopId),
      );
      await updateSyncState(transaction, {
        isRestoring: 0,
        lastSyncedAtMs: transaction.clock.getTime().timeMs,
      });
    }
    await refreshSops(context, [
      ...new Set(rejectedChanges.flatMap((change) => getChangeSopId(change) ?? [])),
    ]);
    // The device does not keep the values that a rejected field had replaced, so it pulls them again.
    await updateSyncState(transaction, {
      cursor: rejectedChanges.some((change) => change.kind !== 'event') ? null : page.cursor,
    });
    return true;
  });
}

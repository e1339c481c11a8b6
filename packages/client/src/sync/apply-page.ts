import { hasPermission, type Change, type ChangeResult, type Member, type SyncPage } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { requeueRefusedUploads, requeueUploads } from '../media/transfer-queue';
import { deleteTombstones } from '../sops/erase-sop';
import { deleteEvents } from '../sops/event-store';
import { getWorkspace, toMemberRow } from '../workspace/workspace';
import { applySettings } from './apply-settings';
import { applySopChanges } from './apply-sops';
import { deleteOutboxChanges, findOutboxChange, getChangeSopId } from './outbox';
import type { ReconcileContext } from './reconcile';
import { storeRecoveredChanges } from './recovered-store';
import { getSyncState, updateSyncState } from './sync-state';

/** Keeps the rejected changes under Recovered, undoes their events, and returns them. */
async function applyRejections(client: Client, results: ChangeResult[]): Promise<Change[]> {
  const rejected: Change[] = [];
  for (const { id, rejection } of results) {
    const change = rejection && (await findOutboxChange(client, id));
    if (!rejection || !change) continue;
    rejected.push(change);
    await storeRecoveredChanges(client, [change], { reason: rejection, isOwn: true });
    if (change.kind === 'event') await deleteEvents(client, [id]);
  }
  return rejected;
}

function isReaderRecord(change: Change): boolean {
  return change.kind === 'event' && ['checklistRunEnded', 'revisionAcknowledged'].includes(change.event.kind);
}

/** Returns true when the server accepted a queued change from `member` that it will not send to them, a reader now. */
async function hasHiddenAcceptance(
  client: Client,
  results: ChangeResult[],
  member: Member,
): Promise<boolean> {
  if (hasPermission(member, 'readDrafts')) return false;
  for (const { id, rejection } of results) {
    const change = rejection ? null : await findOutboxChange(client, id);
    if (change && !isReaderRecord(change)) return true;
  }
  return false;
}

async function beginReconciliation(client: Client, reset: SyncPage['reset']): Promise<void> {
  const { database } = client;
  await database
    .insertInto('unreconciledSops')
    .orIgnore()
    .columns(['sopId'])
    .expression(database.selectFrom('drafts').select('sopId'))
    .execute();
  await deleteTombstones(client);
  await updateSyncState(client, { resetId: client.generateId() });
  if (reset !== 'restored') return;
  await updateSyncState(client, { isRestoring: 1 });
  // The media directory may be older than the database, so the server cannot tell which photos it has lost.
  const rows = await database.selectFrom('media').select('id').execute();
  await requeueUploads(
    client,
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
    const { cursor, isMemberRemoved, isRestoring } = await getSyncState(transaction);
    if (cursor !== requestCursor || isMemberRemoved) return false;

    const rejected = await applyRejections(transaction, results);
    if (page.roster) await applyMembers(transaction, page.roster);
    const workspace = await getWorkspace(transaction);
    // Only a pull from the start brings back the values that a rejected field had replaced, and removes
    // what a reader may no longer see.
    const needsPullFromStart =
      rejected.some((change) => change.kind !== 'event') ||
      (await hasHiddenAcceptance(transaction, results, workspace.member));
    await deleteOutboxChanges(
      transaction,
      results.map(({ id }) => id),
    );

    if (page.reset) await beginReconciliation(transaction, page.reset);
    const context = {
      client: transaction,
      workspace,
      isRestoring: Boolean(isRestoring) || page.reset === 'restored',
    };
    if (page.roster) await applySettings(context, page.roster.settingsFields, page.reset !== undefined);
    if (page.roster && hasPermission(workspace.member, 'editDrafts'))
      await requeueRefusedUploads(transaction);
    if (page.sops.length > 0) await applySopChanges(context, page.sops);

    if (!page.hasMore) {
      const absentRows = await transaction.database.selectFrom('unreconciledSops').select('sopId').execute();
      await refreshSops(
        context,
        absentRows.map(({ sopId }) => sopId),
      );
    }
    await refreshSops(context, [...new Set(rejected.flatMap((change) => getChangeSopId(change) ?? []))]);
    await updateSyncState(transaction, {
      cursor: needsPullFromStart ? null : page.cursor,
      ...(!page.hasMore && { isRestoring: 0, lastSyncedAtMs: transaction.clock.getTime().timeMs }),
    });
    return true;
  });
}

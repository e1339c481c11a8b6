import {
  createFormerMemberId,
  listFieldConflicts,
  mergeDraftFields,
  selectWinningFields,
  type FieldMap,
  type SopEvent,
} from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { flushDraftEditors, reloadDraftEditors } from '../editor/editor-registry';
import { deleteOrphanedMedia } from '../media/media-cleanup';
import { createFieldChanges } from '../sync/outbox';
import { storeRecoveredChanges } from '../sync/recovered-store';
import { getWorkspace, type Workspace } from '../workspace/workspace';
import { readSops, type Archive } from './archive';
import { BackupError } from './backup-error';
import type { ProgressListener } from './backup-progress';
import type { Manifest } from './format';
import { listLocalSopIds, loadLocalSops, processInBatches } from './local-sops';
import { mergeSops, recordOwnWrites, writeSopUpdates, type MergeContext } from './merge-sops';
import { parseDisplayName } from './personal-data';
import { loadWorkspacePersonalFields, storePersonalFields, WORKSPACE_DOCUMENT_ID } from './personal-store';

/** A solo workspace is one person's, on every device. In the copy of a team, everyone else is a former member. */
function assignActors(events: SopEvent[], { member }: Workspace, source: Manifest['workspace']): SopEvent[] {
  return events.map((event) => {
    const { memberId, name } = event.actor;
    const isOwn = source.mode === 'solo' || memberId === source.memberId;
    return { ...event, actor: { memberId: isOwn ? member.id : createFormerMemberId(memberId), name } };
  });
}

/** Gives this device the ids of the workspace and member of `source`. Its own SOPs stay, as that member's. */
async function adoptWorkspace(client: Client, source: Manifest['workspace']): Promise<void> {
  const previous = await getWorkspace(client);
  if (previous.id === source.id && previous.member.id === source.memberId) return;
  await client.database.updateTable('workspace').set({ id: source.id, memberId: source.memberId }).execute();
  await client.database.updateTable('members').set({ id: source.memberId }).execute();
  const workspace = await getWorkspace(client);
  await processInBatches(await listLocalSopIds(client), async (sopIds) => {
    const updates = [...(await loadLocalSops(client, workspace, sopIds)).values()].map((sop) => {
      const events = assignActors(sop.events, workspace, source);
      return { ...sop, events, changedEvents: events };
    });
    await writeSopUpdates({ client, workspace, obsoletePaths: [] }, updates);
  });
}

/** The settings have no events to log a conflict in, so a name that loses stays under Recovered. */
async function mergeSettings(context: MergeContext, incoming: FieldMap): Promise<void> {
  const { client, workspace } = context;
  const winningFields = selectWinningFields(workspace.fields, incoming);
  if (Object.keys(winningFields).length === 0) return;
  const losingNames = listFieldConflicts(workspace.fields, winningFields)
    .filter(({ losingField }) => typeof losingField.value === 'string' && losingField.timestampMs > 0)
    .map(({ path, losingField }) => [path, losingField] as const);
  await storeRecoveredChanges(client, createFieldChanges(client, null, Object.fromEntries(losingNames)), {
    reason: 'concurrent_edit',
    isOwn: true,
    groupId: client.generateId(),
  });
  await recordOwnWrites(context, null, workspace.fields);
  await client.database
    .updateTable('workspace')
    .set({ fieldsJson: JSON.stringify({ ...workspace.fields, ...winningFields }) })
    .execute();
}

async function mergeDisplayName({ client, workspace }: MergeContext, incoming: FieldMap): Promise<void> {
  const fields = mergeDraftFields(await loadWorkspacePersonalFields(client, workspace), incoming);
  await storePersonalFields(client, WORKSPACE_DOCUMENT_ID, fields);
  await client.database
    .updateTable('members')
    .set({ displayName: parseDisplayName(fields) })
    .execute();
}

export interface MergeOptions {
  /** By default, all of the archive's. */
  sopIds?: string[];
  /** Whether this device takes the ids of the archive's workspace and member. */
  isAdopted: boolean;
  onProgress: ProgressListener;
  /** Runs last in the merge's transaction. */
  beforeCommit?(transaction: Client): Promise<void>;
}

/** Validates and merges `archive` into a solo workspace, in one transaction: a refusal changes nothing. */
export async function mergeArchive(client: Client, archive: Archive, options: MergeOptions): Promise<void> {
  const { workspace: source, sopHashes } = archive.manifest;
  const { sopIds = Object.keys(sopHashes), isAdopted, onProgress, beforeCommit } = options;
  const obsoletePaths: string[] = [];
  await flushDraftEditors(client);
  await runTransaction(client, async (transaction) => {
    // The user may have turned the workspace into a team during the download.
    if ((await getWorkspace(transaction)).mode !== 'solo')
      throw new BackupError('conflict', 'the workspace became a team during the sync');
    if (isAdopted) await adoptWorkspace(transaction, source);
    const workspace = await getWorkspace(transaction);
    const context = { client: transaction, workspace, obsoletePaths };
    await mergeSettings(context, source.fields);
    await mergeDisplayName(context, source.personalFields);
    await processInBatches(sopIds, async (batchIds, completedCount) => {
      onProgress({ phase: 'merging', completedCount, totalCount: sopIds.length });
      const sops = await readSops(client, archive, batchIds);
      await mergeSops(
        context,
        sops.map((sop) => ({ ...sop, events: assignActors(sop.events, workspace, source) })),
      );
    });
    await beforeCommit?.(transaction);
  });

  // What was typed during the merge is saved first, since it may refer to a photo of a purged SOP.
  await flushDraftEditors(client);
  const drafts = await client.database.selectFrom('drafts').select('sopId').execute();
  const mergedIds = new Set(sopIds);
  await reloadDraftEditors(
    client,
    drafts.map(({ sopId }) => sopId).filter((sopId) => mergedIds.has(sopId)),
  );
  for (const path of obsoletePaths) await client.fileStore.deleteFile(path);
  await deleteOrphanedMedia(client);
}

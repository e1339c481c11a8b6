import { randomUUID } from 'node:crypto';

import {
  assembleFields,
  findContentReview,
  formatTitle,
  MS_PER_DAY,
  MS_PER_MINUTE,
  parseContentJson,
  sopContentSchema,
  TRASH_RETENTION_DAYS,
  type WorkflowEventOf,
} from '@sop/domain';
import type { FastifyInstance } from 'fastify';
import type { SelectQueryBuilder } from 'kysely';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { deletePurgedMedia } from '../media/media-cleanup';
import { registerPeriodicTask } from '../periodic-task';
import { advanceWorkspaceVersion, lockWorkspace } from '../teams/workspace-version';
import { addEmptySop, addEvent, publishEvent } from './change-sop';
import { createCodeKey } from './code-key';
import { findEventRow, findSop } from './load-sops';
import { saveWrite } from './save-write';
import { createWrite, type LoadedSop, type WorkspaceWrite } from './workspace-write';

const PURGE_INTERVAL_MS = 60 * MS_PER_MINUTE;

/** Marks `sop`, which has no field and no event, as purged. Readers receive `tombstone` only if they had the SOP. */
export function addTombstone(
  write: WorkspaceWrite,
  sop: LoadedSop,
  tombstone: WorkflowEventOf<'sopPurged'>,
): void {
  sop.row.isPurged = true;
  sop.newCodeRows = [{ sopId: sop.row.id, codeKey: createCodeKey(tombstone.code), isReserved: false }];
  addEvent(write, sop, tombstone);
  if (sop.row.readerVersion !== null) publishEvent(write, sop, tombstone.id);
}

async function deleteSopData({ transaction, workspaceId }: WorkspaceWrite, sopId: string): Promise<void> {
  for (const table of ['events', 'draftParts', 'shareLinks'] as const) {
    await transaction
      .deleteFrom(table)
      .where('workspaceId', '=', workspaceId)
      .where('sopId', '=', sopId)
      .execute();
  }
  await transaction
    .updateTable('photoClaims')
    .set({ sha256: null })
    .where('workspaceId', '=', workspaceId)
    .where('sopId', '=', sopId)
    .execute();
}

async function purgeSop(write: WorkspaceWrite, sopId: string): Promise<void> {
  const sop = await findSop(write, sopId);
  if (!sop?.state.deletion) throw new Error(`sopId ${sopId} has deletedAtMs and no deletion event`);
  const { approvedRevision, deletion } = sop.state;
  // Readers may receive the tombstone, so it has the approved code and title rather than a draft's.
  const submissionId = approvedRevision && findContentReview(approvedRevision)?.submission.id;
  const contentJson = submissionId && (await findEventRow(write, submissionId))?.contentJson;
  const content = contentJson
    ? parseContentJson(contentJson)
    : sopContentSchema.parse(assembleFields(sop.fields));

  await deleteSopData(write, sopId);
  const emptySop = addEmptySop(write, sopId);
  emptySop.row = { ...sop.row, byteCount: 0, editorIds: [] };
  addTombstone(write, emptySop, {
    kind: 'sopPurged',
    id: randomUUID(),
    sopId,
    actor: deletion.actor,
    time: { timeMs: write.timeMs, utcOffsetMinutes: 0 },
    timestampMs: write.timeMs,
    code: content.code,
    title: formatTitle(content),
  });
  await saveWrite(write);
}

/** Purges the SOPs that have been in Trash for TRASH_RETENTION_DAYS by the server's clock, with their photos. */
export async function purgeExpiredSops(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const timeMs = clock.getTimeMs();
  const latestDeletionMs = timeMs - TRASH_RETENTION_DAYS * MS_PER_DAY;
  const selectExpired = (
    source: Database,
  ): SelectQueryBuilder<Tables, 'sops', { workspaceId: string; id: string }> =>
    source
      .selectFrom('sops')
      .select(['workspaceId', 'id'])
      .where('deletedAtMs', '<=', latestDeletionMs)
      .where('isPurged', '=', false);

  for (const { workspaceId, id } of await selectExpired(database).execute()) {
    await database.transaction().execute(async (transaction) => {
      await lockWorkspace(transaction, workspaceId);
      // Before the lock, a member may have restored it, or another instance purged it.
      if (
        !(await selectExpired(transaction)
          .where('workspaceId', '=', workspaceId)
          .where('id', '=', id)
          .executeTakeFirst())
      )
        return;
      const version = await advanceWorkspaceVersion(transaction, workspaceId);
      await purgeSop(createWrite({ transaction, workspaceId, version, timeMs }), id);
    });
  }
  await deletePurgedMedia(context);
}

export function registerTrashPurge(app: FastifyInstance, context: ServerContext): void {
  registerPeriodicTask(app, {
    name: 'purge Trash',
    intervalMs: PURGE_INTERVAL_MS,
    run: () => purgeExpiredSops(context),
  });
}

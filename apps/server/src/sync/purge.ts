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
import { createCodeKey } from './code-key';
import {
  findEventRow,
  findSopRow,
  insertEvent,
  loadFields,
  loadWorkflow,
  updateSopRow,
  type WorkspaceWrite,
} from './sop-store';

const PURGE_INTERVAL_MS = 60 * MS_PER_MINUTE;

/** Replaces everything of an SOP with `tombstone`. Readers receive it only if they had the SOP. */
export async function storeTombstone(
  write: WorkspaceWrite,
  tombstone: WorkflowEventOf<'sopPurged'>,
): Promise<void> {
  const { transaction, workspaceId, version } = write;
  const { sopId } = tombstone;
  for (const table of ['events', 'draftFields', 'sopCodes', 'shareLinks'] as const) {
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
  const readerVersion = (await findSopRow(write, sopId))?.readerVersion === null ? null : version;
  await updateSopRow(write, sopId, { isPurged: true, byteCount: 0, editorIds: [], readerVersion });
  await insertEvent(write, tombstone);
  await transaction
    .updateTable('events')
    .set({ readerVersion })
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', tombstone.id)
    .execute();
  await transaction
    .insertInto('sopCodes')
    .values({ workspaceId, sopId, codeKey: createCodeKey(tombstone.code), isReserved: false })
    .execute();
}

async function purgeSop(write: WorkspaceWrite, sopId: string): Promise<void> {
  const { approvedRevision, deletion } = (await loadWorkflow(write, sopId)).state;
  if (!deletion) throw new Error(`sopId ${sopId} has deletedAtMs and no deletion event`);
  // Readers may receive the tombstone, so it has the approved code and title rather than a draft's.
  const submissionId = approvedRevision && findContentReview(approvedRevision)?.submission.id;
  const contentJson = submissionId && (await findEventRow(write, submissionId))?.contentJson;
  const content = contentJson
    ? parseContentJson(contentJson)
    : sopContentSchema.parse(assembleFields(await loadFields(write, sopId, ['code', 'title'])));
  await storeTombstone(write, {
    kind: 'sopPurged',
    id: randomUUID(),
    sopId,
    actor: deletion.actor,
    time: { timeMs: write.timeMs, utcOffsetMinutes: 0 },
    timestampMs: write.timeMs,
    code: content.code,
    title: formatTitle(content),
  });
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
      await purgeSop(
        {
          transaction,
          workspaceId,
          timeMs,
          version: await advanceWorkspaceVersion(transaction, workspaceId),
        },
        id,
      );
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

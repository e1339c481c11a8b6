import { rm } from 'node:fs/promises';

import { MS_PER_DAY, PROBLEM_MEDIA_ID_PREFIX } from '@sop/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { lockWorkspace } from '../teams/workspace-version';
import { getMediaFilePath, getSopDirectory, type MediaKey, type SopKey } from './media-files';
import { releaseMediaSpace } from './media-usage';

/** A photo is uploaded beside its run's record, which an offline phone can send much later. */
const UNCLAIMED_PHOTO_RETENTION_MS = 30 * MS_PER_DAY;

/** The rows go last, so that the next `deletePurgedMedia` finishes a call that was interrupted. */
async function deleteSopMedia({ config, database }: ServerContext, key: SopKey): Promise<void> {
  await rm(getSopDirectory(config.mediaDirectory, key), { recursive: true, force: true });
  await database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, key.workspaceId);
    const mediaSizes = await transaction
      .deleteFrom('media')
      .where('workspaceId', '=', key.workspaceId)
      .where('sopId', '=', key.sopId)
      .returning(['id', 'byteCount'])
      .execute();
    await releaseMediaSpace(transaction, key.workspaceId, mediaSizes);
  });
}

/** Deletes the photos of every purged SOP. Call it after a purge commits: a rollback cannot bring files back. */
export async function deletePurgedMedia(context: ServerContext): Promise<void> {
  const keys = await context.database
    .selectFrom('media')
    .innerJoin('sops', (join) =>
      join.onRef('sops.workspaceId', '=', 'media.workspaceId').onRef('sops.id', '=', 'media.sopId'),
    )
    .select(['media.workspaceId', 'media.sopId'])
    .distinct()
    .where('sops.isPurged', '=', true)
    .execute();
  for (const key of keys) await deleteSopMedia(context, key);
}

/** Deletes the problem photos whose run never arrived. If it does later, its phone uploads them again. */
export async function deleteUnclaimedProblemMedia({ config, database, clock }: ServerContext): Promise<void> {
  const selectUnclaimed = (source: Database): SelectQueryBuilder<Tables, 'media', MediaKey> =>
    source
      .selectFrom('media')
      .select(['workspaceId', 'sopId', 'id as mediaId'])
      .where('id', 'like', `${PROBLEM_MEDIA_ID_PREFIX}%`)
      .where('createdAtMs', '<', clock.getTimeMs() - UNCLAIMED_PHOTO_RETENTION_MS)
      .where(({ exists, not, selectFrom }) =>
        not(
          exists(
            selectFrom('photoClaims')
              .select('photoClaims.mediaId')
              .whereRef('photoClaims.workspaceId', '=', 'media.workspaceId')
              .whereRef('photoClaims.sopId', '=', 'media.sopId')
              .whereRef('photoClaims.mediaId', '=', 'media.id'),
          ),
        ),
      );

  const workspaceIds = new Set((await selectUnclaimed(database).execute()).map((key) => key.workspaceId));
  for (const workspaceId of workspaceIds) {
    await database.transaction().execute(async (transaction) => {
      // A run may have arrived before the lock, so the photos are selected again under it.
      await lockWorkspace(transaction, workspaceId);
      for (const key of await selectUnclaimed(transaction).where('workspaceId', '=', workspaceId).execute()) {
        await rm(getMediaFilePath(config.mediaDirectory, key), { force: true });
        const mediaSizes = await transaction
          .deleteFrom('media')
          .where('workspaceId', '=', workspaceId)
          .where('sopId', '=', key.sopId)
          .where('id', '=', key.mediaId)
          .returning(['id', 'byteCount'])
          .execute();
        await releaseMediaSpace(transaction, workspaceId, mediaSizes);
      }
    });
  }
}

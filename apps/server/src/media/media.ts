import { createHash } from 'node:crypto';
import { rm, stat } from 'node:fs/promises';

import type { Selectable } from 'kysely';

import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/database';
import type { Tables } from '../database/tables';
import { ApiError } from '../http/api-error';
import { requireMember } from '../teams/require-member';
import { advanceWorkspaceVersion, lockWorkspace } from '../teams/workspace-version';
import { validateJpeg } from './jpeg';
import {
  getMediaFilePath,
  getSopDirectory,
  hasErrorCode,
  ignoreMissingFile,
  publishStagedFile,
  withStagedFile,
  type MediaKey,
  type SopKey,
} from './media-files';

interface Upload extends MediaKey {
  stagedPath: string;
  sha256: string;
  byteCount: number;
}

export function findMedia(
  database: Database,
  { workspaceId, sopId, mediaId }: MediaKey,
): Promise<Selectable<Tables['media']> | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('sopId', '=', sopId)
    .where('id', '=', mediaId)
    .executeTakeFirst();
}

/** The caller holds the workspace lock. The file is durable before its row commits. */
async function acceptUpload(
  context: ServerContext,
  transaction: DatabaseTransaction,
  upload: Upload,
): Promise<void> {
  const { workspaceId, sopId, mediaId, sha256, byteCount } = upload;
  const { mediaDirectory } = context.config;
  const sop = await transaction
    .selectFrom('sops')
    .select('isPurged')
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', sopId)
    .executeTakeFirst();
  if (sop?.isPurged) throw new ApiError('not_found', `SOP ${sopId} has been purged`);

  const media = await findMedia(transaction, upload);
  if (media && media.sha256 !== sha256) {
    throw new ApiError('media_conflict', `media ${mediaId} already has the SHA-256 ${media.sha256}`);
  }
  const file = await ignoreMissingFile(stat(getMediaFilePath(mediaDirectory, upload)));
  if (media && file?.size === byteCount) return;

  await publishStagedFile(mediaDirectory, upload.stagedPath, upload);
  if (!media) {
    await transaction
      .insertInto('media')
      .values({ workspaceId, sopId, id: mediaId, sha256, byteCount, createdAtMs: context.clock.getTimeMs() })
      .execute();
  }
  if (!sop) return;
  // Devices that already have the SOP receive it again, and so retry their download.
  const version = await advanceWorkspaceVersion(transaction, workspaceId);
  await transaction
    .updateTable('sops')
    .set({ version })
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', sopId)
    .execute();
}

export async function storeMedia(
  context: ServerContext,
  userId: string,
  key: MediaKey,
  bytes: Buffer,
): Promise<void> {
  await validateJpeg(bytes);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  try {
    // The slow write happens before the workspace lock is taken.
    await withStagedFile(context.config.mediaDirectory, bytes, (stagedPath) =>
      context.database.transaction().execute(async (transaction) => {
        await lockWorkspace(transaction, key.workspaceId);
        await requireMember(transaction, key.workspaceId, userId, 'editDrafts');
        await acceptUpload(context, transaction, { ...key, stagedPath, sha256, byteCount: bytes.length });
      }),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'ENOSPC', 'EDQUOT')) throw error;
    throw new ApiError('storage_full', 'the media volume is full', { cause: error });
  }
}

/** The rows go last, so that the next `deletePurgedMedia` finishes a call that was interrupted. */
async function deleteSopMedia({ config, database }: ServerContext, key: SopKey): Promise<void> {
  await rm(getSopDirectory(config.mediaDirectory, key), { recursive: true, force: true });
  await database
    .deleteFrom('media')
    .where('workspaceId', '=', key.workspaceId)
    .where('sopId', '=', key.sopId)
    .execute();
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

import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';

import { hasPermission, isProblemMediaId } from '@sop/domain';
import type { Selectable } from 'kysely';

import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/database';
import type { Tables } from '../database/tables';
import { ApiError } from '../http/api-error';
import { requireMember, requirePermission } from '../teams/require-member';
import { advanceWorkspaceVersion, lockWorkspace } from '../teams/workspace-version';
import { validateJpeg } from './jpeg';
import {
  getMediaFilePath,
  hasErrorCode,
  ignoreMissingFile,
  publishStagedFile,
  withStagedFile,
  type MediaKey,
} from './media-files';
import { reserveMediaSpace } from './media-usage';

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

/** An author may upload any photo. Another member may upload only a problem's, for an SOP that readers receive. */
export async function requireUploadAccess(database: Database, userId: string, key: MediaKey): Promise<void> {
  const member = await requireMember(database, key.workspaceId, userId);
  if (!isProblemMediaId(key.mediaId)) return requirePermission(member, 'editDrafts');
  if (hasPermission(member, 'editDrafts')) return;
  const sop = await database
    .selectFrom('sops')
    .select('id')
    .where('workspaceId', '=', key.workspaceId)
    .where('id', '=', key.sopId)
    .where('readerVersion', 'is not', null)
    .executeTakeFirst();
  if (!sop) throw new ApiError('not_found', `SOP ${key.sopId} has no approved revision`);
}

/** Every member learns the id of a problem's photo from its run, possibly before the reporter has uploaded it. */
async function assertMatchesClaim(transaction: DatabaseTransaction, upload: Upload): Promise<void> {
  const claim = await transaction
    .selectFrom('photoClaims')
    .select(['sopId', 'sha256'])
    .where('workspaceId', '=', upload.workspaceId)
    .where('mediaId', '=', upload.mediaId)
    .executeTakeFirst();
  if (claim && (claim.sopId !== upload.sopId || claim.sha256 !== upload.sha256))
    throw new ApiError('media_conflict', `media ${upload.mediaId} is claimed with another SOP or SHA-256`);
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
    .select(['isPurged', 'readerVersion'])
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', sopId)
    .executeTakeFirst();
  if (sop?.isPurged) throw new ApiError('not_found', `SOP ${sopId} has been purged`);
  if (isProblemMediaId(mediaId)) await assertMatchesClaim(transaction, upload);

  const media = await findMedia(transaction, upload);
  if (media && media.sha256 !== sha256) {
    throw new ApiError('media_conflict', `media ${mediaId} already has the SHA-256 ${media.sha256}`);
  }
  const file = await ignoreMissingFile(stat(getMediaFilePath(mediaDirectory, upload)));
  if (media && file?.size === byteCount) return;

  if (!media) await reserveMediaSpace(context.config, transaction, workspaceId, { id: mediaId, byteCount });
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
    .set({
      version,
      ...(isProblemMediaId(mediaId) && sop.readerVersion !== null && { readerVersion: version }),
    })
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
        await requireUploadAccess(transaction, userId, key);
        await acceptUpload(context, transaction, { ...key, stagedPath, sha256, byteCount: bytes.length });
      }),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'ENOSPC', 'EDQUOT')) throw error;
    throw new ApiError('storage_full', 'the media volume is full', { cause: error });
  }
}

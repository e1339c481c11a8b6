import { isProblemMediaId } from '@sop/domain';

import type { ServerConfig } from '../config';
import type { DatabaseTransaction } from '../database/database';
import { ApiError } from '../http/api-error';

/** Any member may upload a problem's photo, so these get only this share, and cannot keep an approval waiting. */
const PROBLEM_MEDIA_SHARE = 0.5;

interface MediaSize {
  id: string;
  byteCount: number;
}

function addMediaUsage(
  transaction: DatabaseTransaction,
  workspaceId: string,
  mediaSizes: MediaSize[],
): Promise<{ mediaByteCount: number; problemMediaByteCount: number }> {
  const sumBytes = (sizes: MediaSize[]): number => sizes.reduce((sum, { byteCount }) => sum + byteCount, 0);
  const problemSizes = mediaSizes.filter(({ id }) => isProblemMediaId(id));
  return transaction
    .updateTable('workspaces')
    .set((eb) => ({
      mediaByteCount: eb('mediaByteCount', '+', sumBytes(mediaSizes)),
      problemMediaByteCount: eb('problemMediaByteCount', '+', sumBytes(problemSizes)),
    }))
    .where('id', '=', workspaceId)
    .returning(['mediaByteCount', 'problemMediaByteCount'])
    .executeTakeFirstOrThrow();
}

/** Counts a new photo against its team's limit. Past the limit it throws, which rolls `transaction` back. */
export async function reserveMediaSpace(
  { maxTeamMediaByteCount }: ServerConfig,
  transaction: DatabaseTransaction,
  workspaceId: string,
  mediaSize: MediaSize,
): Promise<void> {
  const usage = await addMediaUsage(transaction, workspaceId, [mediaSize]);
  if (usage.mediaByteCount > maxTeamMediaByteCount)
    throw new ApiError('storage_full', `the photos of workspace ${workspaceId} exceed TEAM_MEDIA_LIMIT_GB`);
  if (
    isProblemMediaId(mediaSize.id) &&
    usage.problemMediaByteCount > maxTeamMediaByteCount * PROBLEM_MEDIA_SHARE
  )
    throw new ApiError(
      'storage_full',
      `the problem photos of workspace ${workspaceId} exceed their share of TEAM_MEDIA_LIMIT_GB`,
    );
}

/** Call it in the transaction that deletes the rows of `mediaSizes`. */
export async function releaseMediaSpace(
  transaction: DatabaseTransaction,
  workspaceId: string,
  mediaSizes: MediaSize[],
): Promise<void> {
  const negatedSizes = mediaSizes.map(({ id, byteCount }) => ({ id, byteCount: -byteCount }));
  await addMediaUsage(transaction, workspaceId, negatedSizes);
}

import { randomBytes } from 'node:crypto';

import { findRevision, MS_PER_DAY, type ShareLink } from '@sop/domain';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { SopKey } from '../media/media-files';
import { createRandomId } from '../random-id';
import { requireMember } from '../teams/require-member';
import { lockWorkspace } from '../teams/workspace-version';
import { findShareableSopState } from './shareable-sop';

const TOKEN_BYTE_COUNT = 16;

export function getSharePath(token: string): string {
  return `/share/${token}`;
}

export async function listShareLinks({ database, clock }: ServerContext, key: SopKey): Promise<ShareLink[]> {
  if (!(await findShareableSopState(database, key))) return [];
  const rows = await database
    .selectFrom('shareLinks')
    .innerJoin('members', (join) =>
      join.onRef('members.workspaceId', '=', 'shareLinks.workspaceId').onRef('members.id', '=', 'creatorId'),
    )
    .select([
      'shareLinks.id',
      'token',
      'revisionId',
      'revisionNumber',
      'displayName as creatorName',
      'expiresAtMs',
    ])
    .where('shareLinks.workspaceId', '=', key.workspaceId)
    .where('sopId', '=', key.sopId)
    .where('revokedAtMs', 'is', null)
    .where('expiresAtMs', '>', clock.getTimeMs())
    .orderBy('expiresAtMs', 'desc')
    .execute();
  return rows.map(({ token, ...link }) => ({ ...link, path: getSharePath(token) }));
}

export function createShareLink(
  { database, clock }: ServerContext,
  userId: string,
  request: SopKey & { revisionId: string; lifetimeDays: number },
): Promise<ShareLink> {
  const { workspaceId, sopId, revisionId, lifetimeDays } = request;
  return database.transaction().execute(async (transaction) => {
    // Without the lock, a link could be created after its creator's removal has revoked the others.
    await lockWorkspace(transaction, workspaceId);
    const creator = await requireMember(transaction, workspaceId, userId, 'approve');
    const state = await findShareableSopState(transaction, request);
    if (!state) throw new ApiError('not_found', `SOP ${sopId} does not exist or is deleted`);
    const revision = findRevision(state, revisionId);
    if (!revision?.approval)
      throw new ApiError('revision_not_approved', `revision ${revisionId} has no approval`);

    // Hexadecimal, because mail and chat programs cut a trailing "-" or "_" from a link.
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const link = {
      id: createRandomId(),
      revisionId,
      revisionNumber: revision.number,
      expiresAtMs: clock.getTimeMs() + lifetimeDays * MS_PER_DAY,
    };
    await transaction
      .insertInto('shareLinks')
      .values({ ...link, workspaceId, sopId, token, creatorId: creator.id })
      .execute();
    return { ...link, path: getSharePath(token), creatorName: creator.displayName };
  });
}

export function revokeShareLink(
  { database, clock }: ServerContext,
  userId: string,
  { workspaceId, shareLinkId }: { workspaceId: string; shareLinkId: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    await requireMember(transaction, workspaceId, userId, 'approve');
    await transaction
      .updateTable('shareLinks')
      .set({ revokedAtMs: clock.getTimeMs() })
      .where('workspaceId', '=', workspaceId)
      .where('id', '=', shareLinkId)
      .where('revokedAtMs', 'is', null)
      .execute();
  });
}

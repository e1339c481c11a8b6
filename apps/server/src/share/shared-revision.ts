import { readFile } from 'node:fs/promises';

import type { ExportDocument } from '@sop/documents/export';
import {
  computeNextReview,
  findRevision,
  getRevisionStatus,
  parseContentJson,
  type Photo,
} from '@sop/domain';

import type { ServerContext } from '../context';
import { resizeJpeg } from '../media/jpeg';
import { findMedia } from '../media/media';
import { getMediaFilePath, ignoreMissingFile, type SopKey } from '../media/media-files';
import { getWorkspaceName } from '../teams/membership';
import { findShareableSopState } from './shareable-sop';

export type ShareFailure = 'unknown' | 'expired' | 'revoked' | 'deleted' | 'photo_missing';

/** A link, or a part of what it shares, cannot be opened. */
export class ShareError extends Error {
  readonly failure: ShareFailure;

  constructor(failure: ShareFailure) {
    super(`the share link cannot be served: ${failure}`);
    this.failure = failure;
  }
}

export interface SharedRevision extends SopKey {
  token: string;
  expiresAtMs: number;
  document: ExportDocument;
}

/** Returns the revision that `token` shares, with its status at this moment, or throws a ShareError. */
export async function loadSharedRevision(
  { database, clock }: ServerContext,
  token: string,
): Promise<SharedRevision> {
  if (!/^[0-9a-f]+$/.test(token)) throw new ShareError('unknown');
  const link = await database
    .selectFrom('shareLinks')
    .innerJoin('workspaces', 'workspaces.id', 'shareLinks.workspaceId')
    .select(['workspaceId', 'sopId', 'revisionId', 'expiresAtMs', 'revokedAtMs', 'fieldsJson'])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!link) throw new ShareError('unknown');
  if (link.revokedAtMs !== null) throw new ShareError('revoked');
  const { workspaceId, sopId, expiresAtMs } = link;
  const timeMs = clock.getTimeMs();
  if (expiresAtMs <= timeMs) throw new ShareError('expired');

  const state = await findShareableSopState(database, link);
  const revision = state && findRevision(state, link.revisionId);
  const submission = revision?.reviews.find((review) => review.state === 'approved')?.submission;
  if (!state || !revision?.approval || !submission) throw new ShareError('deleted');
  const submissionRow = await database
    .selectFrom('events')
    .select('contentJson')
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', submission.id)
    .executeTakeFirst();
  if (!submissionRow?.contentJson) throw new ShareError('deleted');

  const { actor, time, isSelfApproval, contentHash } = revision.approval;
  const content = parseContentJson(submissionRow.contentJson);
  const status = getRevisionStatus(state, revision);
  const document: ExportDocument = {
    sopId,
    content,
    workspaceName: getWorkspaceName(link),
    revisionNumber: revision.number,
    status,
    authorName: submission.actor.name,
    changeSummary: submission.changeSummary,
    approval: { approverName: actor.name, time, isSelfApproval, contentHash },
    suspensionReason: revision.suspension?.reason ?? null,
    nextReviewDate: (status === 'approved' && computeNextReview(state, content)?.dueDate) || null,
    // The approver's zone is the nearest that the server has to the plant's.
    exportTime: { timeMs, utcOffsetMinutes: time.utcOffsetMinutes },
  };
  return { workspaceId, sopId, token, expiresAtMs, document };
}

/** Throws a ShareError unless the stored photo is the one that was approved. */
export async function loadSharedPhoto(
  { config, database }: ServerContext,
  { workspaceId, sopId }: SharedRevision,
  { mediaId, sha256 }: Photo,
  maxEdgePx: number,
): Promise<Buffer> {
  const key = { workspaceId, sopId, mediaId };
  const media = await findMedia(database, key);
  const bytes =
    media?.sha256 === sha256 &&
    (await ignoreMissingFile(readFile(getMediaFilePath(config.mediaDirectory, key))));
  if (!bytes) throw new ShareError('photo_missing');
  return resizeJpeg(bytes, maxEdgePx);
}

import { hasPermission, type Member, type SyncPage } from '@sop/domain';

import type { Database } from '../database/database';

export interface Cursor {
  /** The workspace's version when the cursor was made, and the random id stored with it. */
  headVersion: number;
  headVersionId: string;
  canReadDrafts: boolean;
  /** The device has everything up to this version. It is -1 until a pull from the start has finished. */
  baseVersion: number;
  /** Between two pages, the last SOP that was sent. */
  after: { version: number; sopId: string } | null;
}

const CURSOR_PATTERN = /^(\d{1,15})\.([\w-]+)\.([dr])\.(-?\d{1,15})(?:\.(\d{1,15})\.([\w-]+))?$/;

export function formatCursor({
  headVersion,
  headVersionId,
  canReadDrafts,
  baseVersion,
  after,
}: Cursor): string {
  return [
    headVersion,
    headVersionId,
    canReadDrafts ? 'd' : 'r',
    baseVersion,
    ...(after ? [after.version, after.sopId] : []),
  ].join('.');
}

function parseCursor(text: string): Cursor | null {
  const match = CURSOR_PATTERN.exec(text);
  if (!match) return null;
  const [, headVersion, headVersionId = '', access, baseVersion, afterVersion, afterSopId] = match;
  return {
    headVersion: Number(headVersion),
    headVersionId,
    canReadDrafts: access === 'd',
    baseVersion: Number(baseVersion),
    after: afterSopId ? { version: Number(afterVersion), sopId: afterSopId } : null,
  };
}

export type CursorCheck =
  { cursor: Cursor; reset?: undefined } | { cursor: null; reset: NonNullable<SyncPage['reset']> };

/** Returns the cursor that `since` names, or why the device must pull from the start. */
export async function checkCursor(
  database: Database,
  workspaceId: string,
  member: Member,
  since: string | undefined,
): Promise<CursorCheck> {
  const cursor = parseCursor(since ?? '');
  if (!cursor) return { cursor: null, reset: 'initial' };
  const stored = await database
    .selectFrom('workspaceVersions')
    .select('versionId')
    .where('workspaceId', '=', workspaceId)
    .where('version', '=', cursor.headVersion)
    .executeTakeFirst();
  if (stored?.versionId !== cursor.headVersionId) return { cursor: null, reset: 'restored' };
  return cursor.canReadDrafts === hasPermission(member, 'readDrafts')
    ? { cursor }
    : { cursor: null, reset: 'access_changed' };
}

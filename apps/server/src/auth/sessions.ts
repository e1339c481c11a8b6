import { createHash } from 'node:crypto';

import { MS_PER_DAY } from '@sop/domain';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { createRandomId } from '../random-id';
import type { SessionIdentity } from './access-tokens';

/** A session ends when it has not been refreshed for this long. */
const SESSION_IDLE_TIMEOUT_MS = 90 * MS_PER_DAY;
const REFRESH_TOKEN_BYTE_COUNT = 32;

/** Not keyed: the token is too long to guess, and sessions then survive a change of the signing secret. */
function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

export async function createSession(
  database: Database,
  userId: string,
  timeMs: number,
): Promise<{ sessionId: string; refreshToken: string }> {
  const sessionId = createRandomId();
  const refreshToken = createRandomId(REFRESH_TOKEN_BYTE_COUNT);
  await database
    .insertInto('sessions')
    .values({
      id: sessionId,
      userId,
      refreshTokenHash: hashRefreshToken(refreshToken),
      expiresAtMs: timeMs + SESSION_IDLE_TIMEOUT_MS,
    })
    .execute();
  return { sessionId, refreshToken };
}

export async function extendSession(context: ServerContext, refreshToken: string): Promise<SessionIdentity> {
  const timeMs = context.clock.getTimeMs();
  const session = await context.database
    .updateTable('sessions')
    .set({ expiresAtMs: timeMs + SESSION_IDLE_TIMEOUT_MS })
    .where('refreshTokenHash', '=', hashRefreshToken(refreshToken))
    .where('expiresAtMs', '>', timeMs)
    .returning(['id as sessionId', 'userId'])
    .executeTakeFirst();
  if (!session) throw new ApiError('session_ended', 'refreshToken belongs to no current session');
  return session;
}

/** Throws session_ended when the session has been revoked. A route that waits calls this again afterwards. */
export async function requireSession(database: Database, sessionId: string): Promise<void> {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new ApiError('session_ended', `session ${sessionId} has ended`);
}

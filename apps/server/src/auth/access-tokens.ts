import { webcrypto } from 'node:crypto';

import { MS_PER_MINUTE } from '@sop/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { ServerConfig } from '../config';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { computeKeyedHash } from './keyed-hash';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
const ALGORITHM = 'HS256';

const claimsSchema = z.object({ sub: z.string(), sid: z.string() });

export interface SessionIdentity {
  userId: string;
  sessionId: string;
}

export function createAccessTokenKey(config: ServerConfig): Promise<webcrypto.CryptoKey> {
  const keyBytes = Buffer.from(computeKeyedHash(config, 'access token key'), 'base64url');
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return webcrypto.subtle.importKey('raw', keyBytes, algorithm, false, ['sign', 'verify']);
}

/**
 * Every sync request carries this token, so `scope` lists the user's roles once and not for each team.
 * It grants nothing: each route checks the current membership.
 */
export async function createAccessToken(
  { database, clock, accessTokenKey }: ServerContext,
  { userId, sessionId }: SessionIdentity,
): Promise<string> {
  const members = await database
    .selectFrom('members')
    .select('roles')
    .where('userId', '=', userId)
    .where('removedAtMs', 'is', null)
    .execute();
  const scope = [...new Set(members.flatMap(({ roles }) => roles))].sort().join(' ');
  return new SignJWT({ sub: userId, sid: sessionId, scope })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(new Date(clock.getTimeMs() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(accessTokenKey);
}

export async function verifyAccessToken(context: ServerContext, token: string): Promise<SessionIdentity> {
  try {
    const { payload } = await jwtVerify(token, context.accessTokenKey, {
      algorithms: [ALGORITHM],
      currentDate: new Date(context.clock.getTimeMs()),
    });
    const { sub, sid } = claimsSchema.parse(payload);
    return { userId: sub, sessionId: sid };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('token_invalid', `the access token is not valid: ${error.code}`);
  }
}

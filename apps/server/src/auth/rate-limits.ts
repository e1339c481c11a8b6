import { MS_PER_MINUTE } from '@sop/domain';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { computeKeyedHash } from './keyed-hash';

export const RATE_LIMIT_WINDOW_MS = 10 * MS_PER_MINUTE;

/**
 * Requests allowed in one window. A limit per email exceeds twice its limit per email and network, because
 * one window can overlap two of another counter. So a stranger on one network cannot use it up.
 */
export const RATE_LIMITS = {
  codesPerNetwork: 100,
  codesPerEmailAndNetwork: 5,
  codesPerEmail: 12,
  guessesPerNetwork: 200,
  guessesPerEmailAndNetwork: 5,
  guessesPerEmail: 12,
  inviteGuessesPerNetwork: 200,
  inviteGuessesPerUser: 10,
  docxDownloadsPerLink: 60,
};

export interface RateLimitCounter {
  name: keyof typeof RATE_LIMITS;
  subject: string;
}

/** Returns the IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber holds all of it. */
export function getNetworkKey(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function getCounterKey({ config }: ServerContext, { name, subject }: RateLimitCounter): string {
  return computeKeyedHash(config, 'rate limit', name, subject);
}

/** Counts one request on each counter in turn. The first that is over its limit throws, and spares the rest. */
export async function consumeRateLimits(context: ServerContext, counters: RateLimitCounter[]): Promise<void> {
  const timeMs = context.clock.getTimeMs();
  const isExpired = sql`rate_limits.expires_at_ms <= ${timeMs}`;
  for (const counter of counters) {
    const { requestCount } = await context.database
      .insertInto('rateLimits')
      .values({
        key: getCounterKey(context, counter),
        requestCount: 1,
        expiresAtMs: timeMs + RATE_LIMIT_WINDOW_MS,
      })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          requestCount: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
          expiresAtMs: sql`case when ${isExpired} then excluded.expires_at_ms else rate_limits.expires_at_ms end`,
        }),
      )
      .returning('requestCount')
      .executeTakeFirstOrThrow();
    if (requestCount > RATE_LIMITS[counter.name]) {
      throw new ApiError('rate_limited', `${counter.name} exceeds ${RATE_LIMITS[counter.name]}`);
    }
  }
}

export async function resetRateLimits(context: ServerContext, counters: RateLimitCounter[]): Promise<void> {
  const keys = counters.map((counter) => getCounterKey(context, counter));
  await context.database.deleteFrom('rateLimits').where('key', 'in', keys).execute();
}

/** Takes back one request from each counter, after a failure that was not the caller's. */
export async function refundRateLimits(context: ServerContext, counters: RateLimitCounter[]): Promise<void> {
  const keys = counters.map((counter) => getCounterKey(context, counter));
  await context.database
    .updateTable('rateLimits')
    .set((eb) => ({ requestCount: eb('requestCount', '-', 1) }))
    .where('key', 'in', keys)
    .execute();
}

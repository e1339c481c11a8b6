import { randomInt } from 'node:crypto';

import { MS_PER_MINUTE, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, type User } from '@sop/domain';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { MailMessage } from '../mail/mailer';
import { createRandomId } from '../random-id';
import { createAccessToken } from './access-tokens';
import { computeKeyedHash } from './keyed-hash';
import {
  consumeRateLimits,
  getNetworkKey,
  refundRateLimits,
  resetRateLimits,
  type RateLimitCounter,
} from './rate-limits';
import { createSession } from './sessions';

interface SignInResult {
  accessToken: string;
  refreshToken: string;
  user: User;
}

function listEmailCounters(kind: 'codes' | 'guesses', email: string, ip: string): RateLimitCounter[] {
  return [
    { name: `${kind}PerEmailAndNetwork`, subject: `${email} ${getNetworkKey(ip)}` },
    { name: `${kind}PerEmail`, subject: email },
  ];
}

function createCodeMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your SOP Builder sign-in code`,
    text: [
      `Your sign-in code is ${code}.`,
      `Enter it in SOP Builder within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once, and replaces any earlier code.`,
      'If you did not ask for it, ignore this email. Never give the code to anyone.',
    ].join('\n\n'),
  };
}

/** Never reads the users table, so neither the answer nor its timing tells whether `email` has an account. */
export async function sendSignInCode(context: ServerContext, email: string, ip: string): Promise<void> {
  const { config, database, clock, mailer } = context;
  const emailCounters = listEmailCounters('codes', email, ip);
  await consumeRateLimits(context, [
    { name: 'codesPerNetwork', subject: getNetworkKey(ip) },
    ...emailCounters,
  ]);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    emailHash: computeKeyedHash(config, 'email', email),
    codeHash: computeKeyedHash(config, 'sign-in code', email, code),
    expiresAtMs: clock.getTimeMs() + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE,
  };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();

  try {
    // The outbox is not used, because it would store the code as plain text.
    await mailer.sendMail(createCodeMail(email, code));
  } catch (error) {
    await refundRateLimits(context, emailCounters);
    throw new ApiError('unavailable', 'the mail server did not accept the message', { cause: error });
  }
}

function findOrCreateUser(database: Database, email: string, timeMs: number): Promise<User> {
  return (
    database
      .insertInto('users')
      .values({ id: createRandomId(), email, displayName: '', createdAtMs: timeMs })
      // "do nothing" would return no row for an existing user.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'email', 'displayName'])
      .executeTakeFirstOrThrow()
  );
}

export async function verifySignInCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  ip: string,
): Promise<SignInResult> {
  const { config, database, clock } = context;
  // The guess is counted before it is checked, so concurrent guesses cannot exceed the limits.
  const guessCounters = listEmailCounters('guesses', email, ip);
  await consumeRateLimits(context, [
    { name: 'guessesPerNetwork', subject: getNetworkKey(ip) },
    ...guessCounters,
  ]);

  const timeMs = clock.getTimeMs();
  const { user, sessionId, refreshToken } = await database.transaction().execute(async (transaction) => {
    // Only one of several concurrent requests can delete the row.
    const { numDeletedRows } = await transaction
      .deleteFrom('signInCodes')
      .where('emailHash', '=', computeKeyedHash(config, 'email', email))
      .where('codeHash', '=', computeKeyedHash(config, 'sign-in code', email, code))
      .where('expiresAtMs', '>', timeMs)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw new ApiError('code_invalid', 'code is wrong, expired or already used');
    const user = await findOrCreateUser(transaction, email, timeMs);
    return { user, ...(await createSession(transaction, user.id, timeMs)) };
  });

  await resetRateLimits(context, [...listEmailCounters('codes', email, ip), ...guessCounters]);
  return {
    accessToken: await createAccessToken(context, { userId: user.id, sessionId }),
    refreshToken,
    user,
  };
}

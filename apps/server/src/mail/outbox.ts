import { MS_PER_MINUTE } from '@sop/domain';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Selectable } from 'kysely';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { registerPeriodicTask } from '../periodic-task';
import type { MailMessage } from './mailer';

type OutboxRow = Selectable<Tables['mailOutbox']>;

const POLL_INTERVAL_MS = 1000;
/** A claimed message is hidden from other instances for this long, which exceeds the SMTP timeouts. */
const CLAIM_DURATION_MS = 5 * MS_PER_MINUTE;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * MS_PER_MINUTE;
/** About two days of retries. */
export const MAX_MAIL_ATTEMPT_COUNT = 100;

/** Queues `message`. It is sent at least once if `transaction` commits, and never otherwise. */
export async function enqueueMail(transaction: Database, { to, subject, text }: MailMessage): Promise<void> {
  // PostgreSQL's text type cannot hold NUL, and the subject and text may quote what a user typed.
  const removeNul = (value: string): string => value.replaceAll('\0', '');
  await transaction
    .insertInto('mailOutbox')
    .values({ recipient: to, subject: removeNul(subject), body: removeNul(text) })
    .execute();
}

function claimDueMail({ database, clock }: ServerContext): Promise<OutboxRow | undefined> {
  const timeMs = clock.getTimeMs();
  const dueMailId = database
    .selectFrom('mailOutbox')
    .select('id')
    .where('nextAttemptAtMs', '<=', timeMs)
    .orderBy('nextAttemptAtMs')
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('mailOutbox')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1), nextAttemptAtMs: timeMs + CLAIM_DURATION_MS }))
    .where('id', '=', dueMailId)
    .returningAll()
    .executeTakeFirst();
}

async function sendClaimedMail(
  context: ServerContext,
  log: FastifyBaseLogger,
  mail: OutboxRow,
): Promise<void> {
  const { database, clock, mailer } = context;
  const { id, attemptCount } = mail;
  try {
    await mailer.sendMail({ to: mail.recipient, subject: mail.subject, text: mail.body });
  } catch (error) {
    if (attemptCount < MAX_MAIL_ATTEMPT_COUNT) {
      log.warn({ err: error, mailId: id, attemptCount }, 'mail not sent, will retry');
      const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
      const nextAttemptAtMs = clock.getTimeMs() + retryDelayMs;
      await database.updateTable('mailOutbox').set({ nextAttemptAtMs }).where('id', '=', id).execute();
      return;
    }
    log.error({ err: error, mailId: id, attemptCount }, 'mail dropped after its last attempt');
  }
  await database.deleteFrom('mailOutbox').where('id', '=', id).execute();
}

export async function sendDueMail(
  context: ServerContext,
  log: FastifyBaseLogger,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const mail = await claimDueMail(context);
    if (!mail) return;
    await sendClaimedMail(context, log, mail);
  }
}

export function registerMailSender(app: FastifyInstance, context: ServerContext): void {
  registerPeriodicTask(app, {
    name: 'send mail',
    intervalMs: POLL_INTERVAL_MS,
    run: (signal) => sendDueMail(context, app.log, signal),
  });
}

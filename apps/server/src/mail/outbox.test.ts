import { createUniqueEmail, startTestServer } from '@sop/dev-server/testing';
import { MS_PER_MINUTE } from '@sop/domain';
import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { enqueueMail, MAX_MAIL_ATTEMPT_COUNT, sendDueMail } from './outbox';

const WAIT_OPTIONS = { timeout: 20_000 };

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => void (server.inbox.isRefusingMail = false));

function buildMessage(overrides = {}) {
  return { to: createUniqueEmail(), subject: 'Review requested', text: 'Pump P-3 lockout', ...overrides };
}

function listReceivedMail({ to }) {
  return server.inbox.messages.filter((message) => message.to === to);
}

function listOutboxRows({ to }) {
  return server.database.selectFrom('mailOutbox').selectAll().where('recipient', '=', to).execute();
}

function waitUntilOutboxIsEmpty(message) {
  return vi.waitFor(async () => expect(await listOutboxRows(message)).toEqual([]), WAIT_OPTIONS);
}

it('sends queued mail by itself', async () => {
  const message = buildMessage();

  await enqueueMail(server.database, message);

  await vi.waitFor(() => expect(listReceivedMail(message)).toMatchObject([message]), WAIT_OPTIONS);
});

it('sends each message once when two instances send together', async () => {
  const instances = [server, await server.startInstance()];
  const message = buildMessage();
  for (let index = 0; index < 6; index += 1) await enqueueMail(server.database, message);

  await Promise.all(instances.map(({ context, app }) => sendDueMail(context, app.log)));

  await waitUntilOutboxIsEmpty(message);
  expect(listReceivedMail(message)).toHaveLength(6);
});

it('retries after the mail server has refused a message', async () => {
  const message = buildMessage();
  server.inbox.isRefusingMail = true;
  await enqueueMail(server.database, message);
  await vi.waitFor(() => expect(server.logLines.join('')).toContain('will retry'), WAIT_OPTIONS);

  server.inbox.isRefusingMail = false;
  server.clock.advanceTime(MS_PER_MINUTE);

  await vi.waitFor(() => expect(listReceivedMail(message)).toHaveLength(1), WAIT_OPTIONS);
});

it('drops a message after its last attempt', async () => {
  const message = buildMessage();
  server.inbox.isRefusingMail = true;

  await server.database
    .insertInto('mailOutbox')
    .values({ recipient: message.to, subject: '', body: '', attemptCount: MAX_MAIL_ATTEMPT_COUNT - 1 })
    .execute();

  await waitUntilOutboxIsEmpty(message);
  expect(server.logLines.join('')).toContain('mail dropped');
});

it('keeps NUL and a line break in a subject from breaking the message', async () => {
  const message = buildMessage({ subject: 'Pump\0\r\nBcc: other@example.com' });

  await enqueueMail(server.database, message);

  await waitUntilOutboxIsEmpty(message);
  expect(listReceivedMail(message)).toMatchObject([{ subject: 'Pump Bcc: other@example.com' }]);
});

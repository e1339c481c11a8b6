import { getSyncStatus, requestSignInCode } from '@sop/client';
import { createUniqueEmail, getSignInCode, startSmtpInbox, startTestServer } from '@sop/dev-server/testing';
import { MS_PER_MINUTE } from '@sop/domain';
import { createSubmittedSop } from '@sop/fakes';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { createMemberDevice, createOwnerDevice } from '../teams/support/team-devices';

let server, owner, author;
beforeEach(async () => {
  server = await startTestServer();
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  await server.inbox.close();
  return () => server.close();
});

async function restartInbox() {
  const inbox = await startSmtpInbox(Number(new URL(server.inbox.smtpUrl).port));
  onTestFinished(() => inbox.close());
  return inbox;
}

it('says that a sign-in code could not be sent', async () => {
  await expect(requestSignInCode(author.session, server.url, createUniqueEmail())).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

it('sends a sign-in code once SMTP is back, however often the user tried meanwhile', async () => {
  const email = createUniqueEmail();
  const requestCode = () => requestSignInCode(author.session, server.url, email);
  await Promise.allSettled(Array.from({ length: 5 }, requestCode));
  const inbox = await restartInbox();

  await requestCode();

  expect(getSignInCode(inbox, email)).toMatch(/^\d{6}$/);
});

it('accepts a submission, and mails its approver once SMTP is back', async () => {
  await createSubmittedSop(author.client);
  await author.sync();
  expect(await getSyncStatus(author.client)).toMatchObject({ failure: null, waitingChangeCount: 0 });
  await server.sendDueMail();
  await vi.waitUntil(() => server.logLines.some((line) => line.includes('will retry')), { timeout: 30_000 });
  const inbox = await restartInbox();

  await vi.waitUntil(
    async () => {
      server.clock.advanceTime(MS_PER_MINUTE);
      await server.sendDueMail();
      return inbox.messages.length > 0;
    },
    { timeout: 30_000 },
  );

  expect(inbox.messages[0].to).toBe(owner.email);
});

import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAtMs: number;
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  /** While true, the server answers every message with a temporary failure. */
  isRefusingMail: boolean;
  close(): Promise<void>;
}

const CLOSE_TIMEOUT_MS = 100;

/** Starts an SMTP server on loopback, which keeps every message in memory. By default it takes a free port. */
export async function startSmtpInbox(port = 0): Promise<SmtpInbox> {
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onMailFrom(_address, _session, callback) {
      callback(
        inbox.isRefusingMail ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : null,
      );
    },
    onData(stream, session, callback) {
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            messages.push({ to: address, subject, text: text.trimEnd(), receivedAtMs: Date.now() });
          }
          callback();
        }, callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  server.listen(port, '127.0.0.1');
  await once(server.server, 'listening');
  const address = server.server.address();
  if (address === null || typeof address === 'string') throw new Error('the SMTP server has no TCP port');

  const inbox: SmtpInbox = {
    smtpUrl: `smtp://127.0.0.1:${address.port}`,
    messages,
    isRefusingMail: false,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return inbox;
}

/** Returns the sign-in code in the latest message to `email` that has one. */
export function getSignInCode({ messages }: Pick<SmtpInbox, 'messages'>, email: string): string {
  const code = messages
    .filter(({ to }) => to === email.toLowerCase())
    .flatMap(({ text }) => /sign-in code is (\d+)/.exec(text)?.[1] ?? [])
    .at(-1);
  if (!code) throw new Error(`the inbox has no sign-in code for ${email}`);
  return code;
}

import { escapeHtml } from '@sop/documents/html';
import Fastify, { type FastifyInstance } from 'fastify';

import type { ReceivedMail, SmtpInbox } from './smtp-inbox';

const POLL_INTERVAL_MS = 1000;

const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 14px/1.45 system-ui, sans-serif; }
  body { max-width: 40rem; margin: 0 auto; padding: 16px; overflow-wrap: anywhere; }
  h1 { margin: 0 0 12px; font-size: 18px; }
  h2 { margin: 2px 0 6px; font-size: 15px; }
  article { padding: 12px 0; border-top: 1px solid #8886; }
  header { display: flex; gap: 12px; justify-content: space-between; font-size: 12px; opacity: 0.75; }
  time { flex: none; }
  p { margin: 0; white-space: pre-wrap; }
`;

/** Reloads only when a message has arrived, so that a code can be selected and copied. */
function createReloadScript(messageCount: number): string {
  return `setInterval(async () => {
    const response = await fetch('/messages').catch(() => null);
    if (response?.ok && (await response.json()).length !== ${messageCount}) location.reload();
  }, ${POLL_INTERVAL_MS});`;
}

function renderMessage({ to, subject, text, receivedAtMs }: ReceivedMail): string {
  return `<article>
    <header><span>To ${escapeHtml(to)}</span><time>${new Date(receivedAtMs).toLocaleTimeString()}</time></header>
    <h2>${escapeHtml(subject)}</h2>
    <p>${escapeHtml(text)}</p>
  </article>`;
}

function renderInboxPage(messages: ReceivedMail[]): string {
  const list = messages.toReversed().map(renderMessage).join('');
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Inbox</title><style>${STYLE_SHEET}</style>
    <main><h1>Inbox</h1>${list || '<p>No mail yet. Sign-in codes and review emails appear here.</p>'}</main>
    <script>${createReloadScript(messages.length)}</script></html>`;
}

/** Returns an app that shows `inbox` as a page at `/`, and as JSON at `/messages`, oldest first. */
export function createInboxApp(inbox: SmtpInbox): FastifyInstance {
  const app = Fastify();
  app.get('/', (_request, reply) => reply.type('text/html').send(renderInboxPage(inbox.messages)));
  app.get('/messages', async () => inbox.messages);
  return app;
}

import { escapeHtml } from '@sop/documents/html';

import { MICROSOFT_EMAIL } from './fake-authority';

const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif; }
  body { max-width: 24rem; margin: 0 auto; padding: 32px 20px; background: Canvas; }
  h1 { margin: 0 0 8px; font-size: 22px; }
  code { overflow-wrap: anywhere; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin-top: 8px; font: inherit; }
  input { margin-bottom: 12px; padding: 0 12px; }
`;

/** Returns a form that sends the authorization request `query` to `consentPath`, with the user's answer. */
export function renderSignInPage(query: URLSearchParams, consentPath: string): string {
  const hiddenInputs = [...query].map(
    ([name, value]) => `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  const email = query.get('login_hint') ?? MICROSOFT_EMAIL;
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fake Microsoft sign-in</title><style>${STYLE_SHEET}</style>
    <main><h1>Fake Microsoft sign-in</h1>
    <p>Any address works. Devices that use the same one share a OneDrive.</p>
    <p>SOP Builder asks for <code>${escapeHtml(query.get('scope') ?? '')}</code></p>
    <form action="${consentPath}">${hiddenInputs.join('')}
      <label>Email<input type="email" name="email" value="${escapeHtml(email)}" required></label>
      <button>Accept</button>
      <button name="declined" formnovalidate>Cancel</button>
    </form></main></html>`;
}

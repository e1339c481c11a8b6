import { createHash } from 'node:crypto';

import { escapeHtml } from '@sop/documents/html';

import { STYLE_SHEET } from './style-sheet';

const PRINT_SCRIPT = `document.getElementById('print')?.addEventListener('click', () => print());`;

/** From Lucide (ISC licence). */
const ICON_SHAPES = {
  approved: '<circle cx="12" cy="12" r="10"/><path d="m9 12 2 2 4-4"/>',
  alert: '<circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>',
  clock: '<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>',
  download: '<path d="M12 15V3M21 15v4a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-4M7 10l5 5 5-5"/>',
  printer:
    '<path d="M6 18H4a2 2 0 0 1-2-2v-5a2 2 0 0 1 2-2h16a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2h-2M6 9V3a1 1 0 0 1 1-1h10a1 1 0 0 1 1 1v6"/><rect x="6" y="14" width="12" height="8" rx="1"/>',
  brokenLink: '<path d="M9 17H7A5 5 0 0 1 7 7M15 7h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20"/>',
};

export type IconName = keyof typeof ICON_SHAPES;

function formatHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/** For every response behind a share link's token. */
export const SHARE_HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    "img-src 'self'",
    "font-src 'self'",
    `script-src ${formatHashSource(PRINT_SCRIPT)}`,
    `style-src ${formatHashSource(STYLE_SHEET)}`,
    // The document sizes its photos and columns with style attributes, which hold only numbers.
    "style-src-attr 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex, nofollow',
};

export function renderIcon(name: IconName): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${ICON_SHAPES[name]}</svg>`;
}

export function renderFrame(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
${bodyHtml}
<script>${PRINT_SCRIPT}</script>
</body>
</html>`;
}

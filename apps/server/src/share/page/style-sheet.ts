import { COLORS, CONTENT_RULES, WATERMARK_OPACITY } from '@sop/documents/html';

import { FONT_RULES } from './fonts';

/** The app's light and dark themes. */
const THEME_RULES = `
:root { color-scheme: light dark; --background: #F4F6F7; --surface: #FFFFFF; --surface-muted: ${COLORS.surfaceMuted}; --border: ${COLORS.divider}; --text: ${COLORS.text}; --text-muted: ${COLORS.textMuted}; --primary: ${COLORS.link}; --on-primary: #FFFFFF; --success: #14692F; --success-subtle: #DFF3E4; --danger: ${COLORS.danger}; --danger-subtle: ${COLORS.dangerSubtle}; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0B1417; --surface: #142126; --surface-muted: #1E3037; --border: #2A3F47; --text: #EDF3F4; --text-muted: #9DB1B8; --primary: #5CD0D8; --on-primary: #04262B; --success: #79D994; --success-subtle: #13351F; --danger: #FF9AA0; --danger-subtle: #47161B; }
}`;

const FRAME_RULES = `
body { padding: 0; font-size: 1rem; background: var(--background); color: var(--text); }
.icon { flex: none; width: 1.25em; height: 1.25em; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.toolbar { position: sticky; top: 0; z-index: 1; display: flex; gap: 8px; align-items: center; padding: 10px max(16px, 50% - 440px); border-bottom: 1px solid var(--border); background: var(--surface); }
.status { display: inline-flex; gap: 6px; align-items: center; margin-right: auto; padding: 5px 10px; border-radius: 7px; background: var(--success-subtle); color: var(--success); font-size: 0.875rem; font-weight: 700; }
.status.withdrawn { background: var(--danger-subtle); color: var(--danger); }
.button { display: inline-flex; flex: none; gap: 8px; align-items: center; justify-content: center; min-height: 48px; padding: 0 16px; border: 0; border-radius: 14px; background: var(--surface-muted); color: var(--text); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer; }
.button.primary { background: var(--primary); color: var(--on-primary); }
.button:hover, .button:active { opacity: 0.85; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.sheet { max-width: min(880px, 100% - 32px); margin: 24px auto 0; padding: 40px 48px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.link-note { max-width: 880px; margin: 0 auto; padding: 20px 16px 40px; color: var(--text-muted); font-size: 0.875rem; text-align: center; }
.print-header, .print-footer, .watermark { display: none; }
.notice { display: flex; flex-direction: column; gap: 12px; align-items: center; max-width: 28rem; margin: 0 auto; padding: 22vh 24px 48px; text-align: center; }
.notice .icon { width: 72px; height: 72px; margin-bottom: 8px; padding: 20px; overflow: visible; border-radius: 20px; background: var(--surface-muted); color: var(--primary); }
.notice h1 { margin: 0; font-size: 1.5rem; }
.notice p { color: var(--text-muted); }`;

/** Enlarges the printed document for a screen. `!important` overrides the print sizes in style attributes. */
const DOCUMENT_RULES = `
h1 { margin: 2px 0 20px; font-size: 1.875rem; }
h2 { padding: 28px 0 10px; font-size: 1.1875rem; }
h3 { margin: 12px 0; padding: 8px 12px; border-radius: 7px; background: var(--surface-muted); font-size: 1rem; }
a { color: var(--primary); }
img { border-radius: 12px; background: var(--surface-muted); color: var(--text-muted); }
.overline, .approval-record, .detail span { color: var(--text-muted); }
.overline, figcaption, .critical, thead th { font-size: 0.875rem; }
.symbol { width: 1em; height: 1em; vertical-align: -0.13em; }
.banner { margin-bottom: 20px; padding: 12px 16px; border-color: var(--danger); border-radius: 14px; background: var(--danger-subtle); }
.banner strong { color: var(--danger); font-size: 1.1875rem; }
table, .detail { font-size: 0.9375rem; }
th, td { padding: 8px 10px; border-color: var(--border); }
table { table-layout: auto; }
th { white-space: nowrap; }
thead th { background: var(--surface-muted); }
.detail { padding: 4px 0 0 8em; }
table + .detail { padding-top: 16px; }
.detail span { width: 8em; margin-left: -8em; }
.column h2 { padding-bottom: 4px; }
.ppe-item { padding: 5px 24px 5px 0; }
.ppe-item svg { width: 44px; height: 44px; margin-right: 10px; }
.note { margin: 4px 0 12px; overflow: hidden; border-radius: 12px; }
.note p { padding: 10px 14px; }
.note .signal-word { padding: 6px 14px; border-radius: 0; }
.step { padding-top: 16px; }
.step-row { display: flex; flex-direction: row-reverse; gap: 12px 24px; align-items: flex-start; padding-bottom: 16px; border-color: var(--border); }
.step-row .photo { flex: none; width: 300px !important; }
.step-body, .photo + .step-body { flex: 1; min-width: 0; margin: 0 0 0 2.75rem; }
.step-number { width: 2rem; height: 2rem; margin: -0.3rem 0.75rem -0.3rem -2.75rem; border-radius: 50%; background: var(--text); color: var(--surface); font-size: 0.9375rem; line-height: 2rem; }
.critical { margin-top: 8px; padding: 3px 8px; border-radius: 7px; background: var(--danger-subtle); color: var(--danger); }
.check { margin-top: 8px; padding-left: 26px; }
.check::before { width: 14px; height: 14px; margin: 3px 0 0 -26px; }
figure .photo { width: 100% !important; }
.reference { margin: 0 0 8px 20px; }
.approval-record { padding-top: 28px; font-size: 0.8125rem; }`;

const NARROW_SCREEN_RULES = `
body { background: var(--surface); }
.button { padding: 0 14px; }
.long-label { position: absolute; overflow: hidden; width: 1px; height: 1px; clip-path: inset(50%); }
.sheet { max-width: none; margin: 0; padding: 20px 16px 24px; border-width: 0 0 1px; border-radius: 0; }
h1 { font-size: 1.625rem; }
thead { display: none; }
table, tbody, tr, th { display: block; }
tr { overflow: hidden; padding: 8px 0; border: 1px solid var(--border); border-radius: 14px; }
tr + tr { margin-top: 12px; }
tbody th { margin: -8px 0 8px; padding: 8px 14px; border: 0; background: var(--surface-muted); }
td { display: flex; gap: 10px; padding: 4px 14px; border: 0; }
td::before { flex: 0 0 36%; color: var(--text-muted); content: attr(data-heading); }
.column { display: block; width: auto; padding: 0; }
.ppe-item { width: 50%; min-width: 9rem; padding-right: 8px; }
.step-row { flex-direction: column-reverse; align-items: stretch; }
.step-row .photo, figure { width: 100% !important; }
figure { padding-right: 0; }`;

/** A table's header and footer groups repeat on every page. */
const PRINT_RULES = `
.toolbar, .link-note, .icon { display: none; }
.sheet { display: table; width: 100%; table-layout: fixed; }
.print-header { display: table-header-group; break-inside: avoid; }
.print-footer { display: table-footer-group; break-inside: avoid; }
.print-header p, .print-footer p { display: flex; gap: 12pt; justify-content: space-between; color: ${COLORS.textMuted}; font-size: 8.5pt; }
.print-header .qr-code { flex: none; width: 48pt; height: 48pt; }
.print-header p { align-items: flex-end; margin-bottom: 10pt; padding-bottom: 7pt; border-bottom: 0.75pt solid ${COLORS.border}; }
.print-header strong { flex: none; margin-left: auto; color: ${COLORS.text}; }
.print-footer p { padding-top: 10pt; }
.watermark { position: fixed; top: 45%; width: 100%; transform: rotate(-45deg); color: ${COLORS.danger}; font-size: 72pt; font-weight: 700; text-align: center; white-space: nowrap; opacity: ${WATERMARK_OPACITY}; }`;

export const STYLE_SHEET = `${FONT_RULES}
${CONTENT_RULES}
@page { margin: 36pt; }
@media screen {${THEME_RULES}${FRAME_RULES}${DOCUMENT_RULES}}
@media screen and (max-width: 700px) {${NARROW_SCREEN_RULES}}
@media screen and (max-width: 370px) { .button.primary .icon { display: none; } .status { padding: 5px 8px; font-size: 0.75rem; } }
@media print {${PRINT_RULES}}`;

import { SAFETY_LEVEL_STYLES, SAFETY_LEVELS } from '@sop/domain';

import { COLORS, FONT_SIZES, PHOTO_GAP, PICTOGRAM_SIZE, SMALL_PHOTO_BOX, STEP_NUMBER_WIDTH } from '../theme';
import type { ExportFonts, PageLayout } from '../types';
import { createDataUrl } from './data-url';

export function renderPageRule({ width, height, margins }: PageLayout): string {
  const { top, right, bottom, left } = margins;
  return `@page { size: ${width}pt ${height}pt; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
}

/** expo-print does not wait for fonts. With `swap`, a late font means another typeface, not blank text. */
export function renderFontFace(family: string, weight: number, bytes: Uint8Array): string {
  const url = createDataUrl('font/ttf', bytes);
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(${url}); }`;
}

const NOTE_LEVEL_RULES = SAFETY_LEVELS.map((level) => {
  const { backgroundColor, textColor } = SAFETY_LEVEL_STYLES[level];
  return `.${level} { border-color: ${backgroundColor}; }
.${level} .signal-word { background: ${backgroundColor}; color: ${textColor}; }`;
}).join('\n');

// Anything that can cross a page is a block, a float or a table: WebKit does not paginate flex or grid items.
// A term is an inline block, which unlike `nowrap` still wraps when it is wider than its line.
// Step numbers and labels are inline, because floated text comes out of order in the PDF's text layer.
export const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { padding-right: 0.75pt; font: ${FONT_SIZES.body}pt/1.4 'Plex Sans', sans-serif; color: ${COLORS.text}; font-variant-ligatures: none; overflow-wrap: anywhere; word-break: break-word; }
p, td, th, figcaption { white-space: pre-wrap; }
h1 { font-size: ${FONT_SIZES.title}pt; line-height: 1.2; margin-bottom: 12pt; }
h2 { font-size: ${FONT_SIZES.heading}pt; padding: 12pt 0 5pt; break-after: avoid; }
h3 { font-size: ${FONT_SIZES.subheading}pt; margin: 6pt 0; padding: 3pt 8pt; border-radius: 3pt; background: ${COLORS.surfaceMuted}; }
a { color: ${COLORS.link}; }
img { display: block; width: 100%; border-radius: 3pt; }
.photo { position: relative; max-width: 100%; }
.markup { position: absolute; top: 0; left: 0; width: 100%; height: 100%; font-weight: 700; text-anchor: middle; text-rendering: geometricPrecision; }
.term { display: inline-block; }
.qr-code { display: block; }
.unbroken, tr { break-inside: avoid; page-break-inside: avoid; }
.row { display: flow-root; }
.overline { color: ${COLORS.textMuted}; font-size: ${FONT_SIZES.table}pt; }
.symbol { width: 10pt; height: 10pt; margin-right: 4pt; vertical-align: -1.3pt; fill: currentColor; }

.banner { margin-bottom: 12pt; padding: 7pt 10pt; border: 1.5pt solid ${COLORS.danger}; border-radius: 4pt; background: ${COLORS.dangerSubtle}; }
.banner strong { display: block; font-size: ${FONT_SIZES.heading}pt; color: ${COLORS.danger}; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: ${FONT_SIZES.table}pt; }
th, td { padding: 4pt 6pt; border: 0.75pt solid ${COLORS.border}; text-align: left; vertical-align: top; }
thead th { background: ${COLORS.surfaceMuted}; font-size: ${FONT_SIZES.small}pt; }

.detail { padding: 1.5pt 0 0 81pt; font-size: ${FONT_SIZES.table}pt; }
table + .detail { padding-top: 7pt; }
.detail span { display: inline-block; width: 81pt; margin-left: -81pt; color: ${COLORS.textMuted}; }
.column { display: inline-block; vertical-align: top; width: 50%; padding-right: ${PHOTO_GAP}pt; }
.column h2 { padding-bottom: 1pt; }

.ppe-item { display: inline-flex; align-items: center; max-width: 100%; padding: 2pt 15pt 2pt 0; vertical-align: top; }
.ppe-item svg { flex: none; width: ${PICTOGRAM_SIZE}pt; height: ${PICTOGRAM_SIZE}pt; margin-right: 6pt; }

.note { margin: 2pt 0 7pt; border: 1pt solid; border-radius: 4pt; }
.note p { padding: 4pt 8pt; }
.note .signal-word { padding: 2pt 8pt; border-radius: 2pt 2pt 0 0; font-weight: 700; letter-spacing: 0.04em; }
${NOTE_LEVEL_RULES}

.step { padding-top: 7pt; }
h2 + .step { padding-top: 0; }
.step-row { padding-bottom: 7pt; border-bottom: 0.75pt solid ${COLORS.divider}; }
.step-number { display: inline-block; margin: -4pt ${STEP_NUMBER_WIDTH - 22}pt -4pt -${STEP_NUMBER_WIDTH}pt; vertical-align: top; width: 22pt; height: 22pt; border-radius: 11pt; background: ${COLORS.text}; color: #FFFFFF; font-size: ${FONT_SIZES.table}pt; font-weight: 700; line-height: 22pt; text-align: center; white-space: nowrap; }
.step-row .photo { float: right; }
.step-body { margin-left: ${STEP_NUMBER_WIDTH}pt; padding: 4pt 0; }
.photo + .step-body { margin-right: ${SMALL_PHOTO_BOX.width + PHOTO_GAP}pt; }
.critical { display: inline-block; margin-top: 5pt; padding: 1.5pt 6pt; border-radius: 4pt; background: ${COLORS.dangerSubtle}; color: ${COLORS.danger}; font-size: ${FONT_SIZES.table}pt; font-weight: 700; }
.check { margin-top: 5pt; padding-left: 17pt; }
.check::before { content: ''; float: left; width: 8pt; height: 8pt; margin: 2pt 0 0 -16pt; border: 1pt solid; border-radius: 2pt; }

figure { float: left; padding: 8pt ${PHOTO_GAP / 2}pt 6pt 0; }
figcaption { padding-top: 3pt; font-size: ${FONT_SIZES.table}pt; }
.reference { display: list-item; margin: 0 0 4pt 14pt; }
.approval-record { padding-top: 14pt; color: ${COLORS.textMuted}; font-size: ${FONT_SIZES.small}pt; }
`;

export function renderStyleSheet(layout: PageLayout, fonts: ExportFonts): string {
  return [
    renderPageRule(layout),
    renderFontFace('Plex Sans', 400, fonts.regular),
    renderFontFace('Plex Sans', 700, fonts.bold),
    CONTENT_RULES,
  ].join('\n');
}

import { PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';

import { COLORS, FONT_SIZES } from '../theme';
import type { PageLayout, PdfExportOptions } from '../types';
import { escapeHtml, renderHtmlPage } from './html';
import { drawStampText, embedStampFont } from './stamp-text';
import { renderFontFace, renderPageRule } from './style-sheet';

/** The height that is cut from the top of the printed line. It allows for WebKit's larger print scale. */
const STRIP_HEIGHT = 18;
const STRIP_BASELINE_FROM_BOTTOM = 7.5;

interface IdentifierLine {
  text: string;
  maxWidth: number;
}

type DrawIdentifier = (page: PDFPage, x: number, baselineY: number) => void;

function canEncodeText(font: PDFFont, text: string): boolean {
  const codePoints = new Set(font.getCharacterSet());
  return Array.from(text).every((character) => codePoints.has(character.codePointAt(0) ?? 0));
}

/** Prints `line` at the top left of a page without margins, with the system's fonts as a fallback. */
function printLine(
  line: IdentifierLine,
  pageLayout: PageLayout,
  options: PdfExportOptions,
): Promise<Uint8Array> {
  const layout = { ...pageLayout, margins: { top: 0, right: 0, bottom: 0, left: 0 } };
  const styleSheet = `${renderPageRule(layout)}
${renderFontFace('Plex Mono', 400, options.fonts.mono)}
body { margin: 0; -webkit-text-size-adjust: 100%; }
div { width: ${Math.floor((100 * line.maxWidth) / layout.width)}%; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; font: ${FONT_SIZES.small}pt/15pt 'Plex Mono', monospace; color: ${COLORS.textMuted}; }`;
  return options.renderPdf(renderHtmlPage(styleSheet, `<div>${escapeHtml(line.text)}</div>`), layout);
}

/**
 * Returns the function that draws the header's code and title. When the stamp font lacks a character,
 * such as a Chinese one, the web view prints the line and each page shows that print.
 */
export async function embedIdentifier(
  pdf: PDFDocument,
  line: IdentifierLine,
  layout: PageLayout,
  options: PdfExportOptions,
): Promise<DrawIdentifier> {
  const font = await embedStampFont(pdf, options.fonts.mono);
  if (canEncodeText(font, line.text)) {
    return (page, x, y) => drawStampText(page, line.text, { font, x, y, color: COLORS.textMuted });
  }

  const printedPage = (await PDFDocument.load(await printLine(line, layout, options))).getPage(0);
  const top = printedPage.getHeight();
  const strip = await pdf.embedPage(printedPage, {
    left: 0,
    right: line.maxWidth,
    top,
    bottom: top - STRIP_HEIGHT,
  });
  return (page, x, baselineY) => page.drawPage(strip, { x, y: baselineY - STRIP_BASELINE_FROM_BOTTOM });
}

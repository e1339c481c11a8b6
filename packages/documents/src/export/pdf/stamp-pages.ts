import {
  colorString,
  grayscale,
  ParseSpeeds,
  PDFDocument,
  radians,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { PrintModel } from '../model';
import { listPageLabelParts, type PageMarks } from '../page-marks';
import { reportProgress, STAGE_START_FRACTIONS } from '../progress';
import { traceQrCode } from '../qr-code';
import { COLORS, getContentWidth, HEADER_QR_CODE, WATERMARK_OPACITY } from '../theme';
import type { PageLayout, PdfExportOptions } from '../types';
import { embedIdentifier } from './identifier';
import { drawStampText, embedStampFont, measureStampText } from './stamp-text';

const HEADER_BASELINE_ABOVE_BODY = 19;
const HEADER_RULE_ABOVE_BODY = 10;
const HEADER_GAP = 12;
const FOOTER_BASELINE = 30;
const RULE_THICKNESS = 0.75;

const WATERMARK_DIAGONAL_FRACTION = 0.72;
const MAX_WATERMARK_FONT_SIZE = 96;
/** The height of IBM Plex Sans capitals, in em. */
const CAP_HEIGHT = 0.7;

/** Draws `text` centred on the page's diagonal, over the content so that no photo hides it. */
function drawWatermark(page: PDFPage, text: string, font: PDFFont): void {
  const { width, height } = page.getSize();
  const angle = Math.atan2(height, width);
  const widthPerPoint = font.widthOfTextAtSize(text, 1);
  const maxWidth = WATERMARK_DIAGONAL_FRACTION * Math.hypot(width, height);
  const size = Math.min(MAX_WATERMARK_FONT_SIZE, maxWidth / widthPerPoint);
  const halfWidth = (size * widthPerPoint) / 2;
  const halfHeight = (size * CAP_HEIGHT) / 2;
  page.drawText(text, {
    x: width / 2 - halfWidth * Math.cos(angle) + halfHeight * Math.sin(angle),
    y: height / 2 - halfWidth * Math.sin(angle) - halfHeight * Math.cos(angle),
    rotate: radians(angle),
    font,
    size,
    color: colorString(COLORS.danger).rgb,
    opacity: WATERMARK_OPACITY,
  });
}

/** Returns the function that draws the code of `link`. The PDF holds the code once, whatever its page count. */
async function embedQrCode(pdf: PDFDocument, link: string): Promise<(page: PDFPage, right: number) => void> {
  const { path, size: moduleCount } = traceQrCode(link);
  const codePage = (await PDFDocument.create()).addPage([moduleCount, moduleCount]);
  codePage.drawSvgPath(path, { x: 0, y: moduleCount, color: grayscale(0) });
  const qrCode = await pdf.embedPage(codePage);
  const { size, top } = HEADER_QR_CODE;
  return (page, right) =>
    page.drawPage(qrCode, { x: right - size, y: page.getHeight() - top - size, width: size, height: size });
}

type StampPage = (page: PDFPage, pageLabel: string) => void;

async function createPageStamper(
  pdf: PDFDocument,
  marks: PageMarks,
  layout: PageLayout,
  options: PdfExportOptions,
): Promise<StampPage> {
  const regularFont = await embedStampFont(pdf, options.fonts.regular);
  const boldFont = await embedStampFont(pdf, options.fonts.bold);
  const statusWidth = measureStampText(marks.statusAndRevision, boldFont);
  const drawQrCode = marks.link === null ? null : await embedQrCode(pdf, marks.link);
  const qrCodeWidth = drawQrCode ? HEADER_QR_CODE.size + HEADER_GAP : 0;
  const identifierLine = {
    text: marks.identifier,
    maxWidth: getContentWidth(layout) - qrCodeWidth - statusWidth - HEADER_GAP,
  };
  const drawIdentifier = await embedIdentifier(pdf, identifierLine, layout, options);

  return (page, pageLabel) => {
    const left = layout.margins.left;
    const right = page.getWidth() - layout.margins.right;
    const headerY = page.getHeight() - layout.margins.top + HEADER_BASELINE_ABOVE_BODY;
    const ruleY = page.getHeight() - layout.margins.top + HEADER_RULE_ABOVE_BODY;
    const footerStyle = { font: regularFont, y: FOOTER_BASELINE, color: COLORS.textMuted };

    drawIdentifier(page, left, headerY);
    drawStampText(page, marks.statusAndRevision, {
      font: boldFont,
      x: right - qrCodeWidth - statusWidth,
      y: headerY,
      color: marks.isWithdrawn ? COLORS.danger : COLORS.text,
    });
    drawQrCode?.(page, right);
    page.drawLine({
      start: { x: left, y: ruleY },
      end: { x: right, y: ruleY },
      thickness: RULE_THICKNESS,
      color: colorString(COLORS.border).rgb,
    });
    drawStampText(page, marks.footer, { ...footerStyle, x: left });
    drawStampText(page, pageLabel, { ...footerStyle, x: right - measureStampText(pageLabel, regularFont) });
    if (marks.watermark) drawWatermark(page, marks.watermark, boldFont);
  };
}

/** Adds the header, footer and watermark after printing, because iOS does not repeat fixed HTML elements. */
export async function stampPages(
  printedPdf: Uint8Array,
  { title, authorName, marks }: Pick<PrintModel, 'title' | 'authorName' | 'marks'>,
  layout: PageLayout,
  options: PdfExportOptions,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(printedPdf, { parseSpeed: ParseSpeeds.Medium });
  const pages = pdf.getPages();
  if (pages.length === 0) throw new Error('renderPdf returned a PDF with no pages.');

  const stampPage = await createPageStamper(pdf, marks, layout, options);
  const startFraction = STAGE_START_FRACTIONS.stamp;
  for (const [index, page] of pages.entries()) {
    const fraction = startFraction + ((1 - startFraction) * index) / pages.length;
    await reportProgress(options, { stage: 'stamp', fraction });
    stampPage(page, listPageLabelParts(index + 1, pages.length).join(''));
  }

  pdf.setTitle(title);
  pdf.setAuthor(authorName);
  return pdf.save();
}

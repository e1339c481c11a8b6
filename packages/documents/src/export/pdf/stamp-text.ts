import { colorString, type PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
// Not @cantoo/fontkit: it calls `new TextDecoder('ascii')` on import, and that throws on the phone.
import fontkit from '@pdf-lib/fontkit';

import { FONT_SIZES } from '../theme';

interface StampTextOptions {
  font: PDFFont;
  x: number;
  y: number;
  color: string;
}

export function embedStampFont(pdf: PDFDocument, bytes: Uint8Array): Promise<PDFFont> {
  pdf.registerFontkit(fontkit);
  return pdf.embedFont(bytes, { subset: true, features: { liga: false } });
}

export function measureStampText(text: string, font: PDFFont): number {
  return font.widthOfTextAtSize(text, FONT_SIZES.small);
}

export function drawStampText(page: PDFPage, text: string, options: StampTextOptions): void {
  page.drawText(text, { ...options, size: FONT_SIZES.small, color: colorString(options.color).rgb });
}

import { colorString, type PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
// Not @cantoo/fontkit: it calls `new TextDecoder('ascii')` on import, and that throws on the phone.
import fontkit from '@pdf-lib/fontkit';

import { FONT_SIZES } from '../theme';

const GLYPH_HEADER_BYTES = 10;

interface StampTextOptions {
  font: PDFFont;
  x: number;
  y: number;
  color: string;
}

export function embedStampFont(pdf: PDFDocument, bytes: Uint8Array): Promise<PDFFont> {
  // fontkit reads a header even for an empty glyph, and IBM Plex Mono's space is at the end of its file.
  const paddedBytes = new Uint8Array(bytes.length + GLYPH_HEADER_BYTES);
  paddedBytes.set(bytes);
  pdf.registerFontkit(fontkit);
  // No `subset`: pdf-lib calls this fontkit's subset encoder with the arguments of a later version.
  return pdf.embedFont(paddedBytes, { features: { liga: false } });
}

export function measureStampText(text: string, font: PDFFont): number {
  return font.widthOfTextAtSize(text, FONT_SIZES.small);
}

export function drawStampText(page: PDFPage, text: string, options: StampTextOptions): void {
  page.drawText(text, { ...options, size: FONT_SIZES.small, color: colorString(options.color).rgb });
}

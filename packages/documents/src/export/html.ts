// What a web page needs to show the same document as the PDF.
export { createPrintModel } from './create-model';
export type { PrintModel } from './model';
export { escapeHtml } from './pdf/html';
export { renderBody } from './pdf/render-body';
export { CONTENT_RULES } from './pdf/style-sheet';
export { renderQrCode, traceQrCode } from './qr-code';
export { COLORS, WATERMARK_OPACITY } from './theme';

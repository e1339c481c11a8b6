import type { PaperSize, Size } from '@sop/domain';

import type { PageMarks } from './page-marks';
import type { PageLayout } from './types';

/** The app's light theme, with a darker table border that survives a photocopier. */
export const COLORS = {
  text: '#0F1E24',
  textMuted: '#51636B',
  border: '#C3CDD1',
  divider: '#D9E0E3',
  surfaceMuted: '#E9EEF0',
  link: '#0A5C66',
  danger: '#B3202C',
  dangerSubtle: '#FCE5E6',
};

/** In points, like every length in this package unless its name gives another unit. */
export const FONT_SIZES = { title: 22, heading: 12.5, subheading: 11, body: 10, table: 9.5, small: 8.5 };

export const WATERMARK_OPACITY = 0.13;
export const PICTOGRAM_SIZE = 26;
export const STEP_NUMBER_WIDTH = 30;
export const PHOTO_GAP = 12;

/** The header and the footer are drawn inside the top and bottom margins. */
const MARGINS = { top: 58, right: 36, bottom: 54, left: 36 };

/** Whole numbers, because expo-print's Android module declares the page size as Int. */
const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  letter: { width: 612, height: 792, margins: MARGINS },
  a4: { width: 595, height: 842, margins: MARGINS },
};

/** The QR code stands at the right end of the header. `gap` exceeds its quiet zone of four modules. */
export const HEADER_QR_CODE = { size: 48, top: 20, gap: 7 };
const QR_CODE_TOP_MARGIN = 85;

export function getPageLayout(paperSize: PaperSize, { link }: Pick<PageMarks, 'link'>): PageLayout {
  const layout = PAGE_LAYOUTS[paperSize];
  return link === null ? layout : { ...layout, margins: { ...layout.margins, top: QR_CODE_TOP_MARGIN } };
}

export type { Size };

/** A photo is scaled to fit its box. Three small boxes, or one large one, fit across both paper sizes. */
export const SMALL_PHOTO_BOX: Size = { width: 166, height: 166 };
export const LARGE_PHOTO_BOX: Size = { width: 480, height: 280 };
export const SMALL_PHOTOS_PER_ROW = 3;

export function getContentWidth({ width, margins }: Pick<PageLayout, 'width' | 'margins'>): number {
  return width - margins.left - margins.right;
}

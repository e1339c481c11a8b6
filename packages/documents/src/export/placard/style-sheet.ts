import type { EnergyType } from '@sop/domain';

import { COLORS, PHOTO_GAP, type Size } from '../theme';

export interface FrontPageFormat {
  fontSize: number;
  /** The height of one row of photos, or of two rows together, without their tags. */
  photoAreaHeight: number;
  maxPhotosPerRow: number;
  /** False when the PPE, the safety notes and the control table follow on the second page. */
  hasPrecautions: boolean;
}

/** From the roomiest to the densest. */
export const FRONT_PAGE_FORMATS: FrontPageFormat[] = [
  { fontSize: 10.5, photoAreaHeight: 220, maxPhotosPerRow: 3, hasPrecautions: true },
  { fontSize: 9, photoAreaHeight: 176, maxPhotosPerRow: 3, hasPrecautions: true },
  { fontSize: 8.25, photoAreaHeight: 84, maxPhotosPerRow: 6, hasPrecautions: true },
  { fontSize: 7.5, photoAreaHeight: 84, maxPhotosPerRow: 6, hasPrecautions: true },
  { fontSize: 7.5, photoAreaHeight: 84, maxPhotosPerRow: 6, hasPrecautions: false },
  { fontSize: 6.5, photoAreaHeight: 64, maxPhotosPerRow: 6, hasPrecautions: false },
];

/** For sources that need several pages in any format. */
export const OVERFLOW_FORMAT: FrontPageFormat = {
  fontSize: 9.5,
  photoAreaHeight: 220,
  maxPhotosPerRow: 3,
  hasPrecautions: true,
};

/** Fits across both paper sizes. */
export const PHOTO_AREA_WIDTH = 522;
export const PHOTO_TILE_GAP = 6;
export const LARGEST_SOURCE_PHOTO_BOX: Size = { width: 300, height: 220 };
export const STEP_PHOTO_BOX: Size = { width: 128, height: 96 };

/** A tag's colour pairs a photo with its row. Each has a contrast of 4.5 with white. */
export const ENERGY_TAG_COLORS: Record<EnergyType, string> = {
  electrical: '#A61B29',
  pneumatic: '#1B4FB3',
  hydraulic: '#6B2D90',
  water: '#14692F',
  steam: '#A34A00',
  gas: '#7A5C00',
  chemical: '#9C1C6B',
  thermal: '#7A3B1D',
  mechanical: '#0A5C66',
  gravity: '#3B3F8F',
  other: COLORS.textMuted,
};

// The front page's lengths are in em, so that one font size scales all of it.
export const PLACARD_RULES = `
.front { line-height: 1.28; }
.front table { font-size: 1em; }
.front .band { background: ${COLORS.text}; color: #FFFFFF; }
.front .band td { padding: 0.7em 1em; border: 0; vertical-align: middle; }
.band .lock { width: 5em; padding-right: 0; }
.band svg { display: block; width: 3.4em; height: 3.4em; fill: none; stroke: currentColor; stroke-width: 2.2; stroke-linecap: round; }
.front .band .names { padding-left: 0; }
.kind { font-size: 1.05em; font-weight: 700; letter-spacing: 0.12em; text-transform: uppercase; }
.band h1 { margin: 0; font-size: 2.1em; line-height: 1.15; }
.band h1.long { font-size: 1.45em; }
.front .band .count { width: 9em; background: ${COLORS.danger}; font-weight: 700; text-align: center; }
.count strong { display: block; font-size: 3em; line-height: 1; }
.front .banner { margin: 0.6em 0 0; padding: 0.4em 0.8em; }
.front .banner strong { display: inline; padding-right: 0.6em; font-size: 1.15em; }

.front .note { display: table; width: 100%; margin: 0.6em 0 0; }
.front .note p { display: table-cell; padding: 0.45em 0.8em; vertical-align: middle; }
.front .note .signal-word { width: 9em; border-radius: 2pt 0 0 2pt; white-space: nowrap; }
.front .symbol { width: 1.1em; height: 1.1em; vertical-align: -0.17em; }
.ppe { padding-top: 0.5em; }
.ppe strong { display: inline-block; padding-right: 1em; line-height: 2.8em; }
.ppe p { display: inline; }
.ppe .ppe-item { padding: 0.2em 1.2em 0.2em 0; }
.ppe .ppe-item svg { width: 2.4em; height: 2.4em; margin-right: 0.45em; }
.front .continued { margin-top: 0.6em; padding: 0.3em 0.8em; border: 1pt solid ${COLORS.danger}; color: ${COLORS.danger}; font-weight: 700; }

.front .tiles { width: calc(100% + ${2 * PHOTO_TILE_GAP}pt); margin: 0.6em -${PHOTO_TILE_GAP}pt 0; border-collapse: separate; border-spacing: ${PHOTO_TILE_GAP}pt 0; }
.front .tiles td { padding: 0; border: 0; }
.tile-tag { padding: 0.15em 0.5em; overflow: hidden; color: #FFFFFF; white-space: nowrap; text-overflow: ellipsis; }
.tile-tag strong { padding-right: 0.5em; font-size: 1.2em; }
.tile-photo { display: flex; align-items: center; justify-content: center; background: ${COLORS.surfaceMuted}; }
.tile-photo img { border-radius: 0; }

.front .sources { margin-top: 0.7em; }
.sources th, .sources td { padding: 0.35em 0.55em; border-color: ${COLORS.textMuted}; }
.sources thead th { background: ${COLORS.text}; color: #FFFFFF; font-size: 0.9em; }
.sources tbody th { padding: 0.3em 0; color: #FFFFFF; font-size: 1.3em; text-align: center; vertical-align: middle; }
.sources strong { display: block; }
.control { padding-top: 0.7em; }
.front .control table, .front .control th { font-size: 0.9em; }
.front .control th, .front .control td { padding: 0.25em 0.6em; }

.later { break-before: page; page-break-before: always; }
.later .front { padding-bottom: 8pt; }
.later .detail { padding-left: 48pt; }
.later .detail span { width: 48pt; margin-left: -48pt; }
.later h2 { margin: 10pt 0 4pt; padding: 5pt 10pt; background: ${COLORS.text}; color: #FFFFFF; letter-spacing: 0.1em; text-transform: uppercase; }
.later h3 { margin: 2pt 0 4pt; padding: 2pt 10pt; border-radius: 0; font-size: 10pt; }
.later .step { padding-top: 3pt; }
.later .step-row { padding-bottom: 3pt; }
.later .check { margin-top: 2pt; }
.later .photo + .step-body { margin-right: ${STEP_PHOTO_BOX.width + PHOTO_GAP}pt; }
`;

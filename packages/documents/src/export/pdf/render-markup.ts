import { computeMarkup, MARKUP_COLORS, type MarkupLabel, type MarkupPath } from '@sop/domain';

import type { PrintedPhoto } from '../model';
import { cleanLine } from '../text';
import { escapeHtml } from './html';

/** Large, because a browser rounds small font sizes before it scales an SVG. */
const VIEW_BOX_WIDTH = 1000;
/** Half the height of a capital, in em. A baseline this far below a box's centre centres the text. */
const BASELINE_SHIFT = 0.36;

function renderAttributes(lengths: Record<string, number>): string {
  return Object.entries(lengths)
    .map(([name, length]) => `${name}="${length.toFixed(2)}"`)
    .join(' ');
}

function renderPath({ data, fill, stroke, strokeWidth }: MarkupPath): string {
  return `<path d="${data}" fill="${fill ?? 'none'}" stroke="${stroke}" stroke-linejoin="round" ${renderAttributes({ 'stroke-width': strokeWidth })}/>`;
}

function renderLabel({ text, bounds, fontSize, borderWidth, cornerRadius }: MarkupLabel): string {
  const boxLengths = renderAttributes({
    x: bounds.x + borderWidth / 2,
    y: bounds.y + borderWidth / 2,
    width: bounds.width - borderWidth,
    height: bounds.height - borderWidth,
    rx: cornerRadius - borderWidth / 2,
    'stroke-width': borderWidth,
  });
  const textLengths = renderAttributes({
    x: bounds.x + bounds.width / 2,
    y: bounds.y + bounds.height / 2 + BASELINE_SHIFT * fontSize,
    'font-size': fontSize,
  });
  return `<rect ${boxLengths} fill="${MARKUP_COLORS.halo}" stroke="${MARKUP_COLORS.shape}"/><text ${textLengths} fill="${MARKUP_COLORS.labelText}">${escapeHtml(cleanLine(text))}</text>`;
}

/** Returns the SVG that lies over `photo`, or nothing when it has no annotations. */
export function renderMarkup({ source }: PrintedPhoto): string {
  if (source.annotations.length === 0) return '';
  const size = { width: VIEW_BOX_WIDTH, height: (VIEW_BOX_WIDTH * source.height) / source.width };
  const { paths, labels } = computeMarkup(source.annotations, size);
  const elements = [...paths.map(renderPath), ...labels.map(renderLabel)].join('');
  return `<svg class="markup" viewBox="0 0 ${size.width} ${size.height.toFixed(2)}">${elements}</svg>`;
}

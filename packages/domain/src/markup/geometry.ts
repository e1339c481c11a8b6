import type { Photo } from '../content/schema';
import type { Annotation, LabelAnnotation } from './annotation';
import {
  centerWithin,
  clamp,
  computeBounds,
  computeDistance,
  getCenter,
  scalePoint,
  type Bounds,
  type Point,
  type Size,
} from './plane';
import { estimateTextWidth } from './text-width';

/** The halo keeps a shape visible on a red machine and in a black and white print. */
export const MARKUP_COLORS = { shape: '#F5222D', halo: '#FFFFFF', labelText: '#0F1E24' };

// Lengths are fractions of the photo's long edge, so that the markup scales with the photo.
const LINE_WIDTH = 0.013;
const HALO_WIDTH = 0.005;
const MIN_SHAPE_SIZE = 0.04;
const ARROW = { headLength: 0.08, headWidth: 0.074, shaftWidth: 0.022, minLength: 0.1 };
const LABEL_FONT_SIZE = 0.056;

/** In em. */
const LABEL = { height: 1.5, padding: 0.4, borderWidth: 0.1, cornerRadius: 0.28 };

export interface MarkupPath {
  /** SVG path data. Its corners are drawn round. */
  data: string;
  bounds: Bounds;
  fill: string | null;
  stroke: string;
  strokeWidth: number;
}

/** One line of bold text, centred in a box that has the halo's colour and a border of the shapes' colour. */
export interface MarkupLabel {
  text: string;
  bounds: Bounds;
  fontSize: number;
  borderWidth: number;
  cornerRadius: number;
}

/** Draw `paths` in order, then `labels`. */
export interface Markup {
  paths: MarkupPath[];
  labels: MarkupLabel[];
}

type TwoPointAnnotation = Exclude<Annotation, LabelAnnotation>;

function getLongEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

function formatPair(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function tracePolygon(points: Point[]): string {
  return `M${points.map(({ x, y }) => formatPair(x, y)).join('L')}Z`;
}

function traceEllipse({ x, y, width, height }: Bounds): string {
  const arc = `A${formatPair(width / 2, height / 2)} 0 0 1 `;
  const centerY = y + height / 2;
  const points = [
    formatPair(x + width / 2, y),
    formatPair(x + width, centerY),
    formatPair(x + width / 2, y + height),
    formatPair(x, centerY),
  ];
  return `M${formatPair(x, centerY)}${points.map((point) => arc + point).join('')}Z`;
}

function traceRectangle({ x, y, width, height }: Bounds): string {
  return tracePolygon([
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ]);
}

function listOutlinePaths({ shape, start, end }: TwoPointAnnotation, size: Size): MarkupPath[] {
  const longEdge = getLongEdge(size);
  const box = computeBounds([scalePoint(start, size), scalePoint(end, size)]);
  const visibleSize = {
    width: clamp(box.width, MIN_SHAPE_SIZE * longEdge, size.width),
    height: clamp(box.height, MIN_SHAPE_SIZE * longEdge, size.height),
  };
  const bounds = centerWithin(getCenter(box), visibleSize, size);
  const outline = {
    data: shape === 'circle' ? traceEllipse(bounds) : traceRectangle(bounds),
    bounds,
    fill: null,
  };
  return [
    { ...outline, stroke: MARKUP_COLORS.halo, strokeWidth: (LINE_WIDTH + 2 * HALO_WIDTH) * longEdge },
    { ...outline, stroke: MARKUP_COLORS.shape, strokeWidth: LINE_WIDTH * longEdge },
  ];
}

/** The tip is at `end`. */
function createArrowPath({ start, end }: TwoPointAnnotation, size: Size): MarkupPath {
  const longEdge = getLongEdge(size);
  const tail = scalePoint(start, size);
  const tip = scalePoint(end, size);
  const angle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const length = Math.max(computeDistance(tail, tip) / longEdge, ARROW.minLength);
  const createPoint = (back: number, side: number): Point => ({
    x: clamp(tip.x - (back * Math.cos(angle) + side * Math.sin(angle)) * longEdge, 0, size.width),
    y: clamp(tip.y - (back * Math.sin(angle) - side * Math.cos(angle)) * longEdge, 0, size.height),
  });
  const listEdge = (sign: number): Point[] => [
    createPoint(ARROW.headLength, (sign * ARROW.headWidth) / 2),
    createPoint(ARROW.headLength, (sign * ARROW.shaftWidth) / 2),
    createPoint(length, (sign * ARROW.shaftWidth) / 2),
  ];
  const points = [tip, ...listEdge(1), ...listEdge(-1).reverse()];
  return {
    data: tracePolygon(points),
    bounds: computeBounds(points),
    fill: MARKUP_COLORS.shape,
    stroke: MARKUP_COLORS.halo,
    strokeWidth: HALO_WIDTH * longEdge,
  };
}

/** `start` is the label's centre. The label stays within the photo, in a smaller font if it must. */
export function computeLabel({ start, text }: LabelAnnotation, size: Size): MarkupLabel {
  const widthEm = Math.max(estimateTextWidth(text) + 2 * LABEL.padding, LABEL.height);
  const fontSize = Math.min(
    LABEL_FONT_SIZE * getLongEdge(size),
    size.width / widthEm,
    size.height / LABEL.height,
  );
  const labelSize = { width: widthEm * fontSize, height: LABEL.height * fontSize };
  return {
    text,
    bounds: centerWithin(scalePoint(start, size), labelSize, size),
    fontSize,
    borderWidth: LABEL.borderWidth * fontSize,
    cornerRadius: LABEL.cornerRadius * fontSize,
  };
}

/** Returns what every renderer draws over a photo that it shows at `size`, in the unit of `size`. */
export function computeMarkup(annotations: Photo['annotations'], size: Size): Markup {
  const markup: Markup = { paths: [], labels: [] };
  for (const annotation of annotations) {
    if (annotation.shape === 'label') markup.labels.push(computeLabel(annotation, size));
    else if (annotation.shape === 'arrow') markup.paths.push(createArrowPath(annotation, size));
    else markup.paths.push(...listOutlinePaths(annotation, size));
  }
  return markup;
}

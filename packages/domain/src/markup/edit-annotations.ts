// Points and offsets are in the unit of `size`, the size at which the editor shows the photo.
import type { Annotation, AnnotationShape } from './annotation';
import { computeLabel } from './geometry';
import {
  clamp,
  computeBounds,
  computeDistance,
  getCenter,
  scalePoint,
  type Bounds,
  type Point,
  type Size,
} from './plane';

/** Finer than a pixel of the largest photo. */
const COORDINATE_PRECISION = 10_000;
/** Half the size of a new shape, as a fraction of the photo's short edge. */
const NEW_SHAPE_RADIUS = 0.18;
/** New shapes take these offsets from the centre in turn, so that one does not hide another. */
const NEW_SHAPE_OFFSETS = [0, 0.12, -0.12, 0.24, -0.24];

/** A point by which a shape is resized. */
export interface ResizeHandle {
  position: Point;
  /** Returns the shape with this handle moved by `offset`. */
  resize(offset: Point): Annotation;
}

function toFractions({ x, y }: Point, size: Size): Point {
  const roundFraction = (value: number): number =>
    Math.round(clamp(value, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return { x: roundFraction(x / size.width), y: roundFraction(y / size.height) };
}

function shiftPoint(fractions: Point, offset: Point, size: Size): Point {
  const { x, y } = scalePoint(fractions, size);
  return toFractions({ x: x + offset.x, y: y + offset.y }, size);
}

/** Returns a shape near the centre of a photo that has `existingCount` shapes. Only a label uses `text`. */
export function createAnnotation(
  { id, shape, text = '' }: { id: string; shape: AnnotationShape; text?: string },
  size: Size,
  existingCount: number,
): Annotation {
  const fraction = 0.5 + (NEW_SHAPE_OFFSETS[existingCount % NEW_SHAPE_OFFSETS.length] ?? 0);
  const center = { x: fraction, y: fraction };
  if (shape === 'label') return { id, shape, start: center, text };
  const radius = NEW_SHAPE_RADIUS * Math.min(size.width, size.height);
  return {
    id,
    shape,
    start: shiftPoint(center, { x: -radius, y: -radius }, size),
    end: shiftPoint(center, { x: radius, y: radius }, size),
  };
}

export function replaceAnnotation(annotations: Annotation[], annotation: Annotation): Annotation[] {
  return annotations.map((other) => (other.id === annotation.id ? annotation : other));
}

export function computeAnnotationBounds(annotation: Annotation, size: Size): Bounds {
  if (annotation.shape === 'label') return computeLabel(annotation, size).bounds;
  return computeBounds([scalePoint(annotation.start, size), scalePoint(annotation.end, size)]);
}

/** The shape stops at the photo's edge and keeps its size. */
export function moveAnnotation(annotation: Annotation, offset: Point, size: Size): Annotation {
  const bounds = computeAnnotationBounds(annotation, size);
  const x = clamp(offset.x, -bounds.x, size.width - bounds.x - bounds.width);
  const y = clamp(offset.y, -bounds.y, size.height - bounds.y - bounds.height);
  if (annotation.shape === 'label') {
    const center = getCenter(bounds);
    return { ...annotation, start: toFractions({ x: center.x + x, y: center.y + y }, size) };
  }
  return {
    ...annotation,
    start: shiftPoint(annotation.start, { x, y }, size),
    end: shiftPoint(annotation.end, { x, y }, size),
  };
}

/** Returns the two ends of an arrow, or the four corners of a circle or a box. A label's size follows its text. */
export function listResizeHandles(annotation: Annotation, size: Size): ResizeHandle[] {
  if (annotation.shape === 'label') return [];
  const createHandle = (start: Point, end: Point, movingKey: 'start' | 'end'): ResizeHandle => {
    const shape = { ...annotation, start, end };
    return {
      position: scalePoint(shape[movingKey], size),
      resize: (offset) => ({ ...shape, [movingKey]: shiftPoint(shape[movingKey], offset, size) }),
    };
  };
  const listEnds = (start: Point, end: Point): ResizeHandle[] => [
    createHandle(start, end, 'start'),
    createHandle(start, end, 'end'),
  ];
  const { start, end } = annotation;
  if (annotation.shape === 'arrow') return listEnds(start, end);
  return [...listEnds(start, end), ...listEnds({ x: start.x, y: end.y }, { x: end.x, y: start.y })];
}

function computeSegmentDistance(point: Point, start: Point, end: Point): number {
  const direction = { x: end.x - start.x, y: end.y - start.y };
  const projection = (point.x - start.x) * direction.x + (point.y - start.y) * direction.y;
  const fraction = clamp(projection / (computeDistance(start, end) ** 2 || 1), 0, 1);
  return computeDistance(point, { x: start.x + fraction * direction.x, y: start.y + fraction * direction.y });
}

function computeAnnotationDistance(annotation: Annotation, point: Point, size: Size): number {
  if (annotation.shape === 'arrow') {
    return computeSegmentDistance(
      point,
      scalePoint(annotation.start, size),
      scalePoint(annotation.end, size),
    );
  }
  const { x, y, width, height } = computeAnnotationBounds(annotation, size);
  return computeDistance(point, { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) });
}

/** Returns the smallest shape within `reach` of `point`, so that a shape inside another can be chosen. */
export function findAnnotationAt(
  annotations: Annotation[],
  point: Point,
  size: Size,
  reach: number,
): Annotation | null {
  const computeArea = (annotation: Annotation): number => {
    const { width, height } = computeAnnotationBounds(annotation, size);
    return annotation.shape === 'arrow' ? Math.hypot(width, height) * 2 * reach : width * height;
  };
  const [smallest] = annotations
    .filter((annotation) => computeAnnotationDistance(annotation, point, size) <= reach)
    .sort((left, right) => computeArea(left) - computeArea(right));
  return smallest ?? null;
}

/** Returns the nearest of `handles` within `reach` of `point`. */
export function findHandleAt(handles: ResizeHandle[], point: Point, reach: number): ResizeHandle | null {
  const getDistance = (handle: ResizeHandle): number => computeDistance(handle.position, point);
  const [nearest] = handles
    .filter((handle) => getDistance(handle) <= reach)
    .sort((left, right) => getDistance(left) - getDistance(right));
  return nearest ?? null;
}

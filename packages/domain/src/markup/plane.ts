export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds extends Point, Size {}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function computeBounds(points: Point[]): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getCenter({ x, y, width, height }: Bounds): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function computeDistance(left: Point, right: Point): number {
  return Math.hypot(left.x - right.x, left.y - right.y);
}

/** Converts `point` from fractions of `size` to the unit of `size`. */
export function scalePoint(point: Point, size: Size): Point {
  return { x: point.x * size.width, y: point.y * size.height };
}

/** Returns the bounds of `size` around `center`, shifted to lie within `frame`. */
export function centerWithin(center: Point, size: Size, frame: Size): Bounds {
  return {
    x: clamp(center.x - size.width / 2, 0, frame.width - size.width),
    y: clamp(center.y - size.height / 2, 0, frame.height - size.height),
    width: size.width,
    height: size.height,
  };
}

/** Returns where `content` lies when it is centred in `frame`, as with the CSS property object-fit. */
export function fitInFrame(content: Size, frame: Size, fit: 'contain' | 'cover'): Bounds {
  const selectScale = fit === 'contain' ? Math.min : Math.max;
  const scale = selectScale(frame.width / content.width, frame.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}

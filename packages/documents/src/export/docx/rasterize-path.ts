import svgPath from 'svgpath';

import { SYMBOL_SIZE } from '../symbols';

const SEGMENTS_PER_CURVE = 8;
const SAMPLES_PER_AXIS = 4;

type Point = [x: number, y: number];
type Edge = [start: Point, end: Point];
type CubicCurve = [start: Point, firstControl: Point, secondControl: Point, end: Point];

function evaluateCurve([start, firstControl, secondControl, end]: CubicCurve, t: number): Point {
  const u = 1 - t;
  const evaluateAxis = (axis: 0 | 1): number =>
    u ** 3 * start[axis] +
    3 * u * t * (u * firstControl[axis] + t * secondControl[axis]) +
    t ** 3 * end[axis];
  return [evaluateAxis(0), evaluateAxis(1)];
}

function flattenCurve(curve: CubicCurve): Edge[] {
  return Array.from({ length: SEGMENTS_PER_CURVE }, (_, index) => [
    evaluateCurve(curve, index / SEGMENTS_PER_CURVE),
    evaluateCurve(curve, (index + 1) / SEGMENTS_PER_CURVE),
  ]);
}

/** Every subpath of `pathData` must end with Z or at its start. */
function listEdges(pathData: string, padding: number, scale: number): Edge[] {
  const edges: Edge[] = [];
  let subpathStart: Point = [0, 0];
  const path = svgPath(pathData).abs().unshort().unarc().translate(padding, padding).scale(scale);
  path.iterate((segment, _index, x, y) => {
    const current: Point = [x, y];
    switch (segment[0]) {
      case 'M':
        subpathStart = [segment[1], segment[2]];
        break;
      case 'L':
        edges.push([current, [segment[1], segment[2]]]);
        break;
      case 'H':
        // A horizontal edge crosses no scan line.
        break;
      case 'V':
        edges.push([current, [x, segment[1]]]);
        break;
      case 'C':
        edges.push(
          ...flattenCurve([
            current,
            [segment[1], segment[2]],
            [segment[3], segment[4]],
            [segment[5], segment[6]],
          ]),
        );
        break;
      case 'Z':
        edges.push([current, subpathStart]);
        break;
      default:
        throw new Error(`Path command "${segment[0]}" is not supported.`);
    }
  });
  return edges;
}

function listCrossings(edges: Edge[], y: number): { x: number; direction: number }[] {
  return edges
    .filter(([start, end]) => start[1] <= y !== end[1] <= y)
    .map(([[startX, startY], [endX, endY]]) => ({
      x: startX + ((endX - startX) * (y - startY)) / (endY - startY),
      direction: Math.sign(endY - startY),
    }))
    .sort((left, right) => left.x - right.x);
}

/**
 * Returns how much of each pixel `pathData` covers under the nonzero rule, from 0 to 1, row by row.
 * The image is `sizePx` square and shows the view box with `padding` units on each side.
 */
export function rasterizePath(pathData: string, padding: number, sizePx: number): number[] {
  const sampleCount = sizePx * SAMPLES_PER_AXIS;
  const edges = listEdges(pathData, padding, sampleCount / (SYMBOL_SIZE + 2 * padding));
  const coverage = new Array<number>(sizePx * sizePx).fill(0);

  for (let y = 0; y < sampleCount; y++) {
    const rowOffset = Math.floor(y / SAMPLES_PER_AXIS) * sizePx;
    let windingNumber = 0;
    let x = 0;
    for (const crossing of listCrossings(edges, y + 0.5)) {
      for (; x + 0.5 < Math.min(crossing.x, sampleCount); x++) {
        if (windingNumber === 0) continue;
        const index = rowOffset + Math.floor(x / SAMPLES_PER_AXIS);
        coverage[index] = (coverage[index] ?? 0) + 1 / SAMPLES_PER_AXIS ** 2;
      }
      windingNumber += crossing.direction;
    }
  }
  return coverage;
}

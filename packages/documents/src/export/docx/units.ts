import type { Size } from '../theme';

const TWIPS_PER_POINT = 20;
const PIXELS_PER_POINT = 96 / 72;

export function toTwips(points: number): number {
  return Math.round(points * TWIPS_PER_POINT);
}

export function toHalfPoints(points: number): number {
  return Math.round(points * 2);
}

export function toImageSize({ width, height }: Size): Size {
  return { width: width * PIXELS_PER_POINT, height: height * PIXELS_PER_POINT };
}

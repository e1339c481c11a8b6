import { SCREEN_SIZES } from '@sop/preview/device';

/** A scenario runs at the first size, and `capture` resizes the window to each of the others. */
export const SCREEN_SIZE_NAMES = (process.env.SCREEN_SIZE || '390').split(',');
/** Pixels per point in a screenshot. */
export const SCREEN_SCALE = Number(process.env.SCREEN_SCALE || 2);
/** The phone's font scale, in percent. */
export const TEXT_SIZE = process.env.TEXT_SIZE || '100';

export function getScreenSize(sizeName = SCREEN_SIZE_NAMES[0]): { width: number; height: number } {
  const entry = Object.entries(SCREEN_SIZES).find(([name]) => name === sizeName);
  if (!entry) {
    throw new Error(`SCREEN_SIZE "${sizeName}" is not one of ${Object.keys(SCREEN_SIZES).join(', ')}`);
  }
  return entry[1];
}

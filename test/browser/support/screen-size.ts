import { SCREEN_SIZES } from '@sop/preview/device';

export const SCREEN_SIZE_NAME = process.env.SCREEN_SIZE || '390';
/** The phone's font scale, in percent. */
export const TEXT_SIZE = process.env.TEXT_SIZE || '100';

export function getScreenSize(): { width: number; height: number } {
  const entry = Object.entries(SCREEN_SIZES).find(([name]) => name === SCREEN_SIZE_NAME);
  if (!entry) {
    throw new Error(
      `SCREEN_SIZE "${SCREEN_SIZE_NAME}" is not one of ${Object.keys(SCREEN_SIZES).join(', ')}`,
    );
  }
  return entry[1];
}

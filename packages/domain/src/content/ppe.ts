import { mdiHardHat, mdiHandBackRight, mdiHeadphones, mdiSafetyGoggles, mdiShieldAccount } from '@mdi/js';

export const PPE_DISC_COLOR = '#005EB8';

const PICTOGRAM_PATHS: Record<string, string> = {
  'Safety glasses': mdiSafetyGoggles,
  'Work gloves': mdiHandBackRight,
  'Hard hat': mdiHardHat,
  'Hearing protection': mdiHeadphones,
};

/** The PPE that the Builder offers as chips. */
export const STANDARD_PPE_NAMES = Object.keys(PICTOGRAM_PATHS);

/** Returns SVG path data in a 24 by 24 view box, to be filled white on a disc of PPE_DISC_COLOR. */
export function getPpePictogramPath(name: string): string {
  return PICTOGRAM_PATHS[name] ?? mdiShieldAccount;
}

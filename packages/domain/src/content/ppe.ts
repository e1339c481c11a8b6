export const PPE_DISC_COLOR = '#005EB8';

// The MDI_ paths are copied from Material Design Icons 7.4.47 (https://pictogrammers.com/library/mdi/),
// copyright Pictogrammers, licensed under Apache-2.0. Metro would bundle every icon of @mdi/js.
const MDI_SAFETY_GOGGLES =
  'M18,9C19.11,9 20,9.89 20,11V14C20,15.11 19.11,16 18,16H15.77L14.53,14.77C13.78,14 12.77,13.6 11.7,13.6C10.63,13.6 9.63,14 8.87,14.77L7.64,16H6C4.89,16 4,15.11 4,14V11C4,9.89 4.89,9 6,9H18M18,7H6A4,4 0 0,0 2,11H2L1,11V14H2V14A4,4 0 0,0 6,18H8.5C8.54,17.94 8.59,17.88 10.29,16.18C10.68,15.79 11.19,15.6 11.7,15.6C12.22,15.6 12.73,15.79 13.12,16.18L14.91,18H18A4,4 0 0,0 22,14H22L23,14V11H22V11A4,4 0 0,0 18,7Z';
const MDI_HARD_HAT =
  'M9.87,12.15L9,6.46C10.95,5.84 13.05,5.84 15,6.46L14.13,12.15C14.06,12.64 13.63,13 13.13,13H10.86C10.37,13 9.94,12.64 9.87,12.15M22,16V16C22,15.21 21.53,14.5 20.8,14.17C20.32,11.86 18.96,9.83 17,8.5L15.24,13.34C15.1,13.74 14.72,14 14.3,14H9.7C9.28,14 8.9,13.74 8.76,13.34L7,8.5C5.04,9.83 3.68,11.86 3.2,14.16C2.47,14.5 2,15.2 2,16L8.45,17.84C8.81,17.94 9.18,18 9.55,18H14.43C14.8,18 15.17,17.94 15.53,17.84L22,16Z';
const MDI_HEADPHONES =
  'M12,1C7,1 3,5 3,10V17A3,3 0 0,0 6,20H9V12H5V10A7,7 0 0,1 12,3A7,7 0 0,1 19,10V12H15V20H18A3,3 0 0,0 21,17V10C21,5 16.97,1 12,1Z';
const MDI_FACE_MASK =
  'M20.25 6C18.79 6 17.61 7.14 17.5 8.58L12.55 7.16C12.19 7.05 11.81 7.05 11.45 7.16L6.5 8.58C6.39 7.14 5.21 6 3.75 6C2.23 6 1 7.23 1 8.75V12.25C1 13.77 2.23 15 3.75 15H5.68C6.81 17.36 9.21 19 12 19S17.19 17.36 18.32 15H20.25C21.77 15 23 13.77 23 12.25V8.75C23 7.23 21.77 6 20.25 6M5 13.5H3.75C3.06 13.5 2.5 12.94 2.5 12.25V8.75C2.5 8.06 3.06 7.5 3.75 7.5S5 8.06 5 8.75V13.5M15 12L12.4 11.3C12.1 11.2 11.8 11.2 11.6 11.3L9 12V11L11.3 10.3C11.7 10.2 12.2 10.2 12.7 10.3L15 11V12M21.5 12.25C21.5 12.94 20.94 13.5 20.25 13.5H19V8.75C19 8.06 19.56 7.5 20.25 7.5S21.5 8.06 21.5 8.75V12.25Z';
const MDI_SHIELD_ACCOUNT =
  'M12,1L3,5V11C3,16.55 6.84,21.74 12,23C17.16,21.74 21,16.55 21,11V5L12,1M12,5A3,3 0 0,1 15,8A3,3 0 0,1 12,11A3,3 0 0,1 9,8A3,3 0 0,1 12,5M17.13,17C15.92,18.85 14.11,20.24 12,20.92C9.89,20.24 8.08,18.85 6.87,17C6.53,16.5 6.24,16 6,15.47C6,13.82 8.71,12.47 12,12.47C15.29,12.47 18,13.79 18,15.47C17.76,16 17.47,16.5 17.13,17Z';

// Outlines run clockwise and cut-outs counterclockwise, so the default nonzero fill rule applies.
const GLOVE =
  'M8 18.5L2.9 11.9A1.3 1.3 0 0 1 4.9 10.2L7.1 12.4V3.2A1.2 1.2 0 0 1 9.5 3.2V8H10.3V1.7A1.2 1.2 0 0 1 12.7 1.7V8H13.5V2.7A1.2 1.2 0 0 1 15.9 2.7V8H16.7V5.2A1.2 1.2 0 0 1 19.1 5.2V15L17.8 18.5ZM7.9 19.6H17.9L18.8 23.5H7Z';
const BOLT_CUTOUT = 'M14.2 9.2L10.2 14.2H12.6L11.8 17.8L15.9 12.6H13.4Z';
const DROP_CUTOUT =
  'M13 9.6C11.6 11.6 10.5 13.2 10.5 14.7A2.5 2.5 0 0 0 15.5 14.7C15.5 13.2 14.4 11.6 13 9.6Z';
const BOOT =
  'M3.5 2.5H12.5V5.5H10V6.7H12.5V8.2H10V9.4H12.7C13.2 11.5 15 12.4 18.3 13.1C20.8 13.6 22 15 22 17.5H3C2.6 14.5 4 12.5 4 9.5ZM3 18.6H22V21.3H11.5L10.5 20.2H8.5V21.3H3Z';
const FACE_SHIELD =
  'M4.5 4.6C5.5 2.2 8.5 1 12 1S18.5 2.2 19.5 4.6ZM3 5.6H21V8H3ZM4 9H20V16C20 20.5 16.5 23 12 23S4 20.5 4 16ZM5.7 10.6V16C5.7 19.3 8.3 21.3 12 21.3S18.3 19.3 18.3 16V10.6ZM11.2 11.8L12.1 12.7L8.1 16.7L7.2 15.8ZM15.4 12.2L16.3 13.1L10.2 19.2L9.3 18.3Z';
const RESPIRATOR =
  'M12 3C14.3 3 15.3 6 17.3 8.2L22.2 5.3L23 6.7L18.3 9.5L18.8 11.2A5 5 0 0 0 15.3 19.3C14.4 20.2 13.3 20.7 12 20.7S9.6 20.2 8.7 19.3A5 5 0 0 0 5.2 11.2L5.7 9.5L1 6.7L1.8 5.3L6.7 8.2C8.7 6 9.7 3 12 3ZM10.4 12.5V13.6H13.6V12.5ZM10.7 14.7V15.8H13.3V14.7ZM10.7 16.9V18H13.3V16.9ZM4.6 12.3A3.9 3.9 0 0 1 4.6 20.1A3.9 3.9 0 0 1 4.6 12.3ZM4.6 14.7A1.5 1.5 0 0 0 4.6 17.7A1.5 1.5 0 0 0 4.6 14.7ZM19.4 12.3A3.9 3.9 0 0 1 19.4 20.1A3.9 3.9 0 0 1 19.4 12.3ZM19.4 14.7A1.5 1.5 0 0 0 19.4 17.7A1.5 1.5 0 0 0 19.4 14.7Z';
const VEST =
  'M6 2H9L11.4 9V13.6H3.5V10.5C5.5 9.5 6 6.5 6 2ZM15 2H18C18 6.5 18.5 9.5 20.5 10.5V13.6H12.6V9ZM3.5 15.1H11.4V17H3.5ZM12.6 15.1H20.5V17H12.6ZM3.5 18.5H11.4V22H3.5ZM12.6 18.5H20.5V22H12.6Z';
const JACKET_WITH_BOLT =
  'M8.8 2.5L12 5.3L15.2 2.5L19.3 4.3C20.2 4.7 20.7 5.4 20.9 6.4L23 18L20 18.6L18 10V22H6V10L4 18.6L1 18L3.1 6.4C3.3 5.4 3.8 4.7 4.7 4.3ZM13.4 8L8.6 14.5H11.5L10.6 19.8L15.4 12.6H12.5Z';
const COVERALLS =
  'M9.5 1L12 3.2L14.5 1L17.6 2.3C18.3 2.6 18.7 3.1 18.9 3.9L21 12.5L18.6 13.1L16.5 6.8V11.3H7.5V6.8L5.4 13.1L3 12.5L5.1 3.9C5.3 3.1 5.7 2.6 6.4 2.3ZM7.5 12.3H16.5L17 23H13.3L12 15.5L10.7 23H7Z';
const HARNESS =
  'M6 1H8.4V7H15.6V1H18V13H20V15.4H18L19.5 20.5L15.5 23L12 17.6L8.5 23L4.5 20.5L6 15.4H4V13H6ZM8.4 9V13H15.6V9ZM8.2 15.4L7 19.6L7.9 20.1L10.9 15.4ZM13.1 15.4L16.1 20.1L17 19.6L15.8 15.4ZM10.2 6H13.8V10H10.2Z';

const STANDARD_PICTOGRAM_PATHS = {
  'Safety glasses': MDI_SAFETY_GOGGLES,
  'Work gloves': GLOVE,
  'Insulated gloves': GLOVE + BOLT_CUTOUT,
  'Hard hat': MDI_HARD_HAT,
  'Hearing protection': MDI_HEADPHONES,
  'Safety boots': BOOT,
  'Face shield': FACE_SHIELD,
  Respirator: RESPIRATOR,
  'High-visibility vest': VEST,
  'Chemical gloves': GLOVE + DROP_CUTOUT,
  'Arc-rated clothing': JACKET_WITH_BOLT,
  'Fall harness': HARNESS,
  'Dust mask': MDI_FACE_MASK,
  Coveralls: COVERALLS,
};

type StandardPpeName = keyof typeof STANDARD_PICTOGRAM_PATHS;

/**
 * The first matching pattern wins. The kind of item precedes its rating, so "Arc-rated face shield"
 * is a face shield. Gloves get the bolt only on an electrical keyword: "Heat-insulated gloves" do not.
 */
const KEYWORD_RULES: [pattern: RegExp, name: StandardPpeName][] = [
  [/^insulat(ed|ing) (rubber )?gloves/, 'Insulated gloves'],
  [/^(?=.*glove).*(electric|voltage|rubber insulating|class (00|[0-4])\b)/, 'Insulated gloves'],
  [/^(?=.*glove).*(chemical|nitrile|neoprene|butyl|latex|acid|pvc|viton)/, 'Chemical gloves'],
  [/glove|gauntlet|\bmitt/, 'Work gloves'],
  [/respirator|\b(scba|papr|p100)\b|breathing|gas mask/, 'Respirator'],
  [/face ?shield|visor\b|welding (helmet|hood|mask)/, 'Face shield'],
  [/glasses|goggle|spectacles|\beye/, 'Safety glasses'],
  [/hard ?hat|helmet|bump cap/, 'Hard hat'],
  [/hearing|\bear(s|plugs?|muffs?)?\b/, 'Hearing protection'],
  [/boot|shoe|footwear|\btoe/, 'Safety boots'],
  [/mask|\b(k?n95|ffp[1-3])\b/, 'Dust mask'],
  [/harness|lanyard|\bfall\b/, 'Fall harness'],
  [/\bhi(gh)?[- ]?vi[sz]|(safety|reflective) vest/, 'High-visibility vest'],
  [/\barc\b/, 'Arc-rated clothing'],
  [/coverall|overall|\bsuit\b|\bcoat\b|apron|gown|clothing/, 'Coveralls'],
];

/** The PPE that the Builder offers as chips, most common first. */
export const STANDARD_PPE_NAMES = Object.keys(STANDARD_PICTOGRAM_PATHS);

/** Returns the standard item that `name` is a kind of, or null. */
export function findStandardPpeName(name: string): StandardPpeName | null {
  const normalizedName = name.trim().toLowerCase();
  return KEYWORD_RULES.find(([pattern]) => pattern.test(normalizedName))?.[1] ?? null;
}

/** Returns SVG path data in a 24 by 24 view box, to be filled white on a disc of PPE_DISC_COLOR. */
export function getPpePictogramPath(name: string): string {
  const standardName = findStandardPpeName(name);
  return standardName ? STANDARD_PICTOGRAM_PATHS[standardName] : MDI_SHIELD_ACCOUNT;
}

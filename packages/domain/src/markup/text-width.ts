const NARROW_CHARACTER = /[ !'(),\-./:;Ifijlrt|]/;
const WIDE_CHARACTER = /[%@MWmwЖМФШЩЫЮжфшщыю]/;
const LOWER_CASE_OR_DIGIT = /[a-z\d]/;
const COMBINING_CHARACTER = /[\u0300-\u036F]|\u200D|\uFE0F/;
/** Symbols, CJK and emoji start here. */
const FIRST_FULL_WIDTH_CODE_POINT = 0x2014;
const FIRST_EMOJI_CODE_POINT = 0x1f000;

function estimateCharacterWidth(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (COMBINING_CHARACTER.test(character)) return 0;
  if (codePoint >= FIRST_EMOJI_CODE_POINT) return 1.35;
  if (codePoint >= FIRST_FULL_WIDTH_CODE_POINT || WIDE_CHARACTER.test(character)) return 1;
  if (NARROW_CHARACTER.test(character)) return 0.4;
  return LOWER_CASE_OR_DIGIT.test(character) ? 0.6 : 0.74;
}

/** Returns a generous width in em for bold sans-serif `text`. Renderers have different fonts, so none is measured. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

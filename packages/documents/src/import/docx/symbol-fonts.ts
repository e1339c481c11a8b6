import { codePoint } from 'dingbat-to-unicode';

const SYMBOL_FONT_PATTERN = /^(?:symbol|wingdings|webdings)/i;
/** Word stores a character of a symbol font either as its code or as its code plus this offset. */
const PRIVATE_USE_OFFSET = 0xf000;

/** Returns the characters that `text` shows in `font`. In the font Symbol, "m" shows as "μ". */
export function convertSymbolText(text: string, font: string | undefined): string {
  if (!font || !SYMBOL_FONT_PATTERN.test(font)) return text;
  return text.replace(
    /[!-\u00FF\uF020-\uF0FF]/g,
    (character) => codePoint(font, character.charCodeAt(0) % PRIVATE_USE_OFFSET)?.string ?? character,
  );
}

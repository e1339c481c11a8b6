import { codePoint } from 'dingbat-to-unicode';

import { CHECKED_BOX, EMPTY_BOX } from '../blocks';

/** The check boxes of forms, by font and code. Unicode has a different character for each. */
const BOXES = new Map([
  ...['wingdings 6f', 'wingdings 71', 'wingdings a8', 'wingdings 2 a3'].map(
    (key) => [key, EMPTY_BOX] as const,
  ),
  ...['wingdings 78', 'wingdings fd', 'wingdings fe', 'wingdings 2 52', 'wingdings 2 54'].map(
    (key) => [key, CHECKED_BOX] as const,
  ),
]);
const SYMBOL_FONT_PATTERN = /^(?:symbol|wingdings|webdings)/i;
/** Word stores a character of a symbol font either as its code or as its code plus this offset. */
const PRIVATE_USE_OFFSET = 0xf000;

/** Returns the characters that `text` shows in `font`. In the font Symbol, "m" shows as "μ". */
export function convertSymbolText(text: string, font: string | undefined): string {
  if (!font || !SYMBOL_FONT_PATTERN.test(font)) return text;
  return text.replace(/[!-\u00FF\uF020-\uF0FF]/g, (character) => {
    const code = character.charCodeAt(0) % PRIVATE_USE_OFFSET;
    return (
      BOXES.get(`${font.toLowerCase()} ${code.toString(16)}`) ?? codePoint(font, code)?.string ?? character
    );
  });
}

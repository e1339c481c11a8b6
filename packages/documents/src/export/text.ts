const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_EXCEPT_LINE_FEED = /[^\n\u0020-\u007E\u00A0-\uFFFF]/g;
const SURROGATE_OR_NONCHARACTER = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF\uFFFE\uFFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Returns trimmed `text` that is valid in XML, with "\n" as its only line break. A control character
 * becomes a space, because deleting it could join "1" and "5" into "15".
 */
export function cleanText(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL_CHARACTER_EXCEPT_LINE_FEED, ' ')
    .replace(SURROGATE_OR_NONCHARACTER, (match) => (match.length === 2 ? match : REPLACEMENT_CHARACTER))
    .trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** Returns at most `maxLength` code points. It cuts at a space if it can, so "P-31" never reads as "P-3". */
export function truncateLine(line: string, maxLength: number): string {
  const characters = Array.from(line);
  if (characters.length <= maxLength) return line;
  const spaceIndex = characters.lastIndexOf(' ', maxLength - 1);
  return `${characters.slice(0, spaceIndex > 0 ? spaceIndex : maxLength - 1).join('')}…`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}

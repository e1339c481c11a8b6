const PLAIN_CHARACTERS = '0123456789+-−–=()';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎';
/** Text that means the same on the baseline. */
const DECORATIVE_SUPERSCRIPT_PATTERN = /^(?:st|nd|rd|th|[®©™°º*†‡]+)$/;

function convertCharacters(text: string, targetCharacters: string): string | null {
  const characters = Array.from(text, (character) => targetCharacters[PLAIN_CHARACTERS.indexOf(character)]);
  return characters.includes(undefined) ? null : characters.join('');
}

/** Returns plain text in which raised `text` cannot be read as further digits: 10³ never becomes 103. */
export function formatSuperscript(text: string): string {
  return text.replace(/\S+/g, (word) => {
    if (DECORATIVE_SUPERSCRIPT_PATTERN.test(word)) return word;
    if (word === 'o') return '°';
    return convertCharacters(word, SUPERSCRIPT_CHARACTERS) ?? `^(${word})`;
  });
}

export function formatSubscript(text: string): string {
  return text.replace(/\S+/g, (word) => convertCharacters(word, SUBSCRIPT_CHARACTERS) ?? `_${word}`);
}

/** Struck text must not read as an instruction. */
export function formatStruckText(text: string): string {
  return text.trim() === '' ? text : `[struck out: ${text}]`;
}

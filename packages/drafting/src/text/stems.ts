import type { Token } from './tokens';

/** Returns a form that the inflections of `word` share: "clos" for "close", "closed" and "closing". */
export function getWordStem(word: string): string {
  return word
    .replace(/-/g, '')
    .replace(/(?:ing|ed|es|s|e)$/, '')
    .replace(/(.)\1$/, '$1');
}

export function getStem(token: Token): string {
  if (token.quantity) return String(token.quantity.number.value ?? token.key);
  return token.kind === 'tag' ? token.key.replace(/-/g, '') : getWordStem(token.key);
}

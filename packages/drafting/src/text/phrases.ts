import type { Token } from './tokens';

export interface PhraseSet {
  phrases: Set<string>;
  /** The word count of the longest phrase, by first word. */
  maxLengths: Map<string, number>;
}

/** `words` is separated by whitespace. */
export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** `list` is separated by commas. */
export function splitPhraseList(list: string): string[] {
  return list.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' '));
}

export function createPhraseSet(list: string): PhraseSet {
  const phrases = new Set(splitPhraseList(list));
  const maxLengths = new Map<string, number>();
  for (const phrase of phrases) {
    const [firstWord = '', ...otherWords] = phrase.split(' ');
    maxLengths.set(firstWord, Math.max(maxLengths.get(firstWord) ?? 0, otherWords.length + 1));
  }
  return { phrases, maxLengths };
}

/** Returns '' when `index` is out of range. */
export function getKey(tokens: Token[], index: number): string {
  return tokens[index]?.key ?? '';
}

export function joinKeys(tokens: Token[]): string {
  return tokens.map((token) => token.key).join(' ');
}

/** Returns the token count of the longest phrase that starts at `index`, or 0. */
export function matchPhrase(tokens: Token[], index: number, { phrases, maxLengths }: PhraseSet): number {
  const maxLength = Math.min(maxLengths.get(getKey(tokens, index)) ?? 0, tokens.length - index);
  for (let length = maxLength; length > 0; length -= 1) {
    if (phrases.has(joinKeys(tokens.slice(index, index + length)))) return length;
  }
  return 0;
}

export function hasPhraseAt(tokens: Token[], index: number, phraseSet: PhraseSet): boolean {
  return matchPhrase(tokens, index, phraseSet) > 0;
}

export function containsPhrase(tokens: Token[], phraseSet: PhraseSet): boolean {
  return tokens.some((_, index) => hasPhraseAt(tokens, index, phraseSet));
}

/** Returns the index after the consecutive phrases and commas that start at `index`. */
export function skipPhrases(tokens: Token[], index: number, phraseSet: PhraseSet): number {
  let end = index;
  for (;;) {
    const length = getKey(tokens, end) === ',' ? 1 : matchPhrase(tokens, end, phraseSet);
    if (length === 0) return end;
    end += length;
  }
}

const NUMBER_PATTERN =
  /^(\d+|zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six|seven|eigh|nine)teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand)$/;

export interface Alignment {
  /** How many leading words of the transcript correspond to the earlier words. */
  wordCount: number;
  /** From 0 for no shared text to 1 for the same text. */
  similarity: number;
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

/** Removes case and punctuation, which recognizers revise freely. */
function normalizeWord(word: string): string {
  return word.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Every number has the same key, because recognizers rewrite "four eighty" as "480". */
function getComparisonKey(word: string): string {
  return normalizeWord(word).replace(NUMBER_PATTERN, '#');
}

export function countCommonLeadingWords(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((word, index) => {
    const otherWord = second[index];
    return otherWord === undefined || normalizeWord(word) !== normalizeWord(otherWord);
  });
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/** Computes the next row of the Levenshtein matrix whose columns are the characters of `target`. */
function computeNextRow(row: number[], character: string, target: string): number[] {
  let diagonal = 0;
  let left = Infinity;
  return row.map((above, index) => {
    const substitution = index === 0 ? Infinity : diagonal + (target[index - 1] === character ? 0 : 1);
    left = Math.min(substitution, above + 1, left + 1);
    diagonal = above;
    return left;
  });
}

/**
 * Finds the prefix of `words` with the least edit distance to `earlierWords`.
 * A tie goes to the shorter prefix, so that a doubtful word is repeated rather than lost.
 */
export function alignWords(earlierWords: string[], words: string[]): Alignment {
  const commonCount = countCommonLeadingWords(earlierWords, words);
  const target = earlierWords.slice(commonCount).map(getComparisonKey).join('');
  if (target === '') return { wordCount: commonCount, similarity: 1 };

  let row = Array.from({ length: target.length + 1 }, (_, index) => index);
  let best = { wordCount: commonCount, distance: target.length };
  for (const [index, word] of words.slice(commonCount).entries()) {
    for (const character of getComparisonKey(word)) row = computeNextRow(row, character, target);
    const distance = row.at(-1) ?? Infinity;
    if (distance < best.distance) best = { wordCount: commonCount + index + 1, distance };
  }
  const characterCount = earlierWords.map(getComparisonKey).join('').length;
  return { wordCount: best.wordCount, similarity: 1 - best.distance / characterCount };
}

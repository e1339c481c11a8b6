import { replacePlaceholders } from '@sop/domain';

import { recognizeFacts } from '../facts/recognize-facts';
import { splitSentences, tokenize, type Token } from '../text/tokens';

export type Sentence = Token[];

/** Stands for a placeholder, whose name is not the author's text. It is in no vocabulary. */
const PLACEHOLDER_WORD = '_';
/** Some rules take quadratic time. A step beyond this length already has the hint that it is too long. */
const MAX_CHECKED_LENGTH = 4000;

/** Returns the sentences of `text`, with each quantity and tag as one token. */
export function parseSentences(text: string): Sentence[] {
  const checkedText = replacePlaceholders(text.slice(0, MAX_CHECKED_LENGTH), () => PLACEHOLDER_WORD);
  return splitSentences(recognizeFacts(tokenize(checkedText)));
}

export function hasAnyWord(tokens: Token[], words: Set<string>): boolean {
  return tokens.some((token) => words.has(token.key));
}

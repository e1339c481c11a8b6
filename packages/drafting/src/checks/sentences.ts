import { replacePlaceholders } from '@sop/domain';

import { recognizeFacts } from '../facts/recognize-facts';
import { splitSentences, tokenize, type Token } from '../text/tokens';

export type Sentence = Token[];

/** Stands for a placeholder, whose name is not the author's text. It is in no vocabulary. */
const PLACEHOLDER_WORD = '_';

/** Returns the sentences of `text`, with each quantity and tag as one token. */
export function parseSentences(text: string): Sentence[] {
  return splitSentences(recognizeFacts(tokenize(replacePlaceholders(text, () => PLACEHOLDER_WORD))));
}

export function hasAnyWord(tokens: Token[], words: Set<string>): boolean {
  return tokens.some((token) => words.has(token.key));
}

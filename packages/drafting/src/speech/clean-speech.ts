import { recognizeFacts } from '../facts/recognize-facts';
import { createPhraseSet, joinKeys } from '../text/phrases';
import { isPause, tokenize, type Token } from '../text/tokens';
import { applyCorrections } from './corrections';
import { removeFillers, removeHesitations } from './fillers';
import { replaceListMarkers } from './list-markers';

const EMPTY_ANSWERS = createPhraseSet(
  `no, none, nope, nothing, n/a, not applicable, not really, none really, no none`,
);

/** Returns what the speaker meant to say: facts recognized, fillers and list markers removed, corrections applied. */
export function cleanSpeech(text = ''): Token[] {
  const tokens = recognizeFacts(removeHesitations(tokenize(text)));
  return applyCorrections(replaceListMarkers(removeFillers(tokens)));
}

/** True for an answer such as "none", which says only that the question does not apply. */
export function isEmptyAnswer(tokens: Token[]): boolean {
  return EMPTY_ANSWERS.phrases.has(joinKeys(tokens.filter((token) => !isPause(token))));
}

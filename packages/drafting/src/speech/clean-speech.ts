import { recognizeFacts } from '../facts/recognize-facts';
import { createPhraseSet, getKey, joinKeys } from '../text/phrases';
import { isPause, tokenize, type Token } from '../text/tokens';
import { applyCorrections } from './corrections';
import { removeFillers, removeHesitations } from './fillers';
import { replaceListMarkers } from './list-markers';

const EMPTY_ANSWERS = createPhraseSet(
  'no, none, nope, nothing, n/a, not applicable, not really, none really, no none',
);

/** True for the full stop of "Do not. Open the door.", which a recognizer writes at a pause. */
function isStopAfterNegation(tokens: Token[], index: number): boolean {
  if (getKey(tokens, index) !== '.' || tokens[index + 1]?.kind !== 'word') return false;
  const length = getKey(tokens, index - 1) === 'not' ? 2 : 1;
  const phrase = joinKeys(tokens.slice(Math.max(0, index - length), index));
  return (phrase === 'do not' || phrase === "don't") && isPause(tokens[index - length - 1]);
}

function joinInterruptedNegations(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (isStopAfterNegation(tokens, index)) return [];
    return isStopAfterNegation(tokens, index - 1) && /^[A-Z][a-z]+$/.test(token.text)
      ? { ...token, text: token.key }
      : token;
  });
}

/** Returns the tokens of `text` with facts recognized, and without fillers and list markers. */
export function recognizeSpeech(text = ''): Token[] {
  const tokens = recognizeFacts(joinInterruptedNegations(removeHesitations(tokenize(text))));
  return replaceListMarkers(removeFillers(tokens));
}

/** Returns what the speaker meant to say, with self-corrections applied. */
export function cleanSpeech(text = ''): Token[] {
  return applyCorrections(recognizeSpeech(text));
}

/** True for an answer such as "none", which says only that the question does not apply. */
export function isEmptyAnswer(tokens: Token[]): boolean {
  return EMPTY_ANSWERS.phrases.has(joinKeys(tokens.filter((token) => !isPause(token))));
}

import { isCardinalWord } from '../facts/number-words';
import { isDigits } from '../facts/numbers';
import { matchUnitName } from '../facts/units';
import { isActionVerb, startsAction } from '../steps/verbs';
import { createPhraseSet, createWordSet, getKey, joinKeys, matchPhrase } from '../text/phrases';
import { isPause, isSentenceEnd, type Token } from '../text/tokens';
import { COPULAS, DETERMINERS, PREPOSITIONS } from '../text/vocabulary';

const HESITATION_PATTERN = /^(?:[Uu]h*m+|[Uu]+h+|[Ee]rm?|[Aa]h+|[Hh]m+|[Mm]hm|[Uu]h-huh)$/;
const FILLERS = createPhraseSet(`basically, let's see, let me see, let me think, what else`);
const SIGN_OFFS = createPhraseSet(`
  that's it, and that's it, that's all, and that's all, that's about it, and that's about it, that's pretty much it,
  and that's pretty much it, and you're done, and we're done, and then you're done, i think that's it`);
const STUTTERED_WORDS = createWordSet('the a an and then you we your so i');
const WORDS_BEFORE_KNOWING = createWordSet(
  'if until unless once when so that sure do how way before after then now',
);

/** Returns `tokens` without the spans that `matchSpan` measures, and without the commas around them. */
function removeSpans(tokens: Token[], matchSpan: (index: number) => number): Token[] {
  const result: Token[] = [];
  let end = 0;
  tokens.forEach((token, index) => {
    if (index < end) return;
    const length = matchSpan(index);
    if (length === 0) {
      result.push(token);
      return;
    }
    end = index + length;
    const isPauseAfter = getKey(tokens, end) === ',';
    if (isPauseAfter || (isSentenceEnd(tokens[end]) && isPause(result.at(-1)) && result.at(-1)?.key !== ','))
      end += 1;
    // The comma in "gloves, uh, glasses" separates items, and that in "the, uh, valve" does not.
    const wordBefore = getKey(result, result.length - 2);
    const isInsidePhrase =
      DETERMINERS.has(wordBefore) ||
      PREPOSITIONS.has(wordBefore) ||
      COPULAS.has(wordBefore) ||
      isActionVerb(wordBefore) ||
      /^(and|not|don't|never)$/.test(wordBefore);
    if (result.at(-1)?.key === ',' && (isInsidePhrase || isPause(tokens[end]) || matchUnitName(tokens, end)))
      result.pop();
  });
  return result;
}

function isHesitation(tokens: Token[], index: number): boolean {
  const text = tokens[index]?.text ?? '';
  if (!HESITATION_PATTERN.test(text)) return false;
  // "5 um" and "100 Ah" are quantities.
  const next = getKey(tokens, index + 1);
  const followsDigits = isDigits(getKey(tokens, index - 1)) && (text === 'um' || text === 'Ah');
  return (
    !followsDigits || matchUnitName(tokens, index + 1) !== null || isDigits(next) || isCardinalWord(next)
  );
}

/** Removes "um" and "uh". It precedes the recognition of facts, because they interrupt numbers and tags. */
export function removeHesitations(tokens: Token[]): Token[] {
  return removeSpans(tokens, (index) => (isHesitation(tokens, index) ? 1 : 0));
}

/** "You know" is kept in "until you know it is dead". */
function isYouKnowFiller(tokens: Token[], index: number): boolean {
  if (getKey(tokens, index) !== 'you' || getKey(tokens, index + 1) !== 'know') return false;
  const previous = getKey(tokens, index - 1);
  if (WORDS_BEFORE_KNOWING.has(previous)) return startsAction(tokens, index + 2);
  return (
    isPause(tokens[index + 2]) ||
    !/^(it|it's|that|what|where|how|which|you|you're|they|they're|there's)$/.test(getKey(tokens, index + 2))
  );
}

/** Matches the first "the" of "the the valve", and the first "open the" of "open the open the valve". */
function matchStutter(tokens: Token[], index: number): number {
  for (const length of [1, 2]) {
    if (!STUTTERED_WORDS.has(getKey(tokens, index + length - 1))) continue;
    const repeatStart = index + length + (getKey(tokens, index + length) === ',' ? 1 : 0);
    const words = tokens.slice(index, index + length);
    const isRepeated = joinKeys(words) === joinKeys(tokens.slice(repeatStart, repeatStart + length));
    // "Phase a a second time" names a phase, and "up and up and" is rarely a stutter.
    const isMeaningful = getKey(tokens, index + length - 1) === (length === 1 ? 'a' : 'and');
    if (isRepeated && !isMeaningful && words.every((word) => word.kind === 'word')) return length;
  }
  return 0;
}

function matchFiller(tokens: Token[], index: number): number {
  if (isYouKnowFiller(tokens, index)) return 2;
  const signOffLength = matchPhrase(tokens, index, SIGN_OFFS);
  const afterSignOff = tokens[index + signOffLength];
  if (signOffLength > 0 && isPause(afterSignOff) && afterSignOff?.key !== ',') return signOffLength;
  const isBetweenCommas = getKey(tokens, index - 1) === ',' && getKey(tokens, index + 1) === ',';
  // "Like five minutes" is an approximation.
  if (getKey(tokens, index) === 'like' && isBetweenCommas && tokens[index + 2]?.kind !== 'quantity') return 1;
  const fillerLength = matchPhrase(tokens, index, FILLERS);
  const startsQuestion = /^(if|whether|what|is|was)$/.test(getKey(tokens, index + fillerLength));
  return (startsQuestion && fillerLength > 1 ? 0 : fillerLength) || matchStutter(tokens, index);
}

export function removeFillers(tokens: Token[]): Token[] {
  return removeSpans(tokens, (index) => matchFiller(tokens, index));
}

import {
  containsPhrase,
  createPhraseSet,
  createWordSet,
  getKey,
  joinKeys,
  matchPhrase,
} from '../text/phrases';
import type { Sentence } from './sentences';

/** These leave a decision to the reader. */
const OPEN_TERMS = createPhraseSet(`
  as needed, as required, as necessary, as appropriate, if needed, if necessary, if required, if appropriate,
  when needed, when necessary, when required, where needed, where necessary, appropriate, appropriately,
  suitable, adequate, adequately, sufficient, sufficiently, properly, reasonable, etc, and so on`);
/** These stand in for an amount, a rate or an interval. */
const AMOUNT_TERMS = createPhraseSet(`
  slowly, periodically, regularly, occasionally, frequently, from time to time, every so often, now and then,
  a few, a couple of, several, a while, some time, a bit, a little, long enough, tight enough`);
/** "As required by the permit" names who decides. */
const WORDS_BEFORE_SOURCE = createWordSet('by in under per');
/** After these words, "a bit" is a tool. */
const WORDS_BEFORE_TOOL = createWordSet('insert fit select choose use with install');
const EXAMPLE_OPENINGS = createPhraseSet('such as, for example, eg');

function hasMeasuredAmount(sentence: Sentence): boolean {
  return sentence.some((token) => token.quantity?.unit && token.quantity.number.value !== 0);
}

/** True in brackets and after "such as", where an open list gives examples and no instruction. */
function isInExamples(sentence: Sentence, index: number): boolean {
  const wordsBefore = sentence.slice(0, index);
  const lastBracket = wordsBefore.findLast((token) => token.key === '(' || token.key === ')');
  return lastBracket?.key === '(' || containsPhrase(wordsBefore, EXAMPLE_OPENINGS);
}

function findTermAt(sentence: Sentence, index: number): string | null {
  const openLength = matchPhrase(sentence, index, OPEN_TERMS);
  const length = openLength || matchPhrase(sentence, index, AMOUNT_TERMS);
  if (length === 0) return null;
  const term = joinKeys(sentence.slice(index, index + length));
  if (term.endsWith('required') && WORDS_BEFORE_SOURCE.has(getKey(sentence, index + length))) return null;
  if ((term === 'etc' || term === 'and so on') && isInExamples(sentence, index)) return null;
  if (term === 'a bit' && WORDS_BEFORE_TOOL.has(getKey(sentence, index - 1))) return null;
  // "Slowly, over 30 seconds" says how slowly.
  return openLength === 0 && hasMeasuredAmount(sentence) ? null : term;
}

/** Returns the vague terms of `sentence`, in lower case. */
export function listVagueTerms(sentence: Sentence): string[] {
  const terms = sentence.flatMap((_, index) => findTermAt(sentence, index) ?? []);
  // "As appropriate" also matches "appropriate".
  return terms.filter((term) => !terms.some((other) => other.endsWith(` ${term}`)));
}

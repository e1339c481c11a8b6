import { createPhraseSet, createWordSet, getKey, hasPhraseAt, matchPhrase } from '../text/phrases';
import { createInsertedToken, isPause, type Token } from '../text/tokens';
import {
  DETERMINERS,
  HYPOTHETICAL_CONDITIONS,
  isContentWord,
  isNegation,
  PROHIBITIONS,
  SUBJECT_PRONOUNS,
  TEMPORAL_CONDITIONS,
} from '../text/vocabulary';
import { isActionVerb, isAdverb, startsAction, startsObject } from './verbs';

export interface LeadIn {
  /** The index of the first word that the step keeps. */
  end: number;
  /** True when the lead-in says that a new step starts: "then", "after that". */
  isSequenced: boolean;
  /** True when the lead-in ends with a subject, such as "you want to". */
  hasSubject: boolean;
  /** "Do not", when the lead-in is "you don't want to". */
  replacement: Token[];
}

const DISCOURSE_WORDS = createPhraseSet(`
  okay, ok, alright, all right, right, so, well, yeah, yes, oh, and, also, anyway, please, just, like i said`);

const SEQUENCERS = createPhraseSet(`
  then, next, next up, now, finally, lastly, last, secondly, second, third, fourth, fifth, after that, afterwards,
  afterward, from there, once that's done, when that's done, after that's done, once that is done, when that is done,
  once you've done that, after you've done that, after you do that, last but not least, last of all,
  the next thing, next thing, the last thing, last thing, the next step, next step, the last step, last step`);

/** These are dropped only from the first step. Later, they say that the step belongs earlier. */
const OPENERS = createPhraseSet(`
  first, firstly, first off, first of all, first thing, the first thing, the first step, first step, to start, to begin,
  to start with, to begin with, first things first`);

const CLEFTS = createPhraseSet(`
  is, is to, you do is, we do is, i do is, to do is, you want to do is, you need to do is, you're gonna do is,
  you're gonna want to do is, you're going to want to do is, you wanna do is, you gotta do is, you have to do is,
  we're gonna do is, we're going to do is, you're going to do is`);

const SUBJECTS = createWordSet(`you we i you're we're i'm you'll we'll i'll you've we've let's`);
const OBLIGATIONS = createPhraseSet(`want to, wanna, need to, have to, got to, gotta, must, go ahead and`);
const FUTURE_AUXILIARIES = createPhraseSet('will, gonna, going to, should');
const NEUTRAL_AUXILIARIES = createPhraseSet('are, am, just, also, then, now, simply, really');
const NEGATED_OBLIGATIONS = createPhraseSet(`
  don't want to, don't wanna, do not want to, don't ever want to, never want to, must not, mustn't`);
/** "You should see 60 psi" and "you want to have two people" are not commands. */
const STATE_VERBS = createWordSet('see hear feel have be get know find notice read smell end');
const MAX_LEAD_IN_LENGTH = 24;

export function startsCondition(tokens: Token[], index: number): boolean {
  return (
    hasPhraseAt(tokens, index, HYPOTHETICAL_CONDITIONS) || hasPhraseAt(tokens, index, TEMPORAL_CONDITIONS)
  );
}

function skipAdverb(tokens: Token[], index: number): number {
  return isAdverb(getKey(tokens, index)) &&
    !/^(usually|normally|typically|probably|generally|hardly|rarely)$/.test(getKey(tokens, index))
    ? index + 1
    : index;
}

/** True for a known verb, and for an unknown word that takes an object: "deburr the edge". */
export function startsWithVerb(tokens: Token[], index: number): boolean {
  const verbIndex = skipAdverb(tokens, index);
  const key = getKey(tokens, verbIndex);
  if (isActionVerb(key) || startsAction(tokens, verbIndex) || key === 'have') return true;
  const isInflected = /(ing|ly|ed|[^s]s)$/.test(key);
  const objectIndex = verbIndex + (/^(out|off|up|down)$/.test(getKey(tokens, verbIndex + 1)) ? 2 : 1);
  return (
    isContentWord(tokens[verbIndex]) &&
    !isInflected &&
    !STATE_VERBS.has(key) &&
    startsObject(tokens, objectIndex)
  );
}

/** Reads "you're gonna want to" at `index`. Returns null unless what remains is a command with the same meaning. */
export function readSubject(
  tokens: Token[],
  index: number,
  isSequenced: boolean,
): Pick<LeadIn, 'end' | 'replacement'> | null {
  const subject = getKey(tokens, index);
  let end = SUBJECTS.has(subject) ? index + 1 : index;
  let isObligation = false;
  let isFuture = subject.endsWith("'ll");
  let isNegated = false;
  while (end - index < MAX_LEAD_IN_LENGTH) {
    const negation: number = end > index && !isNegated ? matchPhrase(tokens, end, NEGATED_OBLIGATIONS) : 0;
    const obligation = matchPhrase(tokens, end, OBLIGATIONS);
    const future = end > index ? matchPhrase(tokens, end, FUTURE_AUXILIARIES) : 0;
    const length =
      negation || obligation || future || (end > index ? matchPhrase(tokens, end, NEUTRAL_AUXILIARIES) : 0);
    // "You don't want to just open it" loses its meaning without "just".
    if (length === 0 || isNegated) break;
    isNegated = negation > 0;
    isObligation ||= negation + obligation > 0;
    isFuture ||= future > 0;
    end += length;
  }
  const verb = getKey(tokens, skipAdverb(tokens, end));
  if (end === index || (isNegation(verb) && verb !== 'never')) return null;
  const isState =
    STATE_VERBS.has(verb) && (isFuture || !isActionVerb(verb)) && !(isObligation && isActionVerb(verb));
  // Without "then", "you'll strip the threads" is a consequence.
  const isConsequence =
    isFuture &&
    !isObligation &&
    !isSequenced &&
    !/^(we|i)/.test(subject) &&
    getKey(tokens, end - 1) !== 'should';
  const isCommand =
    startsWithVerb(tokens, verb === 'never' && !isFuture ? end + 1 : end) ||
    (isObligation && isContentWord(tokens[end]));
  if (isState || isConsequence || !isCommand) return null;
  return {
    end,
    replacement: isNegated ? ['do', 'not'].map((word) => createInsertedToken('word', word)) : [],
  };
}

/** False where the previous word is content: "right side", "next to the pump", "second stage". */
function canFollowLeadIn(tokens: Token[], index: number, word: string): boolean {
  const key = getKey(tokens, index);
  if (/^(okay|ok|alright|yeah|and|then|finally|lastly|anyway|please)$/.test(word) || isPause(tokens[index]))
    return true;
  if (
    /^(second|third|fourth|fifth|last|right|well|just)$/.test(word) &&
    (isContentWord(tokens[index]) || startsCondition(tokens, index))
  )
    return startsAction(tokens, index) || (word === 'just' && isActionVerb(key));
  return (
    startsWithVerb(tokens, index) ||
    startsCondition(tokens, index) ||
    SUBJECT_PRONOUNS.has(key) ||
    /^(it|it's|there|there's|let's|what|with|using|no|go|step)$/.test(key) ||
    (DETERMINERS.has(key) && key !== 'that') ||
    (word === 'so' && key !== 'that' && key !== 'long') ||
    [DISCOURSE_WORDS, SEQUENCERS, OPENERS, PROHIBITIONS, OBLIGATIONS].some((phrases) =>
      hasPhraseAt(tokens, index, phrases),
    )
  );
}

/** Reads the words before a command that carry no instruction: "okay so then you're gonna want to". */
export function readLeadIn(tokens: Token[], index: number, isFirstStep: boolean): LeadIn {
  let end = index;
  let isSequenced = false;
  while (end - index < MAX_LEAD_IN_LENGTH) {
    const word = getKey(tokens, end);
    const sequencerLength =
      matchPhrase(tokens, end, SEQUENCERS) || (isFirstStep ? matchPhrase(tokens, end, OPENERS) : 0);
    let length = word === ',' ? 1 : sequencerLength || matchPhrase(tokens, end, DISCOURSE_WORDS);
    if (sequencerLength > 1) length += matchPhrase(tokens, end + length, CLEFTS);
    if (word === 'what' && matchPhrase(tokens, end + 1, CLEFTS) > 2)
      length = 1 + matchPhrase(tokens, end + 1, CLEFTS);
    // "To start the pump, press run" states a purpose.
    const isPurpose = word === 'to' && startsObject(tokens, end + length);
    if (length === 0 || isPurpose || (word !== ',' && !canFollowLeadIn(tokens, end + length, word))) break;
    isSequenced ||= sequencerLength > 0;
    end += length;
  }
  const subject = readSubject(tokens, end, isSequenced || isFirstStep);
  return { end, replacement: [], ...subject, isSequenced, hasSubject: subject !== null };
}

/** Returns `tokens` without opening words such as "okay so". Sequence words and subjects stay. */
export function removeDiscourseWords(tokens: Token[]): Token[] {
  let start = 0;
  for (;;) {
    const word = getKey(tokens, start);
    const length = word === ',' ? 1 : matchPhrase(tokens, start, DISCOURSE_WORDS);
    if (length === 0 || word === 'just' || (word !== ',' && !canFollowLeadIn(tokens, start + length, word)))
      return tokens.slice(start);
    start += length;
  }
}

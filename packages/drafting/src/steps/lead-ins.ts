import { createPhraseSet, createWordSet, getKey, hasPhraseAt, matchPhrase } from '../text/phrases';
import { createInsertedToken, isPause, splitSentences, type Token } from '../text/tokens';
import {
  DETERMINERS,
  HYPOTHETICAL_CONDITIONS,
  isContentWord,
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
  /** The subject that ends the lead-in: "you need to" is an obligation, "you'll" a future. */
  subject: { start: number; mood: 'obligation' | 'future' | 'present' } | null;
  /** "Do not", when the lead-in is "you don't want to". */
  replacement: Token[];
}

interface SubjectPhrase {
  end: number;
  isObligation: boolean;
  isFuture: boolean;
  isNegated: boolean;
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
/** "I usually drain it" is not a command. */
const HEDGES = createWordSet('usually normally typically probably generally hardly rarely');
const ALWAYS_DROPPED_WORDS = createWordSet(
  ', okay ok alright yeah and then finally lastly anyway please also',
);
const MODIFYING_WORDS = createWordSet('second third fourth fifth last right well just');
const CLAUSE_OPENINGS = createWordSet(`it it's there there's let's what with using no step`);
const MAX_LEAD_IN_LENGTH = 24;
const MAX_CONSEQUENCE_LENGTH = 8;

export function startsCondition(tokens: Token[], index: number): boolean {
  return (
    hasPhraseAt(tokens, index, HYPOTHETICAL_CONDITIONS) || hasPhraseAt(tokens, index, TEMPORAL_CONDITIONS)
  );
}

function skipAdverb(tokens: Token[], index: number): number {
  const key = getKey(tokens, index);
  return isAdverb(key) && !HEDGES.has(key) ? index + 1 : index;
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

function readSubjectPhrase(tokens: Token[], start: number): SubjectPhrase {
  const subject = getKey(tokens, start);
  const end = SUBJECTS.has(subject) ? start + 1 : start;
  const phrase = { end, isObligation: false, isFuture: subject.endsWith("'ll"), isNegated: false };
  // "Go ahead and" needs no subject, and "will" does.
  if (end === start && !hasPhraseAt(tokens, start, OBLIGATIONS)) return phrase;
  // Nothing is dropped after the negation: "you don't want to just open it" needs its "just".
  while (phrase.end - start < MAX_LEAD_IN_LENGTH && !phrase.isNegated) {
    const negationLength = matchPhrase(tokens, phrase.end, NEGATED_OBLIGATIONS);
    const obligationLength = negationLength || matchPhrase(tokens, phrase.end, OBLIGATIONS);
    const futureLength = matchPhrase(tokens, phrase.end, FUTURE_AUXILIARIES);
    const length = obligationLength || futureLength || matchPhrase(tokens, phrase.end, NEUTRAL_AUXILIARIES);
    if (length === 0) break;
    phrase.isNegated = negationLength > 0;
    phrase.isObligation ||= obligationLength > 0;
    phrase.isFuture ||= futureLength > 0;
    phrase.end += length;
  }
  return phrase;
}

/** Reads "you're gonna want to" at `index`. Returns null unless what remains is a command with the same meaning. */
function readSubject(
  tokens: Token[],
  index: number,
  isSequenced: boolean,
): Omit<LeadIn, 'isSequenced'> | null {
  const { end, isObligation, isFuture, isNegated } = readSubjectPhrase(tokens, index);
  if (end === index) return null;
  const verb = getKey(tokens, skipAdverb(tokens, end));
  const isState = STATE_VERBS.has(verb) && (!isActionVerb(verb) || (isFuture && !isObligation));
  // Without "then", "you'll strip the threads" is a consequence.
  const isPrediction = isFuture && !isObligation && getKey(tokens, end - 1) !== 'should';
  const [clause = []] = splitSentences(tokens.slice(end, end + MAX_CONSEQUENCE_LENGTH));
  const hasCondition = clause.some(({ key }) => key === 'if' || key === 'unless');
  const isConsequence =
    isPrediction && (hasCondition || (!isSequenced && getKey(tokens, index).startsWith('you')));
  const verbIndex = verb === 'never' && !isFuture ? end + 1 : end;
  const isCommand = startsWithVerb(tokens, verbIndex) || (isObligation && isContentWord(tokens[end]));
  if (isState || isConsequence || !isCommand) return null;
  const replacement = isNegated ? ['do', 'not'].map((word) => createInsertedToken('word', word)) : [];
  const tense = isFuture ? 'future' : 'present';
  return { end, replacement, subject: { start: index, mood: isObligation ? 'obligation' : tense } };
}

function startsClause(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  return (
    startsWithVerb(tokens, index) ||
    startsCondition(tokens, index) ||
    SUBJECT_PRONOUNS.has(key) ||
    CLAUSE_OPENINGS.has(key) ||
    (DETERMINERS.has(key) && key !== 'that') ||
    [DISCOURSE_WORDS, SEQUENCERS, OPENERS, PROHIBITIONS, OBLIGATIONS].some((phrases) =>
      hasPhraseAt(tokens, index, phrases),
    )
  );
}

/** False where `word`, which precedes `index`, is content: "right side", "next to the pump", "so that". */
function canDropLeadWord(tokens: Token[], index: number, word: string): boolean {
  const key = getKey(tokens, index);
  if (ALWAYS_DROPPED_WORDS.has(word) || isPause(tokens[index])) return true;
  if (word === 'so') return key !== 'that' && key !== 'long';
  if (word === 'just' && isActionVerb(key)) return true;
  const mayModify =
    MODIFYING_WORDS.has(word) && (isContentWord(tokens[index]) || startsCondition(tokens, index));
  return mayModify ? startsAction(tokens, index) : startsClause(tokens, index);
}

/** Returns the token count of "then", "the next thing you do is" or "what you do is" at `index`, or 0. */
function matchSequencer(tokens: Token[], index: number, isFirstStep: boolean): number {
  const length =
    matchPhrase(tokens, index, SEQUENCERS) || (isFirstStep ? matchPhrase(tokens, index, OPENERS) : 0);
  const hasNoun = /^(thing|step)$/.test(getKey(tokens, index + length - 1));
  if (length === 0 || !hasNoun) return length;
  const fullLength = length + matchPhrase(tokens, index + length, CLEFTS);
  // "The next thing is the coupling" has no command.
  return DETERMINERS.has(getKey(tokens, index + fullLength)) ? 0 : fullLength;
}

function matchDiscourseWords(tokens: Token[], index: number): number {
  if (getKey(tokens, index) === ',') return 1;
  const cleftLength = getKey(tokens, index) === 'what' ? matchPhrase(tokens, index + 1, CLEFTS) : 0;
  // The shorter clefts would match the question "what is".
  return cleftLength > 2 ? cleftLength + 1 : matchPhrase(tokens, index, DISCOURSE_WORDS);
}

/** Reads the words before a command that carry no instruction: "okay so then you're gonna want to". */
export function readLeadIn(tokens: Token[], index: number, isFirstStep: boolean): LeadIn {
  let end = index;
  let isSequenced = false;
  while (end - index < MAX_LEAD_IN_LENGTH) {
    const word = getKey(tokens, end);
    const sequencerLength = matchSequencer(tokens, end, isFirstStep);
    const length = sequencerLength || matchDiscourseWords(tokens, end);
    // "To start the pump, press run" states a purpose.
    const isPurpose = word === 'to' && startsObject(tokens, end + length);
    if (length === 0 || isPurpose || !canDropLeadWord(tokens, end + length, word)) break;
    isSequenced ||= sequencerLength > 0;
    end += length;
  }
  const opensAnswer = isFirstStep && getKey(tokens, end) === "you're";
  return {
    end,
    replacement: [],
    subject: null,
    ...readSubject(tokens, end, isSequenced || opensAnswer),
    isSequenced,
  };
}

/** Returns `tokens` without opening words such as "okay so". Sequence words and subjects stay. */
export function removeDiscourseWords(tokens: Token[]): Token[] {
  let start = 0;
  for (;;) {
    const word = getKey(tokens, start);
    const length = word === ',' ? 1 : matchPhrase(tokens, start, DISCOURSE_WORDS);
    // "Just the east line" limits a scope.
    if (length === 0 || word === 'just' || !canDropLeadWord(tokens, start + length, word))
      return tokens.slice(start);
    start += length;
  }
}

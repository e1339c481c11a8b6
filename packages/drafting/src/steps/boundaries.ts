import { createPhraseSet, createWordSet, getKey, hasPhraseAt } from '../text/phrases';
import { isPause, isSentenceEnd, type Token } from '../text/tokens';
import { COPULAS, DETERMINERS, isContentWord, PROHIBITIONS, SUBJECT_PRONOUNS } from '../text/vocabulary';
import {
  advanceClauseState,
  createClauseState,
  isMidPhrase,
  startsProhibition,
  startsUnmarkedCommand,
  type ClauseState,
} from './clause-state';
import { readLeadIn, startsCondition, startsWithVerb, type LeadIn } from './lead-ins';
import { isAdverb, startsAction, startsStatement } from './verbs';

const INSPECTION_VERBS = createWordSet('check inspect look read measure test examine feel listen verify');
const EXPECTATIONS = createPhraseSet(`
  it should, they should, there should, you should see, you should hear, you should get, you should read,
  you should feel, you should have, it shouldn't, it must, it has to, it needs to, it's, it'll, it will, it takes, you'll hear, you'll see,
  you'll feel`);
const ELLIPTICAL_CONDITIONS = createPhraseSet(
  `if not, if so, it is, it isn't, it does, it's not, they are, they aren't`,
);
const STATE_ADJECTIVES = createWordSet('open clear clean dry empty cool');
const COMMAND_SUBJECTS = createWordSet(`you you're you'll we we're we'll i just go`);
/** After these words, "then" is a misheard "than". */
const COMPARATIVES = createWordSet('more less higher lower greater rather other');
/** "Only then" and "or then" tie two clauses together. */
const WORDS_BEFORE_BOUND_SEQUENCER = createWordSet('only until till since or but you we');
/** "The level looks okay" and "press OK" have no filler. */
const WORDS_BEFORE_LITERAL_OKAY = createWordSet(`look looks press hit click tap select it's that's`);
/** Nobody forbids these, so after a prohibition they start what to do instead. */
const PROTECTIVE_VERBS = createWordSet('check inspect verify confirm call notify tell report wait');
const CAUSATIVE_VERBS = ['make', 'let', 'have', 'help', 'keep'];
/** The prohibition's own verb and object come first, as in "do not open it". */
const MIN_PROHIBITION_LENGTH = 4;
const MAX_CONDITION_LENGTH = 24;
const MAX_PARALLEL_DISTANCE = 5;

function startsCommand(tokens: Token[], index: number): boolean {
  return startsWithVerb(tokens, index) || hasPhraseAt(tokens, index, PROHIBITIONS);
}

function containsWord(tokens: Token[], start: number, end: number, word: string): boolean {
  return tokens.slice(start, end).some((token) => token.key === word);
}

/** Keeps the subject in "if you overtighten it you strip the threads", which is no command. */
export function keepConsequence(leadIn: LeadIn, state: ClauseState): LeadIn {
  const { subject } = leadIn;
  if (!subject || subject.mood === 'obligation') return leadIn;
  const mayBeConsequence = state.isConditional || state.hasPersonalSubject || subject.mood === 'future';
  return mayBeConsequence ? { ...leadIn, end: subject.start, subject: null } : leadIn;
}

/** Returns the lead-in of the command that completes an opening condition, when one starts at `index`. */
export function findMainCommand(tokens: Token[], index: number, state: ClauseState): LeadIn | null {
  const key = getKey(tokens, index);
  const bareCommand = { end: index, isSequenced: false, subject: null, replacement: [] };
  const followsEllipsis = hasPhraseAt(tokens, index - 2, ELLIPTICAL_CONDITIONS) && !STATE_ADJECTIVES.has(key);
  if (followsEllipsis && startsAction(tokens, index)) return bareCommand;

  const isMarked = key === ',' || key === 'then';
  if (getKey(tokens, index - 1) === 'and') return null;
  if (!isMarked && (isMidPhrase(tokens, index) || state.isAwaitingVerb)) return null;
  if (isMarked || COMMAND_SUBJECTS.has(key)) {
    const leadIn = readLeadIn(tokens, index, false);
    // "Before you open it, and remove the guard" continues the condition.
    if (startsCommand(tokens, leadIn.end) && getKey(tokens, index + 1) !== 'and')
      return keepConsequence(leadIn, state);
  }
  if (hasPhraseAt(tokens, index, PROHIBITIONS)) return bareCommand;
  return startsUnmarkedCommand(tokens, index, state) && !isAdverb(getKey(tokens, index - 1))
    ? bareCommand
    : null;
}

/** True when the condition or prepositional phrase at `start` is followed by its own command. */
function hasCommandAhead(tokens: Token[], start: number): boolean {
  const state = createClauseState(tokens, start);
  for (let index = start; index < start + MAX_CONDITION_LENGTH; index += 1) {
    const token = tokens[index];
    if (!token || token.kind === 'line_break' || isSentenceEnd(token)) return false;
    if (token.key === 'then' && !startsCondition(tokens, start)) return false;
    if (index > start && findMainCommand(tokens, index, state)) return true;
    advanceClauseState(state, tokens, index);
  }
  return false;
}

function endsPhraseAt(tokens: Token[], index: number): boolean {
  return isPause(tokens[index]) || getKey(tokens, index) === 'then' || getKey(tokens, index) === 'and';
}

/** True for "the operator signs it", and false for "the outlet", which continues a list. */
function startsNarratedAction(tokens: Token[], index: number): boolean {
  const hasVerb = [2, 3].some(
    (offset) =>
      /[a-z]{2}s$/.test(getKey(tokens, index + offset)) && !endsPhraseAt(tokens, index + offset + 1),
  );
  return hasVerb && !startsStatement(tokens, index);
}

/** False where "then" or "next" at `index` may be inside a phrase, a prohibition or an if-then. */
function isFreeSequencer(tokens: Token[], index: number, { end }: LeadIn, state: ClauseState): boolean {
  const key = getKey(tokens, index);
  const previous = getKey(tokens, index - 1);
  if (key === 'then' && COMPARATIVES.has(previous) && !startsAction(tokens, end)) return false;
  if (key !== ',' && WORDS_BEFORE_BOUND_SEQUENCER.has(previous)) return false;
  if (!['then', 'and', ','].includes(key) && isMidPhrase(tokens, index)) return false;

  const hasAnd = getKey(tokens, key === ',' ? index + 1 : index) === 'and';
  // "Never open it and then start the pump" may prohibit the sequence.
  if (state.isProhibition && (hasAnd || key === 'now')) return false;
  // "Stop the belt if it is worn then replace it" may be an if-then.
  return !(state.trailingCondition === 'if' && !hasAnd && containsWord(tokens, index, end, 'then'));
}

function startsSequencedStep(tokens: Token[], index: number, leadIn: LeadIn): boolean {
  const { end } = leadIn;
  const key = getKey(tokens, end);
  if (leadIn.subject || startsCommand(tokens, end) || SUBJECT_PRONOUNS.has(key)) return true;
  if (startsCondition(tokens, end)) return hasCommandAhead(tokens, end);
  if (createClauseState(tokens, end).isAwaitingCommand) {
    // "First to 30 Nm then to 60 Nm" continues the command.
    const isParallel = containsWord(tokens, Math.max(0, index - MAX_PARALLEL_DISTANCE), index, key);
    return !isParallel && hasCommandAhead(tokens, end);
  }
  if (DETERMINERS.has(key)) return startsNarratedAction(tokens, end);
  return (
    isContentWord(tokens[end]) && !endsPhraseAt(tokens, end + 1) && containsWord(tokens, index, end, 'then')
  );
}

/** True for "drain it once it's drained", whose condition cannot belong to the command before it. */
function echoesCommand(tokens: Token[], index: number, state: ClauseState): boolean {
  const participle = tokens.slice(index + 1, index + 5).find((token) => token.key.endsWith('ed'))?.key ?? '';
  const commandWords = tokens.slice(Math.max(state.verbIndex, index - 4, 0), index);
  return commandWords.some(({ key }) =>
    [`${key}d`, `${key}ed`, `${key}${key.slice(-1)}ed`].includes(participle),
  );
}

/** True where a condition plainly belongs to the command after it. */
function startsConditionalStep(tokens: Token[], index: number, { end }: LeadIn, state: ClauseState): boolean {
  if (!startsCondition(tokens, end) || state.trailingCondition || state.isProhibition) return false;
  const word = getKey(tokens, end);
  const isAfterObject =
    index - 1 > state.verbIndex && !isMidPhrase(tokens, index) && getKey(tokens, index - 1) !== 'see';
  // "Check the belt if it is worn replace it": nobody inspects on condition of the result.
  const followsInspection = word === 'if' && (INSPECTION_VERBS.has(state.verb) || state.isExpectation);
  const followsOwnCause = ['once', 'when', 'after'].includes(word) && echoesCommand(tokens, end, state);
  const isSetOff = containsWord(tokens, index, end, 'and');
  return (
    (isSetOff || (isAfterObject && (followsInspection || followsOwnCause))) && hasCommandAhead(tokens, end)
  );
}

/** True for "and you open it", and false for the relative clause in "the bolts you need to replace". */
function startsStepWithSubject(tokens: Token[], index: number, { end }: LeadIn, state: ClauseState): boolean {
  const key = getKey(tokens, index);
  const isSetOff = key === 'and' || key === ',' || key === 'okay';
  if (state.isAwaitingVerb || isPause(tokens[end + 1])) return false;
  if (!tokens.slice(index, end).some((token) => SUBJECT_PRONOUNS.has(token.key))) return false;
  if (containsWord(tokens, index, end, 'so') && key !== 'okay') return false;
  return isSetOff || (!isMidPhrase(tokens, index) && startsAction(tokens, end));
}

function startsListedCommand(tokens: Token[], index: number, { end }: LeadIn, state: ClauseState): boolean {
  const isInList = getKey(tokens, index + 1) !== 'and' || state.followsComma;
  // "Clean, inspect and grease the bearing" is one command.
  const hasObject = index - 1 > state.verbIndex;
  return isInList && hasObject && startsAction(tokens, end) && !isMidPhrase(tokens, index);
}

export function startsExpectation(tokens: Token[], index: number): boolean {
  return hasPhraseAt(tokens, index, EXPECTATIONS);
}

function startsRemark(tokens: Token[], index: number, state: ClauseState): boolean {
  if (isMidPhrase(tokens, index) || state.isAwaitingVerb || index - 1 === state.verbIndex) return false;
  // "Tell the operator don't start it" is reported speech.
  const canPrecedeProhibition = state.verb !== '' && state.verb !== 'tell';
  const verbIndex = index + (getKey(tokens, index) === 'do' ? 2 : 1);
  const isProhibition =
    startsProhibition(tokens, index) &&
    canPrecedeProhibition &&
    (isContentWord(tokens[verbIndex]) || getKey(tokens, verbIndex) === 'no');
  return isProhibition || startsExpectation(tokens, index);
}

/**
 * True for "call maintenance" in "don't force the door call maintenance". Any other verb may continue a list
 * of prohibitions, and a step of its own would then demand what the speaker forbids.
 */
function endsProhibition(tokens: Token[], index: number, state: ClauseState): boolean {
  if (!PROTECTIVE_VERBS.has(getKey(tokens, index)) || index - state.verbIndex < MIN_PROHIBITION_LENGTH)
    return false;
  const start = Math.max(state.verbIndex, index - MAX_CONDITION_LENGTH, 0);
  const hasListOrClause =
    ['or', 'nor'].some((word) => containsWord(tokens, start, index + MAX_CONDITION_LENGTH, word)) ||
    CAUSATIVE_VERBS.some((verb) => containsWord(tokens, start, index, verb));
  return (
    !hasListOrClause && !isAdverb(getKey(tokens, index - 1)) && startsUnmarkedCommand(tokens, index, state)
  );
}

function isLiteralDiscourseWord(tokens: Token[], index: number, state: ClauseState): boolean {
  const key = getKey(tokens, index);
  const previous = getKey(tokens, index - 1);
  if (['right', 'well', 'all', 'yes', 'also'].includes(key)) return true;
  const isObject =
    index - 1 === state.verbIndex || COPULAS.has(previous) || WORDS_BEFORE_LITERAL_OKAY.has(previous);
  return (key === 'okay' || key === 'ok') && isObject;
}

/**
 * True when a new sentence starts at `index` although no full stop precedes it. Where a condition, a
 * negation or an adverb could belong to either side, the words stay together.
 */
export function isBoundary(tokens: Token[], index: number, state: ClauseState): boolean {
  const previous = getKey(tokens, index - 1);
  // The first word of ", and then" has decided.
  if (previous === 'and' || previous === ',' || isLiteralDiscourseWord(tokens, index, state)) return false;
  const leadIn = readLeadIn(tokens, index, false);
  // "If you force it, it binds, and then you'll break the key" continues the consequence.
  if (leadIn.subject?.mood === 'future' && (state.isConditional || state.isProhibition)) return false;
  if (leadIn.isSequenced)
    return isFreeSequencer(tokens, index, leadIn, state) && startsSequencedStep(tokens, index, leadIn);
  if (state.isCorrecting) return false;
  if (startsConditionalStep(tokens, index, leadIn, state)) return true;
  if (state.isConditional || state.trailingCondition) return false;
  if (state.isProhibition) return endsProhibition(tokens, index, state);
  if (leadIn.subject) return startsStepWithSubject(tokens, index, leadIn, state);
  if (getKey(tokens, index) === ',') return startsListedCommand(tokens, index, leadIn, state);
  const isCompleteSentence = state.verb !== '' || state.hasAuxiliary || state.isExpectation;
  if (isPause(tokens[index - 1]) || !isCompleteSentence) return false;
  return (
    startsRemark(tokens, index, state) || (!isAdverb(previous) && startsUnmarkedCommand(tokens, index, state))
  );
}

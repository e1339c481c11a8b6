import { createPhraseSet, createWordSet, getKey, hasPhraseAt } from '../text/phrases';
import { isPause, type Token } from '../text/tokens';
import {
  CONJUNCTIONS,
  DETERMINERS,
  HYPOTHETICAL_CONDITIONS,
  isAuxiliary,
  isContentWord,
  isNegation,
  PARTICLES,
  PREPOSITIONS,
  PROHIBITIONS,
  REMINDERS,
  SUBJECT_PRONOUNS,
} from '../text/vocabulary';
import { startsCondition } from './lead-ins';
import { isActionVerb, isAdverb, startsAction, startsObject } from './verbs';

/** What the words read so far imply for the rest of a sentence. */
export interface ClauseState {
  /** The verb of the latest command, or '' before the first. */
  verb: string;
  verbIndex: number;
  /** True from an opening condition until its command: "if it leaks". */
  isAwaitingCommand: boolean;
  /** True while a subject lacks its verb, as in "make sure the guards" and "let the tank". */
  isAwaitingVerb: boolean;
  /** True after "if", whose scope may cover every later command of the sentence. */
  isConditional: boolean;
  isProhibition: boolean;
  /** True for a sentence such as "it should read 60 psi". */
  isExpectation: boolean;
  /** True once the sentence has "is", "will" or the like. Without that or a command, it may be only a subject. */
  hasAuxiliary: boolean;
  hasPersonalSubject: boolean;
  /** A condition after a command, which may belong to that command or to the next. */
  trailingCondition: 'if' | 'other' | null;
  /** True from an unresolved correction until the command that it introduces. */
  isCorrecting: boolean;
  /** True for a later item of a list of commands, whose last item starts with ", and". */
  followsComma: boolean;
}

const EMBEDDING_PHRASES = createPhraseSet(`
  make sure, be sure, check that, verify, confirm, ensure, until, till, so, because, whether, that, which, where,
  let, have, help, watch, see, hear`);
const COMPLETE_CONDITIONS = createPhraseSet(`
  if needed, if necessary, if required, if possible, if applicable, if fitted, if present, if equipped, when needed,
  once a, once per, once more, once every, once again`);
const INDIRECT_QUESTIONS = createPhraseSet('see if, check if, ask if');
const WORDS_BEFORE_PROHIBITION = createWordSet('and but so you we do ,');
const OPENING_PREPOSITIONS = createWordSet('with without using to for on at from in until');
const FINITE_VERBS = createWordSet(`
  reads shows says stops starts drops rises moves turns runs goes comes hits reaches gets looks feels stays leaks
  clicks trips opens closes drains cools clears lights holds spins settles fails passes flows seats sounds happens finishes ends completes fills empties starts warms dries arrives appears disappears changes beeps flashes falls climbs exceeds equalizes stabilizes sticks slips binds`);
const STATE_WORDS = createWordSet(
  'off on out up down empty cool cold hot dead clear clean dry tight done zero',
);
const WORDS_BEFORE_NON_COMMAND = createWordSet(`
  just only even also first please go help try sure if when once while until till unless before after whether where
  it's that's guys people folks know think like means`);
/** "Leave the valve open" has no second command. */
const RESULTATIVE_VERBS = createWordSet('leave keep hold crack prop wedge block chain pin pry swing');

export function createClauseState(tokens: Token[], index: number): ClauseState {
  const key = getKey(tokens, index);
  return {
    verb: '',
    verbIndex: -1,
    isAwaitingCommand: startsCondition(tokens, index) || OPENING_PREPOSITIONS.has(key),
    isAwaitingVerb: false,
    isConditional: key === 'otherwise',
    isProhibition: false,
    isExpectation: false,
    hasAuxiliary: false,
    hasPersonalSubject: false,
    trailingCondition: null,
    isCorrecting: false,
    followsComma:
      getKey(tokens, index - 1) === ',' && startsAction(tokens, index) && !isPause(tokens[index - 2]),
  };
}

export function startsProhibition(tokens: Token[], index: number): boolean {
  return hasPhraseAt(tokens, index, PROHIBITIONS) && !hasPhraseAt(tokens, index, REMINDERS);
}

/** True when the word before `index` requires more words, so that no sentence can start at `index`. */
export function isMidPhrase(tokens: Token[], index: number): boolean {
  const previous = getKey(tokens, index - 1);
  // "That" is a pronoun in "lower than that".
  if (previous === 'that' && getKey(tokens, index - 2) === 'than') return false;
  if (previous === 'you' && PREPOSITIONS.has(getKey(tokens, index - 2))) return false;
  return (
    DETERMINERS.has(previous) ||
    PREPOSITIONS.has(previous) ||
    CONJUNCTIONS.has(previous) ||
    SUBJECT_PRONOUNS.has(previous) ||
    WORDS_BEFORE_NON_COMMAND.has(previous) ||
    isAuxiliary(previous) ||
    isNegation(previous) ||
    previous.endsWith("'s")
  );
}

/** True when a command starts at `index` although no word or punctuation introduces it. */
export function startsUnmarkedCommand(tokens: Token[], index: number, state: ClauseState): boolean {
  if (state.isAwaitingVerb || isMidPhrase(tokens, index) || !startsAction(tokens, index)) return false;
  const previous = getKey(tokens, index - 1);
  const key = getKey(tokens, index);
  if (index - 1 === state.verbIndex || previous === 'double') return false;
  // "Work on open panels" has an adjective.
  if (/^(on|in)$/.test(previous) && key === 'open' && !startsObject(tokens, index + 1)) return false;
  return !(RESULTATIVE_VERBS.has(state.verb) && /^(open|shut|clear|clean|dry)$/.test(key));
}

function completesSubject(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  const previous = getKey(tokens, index - 1);
  if (tokens[index]?.kind === 'punctuation' || isAuxiliary(key) || /'(s|re|ve)$/.test(key)) return true;
  if (DETERMINERS.has(previous)) return false;
  if ((previous === 'it' || SUBJECT_PRONOUNS.has(previous)) && !isAdverb(key) && isContentWord(tokens[index]))
    return true;
  if (
    FINITE_VERBS.has(key) ||
    STATE_WORDS.has(key) ||
    /(ed|ing)$/.test(key) ||
    key === 'to' ||
    tokens[index]?.quantity?.unit
  )
    return true;
  // "Drain" is a noun in "until the tank drain valve".
  const next = tokens[index + 1];
  return isActionVerb(key) && (!isContentWord(next) || isActionVerb(next?.key ?? ''));
}

/** In "when the contacts close the door", "close" is the verb of "contacts" or a command. */
function mayBeCommand(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    isContentWord(previous) &&
    !isAdverb(previous?.key ?? '') &&
    startsAction(tokens, index) &&
    startsObject(tokens, index + 1)
  );
}

export function recordCommand(state: ClauseState, tokens: Token[], index: number): void {
  state.verbIndex = isAdverb(getKey(tokens, index)) ? index + 1 : index;
  state.verb = getKey(tokens, state.verbIndex);
  state.isAwaitingCommand = false;
  state.isAwaitingVerb = false;
  state.trailingCondition = null;
  state.isCorrecting = false;
}

function startsNegatedCommand(tokens: Token[], index: number, state: ClauseState): boolean {
  const key = getKey(tokens, index);
  if (key === 'not' && getKey(tokens, index + 1) === 'to') return true;
  if (state.isAwaitingCommand) return false;
  // "You shouldn't", "no need to" and "nobody may" precede the sentence's first command.
  if (state.verb === '' && !state.isExpectation && isNegation(key)) return true;
  const canStartCommand =
    index === state.verbIndex || WORDS_BEFORE_PROHIBITION.has(getKey(tokens, index - 1));
  const isAdverbial = getKey(tokens, index + 1) === 'no';
  return startsProhibition(tokens, index) && (canStartCommand || isAdverbial);
}

function opensCondition(tokens: Token[], index: number, state: ClauseState): boolean {
  // "Press it once" counts.
  const isCount = getKey(tokens, index) === 'once' && state.verb !== '' && startsAction(tokens, index + 1);
  return startsCondition(tokens, index) && !isCount && !hasPhraseAt(tokens, index, COMPLETE_CONDITIONS);
}

function opensEmbeddedClause(tokens: Token[], index: number, state: ClauseState): boolean {
  const previous = getKey(tokens, index - 1);
  const isDeterminer =
    getKey(tokens, index) === 'that' &&
    (index - 1 === state.verbIndex || PREPOSITIONS.has(previous) || PARTICLES.has(previous));
  return (
    hasPhraseAt(tokens, index, EMBEDDING_PHRASES) &&
    previous !== 'if' &&
    !isDeterminer &&
    !isPause(tokens[index + 1])
  );
}

/** Updates `state` with the token at `index`. */
export function advanceClauseState(state: ClauseState, tokens: Token[], index: number): void {
  const key = getKey(tokens, index);
  if (state.isAwaitingCommand && state.isAwaitingVerb && mayBeCommand(tokens, index)) {
    state.isAwaitingCommand = false;
    state.isAwaitingVerb = false;
    state.trailingCondition = 'if';
  }
  if (state.isAwaitingVerb && key !== 'sure' && completesSubject(tokens, index)) state.isAwaitingVerb = false;
  if (tokens[index]?.isUnresolvedCorrection) state.isCorrecting = true;
  if (startsNegatedCommand(tokens, index, state)) state.isProhibition = true;
  state.hasAuxiliary ||= isAuxiliary(key) || key.endsWith("'s");
  state.hasPersonalSubject ||= SUBJECT_PRONOUNS.has(key);
  // "Open it too fast and you trip the breaker" is a condition.
  if (
    key === 'too' &&
    !state.isAwaitingCommand &&
    isContentWord(tokens[index + 1]) &&
    !startsAction(tokens, index + 1)
  )
    state.trailingCondition ??= 'other';

  if (hasPhraseAt(tokens, index - 1, INDIRECT_QUESTIONS)) state.isAwaitingVerb = true;
  else if (opensCondition(tokens, index, state)) {
    const isHypothetical = hasPhraseAt(tokens, index, HYPOTHETICAL_CONDITIONS);
    state.isConditional ||= isHypothetical;
    state.isAwaitingVerb = !['not', 'so'].includes(getKey(tokens, index + 1));
    if (!state.isAwaitingCommand)
      state.trailingCondition = isHypothetical && key !== 'unless' ? 'if' : 'other';
  } else if (opensEmbeddedClause(tokens, index, state)) state.isAwaitingVerb = true;
}

import { createPhraseSet, createWordSet, getKey, hasPhraseAt } from '../text/phrases';
import { isFact, isPause, isSentenceEnd, type Token } from '../text/tokens';
import {
  COPULAS,
  DETERMINERS,
  isContentWord,
  PREPOSITIONS,
  PROHIBITIONS,
  SUBJECT_PRONOUNS,
} from '../text/vocabulary';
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
  it should, they should, that should, there should, you should see, you should hear, you should get, you should read,
  you should feel, you should have, it shouldn't, it must, it has to, it needs to, you'll hear, you'll see, you'll feel`);
/** Before these words, "then" is part of a phrase or a misheard "than". */
const WORDS_BEFORE_LITERAL_THEN = createWordSet(
  'more less higher lower greater rather other only until till by since',
);
const MAX_CONDITION_LENGTH = 24;

/** True when the condition or prepositional phrase at `index` is followed by its own command. */
function hasCommandAhead(tokens: Token[], index: number): boolean {
  const state = createClauseState(tokens, index);
  for (let next = index; next < index + MAX_CONDITION_LENGTH; next += 1) {
    const token = tokens[next];
    if (!token || token.kind === 'line_break' || isSentenceEnd(token)) return false;
    if (next > index && findMainCommand(tokens, next, state)) return true;
    advanceClauseState(state, tokens, next);
  }
  return false;
}

/** Returns the lead-in of the command that completes an opening condition, when one starts at `index`. */
export function findMainCommand(tokens: Token[], index: number, state: ClauseState): LeadIn | null {
  const key = getKey(tokens, index);
  const previous = getKey(tokens, index - 1);
  const bareCommand = { end: index, isSequenced: false, hasSubject: false, replacement: [] };
  // "If it is" and "if not" are complete conditions.
  const isElliptical =
    /^(is|isn't|does|doesn't|not|so|are|aren't)$/.test(previous) &&
    !/^(open|clear|clean|dry|empty)$/.test(key) &&
    /^(if|it|it's|they)$/.test(getKey(tokens, index - 2));
  if (isElliptical && previous !== "doesn't" && startsAction(tokens, index)) return bareCommand;
  if (isMidPhrase(tokens, index) && key !== 'then' && key !== ',') return null;
  if (
    /^(,|then|you|you're|you'll|we|i|just|go)$/.test(key) &&
    (key === ',' || key === 'then' || !state.isAwaitingVerb)
  ) {
    const leadIn = readLeadIn(tokens, index, false);
    const isCommand = startsWithVerb(tokens, leadIn.end) || hasPhraseAt(tokens, leadIn.end, PROHIBITIONS);
    const isContinued = tokens.slice(index, leadIn.end).some((token) => token.key === 'and' && key === ',');
    if (isCommand && !isContinued) return leadIn;
  }
  if (hasPhraseAt(tokens, index, PROHIBITIONS) && !state.isAwaitingVerb) return bareCommand;
  return startsUnmarkedCommand(tokens, index, state) && !isAdverb(previous) ? bareCommand : null;
}

function startsSequencedStep(tokens: Token[], index: number, leadIn: LeadIn, state: ClauseState): boolean {
  const key = getKey(tokens, index);
  const previous = getKey(tokens, index - 1);
  if (WORDS_BEFORE_LITERAL_THEN.has(previous) && key === 'then' && !startsAction(tokens, leadIn.end))
    return false;
  if (/^(only|until|till|or|but|you|we)$/.test(previous) && key !== ',') return false;
  if (key !== 'then' && key !== 'and' && key !== ',' && isMidPhrase(tokens, index)) return false;
  // "Never open it and then start the pump" may prohibit the sequence.
  if (
    state.isProhibition &&
    (key === 'and' || key === 'now' || /^(and|now)$/.test(getKey(tokens, index + 1)))
  )
    return false;
  // "Check the belt if it is worn then replace it" may be an if-then.
  if (
    state.trailingCondition === 'hypothetical' &&
    (key === 'then' || (key === ',' && getKey(tokens, index + 1) === 'then'))
  )
    return false;

  const { end } = leadIn;
  if (leadIn.hasSubject || startsWithVerb(tokens, end) || hasPhraseAt(tokens, end, PROHIBITIONS)) return true;
  if (createClauseState(tokens, end).isAwaitingCommand) return hasCommandAhead(tokens, end);
  if (SUBJECT_PRONOUNS.has(getKey(tokens, end))) return true;
  // "Then the operator signs" is a step, and "then the outlet" continues a list.
  const hasOwnVerb = [2, 3, 4].some(
    (offset) =>
      /[a-z]{2}s$/.test(getKey(tokens, end + offset)) &&
      !isPause(tokens[end + offset + 1]) &&
      getKey(tokens, end + offset + 1) !== 'then',
  );
  return DETERMINERS.has(getKey(tokens, end))
    ? hasOwnVerb && !startsStatement(tokens, end)
    : isContentWord(tokens[end]) && !isPause(tokens[end + 1]) && !isFact(tokens[end - 1]) && key !== 'next';
}

/** True for "and if it leaks, stop it", and for "check the belt if it is worn replace it". */
function startsConditionalStep(tokens: Token[], index: number, leadIn: LeadIn, state: ClauseState): boolean {
  if (!startsCondition(tokens, leadIn.end) || state.trailingCondition || state.isProhibition) return false;
  const isJoinedByAnd = tokens.slice(index, leadIn.end).some((token) => token.key === 'and');
  const followsInspection =
    getKey(tokens, leadIn.end) === 'if' &&
    INSPECTION_VERBS.has(state.verb) &&
    index - 1 > state.verbIndex &&
    !isMidPhrase(tokens, index) &&
    !/^(see|only|even)$/.test(getKey(tokens, index - 1));
  return (isJoinedByAnd || followsInspection) && hasCommandAhead(tokens, leadIn.end);
}

function startsRemark(tokens: Token[], index: number, state: ClauseState): boolean {
  if (
    isMidPhrase(tokens, index) ||
    state.isAwaitingVerb ||
    index - 1 === state.verbIndex ||
    isPause(tokens[index - 1])
  )
    return false;
  if (hasPhraseAt(tokens, index, EXPECTATIONS))
    return getKey(tokens, index) !== 'that' && !PREPOSITIONS.has(getKey(tokens, index - 1));
  return (
    startsProhibition(tokens, index) &&
    state.verb !== '' &&
    isContentWord(tokens[index + (getKey(tokens, index) === 'do' ? 2 : 1)])
  );
}

/**
 * True when a new sentence starts at `index` in speech that has no full stop there. Where a condition, a
 * negation or an adverb could belong to either side, the words stay together.
 */
export function isBoundary(tokens: Token[], index: number, state: ClauseState): boolean {
  const key = getKey(tokens, index);
  const previous = getKey(tokens, index - 1);
  // "The level is okay" and "press OK" have no filler.
  if (
    /^(okay|ok|right|well|all)$/.test(key) &&
    (COPULAS.has(previous) ||
      index - 1 === state.verbIndex ||
      /^(looks?|press|hit|click|tap|select)$/.test(previous) ||
      key === 'right' ||
      key === 'well')
  )
    return false;
  const leadIn = readLeadIn(tokens, index, false);
  if (leadIn.isSequenced) return startsSequencedStep(tokens, index, leadIn, state);
  if (state.isCorrecting) return false;
  if (startsConditionalStep(tokens, index, leadIn, state)) return true;
  if (state.isConditional || state.isProhibition || state.trailingCondition) return false;
  if (leadIn.hasSubject) {
    const isEmbedded =
      state.isAwaitingVerb || (key !== 'and' && key !== ',' && isMidPhrase(tokens, index)) || key === 'so';
    // "The wrench you use" and "the bolts you need to replace" are relative clauses.
    const hasObject =
      !isPause(tokens[leadIn.end + 1]) && (key === 'and' || key === ',' || startsAction(tokens, leadIn.end));
    return (
      !isEmbedded &&
      hasObject &&
      SUBJECT_PRONOUNS.has(getKey(tokens, key === 'and' || key === ',' || key === 'okay' ? index + 1 : index))
    );
  }
  if (key === ',')
    return (
      index - 1 > state.verbIndex &&
      getKey(tokens, index + 1) !== 'and' &&
      startsAction(tokens, leadIn.end) &&
      !isMidPhrase(tokens, index)
    );
  if (startsRemark(tokens, index, state)) return true;
  return !isPause(tokens[index - 1]) && !isAdverb(previous) && startsUnmarkedCommand(tokens, index, state);
}

import { findRangeEnd } from '../facts/ranges';
import { startsWithVerb } from '../steps/lead-ins';
import { isActionVerb, startsAction } from '../steps/verbs';
import {
  containsPhrase,
  createPhraseSet,
  createWordSet,
  getKey,
  hasPhraseAt,
  matchPhrase,
} from '../text/phrases';
import { isFact, isPause, type Token } from '../text/tokens';
import { COPULAS, DETERMINERS, isNegation, PROHIBITIONS, SUBJECT_PRONOUNS } from '../text/vocabulary';
import { applyRepair } from './repairs';

const EXPLICIT_CUE_LIST = `
  sorry, i'm sorry, i mean, i meant, make that, or rather, correction, excuse me, my bad, my mistake, oops,
  scratch that, strike that`;
const EXPLICIT_CUES = createPhraseSet(EXPLICIT_CUE_LIST);
const CUE_PARTS = createPhraseSet(`${EXPLICIT_CUE_LIST}, no, nope, wait, actually, oh, hang on, hold on`);
/** These continue a cue and start none: "no, it's five minutes". */
const CUE_ENDINGS = createPhraseSet(`make it, it's, that's, that should be, it should be, i meant to say`);
const RETRACTIONS = createPhraseSet('scratch that, strike that');
/** These show that the speaker adds or reorders: "no wait, open V-2 first". */
const ADDITIONS = createPhraseSet('first, too, also, as well, before that, beforehand');
const CLAUSE_BREAKS = createWordSet('then next finally');
const REPAIR_BREAKS = createWordSet('then next finally and but so because after if when once until okay');
const MAX_CUE_LENGTH = 12;
const MAX_CLAUSE_LENGTH = 14;

interface Cue {
  end: number;
  isExplicit: boolean;
}

function isLiteralUse(tokens: Token[], index: number): boolean {
  const previous = getKey(tokens, index - 1);
  const key = getKey(tokens, index);
  // "If the answer is no, wait", "do not scratch that", "the correction factor".
  if (key === 'no') return COPULAS.has(previous) || /^(if|says|say|or)$/.test(previous);
  if (key === 'wait') return /^(more|longer|less|later|fewer)$/.test(getKey(tokens, index + 2));
  if (key === 'correction') return DETERMINERS.has(previous) || getKey(tokens, index + 1) === 'factor';
  return (
    /^(scratch|strike|make)$/.test(key) &&
    (isNegation(previous) || /^(to|will|can|could|you'll|or|and)$/.test(previous))
  );
}

function readCue(tokens: Token[], index: number): Cue | null {
  if (!hasPhraseAt(tokens, index, CUE_PARTS) || isLiteralUse(tokens, index)) return null;
  const parts: string[] = [];
  let end = index;
  while (end - index < MAX_CUE_LENGTH) {
    const length = matchPhrase(tokens, end, CUE_ENDINGS) || matchPhrase(tokens, end, CUE_PARTS);
    if (length === 0) break;
    parts.push(getKey(tokens, end));
    end += length;
    if (/^[,.!:]$/.test(getKey(tokens, end))) end += 1;
  }
  const hasNo = parts.includes('no') || parts.includes('nope');
  const isNoSetOff = hasNo && isPause(tokens[index - 1]) && isPause(tokens[end - 1]);
  const isExplicit =
    containsPhrase(tokens.slice(index, end), EXPLICIT_CUES) ||
    isNoSetOff ||
    (hasNo && parts.length > 1) ||
    (parts.includes('oh') && parts.includes('wait')) ||
    (parts.includes('actually') && (parts.includes('make') || parts.includes('wait')));
  return isExplicit || hasNo || parts.includes('actually') ? { end, isExplicit } : null;
}

/** Returns the bounds of the last clause of `tokens`, without its final punctuation. */
function findLastClause(tokens: Token[]): { start: number; end: number } {
  const end = tokens.length - (tokens.at(-1)?.kind === 'punctuation' ? 1 : 0);
  let start = end;
  while (
    end - start < MAX_CLAUSE_LENGTH &&
    !isPause(tokens[start - 1]) &&
    !CLAUSE_BREAKS.has(getKey(tokens, start - 1))
  )
    start -= 1;
  return { start, end };
}

function endsRepair(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  const previous = getKey(tokens, index - 1);
  if (findRangeEnd(tokens, index - 1) >= 0 || (key === 'and' && isFact(tokens[index + 1]))) return false;
  if (REPAIR_BREAKS.has(key) || SUBJECT_PRONOUNS.has(key) || hasPhraseAt(tokens, index, PROHIBITIONS))
    return true;
  if (key === 'also') return !isPause(tokens[index + 1]) && !REPAIR_BREAKS.has(getKey(tokens, index + 1));
  const startsCommand =
    startsAction(tokens, index) || (isFact(tokens[index - 1]) && startsWithVerb(tokens, index));
  return startsCommand && !isNegation(previous) && !DETERMINERS.has(previous);
}

function readRepair(tokens: Token[], start: number): Token[] {
  let end = start;
  while (
    end - start < MAX_CLAUSE_LENGTH &&
    !isPause(tokens[end]) &&
    (end === start || !endsRepair(tokens, end))
  )
    end += 1;
  return tokens.slice(start, end);
}

/** True when "scratch that" can only mean the whole of `original`, which holds one action. */
function isRetraction(tokens: Token[], index: number, cue: Cue, original: Token[]): boolean {
  const startsClause =
    isPause(tokens[cue.end]) ||
    isPause(tokens[cue.end - 1]) ||
    isActionVerb(getKey(tokens, cue.end)) ||
    CLAUSE_BREAKS.has(getKey(tokens, cue.end));
  const hasOneAction =
    isActionVerb(getKey(original, 0)) &&
    original.every(
      (_, wordIndex) =>
        wordIndex === 0 ||
        !(startsAction(original, wordIndex) || hasPhraseAt(original, wordIndex, PROHIBITIONS)),
    );
  return (
    containsPhrase(tokens.slice(index, cue.end), RETRACTIONS) &&
    startsClause &&
    hasOneAction &&
    original.length < MAX_CLAUSE_LENGTH
  );
}

/** Applies the correction at `index` to `result`, and returns the index at which to continue, or null. */
function applyCorrection(result: Token[], tokens: Token[], index: number, cue: Cue): number | null {
  const { start, end } = findLastClause(result);
  const original = result.slice(start, end);
  const repair = readRepair(tokens, cue.end);
  if (original.length === 0 || containsPhrase(repair, ADDITIONS)) return null;

  const repaired = applyRepair({ original, repair, isExplicit: cue.isExplicit });
  if (repaired) {
    result.splice(start, result.length, ...repaired.tokens);
    return cue.end + repaired.consumedCount;
  }
  if (!isRetraction(tokens, index, cue, original)) return null;
  result.length = start;
  // In "scratch that, wait five minutes", "wait" is the next action.
  return getKey(tokens, cue.end - 1) === 'wait' ? cue.end - 1 : cue.end;
}

/** Applies the speaker's self-corrections. One whose extent is uncertain keeps all of its words. */
export function applyCorrections(tokens: Token[]): Token[] {
  const result: Token[] = [];
  let resumeIndex = 0;
  let unresolvedEnd = 0;
  tokens.forEach((token, index) => {
    if (index < resumeIndex) return;
    const cue = index < unresolvedEnd ? null : readCue(tokens, index);
    const nextIndex = cue && applyCorrection(result, tokens, index, cue);
    if (nextIndex !== null) resumeIndex = nextIndex;
    else result.push(cue?.isExplicit ? { ...token, isUnresolvedCorrection: true } : token);
    if (cue && nextIndex === null) unresolvedEnd = cue.end;
  });
  return result;
}

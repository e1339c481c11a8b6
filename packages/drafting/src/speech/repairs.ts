import { createQuantityToken } from '../facts/quantities';
import { findRangeEnd } from '../facts/ranges';
import { isActionVerb } from '../steps/verbs';
import { createWordSet, getKey, joinKeys, splitPhraseList } from '../text/phrases';
import { isFact, type Token } from '../text/tokens';
import { DETERMINERS, isAuxiliary, isContentWord, isNegation, PREPOSITIONS } from '../text/vocabulary';

export interface Correction {
  /** The clause before the cue. */
  original: Token[];
  /** The clause after the cue. */
  repair: Token[];
  /** False for a bare "no" or "actually", which often corrects nothing. */
  isExplicit: boolean;
}

export interface RepairResult {
  /** What replaces `Correction.original`. */
  tokens: Token[];
  /** The number of tokens of `Correction.repair` that `tokens` accounts for. */
  consumedCount: number;
}

/** A speaker who corrects one word of a group means another of the same group. */
const CONTRAST_GROUPS = splitPhraseList(`
  left right, open close shut, opened closed open, on off, up down, in out, start stop, raise lower, tighten loosen,
  push pull, lock unlock, connect disconnect, install remove, increase decrease, clockwise counterclockwise
  counter-clockwise anticlockwise, inlet outlet, suction discharge, supply return, upstream downstream, top bottom,
  upper lower, front back rear, inner outer, inboard outboard, north south east west, hot cold warm, high low,
  above below, over under, before after, positive negative, auto manual hand, forward reverse, local remote,
  red green blue yellow black white orange brown amber, nitrile latex leather rubber neoprene butyl cotton,
  daily weekly monthly quarterly yearly annual`).map(createWordSet);

const SUBJECT_OPENERS = createWordSet('sure that verify confirm ensure if when once until and also');
const MAX_WORDS_AFTER_REPLACED = 6;

function areContrasting(left: string, right: string): boolean {
  return left !== right && CONTRAST_GROUPS.some((group) => group.has(left) && group.has(right));
}

/** Returns the quantity that `next` stands for when it corrects `previous`, or null. */
function correctQuantity(previous: Token, next: Token, isAdjacent: boolean): Token | null {
  const [before, after] = [previous.quantity, next.quantity];
  if (!before || !after) return null;
  const hasUnit = before.unit !== null && (before.unitText !== '' || !before.isUnitUncertain);
  if (after.unit)
    return (hasUnit ? before.unit?.dimension === after.unit.dimension : isAdjacent) ? next : null;

  const [oldValue, newValue] = [before.number.value ?? NaN, after.number.value ?? NaN];
  // "Two hundred, no, three" and "minus ten, no, twenty" may correct only a part of the number.
  const mayBePartial =
    Number.isInteger(newValue) &&
    newValue >= 0 &&
    (!Number.isInteger(oldValue) || oldValue < 0 || (oldValue >= 100 && newValue < 100));
  if (mayBePartial || (hasUnit && before.unitText === '')) return null;
  if (!hasUnit) return next;
  const numberText = after.number.form === 'cardinal' && newValue >= 0 ? after.number.text : next.text;
  return createQuantityToken(next, numberText, { ...after, unit: before.unit, unitText: before.unitText });
}

/** "D s twelve, sorry, thirteen" gives DS-13. */
function correctTagNumber(tag: Token, next: Token): Token | null {
  const [, prefix, digits = ''] = /^([A-Z]+-)(\d+)$/.exec(tag.text) ?? [];
  const number = next.quantity?.unit ? '' : (next.quantity?.number.text ?? '');
  if (!prefix || !/^\d+$/.test(number) || number.length < digits.length) return null;
  return { ...tag, text: prefix + number, key: (prefix + number).toLowerCase() };
}

function correctToken(previous: Token, next: Token, isAdjacent: boolean): Token | null {
  if (previous.kind === 'tag' && next.kind === 'tag') return next;
  if (previous.kind === 'tag') return isAdjacent ? correctTagNumber(previous, next) : null;
  if (previous.kind === 'quantity') return correctQuantity(previous, next, isAdjacent);
  return areContrasting(previous.key, next.key) ? { ...next, text: next.key } : null;
}

/** "24 volts no 480 volts" may say what is absent. */
function isImplicitCorrection(previous: Token, next: Token): boolean {
  return isFact(next) && previous.quantity?.unit?.dimension !== 'voltage';
}

function countCommonPrefix(left: Token[], right: Token[]): number {
  const index = left.findIndex((token, tokenIndex) => token.key !== right[tokenIndex]?.key);
  return index < 0 ? left.length : index;
}

function endsRange(tokens: Token[], index: number): boolean {
  return findRangeEnd(tokens, index - 2) === index || findRangeEnd(tokens, index - 1) === index;
}

/** True when the last token, at `index`, belongs to a subject that still lacks its verb: "make sure V-1". */
function isSubjectAt(tokens: Token[], index: number): boolean {
  const start = tokens.findLastIndex((token) => SUBJECT_OPENERS.has(token.key)) + 1;
  const words = tokens.slice(start);
  const hasVerb =
    isActionVerb(getKey(words, 0)) ||
    words.some(({ key }) => isAuxiliary(key) || /^(reads|says|shows|holds)$|'s$/.test(key));
  return index === tokens.length - 1 && !hasVerb;
}

function replaceAt(
  { original, repair, isExplicit }: Correction,
  index: number,
  leadCount: number,
): RepairResult | null {
  const [previous, next] = [original[index], repair[leadCount]];
  if (!previous || !next || index < leadCount) return null;
  if (joinKeys(original.slice(index - leadCount, index)) !== joinKeys(repair.slice(0, leadCount)))
    return null;
  const tail = original.slice(index + 1);
  if (!isExplicit && (tail.length > 0 || !isImplicitCorrection(previous, next))) return null;
  const replacement = correctToken(previous, next, tail.length === 0);
  if (!replacement) return null;

  const afterNext = repair.slice(leadCount + 1);
  // In "open the valve, I mean close it", the pronoun repeats the object.
  const isTailPronoun = tail.length > 0 && ['it', 'them'].includes(joinKeys(afterNext));
  const repeatedCount = isTailPronoun ? 1 : countCommonPrefix(tail, afterNext);
  const following = afterNext[repeatedCount];
  // "5 gal of water, sorry, 2 gal of acid" changes more than one token.
  if (following && repeatedCount < tail.length) return null;
  // "V-2 is the drain" is a statement.
  if (isAuxiliary(following?.key ?? '') && !isSubjectAt(original, index)) return null;
  // "Six bolts" does not inherit the unit of "five minutes".
  const isInherited = next.kind === 'quantity' && replacement.text !== next.text;
  if (isInherited && isContentWord(following)) return null;
  return {
    tokens: [...original.slice(0, index), { ...replacement, separator: previous.separator }, ...tail],
    consumedCount: leadCount + 1 + repeatedCount,
  };
}

/** Replaces one quantity, tag or contrasting word: "two minutes, sorry, five minutes". */
function replaceOneToken(correction: Correction): RepairResult | null {
  const { original, repair } = correction;
  for (let leadCount = 0; leadCount < repair.length; leadCount += 1) {
    const results = original.flatMap((_, index) => {
      const result =
        original.length - index <= MAX_WORDS_AFTER_REPLACED + 1 && replaceAt(correction, index, leadCount);
      return result ? [{ index, result }] : [];
    });
    const last = results.at(-1);
    if (!last) continue;
    const isAdjacent = last.index === original.length - 1;
    const isPartOfRange = endsRange(original, last.index) || findRangeEnd(original, last.index) >= 0;
    return (results.length === 1 || isAdjacent) && !isPartOfRange ? last.result : null;
  }
  return null;
}

/** Replaces a range with a range: "90 to 100 psi, sorry, 80 to 90 psi". */
function replaceRange({ original, repair }: Correction): RepairResult | null {
  const start = original.findIndex((_, index) => findRangeEnd(original, index) === original.length - 1);
  const repairStart = getKey(repair, 0) === 'between' ? 1 : 0;
  const linked = [...original.slice(0, start), ...repair.slice(repairStart)];
  const [previousUnit, nextUnit] = [original.at(-1), linked[findRangeEnd(linked, start)]].map(
    (token) => token?.quantity?.unit,
  );
  if (start < 0 || !nextUnit || previousUnit?.dimension !== nextUnit.dimension) return null;
  return { tokens: original.slice(0, start), consumedCount: repairStart };
}

function canReplacePhrase(removed: Token[], repair: Token[]): boolean {
  const losesFact = removed.filter(isFact).length > repair.filter(isFact).length;
  const hasNegation = removed.some((token) => isNegation(token.key));
  const isStatement = repair.some((token) => isAuxiliary(token.key) && !isNegation(token.key));
  return !losesFact && !hasNegation && !isStatement;
}

/** Replaces the words that the repair says again: "the inlet valve, I mean the bypass valve". */
function replaceRestartedPhrase({ original, repair }: Correction): RepairResult | null {
  const negationLength = /^(don't|never)$/.test(getKey(repair, 0))
    ? 1
    : joinKeys(repair.slice(0, 2)) === 'do not'
      ? 2
      : 0;
  const anchor = getKey(repair, negationLength);
  if (!isActionVerb(anchor) && !DETERMINERS.has(anchor) && !PREPOSITIONS.has(anchor) && anchor !== 'on')
    return null;
  const start = original.findLastIndex((token) => token.key === anchor);
  const removed = original.slice(start);
  if (start < 0 || !canReplacePhrase(removed, repair)) return null;

  const repairLength = repair.length - negationLength;
  const isOnlyAnchor = original.findIndex((token) => token.key === anchor) === start;
  const hasSameNoun = removed.length > 2 && getKey(repair, removed.length - 1) === removed.at(-1)?.key;
  const hasSameShape =
    repairLength === removed.length ||
    (repairLength === removed.length + 1 && repair.at(-1)?.key === removed.at(-1)?.key);
  const isUnfinished = countCommonPrefix(removed, repair.slice(negationLength)) === removed.length;
  if (isActionVerb(anchor) && original.slice(0, start).some((token) => isNegation(token.key))) return null;
  if (negationLength > 0 && !isUnfinished) return null;
  return hasSameNoun || isUnfinished || (isOnlyAnchor && hasSameShape)
    ? { tokens: original.slice(0, start), consumedCount: 0 }
    : null;
}

/** Returns null when it is not certain which words the speaker withdrew. */
export function applyRepair(correction: Correction): RepairResult | null {
  const { original, repair, isExplicit } = correction;
  // "Don't open it, sorry, close it" may or may not keep the "don't".
  const changesNegatedVerb =
    isActionVerb(getKey(repair, 0)) && original.some((token) => isNegation(token.key));
  if (changesNegatedVerb) return null;
  if (!isExplicit) return replaceOneToken(correction);
  return replaceRange(correction) ?? replaceOneToken(correction) ?? replaceRestartedPhrase(correction);
}

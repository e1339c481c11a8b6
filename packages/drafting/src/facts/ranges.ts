import { createWordSet, getKey } from '../text/phrases';
import type { Token } from '../text/tokens';
import { DETERMINERS, EQUIPMENT_NOUNS } from '../text/vocabulary';
import { createThousandths } from './numbers';
import { createQuantityToken, type Quantity } from './quantities';

const RANGE_WORDS = createWordSet('to or through -');
/** In "set the red one to five bar", "one" is a pronoun. A range that starts at one follows these words. */
const WORDS_BEFORE_RANGE = createWordSet('between from to for about wait it by of be is add');

/** Returns the index of the range's upper end when its lower end is at `index`, or -1. */
export function findRangeEnd(tokens: Token[], index: number): number {
  if (tokens[index]?.kind !== 'quantity') return -1;
  const next = tokens[index + 1];
  if (next?.kind === 'quantity') return /[-–]/.test(next.separator) ? index + 1 : -1;
  const word = getKey(tokens, index + 1);
  const isLinked = RANGE_WORDS.has(word) || (word === 'and' && getKey(tokens, index - 1) === 'between');
  return isLinked && tokens[index + 2]?.kind === 'quantity' ? index + 2 : -1;
}

/** True for "two to three hundred", where "hundred" may belong to both numbers. */
function mayShareScale(lowerValue: number, upper: Quantity): boolean {
  const scale = /(hundred|thousand)$/i.exec(upper.spokenNumber)?.[0].toLowerCase();
  if (!scale) return false;
  return lowerValue > 0 && lowerValue * (scale === 'hundred' ? 100 : 1000) < (upper.number.value ?? 0);
}

function resolveRange(lowerToken: Token, upperToken: Token, previous: string): [Token, Token] {
  const [lower, upper] = [lowerToken.quantity, upperToken.quantity];
  if (!lower || !upper || lower.unit) return [lowerToken, upperToken];
  const inherited = { ...lower, unit: upper.unit, isUnitUncertain: true };
  const lowerValue = lower.number.value ?? NaN;
  const upperValue = upper.number.value ?? NaN;
  const isName = EQUIPMENT_NOUNS.has(previous) || DETERMINERS.has(previous);
  const mayBePronoun = lowerToken.key === 'one' && !WORDS_BEFORE_RANGE.has(previous);
  if (isName || mayBePronoun) return [{ ...lowerToken, quantity: inherited }, upperToken];

  if (upper.number.form === 'thousandths' && Number.isInteger(lowerValue) && lowerValue < upperValue * 1000) {
    const number = createThousandths(lowerValue);
    const text = upper.unit ? number.text : lower.spokenNumber;
    return [createQuantityToken(lowerToken, text, { ...inherited, number }), upperToken];
  }
  if (mayShareScale(lowerValue, upper)) {
    const number = { ...lower.number, value: null };
    return [
      createQuantityToken(lowerToken, lower.spokenNumber, { ...inherited, number }),
      createQuantityToken(upperToken, upper.spokenNumber, upper),
    ];
  }
  const isUpperInDigits = /^[\d-]/.test(upperToken.text) && upper.unit !== null;
  const isLowerInWords = lowerToken.text === lower.spokenNumber && lower.number.form !== 'digits';
  const usesDigits = isUpperInDigits && isLowerInWords && lowerValue >= 0 && lowerValue < upperValue;
  return [
    createQuantityToken(lowerToken, usesDigits ? lower.number.text : lowerToken.text, inherited),
    upperToken,
  ];
}

/** Reads the lower end of each range in the light of its upper end, which carries the unit and the scale. */
export function resolveRanges(tokens: Token[]): Token[] {
  const result = [...tokens];
  for (let index = 0; index < result.length; index += 1) {
    const upperIndex = findRangeEnd(result, index);
    const [lower, upper] = [result[index], result[upperIndex]];
    if (lower && upper)
      [result[index], result[upperIndex]] = resolveRange(lower, upper, getKey(result, index - 1));
  }
  return result;
}

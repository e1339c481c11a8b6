import { createPhraseSet, createWordSet, getKey, hasPhraseAt } from '../text/phrases';
import type { Token } from '../text/tokens';
import {
  DENOMINATORS,
  isCardinalWord,
  isZeroLetter,
  parseCardinal,
  parseDigitSequence,
  parseImpliedHundreds,
  SCALES,
} from './number-words';

export interface ParsedNumber {
  form: 'digits' | 'cardinal' | 'implied_hundreds' | 'decimal' | 'fraction' | 'thousandths' | 'unknown';
  /** Null when the words are not one number. */
  value: number | null;
  /** The number in digits. */
  text: string;
}

const UNKNOWN_NUMBER: ParsedNumber = { form: 'unknown', value: null, text: '' };
const MAX_NUMBER_WORD_COUNT = 14;
const MAX_DIGITS_LENGTH = 14;
const DIGITS_PATTERN = /^[-−+±]?(?:\d{1,3}(?:,\d{3})+|\d*)(?:\.\d+)?$/;
const DIGIT_FRACTION_PATTERN = /^(\d{1,3})\/(\d{1,3})$/;
const FRACTION_CHARACTERS = new Map(
  Object.entries({ '½': 0.5, '¼': 0.25, '¾': 0.75, '⅛': 0.125, '⅜': 0.375 }),
);
const INCH_PHRASES = createPhraseSet('inch, inches, of an inch');
const LEADING_DENOMINATORS = createWordSet('half quarter eighth sixteenth thousandth');

function parseDigitFraction(word: string): number | null {
  const [, numerator, denominator] = DIGIT_FRACTION_PATTERN.exec(word) ?? [];
  if (FRACTION_CHARACTERS.has(word)) return FRACTION_CHARACTERS.get(word) ?? null;
  // "120/208" is a pair of voltages.
  const isFraction = Number(numerator) < Number(denominator) && Number(denominator) <= 64;
  return isFraction ? Number(numerator) / Number(denominator) : null;
}

function parseDigits(word: string): number | null {
  if (word.length > MAX_DIGITS_LENGTH) return null;
  if (!/\d/.test(word) || !DIGITS_PATTERN.test(word)) return parseDigitFraction(word);
  return Number(word.replace(/[,±]/g, '').replace('−', '-'));
}

export function isDigits(word: string): boolean {
  return parseDigits(word) !== null;
}

/** Returns the word count of the denominator at `index`. "Thirty seconds" is one only before "inch". */
function matchDenominator(tokens: Token[], index: number): number {
  const pair = `${getKey(tokens, index)} ${getKey(tokens, index + 1)}`;
  if (DENOMINATORS.has(pair) && (pair.startsWith('sixty') || hasPhraseAt(tokens, index + 2, INCH_PHRASES)))
    return 2;
  return DENOMINATORS.has(getKey(tokens, index)) ? 1 : 0;
}

function continuesAfterAnd(tokens: Token[], index: number): boolean {
  const [first = '', second = '', third = ''] = [1, 2, 3].map((offset) => getKey(tokens, index + offset));
  const isNumerator = first === 'a' || first === 'an' || isCardinalWord(first);
  if (isNumerator && matchDenominator(tokens, index + 2) > 0 && !second.startsWith('thousandth')) return true;
  const scale = getKey(tokens, index - 1);
  // "One hundred and two hundred" is two numbers.
  return SCALES.has(scale) && isCardinalWord(first) && ![first, second, third].includes(scale);
}

function isDecimalWord(word: string): boolean {
  return isCardinalWord(word) || isZeroLetter(word) || /^\d+$/.test(word);
}

function continuesNumber(tokens: Token[], index: number): boolean {
  const [previous, word, next] = [
    getKey(tokens, index - 1),
    getKey(tokens, index),
    getKey(tokens, index + 1),
  ];
  if (word === 'point') return isDecimalWord(next);
  if (word === 'and') return continuesAfterAnd(tokens, index);
  if (word === 'a' || word === 'an') return previous === 'and';
  if (previous === 'point') return true;
  if (isDigits(previous))
    return SCALES.has(word) || (/^\d+$/.test(previous) && parseDigitFraction(word) !== null);
  if (isZeroLetter(word)) return isCardinalWord(next) || isZeroLetter(next);
  return isCardinalWord(word);
}

function startsNumber(tokens: Token[], index: number): boolean {
  const [word, next] = [getKey(tokens, index), getKey(tokens, index + 1)];
  if (word === 'a') return SCALES.has(next);
  if (word === 'point') return isDecimalWord(next);
  if (word === 'oh') return next === 'point';
  return isCardinalWord(word) || isDigits(word);
}

/** Returns the index after the number words that start at `index`, or `index` when there are none. */
export function findNumberEnd(tokens: Token[], index: number): number {
  if (LEADING_DENOMINATORS.has(getKey(tokens, index))) return index + 1;
  if (!startsNumber(tokens, index)) return index;
  for (let end = index + 1; ; end += 1) {
    const denominatorLength = matchDenominator(tokens, end);
    if (denominatorLength > 0) return end + denominatorLength;
    if (!continuesNumber(tokens, end)) return end;
  }
}

function parseDecimal(words: string[], pointIndex: number): ParsedNumber {
  const wholeWords = words.slice(0, pointIndex);
  const decimalWords = words.slice(pointIndex + 1);
  const whole = ['', 'oh'].includes(wholeWords.join(' ')) ? 0 : parseCardinal(wholeWords);
  // "Twelve point ten millimeter" names a socket, so only "twenty" and above count as two decimals.
  const twoDigits = parseCardinal(decimalWords, []) ?? 0;
  const decimals = /^\d+$/.test(decimalWords.join(' '))
    ? decimalWords.join('')
    : (parseDigitSequence(decimalWords) ?? (twoDigits >= 20 ? String(twoDigits) : null));
  if (whole === null || decimals === null) return UNKNOWN_NUMBER;
  return { form: 'decimal', value: Number(`${whole}.${decimals}`), text: `${whole}.${decimals}` };
}

export function createThousandths(count: number): ParsedNumber {
  return { form: 'thousandths', value: count / 1000, text: (count / 1000).toFixed(3) };
}

function parseFraction(words: string[], denominator: number): ParsedNumber {
  const andIndex = denominator === 1000 ? -1 : words.lastIndexOf('and');
  const whole = andIndex < 0 ? 0 : parseCardinal(words.slice(0, andIndex));
  const numeratorWords = words.slice(andIndex + 1);
  const numerator = ['', 'a', 'an'].includes(numeratorWords.join(' ')) ? 1 : parseCardinal(numeratorWords);
  if (whole === null || numerator === null) return UNKNOWN_NUMBER;
  if (denominator === 1000) return createThousandths(numerator);
  // "Two quarter inch bolts" counts bolts: nobody says 2/4.
  const isReducible = numerator % 2 === 0 && denominator % 4 === 0;
  if (numerator >= denominator || isReducible) return UNKNOWN_NUMBER;
  const text = `${whole === 0 ? '' : `${whole} `}${numerator}/${denominator}`;
  return { form: 'fraction', value: whole + numerator / denominator, text };
}

export function parseNumber(words: string[]): ParsedNumber {
  if (words.length > MAX_NUMBER_WORD_COUNT) return UNKNOWN_NUMBER;
  const digitValues = words.map(parseDigits).filter((value) => value !== null);
  if (digitValues.length === words.length)
    return { form: 'digits', value: digitValues.reduce((sum, value) => sum + value), text: words.join(' ') };

  for (const length of [2, 1]) {
    const denominator = DENOMINATORS.get(words.slice(-length).join(' '));
    if (denominator && words.length >= length) return parseFraction(words.slice(0, -length), denominator);
  }
  if (words.includes('point')) return parseDecimal(words, words.indexOf('point'));

  const cardinal = parseCardinal(words);
  if (cardinal !== null) return { form: 'cardinal', value: cardinal, text: String(cardinal) };
  const value = parseImpliedHundreds(words);
  return value === null ? UNKNOWN_NUMBER : { form: 'implied_hundreds', value, text: String(value) };
}

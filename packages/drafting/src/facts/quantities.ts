import { createPhraseSet, createWordSet, getKey, hasPhraseAt, joinKeys, matchPhrase } from '../text/phrases';
import { joinTokens } from '../text/render';
import type { Token } from '../text/tokens';
import { COPULAS, DETERMINERS, EQUIPMENT_NOUNS, isContentWord, PREPOSITIONS } from '../text/vocabulary';
import { isCardinalWord } from './number-words';
import { findNumberEnd, isDigits, parseNumber, type ParsedNumber } from './numbers';
import { matchUnitName, matchUnitSymbol, type Unit, type UnitMatch } from './units';

export interface Quantity {
  number: ParsedNumber;
  /** The number as the source has it, with its sign and without its unit. */
  spokenNumber: string;
  unit: Unit | null;
  /** The unit as the draft shows it, with its leading space. */
  unitText: string;
  /** True when the unit may be absent: the "in" of "put 12 in first", or that of a range's other end. */
  isUnitUncertain: boolean;
}

/** A token that replaces the source tokens before `end`. */
export interface FactMatch {
  token: Token;
  end: number;
}

interface Context {
  previous: string;
  words: string[];
  unit: Unit | null;
  unitName: string;
  next: Token | undefined;
}

const SIGNS = createPhraseSet('minus, negative, plus or minus');
const ZEROING_PHRASES = createPhraseSet('zero it, zero them, zero the, zero your, zero out');
const UNIT_LINKS = createPhraseSet('of an, of a, an, a');
const STANDARD_VOLTAGES = new Set([
  110, 115, 120, 208, 220, 230, 240, 277, 347, 380, 415, 440, 460, 480, 575, 4160,
]);
const IMPLIED_HUNDREDS_DIMENSIONS = createWordSet(
  'voltage current pressure temperature torque speed mass flow concentration',
);
/** After these words, "point" is a noun. */
const POINT_MODIFIERS = createWordSet(`
  set test dew flash lockout isolation grease lube anchor pinch lift lifting sample measuring this that which`);
/** These unit names also describe things: "two foot pedals", "two meter leads". */
const AMBIGUOUS_UNIT_NAMES = createWordSet('foot meter metre');
/** "6 in in the pipe" would read as a typing error. */
const WORDS_AFTER_SPELLED_INCH = createWordSet('in into inside');
const WORDS_BEFORE_READING = createWordSet('at to about around above below over under is reads');
const WORDS_AFTER_FRACTION = createWordSet('full way open closed of speed');
const ORDINALS = createWordSet('first fifth sixth seventh ninth');

function isImpliedHundredsCertain(
  value: number,
  { previous, words, unit, unitName, next }: Context,
): boolean {
  if (words.includes('oh')) return unit?.dimension !== 'length';
  if (!unit || !IMPLIED_HUNDREDS_DIMENSIONS.has(unit.dimension)) return false;
  if (unit.dimension === 'voltage' && STANDARD_VOLTAGES.has(value)) return true;
  // A singular unit before a noun describes counted items: "two twenty amp fuses".
  const isPlural = /[a-z]{3}s\b/.test(unitName);
  const isReading = WORDS_BEFORE_READING.has(previous) && (unit.symbol === 'psi' || unit.symbol === 'rpm');
  return isPlural || isReading || !isContentWord(next);
}

/** False when the words have a second plausible reading. */
function isReadingCertain({ form, value }: ParsedNumber, context: Context): boolean {
  const { previous, words, unit, unitName, next } = context;
  if (value === null || isDigits(previous)) return false;
  if (form === 'implied_hundreds') return isImpliedHundredsCertain(value, context);
  // "Five thousandths" implies a unit, which a bare "0.005" would lose and "0.005 in" would invent.
  if (form === 'thousandths' && unit === null) return false;
  if (words[0] === 'point') return !POINT_MODIFIERS.has(previous) && (unit !== null || words.length > 2);
  // "Between two hundred and fifty psi" may lack its second number or its first "hundred".
  if (previous === 'between' && words.includes('and')) return next?.key === 'and' || next?.key === 'to';
  // "Three quarter turns" may be three turns of a quarter each.
  if (form === 'fraction' && unitName === 'turns') return value > 1;
  return unit !== null || !ORDINALS.has(next?.key ?? '');
}

/** Small counts read better as words, and "one" may be a pronoun. */
function prefersWords({ form, value }: ParsedNumber, { previous, words, unit }: Context): boolean {
  if (form === 'fraction' && words.length === 1) return unit?.symbol !== 'in';
  if (form !== 'cardinal' || unit !== null || (value ?? 0) >= 10) return false;
  return !EQUIPMENT_NOUNS.has(previous) || previous === 'press';
}

function formatNumber({ form, value, text }: ParsedNumber, unit: Unit | null): string {
  const isCustomaryFraction = unit === null || unit.symbol === 'in' || unit.symbol === 'turns';
  return form === 'fraction' && !isCustomaryFraction && text.endsWith(' 1/2') ? String(value) : text;
}

function formatSign(signTokens: Token[], { previous, unit }: Context): string {
  if (signTokens.length !== 1) return signTokens.length === 0 ? '' : '±';
  const isSign = unit?.dimension === 'temperature' || PREPOSITIONS.has(previous) || COPULAS.has(previous);
  // "The reading minus five" is a subtraction.
  return isSign || signTokens[0]?.key === 'negative' ? '-' : `${joinTokens(signTokens)} `;
}

function matchUnit(tokens: Token[], index: number, { form }: ParsedNumber): UnitMatch | null {
  const isPart = form === 'fraction' || form === 'thousandths' || getKey(tokens, index - 1).includes('/');
  const linkLength = isPart ? matchPhrase(tokens, index, UNIT_LINKS) : 0;
  const name = matchUnitName(tokens, index + linkLength);
  if (form !== 'digits') return name && { unit: name.unit, length: linkLength + name.length };

  const token = tokens[index];
  const next = getKey(tokens, index + 1);
  const startsTag =
    token?.separator === ' ' && token.text === 'v' && (isDigits(next) || isCardinalWord(next));
  const isOpeningQuote = token?.kind === 'punctuation' && token.separator !== '';
  const isPreposition =
    token?.key === 'in' && DETERMINERS.has(next) && !isPart && !/[.]/.test(getKey(tokens, index - 1));
  const symbol = startsTag || isOpeningQuote || isPreposition ? null : matchUnitSymbol(token);
  if (name && (!symbol || name.length > 1)) return { unit: name.unit, length: linkLength + name.length };
  return symbol;
}

function formatUnit(unitTokens: Token[], { unit, unitName, next }: Context, isVerbatim: boolean): string {
  const [first] = unitTokens;
  if (!unit || !first) return '';
  const nextKey = next?.key ?? '';
  const isSpelledByLetter = unitTokens.every((token) => token.key.length === 1);
  const isKept =
    unit.isSpelledOut ||
    (isVerbatim && !isSpelledByLetter) ||
    first.separator === '' ||
    unitName.length === 1 ||
    AMBIGUOUS_UNIT_NAMES.has(unitName) ||
    (unit.symbol === 'in' && (WORDS_AFTER_SPELLED_INCH.has(nextKey) || DETERMINERS.has(nextKey)));
  // "Half an inch" becomes "1/2 inch".
  const linkLength =
    isVerbatim || unit.isSpelledOut ? 0 : matchPhrase(unitTokens.slice(0, -1), 0, UNIT_LINKS);
  if (isKept) return first.separator + joinTokens(unitTokens.slice(linkLength));
  return unit.symbol === '%' ? '%' : ` ${unit.symbol}`;
}

/** True for "zero the scale", and false for "when it reads zero the line is empty". */
function isZeroVerb(tokens: Token[], index: number): boolean {
  const previous = getKey(tokens, index - 1);
  const isReading = WORDS_BEFORE_READING.has(previous) || /^(be|read|show|see)$|s$/.test(previous);
  return hasPhraseAt(tokens, index, ZEROING_PHRASES) && !isReading;
}

export function createQuantityToken(source: Token, numberText: string, quantity: Quantity): Token {
  const text = numberText + quantity.unitText;
  return { ...source, kind: 'quantity', text, key: text.toLowerCase(), quantity };
}

/** Reads the number and unit that start at `index`. An ambiguous number keeps its words. */
export function matchQuantity(tokens: Token[], index: number): FactMatch | null {
  const first = tokens[index];
  const numberStart = index + matchPhrase(tokens, index, SIGNS);
  let numberEnd = findNumberEnd(tokens, numberStart);
  if (!first || numberEnd === numberStart) return null;

  const previous = getKey(tokens, index - 1);
  // In "step two four bolts come out", the step's number is one word.
  const isStepNumber = previous === 'step' && numberStart === index && !first.key.endsWith('ty');
  if (isStepNumber) numberEnd = index + 1;
  const words = tokens.slice(numberStart, numberEnd).map((token) => token.key);
  if (isZeroVerb(tokens, index)) return null;
  // "Set point fifty psi" has no decimal.
  if (words[0] === 'point' && POINT_MODIFIERS.has(previous) && words[1]?.endsWith('ty')) return null;

  const parsed = parseNumber(words);
  const unitMatch = isStepNumber ? null : matchUnit(tokens, numberEnd, parsed);
  // Alone, "half" is also a noun: "the coupling half".
  const isAmount =
    unitMatch !== null || previous === 'a' || WORDS_AFTER_FRACTION.has(getKey(tokens, numberEnd));
  if (parsed.form === 'fraction' && words.length === 1 && !isAmount) return null;

  const end = numberEnd + (unitMatch?.length ?? 0);
  const unitTokens = tokens.slice(numberEnd, end);
  const unit = unitMatch?.unit ?? null;
  const context = { previous, words, unit, unitName: joinKeys(unitTokens), next: tokens[end] };
  const signTokens = tokens.slice(index, numberStart);
  const spokenNumber = joinTokens(tokens.slice(index, numberEnd));
  const isCertain = isReadingCertain(parsed, context);
  const isVerbatim = !isCertain || (signTokens.length === 0 && prefersWords(parsed, context));
  const digits =
    parsed.form === 'digits' ? joinTokens(tokens.slice(numberStart, numberEnd)) : formatNumber(parsed, unit);
  // Without a unit, "one twenty five" keeps its words, and 125 is still its likely value.
  const hasValue = isCertain || unit === null || parsed.form === 'digits';
  const value = parsed.value === null || !hasValue ? null : parsed.value * (signTokens.length === 1 ? -1 : 1);

  const token = createQuantityToken(
    { ...first, end: tokens[end - 1]?.end ?? first.end },
    isVerbatim ? spokenNumber : formatSign(signTokens, context) + digits,
    {
      number: { ...parsed, value },
      spokenNumber,
      unit,
      unitText: formatUnit(unitTokens, context, isVerbatim),
      isUnitUncertain: ['in', '"', '”'].includes(context.unitName),
    },
  );
  return { token, end };
}

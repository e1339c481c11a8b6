import { findRangeEnd } from '../facts/ranges';
import { createWordSet, getKey } from '../text/phrases';
import type { Token } from '../text/tokens';
import { DETERMINERS, isContentWord } from '../text/vocabulary';
import { hasAnyWord, type Sentence } from './sentences';

/** In a sentence with one of these words, a bare number is a measurement. */
const MEASUREMENT_WORDS = createWordSet(`
  torque torqued tighten retighten tension pressure pressurize inflate regulator gauge vacuum temperature temp
  thermostat thermometer heat preheat warm cool cools chill bake incubate oven voltage current resistance speed
  flow gap clearance runout backlash deflection thickness depth height length width distance weight weigh volume
  fill timer wait spin centrifuge`);
/** These quantities have no unit, or are read off a numbered control. */
const UNITLESS_WORDS = createWordSet(`
  ph ratio factor gravity count counter dial knob selector position setting notch mark program channel mode
  step steps page section item number code`);
const WORDS_BEFORE_VALUE = createWordSet(`
  to at for by of below above under over than within is are be reads read reaches reach shows exceeds exceed
  about around approximately approx least most max maximum min minimum wait every after torque = < > ≤ ≥`);
/** Whatever the sentence is about, a bare number after these is a duration or a limit. */
const WORDS_BEFORE_MEASUREMENT = createWordSet('for below above exceeds exceed reaches every');
const DOSING_VERBS = createWordSet('add pour drain dispense measure weigh mix inject');
/** Any other content word after a number is taken for its unit, or for the thing that it counts. */
const NON_UNIT_WORDS = createWordSet('using following max maximum minimum exactly');
const LIST_WORDS = createWordSet(', and or /');

function isBareNumber({ quantity }: Token): boolean {
  if (!quantity || quantity.unit || !quantity.number.value) return false;
  // Zero needs no unit, and a small number in words is a count or a pronoun.
  return quantity.number.form === 'digits' || quantity.number.value >= 10;
}

function mayHaveUnitAfter(sentence: Sentence, index: number): boolean {
  const next = sentence[index + 1];
  const afterNext = sentence[index + 2];
  // "10, 20 or 30 psi" and "45 (Nm)"
  if (LIST_WORDS.has(next?.key ?? '') && afterNext?.kind === 'quantity') return true;
  if (next?.key === '(') return getKey(sentence, index + 3) === ')';
  return next !== undefined && next.kind !== 'punctuation' && !isPhraseEnd(next);
}

function isPhraseEnd(token: Token): boolean {
  return token.kind === 'word' && (!isContentWord(token) || NON_UNIT_WORDS.has(token.key));
}

/** Returns the index of the range's lower end when `index` is its upper end, and otherwise `index`. */
function findValueStart(sentence: Sentence, index: number): number {
  return [index - 1, index - 2].find((start) => findRangeEnd(sentence, start) === index) ?? index;
}

function isMeasurement(sentence: Sentence, index: number): boolean {
  const start = findValueStart(sentence, index);
  const previous = getKey(sentence, start - 1);
  // "Add 5 of oil" is an amount, and "remove 2 of the bolts" a count.
  if (getKey(sentence, index + 1) === 'of')
    return DOSING_VERBS.has(previous) && !DETERMINERS.has(getKey(sentence, index + 2));
  const wordsBefore = sentence.slice(0, start);
  if (hasAnyWord(wordsBefore, UNITLESS_WORDS) || getKey(sentence, 0) === 'repeat') return false;
  const followsValueWord = WORDS_BEFORE_VALUE.has(previous) || previous === 'between' || previous === ':';
  return (
    WORDS_BEFORE_MEASUREMENT.has(previous) || (followsValueWord && hasAnyWord(sentence, MEASUREMENT_WORDS))
  );
}

/** Returns each number of `sentence` that measures something and has no unit. */
export function listNumbersWithoutUnit(sentence: Sentence): string[] {
  return sentence.flatMap((token, index) =>
    isBareNumber(token) &&
    findRangeEnd(sentence, index) < 0 &&
    !mayHaveUnitAfter(sentence, index) &&
    isMeasurement(sentence, index)
      ? (token.quantity?.spokenNumber ?? [])
      : [],
  );
}

import { startsAction } from '../steps/verbs';
import { createWordSet, getKey } from '../text/phrases';
import { isPause, isSentenceEnd, type Token } from '../text/tokens';
import { EQUIPMENT_NOUNS, PARTICLES, PREPOSITIONS } from '../text/vocabulary';

const BULLETS = createWordSet('• ◦ ▪ ● * - –');
const WORDS_BEFORE_REFERENCE = createWordSet('repeat redo see skip do in on until after before the a one or');

function isLineStart(tokens: Token[], index: number): boolean {
  return index === 0 || tokens[index - 1]?.kind === 'line_break';
}

function getListNumber(token: Token | undefined): number | null {
  return token?.quantity && token.quantity.unitText === '' ? token.quantity.number.value : null;
}

function isReference(tokens: Token[], index: number): boolean {
  const previous = getKey(tokens, index - 1);
  // "Turn it on step two open the valve" has a particle, and "as in step two" has a preposition.
  const isParticle = PARTICLES.has(previous) && /^(it|them|back)$/.test(getKey(tokens, index - 2));
  return PREPOSITIONS.has(previous) || (WORDS_BEFORE_REFERENCE.has(previous) && !isParticle);
}

/** False for "open breaker number one close the door", where the number names the breaker. */
function startsNumberedCommand(tokens: Token[], index: number, expectedNumber: number): boolean {
  const previous = getKey(tokens, index - 1);
  const isInList =
    isLineStart(tokens, index) ||
    (expectedNumber > 1 && !EQUIPMENT_NOUNS.has(previous) && !isReference(tokens, index));
  return isInList && startsAction(tokens, index + 2);
}

/** Returns the token count of "step two", "number two" or "2." at `index`, or 0. */
function matchNumberedMarker(tokens: Token[], index: number, expectedNumber: number): number {
  const key = getKey(tokens, index);
  const startsSentence = isLineStart(tokens, index) || isSentenceEnd(tokens[index - 1]);
  if (key === 'step' || key === 'number') {
    const number = getListNumber(tokens[index + 1]);
    const isSetOff = startsSentence && isPause(tokens[index + 2]);
    // "Number one pump" names a pump.
    const isMarker =
      key === 'number'
        ? number === expectedNumber && (isSetOff || startsNumberedCommand(tokens, index, expectedNumber))
        : number !== null && (isSetOff || (number === expectedNumber && !isReference(tokens, index)));
    if (!isMarker) return 0;
    return /^([,.:)-]|is)$/.test(getKey(tokens, index + 2)) ? 3 : 2;
  }
  const number = getListNumber(tokens[index]);
  const isNumbered =
    /^\d+$/.test(key) && /^[.)]$/.test(getKey(tokens, index + 1)) && !isPause(tokens[index + 2]);
  return isNumbered && startsSentence && (number === expectedNumber || number === 1) ? 2 : 0;
}

/** The dash of "- 5 °C" may be a minus sign. */
function isBullet(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  const mayBeSign = /[-–]/.test(key) && tokens[index + 1]?.kind === 'quantity';
  return BULLETS.has(key) && isLineStart(tokens, index) && !mayBeSign;
}

/** Replaces bullets and step numbers with line breaks. "Go back to step two" keeps its number. */
export function replaceListMarkers(tokens: Token[]): Token[] {
  const result: Token[] = [];
  let expectedNumber = 1;
  let end = 0;
  tokens.forEach((token, index) => {
    if (index < end || isBullet(tokens, index)) return;
    const length = matchNumberedMarker(tokens, index, expectedNumber);
    if (length === 0) {
      result.push(token);
      return;
    }
    end = index + length;
    expectedNumber = (getListNumber(token) ?? getListNumber(tokens[index + 1]) ?? expectedNumber) + 1;
    while (
      /^(and|then|okay|so|now)$/.test(result.at(-1)?.key ?? '') &&
      !/^(is|looks|press|hit)$/.test(getKey(result, result.length - 2))
    )
      result.pop();
    result.push({ ...token, kind: 'line_break', text: '\n', key: '\n' });
  });
  return result;
}

import { createWordSet, getKey } from '../text/phrases';
import { joinTokens } from '../text/render';
import { isFact, tokenize, type Token } from '../text/tokens';
import { createQuantityToken, matchQuantity, type FactMatch } from './quantities';
import { resolveRanges } from './ranges';
import { isEquipmentTag, matchAcronym, matchTag } from './tags';
import { findUnit, matchUnitName, type Unit } from './units';

/** "A second", "a foot" and "a meter" are absent, because they also start "a second person" and the like. */
const UNITS_AFTER_ARTICLE = createWordSet('minute hour inch millimeter gallon liter quart ounce pound');

function createVerbatimQuantity(words: Token[], value: number | null, unit: Unit | null): Token | null {
  const [first] = words;
  const text = joinTokens(words);
  const number = { form: 'unknown' as const, value, text };
  const quantity = { number, spokenNumber: text, unit, unitText: '', isUnitUncertain: false };
  return first
    ? createQuantityToken({ ...first, end: words.at(-1)?.end ?? first.end }, text, quantity)
    : null;
}

/** Reads the quantities that have no numeral ("an hour", "twice"), and words such as "10:30" and "70E". */
function matchOtherQuantity(tokens: Token[], index: number): FactMatch | null {
  const key = getKey(tokens, index);
  const hasArticle = (key === 'a' || key === 'an') && UNITS_AFTER_ARTICLE.has(getKey(tokens, index + 1));
  const unitMatch = hasArticle ? matchUnitName(tokens, index + 1) : null;
  const end = index + 1 + (unitMatch?.length ?? 0);
  const words = tokens.slice(index, end);
  let token: Token | null = null;
  if (unitMatch) token = createVerbatimQuantity(words, 1, unitMatch.unit);
  else if (key === 'twice') token = createVerbatimQuantity(words, 2, findUnit('times'));
  else if (/\d/.test(key)) token = createVerbatimQuantity(words, null, null);
  return token && { token, end };
}

/** Replaces the words of each quantity and tag with one token, written as technicians write it. */
export function recognizeFacts(tokens: Token[]): Token[] {
  const result: Token[] = [];
  let end = 0;
  tokens.forEach((token, index) => {
    if (index < end) return;
    const match =
      token.kind === 'word'
        ? (matchQuantity(tokens, index) ??
          matchTag(tokens, index) ??
          matchAcronym(tokens, index) ??
          matchOtherQuantity(tokens, index))
        : null;
    result.push(match?.token ?? token);
    end = match?.end ?? index + 1;
  });
  return resolveRanges(result);
}

/** True for a "one" without a unit, which is usually a pronoun. */
export function isBareOne(token: Token): boolean {
  return token.key === 'one' && !token.quantity?.unit;
}

/** Returns the offsets of each number with its unit, and of each tag, in order and without overlap. */
export function listFactRanges(text: string): { start: number; end: number }[] {
  return recognizeFacts(tokenize(text))
    .filter((token) => isFact(token) && !isBareOne(token))
    .map(({ start, end }) => ({ start, end }));
}

/** Returns each distinct tag as a draft writes it. */
export function listEquipmentTags(text: string): string[] {
  const tags = recognizeFacts(tokenize(text)).filter(isEquipmentTag);
  return [...new Set(tags.map((tag) => tag.text))];
}

import { isFact, tokenize, type Token } from '../text/tokens';
import { createQuantityToken, matchQuantity, type FactMatch } from './quantities';
import { resolveRanges } from './ranges';
import { isEquipmentTag, matchAcronym, matchTag } from './tags';

/** A word such as "10:30", "1:50" or "70E" is a number that only its own text can express. */
function matchOtherDigits(token: Token, index: number): FactMatch | null {
  if (!/\d/.test(token.text)) return null;
  const quantity = {
    number: { form: 'unknown' as const, value: null, text: token.text },
    spokenNumber: token.text,
    unit: null,
    unitText: '',
    isUnitUncertain: false,
  };
  return { token: createQuantityToken(token, token.text, quantity), end: index + 1 };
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
          matchOtherDigits(token, index))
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

import type { ReadingLimits } from '../content/schema';
import type { RecordedReading } from './schema';

/** Within these digit counts a double is exact, and `String` writes it without an exponent. */
const DECIMAL_PATTERN = /^[+-]?(\d{1,9}([.,]\d{0,6})?|[.,]\d{1,6})$/;
/** "1,250" is 1250 in the United States and 1.25 in Germany, and "1.250" is the reverse. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Returns each number that `text` can mean, with a decimal comma or point: none when it is not a number,
 * and two, the decimal one first, when its separator may also group thousands.
 */
export function parseDecimalCandidates(text: string): number[] {
  const normalizedText = text.trim().replace(/^[−–]/, '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) return [];
  // Adding 0 turns -0 into 0, which is what JSON stores.
  const decimalValue = Number(normalizedText.replace(',', '.')) + 0;
  if (!AMBIGUOUS_PATTERN.test(normalizedText)) return [decimalValue];
  return [decimalValue, Number(normalizedText.replace(/[.,]/, ''))];
}

/** Both limits are inclusive. */
export function isReadingInRange({ minimum, maximum }: ReadingLimits, value: number): boolean {
  return (minimum === null || value >= minimum) && (maximum === null || value <= maximum);
}

export function hasInvertedLimits({ minimum, maximum }: ReadingLimits): boolean {
  return minimum !== null && maximum !== null && minimum > maximum;
}

/** Returns text such as "5.5 bar". */
export function formatReadingValue(value: number, unit: string): string {
  return `${value} ${unit}`.trim();
}

/** Returns "4 to 6 bar", "At least 4 bar", "At most 6 bar", "Exactly 0 V", "Any value in bar" or "Any value". */
export function formatReadingLimits({ unit, minimum, maximum }: ReadingLimits): string {
  if (minimum !== null && maximum !== null)
    return `${minimum === maximum ? 'Exactly' : `${minimum} to`} ${formatReadingValue(maximum, unit)}`;
  if (minimum !== null) return `At least ${formatReadingValue(minimum, unit)}`;
  if (maximum !== null) return `At most ${formatReadingValue(maximum, unit)}`;
  return unit === '' ? 'Any value' : `Any value in ${unit}`;
}

/** Returns "5.5 bar", or `5.5 bar (typed "5,5")` when the typed text differs from the value's. */
export function formatRecordedReading({ text, value }: RecordedReading, unit: string): string {
  const valueText = formatReadingValue(value, unit);
  return text === String(value) ? valueText : `${valueText} (typed "${text}")`;
}

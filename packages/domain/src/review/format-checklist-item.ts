import type { ChecklistItem } from '../content/schema';
import { formatReadingLimits } from '../run/readings';

/** Returns text such as "Casing pressure (Reading: 4 to 6 bar)". */
export function formatChecklistItem({ text, reading }: ChecklistItem): string {
  return reading ? `${text} (Reading: ${formatReadingLimits(reading)})`.trim() : text;
}

import { formatRevisionReference } from '../../ui/sop/sop-heading';

/** Returns text such as "LOTO-003 · Rev 2 → 3", or "LOTO-003 · Rev 1" without `previousNumber`. */
export function formatComparisonReference(
  code: string,
  previousNumber: number | undefined,
  revisionNumber: number,
): string {
  if (previousNumber === undefined) return formatRevisionReference(code, revisionNumber);
  return `${formatRevisionReference(code, previousNumber)} → ${revisionNumber}`;
}

/** Revision 1 needs no summary, and a later one gets its summary when it is submitted. */
export function formatChangeSummary(revisionNumber: number, changeSummary: string): string {
  return changeSummary || (revisionNumber === 1 ? 'First issue.' : 'Still being written.');
}

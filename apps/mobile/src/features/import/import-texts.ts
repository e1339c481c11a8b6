import type { ImportPlan, PreparedImport } from '@sop/client';

import { formatCount } from '../../ui/text';

export function formatSourceName(fileName: string): string {
  return fileName || 'Pasted text';
}

export function countUndecodedImages({ jpegs }: PreparedImport): number {
  return jpegs.filter((jpeg) => jpeg === null).length;
}

/** Returns text such as "12 steps · 3 PPE items · 2 photos". */
export function formatFoundCounts(prepared: PreparedImport): string {
  const { steps, ppe, safetyNotes } = prepared.imported;
  const otherCounts: [number, string][] = [
    [ppe.length, 'PPE item'],
    [safetyNotes.length, 'safety note'],
    [prepared.jpegs.length - countUndecodedImages(prepared), 'photo'],
  ];
  return [
    formatCount(steps.length, 'step'),
    ...otherCounts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun)),
  ].join(' · ');
}

export function formatUndecodedImages(count: number): string {
  return `${formatCount(count, 'picture')} could not be read`;
}

export function formatCodeChange({ content, codeHolder }: ImportPlan): string | null {
  return (
    codeHolder &&
    `“${codeHolder.title}” already has this document’s number, so the draft’s code is ${content.code}.`
  );
}

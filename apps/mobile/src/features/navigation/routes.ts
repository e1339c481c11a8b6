import type { ReviewTarget } from '@sop/client';
import type { DocumentType } from '@sop/domain';
import { createSopLinkParams, type SopLink } from '@sop/domain';
import type { Href } from 'expo-router';

function getSopRoute(screen: string, sopId: string, params: Record<string, string | undefined> = {}): Href {
  const definedParams = Object.entries(params).filter(([, value]) => value !== undefined);
  return { pathname: `/sop/[sopId]${screen}`, params: { sopId, ...Object.fromEntries(definedParams) } };
}

/** The address of each screen that takes parameters. Without `revisionId`, a screen shows the revision in use. */
export const routes = {
  detail: (sopId: string, revisionId?: string): Href => getSopRoute('', sopId, { revisionId }),
  builder: (sopId: string): Href => getSopRoute('/edit', sopId),
  interview: (sopId: string): Href => getSopRoute('/interview', sopId),
  capture: (sopId: string): Href => getSopRoute('/capture', sopId),
  confirm: (sopId: string): Href => getSopRoute('/confirm', sopId),
  recordings: (sopId: string): Href => getSopRoute('/recordings', sopId),
  run: (sopId: string): Href => getSopRoute('/run', sopId),
  sopRecords: (sopId: string): Href => getSopRoute('/records', sopId),
  history: (sopId: string): Href => getSopRoute('/history', sopId),
  compare: (sopId: string, revisionId: string): Href => getSopRoute('/compare', sopId, { revisionId }),
  export: (sopId: string, revisionId: string, format?: 'print'): Href =>
    getSopRoute('/export', sopId, { revisionId, format }),
  share: (sopId: string, revisionId: string): Href => getSopRoute('/share', sopId, { revisionId }),
  placard: (sopId: string, revisionId: string): Href => getSopRoute('/placard', sopId, { revisionId }),
  labels: (sopId?: string): Href => ({ pathname: '/labels', params: sopId ? { sopId } : {} }),
  scan: (link: SopLink): Href => ({
    pathname: '/scan/[sopId]',
    params: { sopId: link.sopId, ...createSopLinkParams(link) },
  }),
  acknowledge: (sopId: string): Href => getSopRoute('/acknowledge', sopId),
  acknowledgements: (sopId: string): Href => getSopRoute('/acknowledgements', sopId),
  periodicReview: (sopId: string): Href => getSopRoute('/periodic-review', sopId),
  periodicReviews: (sopId: string): Href => getSopRoute('/periodic-reviews', sopId),
  auditReport: (sopId: string): Href => getSopRoute('/audit-report', sopId),
  lateEdits: (sopId: string): Href => getSopRoute('/late-edits', sopId),
  recovered: (changeId: string): Href => ({ pathname: '/recovered/[changeId]', params: { changeId } }),
  review: ({ sopId, submissionId }: ReviewTarget): Href => getSopRoute('/review', sopId, { submissionId }),
  template: (documentType: DocumentType): Href => ({
    pathname: '/template/[documentType]',
    params: { documentType },
  }),
  record: (runId: string): Href => ({ pathname: '/record/[runId]', params: { runId } }),
  unassignedText: (sopId: string): Href => getSopRoute('/unassigned-text', sopId),
  importPreview: (entryId: string): Href => ({ pathname: '/import/[entryId]', params: { entryId } }),
};

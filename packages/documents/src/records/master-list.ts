import {
  DOCUMENT_TYPE_LABELS,
  getCalendarDate,
  REVIEW_DUE_LABELS,
  STATUS_LABELS,
  type EventStamp,
  type MasterListEntry,
} from '@sop/domain';

import { createCsv, type CsvCell } from './csv';

const ENTRY_STATUS_LABELS: Record<MasterListEntry['status'], string> = {
  ...STATUS_LABELS,
  deleted: 'In Trash',
  purged: 'Purged',
};

function createDateCell(event: EventStamp | null): CsvCell {
  return event && { date: getCalendarDate(event.time) };
}

const COLUMNS: [heading: string, getCell: (entry: MasterListEntry) => CsvCell][] = [
  ['Code', (entry) => entry.code],
  ['Title', (entry) => entry.title],
  ['Document type', ({ documentType }) => documentType && DOCUMENT_TYPE_LABELS[documentType]],
  ['Category', (entry) => entry.categoryName],
  ['Status', (entry) => ENTRY_STATUS_LABELS[entry.status]],
  ['Revision', (entry) => entry.revisionNumber],
  ['Approved by', ({ approval }) => approval && approval.actor.name],
  ['Approved on', ({ approval }) => createDateCell(approval)],
  ['Self-approved', ({ approval }) => approval && (approval.isSelfApproval ? 'Yes' : 'No')],
  ['Last reviewed on', ({ lastReview }) => createDateCell(lastReview)],
  ['Next review', ({ reviewDueDate }) => reviewDueDate && { date: reviewDueDate }],
  ['Review status', ({ reviewStatus }) => reviewStatus && REVIEW_DUE_LABELS[reviewStatus]],
  ['Revision in progress', (entry) => entry.openRevisionNumber],
  ['Removed by', ({ removal }) => removal && removal.actor.name],
  ['Removed on', ({ removal }) => createDateCell(removal)],
  ['Content hash (SHA-256)', ({ approval }) => approval && approval.contentHash],
];

export function exportMasterList(entries: MasterListEntry[]): Uint8Array {
  return createCsv([
    COLUMNS.map(([heading]) => heading),
    ...entries.map((entry) => COLUMNS.map(([, getCell]) => getCell(entry))),
  ]);
}

import { formatCalendarDate, formatZonedDateTime, type SopContent } from '@sop/domain';

import type { Block, Section, TableBlock } from './model';
import { cleanLine, cleanText } from './text';
import type { ExportDocument } from './types';

/** Longer text reads better, and breaks across pages more reliably, at full width. */
const MAX_COLUMN_TEXT_LENGTH = 320;
const MAX_COLUMN_LINE_COUNT = 8;

export const EMPTY_CELL = '–';

function formatApproval({ approval }: ExportDocument): [approver: string, time: string] {
  if (approval === null) return ['Not approved', EMPTY_CELL];
  const approverName = cleanLine(approval.approverName);
  return [
    approval.isSelfApproval ? `${approverName}\n(self-approved)` : approverName,
    formatZonedDateTime(approval.time),
  ];
}

function formatNextReview({ approval, nextReviewDate }: ExportDocument): string {
  if (approval === null) return 'Set on approval';
  return nextReviewDate === null ? EMPTY_CELL : formatCalendarDate(nextReviewDate);
}

export function createControlTable(document: ExportDocument): TableBlock {
  const code = cleanLine(document.content.code) || EMPTY_CELL;
  const authorName = cleanLine(document.authorName) || EMPTY_CELL;
  return {
    kind: 'table',
    columns: [
      { heading: 'Code', widthFraction: 0.13 },
      { heading: 'Revision', widthFraction: 0.1 },
      { heading: 'Author', widthFraction: 0.18 },
      { heading: 'Approved by', widthFraction: 0.19 },
      { heading: 'Approved on', widthFraction: 0.25 },
      { heading: 'Next review', widthFraction: 0.15 },
    ],
    rows: [
      [
        code,
        String(document.revisionNumber),
        authorName,
        ...formatApproval(document),
        formatNextReview(document),
      ],
    ],
    hasRowHeadings: false,
  };
}

function listDetails({ content, changeSummary }: ExportDocument): Block[] {
  const details = [
    { label: 'Equipment', text: content.equipment },
    { label: 'Category', text: content.category?.name ?? '' },
    { label: 'Tags', text: content.tags.join(', ') },
    { label: 'Imported from', text: content.importedRevisionLabel },
    { label: 'What changed', text: changeSummary },
  ];
  return details.flatMap(({ label, text }) =>
    cleanText(text) ? { kind: 'detail', label, text: cleanText(text) } : [],
  );
}

function isColumnText(text: string): boolean {
  return (
    text !== '' && text.length <= MAX_COLUMN_TEXT_LENGTH && text.split('\n').length <= MAX_COLUMN_LINE_COUNT
  );
}

export function createTextSection(heading: string, text: string): Section {
  return { heading, blocks: text ? [{ kind: 'paragraph', text }] : [] };
}

function listPurposeAndScope(content: SopContent): Section[] {
  const columns = [
    { heading: 'Purpose', text: cleanText(content.purpose) },
    { heading: 'Scope', text: cleanText(content.scope) },
  ];
  if (columns.every(({ text }) => isColumnText(text))) {
    return [{ heading: null, blocks: [{ kind: 'columns', columns }] }];
  }
  return columns.map(({ heading, text }) => createTextSection(heading, text));
}

/** Returns the document control table, the details, the purpose and the scope. */
export function listFrontMatter(document: ExportDocument): Section[] {
  return [
    { heading: null, blocks: [createControlTable(document), ...listDetails(document)] },
    ...listPurposeAndScope(document.content),
  ];
}

import { formatZonedDateTime, type EventStamp, type ZonedTime } from '@sop/domain';

import type { Block, TableBlock } from '../export/model';
import { cleanText } from '../export/text';

/** What every printed record says about its own export. */
export interface RecordContext {
  workspaceName: string;
  exportTime: ZonedTime;
}

export function joinLines(lines: string[]): string {
  return lines.filter(Boolean).join('\n');
}

export function createParagraph(text: string): Block {
  return { kind: 'paragraph', text: cleanText(text) };
}

/** Leaves out the details whose text is empty. */
export function createDetails(details: [label: string, text: string][]): Block[] {
  return details
    .filter(([, text]) => text !== '')
    .map(([label, text]) => ({ kind: 'detail', label, text: cleanText(text) }));
}

export function createTable(
  columns: [heading: string, widthFraction: number][],
  rows: string[][],
): TableBlock {
  return {
    kind: 'table',
    columns: columns.map(([heading, widthFraction]) => ({ heading, widthFraction })),
    rows: rows.map((row) => row.map(cleanText)),
    hasRowHeadings: false,
  };
}

/** Returns the time at which a team's server accepted `event`, in UTC, or an empty string. */
export function formatReceiptTime({ receivedAtMs }: EventStamp): string {
  return receivedAtMs === undefined ? '' : formatZonedDateTime({ timeMs: receivedAtMs, utcOffsetMinutes: 0 });
}

import { formatSopLink, MAX_LABEL_COUNT, type ZonedTime } from '@sop/domain';

import { createFileName } from '../file-name';
import { createRecordMarks } from '../page-marks';
import { printPdf } from '../pdf/print-pdf';
import { renderText } from '../pdf/render-body';
import { reportProgress, STAGE_START_FRACTIONS } from '../progress';
import { renderQrCode } from '../qr-code';
import { splitIntoRows } from '../split-into-rows';
import { cleanLine, truncateLine } from '../text';
import { COLORS } from '../theme';
import type { PdfExportOptions } from '../types';

const LABELS_PER_ROW = 2;
const MAX_LARGE_TITLE_LENGTH = 44;
const MAX_EQUIPMENT_LENGTH = 60;

const LABEL_RULES = `
.labels > tbody > tr > td { width: 50%; height: 128pt; padding: 5pt; border: 0.5pt dashed ${COLORS.textMuted}; }
.label { border: 1.5pt solid ${COLORS.text}; }
.label td { border: 0; vertical-align: middle; }
.label .code-cell { width: 98pt; padding: 9pt; }
.label .qr-code { width: 80pt; height: 80pt; }
.label .names { padding: 4pt 8pt 4pt 0; line-height: 1.2; }
.label .code { padding-bottom: 2pt; font-size: 15pt; font-weight: 700; }
.label .title { font-size: 11pt; font-weight: 700; }
.label .title.long { font-size: 8pt; }
.label .equipment { padding-top: 2pt; color: ${COLORS.textMuted}; font-size: 8pt; }
.label .instruction { padding: 3pt 8pt; background: ${COLORS.text}; color: #FFFFFF; font-size: 8.5pt; text-align: center; }
`;

/** A label names no revision, so that it stays on the machine when the SOP is revised. */
export interface SopLabel {
  sopId: string;
  code: string;
  title: string;
  equipment: string;
}

export interface LabelSheet {
  workspaceName: string;
  labels: SopLabel[];
  exportTime: ZonedTime;
}

function renderLabel({ sopId, code, title, equipment }: SopLabel): string {
  const names = [
    renderText('p', cleanLine(code), 'code'),
    renderText('p', cleanLine(title), title.length > MAX_LARGE_TITLE_LENGTH ? 'title long' : 'title'),
    renderText('p', truncateLine(cleanLine(equipment), MAX_EQUIPMENT_LENGTH), 'equipment'),
  ];
  const qrCode = renderQrCode(formatSopLink({ sopId, copy: null }));
  return `<table class="label"><colgroup><col style="width: 98pt"><col></colgroup><tr><td class="code-cell">${qrCode}</td><td class="names">${names.join('')}</td></tr><tr><td class="instruction" colspan="2">Scan with SOP Builder for the current revision</td></tr></table>`;
}

/** Prints labels in two columns, with lines to cut along. */
export async function exportLabels(
  { workspaceName, labels, exportTime }: LabelSheet,
  options: PdfExportOptions,
): Promise<Uint8Array> {
  if (labels.length === 0 || labels.length > MAX_LABEL_COUNT)
    throw new RangeError(
      `labels.length ${labels.length} is not within 1 to MAX_LABEL_COUNT ${MAX_LABEL_COUNT}`,
    );
  const rows = splitIntoRows(labels, LABELS_PER_ROW);
  const rowHtmls: string[] = [];
  for (const [index, row] of rows.entries()) {
    await reportProgress(options, {
      stage: 'photos',
      fraction: (STAGE_START_FRACTIONS.layout * index) / rows.length,
    });
    const cells = row.map((label) => `<td>${renderLabel(label)}</td>`);
    rowHtmls.push(`<tr>${cells.join('')}${'<td></td>'.repeat(LABELS_PER_ROW - row.length)}</tr>`);
  }
  return printPdf(
    {
      title: 'QR labels',
      authorName: cleanLine(workspaceName),
      marks: createRecordMarks({ code: '', title: workspaceName, label: 'QR labels', exportTime }),
      photos: [],
      extraRules: LABEL_RULES,
      renderBody: () => `<table class="labels"><tbody>${rowHtmls.join('')}</tbody></table>`,
    },
    options,
  );
}

/** Returns a name such as "LOTO-003 Pump P-3 lockout - QR label.pdf" or "North Plant - 12 QR labels.pdf". */
export function createLabelsFileName({ workspaceName, labels }: LabelSheet): string {
  const [label] = labels;
  if (label && labels.length === 1) return createFileName(label, ['QR label'], 'pdf');
  return createFileName({ code: '', title: workspaceName }, [`${labels.length} QR labels`], 'pdf');
}

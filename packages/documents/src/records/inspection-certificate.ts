import {
  formatCalendarDate,
  formatTitle,
  formatZonedDateTime,
  PERIODIC_REVIEW_OUTCOME_LABELS,
  type LockoutInspection,
  type SopContent,
  type WorkflowEventOf,
} from '@sop/domain';

import type { PrintModel } from '../export/model';
import { createRecordMarks } from '../export/page-marks';
import { printModelPdf } from '../export/pdf/export-pdf';
import { cleanLine, joinParts } from '../export/text';
import type { PdfExportOptions } from '../export/types';
import {
  createDetails,
  createParagraph,
  createTable,
  formatReceiptTime,
  type RecordContext,
} from './record-blocks';

export interface InspectionCertificate extends RecordContext {
  event: WorkflowEventOf<'periodicReviewRecorded'>;
  inspection: LockoutInspection;
  /** These three describe the revision that was inspected. */
  content: SopContent;
  revisionNumber: number;
  contentHash: string;
}

function createCertificateModel(certificate: InspectionCertificate): PrintModel {
  const { event, inspection, content, exportTime } = certificate;
  const title = formatTitle(content);
  const factTable = createTable(
    [
      ['Machine or equipment', 0.46],
      ['Date of inspection', 0.22],
      ['Inspector', 0.32],
    ],
    [[inspection.machine, formatCalendarDate(inspection.date), inspection.inspectorName]],
  );
  const employeeTable = createTable(
    [
      ['No.', 0.08],
      ['Name', 0.92],
    ],
    inspection.employeeNames.map((name, index) => [String(index + 1), name]),
  );
  return {
    title: 'Certificate of periodic lockout inspection',
    overline: cleanLine(joinParts([certificate.workspaceName, '29 CFR 1910.147(c)(6)'])),
    authorName: cleanLine(event.actor.name),
    marks: createRecordMarks({ code: content.code, title, label: 'Inspection certificate', exportTime }),
    banner: null,
    sections: [
      {
        heading: null,
        blocks: [
          factTable,
          ...createDetails([
            ['Procedure', joinParts([content.code, title, `Rev ${certificate.revisionNumber}`])],
            ['SHA-256', certificate.contentHash],
          ]),
        ],
      },
      { heading: 'Employees included', blocks: [employeeTable] },
      { heading: 'Findings', blocks: [createParagraph(event.findings || 'None recorded.')] },
      { heading: 'Result', blocks: [createParagraph(PERIODIC_REVIEW_OUTCOME_LABELS[event.outcome])] },
      {
        heading: 'Certification',
        blocks: createDetails([
          ['Signed by', event.actor.name],
          [
            'Meaning',
            'This inspection was performed as recorded, by an inspector who was not one of the employees using the procedure.',
          ],
          ['Signed', formatZonedDateTime(event.time)],
          ['Server received', formatReceiptTime(event)],
        ]),
      },
    ],
    approvalRecord:
      'This certificate records one inspection. It does not state that the procedure or the workplace complies with any regulation.',
  };
}

export function exportInspectionCertificate(
  certificate: InspectionCertificate,
  options: PdfExportOptions,
): Promise<Uint8Array> {
  return printModelPdf(createCertificateModel(certificate), options);
}

import { getRevisionView, getWorkspace } from '@sop/client';
import type { LabelSheet } from '@sop/documents/export';
import { formatTitle, type PaperSize } from '@sop/domain';

import type { ExportedFile } from '../../services/services';
import { createPdfOptions, type ExportContext } from '../export/export-options';

/** A label has the names of the approved revision, or of the draft when none is approved. */
export async function createLabelsFile(
  context: ExportContext,
  sopIds: string[],
  paperSize: PaperSize,
): Promise<ExportedFile> {
  const { createLabelsFileName, exportLabels } = await import('@sop/documents/export');
  const { client } = context;
  const labels: LabelSheet['labels'] = [];
  for (const sopId of sopIds) {
    const { content } = await getRevisionView(client, sopId);
    labels.push({ sopId, code: content.code, title: formatTitle(content), equipment: content.equipment });
  }
  labels.sort((left, right) => left.code.localeCompare(right.code));
  const sheet = {
    workspaceName: (await getWorkspace(client)).name,
    labels,
    exportTime: client.clock.getTime(),
  };
  const bytes = await exportLabels(sheet, await createPdfOptions(context, paperSize));
  return { fileName: createLabelsFileName(sheet), format: 'pdf', bytes };
}

import { ClientError, findMediaState, getRunRecord, getWorkspace } from '@sop/client';
import { listProblemPhotos, type PaperSize } from '@sop/domain';

import type { ExportedFile } from '../../services/services';
import { createPdfOptions, type ExportContext } from '../export/export-options';

/** Reads the record anew, so that the file has its resolutions at this moment. */
export async function createRunRecordFile(
  context: ExportContext,
  runId: string,
  paperSize: PaperSize,
): Promise<ExportedFile> {
  const { client } = context;
  const { createRunRecordFileName, exportRunRecord } = await import('@sop/documents/run-record');
  const record = await getRunRecord(client, runId);
  for (const { mediaId } of listProblemPhotos(record.event.run)) {
    if ((await findMediaState(client, mediaId)) === 'remote')
      throw new ClientError('media_missing', `mediaId ${mediaId} is not downloaded`);
  }
  const document = {
    ...record,
    workspaceName: (await getWorkspace(client)).name,
    exportTime: client.clock.getTime(),
  };
  const options = await createPdfOptions(context, paperSize, () => 'The photo of a problem');
  return {
    fileName: createRunRecordFileName(document),
    format: 'pdf',
    bytes: await exportRunRecord(document, options),
  };
}

import {
  getAuditTrail,
  getRevisionView,
  getSyncStatus,
  getWorkspace,
  listMasterListEntries,
  type Client,
} from '@sop/client';
import { formatTitle, getCalendarDate, type PaperSize, type WorkflowEventOf } from '@sop/domain';

import type { ExportedFile } from '../../services/services';
import { createPdfOptions, type ExportContext } from '../export/export-options';

export async function createAuditReportFile(
  context: ExportContext,
  sopId: string,
  paperSize: PaperSize,
): Promise<ExportedFile> {
  const { client } = context;
  const { createFileName, exportAuditReport } = await import('@sop/documents/records');
  const { name, mode } = await getWorkspace(client);
  const lastSyncedAtMs = mode === 'team' ? (await getSyncStatus(client)).lastSyncedAtMs : null;
  const trail = await getAuditTrail(client, sopId);
  const exportTime = client.clock.getTime();
  const subject = { code: trail.content.code, title: formatTitle(trail.content) };
  return {
    fileName: createFileName(subject, ['Audit report', getCalendarDate(exportTime)], 'pdf'),
    format: 'pdf',
    bytes: await exportAuditReport(
      { ...trail, workspaceName: name, exportTime, lastSyncedAtMs },
      await createPdfOptions(context, paperSize),
    ),
  };
}

export async function createCertificateFile(
  context: ExportContext,
  event: WorkflowEventOf<'periodicReviewRecorded'>,
  paperSize: PaperSize,
): Promise<ExportedFile> {
  const { client } = context;
  const { createFileName, exportInspectionCertificate } = await import('@sop/documents/records');
  const { content, revision } = await getRevisionView(client, event.sopId, event.revisionId);
  const { inspection } = event;
  if (!inspection || !revision.approval)
    throw new Error(`eventId ${event.id} is not an inspection of an approved revision`);
  const certificate = {
    event,
    inspection,
    content,
    revisionNumber: revision.number,
    contentHash: revision.approval.contentHash,
    workspaceName: (await getWorkspace(client)).name,
    exportTime: client.clock.getTime(),
  };
  return {
    fileName: createFileName(content, ['Inspection', inspection.date], 'pdf'),
    format: 'pdf',
    bytes: await exportInspectionCertificate(certificate, await createPdfOptions(context, paperSize)),
  };
}

export async function createMasterListFile(client: Client): Promise<ExportedFile> {
  const { createFileName, exportMasterList } = await import('@sop/documents/records');
  const subject = { code: '', title: (await getWorkspace(client)).name };
  return {
    fileName: createFileName(subject, ['Master list', getCalendarDate(client.clock.getTime())], 'csv'),
    format: 'csv',
    bytes: exportMasterList(await listMasterListEntries(client)),
  };
}

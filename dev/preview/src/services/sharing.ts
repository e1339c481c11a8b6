import type { ExportedFile, Sharing } from '@sop/mobile/services';

import { updateSettings } from '../device/device-settings';
import { createBlob } from './blob-bytes';

const MIME_TYPES: Record<ExportedFile['format'], string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  csv: 'text/csv',
};

export function createFileUrl(file: ExportedFile): string {
  return URL.createObjectURL(createBlob(file.bytes, MIME_TYPES[file.format]));
}

async function downloadFile(file: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = createFileUrl(file);
  link.download = file.fileName;
  link.click();
}

export const sharing: Sharing = {
  shareFile: downloadFile,
  shareText: async (sharedText) => updateSettings({ sharedText }),
};

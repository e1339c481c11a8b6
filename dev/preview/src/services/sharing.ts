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

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

export const sharing: Sharing = {
  shareFile: async (file) => downloadUrl(createFileUrl(file), file.fileName),
  async shareZip(fileName, writeContent) {
    const chunks: Blob[] = [];
    await writeContent({ write: async (bytes) => void chunks.push(createBlob(bytes)) });
    downloadUrl(URL.createObjectURL(new Blob(chunks, { type: 'application/zip' })), fileName);
  },
  shareText: async (sharedText) => updateSettings({ sharedText }),
};

import { shareAsync } from 'expo-sharing';
import type { ExportedFile, Sharing } from '../services';
import { writeExportedFile } from './exported-file';

/** Android chooses the receiving apps by MIME type. iOS reads the file's extension. */
const MIME_TYPES: Record<ExportedFile['format'], string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

export const sharing: Sharing = {
  async shareFile(file) {
    await shareAsync(writeExportedFile(file), {
      mimeType: MIME_TYPES[file.format],
      dialogTitle: file.fileName,
    });
  },
};

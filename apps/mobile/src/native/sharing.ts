import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ExportedFile, Sharing } from '../services';
import { streamExportedFile, writeExportedFile } from './exported-file';

/** Android chooses the receiving apps by MIME type. iOS reads the file's extension. */
const MIME_TYPES: Record<ExportedFile['format'], string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  csv: 'text/csv',
};

export const sharing: Sharing = {
  async shareFile(file) {
    await shareAsync(writeExportedFile(file), {
      mimeType: MIME_TYPES[file.format],
      dialogTitle: file.fileName,
    });
  },

  async shareZip(fileName, writeContent) {
    const uri = await streamExportedFile(fileName, writeContent);
    await shareAsync(uri, { mimeType: 'application/zip', dialogTitle: fileName });
  },

  async shareText(text) {
    // expo-sharing takes only files, and Android ignores `url`.
    await Share.share({ message: text });
  },
};

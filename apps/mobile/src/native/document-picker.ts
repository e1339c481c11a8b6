import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { DocumentPicker, PickedFile } from '../services';

function createPickedFile(fileName: string, file: File): PickedFile {
  return {
    fileName,
    sizeBytes: file.size,
    readAll: () => file.bytes(),
    async readRange(offset, byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes, isMultiple }) {
    const result = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
    if (result.canceled) return [];
    return result.assets.map((asset) => createPickedFile(asset.name, new File(asset.uri)));
  },
};

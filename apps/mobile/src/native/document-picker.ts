import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { DocumentPicker, PickedFile } from '../services';
import { createTemporaryDirectory } from './temporary-files';

/** A cloud provider's content URI can be a pipe, which has no size and cannot seek. */
async function copyToCache(uri: string): Promise<File> {
  const copy = new File(createTemporaryDirectory(Paths.cache), 'picked');
  // File.copy transfers as many bytes as the source's size, so it copies a pipe as an empty file.
  await copyAsync({ from: uri, to: copy.uri });
  return copy;
}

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
    // On Android the picker would copy on the main thread, which a large workspace file blocks for too long.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const result = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple, copyToCacheDirectory });
    if (result.canceled) return [];
    return Promise.all(
      result.assets.map(async ({ name, uri }) =>
        createPickedFile(name, copyToCacheDirectory ? new File(uri) : await copyToCache(uri)),
      ),
    );
  },
};

import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { DocumentPicker, PickedFile } from '../services';
import { createTemporaryDirectory, deleteTemporaryEntry } from './temporary-files';

/** A cloud provider's content URI can be a pipe, which cannot seek, and ends early when its download fails. */
async function copyToCache({ uri, size }: DocumentPickerAsset): Promise<File> {
  const directory = createTemporaryDirectory(Paths.cache);
  try {
    const copy = new File(directory, 'picked');
    // File.copy transfers as many bytes as the source's size, so it copies a pipe as an empty file.
    await copyAsync({ from: uri, to: copy.uri });
    if (size && copy.size < size) throw new Error(`Copied ${copy.size} of ${size} bytes from ${uri}`);
    return copy;
  } catch (error) {
    deleteTemporaryEntry(directory);
    throw error;
  }
}

function createPickedFile(fileName: string, sizeBytes: number, getFile: () => Promise<File>): PickedFile {
  return {
    fileName,
    sizeBytes,
    readAll: async () => (await getFile()).bytes(),
    async readRange(offset, byteCount) {
      const handle = (await getFile()).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}

function openCachedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return createPickedFile(name, file.size, async () => file);
}

/** Copies at the first read, so that a file which is refused for its size is never downloaded. */
async function openContentUri(asset: DocumentPickerAsset): Promise<PickedFile> {
  let copy: Promise<File> | undefined;
  const getCopy = (): Promise<File> => (copy ??= copyToCache(asset));
  // A provider may report no size. If the copy that measures it fails, the file's reads report that error.
  const sizeBytes = asset.size || (await getCopy().catch(() => null))?.size || 0;
  return createPickedFile(asset.name, sizeBytes, getCopy);
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes, isMultiple }) {
    // On Android the picker would copy on the main thread, which a large workspace file blocks for too long.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const result = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple, copyToCacheDirectory });
    if (result.canceled) return [];
    return copyToCacheDirectory
      ? result.assets.map(openCachedFile)
      : Promise.all(result.assets.map(openContentUri));
  },
};

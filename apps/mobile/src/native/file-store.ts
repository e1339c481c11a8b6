import type { FileStore } from '@sop/client';
import { File, Paths } from 'expo-file-system';
import { deleteTemporaryEntry, writeTemporaryFile } from './temporary-files';

/** The system never clears the document directory, and backs it up together with the database. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // Within the document directory a move is a rename, so `path` never holds a partial file.
    const temporaryFile = writeTemporaryFile(Paths.document, file.name, bytes);
    const temporaryDirectory = temporaryFile.parentDirectory;
    try {
      await temporaryFile.move(file, { overwrite: true });
    } finally {
      deleteTemporaryEntry(temporaryDirectory);
    }
  },

  async readFile(path) {
    return getFile(path).bytes();
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  getUri(path) {
    return getFile(path).uri;
  },
};

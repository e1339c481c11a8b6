import type { ChunkWriter } from '@sop/client';
import { File, FileMode, Paths } from 'expo-file-system';
import type { ExportedFile } from '../services';
import { createTemporaryDirectory, deleteTemporaryEntry, writeTemporaryFile } from './temporary-files';

/** Path separators, characters that Windows forbids, and those that java.net.URI rejects in a path. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|[\]^]/g;

function sanitizeFileName(fileName: string): string {
  return fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
}

/**
 * Writes `file` to the cache and returns its URI. The caller must not delete it: on Android, the print
 * service and the receiving app read the file after `printAsync` and `shareAsync` have resolved.
 */
export function writeExportedFile(file: ExportedFile): string {
  return writeTemporaryFile(Paths.cache, sanitizeFileName(file.fileName), file.bytes).uri;
}

async function writeChunks(file: File, writeContent: (writer: ChunkWriter) => Promise<void>): Promise<void> {
  // iOS opens only a file that exists.
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent({ write: async (bytes) => handle.writeBytes(bytes) });
  } finally {
    handle.close();
  }
}

/** Like `writeExportedFile`, for content that arrives in chunks. */
export async function streamExportedFile(
  fileName: string,
  writeContent: (writer: ChunkWriter) => Promise<void>,
): Promise<string> {
  const directory = createTemporaryDirectory(Paths.cache);
  try {
    const file = new File(directory, sanitizeFileName(fileName));
    await writeChunks(file, writeContent);
    return file.uri;
  } catch (error) {
    deleteTemporaryEntry(directory);
    throw error;
  }
}

import { Paths } from 'expo-file-system';
import type { ExportedFile } from '../services';
import { writeTemporaryFile } from './temporary-files';

/** Path separators, characters that Windows forbids, and those that java.net.URI rejects in a path. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|[\]^]/g;

/**
 * Writes `file` to the cache and returns its URI. The caller must not delete it: on Android, the print
 * service and the receiving app read the file after `printAsync` and `shareAsync` have resolved.
 */
export function writeExportedFile(file: ExportedFile): string {
  const fileName = file.fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
  return writeTemporaryFile(Paths.cache, fileName, file.bytes).uri;
}

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const RETENTION_MS = 24 * 60 * 60 * 1000;

/** The Expo modules for the camera, the pickers, image encoding and printing write to these cache directories. */
const MODULE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];
const TEMPORARY_DIRECTORY_NAME = 'temporary';

function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // Android makes a single write call and ignores its count, so a full disk can truncate without an error.
  if (file.size !== bytes.byteLength) {
    throw new Error(`Wrote ${file.size} of ${bytes.byteLength} bytes to ${file.uri}: no space left`);
  }
}

/** Logs a failure and continues, since `deleteExpiredTemporaryFiles` deletes whatever remains. */
export function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Failed to delete ${entry.uri}`, error);
  }
}

/** Creates an empty directory under `root`, which `deleteExpiredTemporaryFiles` deletes after a day. */
export function createTemporaryDirectory(root: Directory): Directory {
  const directory = new Directory(root, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/**
 * Writes `bytes` to `fileName` in a new directory under `root`, which is `Paths.cache` or `Paths.document`.
 * The file is either complete or absent.
 */
export function writeTemporaryFile(root: Directory, fileName: string, bytes: Uint8Array): File {
  const directory = createTemporaryDirectory(root);
  try {
    const file = new File(directory, fileName);
    writeAllBytes(file, bytes);
    return file;
  } catch (error) {
    deleteTemporaryEntry(directory);
    throw error;
  }
}

/** Reads the output file of an Expo module, then deletes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    deleteTemporaryEntry(file);
  }
}

function deleteExpiredEntries(directory: Directory, nowMs: number): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    const modificationTimeMs = entry.info().modificationTime ?? 0;
    if (nowMs - modificationTimeMs > RETENTION_MS) deleteTemporaryEntry(entry);
  }
}

/**
 * Deletes old exports, interrupted writes and original photos, which still hold their location data.
 * Recent files stay, because another app may not have read a shared export yet. Never throws.
 */
export function deleteExpiredTemporaryFiles(nowMs: number): void {
  try {
    deleteExpiredEntries(new Directory(Paths.document, TEMPORARY_DIRECTORY_NAME), nowMs);
    for (const name of [...MODULE_DIRECTORY_NAMES, TEMPORARY_DIRECTORY_NAME]) {
      deleteExpiredEntries(new Directory(Paths.cache, name), nowMs);
    }
  } catch (error) {
    console.warn('Failed to list the temporary files', error);
  }
}

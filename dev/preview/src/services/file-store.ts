import type { FileStore } from '@sop/client';
import { clear, del, entries, get, set } from 'idb-keyval';

import { readSettings } from '../device/device-settings';
import { DISK_FULL_MESSAGE } from '../device/disk-full';
import { createBlob, readBytes } from './blob-bytes';

/** Fails to load as an image, as the URI of a missing file does on the phone. */
const MISSING_FILE_URI = 'data:,';

/** Stores files in IndexedDB. `getUri` is synchronous, so every file's object URL is created in advance. */
export async function openFileStore(shouldErase: boolean): Promise<FileStore> {
  if (shouldErase) await clear();
  const storedFiles = await entries<string, Blob>();
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  function revokeUri(path: string): void {
    const uri = urisByPath.get(path);
    if (uri) URL.revokeObjectURL(uri);
    urisByPath.delete(path);
  }

  return {
    async writeFile(path, bytes) {
      if (readSettings().isDiskFull) throw new Error(DISK_FULL_MESSAGE);
      const blob = createBlob(bytes);
      await set(path, blob);
      revokeUri(path);
      urisByPath.set(path, URL.createObjectURL(blob));
    },
    async readFile(path) {
      const blob = await get<Blob>(path);
      if (!blob) throw new Error(`path "${path}" does not exist`);
      return readBytes(blob);
    },
    async deleteFile(path) {
      await del(path);
      revokeUri(path);
    },
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
  };
}

import { listEventPhotos, listPhotos } from '@sop/domain';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { loadEvents } from '../sops/event-store';
import { createStoredDraft } from '../sops/stored-sop';
import { loadFieldMaps } from '../sync/apply-sops';
import { BackupError, isBackupError } from './backup-error';
import type { ProgressListener } from './backup-progress';
import type { BackupStorage } from './backup-storage';
import { getMediaName, MAX_ENTRY_BYTE_COUNT, MEDIA_DIRECTORY, type MediaFile } from './format';
import {
  getLocalPath,
  listHeldFiles,
  listPendingFiles,
  listPurgedFiles,
  storePendingFile,
} from './media-files';

/** One sync of one workspace. */
export interface SyncRun {
  client: Client;
  storage: BackupStorage;
  /** What the backup's paths start with. */
  prefix: string;
  signal: AbortSignal;
  onProgress: ProgressListener;
}

/** Makes the next upload check every file against the storage. */
export async function forgetUploads({ database }: Client): Promise<void> {
  await database.updateTable('backupMedia').set({ isUploaded: 0 }).execute();
}

function markUploaded({ database }: Client, files: MediaFile[]): Promise<void> {
  return writeInChunks(
    files.map(({ id }) => id),
    (ids) => database.updateTable('backupMedia').set({ isUploaded: 1 }).where('id', 'in', ids).execute(),
  );
}

async function uploadFile({ client, storage, prefix, signal }: SyncRun, file: MediaFile): Promise<void> {
  const bytes = await client.fileStore.readFile(getLocalPath(file));
  try {
    await storage.writeFile(prefix + getMediaName(file), bytes, null, signal);
  } catch (error) {
    // A file never changes, so one that exists already is this one.
    if (!isBackupError(error, 'conflict')) throw error;
  }
  await markUploaded(client, [file]);
}

/** Uploads the registered files that the storage lacks. It makes no request when all are known to be there. */
export async function uploadMediaFiles(run: SyncRun): Promise<void> {
  const { client, storage, prefix, signal, onProgress } = run;
  const candidates = await listHeldFiles(client, { isUploadNeeded: true });
  if (candidates.length === 0) return;
  const entries = await storage.listDirectory(prefix + MEDIA_DIRECTORY, signal);
  const storedNames = new Set(entries.map(({ name }) => `${MEDIA_DIRECTORY}/${name}`));
  await markUploaded(
    client,
    candidates.filter((file) => storedNames.has(getMediaName(file))),
  );
  const files = candidates.filter((file) => !storedNames.has(getMediaName(file)));
  for (const [index, file] of files.entries()) {
    onProgress({ phase: 'uploading_media', completedCount: index, totalCount: files.length });
    await uploadFile(run, file);
  }
}

/** Downloads the pending files, and returns those that are missing from the storage or have another hash. */
export async function downloadMediaFiles(run: SyncRun): Promise<MediaFile[]> {
  const { client, storage, prefix, signal, onProgress } = run;
  const files = await listPendingFiles(client);
  const damagedFiles: MediaFile[] = [];
  for (const [index, file] of files.entries()) {
    onProgress({ phase: 'downloading_media', completedCount: index, totalCount: files.length });
    const stored = await storage.findFile(prefix + getMediaName(file), signal);
    const isStored =
      stored !== null &&
      stored.byteCount <= MAX_ENTRY_BYTE_COUNT &&
      (await storePendingFile(client, file, await stored.read()));
    if (isStored) await markUploaded(client, [file]);
    else damagedFiles.push(file);
  }
  return damagedFiles;
}

/** A photo that was replaced, or whose step or SOP is gone, is not in use. */
async function isInUse(client: Client, { id, format, sopId }: MediaFile): Promise<boolean> {
  if (format !== 'jpg') return true;
  const fields = (await loadFieldMaps(client, [sopId])).get(sopId) ?? {};
  const events = await loadEvents(client, sopId);
  return [...listPhotos(createStoredDraft(fields, 0).content), ...events.flatMap(listEventPhotos)].some(
    ({ mediaId }) => mediaId === id,
  );
}

/** Downloads the pending files. Rejects with "media_damaged" when one that an SOP still uses cannot be had. */
export async function downloadRequiredMedia(run: SyncRun): Promise<void> {
  for (const file of await downloadMediaFiles(run)) {
    if (await isInUse(run.client, file))
      throw new BackupError('media_damaged', `mediaId ${file.id} is missing or has another hash`);
  }
}

/** Call it once the stored backup has the tombstones. */
export async function deletePurgedMediaFiles({ client, storage, prefix, signal }: SyncRun): Promise<void> {
  for (const file of await listPurgedFiles(client)) {
    await storage.deleteFile(prefix + getMediaName(file), signal);
    await client.database.deleteFrom('backupMedia').where('id', '=', file.id).execute();
  }
}

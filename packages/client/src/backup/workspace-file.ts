import type { Client } from '../client';
import { flushDraftEditors } from '../editor/editor-registry';
import type { Session } from '../session/session';
import { assertPermission, getWorkspace } from '../workspace/workspace';
import { openArchive, type Archive } from './archive';
import { assertIntact } from './backup-error';
import type { ProgressListener } from './backup-progress';
import type { ChunkReader, ChunkWriter } from './backup-storage';
import { getMediaName } from './format';
import { loadArchive } from './load-archive';
import {
  getLocalPath,
  listHeldFiles,
  listMissingFiles,
  listPendingFiles,
  storePendingFile,
} from './media-files';
import { createSnapshot, loadCachedEntries, writeSnapshot } from './snapshot';
import { unpackEntry } from './zip-reader';
import { createStoredEntry, createZipWriter } from './zip-writer';

/**
 * Writes the workspace and its media as one zip, with one file in memory at a time. `missingMediaCount` is
 * the number of photos and recordings that this device has not downloaded, and so left out.
 */
export async function exportWorkspace(
  client: Client,
  writer: ChunkWriter,
  onProgress: ProgressListener = () => {},
): Promise<{ missingMediaCount: number }> {
  assertPermission(await getWorkspace(client), 'manageWorkspace');
  await flushDraftEditors(client);
  const { manifest, entries } = await createSnapshot(client, await loadCachedEntries(client), onProgress);
  const isExported = ({ sopId }: { sopId: string }): boolean => sopId in manifest.sopHashes;
  const files = (await listHeldFiles(client)).filter(isExported);
  const zip = await createZipWriter(writer);
  await writeSnapshot(zip, { manifest: { ...manifest, mediaNames: files.map(getMediaName) }, entries });
  for (const [index, file] of files.entries()) {
    onProgress({ phase: 'uploading_media', completedCount: index, totalCount: files.length });
    await zip.addEntry(
      getMediaName(file),
      await createStoredEntry(await client.fileStore.readFile(getLocalPath(file))),
    );
  }
  await zip.finish();
  return { missingMediaCount: (await listMissingFiles(client)).filter(isExported).length };
}

/** Stores the files of `archive` that the merged SOPs need. */
async function extractMediaFiles(
  client: Client,
  archive: Archive,
  onProgress: ProgressListener,
): Promise<void> {
  const mediaNames = new Set(archive.manifest.mediaNames);
  const files = (await listPendingFiles(client)).filter((file) => mediaNames.has(getMediaName(file)));
  for (const [index, file] of files.entries()) {
    onProgress({ phase: 'downloading_media', completedCount: index, totalCount: files.length });
    const name = getMediaName(file);
    const bytes = await unpackEntry(await archive.readEntry(name));
    assertIntact(await storePendingFile(client, file, bytes), `entry ${name} has a wrong hash`);
  }
}

export interface WorkspaceImport {
  client: Client;
  /** The SOPs in the file, without the purged ones. */
  sopCount: number;
  isReadOnly: boolean;
  /** The photos and recordings that the workspace refers to and still lacks. */
  missingMediaCount: number;
}

/**
 * Merges a solo workspace's file into the device-only workspace, or opens a team's as a read-only copy, and
 * puts that on screen. A file that is refused changes nothing.
 */
export async function importWorkspace(
  session: Session,
  reader: ChunkReader,
  onProgress: ProgressListener = () => {},
): Promise<WorkspaceImport> {
  const archive = await openArchive(reader);
  const { workspace, sopHashes } = archive.manifest;
  const isReadOnly = workspace.mode === 'team';
  const client = await loadArchive(session, archive, async ({ database }) => ({
    // A workspace in use keeps its ids, since the file may be someone else's.
    isAdopted: !isReadOnly && !(await database.selectFrom('events').select('id').limit(1).executeTakeFirst()),
    onProgress,
    beforeCommit: (transaction) => extractMediaFiles(transaction, archive, onProgress),
  }));
  const rows = await client.database.selectFrom('libraryRows').select('sopId').execute();
  return {
    client,
    sopCount: rows.filter(({ sopId }) => sopId in sopHashes).length,
    isReadOnly,
    missingMediaCount: (await listMissingFiles(client)).length,
  };
}

import { runSnapshot, type Client } from '../client';
import { requireFound } from '../client-error';
import { writeInChunks } from '../database/write-in-chunks';
import { getWorkspace } from '../workspace/workspace';
import { openArchive, readSopEntries } from './archive';
import { BackupError } from './backup-error';
import type { ProgressListener } from './backup-progress';
import {
  FORMAT_VERSION,
  getSopEntryName,
  MANIFEST_NAME,
  MAX_BACKUP_BYTE_COUNT,
  MAX_ENTRY_BYTE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
  sortKeys,
  type Manifest,
} from './format';
import { listLocalSopIds, loadLocalSops, processInBatches } from './local-sops';
import { listMediaFiles, registerMediaFiles } from './media-files';
import { loadWorkspacePersonalFields } from './personal-store';
import { createMemoryReader } from './zip-reader';
import {
  concatenateChunks,
  createDeflatedEntry,
  createZipWriter,
  type PackedEntry,
  type ZipWriter,
} from './zip-writer';

/** The last snapshot as a zip. Its entries are reused, so that an edit compresses only its own SOP again. */
const CACHE_PATH = 'backup/cache.zip';

/** A workspace in the format of a backup. */
export interface Snapshot {
  manifest: Manifest;
  /** By hash. It holds every entry that the manifest names, and may hold others. */
  entries: Map<string, PackedEntry>;
}

/** Equal workspaces give equal hashes. */
export function computeManifestSha256(client: Client, manifest: Manifest): Promise<string> {
  return client.computeSha256(new TextEncoder().encode(JSON.stringify(manifest)));
}

/** An app must never write what it would refuse to read. */
function assertWithinLimit(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount)
    throw new BackupError(
      'workspace_too_large',
      `byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`,
    );
}

/** Packs `sopIds` into `entries`, and returns their hashes by id. */
async function packSops(
  client: Client,
  sopIds: string[],
  entries: Map<string, PackedEntry>,
): Promise<Record<string, string>> {
  const packedSops = await runSnapshot(client, async (transaction) => {
    const sops = await loadLocalSops(transaction, await getWorkspace(transaction), sopIds);
    const results: { sopId: string; sha256: string; bytes: Uint8Array }[] = [];
    for (const sop of sops.values()) {
      const bytes = new TextEncoder().encode(JSON.stringify(sop));
      assertWithinLimit(bytes.length, MAX_ENTRY_BYTE_COUNT);
      results.push({ sopId: sop.sopId, sha256: await client.computeSha256(bytes), bytes });
    }
    // The hashes are stored with the read, so that no write can come between the two.
    await writeInChunks(results, (chunk) =>
      transaction.database
        .replaceInto('backupEntries')
        .values(chunk.map(({ sopId, sha256 }) => ({ sopId, sha256 })))
        .execute(),
    );
    await registerMediaFiles(transaction, [...sops.values()].flatMap(listMediaFiles));
    return results;
  });
  for (const { sha256, bytes } of packedSops)
    if (!entries.has(sha256)) entries.set(sha256, await createDeflatedEntry(bytes));
  return Object.fromEntries(packedSops.map(({ sopId, sha256 }) => [sopId, sha256]));
}

function describeWorkspace(client: Client): Promise<Manifest['workspace']> {
  return runSnapshot(client, async (transaction) => {
    const workspace = await getWorkspace(transaction);
    return {
      id: workspace.id,
      mode: workspace.mode,
      memberId: workspace.member.id,
      fields: sortKeys(workspace.fields),
      personalFields: await loadWorkspacePersonalFields(transaction, workspace),
    };
  });
}

/** Reads only the SOPs that have changed or are not among `reusableEntries`, which are by hash. */
export async function createSnapshot(
  client: Client,
  reusableEntries: Map<string, PackedEntry>,
  onProgress: ProgressListener,
): Promise<Snapshot> {
  const entries = new Map(reusableEntries);
  const rows = await client.database.selectFrom('backupEntries').selectAll().execute();
  const storedHashes = new Map(rows.map((row) => [row.sopId, row.sha256]));
  const sopHashes: Record<string, string> = {};
  const changedIds: string[] = [];
  for (const sopId of await listLocalSopIds(client)) {
    const sha256 = storedHashes.get(sopId);
    if (sha256 && entries.has(sha256)) sopHashes[sopId] = sha256;
    else changedIds.push(sopId);
  }
  await processInBatches(changedIds, async (sopIds, completedCount) => {
    onProgress({ phase: 'packing', completedCount, totalCount: changedIds.length });
    Object.assign(sopHashes, await packSops(client, sopIds, entries));
  });
  const workspace = await describeWorkspace(client);
  return { manifest: { formatVersion: FORMAT_VERSION, workspace, sopHashes: sortKeys(sopHashes) }, entries };
}

export async function writeSnapshot(zip: ZipWriter, { manifest, entries }: Snapshot): Promise<void> {
  await zip.addEntry(
    MANIFEST_NAME,
    await createDeflatedEntry(new TextEncoder().encode(JSON.stringify(manifest))),
  );
  let unpackedByteCount = 0;
  for (const [sopId, sha256] of Object.entries(manifest.sopHashes)) {
    const entry = requireFound(entries.get(sha256), `entry of sopId ${sopId}`);
    unpackedByteCount += entry.byteCount;
    await zip.addEntry(getSopEntryName(sopId), entry);
  }
  assertWithinLimit(unpackedByteCount, MAX_UNPACKED_BYTE_COUNT);
}

/** Returns the content of `backup.zip`. */
export async function serializeSnapshot(snapshot: Snapshot): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = await createZipWriter({ write: async (chunk) => void chunks.push(chunk) });
  await writeSnapshot(zip, snapshot);
  await zip.finish();
  const bytes = concatenateChunks(chunks);
  assertWithinLimit(bytes.length, MAX_BACKUP_BYTE_COUNT);
  return bytes;
}

/** Returns the entries of the last snapshot, by hash. */
export async function loadCachedEntries({ fileStore }: Client): Promise<Map<string, PackedEntry>> {
  try {
    return await readSopEntries(await openArchive(createMemoryReader(await fileStore.readFile(CACHE_PATH))));
  } catch {
    // There is no cache before the first sync. Without one, every SOP is packed again from the database.
    return new Map();
  }
}

export function storeCache({ fileStore }: Client, bytes: Uint8Array): Promise<void> {
  return fileStore.writeFile(CACHE_PATH, bytes);
}

export function deleteCache({ fileStore }: Client): Promise<void> {
  return fileStore.deleteFile(CACHE_PATH);
}

import {
  areFieldsValid,
  deriveSopState,
  findReview,
  idSchema,
  isWorkflowEvent,
  MAX_TIME_MS,
  parseContentJson,
  sopContentSchema,
  workspaceSettingsSchema,
  type FieldMap,
} from '@sop/domain';
import { z, ZodError } from 'zod';

import type { Client } from '../client';
import { assertIntact, BackupError } from './backup-error';
import type { ChunkReader, StorageFile } from './backup-storage';
import {
  backupSopSchema,
  FORMAT_VERSION,
  getSopEntryName,
  MANIFEST_NAME,
  manifestSchema,
  MAX_BACKUP_BYTE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
  type BackupSop,
  type Manifest,
} from './format';
import { parseDisplayName, parsePersonalData } from './personal-data';
import { createMemoryReader, readPackedEntry, readZipDirectory, unpackEntry } from './zip-reader';
import { createStoredEntry, type PackedEntry } from './zip-writer';

type Hasher = Pick<Client, 'computeSha256'>;

/** A backup or a workspace file whose manifest is valid. `readSops` validates its SOPs. */
export interface Archive {
  manifest: Manifest;
  /** Rejects with "corrupt" when there is no such entry. */
  readEntry(name: string): Promise<PackedEntry>;
}

/** Every later write must be able to follow a stored timestamp. */
const MAX_TIMESTAMP_MS = 2 * MAX_TIME_MS;

/** Runs `parse`, and reports its failure as "corrupt". */
function parseOrRefuse<Result>(name: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof ZodError)) throw error;
    throw new BackupError('corrupt', `entry ${name} is invalid: ${error.message}`);
  }
}

function hasValidTimestamps(fields: FieldMap): boolean {
  return Object.values(fields).every(({ timestampMs, versionVector = {} }) =>
    [timestampMs, ...Object.values(versionVector)].every((value) => value <= MAX_TIMESTAMP_MS),
  );
}

function parseManifest(bytes: Uint8Array): Manifest {
  const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
  const { formatVersion } = z.object({ formatVersion: z.int() }).parse(json);
  if (formatVersion > FORMAT_VERSION)
    throw new BackupError(
      'newer_format',
      `formatVersion ${formatVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  const manifest = manifestSchema.parse(json);
  const { fields, personalFields } = manifest.workspace;
  parseDisplayName(personalFields);
  assertIntact(
    areFieldsValid(fields, workspaceSettingsSchema) && [fields, personalFields].every(hasValidTimestamps),
    "the workspace's fields are invalid",
  );
  return manifest;
}

export async function openArchive(reader: ChunkReader): Promise<Archive> {
  const entries = await readZipDirectory(reader);
  async function readEntry(name: string): Promise<PackedEntry> {
    const entry = entries.get(name);
    if (!entry) throw new BackupError('corrupt', `entry ${name} is missing`);
    return readPackedEntry(reader, entry);
  }
  const manifestEntry = await readEntry(MANIFEST_NAME);
  const manifestBytes = await unpackEntry(manifestEntry);
  const { crc } = await createStoredEntry(manifestBytes);
  assertIntact(crc === manifestEntry.crc, `entry ${MANIFEST_NAME} has a wrong CRC`);
  const manifest = parseOrRefuse(MANIFEST_NAME, () => parseManifest(manifestBytes));
  const unpackedByteCount = Object.keys(manifest.sopHashes).reduce(
    (byteCount, sopId) => byteCount + (entries.get(getSopEntryName(sopId))?.byteCount ?? 0),
    0,
  );
  if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT)
    throw new BackupError(
      'too_large',
      `unpackedByteCount ${unpackedByteCount} exceeds MAX_UNPACKED_BYTE_COUNT ${MAX_UNPACKED_BYTE_COUNT}`,
    );
  return { manifest, readEntry };
}

/** Refuses an oversized `file` before downloading it. */
export async function downloadArchive(file: StorageFile): Promise<Archive> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT)
    throw new BackupError(
      'too_large',
      `byteCount ${file.byteCount} exceeds MAX_BACKUP_BYTE_COUNT ${MAX_BACKUP_BYTE_COUNT}`,
    );
  return openArchive(createMemoryReader(await file.read()));
}

function assertHistoryIntact({ sopId, events }: BackupSop): void {
  assertIntact(
    events.every((event) => event.sopId === sopId && event.timestampMs <= MAX_TIMESTAMP_MS) &&
      new Set(events.map(({ id }) => id)).size === events.length,
    `sopId ${sopId} has a foreign, repeated or misdated event`,
  );
  const state = deriveSopState(events.filter(isWorkflowEvent));
  assertIntact(
    state.isPurged ? events.length === 1 : (state.openRevision ?? state.approvedRevision) !== null,
    `sopId ${sopId} has neither a revision nor only a tombstone`,
  );
  for (const event of events) {
    if (event.kind === 'reviewSubmitted') parseContentJson(event.contentJson);
    if (event.kind === 'reviewApproved')
      assertIntact(
        findReview(state, event.submissionId)?.review.submission.contentHash === event.contentHash,
        `approval ${event.id} does not name the contentHash of its submission`,
      );
  }
}

function parseSop(sopId: string, bytes: Uint8Array): BackupSop {
  const sop = backupSopSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  assertIntact(sop.sopId === idSchema.parse(sopId), `the entry of sopId ${sopId} holds sopId ${sop.sopId}`);
  assertIntact(
    areFieldsValid(sop.fields, sopContentSchema) &&
      [sop.fields, sop.personalFields].every(hasValidTimestamps),
    `the fields of sopId ${sopId} are invalid`,
  );
  parsePersonalData(sop.personalFields);
  assertHistoryIntact(sop);
  return sop;
}

/** Rejects with "corrupt" unless `entry` has the manifest's hash and holds a valid SOP. */
async function parseSopEntry(
  { computeSha256 }: Hasher,
  { sopHashes }: Manifest,
  sopId: string,
  entry: PackedEntry,
): Promise<BackupSop> {
  const name = getSopEntryName(sopId);
  const bytes = await unpackEntry(entry);
  assertIntact((await computeSha256(bytes)) === sopHashes[sopId], `entry ${name} has a wrong hash`);
  const sop = parseOrRefuse(name, () => parseSop(sopId, bytes));
  for (const event of sop.events) {
    if (event.kind !== 'reviewSubmitted') continue;
    assertIntact(
      (await computeSha256(new TextEncoder().encode(event.contentJson))) === event.contentHash,
      `submission ${event.id} does not match its contentHash`,
    );
  }
  return sop;
}

function isSameEntry(left: PackedEntry | undefined, right: PackedEntry): boolean {
  if (left?.byteCount !== right.byteCount || left.compression !== right.compression) return false;
  const { bytes } = left;
  if (bytes.length !== right.bytes.length) return false;
  for (let index = 0; index < bytes.length; index += 1) if (bytes[index] !== right.bytes[index]) return false;
  return true;
}

/**
 * Returns the ids of the SOPs that have to be parsed. The others equal one of `knownEntries`, which are by
 * hash, byte for byte: they are intact, and hold nothing new.
 */
export async function listUnknownSopIds(
  archive: Archive,
  knownEntries: Map<string, PackedEntry>,
): Promise<string[]> {
  const sopIds: string[] = [];
  for (const [sopId, sha256] of Object.entries(archive.manifest.sopHashes)) {
    if (!isSameEntry(knownEntries.get(sha256), await archive.readEntry(getSopEntryName(sopId))))
      sopIds.push(sopId);
  }
  return sopIds;
}

export async function readSops(hasher: Hasher, archive: Archive, sopIds: string[]): Promise<BackupSop[]> {
  const sops: BackupSop[] = [];
  for (const sopId of sopIds)
    sops.push(
      await parseSopEntry(hasher, archive.manifest, sopId, await archive.readEntry(getSopEntryName(sopId))),
    );
  return sops;
}

/** Returns the packed SOP entries of `archive`, by hash. */
export async function readSopEntries(archive: Archive): Promise<Map<string, PackedEntry>> {
  const entries = new Map<string, PackedEntry>();
  for (const [sopId, sha256] of Object.entries(archive.manifest.sopHashes))
    entries.set(sha256, await archive.readEntry(getSopEntryName(sopId)));
  return entries;
}

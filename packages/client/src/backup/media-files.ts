import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import { runTransaction, type Client } from '../client';
import type { Tables } from '../database/tables';
import { writeInChunks } from '../database/write-in-chunks';
import { enqueueJobs } from '../jobs/job-queue';
import { getMediaPath } from '../media/photos';
import { getAudioPath } from '../voice/audio-files';
import { getWorkspace } from '../workspace/workspace';
import { assertIntact } from './backup-error';
import { listSopPhotos, type BackupSop, type MediaFile } from './format';
import { parsePersonalData, type PersonalData } from './personal-data';

/** The path comes from a validated id, and never from a name in a zip or in the storage. */
export function getLocalPath({ id, format }: Pick<MediaFile, 'id' | 'format'>): string {
  return format === 'jpg' ? getMediaPath(id) : getAudioPath(id, format);
}

export function listRecordings(sopId: string, { captures }: PersonalData): MediaFile[] {
  return Object.entries(captures).flatMap(([id, capture]) =>
    capture?.audioFormat
      ? [{ id, format: capture.audioFormat, sopId, sha256: capture.audioSha256 ?? '' }]
      : [],
  );
}

/** Returns each photo and recording of `sop` once. */
export function listMediaFiles(sop: BackupSop): MediaFile[] {
  const { sopId } = sop;
  const photos = new Map(listSopPhotos(sop).map(({ mediaId, sha256 }) => [mediaId, sha256]));
  return [
    ...[...photos].map(([id, sha256]): MediaFile => ({ id, format: 'jpg', sopId, sha256 })),
    ...listRecordings(sopId, parsePersonalData(sop.personalFields)),
  ];
}

/** Notes that the backup needs `files`. */
export function registerMediaFiles({ database }: Client, files: MediaFile[]): Promise<void> {
  return writeInChunks(files, (chunk) =>
    database.insertInto('backupMedia').orIgnore().values(chunk).execute(),
  );
}

export function registerPendingFiles({ database }: Client, files: MediaFile[]): Promise<void> {
  return writeInChunks(files, (chunk) =>
    database
      .replaceInto('backupMedia')
      .values(chunk.map((file) => ({ ...file, isPending: 1 })))
      .execute(),
  );
}

/** Registers the photos of `sops` that this device lacks. Refuses a photo whose id already stands for other bytes. */
export async function registerPendingPhotos(
  client: Client,
  sops: Pick<BackupSop, 'sopId' | 'fields' | 'events'>[],
): Promise<void> {
  const { database } = client;
  const rows = sops.flatMap((sop) =>
    listSopPhotos(sop).map(({ mediaId: id, sha256, width, height }) => ({
      id,
      sopId: sop.sopId,
      sha256,
      width,
      height,
      state: 'remote' as const,
    })),
  );
  await writeInChunks(rows, async (chunk) => {
    const newRows = await database
      .insertInto('media')
      .orIgnore()
      .values(chunk)
      .returning(['id', 'sopId', 'sha256'])
      .execute();
    await registerPendingFiles(
      client,
      newRows.map((row) => ({ ...row, format: 'jpg' })),
    );
    const storedRows = await database
      .selectFrom('media')
      .select(['id', 'sha256'])
      .where(
        'id',
        'in',
        chunk.map(({ id }) => id),
      )
      .execute();
    const hashesById = new Map(storedRows.map((row) => [row.id, row.sha256]));
    for (const { id, sha256 } of chunk)
      assertIntact(hashesById.get(id) === sha256, `mediaId ${id} has two hashes`);
  });
}

const HAS_RECORDING_ROW = sql<boolean>`exists (
  select 1 from voice_captures where id = backup_media.id and audio_format = backup_media.format)`;

function hasPhotoRow(stateCondition: '=' | '!='): RawBuilder<boolean> {
  return sql<boolean>`(format = 'jpg' and exists (
    select 1 from media where id = backup_media.id and state ${sql.raw(stateCondition)} 'remote'))`;
}

function selectFiles({ database }: Client): SelectQueryBuilder<Tables, 'backupMedia', MediaFile> {
  return database.selectFrom('backupMedia').select(['id', 'format', 'sopId', 'sha256']);
}

/** Returns the files that a merged SOP needs and this device lacks. */
export function listPendingFiles(client: Client): Promise<MediaFile[]> {
  return selectFiles(client)
    .where('isPending', '=', 1)
    .where((builder) => builder.or([hasPhotoRow('='), HAS_RECORDING_ROW]))
    .execute();
}

/** Also returns the photos that a team's server has yet to send. */
export function listMissingFiles(client: Client): Promise<MediaFile[]> {
  return selectFiles(client)
    .where((builder) =>
      builder.or([hasPhotoRow('='), builder.and([builder('isPending', '=', 1), HAS_RECORDING_ROW])]),
    )
    .execute();
}

/** Returns the registered files that are on this device: all, or those that are not known to be in the storage. */
export function listHeldFiles(client: Client, { isUploadNeeded = false } = {}): Promise<MediaFile[]> {
  return selectFiles(client)
    .$if(isUploadNeeded, (query) => query.where('isUploaded', '=', 0))
    .where((builder) =>
      builder.or([hasPhotoRow('!='), builder.and([builder('isPending', '=', 0), HAS_RECORDING_ROW])]),
    )
    .execute();
}

const IS_PURGED = sql<boolean>`exists (
  select 1 from events where sop_id = backup_media.sop_id and is_workflow = 1 and kind = 'sopPurged')`;

/** Returns the files of purged SOPs that nothing under Recovered needs. */
export function listPurgedFiles(client: Client): Promise<MediaFile[]> {
  return selectFiles(client)
    .where(IS_PURGED)
    .where(sql<boolean>`not exists (select 1 from media where id = backup_media.id)`)
    .execute();
}

/** The device that made a recording may be gone, so this one finishes its transcription. */
async function resumeTranscription(client: Client, voiceCaptureId: string): Promise<void> {
  if ((await getWorkspace(client)).member.isReadOnly) return;
  const rows = await client.database
    .selectFrom('voiceCaptures')
    .select('id')
    .where('id', '=', voiceCaptureId)
    .where('state', '=', 'recorded')
    .execute();
  await enqueueJobs(
    client,
    'transcribe',
    rows.map(({ id }) => id),
  );
}

/** Stores `bytes` as the pending `file`. Returns false, and stores nothing, when they have another hash. */
export async function storePendingFile(client: Client, file: MediaFile, bytes: Uint8Array): Promise<boolean> {
  if ((await client.computeSha256(bytes)) !== file.sha256) return false;
  await client.fileStore.writeFile(getLocalPath(file), bytes);
  await runTransaction(client, async (transaction) => {
    await transaction.database
      .updateTable('backupMedia')
      .set({ isPending: 0 })
      .where('id', '=', file.id)
      .execute();
    if (file.format !== 'jpg') return resumeTranscription(transaction, file.id);
    await transaction.database
      .updateTable('media')
      .set({ state: 'local' })
      .where('id', '=', file.id)
      .execute();
  });
  return true;
}

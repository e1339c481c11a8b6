import { idSchema } from '@sop/domain';
import { z } from 'zod';

import type { Client } from '../client';
import { loadRegistry } from '../session/registry';
import { getStorageClient, type Session } from '../session/session';
import { clearWorkspace } from '../sync/clear-workspace';
import { findWorkspace } from '../workspace/workspace';
import { runExclusively } from './backup-state';
import { AUDIO_FORMATS, MEDIA_DIRECTORY, type Manifest } from './format';
import { getLocalPath } from './media-files';

/** A file, because a row would be rolled back with the merge. It exists only while an archive is loaded. */
const JOURNAL_PATH = 'load-journal.json';

const MEDIA_NAME_PATTERN = new RegExp(String.raw`^${MEDIA_DIRECTORY}/(.+)\.(\w+)$`);

const journalFileSchema = z.object({ id: idSchema, format: z.enum(['jpg', ...AUDIO_FORMATS]) });
const journalSchema = z.object({ storageId: idSchema, files: z.array(journalFileSchema) });

/** What the load of an archive may write outside its transaction. */
type Journal = z.infer<typeof journalSchema>;

/** An invalid name is left out, since no file is written for it. */
function listArchivedFiles({ mediaNames = [] }: Manifest): Journal['files'] {
  return mediaNames.flatMap((name) => {
    const [, id, format] = MEDIA_NAME_PATTERN.exec(name) ?? [];
    return journalFileSchema.safeParse({ id, format }).data ?? [];
  });
}

async function deleteUnreferencedFiles(client: Client, files: Journal['files']): Promise<void> {
  for (const file of files) {
    const row = await client.database
      .selectFrom(file.format === 'jpg' ? 'media' : 'voiceCaptures')
      .select('id')
      .where('id', '=', file.id)
      .executeTakeFirst();
    if (!row) await client.fileStore.deleteFile(getLocalPath(file));
  }
}

/** Deletes only what nothing refers to, so it is safe after a load that had in fact succeeded. */
async function rollBackLoad(session: Session, { storageId, files }: Journal): Promise<void> {
  const client = await getStorageClient(session, storageId);
  await runExclusively(client, () => deleteUnreferencedFiles(client, files));
  const { entries } = await loadRegistry(session.registryDatabase);
  const isListed = entries.some((entry) => entry.storageId === storageId);
  if (!isListed && (await findWorkspace(client))) await clearWorkspace(client, { keepOwnWork: false });
  await session.dependencies.fileStore.deleteFile(JOURNAL_PATH);
}

/** Runs `load`, which loads the archive of `manifest` into `storageId`. A failure or a kill leaves none of its data. */
export async function runWithJournal<Result>(
  session: Session,
  storageId: string,
  manifest: Manifest,
  load: () => Promise<Result>,
): Promise<Result> {
  const { fileStore } = session.dependencies;
  const journal = { storageId, files: listArchivedFiles(manifest) };
  await fileStore.writeFile(JOURNAL_PATH, new TextEncoder().encode(JSON.stringify(journal)));
  const result = await load().catch(async (error: unknown) => {
    // This fails only on a full disk, and is repeated at the next start. The caller needs the first error.
    await rollBackLoad(session, journal).catch(console.warn);
    throw error;
  });
  await fileStore.deleteFile(JOURNAL_PATH);
  return result;
}

/** Deletes what a restore or an import had written when the app was killed. Call it at the start, before either can run. */
export async function rollBackInterruptedLoad(session: Session): Promise<void> {
  // There is no journal unless a load was interrupted.
  const bytes = await session.dependencies.fileStore.readFile(JOURNAL_PATH).catch(() => null);
  if (bytes) await rollBackLoad(session, journalSchema.parse(JSON.parse(new TextDecoder().decode(bytes))));
}

import { PROBLEM_MEDIA_ID_PREFIX } from '@sop/domain';
import { sql } from 'kysely';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { deleteOrphanedVoiceData } from '../voice/audio-files';
import { getMediaPath } from './photos';

/** Marks photos that nothing refers to any more, for `deleteOrphanedMedia`. */
export async function releasePhotos({ database }: Client, mediaIds: string[]): Promise<void> {
  await writeInChunks(mediaIds, (ids) =>
    database.updateTable('media').set({ isReleased: 1 }).where('id', 'in', ids).execute(),
  );
}

/**
 * The team's draft may refer to a photo that was never uploaded, although this member can no longer see that
 * draft. A problem's photo in that state is released only when its problem is gone.
 */
const IS_ONLY_COPY = sql<boolean>`(
  state not in ('uploaded', 'remote')
  and not (is_released and instr(id, ${PROBLEM_MEDIA_ID_PREFIX}) = 1)
  and exists (select 1 from sync_state where not is_member_removed)
  and not exists (select 1 from events where sop_id = media.sop_id and kind = 'sopPurged'))`;

/**
 * Deletes the photos and recordings of SOPs that are gone and the photos that the member may no longer see,
 * except those that the team, an unfinished run, or a queued or recovered change needs. Each row goes after its file, so an
 * interrupted call can be repeated.
 */
export async function deleteOrphanedMedia(client: Client): Promise<void> {
  const { database, fileStore } = client;
  await deleteOrphanedVoiceData(client);
  const rows = await database
    .selectFrom('media')
    .select('id')
    .where((builder) =>
      builder.or([
        builder('isReleased', '=', 1),
        builder('sopId', 'not in', builder.selectFrom('drafts').select('drafts.sopId')),
      ]),
    )
    .where(sql<boolean>`not exists (select 1 from recovered_changes where instr(change_json, media.id) > 0)`)
    .where((builder) => builder.not(IS_ONLY_COPY))
    .where(sql<boolean>`not exists (select 1 from outbox where instr(change_json, media.id) > 0)`)
    .where(sql<boolean>`not exists (select 1 from unfinished_runs where instr(run_json, media.id) > 0)`)
    .execute();
  for (const { id } of rows) {
    await fileStore.deleteFile(getMediaPath(id));
    await database.deleteFrom('media').where('id', '=', id).execute();
  }
}

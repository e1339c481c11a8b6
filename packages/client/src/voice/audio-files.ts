import type { AudioFormat } from '@sop/domain';

import type { Client } from '../client';

export function getAudioPath(voiceCaptureId: string, format: AudioFormat): string {
  return `audio/${voiceCaptureId}.${format}`;
}

/** Deletes the recordings and interviews of SOPs that are gone. Each row goes after its file. */
export async function deleteOrphanedVoiceData({ database, fileStore }: Client): Promise<void> {
  const sopIds = database.selectFrom('drafts').select('drafts.sopId');
  const captures = await database
    .selectFrom('voiceCaptures')
    .select(['id', 'audioFormat'])
    .where('sopId', 'not in', sopIds)
    .execute();
  for (const { id, audioFormat } of captures) {
    if (audioFormat) await fileStore.deleteFile(getAudioPath(id, audioFormat));
    await database.deleteFrom('voiceCaptures').where('id', '=', id).execute();
  }
  for (const table of ['interviews', 'interviewAnswers', 'transcriptOffers'] as const)
    await database.deleteFrom(table).where('sopId', 'not in', sopIds).execute();
}

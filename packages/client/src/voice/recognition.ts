import { listDictatableItems } from '@sop/domain';
import { listEquipmentTags } from '@sop/drafting';

import type { Client } from '../client';
import { getDraftContent } from '../sops/drafts';
import type { Preferences } from '../workspace/preferences';
import { findInterview } from './interview';

type RecognitionMode = 'on_device' | 'online';

/** The phone's own recognizer. */
export interface FileRecognizer {
  getRecognitionSupport(): Promise<{ modes: RecognitionMode[] }>;
  transcribeFile(
    uri: string,
    options: { recognition: RecognitionMode; vocabulary: string[] },
  ): Promise<string>;
}

/** iOS advises against more contextual strings than this. */
const MAX_VOCABULARY_SIZE = 100;

/** Returns "online" only when the device cannot recognize speech itself and the user has agreed. */
export function selectRecognitionMode(
  modes: RecognitionMode[],
  { onlineRecognition }: Preferences,
  isOnline: boolean,
): RecognitionMode | null {
  if (modes.includes('on_device')) return 'on_device';
  return modes.includes('online') && onlineRecognition === 'allowed' && isOnline ? 'online' : null;
}

/** Returns the equipment tags of `sopId`, then those in the titles of the most recently edited SOPs. */
export async function listVocabulary(client: Client, sopId: string): Promise<string[]> {
  const items = listDictatableItems(await getDraftContent(client, sopId));
  const answers = (await findInterview(client, sopId))?.answers ?? [];
  const libraryRows = await client.database
    .selectFrom('libraryRows')
    .select('title as text')
    .where('location', '=', 'library')
    .orderBy('updatedAtMs', 'desc')
    .limit(MAX_VOCABULARY_SIZE)
    .execute();
  const texts = [...answers, ...items.flatMap((item) => item.texts), ...libraryRows].map(({ text }) => text);
  return [...new Set(listEquipmentTags(texts.join('\n')))].slice(0, MAX_VOCABULARY_SIZE);
}

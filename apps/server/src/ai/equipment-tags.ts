import { listEquipmentTags } from '@sop/drafting';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/database';

/** Whisper reads 224 tokens of its prompt, and a tag with its comma takes about five. */
const MAX_TAG_COUNT = 40;
const MAX_SOP_COUNT = 50;
const MAX_FIELD_COUNT = 1000;
const MAX_FIELD_BYTE_COUNT = 2000;
const FIELD_PATH_PATTERN = '^(title|equipment|energySources\\.[^.]+\\.isolationPoint|steps\\.[^.]+\\.text)$';

const textFieldSchema = z.object({ value: z.string() });

/** Returns the tags in the SOPs that changed last, latest first. The work does not grow with the workspace. */
export async function loadEquipmentTags(database: Database, workspaceId: string): Promise<string[]> {
  const recentSops = database
    .selectFrom('sops')
    .select(['id', 'version'])
    .where('workspaceId', '=', workspaceId)
    .where('deletedAtMs', 'is', null)
    .orderBy('version', 'desc')
    .limit(MAX_SOP_COUNT);
  const rows = await database
    .selectFrom(recentSops.as('recentSops'))
    .innerJoin('draftFields', 'draftFields.sopId', 'recentSops.id')
    .select('fieldJson')
    .where('draftFields.workspaceId', '=', workspaceId)
    .where('path', '~', FIELD_PATH_PATTERN)
    .where(sql`octet_length(field_json)`, '<=', MAX_FIELD_BYTE_COUNT)
    .orderBy('recentSops.version', 'desc')
    .orderBy('recentSops.id')
    .orderBy('path')
    .limit(MAX_FIELD_COUNT)
    .execute();

  const tags = new Set<string>();
  for (const { fieldJson } of rows) {
    const text = textFieldSchema.safeParse(JSON.parse(fieldJson)).data?.value ?? '';
    for (const tag of listEquipmentTags(text)) tags.add(tag);
    if (tags.size >= MAX_TAG_COUNT) break;
  }
  return [...tags].slice(0, MAX_TAG_COUNT);
}

import { listEquipmentTags } from '@sop/drafting';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { parseDraftPart } from '../sync/draft-parts';

/** Whisper reads 224 tokens of its prompt, and a tag with its comma takes about five. */
const MAX_TAG_COUNT = 40;
const MAX_SOP_COUNT = 50;
const MAX_PART_BYTE_COUNT = 200_000;
const MAX_FIELD_COUNT = 1000;
const MAX_FIELD_LENGTH = 2000;
const FIELD_PATH_PATTERN = /^(title|equipment|energySources\.[^.]+\.isolationPoint|steps\.[^.]+\.text)$/;

function listTexts(entriesJson: string): string[] {
  return Object.entries(parseDraftPart(entriesJson))
    .filter(([path]) => FIELD_PATH_PATTERN.test(path))
    .map(([, field]) => field.value)
    .filter((value) => typeof value === 'string')
    .filter((text) => text.length <= MAX_FIELD_LENGTH);
}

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
    .innerJoin('draftParts', 'draftParts.sopId', 'recentSops.id')
    .select('entriesJson')
    .where('draftParts.workspaceId', '=', workspaceId)
    .where(sql`octet_length(entries_json)`, '<=', MAX_PART_BYTE_COUNT)
    .orderBy('recentSops.version', 'desc')
    .orderBy('recentSops.id')
    .orderBy('draftParts.version', 'desc')
    .limit(MAX_FIELD_COUNT)
    .execute();

  const tags = new Set<string>();
  for (const text of rows.flatMap((row) => listTexts(row.entriesJson)).slice(0, MAX_FIELD_COUNT)) {
    for (const tag of listEquipmentTags(text)) tags.add(tag);
    if (tags.size >= MAX_TAG_COUNT) break;
  }
  return [...tags].slice(0, MAX_TAG_COUNT);
}

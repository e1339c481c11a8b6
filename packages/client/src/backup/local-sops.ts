import { compareEvents, isDecision, parseStoredEvent, type SopEvent } from '@sop/domain';

import type { Client } from '../client';
import { loadFieldMaps } from '../sync/apply-sops';
import type { Workspace } from '../workspace/workspace';
import { coverageSchema, sortKeys, type BackupSop } from './format';
import { loadPersonalFields } from './personal-store';

/** The SOPs that are in memory at once, and that one transaction reads while the user may be typing. */
const BATCH_SOP_COUNT = 25;

/** Calls `processBatch` with consecutive parts of `sopIds`, and the number of ids before each. */
export async function processInBatches(
  sopIds: string[],
  processBatch: (batchIds: string[], completedCount: number) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < sopIds.length; start += BATCH_SOP_COUNT)
    await processBatch(sopIds.slice(start, start + BATCH_SOP_COUNT), start);
}

/** Includes the SOPs that are archived, in Trash or purged. */
export async function listLocalSopIds({ database }: Client): Promise<string[]> {
  const rows = await database
    .selectFrom('libraryRows')
    .select('sopId')
    .union(database.selectFrom('events').select('sopId').where('kind', '=', 'sopPurged'))
    .execute();
  return rows.map((row) => row.sopId);
}

/** A decision that the team's server has not accepted is left out, since a backup would make it count. */
async function loadEventLists({ database }: Client, sopIds: string[]): Promise<Map<string, SopEvent[]>> {
  const rows = await database
    .selectFrom('events')
    .leftJoin('submissionContents', 'submissionId', 'events.id')
    .select(['eventJson', 'contentJson', 'isUnsynced'])
    .where('events.sopId', 'in', sopIds)
    .execute();
  const eventLists = new Map<string, SopEvent[]>();
  for (const row of rows) {
    const event = parseStoredEvent(row);
    if (row.isUnsynced && (isDecision(event) || event.kind === 'periodicReviewRecorded')) continue;
    const events = eventLists.get(event.sopId) ?? [];
    events.push(event);
    eventLists.set(event.sopId, events);
  }
  return eventLists;
}

/** Returns those of `sopIds` that this device has, by id and in canonical order. Call it in a transaction. */
export async function loadLocalSops(
  client: Client,
  workspace: Workspace,
  sopIds: string[],
): Promise<Map<string, BackupSop>> {
  const eventLists = await loadEventLists(client, sopIds);
  const fieldMaps = await loadFieldMaps(client, sopIds);
  const personalFieldMaps = await loadPersonalFields(client, workspace, [...fieldMaps.keys()]);
  const coverageRows = await client.database
    .selectFrom('purgeCoverage')
    .selectAll()
    .where('sopId', 'in', sopIds)
    .execute();
  const sops = [...eventLists].map(([sopId, events]): BackupSop => {
    const coverageJson = coverageRows.find((row) => row.sopId === sopId)?.coverageJson;
    return {
      sopId,
      fields: sortKeys(fieldMaps.get(sopId) ?? {}),
      events: events.sort(compareEvents),
      personalFields: sortKeys(personalFieldMaps.get(sopId) ?? {}),
      purgeCoverage: coverageJson ? coverageSchema.parse(JSON.parse(coverageJson)) : null,
    };
  });
  return new Map(sops.map((sop) => [sop.sopId, sop]));
}

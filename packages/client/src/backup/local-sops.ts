import { compareEvents, deriveSopState, isWorkflowEvent, parseStoredEvent, type SopEvent } from '@sop/domain';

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

interface History {
  syncedEvents: SopEvent[];
  unsyncedEvents: SopEvent[];
}

/** Leaves out the events that count only once the team's server accepts them, since in a backup they would count. */
function listEffectiveEvents({ syncedEvents, unsyncedEvents }: History): SopEvent[] {
  if (unsyncedEvents.length === 0) return syncedEvents;
  const state = deriveSopState(syncedEvents.filter(isWorkflowEvent), unsyncedEvents.filter(isWorkflowEvent));
  const pendingEvents = [
    ...state.unsyncedDecisions,
    ...state.unsyncedReactivations,
    ...state.unsyncedPeriodicReviews,
  ];
  const pendingIds = new Set(pendingEvents.map(({ id }) => id));
  return [...syncedEvents, ...unsyncedEvents.filter(({ id }) => !pendingIds.has(id))];
}

async function loadEventLists({ database }: Client, sopIds: string[]): Promise<Map<string, SopEvent[]>> {
  const rows = await database
    .selectFrom('events')
    .leftJoin('submissionContents', 'submissionId', 'events.id')
    .select(['eventJson', 'contentJson', 'isUnsynced'])
    .where('events.sopId', 'in', sopIds)
    .execute();
  const histories = new Map<string, History>();
  for (const row of rows) {
    const event = parseStoredEvent(row);
    const history = histories.get(event.sopId) ?? { syncedEvents: [], unsyncedEvents: [] };
    (row.isUnsynced ? history.unsyncedEvents : history.syncedEvents).push(event);
    histories.set(event.sopId, history);
  }
  return new Map([...histories].map(([sopId, history]) => [sopId, listEffectiveEvents(history)]));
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

import { computeContentHash, type Change, type FieldMap, type SopEvent } from '@sop/domain';

import type { Client } from '../client';
import type { RecoveryReason } from '../database/tables';
import { loadEvents } from '../sops/event-store';
import { loadDraftFields } from '../sops/stored-sop';
import { storeRecoveredChanges } from '../sync/recovered-store';
import { sortKeys, type BackupSop, type Coverage } from './format';
import { registerPendingPhotos } from './media-files';

const EMPTY_COVERAGE: Coverage = { eventIds: [], latestWritesMs: {} };

function createCoverage(eventIds: string[], writes: [deviceId: string, timestampMs: number][]): Coverage {
  // Of the entries with one key, the last counts.
  const latestWritesMs = Object.fromEntries(writes.sort((left, right) => left[1] - right[1]));
  return { eventIds: [...new Set(eventIds)].sort(), latestWritesMs: sortKeys(latestWritesMs) };
}

/** Devices exchange whole drafts, so one that has seen a device's write has seen all its earlier ones. */
function computeCoverage(fields: FieldMap, events: SopEvent[]): Coverage {
  return createCoverage(
    events.map(({ id }) => id),
    Object.values(fields).flatMap((field) =>
      Object.entries({ ...field.versionVector, [field.deviceId]: field.timestampMs }),
    ),
  );
}

/** Returns what `sop` holds, or held before its purge. */
export function getCoverage(sop: BackupSop | undefined): Coverage {
  return sop ? (sop.purgeCoverage ?? computeCoverage(sop.fields, sop.events)) : EMPTY_COVERAGE;
}

export function mergeCoverages(coverages: Coverage[]): Coverage {
  return createCoverage(
    coverages.flatMap(({ eventIds }) => eventIds),
    coverages.flatMap(({ latestWritesMs }) => Object.entries(latestWritesMs)),
  );
}

export async function storePurgeCoverage(
  { database }: Client,
  sopId: string,
  coverage: Coverage,
): Promise<void> {
  await database
    .replaceInto('purgeCoverage')
    .values({ sopId, coverageJson: JSON.stringify(coverage) })
    .execute();
  await database.deleteFrom('personalFields').where('documentId', '=', sopId).execute();
}

/** Call it in the transaction of a purge, before the SOP is erased. */
export async function recordPurgeCoverage(client: Client, sopId: string): Promise<void> {
  const { fields } = await loadDraftFields(client, sopId);
  await storePurgeCoverage(client, sopId, computeCoverage(fields, await loadEvents(client, sopId)));
}

/** If `sop` has work that `coverage` lacks, keeps that under Recovered, with the whole draft so that it can be copied. */
export async function recoverUncoveredWork(
  client: Client,
  sop: BackupSop,
  coverage: Coverage,
  reason: RecoveryReason,
): Promise<void> {
  const { sopId, fields } = sop;
  const coveredIds = new Set(coverage.eventIds);
  const events = sop.events.filter(
    ({ id, kind }) => !coveredIds.has(id) && kind !== 'sopDeleted' && kind !== 'sopPurged',
  );
  const hasUncoveredField = Object.values(fields).some(
    ({ deviceId, timestampMs }) => timestampMs > (coverage.latestWritesMs[deviceId] ?? -1),
  );
  if (events.length === 0 && !hasUncoveredField) return;

  // The id derives from the work, so recovering the same work again replaces the item.
  const id = computeContentHash(JSON.stringify([sopId, fields]));
  const changes: Change[] = [
    { id, kind: 'draft', sopId, fields },
    ...events.map((event): Change => ({ id: event.id, kind: 'event', event })),
  ];
  const title = fields.title?.value;
  await storeRecoveredChanges(client, changes, {
    reason,
    isOwn: true,
    fallbackTitle: typeof title === 'string' ? title : '',
    groupId: id,
  });
  await registerPendingPhotos(client, [{ sopId, fields, events }]);
}

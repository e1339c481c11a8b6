import { ANSWER_KEYS, computeContentHash, type Change, type Field, type FieldMap } from '@sop/domain';

import type { Client } from '../client';
import type { RecoveryReason } from '../database/tables';
import { storeRecoveredChanges } from '../sync/recovered-store';
import { getWorkspace } from '../workspace/workspace';
import { sortKeys, type BackupSop, type Coverage } from './format';
import { loadLocalSops } from './local-sops';
import { registerPendingPhotos } from './media-files';
import { parsePersonalData } from './personal-data';

type LatestWrites = Coverage['latestWritesMs'];

function mergeLatestWrites(writes: LatestWrites[]): LatestWrites {
  // Of the entries with one key, the last counts.
  const entries = writes.flatMap((write) => Object.entries(write)).sort((left, right) => left[1] - right[1]);
  return sortKeys(Object.fromEntries(entries));
}

/** Devices exchange whole field maps, so one that has seen a device's write has seen all its earlier ones. */
function computeLatestWrites(fields: FieldMap): LatestWrites {
  return mergeLatestWrites(
    Object.values(fields).map((field) => ({ ...field.versionVector, [field.deviceId]: field.timestampMs })),
  );
}

/** Returns what `sop` holds, or held before its purge. */
function getCoverage({ purgeCoverage, events, fields, personalFields }: BackupSop): Coverage {
  return (
    purgeCoverage ?? {
      eventIds: events.map(({ id }) => id),
      latestWritesMs: computeLatestWrites(fields),
      latestPersonalWritesMs: computeLatestWrites(personalFields),
    }
  );
}

/** Returns what `copies`, which are of one SOP, have seen between them. */
export function computeCoverage(copies: BackupSop[]): Coverage {
  const coverages = copies.map(getCoverage);
  return {
    eventIds: [...new Set(coverages.flatMap(({ eventIds }) => eventIds))].sort(),
    latestWritesMs: mergeLatestWrites(coverages.map((coverage) => coverage.latestWritesMs)),
    latestPersonalWritesMs: mergeLatestWrites(coverages.map((coverage) => coverage.latestPersonalWritesMs)),
  };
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
  const sops = await loadLocalSops(client, await getWorkspace(client), [sopId]);
  await storePurgeCoverage(client, sopId, computeCoverage([...sops.values()]));
}

function isUncovered({ deviceId, timestampMs }: Field, latestWritesMs: LatestWrites): boolean {
  return timestampMs > (latestWritesMs[deviceId] ?? -1);
}

/** Returns the uncovered interview texts that never reached the draft, as the fields of further steps. */
function convertUndraftedTexts({ personalFields }: BackupSop, coverage: Coverage): FieldMap {
  const { answers, captures, offers } = parsePersonalData(personalFields);
  const texts = [
    ...ANSWER_KEYS.map((key) => ({
      path: `answers.${key}`,
      text: answers[key]?.isDrafted ? '' : answers[key]?.typedText,
    })),
    ...Object.entries(captures).map(([id, capture]) => ({
      path: `captures.${id}`,
      text: capture?.answerKey && !answers[capture.answerKey]?.isDrafted ? capture.transcript : '',
    })),
    ...Object.entries(offers).map(([id, offer]) => ({ path: `offers.${id}`, text: offer?.text })),
  ];
  const fields: FieldMap = {};
  for (const [index, { path, text }] of texts.entries()) {
    const field = personalFields[path];
    if (text && field && isUncovered(field, coverage.latestPersonalWritesMs))
      fields[`steps.interview-${index}.text`] = { ...field, value: text };
  }
  return fields;
}

/** If `sop` has work that `coverage` lacks, keeps that under Recovered, with the whole draft so that it can be copied. */
export async function recoverUncoveredWork(
  client: Client,
  sop: BackupSop,
  coverage: Coverage,
  reason: RecoveryReason,
): Promise<void> {
  const { sopId } = sop;
  const coveredIds = new Set(coverage.eventIds);
  const events = sop.events.filter(
    ({ id, kind }) => !coveredIds.has(id) && kind !== 'sopDeleted' && kind !== 'sopPurged',
  );
  const textFields = convertUndraftedTexts(sop, coverage);
  const hasUncoveredField = Object.values(sop.fields).some((field) =>
    isUncovered(field, coverage.latestWritesMs),
  );
  if (events.length + Object.keys(textFields).length === 0 && !hasUncoveredField) return;

  const fields = { ...sop.fields, ...textFields };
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

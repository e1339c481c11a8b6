import { createSoloWorkspace, getSopHistory, listRunRows, openClient } from '@sop/client';
import { DOCUMENT_TYPES, STATUS_LABELS } from '@sop/domain';
import { createFakeDependencies } from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import { loadSampleWorkspace } from './load-workspace';

async function loadSamples() {
  const client = await openClient(createFakeDependencies());
  await createSoloWorkspace(client);
  const sopIds = await loadSampleWorkspace(client, async (uri) => ({
    bytes: new TextEncoder().encode(uri),
    width: 3,
    height: 2,
  }));
  return { client, sopIds };
}

describe('loadSampleWorkspace', () => {
  it('creates a revision in every status', async () => {
    const { client, sopIds } = await loadSamples();

    const histories = await Promise.all(Object.values(sopIds).map((sopId) => getSopHistory(client, sopId)));

    const statuses = histories.flatMap(({ revisions }) => revisions.map(({ status }) => status));
    expect(new Set(statuses)).toEqual(new Set(Object.keys(STATUS_LABELS)));
  });

  it('creates an SOP of every document type', async () => {
    const { client } = await loadSamples();

    const rows = await client.database.selectFrom('libraryRows').select('documentType').execute();

    expect(new Set(rows.map((row) => row.documentType))).toEqual(new Set(DOCUMENT_TYPES));
  });

  it('records completed and failed runs', async () => {
    const { client } = await loadSamples();

    const runs = await listRunRows(client, 100);

    expect(new Set(runs.map((run) => run.outcome))).toEqual(new Set(['completed', 'failed']));
  });

  it('dates every event in the past', async () => {
    const { client } = await loadSamples();

    const events = await client.database.selectFrom('events').select('timestampMs').execute();

    expect(Math.max(...events.map((event) => event.timestampMs))).toBeLessThan(client.clock.getTime().timeMs);
  });
});

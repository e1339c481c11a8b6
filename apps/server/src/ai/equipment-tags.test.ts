import { createTeam, startTestServer } from '@sop/dev-server/testing';
import { createChangedFields } from '@sop/domain';
import { afterAll, expect, it } from 'vitest';

import { serializeDraftPart } from '../sync/draft-parts';
import { loadEquipmentTags } from './equipment-tags';

const server = await startTestServer();
afterAll(() => server.close());

/** Stores one SOP for each map from field path to value, the last as the latest, and returns the workspace's id. */
async function createWorkspace(sops, sopValues = {}) {
  const { workspaceId } = await createTeam(await server.signIn());
  for (const [version, fields] of sops.entries()) {
    const sopId = `sop-${version}`;
    await server.database
      .insertInto('sops')
      .values({
        workspaceId,
        id: sopId,
        version,
        latestTimestampMs: 0,
        byteCount: 0,
        editorIds: [],
        ...sopValues,
      })
      .execute();
    const entriesJson = serializeDraftPart(createChangedFields({}, fields, { deviceId: 'a', timeMs: 0 }));
    await server.database
      .insertInto('draftParts')
      .values({ workspaceId, sopId, version, entriesJson })
      .execute();
  }
  return workspaceId;
}

it.each(['title', 'equipment', 'energySources.a.isolationPoint', 'steps.a.text'])(
  'finds a tag in the field %s',
  async (path) => {
    const workspaceId = await createWorkspace([{ [path]: 'Breaker CB-12' }]);

    expect(await loadEquipmentTags(server.database, workspaceId)).toEqual(['CB-12']);
  },
);

it('lists each tag once, from the latest SOP first', async () => {
  const workspaceId = await createWorkspace([{ equipment: 'P-3 and V-7' }, { equipment: 'V-7' }]);

  expect(await loadEquipmentTags(server.database, workspaceId)).toEqual(['V-7', 'P-3']);
});

it("omits another workspace's tags", async () => {
  await createWorkspace([{ equipment: 'P-3' }]);
  const workspaceId = await createWorkspace([{ equipment: 'V-7' }]);

  expect(await loadEquipmentTags(server.database, workspaceId)).toEqual(['V-7']);
});

it('omits the tags of an SOP in Trash', async () => {
  const workspaceId = await createWorkspace([{ equipment: 'P-3' }], { deletedAtMs: Date.now() });

  expect(await loadEquipmentTags(server.database, workspaceId)).toEqual([]);
});

it('returns at most 40 tags', async () => {
  const equipment = Array.from({ length: 60 }, (_, index) => `P-${index + 1}`).join(', ');
  const workspaceId = await createWorkspace([{ equipment }]);

  expect(await loadEquipmentTags(server.database, workspaceId)).toHaveLength(40);
});

it('reads only the latest 50 SOPs', async () => {
  const workspaceId = await createWorkspace([{ equipment: 'P-3' }, ...Array(50).fill({ equipment: 'V-7' })]);

  expect(await loadEquipmentTags(server.database, workspaceId)).toEqual(['V-7']);
});

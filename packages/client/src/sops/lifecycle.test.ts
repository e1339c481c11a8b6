import { MS_PER_DAY } from '@sop/domain';
import { createApprovedSop, createFakeDependencies, createTestClient } from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { countSops, listLibraryRows } from '../library/library-query';
import { storePhoto } from '../media/photos';
import { suggestCode } from './codes';
import { archiveSop, deleteSop, purgeExpiredSops, restoreSop } from './lifecycle';
import { getRevisionView } from './revision-view';

let dependencies;
let client;
let sopId;
beforeEach(async () => {
  dependencies = createFakeDependencies();
  client = await createTestClient(dependencies);
  sopId = await createApprovedSop(client, { title: 'Old press' });
  await storePhoto(client, sopId, { bytes: Uint8Array.of(1), width: 1, height: 1 });
});

async function deleteAndPurgeAfter(durationMs) {
  await deleteSop(client, sopId);
  dependencies.clock.advance(durationMs);
  await purgeExpiredSops(client);
}

it('restores an archived SOP to the archive', async () => {
  await archiveSop(client, sopId);
  await deleteSop(client, sopId);

  await restoreSop(client, sopId);

  expect(await countSops(client)).toEqual({ library: 0, archive: 1, trash: 0 });
});

it('restores an SOP after the clock has gone back', async () => {
  await deleteSop(client, sopId);
  dependencies.clock.advance(-MS_PER_DAY);

  await restoreSop(client, sopId);

  expect(await listLibraryRows(client)).toMatchObject([{ status: 'approved' }]);
});

it('does not present a deleted revision as approved', async () => {
  await deleteSop(client, sopId);

  expect((await getRevisionView(client, sopId)).status).toBe('archived');
});

it('keeps a deleted SOP until 30 days have passed', async () => {
  await deleteAndPurgeAfter(30 * MS_PER_DAY - 1);

  expect((await countSops(client)).trash).toBe(1);
});

describe('30 days after deletion', () => {
  it('leaves only a tombstone with the code and title', async () => {
    await deleteAndPurgeAfter(30 * MS_PER_DAY);

    const rows = await client.database.selectFrom('events').select('eventJson').execute();
    expect(rows.map((row) => JSON.parse(row.eventJson))).toMatchObject([
      { kind: 'sopPurged', code: 'LOTO-001', title: 'Old press' },
    ]);
  });

  it('deletes the photos of that SOP alone', async () => {
    const otherPhoto = await storePhoto(client, await createApprovedSop(client), {
      bytes: Uint8Array.of(2),
      width: 1,
      height: 1,
    });

    await deleteAndPurgeAfter(30 * MS_PER_DAY);

    expect([...dependencies.fileStore.files.keys()]).toEqual([`media/${otherPhoto.mediaId}.jpg`]);
  });

  it('does not suggest the code again', async () => {
    await deleteAndPurgeAfter(30 * MS_PER_DAY);

    expect(await suggestCode(client, 'lockout_tagout')).toBe('LOTO-002');
  });

  it('no longer opens the SOP', async () => {
    await deleteAndPurgeAfter(30 * MS_PER_DAY);

    await expect(getRevisionView(client, sopId)).rejects.toMatchObject({ reason: 'not_found' });
  });
});

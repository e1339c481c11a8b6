import {
  approveReview,
  findCodeDuplicate,
  getWorkspace,
  listLibraryRows,
  listRecoveredItems,
  loadSopState,
  renameWorkspace,
} from '@sop/client';
import { createDraftSop, createFakeMicrosoft, createSubmittedSop } from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { createSoloDevice, syncAll } from './support/devices';

let microsoft;
beforeEach(() => {
  microsoft = createFakeMicrosoft();
});

describe('a second solo device', () => {
  let phone, tablet;
  beforeEach(async () => {
    phone = await createSoloDevice(microsoft);
    tablet = await createSoloDevice(microsoft);
    await createDraftSop(phone.client, { title: 'From the phone' });
  });

  it("adopts the backup's workspace and keeps its own SOPs", async () => {
    const { id } = await getWorkspace(phone.client);
    await createDraftSop(tablet.client);

    await syncAll(phone, tablet);

    expect((await getWorkspace(tablet.client)).id).toBe(id);
    expect(await listLibraryRows(tablet.client, {})).toHaveLength(2);
  });

  it('does not get the initial categories twice', async () => {
    await syncAll(phone, tablet);

    expect((await getWorkspace(tablet.client)).categories).toHaveLength(3);
  });

  it('marks the approval of its earlier submission as a self-approval', async () => {
    const target = await createSubmittedSop(tablet.client);
    await syncAll(phone, tablet);

    await approveReview(tablet.client, target);

    expect((await loadSopState(tablet.client, target.sopId)).approvedRevision.approval.isSelfApproval).toBe(
      true,
    );
  });

  it('flags a code that both devices gave', async () => {
    const sopId = await createDraftSop(tablet.client);

    await syncAll(phone, tablet);

    expect(await findCodeDuplicate(tablet.client, sopId)).toMatchObject({ title: 'From the phone' });
  });

  it('keeps a workspace name that loses under Recovered', async () => {
    await renameWorkspace(tablet.client, 'South Plant');
    phone.dependencies.clock.advance(1000);
    await renameWorkspace(phone.client, 'North Plant');

    await syncAll(phone, tablet);

    expect(await listRecoveredItems(tablet.client)).toMatchObject([
      { editedSettings: { name: 'South Plant' } },
    ]);
  });
});

import {
  acknowledgeApprovedRevision,
  approveNextRevision,
  createApprovedSop,
  createDraftSop,
  createTestClient,
  suspendApprovedRevision,
} from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { listLibraryRows } from '../library/library-query';
import { deleteEvents } from '../sops/event-store';
import { findOwnAcknowledgement, getAcknowledgementView } from './acknowledgements';
import { countEventsByKind } from './trail';

let client, sopId;
beforeEach(async () => {
  client = await createTestClient();
  sopId = await createApprovedSop(client, { scope: 'Seal work' });
});

const listUnsignedIds = async () =>
  (await listLibraryRows(client, { task: 'unsigned' })).map((row) => row.sopId);

it('binds the name, time and meaning to the approved content hash', async () => {
  await acknowledgeApprovedRevision(client, sopId);

  const { view, acknowledgement } = await getAcknowledgementView(client, sopId);
  expect(acknowledgement.event).toMatchObject({
    actor: { name: 'Maintenance Tech' },
    time: client.clock.getTime(),
    meaning: 'read_and_understood',
    contentHash: view.revision.approval.contentHash,
  });
});

it('stores one event when a revision is signed twice', async () => {
  await acknowledgeApprovedRevision(client, sopId);
  await acknowledgeApprovedRevision(client, sopId);

  expect((await countEventsByKind(client, sopId)).revisionAcknowledged).toBe(1);
});

it('compares with the revision last signed, across a skipped one', async () => {
  await acknowledgeApprovedRevision(client, sopId);
  await approveNextRevision(client, sopId, { scope: 'All work' });
  await approveNextRevision(client, sopId, { purpose: 'Prevent a restart.' });

  const { sinceSigned } = await getAcknowledgementView(client, sopId);

  expect(sinceSigned).toMatchObject({
    revisionNumber: 1,
    changes: [{ subject: 'Purpose' }, { subject: 'Scope' }],
  });
});

it('offers no comparison to a member who has never signed', async () => {
  await approveNextRevision(client, sopId, { scope: 'All work' });

  expect((await getAcknowledgementView(client, sopId)).sinceSigned).toBeNull();
});

it('lists an approved SOP as unsigned, and no draft', async () => {
  await createDraftSop(client);

  expect(await listUnsignedIds()).toEqual([sopId]);
});

it('does not list a signed SOP', async () => {
  await acknowledgeApprovedRevision(client, sopId);

  expect(await listUnsignedIds()).toEqual([]);
});

it('does not list a suspended SOP', async () => {
  await suspendApprovedRevision(client, sopId);

  expect(await listUnsignedIds()).toEqual([]);
});

it('lists an SOP again after a new revision', async () => {
  await acknowledgeApprovedRevision(client, sopId);

  await approveNextRevision(client, sopId, { scope: 'All work' });

  expect(await listUnsignedIds()).toEqual([sopId]);
});

it('lists an SOP again when its signature is deleted, as after a rejection', async () => {
  await acknowledgeApprovedRevision(client, sopId);
  const { event } = await findOwnAcknowledgement(client, sopId);

  await deleteEvents(client, [event.id]);

  expect(await listUnsignedIds()).toEqual([sopId]);
});

it('lists a signed SOP when the device changes to another member', async () => {
  await acknowledgeApprovedRevision(client, sopId);

  await client.database.updateTable('workspace').set({ memberId: 'other-member' }).execute();

  expect(await listUnsignedIds()).toEqual([sopId]);
});

import {
  approveReview,
  getRunRecord,
  getSopHistory,
  listRunRows,
  loadSopState,
  startRun,
  stopRun,
  submitForReview,
} from '@sop/client';
import { listCompetingRevisions } from '@sop/domain';
import { approveNextRevision, createApprovedSop, createFakeMicrosoft } from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { createDevicePair } from './support/builders';
import { editDraft, syncAll } from './support/devices';

let microsoft;
beforeEach(() => {
  microsoft = createFakeMicrosoft();
});

describe('two approvals of one revision number', () => {
  async function approveOnBoth() {
    const { phone, tablet, sopId } = await createDevicePair(microsoft, createApprovedSop);
    await approveNextRevision(phone.client, sopId, { title: 'From the phone' });
    await approveNextRevision(tablet.client, sopId, { title: 'From the tablet' });
    await syncAll(phone, tablet);
    return { client: phone.client, sopId };
  }

  it('are both in History', async () => {
    const { client, sopId } = await approveOnBoth();

    const { revisions } = await getSopHistory(client, sopId);

    expect(revisions.map(({ revision }) => `${revision.number} ${revision.state}`)).toEqual([
      '2 approved',
      '2 approved',
      '1 approved',
    ]);
  });

  it('ask for a new revision until one is approved', async () => {
    const { client, sopId } = await approveOnBoth();
    const stateBefore = await loadSopState(client, sopId);

    await approveNextRevision(client, sopId, { title: 'Settled' });

    expect(listCompetingRevisions(stateBefore)).toHaveLength(2);
    expect(listCompetingRevisions(await loadSopState(client, sopId))).toEqual([]);
  });

  it('leave each run with the text that it followed', async () => {
    const { phone, tablet, sopId } = await createDevicePair(microsoft);
    for (const [{ client }, title] of [
      [phone, 'From the phone'],
      [tablet, 'From the tablet'],
    ]) {
      await editDraft(client, sopId, { title });
      await approveReview(client, await submitForReview(client, sopId));
      await startRun(client, sopId);
      await stopRun(client, sopId, title);
    }

    await syncAll(phone, tablet);

    const rows = await listRunRows(phone.client, 9);
    const records = await Promise.all(rows.map(({ runId }) => getRunRecord(phone.client, runId)));
    expect(
      records.map(({ content, event }) => `${content.title}, ${event.run.stopReason}`).toSorted(),
    ).toEqual(['From the phone, From the phone', 'From the tablet, From the tablet']);
  });
});

import {
  approveReview,
  findCodeDuplicate,
  getDraftContent,
  getDraftEditor,
  getBackupProgressStore,
  getMediaPath,
  getRunRecord,
  getSopHistory,
  getWorkspace,
  listConflicts,
  listLibraryRows,
  listRecoveredItems,
  listRunRows,
  listTranscriptOffers,
  loadSopState,
  renameWorkspace,
  retainDraftEditor,
  saveRecoveredContent,
  saveTypedAnswer,
  startRun,
  stopRun,
  submitForReview,
} from '@sop/client';
import { listCompetingRevisions, MS_PER_DAY } from '@sop/domain';
import {
  approveNextRevision,
  createApprovedSop,
  createDraftSop,
  createFakeMicrosoft,
  createSubmittedSop,
} from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { createDevicePair, purgeSop } from './support/builders';
import { createSoloDevice, createSopWithPhoto, editDraft, syncAll } from './support/devices';

let microsoft;
beforeEach(() => {
  microsoft = createFakeMicrosoft();
});

async function listLosingValues(client, sopId) {
  const { openRevision } = await loadSopState(client, sopId);
  return (await listConflicts(client, sopId, openRevision.id)).map(({ event }) => event.losingValue);
}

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

describe('concurrent edits', () => {
  let phone, tablet, sopId;
  beforeEach(async () => {
    ({ phone, tablet, sopId } = await createDevicePair(microsoft));
  });

  it('of different fields are both kept', async () => {
    await editDraft(phone.client, sopId, { title: 'Drain the boiler' });
    await editDraft(tablet.client, sopId, { scope: 'Boiler house' });

    await syncAll(phone, tablet);

    expect(await getDraftContent(phone.client, sopId)).toMatchObject({
      title: 'Drain the boiler',
      scope: 'Boiler house',
    });
  });

  it('of one field log the losing value once', async () => {
    await editDraft(phone.client, sopId, { title: 'Earlier' });
    tablet.dependencies.clock.advance(1000);
    await editDraft(tablet.client, sopId, { title: 'Later' });

    await syncAll(phone, tablet);

    expect(await listLosingValues(phone.client, sopId)).toEqual(['Earlier']);
  });

  it('of a typed answer offer the losing text', async () => {
    await saveTypedAnswer(phone.client, sopId, 'steps', 'Earlier');
    tablet.dependencies.clock.advance(1000);
    await saveTypedAnswer(tablet.client, sopId, 'steps', 'Later');

    await syncAll(phone, tablet);

    expect(await listTranscriptOffers(phone.client, sopId)).toMatchObject([{ text: 'Earlier' }]);
  });

  it('are not mistaken for an edit made afterwards with a clock that is behind', async () => {
    await editDraft(phone.client, sopId, { title: 'Earlier' });
    await syncAll(phone, tablet);
    tablet.dependencies.clock.advance(-400 * MS_PER_DAY);
    await editDraft(tablet.client, sopId, { title: 'Later' });

    await syncAll(tablet, phone);

    expect((await getDraftContent(phone.client, sopId)).title).toBe('Later');
    expect(await listLosingValues(phone.client, sopId)).toEqual([]);
  });
});

describe('an open editor', () => {
  let phone, tablet, sopId, editor;
  beforeEach(async () => {
    ({ phone, tablet, sopId } = await createDevicePair(microsoft));
    editor = await getDraftEditor(tablet.client, sopId);
    retainDraftEditor(editor);
  });

  function typeDuringMerge(values) {
    const unsubscribe = getBackupProgressStore(tablet.client).subscribe((progress) => {
      if (progress?.phase !== 'merging') return;
      editor.edit((content) => ({ ...content, ...values }));
      unsubscribe();
    });
    return tablet.sync();
  }

  it('shows the merged text beside what was typed during the merge', async () => {
    await editDraft(phone.client, sopId, { title: 'Merged' });
    await phone.sync();

    await typeDuringMerge({ scope: 'Typed' });

    expect(editor.getContent()).toMatchObject({ title: 'Merged', scope: 'Typed' });
  });

  it('logs the merged value that it replaces unseen', async () => {
    await editDraft(phone.client, sopId, { title: 'Merged' });
    await phone.sync();

    await typeDuringMerge({ title: 'Typed' });

    expect(await listLosingValues(tablet.client, sopId)).toEqual(['Merged']);
  });

  it('keeps under Recovered what was typed while its SOP was purged', async () => {
    await purgeSop(phone, sopId);
    await phone.sync();

    await typeDuringMerge({ scope: 'Typed' });

    expect(await listRecoveredItems(tablet.client)).toMatchObject([{ editedContent: { scope: 'Typed' } }]);
  });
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

describe('a purge', () => {
  let phone, tablet, sopId, photo;
  beforeEach(async () => {
    ({ phone, tablet, sopId } = await createDevicePair(microsoft, async (client) => {
      const sop = await createSopWithPhoto(client);
      photo = sop.photo;
      return sop.sopId;
    }));
    await purgeSop(phone, sopId);
  });

  it('erases the SOP and its photos from another device, and recovers nothing that it covered', async () => {
    await syncAll(phone, tablet);

    expect((await loadSopState(tablet.client, sopId)).isPurged).toBe(true);
    expect(await listRecoveredItems(tablet.client)).toEqual([]);
    await expect(tablet.client.fileStore.readFile(getMediaPath(photo.mediaId))).rejects.toThrow();
  });

  it('leaves an edit that it did not cover under Recovered, as a draft that can be copied with its photo', async () => {
    await editDraft(tablet.client, sopId, { title: 'Still needed' });
    await syncAll(phone, tablet);
    const { client } = tablet;
    const [item] = await listRecoveredItems(client);

    const copyId = await saveRecoveredContent(client, client, item, item.editedContent);

    expect(await getDraftContent(client, copyId)).toMatchObject({
      title: 'Still needed',
      steps: [{ photo: { sha256: photo.sha256 } }],
    });
  });

  it('recovers an uncovered edit that only the backup held', async () => {
    await editDraft(tablet.client, sopId, { title: 'Still needed' });
    await tablet.sync();

    await phone.sync();

    expect(await listRecoveredItems(phone.client)).toMatchObject([
      { title: 'Still needed', reason: 'sop_purged' },
    ]);
  });

  it('recovers an interview answer that never reached the draft', async () => {
    await saveTypedAnswer(tablet.client, sopId, 'steps', 'Close the valve.');

    await syncAll(phone, tablet);

    const [{ editedContent }] = await listRecoveredItems(tablet.client);
    expect(editedContent.steps.at(-1).text).toBe('Close the valve.');
  });
});

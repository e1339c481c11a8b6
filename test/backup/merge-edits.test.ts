import {
  getDraftContent,
  getDraftEditor,
  getBackupProgressStore,
  listConflicts,
  listRecoveredItems,
  listTranscriptOffers,
  loadSopState,
  retainDraftEditor,
  saveTypedAnswer,
} from '@sop/client';
import { MS_PER_DAY } from '@sop/domain';
import { createFakeMicrosoft } from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { createDevicePair, purgeSop } from './support/builders';
import { editDraft, syncAll } from './support/devices';

let microsoft;
beforeEach(() => {
  microsoft = createFakeMicrosoft();
});

async function listLosingValues(client, sopId) {
  const { openRevision } = await loadSopState(client, sopId);
  return (await listConflicts(client, sopId, openRevision.id)).map(({ event }) => event.losingValue);
}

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

import {
  getDraftContent,
  getMediaPath,
  listRecoveredItems,
  loadSopState,
  saveRecoveredContent,
  saveTypedAnswer,
} from '@sop/client';
import { createFakeMicrosoft } from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { createDevicePair, purgeSop } from './support/builders';
import { createSopWithPhoto, editDraft, syncAll } from './support/devices';

let microsoft;
beforeEach(() => {
  microsoft = createFakeMicrosoft();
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

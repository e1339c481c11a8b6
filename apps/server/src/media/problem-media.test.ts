import { existsSync } from 'node:fs';

import { buildJpeg, createTeam, startTestServer, TEST_SOP_ID, uploadMedia } from '@sop/dev-server/testing';
import { MS_PER_DAY } from '@sop/domain';
import { afterAll, expect, it } from 'vitest';

import { deleteUnclaimedProblemMedia } from './media-cleanup';
import { getMediaFilePath } from './media-files';

const server = await startTestServer();
afterAll(() => server.close());

it.each([
  { mediaId: 'problem-1', ageDays: 31, isClaimed: false, isKept: false },
  { mediaId: 'problem-1', ageDays: 29, isClaimed: false, isKept: true },
  { mediaId: 'problem-1', ageDays: 31, isClaimed: true, isKept: true },
  { mediaId: 'draft-1', ageDays: 31, isClaimed: false, isKept: true },
])(
  'leaves $mediaId after $ageDays days, with isClaimed $isClaimed: $isKept',
  async ({ mediaId, ageDays, isClaimed, isKept }) => {
    const owner = await createTeam(await server.signIn());
    const key = { workspaceId: owner.workspaceId, sopId: TEST_SOP_ID, mediaId };
    await uploadMedia(server, owner, mediaId, await buildJpeg());
    if (isClaimed) await server.database.insertInto('photoClaims').values(key).execute();
    server.clock.advanceTime(ageDays * MS_PER_DAY);

    await deleteUnclaimedProblemMedia(server.context);

    expect(existsSync(getMediaFilePath(server.context.config.mediaDirectory, key))).toBe(isKept);
  },
);

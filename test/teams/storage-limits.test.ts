import { buildJpeg, startTestServer } from '@sop/dev-server/testing';
import { getMediaUrlPath, MS_PER_DAY, TRASH_RETENTION_DAYS } from '@sop/domain';
import { purgeExpiredSops } from '@sop/server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import {
  buildFields,
  createApiTeam,
  pushEvent,
  pushFields,
  storeApprovedSop,
  storeEvent,
} from './support/api-team';

const jpeg = await buildJpeg();
const TEAM_PHOTO_COUNT = 4;
const server = await startTestServer({
  environment: { TEAM_MEDIA_LIMIT_GB: String(((TEAM_PHOTO_COUNT + 0.5) * jpeg.length) / 1e9) },
});
afterAll(() => server.close());

let team, sop;
beforeEach(async () => {
  team = await createApiTeam(server);
  sop = await storeApprovedSop(team);
});

describe("a team's photos", () => {
  /** Returns "stored" or the reason of the refusal, for each of `mediaIds`. */
  async function uploadPhotos({ workspaceId, headers }, mediaIds, sopId = sop.sopId) {
    const answers = [];
    for (const mediaId of mediaIds) {
      const response = await server.app.inject({
        method: 'PUT',
        url: getMediaUrlPath({ workspaceId, sopId, mediaId }),
        headers: { ...headers, 'content-type': 'image/jpeg' },
        body: jpeg,
      });
      answers.push(response.json().reason ?? 'stored');
    }
    return answers;
  }

  it('stop at the limit, where a repeat does not count', async () => {
    await uploadPhotos(team.author, ['a', 'a', 'b', 'c']);

    expect(await uploadPhotos(team.author, ['d', 'e', 'd'])).toEqual(['stored', 'storage_full', 'stored']);
  });

  it("leave half of the limit to authors, whatever a reader's problems take", async () => {
    const readerAnswers = await uploadPhotos(team.reader, ['problem-a', 'problem-b', 'problem-c']);

    expect(readerAnswers).toEqual(['stored', 'stored', 'storage_full']);
    expect(await uploadPhotos(team.author, ['a', 'b'])).toEqual(['stored', 'stored']);
  });

  it('no longer count once their SOP is purged', async () => {
    await uploadPhotos(team.author, ['a', 'b', 'problem-a', 'problem-b']);
    await storeEvent(team.owner, sop.sopId, { kind: 'sopDeleted' });
    server.clock.advanceTime(TRASH_RETENTION_DAYS * MS_PER_DAY);

    await purgeExpiredSops(server.context);

    await team.author.refreshAccessToken();
    expect(await uploadPhotos(team.author, ['problem-c'], 'other-sop')).toEqual(['stored']);
  });
});

describe("an SOP's history", () => {
  const setHistoryLength = (byteCount) =>
    server.database.updateTable('sops').set({ byteCount }).where('id', '=', sop.sopId).execute();
  const startRevision = () =>
    pushEvent(team.author, sop.sopId, { kind: 'revisionStarted', previousRevisionId: sop.revisionId });

  it("takes no reader's record from 40 million characters, but a new revision", async () => {
    await setHistoryLength(40_000_000);
    const { revisionId, contentHash } = sop;

    const answer = await pushEvent(team.reader, sop.sopId, {
      kind: 'revisionAcknowledged',
      meaning: 'read_and_understood',
      revisionId,
      contentHash,
    });

    expect(answer).toBe('history_full');
    expect(await startRevision()).toBe('accepted');
  });

  it('takes no revision or edit from 50 million characters', async () => {
    await setHistoryLength(50_000_000);

    expect(await startRevision()).toBe('history_full');
    expect(await pushFields(team.author, sop.sopId, buildFields({ title: 'Pump' }))).toBe('history_full');
  });

  it('takes a suspension at any length', async () => {
    await setHistoryLength(100_000_000);
    const suspension = { kind: 'revisionSuspended', revisionId: sop.revisionId, reason: 'Wrong breaker.' };

    expect(await pushEvent(team.approver, sop.sopId, suspension)).toBe('accepted');
  });
});

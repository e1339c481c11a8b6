import { startTestServer, uploadMedia } from '@sop/dev-server/testing';
import { MS_PER_DAY, TEAM_ENDPOINTS } from '@sop/domain';
import { buildEvent } from '@sop/fakes';
import { afterAll, expect, it } from 'vitest';

import {
  buildApprovedRevision,
  buildContentWithPhoto,
  readDocxXml,
  shareRevision,
} from '../../../../test/support/share-links';

const { revokeShareLink } = TEAM_ENDPOINTS;

const server = await startTestServer();
afterAll(() => server.close());

const { jpeg, photo, contentWithPhoto } = await buildContentWithPhoto();

const openUrl = (url) => server.app.inject(url);

it.each([
  [
    'A later revision replaces this one',
    (id) => buildApprovedRevision(buildEvent({ kind: 'revisionStarted', previousRevisionId: id })),
  ],
  [
    'suspended. Reason: Wrong breaker',
    (id) => [buildEvent({ kind: 'revisionSuspended', revisionId: id, reason: 'Wrong breaker' })],
  ],
  ['no longer in use', () => [buildEvent({ kind: 'sopArchived' })]],
])('says "%s" on the page and in the DOCX', async (expectedText, buildEvents) => {
  const { link, appendEvents } = await shareRevision(server);

  await appendEvents(...buildEvents(link.revisionId));

  expect((await openUrl(link.path)).body).toContain(expectedText);
  expect(readDocxXml(await openUrl(`${link.path}/document.docx`))).toContain(expectedText);
});

it.each([
  ['has expired', () => server.clock.advanceTime(7 * MS_PER_DAY)],
  [
    'was turned off',
    ({ owner, link }) => owner.call(revokeShareLink, { params: { ...owner, shareLinkId: link.id } }),
  ],
  ['was deleted', ({ appendEvents }) => appendEvents(buildEvent({ kind: 'sopDeleted' }))],
  ['was deleted', ({ appendEvents }) => appendEvents(buildEvent({ kind: 'sopPurged', code: '', title: '' }))],
])('says "%s" in place of the page, the photos and the DOCX', async (expectedText, closeLink) => {
  const shared = await shareRevision(server, contentWithPhoto);
  await uploadMedia(server, shared.owner, photo.mediaId, jpeg);

  await closeLink(shared);

  for (const suffix of ['', `/photos/${photo.mediaId}.jpg`, '/document.docx']) {
    expect(await openUrl(shared.link.path + suffix)).toMatchObject({
      statusCode: 410,
      body: expect.stringContaining(expectedText),
    });
  }
});

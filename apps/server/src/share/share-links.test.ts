import { createHash } from 'node:crypto';

import {
  addMember,
  buildJpeg,
  createTeam,
  insertSopEvents,
  startTestServer,
  TEST_SOP_ID,
  uploadMedia,
} from '@sop/dev-server/testing';
import { MS_PER_DAY, TEAM_ENDPOINTS } from '@sop/domain';
import {
  buildApprovalEvent,
  buildEvent,
  buildPhoto,
  buildSopContent,
  buildStep,
  buildSubmissionEvent,
} from '@sop/fakes';
import { buildFullContent } from '@sop/fakes/export-cases';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, describe, expect, it } from 'vitest';

import { decodeDocxQrCode } from '../../../../test/support/docx-qr-code';
import { RATE_LIMITS, consumeRateLimits } from '../auth/rate-limits';

const { createShareLink, listShareLinks, revokeShareLink, removeMember } = TEAM_ENDPOINTS;

const server = await startTestServer();
afterAll(() => server.close());

const jpeg = await buildJpeg();
const photo = buildPhoto({ sha256: createHash('sha256').update(jpeg).digest('hex') });
const contentWithPhoto = buildSopContent({ steps: [buildStep({ photo })] });

function buildApprovedRevision(start, content = buildSopContent()) {
  const submission = buildSubmissionEvent(start.id, content);
  return [start, submission, buildApprovalEvent(submission)];
}

function createLink(member, revisionId) {
  const params = { workspaceId: member.workspaceId, sopId: TEST_SOP_ID };
  return member.call(createShareLink, { params, body: { revisionId, lifetimeDays: 7 } });
}

async function listLinks({ call, workspaceId }) {
  return (await call(listShareLinks, { params: { workspaceId, sopId: TEST_SOP_ID } })).shareLinks;
}

async function shareRevision(content = buildSopContent(), teamOptions = {}) {
  const owner = await createTeam(await server.signIn(), teamOptions);
  const start = buildEvent({ kind: 'sopCreated' });
  const appendEvents = (...events) => insertSopEvents(server, owner.workspaceId, events);
  await appendEvents(...buildApprovedRevision(start, content));
  return { owner, appendEvents, link: await createLink(owner, start.id) };
}

function openUrl(url, headers = {}) {
  return server.app.inject({ url, headers });
}

function readDocxXml({ rawPayload }) {
  return strFromU8(unzipSync(rawPayload)['word/document.xml']);
}

describe('links', () => {
  it('lists a created link', async () => {
    const { owner, link } = await shareRevision();

    expect(await listLinks(owner)).toEqual([{ ...link, revisionNumber: 1, creatorName: 'Team Member' }]);
  });

  it('refuses a revision that is not approved', async () => {
    const { owner, link, appendEvents } = await shareRevision();
    const start = buildEvent({ kind: 'revisionStarted', previousRevisionId: link.revisionId });

    await appendEvents(start, buildSubmissionEvent(start.id));

    await expect(createLink(owner, start.id)).rejects.toMatchObject({ reason: 'revision_not_approved' });
  });

  it("refuses another team's SOP", async () => {
    const { link } = await shareRevision();
    const otherOwner = await createTeam(await server.signIn());

    await expect(createLink(otherOwner, link.revisionId)).rejects.toMatchObject({ reason: 'not_found' });
  });

  it("does not revoke another team's link", async () => {
    const { link } = await shareRevision();
    const { call, workspaceId } = await createTeam(await server.signIn());

    await call(revokeShareLink, { params: { workspaceId, shareLinkId: link.id } });

    expect((await openUrl(link.path)).statusCode).toBe(200);
  });

  it("revokes a removed member's links only", async () => {
    const { owner, link } = await shareRevision();
    const approver = await addMember(owner, await server.signIn(), ['approver']);
    await createLink(approver, link.revisionId);

    await owner.call(removeMember, { params: approver });

    expect(await listLinks(owner)).toEqual([link]);
  });
});

describe('page', () => {
  it('shows the approved content, not a later submission', async () => {
    const { link, appendEvents } = await shareRevision(buildSopContent({ title: 'Approved title' }));
    const start = buildEvent({ kind: 'revisionStarted', previousRevisionId: link.revisionId });
    await appendEvents(start, buildSubmissionEvent(start.id, buildSopContent({ title: 'Submitted title' })));

    const { body } = await openUrl(link.path);

    expect(body).toContain('<h1>Approved title</h1>');
    expect(body).toContain('Approved · Rev 1');
    expect(body).not.toContain('Submitted title');
  });

  it('keeps user text as text in every field', async () => {
    const markup = '"></title><marquee>';
    const { link } = await shareRevision(buildSopContent(buildFullContent(() => markup)), { name: markup });

    const { body } = await openUrl(link.path);

    expect(body).toContain('&lt;marquee&gt;');
    expect(body).not.toContain('<marquee>');
  });

  it('draws the markup of a photo, with its label as text', async () => {
    const annotations = [{ id: 'label', shape: 'label', start: { x: 0.5, y: 0.5 }, text: '<b>OFF' }];
    const { link } = await shareRevision(
      buildSopContent({ steps: [buildStep({ photo: { ...photo, annotations } })] }),
    );

    const { body } = await openUrl(link.path);

    expect(body).toMatch(/<svg class="markup".*>&lt;b&gt;OFF<\/text>/);
  });

  it('shows the next review date', async () => {
    const { link } = await shareRevision();

    expect((await openUrl(link.path)).body).toMatch(/data-heading="Next review">\w+ \d+, \d{4}</);
  });

  it('forbids caching, indexing, referrers and foreign content', async () => {
    const { link } = await shareRevision();

    expect((await openUrl(link.path)).headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  });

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
    const { link, appendEvents } = await shareRevision();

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
    [
      'was deleted',
      ({ appendEvents }) => appendEvents(buildEvent({ kind: 'sopPurged', code: '', title: '' })),
    ],
  ])('says "%s" in place of the page, the photos and the DOCX', async (expectedText, closeLink) => {
    const shared = await shareRevision(contentWithPhoto);
    await uploadMedia(server, shared.owner, photo.mediaId, jpeg);

    await closeLink(shared);

    for (const suffix of ['', `/photos/${photo.mediaId}.jpg`, '/document.docx']) {
      expect(await openUrl(shared.link.path + suffix)).toMatchObject({
        statusCode: 410,
        body: expect.stringContaining(expectedText),
      });
    }
  });

  it.each(['0123456789abcdef', '', '%00', '0123/other'])(
    'explains the unknown link /share/%s',
    async (token) => {
      expect(await openUrl(`/share/${token}`)).toMatchObject({
        statusCode: 404,
        body: expect.stringContaining('This link does not work'),
      });
    },
  );

  it('keeps the token out of the log', async () => {
    const { link } = await shareRevision();

    await Promise.all(['', '/document.docx', '/other', '/%zz'].map((suffix) => openUrl(link.path + suffix)));
    await server.app.inject({ method: 'POST', url: link.path });

    expect(server.logLines.join('')).toContain('/share/:token');
    expect(server.logLines.join('')).not.toContain(link.path.replace('/share/', ''));
  });
});

describe('photos and DOCX', () => {
  it('serves the photo that the page refers to', async () => {
    const { owner, link } = await shareRevision(contentWithPhoto);
    await uploadMedia(server, owner, photo.mediaId, jpeg);
    const [, source] = /<img [^>]*src="([^"]+)"/.exec((await openUrl(link.path)).body);

    const response = await fetch(new URL(source, server.url + link.path));

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  it('does not serve a photo of the SOP that the revision does not show', async () => {
    const { owner, link } = await shareRevision();

    await uploadMedia(server, owner, 'draft-photo', jpeg);

    expect((await openUrl(`${link.path}/photos/draft-photo.jpg`)).statusCode).toBe(404);
  });

  it('does not serve a photo whose hash differs from the approved one', async () => {
    const { owner, link } = await shareRevision(contentWithPhoto);

    await uploadMedia(server, owner, photo.mediaId, await buildJpeg());

    expect((await openUrl(`${link.path}/photos/${photo.mediaId}.jpg`)).statusCode).toBe(404);
  });

  it('puts the steps and the photos in the DOCX', async () => {
    const { owner, link } = await shareRevision(contentWithPhoto);
    await uploadMedia(server, owner, photo.mediaId, jpeg);

    const response = await openUrl(`${link.path}/document.docx`);

    expect(readDocxXml(response)).toContain(contentWithPhoto.steps[0].text);
    expect(Object.keys(unzipSync(response.rawPayload))).toContainEqual(expect.stringMatching(/\.jpg$/));
  });

  it("puts the revision's QR code in the DOCX", async () => {
    const { link } = await shareRevision();

    const { rawPayload } = await openUrl(`${link.path}/document.docx`);

    expect(await decodeDocxQrCode(rawPayload)).toMatch(
      new RegExp(`^sopbuilder://scan/${TEST_SOP_ID}\\?rev=1&hash=\\w{8}$`),
    );
  });

  it('names the DOCX after the revision', async () => {
    const { link } = await shareRevision(buildSopContent({ code: 'P-1', title: 'Łódź (east)' }));

    expect((await openUrl(`${link.path}/document.docx`)).headers['content-disposition']).toBe(
      "attachment; filename*=UTF-8''P-1%20%C5%81%C3%B3d%C5%BA%20%28east%29%20-%20Rev%201.docx",
    );
  });

  it.each([
    ['en-US,en', 12240],
    ['de-DE,en-US', 11900],
  ])('gives the language %s a page width of %i twips', async (language, expectedWidth) => {
    const { link } = await shareRevision();

    const response = await openUrl(`${link.path}/document.docx`, { 'accept-language': language });

    expect(readDocxXml(response)).toContain(`<w:pgSz w:w="${expectedWidth}"`);
  });

  it('makes no DOCX when a photo is missing', async () => {
    const { link } = await shareRevision(contentWithPhoto);

    expect((await openUrl(`${link.path}/document.docx`)).body).toContain('A photo is missing');
  });

  it('limits the DOCX downloads of a link', async () => {
    const { link } = await shareRevision();
    const counter = { name: 'docxDownloadsPerLink', subject: link.path.replace('/share/', '') };

    await consumeRateLimits(server.context, Array(RATE_LIMITS.docxDownloadsPerLink).fill(counter));

    expect((await openUrl(`${link.path}/document.docx`)).statusCode).toBe(429);
  });
});

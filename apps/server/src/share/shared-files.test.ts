import { buildJpeg, startTestServer, TEST_SOP_ID, uploadMedia } from '@sop/dev-server/testing';
import { buildSopContent } from '@sop/fakes';
import { unzipSync } from 'fflate';
import { afterAll, expect, it } from 'vitest';

import { decodeDocxQrCode } from '../../../../test/support/docx-qr-code';
import { buildContentWithPhoto, readDocxXml, shareRevision } from '../../../../test/support/share-links';
import { consumeRateLimits, RATE_LIMITS } from '../auth/rate-limits';

const server = await startTestServer();
afterAll(() => server.close());

const { jpeg, photo, contentWithPhoto } = await buildContentWithPhoto();

const openUrl = (url, headers = {}) => server.app.inject({ url, headers });

it('serves the photo that the page refers to', async () => {
  const { owner, link } = await shareRevision(server, contentWithPhoto);
  await uploadMedia(server, owner, photo.mediaId, jpeg);
  const [, source] = /<img [^>]*src="([^"]+)"/.exec((await openUrl(link.path)).body);

  const response = await fetch(new URL(source, server.url + link.path));

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

it('does not serve a photo of the SOP that the revision does not show', async () => {
  const { owner, link } = await shareRevision(server);

  await uploadMedia(server, owner, 'draft-photo', jpeg);

  expect((await openUrl(`${link.path}/photos/draft-photo.jpg`)).statusCode).toBe(404);
});

it('does not serve a photo whose hash differs from the approved one', async () => {
  const { owner, link } = await shareRevision(server, contentWithPhoto);

  await uploadMedia(server, owner, photo.mediaId, await buildJpeg());

  expect((await openUrl(`${link.path}/photos/${photo.mediaId}.jpg`)).statusCode).toBe(404);
});

it('puts the steps and the photos in the DOCX', async () => {
  const { owner, link } = await shareRevision(server, contentWithPhoto);
  await uploadMedia(server, owner, photo.mediaId, jpeg);

  const response = await openUrl(`${link.path}/document.docx`);

  expect(readDocxXml(response)).toContain(contentWithPhoto.steps[0].text);
  expect(Object.keys(unzipSync(response.rawPayload))).toContainEqual(expect.stringMatching(/\.jpg$/));
});

it("puts the revision's QR code in the DOCX", async () => {
  const { link } = await shareRevision(server);

  const { rawPayload } = await openUrl(`${link.path}/document.docx`);

  expect(await decodeDocxQrCode(rawPayload)).toMatch(
    new RegExp(`^sopbuilder://scan/${TEST_SOP_ID}\\?rev=1&hash=\\w{8}$`),
  );
});

it('names the DOCX after the revision', async () => {
  const { link } = await shareRevision(server, buildSopContent({ code: 'P-1', title: 'Łódź (east)' }));

  expect((await openUrl(`${link.path}/document.docx`)).headers['content-disposition']).toBe(
    "attachment; filename*=UTF-8''P-1%20%C5%81%C3%B3d%C5%BA%20%28east%29%20-%20Rev%201.docx",
  );
});

it.each([
  ['en-US,en', 12240],
  ['de-DE,en-US', 11900],
])('gives the language %s a page width of %i twips', async (language, expectedWidth) => {
  const { link } = await shareRevision(server);

  const response = await openUrl(`${link.path}/document.docx`, { 'accept-language': language });

  expect(readDocxXml(response)).toContain(`<w:pgSz w:w="${expectedWidth}"`);
});

it('makes no DOCX when a photo is missing', async () => {
  const { link } = await shareRevision(server, contentWithPhoto);

  expect((await openUrl(`${link.path}/document.docx`)).body).toContain('A photo is missing');
});

it('limits the DOCX downloads of a link', async () => {
  const { link } = await shareRevision(server);
  const counter = { name: 'docxDownloadsPerLink', subject: link.path.replace('/share/', '') };

  await consumeRateLimits(server.context, Array(RATE_LIMITS.docxDownloadsPerLink).fill(counter));

  expect((await openUrl(`${link.path}/document.docx`)).statusCode).toBe(429);
});

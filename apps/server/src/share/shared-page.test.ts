import { startTestServer } from '@sop/dev-server/testing';
import { buildEvent, buildPhoto, buildSopContent, buildStep, buildSubmissionEvent } from '@sop/fakes';
import { buildFullContent } from '@sop/fakes/export-cases';
import { afterAll, expect, it } from 'vitest';

import { shareRevision } from '../../../../test/support/share-links';

const server = await startTestServer();
afterAll(() => server.close());

const openUrl = (url) => server.app.inject(url);

it('shows the approved content, not a later submission', async () => {
  const { link, appendEvents } = await shareRevision(server, buildSopContent({ title: 'Approved title' }));
  const start = buildEvent({ kind: 'revisionStarted', previousRevisionId: link.revisionId });
  await appendEvents(start, buildSubmissionEvent(start.id, buildSopContent({ title: 'Submitted title' })));

  const { body } = await openUrl(link.path);

  expect(body).toContain('<h1>Approved title</h1>');
  expect(body).toContain('Approved · Rev 1');
  expect(body).not.toContain('Submitted title');
});

it('keeps user text as text in every field', async () => {
  const markup = '"></title><marquee>';
  const { link } = await shareRevision(server, buildSopContent(buildFullContent(() => markup)), {
    name: markup,
  });

  const { body } = await openUrl(link.path);

  expect(body).toContain('&lt;marquee&gt;');
  expect(body).not.toContain('<marquee>');
});

it('draws the markup of a photo, with its label as text', async () => {
  const annotations = [{ id: 'label', shape: 'label', start: { x: 0.5, y: 0.5 }, text: '<b>OFF' }];
  const { link } = await shareRevision(
    server,
    buildSopContent({ steps: [buildStep({ photo: buildPhoto({ annotations }) })] }),
  );

  const { body } = await openUrl(link.path);

  expect(body).toMatch(/<svg class="markup".*>&lt;b&gt;OFF<\/text>/);
});

it('shows the next review date', async () => {
  const { link } = await shareRevision(server);

  expect((await openUrl(link.path)).body).toMatch(/data-heading="Next review">\w+ \d+, \d{4}</);
});

it('forbids caching, indexing, referrers and foreign content', async () => {
  const { link } = await shareRevision(server);

  expect((await openUrl(link.path)).headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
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
  const { link } = await shareRevision(server);

  await Promise.all(['', '/document.docx', '/other', '/%zz'].map((suffix) => openUrl(link.path + suffix)));
  await server.app.inject({ method: 'POST', url: link.path });

  expect(server.logLines.join('')).toContain('/share/:token');
  expect(server.logLines.join('')).not.toContain(link.path.replace('/share/', ''));
});

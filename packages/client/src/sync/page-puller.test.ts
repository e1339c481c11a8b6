import { expect, it, vi } from 'vitest';

import { createPagePuller } from './page-puller';

/** The server has the pages "1" and "2". */
function createPuller() {
  const call = vi.fn(async (_endpoint, { querystring: { since } }) =>
    since === '1' ? { cursor: '2', hasMore: false } : { cursor: '1', hasMore: true },
  );
  const puller = createPagePuller({ call }, new AbortController().signal);
  return {
    call,
    pullPage: (since) => puller({ workspaceId: 'plant', since }),
    listRequestedCursors: () => call.mock.calls.map(([, { querystring }]) => querystring.since),
  };
}

it('requests the next page before the caller asks for it', async () => {
  const { pullPage, listRequestedCursors } = createPuller();

  await pullPage(undefined);

  expect(listRequestedCursors()).toEqual([undefined, '1']);
});

it('requests each page once', async () => {
  const { pullPage, listRequestedCursors } = createPuller();

  await pullPage((await pullPage(undefined)).cursor);

  expect(listRequestedCursors()).toEqual([undefined, '1']);
});

it('does not answer another cursor with the prefetched page', async () => {
  const { pullPage } = createPuller();
  await pullPage(undefined);

  expect(await pullPage('other')).toMatchObject({ cursor: '1' });
});

it('reports a failed prefetch when its page is asked for', async () => {
  const { call, pullPage } = createPuller();
  call.mockResolvedValueOnce({ cursor: '1', hasMore: true }).mockRejectedValueOnce(new Error('offline'));
  await pullPage(undefined);

  await expect(pullPage('1')).rejects.toThrow('offline');
});

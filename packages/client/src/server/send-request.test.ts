import { expect, it } from 'vitest';

import { sendRequest } from './send-request';

it('rejects after an abort even when the read of the body never ends', async () => {
  const controller = new AbortController();
  const readBody = () => new Promise(() => controller.abort());

  const result = sendRequest(async () => ({ status: 200 }), {
    url: 'http://127.0.0.1/sync/pull',
    method: 'GET',
    headers: {},
    timeoutMs: 60_000,
    signal: controller.signal,
    readBody,
  });

  await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
});

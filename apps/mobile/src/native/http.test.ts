import { fetch } from 'expo/fetch';
import { sendRequest } from './http';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const HTTPS_URL = 'https://sop.example.com/health';
const HTTP_URL = 'http://192.168.1.20:8080/health';

function buildRequest(overrides) {
  return { method: 'GET', headers: {}, signal: new AbortController().signal, ...overrides };
}

function stubResponse({ status = 200, headers = {}, byteCount = 0, text = '' } = {}) {
  fetch.mockResolvedValue({
    status,
    headers: new Headers(headers),
    text: async () => text,
    arrayBuffer: async () => new ArrayBuffer(byteCount),
  });
}

beforeEach(() => stubResponse());
afterEach(() => jest.restoreAllMocks());

it('passes on the method, headers, bytes and signal', async () => {
  const request = buildRequest({
    method: 'PUT',
    headers: { authorization: 'Bearer a' },
    body: Uint8Array.of(1),
  });

  await sendRequest(HTTPS_URL, request);

  expect(fetch.mock.lastCall).toMatchObject([HTTPS_URL, request]);
});

it('uses neither cookies nor the HTTP cache', async () => {
  await sendRequest(HTTPS_URL, buildRequest());

  expect(fetch.mock.lastCall[1]).toMatchObject({
    credentials: 'omit',
    headers: { 'cache-control': 'no-cache, no-store' },
  });
});

it('resolves with the status and text of an error response', async () => {
  stubResponse({ status: 403, text: 'forbidden' });

  const response = await sendRequest(HTTPS_URL, buildRequest());

  expect([response.status, await response.text()]).toEqual([403, 'forbidden']);
});

it('rejects a body that is shorter than its content-length', async () => {
  stubResponse({ headers: { 'content-length': '10' }, byteCount: 4 });

  const response = await sendRequest(HTTPS_URL, buildRequest());

  await expect(response.arrayBuffer()).rejects.toThrow('4 of 10 bytes');
});

it.each([
  ['a matching content-length', { 'content-length': '4' }],
  ['no content-length', {}],
  ['the content-length of its compressed form', { 'content-length': '24', 'content-encoding': 'gzip' }],
])('returns a body with %s', async (_description, headers) => {
  stubResponse({ headers, byteCount: 4 });

  const response = await sendRequest(HTTPS_URL, buildRequest());

  expect((await response.arrayBuffer()).byteLength).toBe(4);
});

it('allows plain HTTP in a development build', async () => {
  await expect(sendRequest(HTTP_URL, buildRequest())).resolves.toMatchObject({ status: 200 });
});

describe('in a release build', () => {
  beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));

  it('rejects plain HTTP', async () => {
    await expect(sendRequest(HTTP_URL, buildRequest())).rejects.toThrow('must use HTTPS');
  });

  it('allows HTTPS', async () => {
    await expect(sendRequest(HTTPS_URL, buildRequest())).resolves.toMatchObject({ status: 200 });
  });
});

import { ACCOUNT_ENDPOINTS, getMediaUrlPath, type Endpoint } from '@sop/domain';
import type { z } from 'zod';

import type { SessionDependencies } from '../dependencies';
import { parseJsonBody, sendRequest, type RequestOptions } from './send-request';
import { isServerError, ServerError } from './server-error';

/** Longer than a long poll. */
const DEFAULT_TIMEOUT_MS = 45_000;
const MEDIA_TIMEOUT_MS = 180_000;

export type MediaAddress = Parameters<typeof getMediaUrlPath>[0];

type InputPart<Description, Key extends string> =
  Description extends Record<Key, infer Schema> ? Record<Key, z.input<Schema>> : unknown;

export type EndpointInput<Description extends Endpoint> = InputPart<Description, 'params'> &
  InputPart<Description, 'querystring'> &
  InputPart<Description, 'body'> & { signal?: AbortSignal | undefined; timeoutMs?: number };

interface UntypedInput {
  params?: Record<string, string>;
  querystring?: Record<string, string | number | undefined>;
  body?: unknown;
  signal?: AbortSignal | undefined;
  timeoutMs?: number;
}

export interface ServerApi {
  call<Description extends Endpoint>(
    endpoint: Description,
    input: EndpointInput<Description>,
  ): Promise<z.output<Description['response']>>;
  putMedia(address: MediaAddress, bytes: Uint8Array, signal?: AbortSignal): Promise<void>;
  getMedia(address: MediaAddress, signal?: AbortSignal): Promise<Uint8Array>;
}

interface ServerApiOptions {
  fetch: SessionDependencies['fetch'];
  serverUrl: string;
  /** Resolves with null when there is no session. */
  getRefreshToken(): Promise<string | null>;
  onSessionEnded?(): Promise<void>;
}

function formatPath(endpoint: Endpoint, { params = {}, querystring = {} }: UntypedInput): string {
  const path = endpoint.url.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(querystring).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** The access token stays in memory, and is fetched at the first call and again when it has expired. */
export function createServerApi({
  fetch,
  serverUrl,
  getRefreshToken,
  onSessionEnded,
}: ServerApiOptions): ServerApi {
  let accessToken: string | null = null;

  async function refreshAccessToken(): Promise<string> {
    const refreshToken = await getRefreshToken();
    if (refreshToken === null) throw new ServerError('session_ended', 'the keychain holds no refresh token');
    ({ accessToken } = await call(ACCOUNT_ENDPOINTS.refreshToken, { body: { refreshToken } }));
    return accessToken;
  }

  async function sendAuthorized<Result>(options: RequestOptions<Result>): Promise<Result> {
    const send = (token: string): Promise<Result> =>
      sendRequest(fetch, { ...options, headers: { ...options.headers, authorization: `Bearer ${token}` } });
    try {
      return await send(accessToken ?? (await refreshAccessToken())).catch(async (error: unknown) => {
        if (!isServerError(error, 'token_invalid')) throw error;
        return send(await refreshAccessToken());
      });
    } catch (error) {
      if (isServerError(error, 'session_ended')) await onSessionEnded?.();
      throw error;
    }
  }

  async function call<Response>(
    endpoint: Endpoint & { response: z.ZodType<Response> },
    input: UntypedInput,
  ): Promise<Response> {
    const options: RequestOptions<string> = {
      url: serverUrl + formatPath(endpoint, input),
      method: endpoint.method,
      headers: input.body === undefined ? {} : { 'content-type': 'application/json' },
      ...(input.body !== undefined && { body: JSON.stringify(input.body) }),
      timeoutMs: input.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: input.signal,
      readBody: (response) => response.text(),
    };
    const text = await (endpoint.isPublic ? sendRequest(fetch, options) : sendAuthorized(options));
    const responseSchema: z.ZodType<Response> = endpoint.response;
    const result = responseSchema.safeParse(parseJsonBody(text));
    if (!result.success)
      throw new ServerError(
        'response_invalid',
        `${endpoint.url} answered with an unexpected body: ${result.error.message}`,
      );
    return result.data;
  }

  const createMediaOptions = (
    address: MediaAddress,
    signal?: AbortSignal,
  ): Pick<RequestOptions<never>, 'url' | 'timeoutMs' | 'signal'> => ({
    url: serverUrl + getMediaUrlPath(address),
    timeoutMs: MEDIA_TIMEOUT_MS,
    signal,
  });

  return {
    // The interface derives each endpoint's input and output types, which the one implementation cannot express.
    call: call as ServerApi['call'],
    async putMedia(address, bytes, signal) {
      const text = await sendAuthorized({
        ...createMediaOptions(address, signal),
        method: 'PUT',
        headers: { 'content-type': 'image/jpeg' },
        body: new Uint8Array(bytes),
        readBody: (response) => response.text(),
      });
      // A captive portal answers 200 with its own page, and must not count as an upload.
      if (parseJsonBody(text) === undefined)
        throw new ServerError('response_invalid', `PUT of mediaId ${address.mediaId} answered without JSON`);
    },
    getMedia: (address, signal) =>
      sendAuthorized({
        ...createMediaOptions(address, signal),
        method: 'GET',
        headers: {},
        readBody: async (response) => new Uint8Array(await response.arrayBuffer()),
      }),
  };
}

import type { OneDriveConfig, SessionDependencies } from '@sop/client';

import {
  createFakeAuthority,
  FAKE_CLIENT_ID,
  FAKE_REDIRECT_URI,
  findAuthorizationError,
  MICROSOFT_EMAIL,
  type FakeAuthority,
} from './fake-authority';
import { createFakeDrive, type FakeDrive } from './fake-drive';
import { createFakeGraph } from './fake-graph';
import {
  createGraphError,
  createRedirect,
  createTextResponse,
  type FakeOutcome,
  type FakeRequest,
  type FakeResponse,
} from './messages';
import { renderSignInPage } from './sign-in-page';

const AUTHORITY_PATH = '/common/oauth2/v2.0';
const CONSENT_PATH = `${AUTHORITY_PATH}/consent`;

export interface FakeMicrosoft {
  authority: FakeAuthority;
  getDrive(email?: string): FakeDrive;
  /** Returns a device's settings. Its user consents as `email`, or declines if that is null. */
  createConfig(email?: string | null): OneDriveConfig;
  answerRequest(request: FakeRequest): FakeOutcome;
  /** Answers in this process, without a socket. A request to another origin fails like a lost connection. */
  fetch: SessionDependencies['fetch'];
}

function answerAuthorityRequest(authority: FakeAuthority, { url, headers, body }: FakeRequest): FakeResponse {
  if (url.pathname === `${AUTHORITY_PATH}/token`) {
    const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded');
    return authority.answerTokenRequest(new URLSearchParams(isForm ? Buffer.from(body).toString() : ''));
  }
  const query = url.searchParams;
  const error = findAuthorizationError(query);
  if (error) return createTextResponse(400, 'text/plain', error);
  if (url.pathname !== CONSENT_PATH)
    return createTextResponse(200, 'text/html', renderSignInPage(query, CONSENT_PATH));
  return createRedirect(authority.authorize(query, query.has('declined') ? null : query.get('email')));
}

/** Microsoft's sign-in and Graph at `apiOrigin`, and OneDrive's downloads at `downloadOrigin`. */
export function createFakeMicrosoft(
  apiOrigin = 'https://graph.invalid',
  downloadOrigin = 'https://download.invalid',
): FakeMicrosoft {
  const authority = createFakeAuthority();
  const graph = createFakeGraph(downloadOrigin);
  const drives = new Map<string, FakeDrive>();

  function getDrive(email = MICROSOFT_EMAIL): FakeDrive {
    const drive = drives.get(email) ?? createFakeDrive();
    drives.set(email, drive);
    return drive;
  }

  function answerRequest(request: FakeRequest): FakeOutcome {
    if (request.url.origin === downloadOrigin) return graph.answerDownloadRequest(request);
    if (request.url.origin !== apiOrigin) return 'lost';
    if (request.url.pathname.startsWith(AUTHORITY_PATH)) return answerAuthorityRequest(authority, request);
    const grant = authority.findGrant(request.headers.authorization?.replace(/^Bearer /, '') ?? '');
    if (!grant) return createGraphError(401, 'InvalidAuthenticationToken');
    return graph.answerApiRequest(request, getDrive(grant.email), grant.scopes);
  }

  return {
    authority,
    getDrive,
    answerRequest,
    createConfig: (email = MICROSOFT_EMAIL) => ({
      clientId: FAKE_CLIENT_ID,
      authorityUrl: apiOrigin + AUTHORITY_PATH,
      graphUrl: `${apiOrigin}/v1.0`,
      redirectUri: FAKE_REDIRECT_URI,
      openAuthSession: async (url) => authority.authorize(new URL(url).searchParams, email),
    }),
    async fetch(url, { method, headers, body = '' }) {
      const outcome = answerRequest({ method, url: new URL(url), headers, body: Buffer.from(body) });
      if (outcome === 'lost') throw new TypeError('Network request failed');
      return {
        status: outcome.status,
        headers: { get: (name) => outcome.headers[name] ?? null },
        text: async () => Buffer.from(outcome.body).toString(),
        arrayBuffer: async () => Uint8Array.from(outcome.body).buffer,
      };
    },
  };
}

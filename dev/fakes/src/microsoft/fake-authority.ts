import { createHash, randomUUID } from 'node:crypto';

import { createJsonResponse, type FakeResponse } from './messages';

export const MICROSOFT_EMAIL = 'technician@example.com';
export const FAKE_CLIENT_ID = '00000000-0000-4000-8000-000000000000';
export const FAKE_REDIRECT_URI = 'sopbuilder://onedrive-auth';
/** A preview device has an origin of its own, on any port. */
const PREVIEW_REDIRECT_URI_PATTERN =
  /^http:\/\/(([\w-]+\.)?localhost|127\.0\.0\.1):\d+\/preview\/onedrive-auth$/;
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

export interface Grant {
  email: string;
  scopes: string[];
}

interface CodeGrant extends Grant {
  redirectUri: string;
  codeChallenge: string;
}

/** Microsoft's sign-in service. Every email address is an account. */
export interface FakeAuthority {
  /** Returns the redirect that follows when `email` consents, or when the user declines if it is null. */
  authorize(query: URLSearchParams, email: string | null): string;
  answerTokenRequest(form: URLSearchParams): FakeResponse;
  findGrant(accessToken: string): Grant | undefined;
  expireAccessTokens(email: string): void;
  /** Ends every sign-in of `email`, as a password change does. */
  revokeTokens(email: string): void;
}

/** Returns why the authorization request `query` is invalid, or null. */
export function findAuthorizationError(query: URLSearchParams): string | null {
  const redirectUri = query.get('redirect_uri') ?? '';
  if (query.get('client_id') !== FAKE_CLIENT_ID) return 'client_id is not registered';
  if (redirectUri !== FAKE_REDIRECT_URI && !PREVIEW_REDIRECT_URI_PATTERN.test(redirectUri))
    return 'redirect_uri is not registered';
  if (query.get('response_type') !== 'code') return 'response_type must be "code"';
  if (query.get('code_challenge_method') !== 'S256' || !query.get('code_challenge'))
    return 'code_challenge must be given with the method S256';
  return null;
}

function createIdToken(email: string): string {
  const claims = { aud: FAKE_CLIENT_ID, sub: `subject-${email}`, preferred_username: email };
  const parts = [{ alg: 'none' }, claims].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${parts.join('.')}.`;
}

function deleteGrants(grants: Map<string, Grant>, email: string): void {
  for (const [token, grant] of grants) if (grant.email === email) grants.delete(token);
}

export function createFakeAuthority(): FakeAuthority {
  const codes = new Map<string, CodeGrant>();
  const accessTokens = new Map<string, Grant>();
  const refreshTokens = new Map<string, Grant>();

  function redeemCode(form: URLSearchParams): Grant | undefined {
    const code = form.get('code') ?? '';
    const grant = codes.get(code);
    codes.delete(code);
    const codeChallenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    const isValid = grant?.codeChallenge === codeChallenge && grant.redirectUri === form.get('redirect_uri');
    return isValid ? grant : undefined;
  }

  /** A refresh token works once, so a client that does not store its successor fails. */
  function redeemRefreshToken(form: URLSearchParams): Grant | undefined {
    const refreshToken = form.get('refresh_token') ?? '';
    const grant = refreshTokens.get(refreshToken);
    refreshTokens.delete(refreshToken);
    return grant;
  }

  function issueTokens(grant: Grant): FakeResponse {
    const accessToken = `access-${randomUUID()}`;
    const refreshToken = `refresh-${randomUUID()}`;
    accessTokens.set(accessToken, grant);
    refreshTokens.set(refreshToken, grant);
    return createJsonResponse(200, {
      token_type: 'Bearer',
      scope: grant.scopes.join(' '),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      access_token: accessToken,
      refresh_token: grant.scopes.includes('offline_access') ? refreshToken : undefined,
      id_token: grant.scopes.includes('openid') ? createIdToken(grant.email) : undefined,
    });
  }

  return {
    authorize(query, email) {
      const error = findAuthorizationError(query);
      if (error) throw new Error(error);
      const redirectUri = query.get('redirect_uri') ?? '';
      const state = query.get('state') ?? '';
      if (email === null) return `${redirectUri}?${new URLSearchParams({ error: 'access_denied', state })}`;
      const code = randomUUID();
      const scopes = (query.get('scope') ?? '').split(' ');
      codes.set(code, { email, scopes, redirectUri, codeChallenge: query.get('code_challenge') ?? '' });
      return `${redirectUri}?${new URLSearchParams({ code, state })}`;
    },
    answerTokenRequest(form) {
      if (form.get('client_id') !== FAKE_CLIENT_ID)
        return createJsonResponse(400, { error: 'invalid_client' });
      const grant = form.get('grant_type') === 'refresh_token' ? redeemRefreshToken(form) : redeemCode(form);
      return grant ? issueTokens(grant) : createJsonResponse(400, { error: 'invalid_grant' });
    },
    findGrant: (accessToken) => accessTokens.get(accessToken),
    expireAccessTokens: (email) => deleteGrants(accessTokens, email),
    revokeTokens(email) {
      deleteGrants(accessTokens, email);
      deleteGrants(refreshTokens, email);
    },
  };
}

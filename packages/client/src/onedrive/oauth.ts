import { z } from 'zod';

import { BackupError } from '../backup/backup-error';
import type { OneDriveConfig, SessionDependencies } from '../dependencies';
import { decodeBase64Url, encodeHexAsBase64Url } from './base64url';
import { exchangeMessage, parseResponse, readJson } from './exchange-message';
import { createStatusError } from './status-error';

/** "app_folder" reaches only the app's own directory, and "all_files" the user's whole OneDrive. */
export const oneDriveAccessSchema = z.enum(['app_folder', 'all_files']);
export type OneDriveAccess = z.infer<typeof oneDriveAccessSchema>;

/** "openid profile" adds an ID token, which names the account. */
const SCOPES: Record<OneDriveAccess, string> = {
  app_folder: 'Files.ReadWrite.AppFolder offline_access openid profile',
  all_files: 'Files.ReadWrite offline_access openid profile',
};

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
  id_token: z.string().optional(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

const endedGrantSchema = z.object({ error: z.enum(['invalid_grant', 'interaction_required']) });
const claimsSchema = z.object({ preferred_username: z.string() });

export interface OAuthContext extends Pick<SessionDependencies, 'fetch' | 'generateId' | 'computeSha256'> {
  config: OneDriveConfig;
}

/** Returns null when Microsoft no longer honours `grant`. */
async function requestTokens(
  { fetch, config }: OAuthContext,
  access: OneDriveAccess,
  grant: Record<string, string>,
): Promise<TokenResponse | null> {
  const response = await exchangeMessage(fetch, {
    url: `${config.authorityUrl}/token`,
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ client_id: config.clientId, scope: SCOPES[access], ...grant }).toString(),
  });
  if (response.status === 200) return parseResponse(tokenResponseSchema, response);
  if (endedGrantSchema.safeParse(readJson(response.body)).success) return null;
  throw createStatusError(response);
}

/** Returns null when the user closes the browser or declines. */
async function requestCode(
  { config, generateId }: OAuthContext,
  parameters: Record<string, string>,
): Promise<string | null> {
  const state = generateId();
  const query = new URLSearchParams({
    client_id: config.clientId,
    redirect_uri: config.redirectUri,
    response_type: 'code',
    state,
    ...parameters,
  });
  const redirectUrl = await config.openAuthSession(`${config.authorityUrl}/authorize?${query.toString()}`);
  if (redirectUrl === null) return null;

  const answer = new URL(redirectUrl).searchParams;
  if (answer.get('state') !== state) throw new BackupError('storage_failed', 'redirect has another state');
  if (answer.get('error') === 'access_denied') return null;
  const code = answer.get('code');
  if (code === null) throw new BackupError('storage_failed', `redirect has error ${answer.get('error')}`);
  return code;
}

/** Runs the authorization code flow with PKCE (RFC 7636). Returns null when the user cancels. */
export async function authorizeUser(
  context: OAuthContext,
  access: OneDriveAccess,
  loginHint: string | undefined,
): Promise<TokenResponse | null> {
  // Two random UUIDs are 72 permitted characters with 244 random bits.
  const codeVerifier = context.generateId() + context.generateId();
  const code = await requestCode(context, {
    scope: SCOPES[access],
    code_challenge: encodeHexAsBase64Url(await context.computeSha256(new TextEncoder().encode(codeVerifier))),
    code_challenge_method: 'S256',
    // Without either, the browser would silently use whichever account is signed in to it.
    ...(loginHint ? { login_hint: loginHint } : { prompt: 'select_account' }),
  });
  if (code === null) return null;

  const tokens = await requestTokens(context, access, {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: context.config.redirectUri,
  });
  if (!tokens) throw new BackupError('storage_failed', 'the authorization code was refused');
  return tokens;
}

/** Returns null when the user must sign in again. */
export function refreshTokens(
  context: OAuthContext,
  access: OneDriveAccess,
  refreshToken: string,
): Promise<TokenResponse | null> {
  return requestTokens(context, access, { grant_type: 'refresh_token', refresh_token: refreshToken });
}

/** Returns an empty string when the ID token has no name. The name is only displayed, so the signature is not checked. */
export function readAccountName({ id_token: idToken = '' }: TokenResponse): string {
  const [, payload = ''] = idToken.split('.');
  return claimsSchema.safeParse(readJson(decodeBase64Url(payload))).data?.preferred_username ?? '';
}

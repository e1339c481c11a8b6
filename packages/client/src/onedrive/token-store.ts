import { MS_PER_MINUTE } from '@sop/domain';
import { z } from 'zod';

import { BackupError } from '../backup/backup-error';
import type { SessionDependencies } from '../dependencies';
import { oneDriveAccessSchema, refreshTokens, type OAuthContext, type TokenResponse } from './oauth';

const CREDENTIALS_KEY = 'oneDriveCredentials';
/** An access token is replaced this long before it expires. */
const EXPIRY_MARGIN_MS = 5 * MS_PER_MINUTE;

const credentialsSchema = z.object({
  /** `name` is usually an email address. */
  account: z.object({ name: z.string(), access: oneDriveAccessSchema }),
  refreshToken: z.string(),
});
type Credentials = z.infer<typeof credentialsSchema>;
export type OneDriveAccount = Credentials['account'];

/** Holds the refresh token in the keychain, and the access token in memory. */
export interface TokenStore {
  loadAccount(): Promise<OneDriveAccount | null>;
  storeSignIn(account: OneDriveAccount, tokens: TokenResponse): Promise<void>;
  clear(): Promise<void>;
  /** Refreshes when the current token has expired or is `rejectedToken`. */
  getAccessToken(rejectedToken?: string): Promise<string>;
}

export function createTokenStore(
  context: OAuthContext & Pick<SessionDependencies, 'secretStore' | 'clock'>,
): TokenStore {
  const { secretStore, clock } = context;
  let accessToken: { value: string; expiresAtMs: number } | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Concurrent requests thus share one refresh, and a refresh cannot restore the tokens after `clear`. */
  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function loadCredentials(): Promise<Credentials | null> {
    const json = await secretStore.getSecret(CREDENTIALS_KEY);
    return json === null ? null : credentialsSchema.parse(JSON.parse(json));
  }

  async function storeTokens(account: OneDriveAccount, tokens: TokenResponse): Promise<void> {
    const credentials: Credentials = { account, refreshToken: tokens.refresh_token };
    await secretStore.setSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
    const expiresAtMs = clock.getTime().timeMs + tokens.expires_in * 1000 - EXPIRY_MARGIN_MS;
    accessToken = { value: tokens.access_token, expiresAtMs };
  }

  async function refreshAccessToken(): Promise<string> {
    const credentials = await loadCredentials();
    if (!credentials) throw new BackupError('reconnect_required', 'the keychain has no refresh token');
    const tokens = await refreshTokens(context, credentials.account.access, credentials.refreshToken);
    if (!tokens) throw new BackupError('reconnect_required', 'the refresh token was refused');
    await storeTokens(credentials.account, tokens);
    return tokens.access_token;
  }

  return {
    loadAccount: async () => (await loadCredentials())?.account ?? null,
    storeSignIn: (account, tokens) => runExclusively(() => storeTokens(account, tokens)),
    clear: () =>
      runExclusively(async () => {
        accessToken = null;
        await secretStore.deleteSecret(CREDENTIALS_KEY);
      }),
    getAccessToken: (rejectedToken) =>
      runExclusively(async () =>
        accessToken && accessToken.value !== rejectedToken && clock.getTime().timeMs < accessToken.expiresAtMs
          ? accessToken.value
          : refreshAccessToken(),
      ),
  };
}

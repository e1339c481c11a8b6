import { BackupError } from '../backup/backup-error';
import type { SessionDependencies } from '../dependencies';
import { exchangeMessage, type MicrosoftRequest, type MicrosoftResponse } from './exchange-message';
import { createStatusError } from './status-error';
import type { TokenStore } from './token-store';

export type GraphRequest = Pick<MicrosoftRequest, 'url'> & Partial<MicrosoftRequest>;

export interface GraphClient {
  appRootUrl: string;
  /** Sends an authorized request, by default a GET. Returns null for status 404. */
  send(request: GraphRequest): Promise<MicrosoftResponse | null>;
  /** Makes the next request create the app folder first: in another account, or after the user deleted it. */
  invalidateAppFolder(): void;
}

export function createGraphClient(
  fetch: SessionDependencies['fetch'],
  graphUrl: string,
  tokenStore: TokenStore,
): GraphClient {
  const appRootUrl = `${graphUrl}/me/drive/special/approot`;
  let hasAppRoot = false;

  function sendWithToken(request: GraphRequest, accessToken: string): Promise<MicrosoftResponse> {
    const headers = { ...request.headers, authorization: `Bearer ${accessToken}` };
    return exchangeMessage(fetch, { method: 'GET', ...request, headers });
  }

  async function sendAuthorized(request: GraphRequest): Promise<MicrosoftResponse | null> {
    // The URL of a next page comes from a response.
    if (!request.url.startsWith(`${graphUrl}/`))
      throw new BackupError('storage_failed', 'url is not under graphUrl');
    const accessToken = await tokenStore.getAccessToken();
    let response = await sendWithToken(request, accessToken);
    if (response.status === 401)
      response = await sendWithToken(request, await tokenStore.getAccessToken(accessToken));
    if (response.status === 404) return null;
    if (response.status >= 300) throw createStatusError(response);
    return response;
  }

  async function createAppRoot(signal: AbortSignal | undefined): Promise<void> {
    // An account without a OneDrive answers 404, which must not be read as an empty backup.
    if (!(await sendAuthorized({ url: appRootUrl, signal })))
      throw new BackupError('storage_failed', 'the account has no app folder');
    hasAppRoot = true;
  }

  return {
    appRootUrl,
    async send(request) {
      if (!hasAppRoot) await createAppRoot(request.signal);
      return sendAuthorized(request);
    },
    invalidateAppFolder() {
      hasAppRoot = false;
    },
  };
}

import { createFakeSessionDependencies, MICROSOFT_EMAIL, startFakeMicrosoftServer } from '@sop/fakes';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createOneDrive } from './onedrive';

const HOUR_MS = 3_600_000;

let microsoft;
let dependencies;

beforeEach(async () => {
  microsoft = await startFakeMicrosoftServer();
  dependencies = createFakeSessionDependencies(vi.fn(fetch));
});

afterEach(() => microsoft.close());

/** Each call is a start of the app on the same device. */
function startApp(configChanges = {}) {
  return createOneDrive(dependencies, { ...microsoft.createConfig(), ...configChanges });
}

async function startConnectedApp() {
  const oneDrive = startApp();
  await oneDrive.connect('app_folder');
  dependencies.fetch.mockClear();
  return oneDrive;
}

/** Returns a browser in which the user consents, after `edit` has changed the request's query. */
function createEditingBrowser(edit) {
  return async (url) => {
    const query = new URL(url).searchParams;
    edit(query);
    return microsoft.authority.authorize(query, MICROSOFT_EMAIL);
  };
}

function countTokenRequests() {
  return dependencies.fetch.mock.calls.filter(([url]) => url.endsWith('/token')).length;
}

describe('connect', () => {
  it('keeps the account across a restart', async () => {
    await startConnectedApp();

    expect(await startApp().loadAccount()).toEqual({ name: MICROSOFT_EMAIL, access: 'app_folder' });
  });

  it('reads an account name that is not ASCII', async () => {
    const oneDrive = startApp(microsoft.createConfig('łucja@example.com'));

    await oneDrive.connect('app_folder');

    expect((await oneDrive.loadAccount()).name).toBe('łucja@example.com');
  });

  it('asks only for the app folder', async () => {
    const openAuthSession = vi.fn(async () => null);

    await startApp({ openAuthSession }).connect('app_folder');

    const scope = new URL(openAuthSession.mock.lastCall[0]).searchParams.get('scope');
    expect(scope).toBe('Files.ReadWrite.AppFolder offline_access openid profile');
  });

  it('is cancelled when the user declines', async () => {
    expect(await startApp(microsoft.createConfig(null)).connect('app_folder')).toBe('cancelled');
  });

  it('keeps the earlier account when the user closes the browser', async () => {
    await startConnectedApp();
    const oneDrive = startApp({ openAuthSession: async () => null });

    await oneDrive.connect('all_files');

    expect(await oneDrive.loadAccount()).toMatchObject({ access: 'app_folder' });
  });

  it('keeps the earlier account when a reconnect signs in to another', async () => {
    await startConnectedApp();
    const oneDrive = startApp(microsoft.createConfig('other@example.com'));

    expect(await oneDrive.connect('app_folder', MICROSOFT_EMAIL)).toBe('other_account');
    expect(await oneDrive.loadAccount()).toMatchObject({ name: MICROSOFT_EMAIL });
  });

  it('refuses a redirect with another state', async () => {
    const openAuthSession = createEditingBrowser((query) => query.set('state', 'other'));

    await expect(startApp({ openAuthSession }).connect('app_folder')).rejects.toThrow('another state');
  });

  it('fails when the code belongs to another verifier', async () => {
    const openAuthSession = createEditingBrowser((query) => query.set('code_challenge', 'other'));

    await expect(startApp({ openAuthSession }).connect('app_folder')).rejects.toThrow('code was refused');
  });

  it('gains access through the wider scope where the app folder scope is refused', async () => {
    microsoft.getDrive().isAppFolderScopeRefused = true;
    const oneDrive = await startConnectedApp();

    await oneDrive.connect('all_files', MICROSOFT_EMAIL);

    expect(await oneDrive.storage.findFile('backup.zip')).toBeNull();
  });
});

describe('tokens', () => {
  it('reuses an access token that is valid', async () => {
    const { storage } = await startConnectedApp();

    await storage.findFile('backup.zip');

    expect(countTokenRequests()).toBe(0);
  });

  it('refreshes once for concurrent requests after the access token expires', async () => {
    const { storage } = await startConnectedApp();
    dependencies.clock.advance(HOUR_MS);

    await Promise.all([storage.findFile('a'), storage.findFile('b'), storage.findFile('c')]);

    expect(countTokenRequests()).toBe(1);
  });

  it('stores each new refresh token', async () => {
    await startConnectedApp();
    await startApp().storage.findFile('backup.zip');

    expect(await startApp().storage.findFile('backup.zip')).toBeNull();
  });

  it('asks to reconnect on invalid_grant', async () => {
    const { storage } = await startConnectedApp();

    microsoft.authority.revokeTokens(MICROSOFT_EMAIL);

    await expect(storage.findFile('backup.zip')).rejects.toMatchObject({ reason: 'reconnect_required' });
  });

  it('asks to reconnect on interaction_required', async () => {
    await startConnectedApp();

    dependencies.fetch.mockResolvedValueOnce(
      Response.json({ error: 'interaction_required' }, { status: 400 }),
    );

    await expect(startApp().storage.findFile('a')).rejects.toMatchObject({ reason: 'reconnect_required' });
  });

  it('stays signed in after a network error during a refresh', async () => {
    await startConnectedApp();
    const { storage } = startApp();
    dependencies.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await expect(storage.findFile('backup.zip')).rejects.toMatchObject({ reason: 'unreachable' });

    expect(await storage.findFile('backup.zip')).toBeNull();
  });

  it('keeps the text of a network error, which can quote a credential, out of its message', async () => {
    const { storage } = await startConnectedApp();
    dependencies.fetch.mockRejectedValueOnce(new TypeError('Failed with Bearer secret'));

    const error = await storage.findFile('backup.zip').catch((reason) => reason);

    expect(error.message).not.toContain('secret');
  });
});

describe('disconnect', () => {
  it('ends access to the storage', async () => {
    const oneDrive = await startConnectedApp();

    await oneDrive.disconnect();

    await expect(oneDrive.storage.findFile('a')).rejects.toMatchObject({ reason: 'reconnect_required' });
  });

  it('empties the keychain, also during a refresh', async () => {
    await startConnectedApp();
    const oneDrive = startApp();

    await Promise.allSettled([oneDrive.storage.findFile('a'), oneDrive.disconnect()]);

    expect(dependencies.secrets.size).toBe(0);
  });
});

import {
  connectFakeOneDrive,
  createFakeSessionDependencies,
  MICROSOFT_EMAIL,
  startFakeMicrosoftServer,
  storeDriveFile,
} from '@sop/fakes';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const BYTES = Uint8Array.of(1, 2, 3);
const OTHER_BYTES = Uint8Array.of(4, 5);

let microsoft;
let drive;
let storage;

beforeEach(async () => {
  microsoft = await startFakeMicrosoftServer();
  drive = microsoft.getDrive();
  ({ storage } = await connectFakeOneDrive(microsoft));
});

afterEach(async () => {
  vi.useRealTimers();
  await microsoft.close();
});

async function readFile(path) {
  return (await storage.findFile(path)).read();
}

/** Returns a storage whose JSON responses from Graph pass through `edit`. */
async function connectWithEditedResponses(edit) {
  async function fetchEdited(url, request) {
    const response = await fetch(url, request);
    return url.includes('approot:') ? Response.json(edit(await response.json())) : response;
  }
  const dependencies = createFakeSessionDependencies(fetchEdited);
  return (await connectFakeOneDrive({ ...microsoft, fetch: fetchEdited }, dependencies)).storage;
}

describe('files', () => {
  it('downloads what it uploaded', async () => {
    await storage.writeFile('media/a.jpg', BYTES, null);

    expect(await readFile('media/a.jpg')).toEqual(BYTES);
  });

  it('finds a file with its size and the tag of its upload', async () => {
    const tag = await storage.writeFile('backup.zip', BYTES, null);

    expect(await storage.findFile('backup.zip')).toMatchObject({ tag, byteCount: 3 });
  });

  it('replaces a file that has the expected tag', async () => {
    const tag = await storage.writeFile('backup.zip', BYTES, null);

    await storage.writeFile('backup.zip', OTHER_BYTES, tag);

    expect(await readFile('backup.zip')).toEqual(OTHER_BYTES);
  });

  it('deletes a file', async () => {
    storeDriveFile(drive, 'media/a.jpg', BYTES);

    await storage.deleteFile('media/a.jpg');

    expect(drive.files.size).toBe(0);
  });

  it('lists every page of a directory', async () => {
    drive.pageSize = 2;
    for (const name of ['a', 'b', 'c', 'd', 'e']) storeDriveFile(drive, `media/${name}`, BYTES);

    const entries = await storage.listDirectory('media');

    expect(entries.map(({ name }) => name)).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('marks a directory in a listing', async () => {
    storeDriveFile(drive, 'workspaces/w1/backup.zip', BYTES);

    expect(await storage.listDirectory('workspaces')).toMatchObject([{ name: 'w1', isDirectory: true }]);
  });

  it('replaces a download URL that has expired', async () => {
    storeDriveFile(drive, 'backup.zip', BYTES);
    const file = await storage.findFile('backup.zip');

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 10 * 60_000 });

    expect(await file.read()).toEqual(BYTES);
  });

  it('reports a conflict when the file is deleted before its download', async () => {
    storeDriveFile(drive, 'backup.zip', BYTES);
    const file = await storage.findFile('backup.zip');

    drive.files.clear();

    await expect(file.read()).rejects.toMatchObject({ reason: 'conflict' });
  });
});

describe('error statuses', () => {
  it('401: refreshes the access token and repeats the request', async () => {
    microsoft.authority.expireAccessTokens(MICROSOFT_EMAIL);

    await storage.writeFile('backup.zip', BYTES, null);

    expect(drive.uploadedPaths).toEqual(['backup.zip']);
  });

  it('401: asks to reconnect when the refreshed token is refused too', async () => {
    drive.failures = [{ status: 401 }, { status: 401 }];

    await expect(storage.findFile('backup.zip')).rejects.toMatchObject({ reason: 'reconnect_required' });
  });

  it('403: reports that access is forbidden', async () => {
    drive.isAppFolderScopeRefused = true;

    await expect(storage.findFile('backup.zip')).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('404: finds no file', async () => {
    expect(await storage.findFile('backup.zip')).toBeNull();
  });

  it('404: lists no entries', async () => {
    expect(await storage.listDirectory('media')).toEqual([]);
  });

  it('404: treats a missing file as deleted', async () => {
    await expect(storage.deleteFile('media/a.jpg')).resolves.toBeUndefined();
  });

  it('404: does not take an account without an app folder for an empty backup', async () => {
    drive.failures = [{ status: 404 }];

    await expect(storage.findFile('backup.zip')).rejects.toMatchObject({ reason: 'storage_failed' });
  });

  it('404: creates the app folder again after the user deleted it', async () => {
    await storage.findFile('backup.zip');
    drive.hasAppRoot = false;
    await expect(storage.writeFile('backup.zip', BYTES, null)).rejects.toMatchObject({ reason: 'conflict' });

    await storage.writeFile('backup.zip', BYTES, null);

    expect(drive.uploadedPaths).toEqual(['backup.zip']);
  });

  it('409: reports a conflict when a new file already exists', async () => {
    storeDriveFile(drive, 'backup.zip', OTHER_BYTES);

    await expect(storage.writeFile('backup.zip', BYTES, null)).rejects.toMatchObject({ reason: 'conflict' });
  });

  it('412: reports a conflict when the tag is stale', async () => {
    const staleTag = await storage.writeFile('backup.zip', BYTES, null);
    storeDriveFile(drive, 'backup.zip', OTHER_BYTES);

    await expect(storage.writeFile('backup.zip', BYTES, staleTag)).rejects.toMatchObject({
      reason: 'conflict',
    });
  });

  it.each([423, 429, 503])('%i: reports throttling with the delay of Retry-After', async (status) => {
    drive.failures = [{ status, retryAfterSeconds: 7 }];

    await expect(storage.findFile('backup.zip')).rejects.toMatchObject({
      reason: 'throttled',
      retryAfterMs: 7000,
    });
  });

  it('503: reports no delay without Retry-After', async () => {
    drive.failures = [{ status: 503 }];

    await expect(storage.findFile('backup.zip')).rejects.toMatchObject({
      reason: 'throttled',
      retryAfterMs: null,
    });
  });

  it('507: reports that OneDrive is full', async () => {
    drive.isFull = true;

    await expect(storage.writeFile('backup.zip', BYTES, null)).rejects.toMatchObject({
      reason: 'storage_full',
    });
  });

  it('500: reports a storage failure', async () => {
    drive.failures = [{ status: 500 }];

    await expect(storage.findFile('backup.zip')).rejects.toMatchObject({ reason: 'storage_failed' });
  });
});

describe('broken responses', () => {
  it('reports a lost response as unreachable', async () => {
    drive.lostResponseCount = 1;

    await expect(storage.writeFile('backup.zip', BYTES, null)).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  it('refuses a body that is not a drive item', async () => {
    storeDriveFile(drive, 'backup.zip', BYTES);
    const editedStorage = await connectWithEditedResponses(() => 'Sign in to this Wi-Fi');

    await expect(editedStorage.findFile('backup.zip')).rejects.toMatchObject({ reason: 'storage_failed' });
  });

  it('does not follow a next link that leaves Graph', async () => {
    storeDriveFile(drive, 'media/a.jpg', BYTES);
    const nextLink = `${microsoft.url}/not-graph`;
    const editedStorage = await connectWithEditedResponses((page) => ({
      ...page,
      '@odata.nextLink': nextLink,
    }));

    await expect(editedStorage.listDirectory('media')).rejects.toThrow('url is not under graphUrl');
  });
});

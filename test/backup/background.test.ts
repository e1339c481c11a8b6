import { BACKUP_DELAY_MS, startBackgroundBackup } from '@sop/client';
import { createDraftSop, createFakeMicrosoft, storeDriveFile } from '@sop/fakes';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createSoloDevice } from './support/devices';

let drive, phone, backgroundBackup, findFile;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const microsoft = createFakeMicrosoft();
  drive = microsoft.getDrive();
  phone = await createSoloDevice(microsoft);
  findFile = vi.spyOn(phone.storage, 'findFile');
  backgroundBackup = startBackgroundBackup(phone.session, () => phone.storage);
  await advanceTime(BACKUP_DELAY_MS);
  drive.uploadedPaths = [];
  findFile.mockClear();
});
afterEach(() => {
  backgroundBackup.stop();
  vi.useRealTimers();
});

/** Moves the device's clock and the timers together, a second at a time. */
async function advanceTime(durationMs) {
  await vi.advanceTimersByTimeAsync(0);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
    phone.dependencies.clock.advance(1000);
    await vi.advanceTimersByTimeAsync(1000);
  }
}

it('syncs at its start', () => {
  expect(drive.files.has('backup.zip')).toBe(true);
});

it('uploads several quick changes once', async () => {
  await createDraftSop(phone.client);
  await advanceTime(1000);
  await createDraftSop(phone.client);

  await advanceTime(3 * BACKUP_DELAY_MS);

  expect(drive.uploadedPaths).toEqual(['backup.zip']);
});

it('makes no request while nothing changes', async () => {
  await advanceTime(120_000);

  expect(findFile).not.toHaveBeenCalled();
});

it('checks OneDrive at a return to the foreground', async () => {
  backgroundBackup.restart();
  await advanceTime(0);

  expect(findFile).toHaveBeenCalledOnce();
});

it.each([423, 503])('backs off for 30 s after a %i without Retry-After', async (status) => {
  drive.failures = [{ status }];
  await createDraftSop(phone.client);
  await advanceTime(BACKUP_DELAY_MS + 29_000);
  const uploadCountBefore = drive.uploadedPaths.length;

  await advanceTime(1000);

  expect([uploadCountBefore, drive.uploadedPaths.length]).toEqual([0, 1]);
});

it('retries when Retry-After has passed, and not at a return to the foreground before that', async () => {
  drive.failures = [{ status: 429, retryAfterSeconds: 10 }];
  await createDraftSop(phone.client);
  await advanceTime(BACKUP_DELAY_MS);
  backgroundBackup.restart();
  await advanceTime(9000);
  const uploadCountBefore = drive.uploadedPaths.length;

  await advanceTime(1000);

  expect([uploadCountBefore, drive.uploadedPaths.length]).toEqual([0, 1]);
});

it('does not keep downloading a backup that it has refused', async () => {
  storeDriveFile(drive, 'backup.zip', new Uint8Array(100));
  await createDraftSop(phone.client);

  await advanceTime(120_000);

  expect(drive.downloadedPaths).toEqual(['backup.zip']);
});

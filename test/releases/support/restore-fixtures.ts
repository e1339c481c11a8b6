import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openSession, type SessionDependencies } from '@sop/client';
import {
  createTestDatabaseUrl,
  dropDatabase,
  prepareDatabase,
  startTestServer,
} from '@sop/dev-server/testing';
import { createFakeMicrosoft, storeDriveFile } from '@sop/fakes';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

import { createDiskDependencies } from '../../faults/support/disk-dependencies';
import { extractFixtureZip, getFixturePath, readFixtureJson, readFixtureZip } from './fixture-files';

async function extractToTemporaryDirectory(releaseName: string, fileName: string) {
  const directory = await mkdtemp(join(tmpdir(), 'sop-release-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await extractFixtureZip(releaseName, fileName, directory);
  return directory;
}

const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

/** Starts today's app on a stored device, with its clock where the release left it. It is offline without `fetch`. */
export async function restoreDevice(
  releaseName: string,
  deviceName: string,
  fetch: SessionDependencies['fetch'] = rejectRequest,
) {
  const directory = await extractToTemporaryDirectory(releaseName, `${deviceName}.zip`);
  const dependencies = { ...(await createDiskDependencies(directory)), fetch };
  const { timeMs, contents } = await readFixtureJson(releaseName, `${deviceName}.json`);
  dependencies.clock.advance(timeMs - dependencies.clock.getTime().timeMs);
  const session = await openSession(dependencies);
  return { session, client: session.store.getState().client, storedContents: contents };
}

async function loadDump(databaseUrl: string, dumpPath: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(dumpPath, 'utf8'));
  } finally {
    await client.end();
  }
}

/** Starts today's server on the stored database and photos, at the time of the dump, so that nothing has expired. */
export async function restoreServer(releaseName: string) {
  const { timeMs, signingSecret } = await readFixtureJson(releaseName, 'server.json');
  vi.setSystemTime(timeMs);
  onTestFinished(() => void vi.useRealTimers());

  const databaseUrl = createTestDatabaseUrl();
  await prepareDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  await loadDump(databaseUrl, getFixturePath(releaseName, 'server.sql'));

  const server = await startTestServer({
    environment: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: await extractToTemporaryDirectory(releaseName, 'server-media.zip'),
      SIGNING_SECRET: signingSecret,
    },
  });
  onTestFinished(() => server.close());
  return server;
}

export async function restoreOneDrive(releaseName: string) {
  const microsoft = createFakeMicrosoft();
  const drive = microsoft.getDrive();
  drive.hasAppRoot = true;
  for (const [path, bytes] of Object.entries(await readFixtureZip(releaseName, 'onedrive.zip')))
    storeDriveFile(drive, path, bytes);
  return microsoft;
}

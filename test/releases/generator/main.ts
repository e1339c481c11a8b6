// Writes the fixtures of a release with the checked-out code. See ../README.md.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';

import { startTestServer, type TestServer } from '@sop/dev-server/testing';
import { createFakeDependencies, createFakeMicrosoft } from '@sop/fakes';
import { withTemporaryDirectory } from '@sop/server';
import { zipSync } from 'fflate';

import { exportToBytes } from '../../backup/support/devices';
import { copyToDisk } from '../../faults/support/disk-dependencies';
import { syncAll } from '../../teams/support/team-devices';
import { getFixturePath, zipDirectory } from '../support/fixture-files';
import { readDeviceContents, readSharedContents } from '../support/read-contents';
import { createSoloHistory } from './solo-history';
import { createTeamHistory } from './team-history';

const releaseName = process.argv[2];
if (!releaseName) throw new Error('expected the name of the release as the first argument');

function writeFixture(fileName: string, data: string | Uint8Array) {
  return writeFile(getFixturePath(releaseName, fileName), data);
}

function writeJsonFixture(fileName: string, value: unknown) {
  return writeFixture(fileName, `${JSON.stringify(value)}\n`);
}

async function writeDevice(deviceName: string, { client, dependencies }) {
  const { timeMs } = dependencies.clock.getTime();
  await writeJsonFixture(`${deviceName}.json`, { timeMs, contents: await readDeviceContents(client) });
  await withTemporaryDirectory(async (directory) => {
    await copyToDisk(dependencies, directory);
    await writeFixture(`${deviceName}.zip`, await zipDirectory(directory));
  });
}

/** Returns plain SQL, without the comments and the psql commands of pg_dump. */
function dumpDatabase({ environment }: TestServer) {
  const options = ['--no-owner', '--no-privileges', '--inserts', environment.DATABASE_URL];
  return execFileSync('pg_dump', options, { encoding: 'utf8' }).replace(
    /^(--.*|\\(un)?restrict .*|)\n/gm,
    '',
  );
}

async function writeSoloFixtures() {
  const microsoft = createFakeMicrosoft();
  const phone = await createSoloHistory(microsoft);
  await writeDevice('solo-device', phone);
  await writeFixture('solo-workspace-file.zip', await exportToBytes(phone.client));
  const driveFiles = [...microsoft.getDrive().files].map(([path, { bytes }]) => [path, bytes]);
  await writeFixture('onedrive.zip', zipSync(Object.fromEntries(driveFiles)));
}

async function writeTeamFixtures(server: TestServer) {
  const { owner, author, reader, shareLinkPath } = await createTeamHistory(server);
  await writeDevice('author-device', author);
  await writeDevice('reader-device', reader);
  await writeFixture('team-workspace-file.zip', await exportToBytes(owner.client));
  await writeFixture('server.sql', dumpDatabase(server));
  await writeFixture('server-media.zip', await zipDirectory(server.environment.MEDIA_DIRECTORY));
  await writeJsonFixture('server.json', {
    timeMs: server.clock.getTimeMs(),
    signingSecret: server.environment.SIGNING_SECRET,
    ownerEmail: owner.email,
    shareLinkPath,
    contents: await readSharedContents(owner.client),
  });

  await syncAll(author, reader);
  await writeJsonFixture('author-device-synced.json', await readDeviceContents(author.client));
  await writeJsonFixture('reader-device-synced.json', await readDeviceContents(reader.client));
}

// This fails if the directory exists: the fixtures of a release are never written again.
await mkdir(getFixturePath(releaseName));
await writeSoloFixtures();
const server = await startTestServer({
  environment: { SIGNING_SECRET: 'a signing secret for these fixtures only' },
});
// The server's clock starts where those of the devices stand.
server.clock.advanceTime(createFakeDependencies().clock.getTime().timeMs - Date.now());
try {
  await writeTeamFixtures(server);
} finally {
  await server.close();
}

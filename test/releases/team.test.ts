import { readFile } from 'node:fs/promises';

import { syncTeams } from '@sop/client';
import type { TestServer } from '@sop/dev-server/testing';
import { createFakeMicrosoft } from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import { createNewDevice, importBytes } from '../backup/support/devices';
import { createDevice } from '../teams/support/team-devices';
import { getFixturePath, readFixtureJson, RELEASE_NAMES } from './support/fixture-files';
import { readDeviceContents, readSharedContents } from './support/read-contents';
import { restoreDevice, restoreServer } from './support/restore-fixtures';

const DEVICE_NAMES = ['author-device', 'reader-device'];

/** Syncs the stored devices with `server`, in the generator's order. `pages` are the server's answers. */
async function syncStoredDevices(releaseName: string, server: TestServer) {
  const pages = [];
  // The stored address has the port of the generator's server.
  const fetchFromServer = async (url, request) => {
    const { pathname, search } = new URL(url);
    const response = await fetch(server.url + pathname + search, request);
    if (pathname.startsWith('/sync/')) pages.push(await response.clone().json());
    return response;
  };
  const author = await restoreDevice(releaseName, 'author-device', fetchFromServer);
  const reader = await restoreDevice(releaseName, 'reader-device', fetchFromServer);
  for (const { session } of [author, reader, author, reader]) await syncTeams(session);
  return { clients: { 'author-device': author.client, 'reader-device': reader.client }, pages };
}

/** In the copy that a team's backup opens as, the other members have new ids. */
function omitMemberIds(contents) {
  return JSON.parse(
    JSON.stringify(contents, (key, value) =>
      /(member|approver|editor)Ids?$/i.test(key) ? undefined : value,
    ),
  );
}

describe.each(RELEASE_NAMES)('a team of release %s', async (releaseName) => {
  const { contents, ownerEmail, shareLinkPath } = await readFixtureJson(releaseName, 'server.json');

  it.each(DEVICE_NAMES)('opens whole from %s, offline', async (deviceName) => {
    const { client, storedContents } = await restoreDevice(releaseName, deviceName);

    expect(await readDeviceContents(client)).toMatchObject(storedContents);
  });

  it.each(DEVICE_NAMES)('gives %s what a sync in that release gave it', async (deviceName) => {
    const { clients } = await syncStoredDevices(releaseName, await restoreServer(releaseName));

    expect(await readDeviceContents(clients[deviceName])).toMatchObject(
      await readFixtureJson(releaseName, `${deviceName}-synced.json`),
    );
  });

  it('syncs without a reset', async () => {
    const { pages } = await syncStoredDevices(releaseName, await restoreServer(releaseName));

    expect(new Set(pages.map(({ reset }) => reset))).toEqual(new Set([undefined]));
  });

  it('gives a new device everything that the server held', async () => {
    const device = await createDevice(await restoreServer(releaseName));

    await device.signIn('Plant Manager', ownerEmail);
    await device.sync();

    expect(await readSharedContents(device.client)).toMatchObject(contents);
  });

  it('still opens its share link', async () => {
    const { url } = await restoreServer(releaseName);

    const response = await fetch(url + shareLinkPath);

    expect(await response.text()).toContain('Read the casing gauge.');
  });

  it('opens whole from its workspace file', async () => {
    const bytes = await readFile(getFixturePath(releaseName, 'team-workspace-file.zip'));

    const { client } = await importBytes(await createNewDevice(createFakeMicrosoft()), bytes);

    expect(await readSharedContents(client)).toMatchObject(omitMemberIds(contents));
  });
});

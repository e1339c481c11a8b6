import { randomUUID } from 'node:crypto';

import { createApiCaller, createTeam, startTestServer } from '@sop/dev-server/testing';
import { SYNC_ENDPOINTS } from '@sop/domain';
import { afterAll, expect, it } from 'vitest';

import { buildEventChange, pullPage, pushChange, storeDraft } from './support/api-team';

const server = await startTestServer();
afterAll(() => server.close());
const secondInstance = await server.startInstance();

const WRITER_COUNT = 8;
const WRITE_COUNT = 15;

const createOwner = async () => createTeam(await server.signIn(undefined, 'Plant Manager'));
const connectMember = (member, app) => ({
  ...member,
  ...createApiCaller(app, { getHeaders: () => member.headers }),
});

/** Collects the paths of the fields and the ids of the events that following the cursor delivers. */
function createFollower(member) {
  const follower = {
    cursor: undefined,
    receivedKeys: new Set(),
    partialPageCount: 0,
    async pull() {
      const page = await pullPage(member, follower.cursor);
      follower.cursor = page.cursor;
      follower.partialPageCount += Number(page.hasMore);
      for (const { sopId, fields, events } of page.sops)
        for (const key of [...Object.keys(fields), ...events.map(({ id }) => id)])
          follower.receivedKeys.add(`${sopId} ${key}`);
      return page;
    },
    async pullToEnd() {
      while ((await follower.pull()).hasMore);
    },
  };
  return follower;
}

/** Adds a step, and returns the key under which a follower records it. */
async function addStep(member, sopId, since) {
  const path = `steps.${randomUUID()}.text`;
  const change = {
    id: randomUUID(),
    kind: 'draft',
    sopId,
    fields: { [path]: { value: 'Close V-2.', timestampMs: 1, deviceId: 'direct' } },
  };
  expect(await pushChange(member, change, since)).toBe('accepted');
  return `${sopId} ${path}`;
}

async function storeSops(member, sopCount) {
  const sopIds = [];
  while (sopIds.length < sopCount) sopIds.push((await storeDraft(member)).sopId);
  return sopIds;
}

/** Makes the server cut a page after each SOP, without the cost of sending that much. */
function inflateSops({ workspaceId }) {
  return server.database
    .updateTable('sops')
    .set({ byteCount: 10_000_000 })
    .where('workspaceId', '=', workspaceId)
    .execute();
}

it.each([
  ['one page', false],
  ['a page for each SOP', true],
])('skips no change of concurrent writers on two instances, with %s', async (_name, isPaged) => {
  const owner = await createOwner();
  const sopIds = await storeSops(owner, WRITER_COUNT);
  const { cursor } = await pullPage(owner);
  if (isPaged) await inflateSops(owner);
  const follower = createFollower(owner);

  const writtenKeys = [];
  let isWriting = true;
  const writing = Promise.all(
    sopIds.map(async (_sopId, writerIndex) => {
      const writer = connectMember(owner, writerIndex % 2 === 0 ? server.app : secondInstance.app);
      for (let index = 0; index < WRITE_COUNT; index += 1)
        writtenKeys.push(await addStep(writer, sopIds[(writerIndex + index) % sopIds.length], cursor));
    }),
  ).finally(() => (isWriting = false));
  while (isWriting) await follower.pull();
  await writing;
  await follower.pullToEnd();

  expect(follower.partialPageCount > 0).toBe(isPaged);
  expect(writtenKeys.filter((key) => !follower.receivedKeys.has(key))).toEqual([]);
});

it('skips no change to an SOP of an earlier page or of a later one', async () => {
  const owner = await createOwner();
  const sopIds = await storeSops(owner, 3);
  await inflateSops(owner);
  const follower = createFollower(owner);
  await follower.pull();

  const writtenKeys = [await addStep(owner, sopIds[0]), await addStep(owner, sopIds[2])];
  await follower.pullToEnd();

  expect([...follower.receivedKeys]).toEqual(expect.arrayContaining(writtenKeys));
  expect(follower.receivedKeys.size).toBe(sopIds.length + writtenKeys.length);
});

it('skips no SOP when one version is cut into several pages', async () => {
  const owner = await createOwner();
  const { workspaceId } = owner;
  const changes = [0, 1, 2].map(() => buildEventChange(owner, randomUUID(), { kind: 'sopCreated' }));
  await owner.call(SYNC_ENDPOINTS.push, {
    body: { workspaceId, since: (await pullPage(owner)).cursor, changes },
  });
  await inflateSops(owner);
  const follower = createFollower(owner);

  await follower.pullToEnd();

  expect([follower.partialPageCount, follower.receivedKeys.size]).toEqual([2, 3]);
});

// The changes of a push, and of the pushes that share its commit, see each other before any is stored.
import { randomUUID } from 'node:crypto';

import { startTestServer } from '@sop/dev-server/testing';
import { applyFieldChanges, SYNC_ENDPOINTS } from '@sop/domain';
import pg from 'pg';
import { afterAll, expect, it, vi } from 'vitest';

import {
  buildEventChange,
  buildFields,
  createApiTeam,
  pullPage,
  pullSop,
  pushChange,
  pushFields,
  storeDraft,
} from './support/api-team';

const server = await startTestServer();
afterAll(() => server.close());

const { founder, owner, author, reader } = await createApiTeam(server);

const buildDraftChange = (sopId, fields) => ({ id: randomUUID(), kind: 'draft', sopId, fields });

const buildSopChanges = (sopId, code) => [
  buildEventChange(author, sopId, { kind: 'sopCreated' }),
  buildDraftChange(sopId, buildFields({ code })),
];

const editFields = (fields, changes) => applyFieldChanges(fields, changes, { deviceId: 'direct', timeMs: 0 });

async function pushChanges(changes) {
  const { cursor } = await pullPage(author);
  return author.call(SYNC_ENDPOINTS.push, {
    body: { workspaceId: author.workspaceId, since: cursor, changes },
  });
}

const pullCode = async (sopId) => (await pullSop(author, sopId)).fields.code.value;

it('gives different codes to the SOPs of one push that have the same', async () => {
  const sopIds = [randomUUID(), randomUUID(), randomUUID()];

  await pushChanges(sopIds.flatMap((sopId) => buildSopChanges(sopId, 'SOP-100')));

  expect(await Promise.all(sopIds.map(pullCode))).toEqual(['SOP-100', 'SOP-101', 'SOP-102']);
});

it('lets an SOP take the code that another gave up earlier in the push', async () => {
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  await pushChanges(buildSopChanges(firstId, 'MNT-1'));
  const { fields } = await pullSop(author, firstId);

  await pushChanges([
    buildDraftChange(firstId, editFields(fields, { code: 'MNT-2' })),
    ...buildSopChanges(secondId, 'MNT-1'),
  ]);

  expect(await pullCode(secondId)).toBe('MNT-1');
});

it('finds a taken code that has a lone surrogate', async () => {
  const secondId = randomUUID();
  await pushChanges(buildSopChanges(randomUUID(), 'P-\ud83d'));

  await pushChanges(buildSopChanges(secondId, 'P-\ud83d'));

  expect(await pullCode(secondId)).toMatch(/^SOP-\d+$/);
});

it('sends only the edited field to a device that has the others', async () => {
  const { sopId } = await storeDraft(author);
  const fields = buildFields({ title: 'Pump P-3', purpose: 'Isolate' });
  await pushFields(author, sopId, fields);
  const { cursor } = await pullPage(owner);
  const { title } = editFields(fields, { title: 'Pump P-4' });

  await pushFields(author, sopId, { title });

  expect((await pullPage(owner, cursor)).sops).toEqual([{ sopId, fields: { title }, events: [] }]);
});

it('keeps no replaced value in the database', async () => {
  const { sopId } = await storeDraft(author);
  let fields = {};

  for (const title of ['First', 'Second', 'Third']) {
    fields = editFields(fields, { title });
    await pushFields(author, sopId, fields);
  }

  const rows = await server.database
    .selectFrom('draftParts')
    .selectAll()
    .where('sopId', '=', sopId)
    .execute();
  expect(rows).toMatchObject([{ entriesJson: expect.stringContaining('Third') }]);
});

it('answers each of several simultaneous pushes by the roles of its own member', async () => {
  const members = [founder, author, reader, owner, reader];
  const pages = await Promise.all(members.map((member) => pullPage(member)));

  const answers = await Promise.all(
    members.map((member, index) =>
      pushChange(member, buildEventChange(member, randomUUID(), { kind: 'sopCreated' }), pages[index].cursor),
    ),
  );

  expect(answers).toEqual(['accepted', 'accepted', 'role_missing', 'accepted', 'role_missing']);
});

it('stores 100 new SOPs in fewer statements than there are SOPs', async () => {
  const changes = Array.from({ length: 100 }, (_value, index) => buildSopChanges(randomUUID(), `B-${index}`));
  const query = vi.spyOn(pg.Client.prototype, 'query');

  await pushChanges(changes.flat());

  expect(query.mock.calls.length).toBeLessThan(100);
  query.mockRestore();
});

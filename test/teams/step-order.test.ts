import { getDraftContent, updateDraft } from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { buildStep, createDraftSop } from '@sop/fakes';
import { afterAll, expect, it } from 'vitest';

import { createMemberDevice, createOwnerDevice, syncAll } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

const buildStepsWithIds = (ids) => ids.map((id) => buildStep({ id, text: `Step ${id}.` }));

function reorderSteps({ client }, sopId, ids) {
  return updateDraft(client, sopId, (content) => ({ ...content, steps: buildStepsWithIds(ids) }));
}

it('keeps the most recent reorder, although the earlier one syncs last', async () => {
  const owner = await createOwnerDevice(server);
  const author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  const sopId = await createDraftSop(author.client, { steps: buildStepsWithIds(['a', 'b', 'c']) });
  await syncAll(author, owner);
  await reorderSteps(author, sopId, ['b', 'a', 'c']);
  owner.dependencies.clock.advance(1000);
  await reorderSteps(owner, sopId, ['c', 'b', 'a']);

  await syncAll(owner, author);

  for (const { client } of [owner, author])
    expect((await getDraftContent(client, sopId)).steps.map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

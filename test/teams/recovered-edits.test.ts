import { getDraftEditor, listRecoveredItems } from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { MS_PER_DAY } from '@sop/domain';
import { createDraftSop } from '@sop/fakes';
import { afterAll, expect, it } from 'vitest';

import { createMemberDevice, createOwnerDevice, setRoles } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

it('shows the last text that a new reader typed, even when their clock has gone back', async () => {
  const owner = await createOwnerDevice(server);
  const author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  const editor = await getDraftEditor(author.client, await createDraftSop(author.client));
  await author.sync();
  await setRoles(owner, author, ['reader']);
  await author.sync();

  for (const title of ['Wait 5 minutes', 'Wait 10 minutes']) {
    editor.edit((content) => ({ ...content, title }));
    await editor.flush();
    author.dependencies.clock.advance(-MS_PER_DAY);
  }

  expect(await listRecoveredItems(author.client)).toMatchObject([
    { editedContent: { title: 'Wait 10 minutes' } },
  ]);
});

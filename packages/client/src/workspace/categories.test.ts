import { createApprovedSop, createTestClient } from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { getRevisionView } from '../sops/revision-view';
import { addCategory, removeCategory, renameCategory } from './categories';

let client;
let category;
let sopId;
beforeEach(async () => {
  client = await createTestClient();
  category = await addCategory(client, 'Line 2');
  sopId = await createApprovedSop(client, { category });
});

it('shows a new name on an approved SOP without changing its content', async () => {
  await renameCategory(client, category.id, 'Bottling');

  expect(await getRevisionView(client, sopId)).toMatchObject({
    category: { name: 'Bottling' },
    content: { category: { name: 'Line 2' } },
  });
});

it('leaves an SOP without a category when its category is removed', async () => {
  await removeCategory(client, category.id);

  expect((await getRevisionView(client, sopId)).category).toBeNull();
});

it('rejects a name that differs from another only in case and spacing', async () => {
  await expect(addCategory(client, ' line  2')).rejects.toMatchObject({ reason: 'name_taken' });
});

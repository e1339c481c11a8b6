import {
  createApprovedSop,
  createDraftSop,
  createFakeDependencies,
  createTestClient,
  reviseSop,
} from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { updateDraft } from '../sops/drafts';
import { archiveSop, deleteSop } from '../sops/lifecycle';
import { getRevisionView } from '../sops/revision-view';
import { suspendRevision } from '../sops/revisions';
import { addCategory } from '../workspace/categories';
import { listLibraryRows, listTags, setFavourite } from './library-query';

let dependencies;
let client;
beforeEach(async () => {
  dependencies = createFakeDependencies();
  client = await createTestClient(dependencies);
});

const listTitles = async (query = {}) => (await listLibraryRows(client, query)).map((row) => row.title);

it('lists the last edited SOP first', async () => {
  const sopId = await createDraftSop(client, { title: 'Older' });
  await createDraftSop(client, { title: 'Newer' });
  dependencies.clock.advance(1000);

  await updateDraft(client, sopId, (content) => ({ ...content, purpose: 'Edited' }));

  expect(await listTitles()).toEqual(['Older', 'Newer']);
});

it('sorts titles by number and without regard to case or accents', async () => {
  for (const title of ['pump 10', 'Pump 9', 'Évaporator']) await createDraftSop(client, { title });

  expect(await listTitles({ sort: 'title' })).toEqual(['Évaporator', 'Pump 9', 'pump 10']);
});

it('hides archived SOPs unless the filter asks for them', async () => {
  await archiveSop(client, await createDraftSop(client, { title: 'Old press' }));

  expect([await listTitles(), await listTitles({ status: 'archived' })]).toEqual([[], ['Old press']]);
});

it('counts an SOP as approved while its next revision is a draft', async () => {
  await reviseSop(client, await createApprovedSop(client), { title: 'Revised' });
  await createDraftSop(client, { title: 'Never approved' });

  expect(await listTitles({ status: 'approved' })).toEqual(['Revised']);
});

it('does not count a suspended SOP as approved', async () => {
  const sopId = await createApprovedSop(client);

  await suspendRevision(client, sopId, (await getRevisionView(client, sopId)).revision.id, 'Wrong breaker.');

  expect(await listTitles({ status: 'approved' })).toEqual([]);
});

it('filters by category', async () => {
  const category = await addCategory(client, 'Line 2');
  await createDraftSop(client, { title: 'Filler', category });
  await createDraftSop(client, { title: 'Boiler' });

  expect(await listTitles({ categoryId: category.id })).toEqual(['Filler']);
});

it('filters by tag in any letter case', async () => {
  await createDraftSop(client, { title: 'Filler', tags: ['Weekly'] });
  await createDraftSop(client, { title: 'Boiler' });

  expect(await listTitles({ tag: 'weekly' })).toEqual(['Filler']);
});

it('filters by favourite', async () => {
  await setFavourite(client, await createDraftSop(client, { title: 'Filler' }), true);
  await createDraftSop(client, { title: 'Boiler' });

  expect(await listTitles({ isFavouriteOnly: true })).toEqual(['Filler']);
});

it('lists each tag once, without those of deleted SOPs', async () => {
  await createDraftSop(client, { tags: ['Weekly', 'pumps'] });
  await createDraftSop(client, { tags: ['weekly'] });
  await deleteSop(client, await createDraftSop(client, { tags: ['obsolete'] }));

  expect(await listTags(client)).toEqual(['pumps', 'Weekly']);
});

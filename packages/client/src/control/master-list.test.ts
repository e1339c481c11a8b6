import { MS_PER_DAY } from '@sop/domain';
import {
  createApprovedSop,
  createDraftSop,
  createFakeDependencies,
  createTestClient,
  reviseSop,
  suspendApprovedRevision,
} from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { archiveSop, deleteSop, purgeExpiredSops } from '../sops/lifecycle';
import { listMasterListEntries } from './master-list';

let dependencies, client;
beforeEach(async () => {
  dependencies = createFakeDependencies();
  client = await createTestClient(dependencies);
});

it('lists every SOP by code, then the purged ones', async () => {
  await deleteSop(client, await createApprovedSop(client, { code: 'A-1' }));
  dependencies.clock.advance(31 * MS_PER_DAY);
  await purgeExpiredSops(client);
  await deleteSop(client, await createApprovedSop(client, { code: 'A-10' }));
  await archiveSop(client, await createApprovedSop(client, { code: 'A-9' }));
  await suspendApprovedRevision(client, await createApprovedSop(client, { code: 'A-3' }));
  await createDraftSop(client, { code: 'A-2' });

  const entries = await listMasterListEntries(client);

  expect(entries.map(({ code, status }) => `${code} ${status}`)).toEqual([
    'A-2 draft',
    'A-3 suspended',
    'A-9 archived',
    'A-10 deleted',
    'A-1 purged',
  ]);
});

it('describes the approved revision while another is a draft', async () => {
  await reviseSop(client, await createApprovedSop(client, { title: 'Approved title' }), {
    title: 'Draft title',
  });

  expect(await listMasterListEntries(client)).toMatchObject([
    {
      title: 'Approved title',
      status: 'approved',
      revisionNumber: 1,
      openRevisionNumber: 2,
      reviewDueDate: '2028-01-10',
    },
  ]);
});

import { createApprovedSop, createDraftSop, createFakeDependencies, createTestClient } from '@sop/fakes';
import { expect, it, vi } from 'vitest';

import { countPurgedSops } from '../control/master-list';
import { getRevisionView } from '../sops/revision-view';
import { listLibraryRows, listTags } from './library-query';
import { countLibraryTasks } from './library-tasks';

/** Returns the steps of the query plans of every `select` and `with` that `action` runs. */
async function listPlanSteps(action) {
  const dependencies = createFakeDependencies();
  const client = await createTestClient(dependencies);
  const sopId = await createApprovedSop(client);
  const execute = vi.spyOn(dependencies.sqlConnection, 'execute');
  await action(client, sopId);
  const steps = [];
  for (const [sql, parameters] of execute.mock.calls.filter(([text]) => /^\s*(select|with)\b/.test(text)))
    steps.push(...(await execute(`explain query plan ${sql}`, parameters)));
  return steps.map(({ detail }) => detail);
}

it.each([
  ['creating an SOP', (client) => createDraftSop(client)],
  ['opening an SOP', (client, sopId) => getRevisionView(client, sopId)],
  ['counting the purged SOPs', (client) => countPurgedSops(client)],
])('scans no table that grows with the library for %s', async (_name, action) => {
  const steps = await listPlanSteps(action);

  expect(
    steps.filter((step) =>
      /^SCAN (events|drafts|sop_codes|library_rows)(?! USING INDEX tombstones)/.test(step),
    ),
  ).toEqual([]);
});

it('filters by "unsigned" through its index', async () => {
  const steps = await listPlanSteps((client) => listLibraryRows(client, { task: 'unsigned' }));

  expect(steps).toContainEqual(expect.stringContaining('INDEX unsigned_library_rows'));
});

it('counts the tasks without a subquery for each SOP', async () => {
  expect(await listPlanSteps(countLibraryTasks)).toHaveLength(1);
});

it('lists the tags from a covering index', async () => {
  expect(await listPlanSteps(listTags)).toContainEqual(
    expect.stringContaining('COVERING INDEX library_tags_by_tag'),
  );
});

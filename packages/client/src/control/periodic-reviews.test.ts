import { MS_PER_DAY } from '@sop/domain';
import {
  createApprovedSop,
  createFakeDependencies,
  createTestClient,
  reviewApprovedRevision,
  reviseSop,
} from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { listLibraryRows } from '../library/library-query';
import { countLibraryTasks } from '../library/library-tasks';
import { archiveSop } from '../sops/lifecycle';

let dependencies, client, sopId;
beforeEach(async () => {
  dependencies = createFakeDependencies();
  client = await createTestClient(dependencies);
  sopId = await createApprovedSop(client);
});

const advanceDays = (dayCount) => dependencies.clock.advance(dayCount * MS_PER_DAY);
const listStatuses = async (query = {}) =>
  (await listLibraryRows(client, query)).map((row) => row.reviewStatus);

it.each([
  [334, [], []],
  [335, ['due'], []],
  [365, ['due'], []],
  [366, ['overdue'], ['overdue']],
  [-2, [], []],
  [-3650, ['due'], []],
])(
  '%i days after the approval, lists %j as due and %j as overdue',
  async (dayCount, expectedDue, expectedOverdue) => {
    advanceDays(dayCount);

    expect(await listStatuses({ task: 'review_due' })).toEqual(expectedDue);
    expect(await listStatuses({ task: 'review_overdue' })).toEqual(expectedOverdue);
  },
);

it('counts the rows of each filter', async () => {
  advanceDays(20);
  await createApprovedSop(client);
  advanceDays(350);
  await createApprovedSop(client);

  expect(await countLibraryTasks(client)).toEqual({ review_due: 2, review_overdue: 1, unsigned: 3 });
});

it('clears an overdue review when one is recorded', async () => {
  advanceDays(400);

  await reviewApprovedRevision(client, sopId);

  expect(await listStatuses()).toEqual(['scheduled']);
});

it('lists an SOP as due when its review asks for a revision', async () => {
  await reviewApprovedRevision(client, sopId, { outcome: 'revision_needed', findings: 'New valve.' });

  expect(await listStatuses({ task: 'review_due' })).toEqual(['due']);
});

it('does not apply the interval of a draft', async () => {
  await reviseSop(client, sopId, { documentType: 'maintenance', reviewIntervalMonths: 60 });

  advanceDays(400);

  expect(await listStatuses()).toEqual(['overdue']);
});

it('has no review for an archived SOP', async () => {
  await archiveSop(client, sopId);

  advanceDays(400);

  expect(await listStatuses({ location: 'archive' })).toEqual([null]);
});

it('refuses the review of a lockout without an inspection', async () => {
  await expect(reviewApprovedRevision(client, sopId, { inspection: null })).rejects.toMatchObject({
    reason: 'content_invalid',
  });
});

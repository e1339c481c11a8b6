import { openSession, setDisplayName, startSoloWorkspace } from '@sop/client';
import { useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/support/fake-services';
import { ClientProvider, COVERED_RELOAD_DELAY_MS, getClientQueryKey } from './client-provider';
import { COVERABLE_QUERY_META } from './reload-queries';

beforeEach(() => jest.useFakeTimers());

async function runStep(step) {
  await act(async () => {
    await step();
    await jest.advanceTimersByTimeAsync(1);
  });
}

/** Observes a query whose reads stay pending until the test settles them. */
async function renderQuery({ meta, isInitiallyEnabled = true } = {}) {
  const session = await openSession(createFakeServices().services);
  const client = await startSoloWorkspace(session);
  const reads = [];
  const { result, rerender } = renderHook(
    ({ isEnabled }) => ({
      ...useQuery({
        queryKey: [...getClientQueryKey(client), 'status'],
        queryFn: () => new Promise((resolve, reject) => reads.push({ resolve, reject })),
        enabled: isEnabled,
        meta,
      }),
    }),
    {
      initialProps: { isEnabled: isInitiallyEnabled },
      wrapper: ({ children }) => <ClientProvider session={session}>{children}</ClientProvider>,
    },
  );
  return {
    result,
    reads,
    commit: () => runStep(() => setDisplayName(client, 'Dana Ortiz')),
    resolveRead: (index, value) => runStep(() => reads[index].resolve(value)),
    rejectRead: (index) => runStep(() => reads[index].reject(new Error('not found'))),
    setEnabled: (isEnabled) => runStep(() => rerender({ isEnabled })),
  };
}

it('shows the result of a read that a commit overlaps', async () => {
  const { result, commit, resolveRead } = await renderQuery();

  await commit();
  await resolveRead(0, 'approved');

  expect(result.current.data).toBe('approved');
});

it('shows the new state after a read that a commit overlaps', async () => {
  const { result, commit, resolveRead } = await renderQuery();

  await commit();
  await resolveRead(0, 'approved');
  await resolveRead(1, 'suspended');

  expect(result.current.data).toBe('suspended');
});

it('repeats a read once for all the commits that overlap it', async () => {
  const { reads, commit, resolveRead } = await renderQuery();

  await commit();
  await commit();
  await commit();
  await resolveRead(0, 'approved');
  await resolveRead(1, 'suspended');

  expect(reads).toHaveLength(2);
});

it('repeats a repeated read that another commit overlaps', async () => {
  const { result, commit, resolveRead } = await renderQuery();

  await commit();
  await resolveRead(0, 'draft');
  await commit();
  await resolveRead(1, 'approved');
  await resolveRead(2, 'suspended');

  expect(result.current.data).toBe('suspended');
});

it('repeats a failed read that a commit overlaps', async () => {
  const { result, commit, rejectRead, resolveRead } = await renderQuery();

  await commit();
  await rejectRead(0);
  await resolveRead(1, 'approved');

  expect(result.current.data).toBe('approved');
});

it('repeats the overlapped read of a disabled query only when it is enabled again', async () => {
  const { reads, commit, resolveRead, setEnabled } = await renderQuery();
  await setEnabled(false);
  await commit();
  await resolveRead(0, 'approved');
  const disabledReadCount = reads.length;

  await setEnabled(true);

  expect([disabledReadCount, reads.length]).toEqual([1, 2]);
});

describe('a covered screen', () => {
  async function renderCoveredQuery(meta) {
    const query = await renderQuery({ meta });
    await query.resolveRead(0, 'approved');
    await query.setEnabled(false);
    return query;
  }

  function advanceTime(durationMs) {
    return runStep(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  it('has the new state before it gets the focus again', async () => {
    const { result, commit, resolveRead } = await renderCoveredQuery(COVERABLE_QUERY_META);

    await commit();
    await advanceTime(COVERED_RELOAD_DELAY_MS);
    await resolveRead(1, 'suspended');

    expect(result.current.data).toBe('suspended');
  });

  it('is not read while commits continue', async () => {
    const { reads, commit } = await renderCoveredQuery(COVERABLE_QUERY_META);

    for (let commitCount = 0; commitCount < 4; commitCount += 1) {
      await commit();
      await advanceTime(COVERED_RELOAD_DELAY_MS / 2);
    }

    expect(reads).toHaveLength(1);
  });

  it('does not read a query that is disabled for another reason', async () => {
    const { reads, commit } = await renderCoveredQuery(undefined);

    await commit();
    await advanceTime(COVERED_RELOAD_DELAY_MS);

    expect(reads).toHaveLength(1);
  });

  it('does not read a query that was never enabled', async () => {
    const { reads, commit } = await renderQuery({ meta: COVERABLE_QUERY_META, isInitiallyEnabled: false });

    await commit();
    await advanceTime(COVERED_RELOAD_DELAY_MS);

    expect(reads).toHaveLength(0);
  });
});

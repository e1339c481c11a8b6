import { createFakeDependencies, createTestClient } from '@sop/fakes';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { runTransaction, subscribeToCommits } from '../client';
import { ServerError } from '../server/server-error';
import { enqueueJobs, listJobs, makeJobsDue } from './job-queue';
import { runJobsUntilAborted } from './job-runner';

let client;
let controller;
beforeEach(async () => {
  vi.useFakeTimers();
  client = await createTestClient({
    ...createFakeDependencies(),
    clock: { getTime: () => ({ timeMs: Date.now(), utcOffsetMinutes: 0 }) },
  });
  controller = new AbortController();
});
afterEach(() => {
  controller.abort();
  vi.useRealTimers();
});

const enqueue = (...subjectIds) =>
  runTransaction(client, (transaction) => enqueueJobs(transaction, 'upload', subjectIds));
const failAlways = () => Promise.reject(new ServerError('unreachable', 'no route'));

async function startRunner(handler) {
  void runJobsUntilAborted(client, 'upload', handler, controller.signal);
  await vi.advanceTimersByTimeAsync(0);
}

it('retries after 30 s, 2 min, then every 10 min', async () => {
  const startMs = Date.now();
  const attemptTimesS = [];
  await enqueue('photo');
  await startRunner(() => {
    attemptTimesS.push((Date.now() - startMs) / 1000);
    return failAlways();
  });

  await vi.advanceTimersByTimeAsync(1400_000);

  expect(attemptTimesS).toEqual([0, 30, 150, 750, 1350]);
});

it('runs the other jobs while one keeps failing', async () => {
  await enqueue('damaged', 'sound');

  await startRunner((subjectId) => (subjectId === 'damaged' ? failAlways() : Promise.resolve()));

  expect(await listJobs(client, 'upload')).toMatchObject([
    { subjectId: 'damaged', failureReason: 'unreachable' },
  ]);
});

it('retries at once when the jobs are made due', async () => {
  const handler = vi.fn(failAlways);
  await enqueue('photo');
  await startRunner(handler);

  await makeJobsDue(client);
  await vi.advanceTimersByTimeAsync(0);

  expect(handler).toHaveBeenCalledTimes(2);
});

it('runs a job again that was queued again while it failed', async () => {
  const handler = vi
    .fn()
    .mockImplementationOnce(() => enqueue('photo').then(failAlways))
    .mockResolvedValue(undefined);
  await enqueue('photo');

  await startRunner(handler);

  expect(await listJobs(client, 'upload')).toEqual([]);
});

it('does not wait for a clock that has gone back', async () => {
  const handler = vi.fn(failAlways);
  await enqueue('photo');
  await startRunner(handler);

  vi.setSystemTime(Date.now() - 86_400_000);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(handler).toHaveBeenCalledTimes(2);
});

it('pauses between the runs of a job that repeats', async () => {
  const handler = vi.fn(async () => ({ repeatAfterMs: 500 }));
  await enqueue('photo');
  await startRunner(handler);

  await vi.advanceTimersByTimeAsync(1900);

  expect(handler).toHaveBeenCalledTimes(4);
});

it('commits nothing for a job that keeps repeating', async () => {
  await enqueue('photo');
  await startRunner(async () => ({ repeatAfterMs: 500 }));
  const onCommit = vi.fn();
  subscribeToCommits(client, onCommit);

  await vi.advanceTimersByTimeAsync(2000);

  expect(onCommit).not.toHaveBeenCalled();
});

it('ends the pause of a repeating job when the jobs are made due', async () => {
  const handler = vi.fn(async () => ({ repeatAfterMs: 500 }));
  await enqueue('photo');
  await startRunner(handler);

  await makeJobsDue(client);
  await vi.advanceTimersByTimeAsync(0);

  expect(handler).toHaveBeenCalledTimes(2);
});

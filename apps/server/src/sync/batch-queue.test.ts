import { expect, it } from 'vitest';

import { createBatchQueue } from './batch-queue';

/** A batch fails when it holds "bad" or "outage". Otherwise its result is its items. */
function createQueue() {
  const batches = [];
  const enqueue = createBatchQueue({
    async processBatch(_key, items) {
      batches.push(items);
      const failure = items.find((item) => item === 'bad' || item === 'outage');
      if (failure) throw new Error(failure);
      return items;
    },
    getItemSize: (item) => item.length,
    maxBatchSize: 10,
    isSharedError: (error) => error.message === 'outage',
  });
  const enqueueAll = (...items) => Promise.allSettled(items.map((item) => enqueue('key', item)));
  return { batches, enqueue, enqueueAll };
}

it('runs the items that arrive during a batch together, in order', async () => {
  const { batches, enqueueAll } = createQueue();

  await enqueueAll('a', 'b', 'c');

  expect(batches).toEqual([['a'], ['b', 'c']]);
});

it('does not make one key wait for another', () => {
  const { batches, enqueue } = createQueue();

  void enqueue('first', 'a');
  void enqueue('second', 'b');

  expect(batches).toEqual([['a'], ['b']]);
});

it('ends a batch at its maximum size, and runs a larger item alone', async () => {
  const { batches, enqueueAll } = createQueue();

  await enqueueAll('a', 'bbbbbb', 'cccc', 'd', 'eeeeeeeeeee');

  expect(batches).toEqual([['a'], ['bbbbbb', 'cccc'], ['d'], ['eeeeeeeeeee']]);
});

it('rejects only the item that made its batch fail', async () => {
  const outcomes = await createQueue().enqueueAll('a', 'b', 'bad', 'c');

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
});

it('rejects a whole batch at once after a shared error', async () => {
  const outcomes = await createQueue().enqueueAll('a', 'b', 'outage');

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected']);
});

interface Entry<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface BatchOptions<Item, Result> {
  /** Every item resolves with its batch's result. Running an item again must be harmless. */
  processBatch(key: string, items: Item[]): Promise<Result>;
  getItemSize(item: Item): number;
  /** A batch stops before the item that would take it past this size. It has at least one item. */
  maxBatchSize: number;
  /** Returns true for an error that every item would meet alone too. */
  isSharedError(error: unknown): boolean;
}

/**
 * Returns a function that queues an item under a key. One batch runs at a time for each key, and holds the
 * items that arrived during the one before. The items of a failed batch run again one by one.
 */
export function createBatchQueue<Item, Result>({
  processBatch,
  getItemSize,
  maxBatchSize,
  isSharedError,
}: BatchOptions<Item, Result>): (key: string, item: Item) => Promise<Result> {
  const queuesByKey = new Map<string, Entry<Item, Result>[]>();

  async function runBatch(key: string, entries: Entry<Item, Result>[]): Promise<void> {
    try {
      const result = await processBatch(
        key,
        entries.map(({ item }) => item),
      );
      for (const { resolve } of entries) resolve(result);
    } catch (error) {
      if (entries.length === 1 || isSharedError(error)) for (const { reject } of entries) reject(error);
      else for (const entry of entries) await runBatch(key, [entry]);
    }
  }

  function takeBatch(queue: Entry<Item, Result>[]): Entry<Item, Result>[] {
    let batchSize = 0;
    const overflowIndex = queue.findIndex(({ item }, index) => {
      batchSize += getItemSize(item);
      return index > 0 && batchSize > maxBatchSize;
    });
    return queue.splice(0, overflowIndex < 0 ? queue.length : overflowIndex);
  }

  async function drainQueue(key: string, queue: Entry<Item, Result>[]): Promise<void> {
    queuesByKey.set(key, queue);
    while (queue.length > 0) await runBatch(key, takeBatch(queue));
    queuesByKey.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const entry = { item, resolve, reject };
      const queue = queuesByKey.get(key);
      if (queue) queue.push(entry);
      else void drainQueue(key, [entry]);
    });
}

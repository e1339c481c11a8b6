import { ApiError } from '../http/api-error';

const MAX_TASK_COUNT_PER_USER = 2;

/** Counts the running tasks of one instance. It refuses rather than queues, because a phone retries its jobs. */
export interface ConcurrencyLimiter {
  /** Throws `rate_limited` when `runTask` would. */
  requireCapacity(userId: string): void;
  runTask<Result>(userId: string, task: () => Promise<Result>): Promise<Result>;
}

export function createConcurrencyLimiter(maxTaskCount: number): ConcurrencyLimiter {
  const runningTasks = new Set<{ userId: string }>();

  function requireCapacity(userId: string): void {
    if (runningTasks.size >= maxTaskCount) {
      throw new ApiError('rate_limited', `the instance has ${maxTaskCount} such requests in progress`);
    }
    if ([...runningTasks].filter((task) => task.userId === userId).length >= MAX_TASK_COUNT_PER_USER) {
      throw new ApiError('rate_limited', `the user has ${MAX_TASK_COUNT_PER_USER} such requests in progress`);
    }
  }

  return {
    requireCapacity,
    async runTask(userId, task) {
      requireCapacity(userId);
      const runningTask = { userId };
      runningTasks.add(runningTask);
      try {
        return await task();
      } finally {
        runningTasks.delete(runningTask);
      }
    },
  };
}

/**
 * Runs `task` with a signal that aborts when `signal` does or after `timeoutMs`, and rejects at that moment
 * even if `task` ignores it. On Node 20, AbortSignal.any() can lose an AbortSignal.timeout() to garbage collection.
 */
export async function runWithTimeout<Result>(
  { timeoutMs, signal }: { timeoutMs: number; signal: AbortSignal },
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  const controller = new AbortController();
  let abortTask = (_error: Error): void => {};
  const abortion = new Promise<never>((_resolve, reject) => {
    abortTask = (error) => {
      reject(error);
      controller.abort(error);
    };
  });
  const onAbort = (): void => abortTask(new Error('the request was aborted'));
  const timer = setTimeout(() => abortTask(new Error(`no result within timeoutMs ${timeoutMs}`)), timeoutMs);
  signal.addEventListener('abort', onAbort);
  try {
    return await Promise.race([abortion, task(controller.signal)]);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', onAbort);
  }
}

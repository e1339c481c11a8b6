import type { FastifyInstance } from 'fastify';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** `signal` aborts at shutdown. Every instance runs the task, so it must be safe to run concurrently. */
  run(signal: AbortSignal): Promise<void>;
}

/** Runs `task` when `app` is ready, then `intervalMs` after each run ends. Closing `app` waits for the current run. */
export function registerPeriodicTask(app: FastifyInstance, task: PeriodicTask): void {
  const shutdown = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentRun = Promise.resolve();

  function startRun(): void {
    currentRun = task
      .run(shutdown.signal)
      .catch((error: unknown) => app.log.error({ err: error, task: task.name }, 'periodic task failed'))
      .then(() => {
        if (!shutdown.signal.aborted) timer = setTimeout(startRun, task.intervalMs);
      });
  }

  app.addHook('onReady', async () => startRun());
  app.addHook('preClose', async () => {
    shutdown.abort();
    clearTimeout(timer);
    await currentRun;
  });
}

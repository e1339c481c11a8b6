import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import type { Environment } from '@sop/server';

const MAIN_PATH = fileURLToPath(new URL('../../../../apps/server/src/main.ts', import.meta.url));
const POLL_INTERVAL_MS = 20;

export interface ServerProcess {
  kill(signal: NodeJS.Signals): void;
  waitForExit(): Promise<{ exitCode: number | null; output: string }>;
  /** Resolves with the first match in what the process has printed, and rejects if it exits without one. */
  waitForOutput(pattern: RegExp): Promise<string>;
  waitForUrl(): Promise<string>;
}

/** Runs the production entry point in a process of its own, with only the variables of `environment`. */
export function spawnServer(environment: Environment): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { ...environment, NODE_ENV: 'production' },
  });
  let output = '';
  let isClosed = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += String(chunk)));
  const exit: ReturnType<ServerProcess['waitForExit']> = new Promise((resolve) =>
    child.once('close', (exitCode) => {
      isClosed = true;
      resolve({ exitCode, output });
    }),
  );

  async function waitForOutput(pattern: RegExp): Promise<string> {
    while (!pattern.test(output) && !isClosed) await sleep(POLL_INTERVAL_MS);
    const match = pattern.exec(output);
    if (!match) throw new Error(`the server exited without printing ${String(pattern)}: ${output}`);
    return match[0];
  }

  return {
    kill: (signal) => void child.kill(signal),
    waitForExit: () => exit,
    waitForOutput,
    waitForUrl: () => waitForOutput(/http:\/\/127\.0\.0\.1:\d+(?=")/),
  };
}

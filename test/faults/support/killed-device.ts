import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { openSession, rollBackInterruptedLoad } from '@sop/client';
import type { FakeSessionDependencies } from '@sop/fakes';
import { expect, onTestFinished } from 'vitest';

import type { DEVICE_ACTIONS } from './device-actions';
import { copyToDisk, createDiskDependencies } from './disk-dependencies';

interface KillOptions {
  actionName: keyof typeof DEVICE_ACTIONS;
  input?: unknown;
  killIndex: number;
}

/** Runs an action on a copy of a device, in a process that is killed at `killIndex`, and starts that copy again. */
export async function killAndRestart(dependencies: FakeSessionDependencies, options: KillOptions) {
  const directory = await mkdtemp(join(tmpdir(), 'sop-device-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await copyToDisk(dependencies, directory);

  const child = fork(new URL('device-process.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  child.send({ directory, ...options });
  const [output, [exitCode, signal]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  expect(signal ?? exitCode).toBeOneOf(['SIGKILL', 0]);

  const session = await openSession(await createDiskDependencies(directory));
  await rollBackInterruptedLoad(session);
  return {
    directory,
    isKilled: signal !== null,
    savedValues: output.split('\n').filter(Boolean),
    session,
    /** The workspace on screen. */
    get client() {
      return session.store.getState().client;
    },
  };
}

/**
 * Calls `runScenario` with the index of every `stride`th write, until its process finishes before that write.
 * A process takes seconds to start, so only KILL_AT_EVERY_WRITE=1 tries them all.
 */
export async function forEachKillIndex(
  stride: number,
  runScenario: (killIndex: number) => Promise<{ isKilled: boolean }>,
) {
  const getKillIndex = (killCount: number) =>
    process.env.KILL_AT_EVERY_WRITE ? killCount : (killCount + 1) * stride;
  let killCount = 0;
  while ((await runScenario(getKillIndex(killCount))).isKilled) killCount += 1;
  expect(killCount).toBeGreaterThan(0);
}

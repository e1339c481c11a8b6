import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { createExpoEnvironment } from '@sop/preview/server';

export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs an installed Expo command in apps/mobile and returns its standard output. Throws on a non-zero exit. */
export function runMobileCommand(command: string, commandArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', command, ...commandArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...createExpoEnvironment() },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

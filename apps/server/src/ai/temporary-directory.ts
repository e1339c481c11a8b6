import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Creates a directory that only this user can read, and removes it with its files after `useDirectory`. */
export async function withTemporaryDirectory<Result>(
  useDirectory: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'sop-audio-'));
  try {
    return await useDirectory(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

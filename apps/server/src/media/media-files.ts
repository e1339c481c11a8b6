import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createRandomId } from '../random-id';

export interface SopKey {
  workspaceId: string;
  sopId: string;
}

export interface MediaKey extends SopKey {
  mediaId: string;
}

/** On the same volume as the photos, so that a rename is atomic. No id contains a dot. */
const STAGING_DIRECTORY_NAME = '.staging';

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Resolves to null when `operation` fails because a file is missing. */
export async function ignoreMissingFile<Value>(operation: Promise<Value>): Promise<Value | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return null;
    throw error;
  }
}

export function getSopDirectory(mediaDirectory: string, { workspaceId, sopId }: SopKey): string {
  return join(mediaDirectory, workspaceId, sopId);
}

export function getMediaFilePath(mediaDirectory: string, key: MediaKey): string {
  return join(getSopDirectory(mediaDirectory, key), `${key.mediaId}.jpg`);
}

/** Writes `bytes` to disk under a temporary name, and removes that name after `useFile`. */
export async function withStagedFile(
  mediaDirectory: string,
  bytes: Buffer,
  useFile: (stagedPath: string) => Promise<void>,
): Promise<void> {
  const stagingDirectory = join(mediaDirectory, STAGING_DIRECTORY_NAME);
  const stagedPath = join(stagingDirectory, createRandomId());
  await mkdir(stagingDirectory, { recursive: true });
  try {
    await writeFile(stagedPath, bytes, { flag: 'wx', flush: true });
    await useFile(stagedPath);
  } finally {
    await rm(stagedPath, { force: true });
  }
}

async function syncDirectory(path: string): Promise<void> {
  const directory = await open(path, 'r');
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

/** Moves a staged file to its final path, and flushes each directory entry that this creates. */
export async function publishStagedFile(
  mediaDirectory: string,
  stagedPath: string,
  key: MediaKey,
): Promise<void> {
  const sopDirectory = getSopDirectory(mediaDirectory, key);
  const createdDirectory = await mkdir(sopDirectory, { recursive: true });
  await rename(stagedPath, getMediaFilePath(mediaDirectory, key));
  const parentDirectories = createdDirectory ? [join(mediaDirectory, key.workspaceId), mediaDirectory] : [];
  await Promise.all([sopDirectory, ...parentDirectories].map(syncDirectory));
}

/** Deletes the files that a crashed instance staged before `cutoffTimeMs`. */
export async function deleteStaleStagedFiles(mediaDirectory: string, cutoffTimeMs: number): Promise<void> {
  const stagingDirectory = join(mediaDirectory, STAGING_DIRECTORY_NAME);
  for (const name of (await ignoreMissingFile(readdir(stagingDirectory))) ?? []) {
    const path = join(stagingDirectory, name);
    const stats = await ignoreMissingFile(stat(path));
    if (stats && stats.mtimeMs < cutoffTimeMs) await rm(path, { force: true });
  }
}

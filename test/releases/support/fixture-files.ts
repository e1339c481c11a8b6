import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

import { unzipSync, zipSync } from 'fflate';

const FIXTURES_DIRECTORY = fileURLToPath(new URL('../fixtures', import.meta.url));

export const RELEASE_NAMES = await readdir(FIXTURES_DIRECTORY);

export function getFixturePath(releaseName: string, fileName = '') {
  return join(FIXTURES_DIRECTORY, releaseName, fileName);
}

export async function readFixtureJson(releaseName: string, fileName: string) {
  return JSON.parse(await readFile(getFixturePath(releaseName, fileName), 'utf8'));
}

export async function readFixtureZip(releaseName: string, fileName: string) {
  return unzipSync(await readFile(getFixturePath(releaseName, fileName)));
}

export async function zipDirectory(directory: string) {
  const entries: Record<string, Uint8Array> = {};
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) entries[relative(directory, path)] = await readFile(path);
  }
  return zipSync(entries, { level: 9 });
}

export async function extractFixtureZip(releaseName: string, fileName: string, directory: string) {
  for (const [name, bytes] of Object.entries(await readFixtureZip(releaseName, fileName))) {
    await mkdir(dirname(join(directory, name)), { recursive: true });
    await writeFile(join(directory, name), bytes);
  }
}

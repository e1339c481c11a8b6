import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { createFakeSessionDependencies, type FakeSessionDependencies } from '@sop/fakes';

const SECRETS_FILE_NAME = 'secrets.json';

/** A file appears whole or not at all, as on the phone. */
async function writeFileAtomically(path: string, bytes: Uint8Array) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.partial`, bytes);
  await rename(`${path}.partial`, path);
}

/** Writes the databases, files and keychain of an in-memory device to `directory`. */
export async function copyToDisk(dependencies: FakeSessionDependencies, directory: string) {
  for (const [name, connection] of dependencies.sqlConnections)
    await connection.execute('vacuum into ?', [join(directory, `${name}.db`)]);
  for (const [path, bytes] of dependencies.fileStore.files)
    await writeFileAtomically(join(directory, path), bytes);
  await writeFile(join(directory, SECRETS_FILE_NAME), JSON.stringify([...dependencies.secrets]));
}

/** The device that `copyToDisk` wrote to `directory`. */
export async function createDiskDependencies(directory: string) {
  const dependencies = createFakeSessionDependencies(fetch, directory);
  for (const [key, value] of JSON.parse(await readFile(join(directory, SECRETS_FILE_NAME), 'utf8')))
    dependencies.secrets.set(key, value);
  return {
    ...dependencies,
    fileStore: {
      writeFile: (path: string, bytes: Uint8Array) => writeFileAtomically(join(directory, path), bytes),
      readFile: (path: string) => readFile(join(directory, path)),
      deleteFile: (path: string) => rm(join(directory, path), { force: true }),
      getUri: (path: string) => join(directory, path),
    },
  };
}

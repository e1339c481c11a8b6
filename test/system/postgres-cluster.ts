import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const runProgram = promisify(execFile);

async function readOutput(program: string, ...args: string[]) {
  return (await runProgram(program, args)).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function findClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return {
    uid: Number(await readOutput('id', '-u', 'postgres')),
    gid: Number(await readOutput('id', '-g', 'postgres')),
  };
}

/** Starts a PostgreSQL cluster that a test may stop. It listens only on a socket in its temporary directory. */
export async function startPostgresCluster() {
  const binDirectory = await readOutput('pg_config', '--bindir');
  const directory = await mkdtemp(join(tmpdir(), 'sop-postgres-'));
  const owner = await findClusterOwner();
  await chown(directory, owner.uid, owner.gid);
  const runClusterProgram = (name: string, ...args: string[]) =>
    runProgram(join(binDirectory, name), ['--pgdata', 'data', ...args], { ...owner, cwd: directory });
  const runPgCtl = (...args: string[]) =>
    runClusterProgram('pg_ctl', '--log', 'log', '--options', `-k ${directory} -h '' -p 5432`, ...args);

  await runClusterProgram(
    'initdb',
    '--auth=trust',
    '--username=sop',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await runPgCtl('start');
  return {
    url: `postgres://sop@${encodeURIComponent(directory)}:5432/postgres`,
    start: () => runPgCtl('start'),
    /** "immediate" is a crash: the next start replays the write-ahead log. */
    stop: (mode: 'fast' | 'immediate') => runPgCtl('stop', '--mode', mode),
    async close() {
      await runPgCtl('stop', '--mode', 'immediate');
      await rm(directory, { recursive: true });
    },
  };
}

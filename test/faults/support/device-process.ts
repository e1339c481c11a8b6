// Runs one of DEVICE_ACTIONS on a device's directory, and kills itself just before write number `killIndex`
// would become durable. It prints one line for each value that was reported as saved.
import { once } from 'node:events';
import { writeSync } from 'node:fs';

import { openSession, type SqlConnection } from '@sop/client';

import { DEVICE_ACTIONS } from './device-actions';
import { createDiskDependencies } from './disk-dependencies';

const WRITE_STATEMENT_PATTERN = /^(insert|update|delete|replace|create)\b/i;

const [{ directory, actionName, input, killIndex }] = await once(process, 'message');
process.disconnect();
let writeCount = 0;

function killIfDue() {
  if (writeCount === killIndex) process.kill(process.pid, 'SIGKILL');
  writeCount += 1;
}

function watchCommits(connection: SqlConnection): SqlConnection {
  let isInTransaction = false;
  let hasWritten = false;
  return {
    execute(sql, parameters) {
      isInTransaction = sql === 'begin' || (isInTransaction && sql !== 'commit' && sql !== 'rollback');
      hasWritten ||= WRITE_STATEMENT_PATTERN.test(sql);
      if (hasWritten && !isInTransaction) {
        killIfDue();
        hasWritten = false;
      }
      return connection.execute(sql, parameters);
    },
  };
}

const dependencies = await createDiskDependencies(directory);
const session = await openSession({
  ...dependencies,
  openSqlConnection: (name) => watchCommits(dependencies.openSqlConnection(name)),
  fileStore: {
    ...dependencies.fileStore,
    writeFile(path, bytes) {
      killIfDue();
      return dependencies.fileStore.writeFile(path, bytes);
    },
  },
});
await DEVICE_ACTIONS[actionName](session, input, (value) => writeSync(process.stdout.fd, `${value}\n`));

import { parseArgs } from 'node:util';

import { DatabaseUnreachableError, startDevServer } from './start-dev-server';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '8092' },
    'inbox-port': { type: 'string', default: '8093' },
    host: { type: 'string' },
  },
});

try {
  const server = await startDevServer({
    port: Number(values.port),
    inboxPort: Number(values['inbox-port']),
    host: values.host,
  });
  console.log(`Team server: ${server.url}\nInbox: ${server.inboxUrl}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  // The exit code stays 0, so that whatever started this keeps the app running.
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.warn(`${error.message}\nThe app still runs on the device only, without teams.`);
}

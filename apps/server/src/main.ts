import closeWithGrace from 'close-with-grace';

import { parseConfig } from './config';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
  const server = await startServer(parseConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ signal, err }) => {
    if (err) server.app.log.fatal({ err }, 'shutting down after an uncaught error');
    else server.app.log.info({ signal }, 'shutting down');
    await server.close();
  });
} catch (error) {
  // Only the message is printed: an error's other properties can hold DATABASE_URL with its password.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  console.error(`The server could not start. ${causes.map(String).join('; ')}`);
  process.exitCode = 1;
}

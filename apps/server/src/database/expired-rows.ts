import { MS_PER_MINUTE } from '@sop/domain';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { registerPeriodicTask } from '../periodic-task';

/** Share links are kept, so that an old link's page can say why it no longer opens. */
const EXPIRING_TABLES = ['signInCodes', 'rateLimits', 'sessions', 'invites'] as const;

export async function deleteExpiredRows({ database, clock }: ServerContext): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAtMs', '<=', clock.getTimeMs()).execute();
  }
}

export function registerExpiredRowCleanup(app: FastifyInstance, context: ServerContext): void {
  registerPeriodicTask(app, {
    name: 'delete expired rows',
    intervalMs: 10 * MS_PER_MINUTE,
    run: () => deleteExpiredRows(context),
  });
}

export { parseConfig, type Environment } from './config';
export type { Clock, ServerContext } from './context';
export type { Database } from './database/database';
export { sendDueMail } from './mail/outbox';
export { startServer, type RunningServer } from './start-server';
export { purgeExpiredSops } from './sync/purge';

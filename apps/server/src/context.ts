import type { webcrypto } from 'node:crypto';

import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

export interface Clock {
  getTimeMs(): number;
}

/** Everything outside the process that a route uses. The media directory is `config.mediaDirectory`. */
export interface ServerContext {
  config: ServerConfig;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  accessTokenKey: webcrypto.CryptoKey;
}

import { createHmac } from 'node:crypto';

import type { ServerConfig } from '../config';

/** Returns an HMAC of `values` under the signing secret. `purpose` keeps hashes for different uses apart. */
export function computeKeyedHash(config: ServerConfig, purpose: string, ...values: string[]): string {
  return createHmac('sha256', config.signingSecret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}

import { randomBytes } from 'node:crypto';

/** Returns `byteCount` random bytes as base64url, which `idSchema` accepts. */
export function createRandomId(byteCount = 9): string {
  return randomBytes(byteCount).toString('base64url');
}

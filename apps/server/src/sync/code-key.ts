import { normalizeName } from '@sop/domain';

/** A draft's code can be any text, while an index key is limited in length and cannot hold NUL. */
const MAX_KEY_LENGTH = 100;

/** Two codes are the same when their keys are. */
export function createCodeKey(code: string): string {
  const key = normalizeName(code).replaceAll('\0', '').slice(0, MAX_KEY_LENGTH);
  // Encoding replaces a lone surrogate, as storing does, so that a key equals its stored copy.
  return Buffer.from(key).toString();
}

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { sopContentSchema, type SopContent } from './schema';

/** Hashes the UTF-8 bytes of `contentJson`. Each photo's own hash is in that text, so the result covers the photos. */
export function computeContentHash(contentJson: string): string {
  return bytesToHex(sha256(utf8ToBytes(contentJson)));
}

export function parseContentJson(contentJson: string): SopContent {
  return sopContentSchema.parse(JSON.parse(contentJson));
}

import { createHash } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

/** Returns the zip that another tool would write after `update` has changed its entries. */
export function editEntries(bytes: Uint8Array, update: (entries: Unzipped) => void) {
  const entries = unzipSync(bytes);
  update(entries);
  return zipSync(entries);
}

function editJson(entries: Unzipped, name: string, update: (json) => void) {
  const json = JSON.parse(strFromU8(entries[name]));
  update(json);
  entries[name] = strToU8(JSON.stringify(json));
}

export function editManifest(bytes: Uint8Array, update: (manifest) => void) {
  return editEntries(bytes, (entries) => editJson(entries, 'manifest.json', update));
}

/** Changes the entry of `sopId`, and gives the manifest its new hash. */
export function editSop(bytes: Uint8Array, sopId: string, update: (sop) => void) {
  return editEntries(bytes, (entries) => {
    const name = `sops/${sopId}.json`;
    editJson(entries, name, update);
    editJson(entries, 'manifest.json', (manifest) => {
      manifest.sopHashes[sopId] = createHash('sha256').update(entries[name]).digest('hex');
    });
  });
}

/** Changes the unpacked size that the central directory declares for each entry whose name starts with `prefix`. */
export function declareUnpackedSize(bytes: Uint8Array, prefix: string, byteCount: number) {
  const buffer = Buffer.from(bytes);
  const directoryOffset = buffer.readUInt32LE(buffer.length - 6);
  // A name starts at offset 46 of its header, and the size is at offset 24.
  for (
    let index = buffer.indexOf(prefix, directoryOffset);
    index >= 0;
    index = buffer.indexOf(prefix, index + 1)
  )
    buffer.writeUInt32LE(byteCount, index - 46 + 24);
  return new Uint8Array(buffer);
}

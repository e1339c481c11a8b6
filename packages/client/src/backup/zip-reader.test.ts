import { expect, it } from 'vitest';

import { readPackedEntry, readZipDirectory, unpackEntry } from './zip-reader';
import { concatenateChunks, createDeflatedEntry, createStoredEntry, createZipWriter } from './zip-writer';

/** A file that holds its chunks without copying them, so that a repeated chunk takes no memory. */
function createChunkFile() {
  const parts = [];
  const file = {
    byteCount: 0,
    async write(bytes) {
      parts.push({ start: file.byteCount, bytes });
      file.byteCount += bytes.length;
    },
    read: async (offset, byteCount) =>
      concatenateChunks(
        parts.map(({ start, bytes }) =>
          bytes.subarray(Math.max(0, offset - start), Math.max(0, offset + byteCount - start)),
        ),
      ),
  };
  return file;
}

it('reads an entry that starts beyond 4 GB', async () => {
  const file = createChunkFile();
  const zip = await createZipWriter(file);
  const largeEntry = await createStoredEntry(new Uint8Array(2 ** 24));
  for (let index = 0; index < 257; index += 1) await zip.addEntry(`large-${index}`, largeEntry);
  await zip.addEntry('last', await createDeflatedEntry(new Uint8Array([1, 2, 3])));
  await zip.finish();

  const entry = (await readZipDirectory(file)).get('last');

  expect(entry.headerOffset).toBeGreaterThan(2 ** 32);
  expect(await unpackEntry(await readPackedEntry(file, entry))).toEqual(new Uint8Array([1, 2, 3]));
});

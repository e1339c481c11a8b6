/** With up to 20 columns, this stays below SQLite's limit of 32,766 parameters. */
const MAX_CHUNK_ROW_COUNT = 1000;

/** Calls `write` with consecutive parts of `rows`, and not at all when there are none. */
export async function writeInChunks<Row>(
  rows: Row[],
  write: (chunk: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += MAX_CHUNK_ROW_COUNT)
    await write(rows.slice(start, start + MAX_CHUNK_ROW_COUNT));
}

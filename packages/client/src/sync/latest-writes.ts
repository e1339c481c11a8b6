import type { FieldMap } from '@sop/domain';

import type { Client } from '../client';

/** No SOP has this id, because an id contains no dot. */
const SETTINGS_DOCUMENT_ID = '.settings';

/**
 * Returns the timestamp of this device's latest write to the draft of `sopId`, or to the settings for null.
 * A merge can drop that write from the draft, while another device's version vector still names it. A new
 * write with an earlier timestamp would then count as seen, and could be replaced without a conflict.
 */
export async function findLatestWriteMs(
  { database }: Client,
  sopId: string | null,
): Promise<number | undefined> {
  const row = await database
    .selectFrom('latestWrites')
    .select('timestampMs')
    .where('documentId', '=', sopId ?? SETTINGS_DOCUMENT_ID)
    .executeTakeFirst();
  return row?.timestampMs;
}

export async function recordLatestWrite(
  { database }: Client,
  sopId: string | null,
  fields: FieldMap,
): Promise<void> {
  const timestampMs = Object.values(fields).reduce(
    (latestMs, field) => Math.max(latestMs, field.timestampMs),
    0,
  );
  await database
    .insertInto('latestWrites')
    .values({ documentId: sopId ?? SETTINGS_DOCUMENT_ID, timestampMs })
    .onConflict((conflict) =>
      conflict.column('documentId').doUpdateSet({ timestampMs }).where('timestampMs', '<', timestampMs),
    )
    .execute();
}

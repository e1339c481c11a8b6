import { PAPER_SIZES } from '@sop/domain';
import { z } from 'zod';

import { runTransaction, type Client } from '../client';
import { LIBRARY_SORTS } from '../library/library-query';

const preferencesSchema = z.object({
  /** Null means the usual size of the device's region. */
  paperSize: z.enum(PAPER_SIZES).nullable().default(null),
  librarySort: z.enum(LIBRARY_SORTS).default('updated'),
  /** Whether audio may go to the platform's speech service. Null until the user has been asked. */
  onlineRecognition: z.enum(['allowed', 'refused']).nullable().default(null),
  /** "record_only" records without a live transcript, and transcribes the file afterwards. */
  recordingMode: z.enum(['live', 'record_only']).default('live'),
});

/** Choices that stay on this device. */
export type Preferences = z.infer<typeof preferencesSchema>;

export async function getPreferences(client: Client): Promise<Preferences> {
  const rows = await client.database.selectFrom('preferences').selectAll().execute();
  return preferencesSchema.parse(Object.fromEntries(rows.map((row) => [row.name, row.value])));
}

export function setPreference<Name extends keyof Preferences>(
  client: Client,
  name: Name,
  value: NonNullable<Preferences[Name]>,
): Promise<void> {
  return runTransaction(client, async ({ database }) => {
    await database.replaceInto('preferences').values({ name, value }).execute();
  });
}

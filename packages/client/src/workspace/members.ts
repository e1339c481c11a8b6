import type { Member } from '@sop/domain';

import type { Client } from '../client';
import { parseMemberRow } from './workspace';

/** Returns the current members, as of the last sync, by name. */
export async function listMembers({ database }: Client): Promise<Member[]> {
  const rows = await database.selectFrom('members').selectAll().execute();
  return rows.map(parseMemberRow).sort((left, right) => left.displayName.localeCompare(right.displayName));
}

import { deriveSopState, workflowEventSchema, type SopState } from '@sop/domain';

import type { Database } from '../database/database';
import type { SopKey } from '../media/media-files';

/** Returns null when the SOP does not exist, is in Trash or has been purged. */
export async function findShareableSopState(database: Database, key: SopKey): Promise<SopState | null> {
  const rows = await database
    .selectFrom('events')
    .select('eventJson')
    .where('workspaceId', '=', key.workspaceId)
    .where('sopId', '=', key.sopId)
    .where('isWorkflow', '=', true)
    .execute();
  const state = deriveSopState(rows.map(({ eventJson }) => workflowEventSchema.parse(JSON.parse(eventJson))));
  return rows.length === 0 || state.deletion || state.isPurged ? null : state;
}

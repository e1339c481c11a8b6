import type { SopEvent, SopState } from '@sop/domain';

import type { Client } from '../client';
import { updateRunProjection } from '../runs/run-projection';

/** Updates the projections of the records among `events`, which are stored and belong to one SOP in `state`. */
export async function updateRecordProjections(
  client: Client,
  state: SopState,
  events: SopEvent[],
): Promise<void> {
  await updateRunProjection(client, state, events);
}

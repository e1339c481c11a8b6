import { findRevision } from '@sop/domain';

import type { Client } from '../client';
import { appendEvent } from '../sops/append-event';

/** Signs, as this device's member, that they have read and understood a once-approved revision. */
export async function acknowledgeRevision(client: Client, sopId: string, revisionId: string): Promise<void> {
  await appendEvent(client, sopId, (state) => ({
    kind: 'revisionAcknowledged',
    revisionId,
    contentHash: findRevision(state, revisionId)?.approval?.contentHash ?? '',
    meaning: 'read_and_understood',
  }));
}

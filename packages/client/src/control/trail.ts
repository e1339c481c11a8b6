import {
  hasPermission,
  READER_EVENT_KINDS,
  trailEventSchema,
  type SopState,
  type TrailEntry,
  type TrailEvent,
} from '@sop/domain';

import { runSnapshot, type Client } from '../client';
import { loadSopState } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';
import { EVENT_MEMBER_ID } from './acknowledgement-sql';
import { canSeeAllAcknowledgements } from './acknowledgements';

function listApprovedSubmissionIds({ revisions }: SopState): string[] {
  return revisions.flatMap(({ approval }) => approval?.submissionId ?? []);
}

/**
 * Returns the SOP's events that the member may see, newest first, and all of them without `limit`. Only
 * approvers and owners see other members' acknowledgements.
 */
export function listTrailEntries(client: Client, sopId: string, limit?: number): Promise<TrailEntry[]> {
  return runSnapshot(client, async (snapshot) => {
    const { member } = await getWorkspace(snapshot);
    let query = snapshot.database
      .selectFrom('events')
      .select(['eventJson', 'isUnsynced'])
      .where('sopId', '=', sopId)
      .orderBy('timestampMs', 'desc')
      .orderBy('id', 'desc');
    if (!hasPermission(member, 'readDrafts')) {
      const submissionIds = listApprovedSubmissionIds(await loadSopState(snapshot, sopId));
      query = query.where((builder) =>
        builder('kind', 'in', READER_EVENT_KINDS).or('id', 'in', submissionIds),
      );
    }
    if (!canSeeAllAcknowledgements(member))
      query = query.where((builder) =>
        builder('kind', '!=', 'revisionAcknowledged').or(EVENT_MEMBER_ID, '=', member.id),
      );
    const rows = await (limit === undefined ? query : query.limit(limit)).execute();
    return rows.map((row) => ({
      event: trailEventSchema.parse(JSON.parse(row.eventJson)),
      isUnsynced: Boolean(row.isUnsynced),
    }));
  });
}

/** Counts the SOP's events of each kind, without reading them. */
export async function countEventsByKind(
  { database }: Client,
  sopId: string,
): Promise<Partial<Record<TrailEvent['kind'], number>>> {
  const rows = await database
    .selectFrom('events')
    .select(({ fn }) => ['kind', fn.countAll<number>().as('eventCount')])
    .where('sopId', '=', sopId)
    .groupBy('kind')
    .execute();
  return Object.fromEntries(rows.map(({ kind, eventCount }) => [kind, eventCount]));
}

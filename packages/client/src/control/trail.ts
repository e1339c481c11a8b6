import {
  hasPermission,
  READER_EVENT_KINDS,
  trailEventSchema,
  type SopState,
  type TrailEntry,
} from '@sop/domain';

import { runSnapshot, type Client } from '../client';
import { loadSopState } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';
import { EVENT_MEMBER_ID } from './acknowledgement-sql';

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
      query = query.where((builder) => builder('kind', 'in', READER_EVENT_KINDS).or('id', 'in', submissionIds));
    }
    if (!hasPermission(member, 'approve'))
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

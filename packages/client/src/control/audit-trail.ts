import type { AuditTrail, SopContent } from '@sop/domain';

import { runSnapshot, type Client } from '../client';
import { getRevisionView } from '../sops/revision-view';
import { loadSubmissionContent } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';
import { canSeeAllAcknowledgements, listMemberAcknowledgements } from './acknowledgements';
import { listTrailEntries } from './trail';

/** Returns everything that the audit report prints, as far as the member's roles allow. */
export function getAuditTrail(client: Client, sopId: string): Promise<AuditTrail> {
  return runSnapshot(client, async (snapshot) => {
    const { state, content } = await getRevisionView(snapshot, sopId);
    const { member, mode } = await getWorkspace(snapshot);
    const approvedContents = new Map<string, SopContent>();
    for (const { id, approval } of state.revisions) {
      if (approval) approvedContents.set(id, await loadSubmissionContent(snapshot, approval.submissionId));
    }
    const members = canSeeAllAcknowledgements(member)
      ? await listMemberAcknowledgements(snapshot, sopId)
      : null;
    return {
      state,
      content,
      approvedContents,
      entries: (await listTrailEntries(snapshot, sopId)).reverse(),
      unsignedMemberNames:
        members && members.filter((row) => !row.hasSigned).map((row) => row.member.displayName),
      workspaceMode: mode,
      member,
    };
  });
}

import {
  acknowledgementEventSchema,
  diffContent,
  findRevision,
  hasPermission,
  type AcknowledgementEvent,
  type ContentChange,
  type Member,
  type Revision,
  type SopState,
} from '@sop/domain';

import { runSnapshot, runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { appendEvent } from '../sops/append-event';
import { getRevisionView, type RevisionView } from '../sops/revision-view';
import { loadRevisionContent, loadSopState } from '../sops/stored-sop';
import { listMembers } from '../workspace/members';
import { getWorkspace } from '../workspace/workspace';
import { EVENT_MEMBER_ID, IS_ACKNOWLEDGEMENT } from './acknowledgement-sql';

export interface Acknowledgement {
  event: AcknowledgementEvent;
  revision: Revision;
  isUnsynced: boolean;
}

/** Returns each member's first signature of the highest revision that they have signed, by member id. */
async function loadLatestAcknowledgements(
  { database }: Client,
  sopId: string,
  state: SopState,
  memberId?: string,
): Promise<Map<string, Acknowledgement>> {
  const rows = await database
    .selectFrom('events')
    .select(['eventJson', 'isUnsynced'])
    .where('sopId', '=', sopId)
    .where(IS_ACKNOWLEDGEMENT)
    .$if(memberId !== undefined, (query) => query.where(EVENT_MEMBER_ID, '=', memberId ?? ''))
    .orderBy('isUnsynced')
    .orderBy('timestampMs')
    .execute();
  // Two solo devices can approve the same number, and then only one of the two revisions is in use.
  const getRank = (revision: Revision): number =>
    revision.id === state.approvedRevision?.id ? Infinity : revision.number;

  const acknowledgements = new Map<string, Acknowledgement>();
  for (const row of rows) {
    const event = acknowledgementEventSchema.parse(JSON.parse(row.eventJson));
    const revision = findRevision(state, event.revisionId);
    const previous = acknowledgements.get(event.actor.memberId);
    // After a merge of two solo devices, the revision's id can stand for content that the member did not sign.
    if (revision?.approval?.contentHash !== event.contentHash) continue;
    if (!previous || getRank(revision) > getRank(previous.revision))
      acknowledgements.set(event.actor.memberId, { event, revision, isUnsynced: Boolean(row.isUnsynced) });
  }
  return acknowledgements;
}

/** Returns this member's signature of the highest revision of the SOP that they have signed. */
export function findOwnAcknowledgement(client: Client, sopId: string): Promise<Acknowledgement | null> {
  return runSnapshot(client, async (snapshot) => {
    const { member } = await getWorkspace(snapshot);
    const state = await loadSopState(snapshot, sopId);
    return (await loadLatestAcknowledgements(snapshot, sopId, state, member.id)).get(member.id) ?? null;
  });
}

/** Signs, as this device's member, that they have read and understood a once-approved revision. A repeat does nothing. */
export function acknowledgeRevision(client: Client, sopId: string, revisionId: string): Promise<void> {
  return runTransaction(client, async (transaction) => {
    if ((await findOwnAcknowledgement(transaction, sopId))?.revision.id === revisionId) return;
    await appendEvent(transaction, sopId, (state) => ({
      kind: 'revisionAcknowledged',
      revisionId,
      contentHash: findRevision(state, revisionId)?.approval?.contentHash ?? '',
      meaning: 'read_and_understood',
    }));
  });
}

/** Returns the approved revision, or throws "not_found" when the SOP has none. */
export async function getApprovedRevisionView(client: Client, sopId: string): Promise<RevisionView> {
  const view = await getRevisionView(client, sopId);
  return requireFound(view.revision.approval && view, `approved revision of sopId ${sopId}`);
}

export interface AcknowledgementView {
  view: RevisionView;
  /** The member's signature of the approved revision. */
  acknowledgement: Acknowledgement | null;
  /** Null unless the member's last signature is of another revision. */
  sinceSigned: { revisionNumber: number; changes: ContentChange[] } | null;
}

export function getAcknowledgementView(client: Client, sopId: string): Promise<AcknowledgementView> {
  return runSnapshot(client, async (snapshot) => {
    const view = await getApprovedRevisionView(snapshot, sopId);
    const latest = await findOwnAcknowledgement(snapshot, sopId);
    if (!latest || latest.revision.id === view.revision.id)
      return { view, acknowledgement: latest, sinceSigned: null };
    const changes = diffContent(await loadRevisionContent(snapshot, latest.revision), view.content);
    return { view, acknowledgement: null, sinceSigned: { revisionNumber: latest.revision.number, changes } };
  });
}

/** Only an owner can open a team's backup, which is read-only. */
export function canSeeAllAcknowledgements(member: Member): boolean {
  return hasPermission(member, 'approve') || member.isReadOnly === true;
}

export interface MemberAcknowledgement {
  member: Member;
  /** True when `latest` is of the approved revision. */
  hasSigned: boolean;
  latest: Acknowledgement | null;
}

/** Returns the current members by name, as of the last sync. Approvers and owners only. */
export function listMemberAcknowledgements(client: Client, sopId: string): Promise<MemberAcknowledgement[]> {
  return runSnapshot(client, async (snapshot) => {
    const workspace = await getWorkspace(snapshot);
    if (!canSeeAllAcknowledgements(workspace.member))
      throw new ClientError('role_missing', `memberId ${workspace.member.id} lacks permission approve`);
    const state = await loadSopState(snapshot, sopId);
    const acknowledgements = await loadLatestAcknowledgements(snapshot, sopId, state);
    return (await listMembers(snapshot)).map((member) => {
      const latest = acknowledgements.get(member.id) ?? null;
      return {
        member,
        latest,
        hasSigned: latest !== null && latest.revision.id === state.approvedRevision?.id,
      };
    });
  });
}

import { listUnsyncedEvents } from '@sop/client';
import { findUnsyncedDecision, type Revision, type SopEvent, type SopState } from '@sop/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsTeam, useTeamQuery } from '../../data/use-team-query';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { CHANGE_LABELS } from './sync-texts';

type EventKind = SopEvent['kind'];

/** The events that change a revision's status, each with what holds until the server has accepted it. */
const INTERIM_MESSAGES: Partial<Record<EventKind, string>> = {
  reviewSubmitted: 'No approver sees it until this phone has synced.',
  reviewWithdrawn: 'It can still be approved until this phone has synced.',
  reviewApproved: 'It counts only once the team server accepts it. Do not work by this revision yet.',
  reviewReturned: 'The author is told once the team server accepts it.',
  revisionSuspended: 'Other phones still show this revision as in use. Warn the crew yourself.',
  revisionReinstated: 'This revision stays out of use until the team server accepts it.',
  sopUnarchived: 'It stays in the Archive, out of use, until the team server accepts it.',
  sopRestored: 'It stays in Trash, out of use, until the team server accepts it.',
};

export function isStatusEvent({ kind }: { kind: EventKind }): boolean {
  return kind in INTERIM_MESSAGES;
}

export function useUnsyncedEvents(): Pick<SopEvent, 'id' | 'sopId' | 'kind'>[] {
  return useTeamQuery(['unsyncedEvents'], listUnsyncedEvents).data ?? [];
}

/** Returns the kind of the event on `revision` that waits for the server, or null. */
export function useUnsyncedKind(state: SopState, revision: Revision): EventKind | null {
  const isTeam = useIsTeam();
  const review = revision.approval ? undefined : revision.reviews.at(-1);
  const lastEvent = revision.suspension ?? review?.decision ?? review?.submission;
  const reactivation = state.unsyncedReactivations.at(-1);
  if (reactivation && revision.id === state.approvedRevision?.id) return reactivation.kind;
  if (!isTeam || !lastEvent) return null;
  const decision = findUnsyncedDecision(state, lastEvent.id);
  if (decision) return decision.kind;
  return lastEvent.receivedAtMs === undefined ? lastEvent.kind : null;
}

function formatWaitingLabel(kind?: EventKind): string {
  return kind ? `${CHANGE_LABELS[kind]} waiting to sync` : 'Waiting to sync';
}

export function UnsyncedBadge({ kind }: { kind?: EventKind }): ReactNode {
  return <Badge tone="attention" icon={CloudUpload} label={formatWaitingLabel(kind)} />;
}

export function UnsyncedBanner({ state, revision }: { state: SopState; revision: Revision }): ReactNode {
  const kind = useUnsyncedKind(state, revision);
  return (
    kind && (
      <Banner
        tone="attention"
        icon={CloudUpload}
        title={formatWaitingLabel(kind)}
        message={INTERIM_MESSAGES[kind]}
        action={{ label: 'View', onPress: () => router.navigate('/sync') }}
      />
    )
  );
}

import { computeDaysUntilPurge, type RevisionView } from '@sop/client';
import { isSopActive } from '@sop/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useCurrentTime } from '../../data/use-current-time';
import { usePermission } from '../../data/use-permission';
import { useIsTeam } from '../../data/use-team-query';
import { Banner } from '../../ui/banner';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { formatCount } from '../../ui/text';
import { MergeBanners } from '../merge/merge-banners';
import { routes } from '../navigation/routes';
import { FailedRunBanner } from '../records/failed-run-banner';
import { ConflictBanner } from '../sync/conflict-list';
import { RecoveredBanners } from '../sync/recovered-items';
import { UnsyncedBanner, useUnsyncedKind } from '../sync/unsynced-events';
import { useConflicts } from '../sync/use-conflicts';
import { ApprovalCard } from './approval-card';
import { LateEditsBanner } from './late-edits';
import { createOpenAction } from './revision-actions';
import { StaleApprovalBanner } from './stale-approval-banner';

function LocationBanner({ state: { deletion, archival } }: RevisionView): ReactNode {
  const { timeMs } = useCurrentTime();
  if (deletion) {
    const dayCount = computeDaysUntilPurge(deletion.receivedAtMs ?? deletion.time.timeMs, timeMs);
    return (
      <Banner
        tone="attention"
        icon={Trash2}
        title="In Trash"
        message={`It will be erased in ${formatCount(dayCount, 'day')}, with its history.`}
      />
    );
  }
  return (
    archival && (
      <Banner
        tone="neutral"
        icon={Archive}
        title="Archived"
        message="It is out of use, and kept for the record."
      />
    )
  );
}

function ApprovedRevisionBanners(view: RevisionView): ReactNode {
  const { state, revision } = view;
  const { approvedRevision, openRevision } = state;
  const isLatestApproved = approvedRevision?.id === revision.id;
  return (
    <>
      <SuspensionBanner revision={revision} />
      <StaleApprovalBanner view={view} />
      {view.status === 'approved' && <FailedRunBanner sopId={view.sopId} />}
      <UnsyncedBanner state={state} revision={revision} />
      {approvedRevision && !isLatestApproved && (
        <Banner
          tone="attention"
          icon={History}
          title="This is an old revision"
          message={`Rev ${approvedRevision.number} replaced it.`}
          action={createOpenAction(approvedRevision)}
        />
      )}
      <ApprovalCard {...view} />
      {openRevision && isLatestApproved && <UnsyncedBanner state={state} revision={openRevision} />}
    </>
  );
}

function OpenRevisionBanners({ sopId, state, revision }: RevisionView): ReactNode {
  const { approvedRevision } = state;
  const decision = revision.reviews.at(-1)?.decision;
  const isTeam = useIsTeam();
  const canEditDrafts = usePermission('editDrafts');
  const conflicts = useConflicts(revision);
  const isWaitingForReview = useUnsyncedKind(state, revision) === null && revision.state === 'in_review';
  const isApprovedInUse = isSopActive(state) && !approvedRevision?.suspension;
  return (
    <>
      <SuspensionBanner revision={approvedRevision} />
      {decision?.kind === 'reviewReturned' && (
        <Banner
          tone="attention"
          icon={Undo2}
          title={`Returned by ${decision.actor.name}`}
          message={decision.reason}
          action={
            isTeam && canEditDrafts
              ? { label: 'Open review', onPress: () => router.navigate(routes.review(decision)) }
              : undefined
          }
        />
      )}
      <UnsyncedBanner state={state} revision={revision} />
      <ConflictBanner conflicts={conflicts} onView={() => router.navigate(routes.history(sopId))} />
      <Banner
        tone={isWaitingForReview ? 'info' : 'neutral'}
        icon={revision.state === 'in_review' ? Clock : PencilLine}
        title={isWaitingForReview ? 'Waiting for review' : 'Not approved yet'}
        message={
          approvedRevision && isApprovedInUse
            ? `Rev ${approvedRevision.number} is the one in use.`
            : 'It cannot be run until it is approved.'
        }
        action={approvedRevision ? createOpenAction(approvedRevision) : undefined}
      />
    </>
  );
}

/** Says whether this revision may be worked by, and if not, which one may. */
export function RevisionBanners({ view }: { view: RevisionView }): ReactNode {
  return (
    <>
      <LocationBanner {...view} />
      <MergeBanners view={view} />
      {view.revision.state === 'approved' ? (
        <ApprovedRevisionBanners {...view} />
      ) : (
        <OpenRevisionBanners {...view} />
      )}
      <RecoveredBanners sopId={view.sopId} />
      {isSopActive(view.state) && <LateEditsBanner sopId={view.sopId} />}
    </>
  );
}

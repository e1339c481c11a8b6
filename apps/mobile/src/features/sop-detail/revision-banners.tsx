import { computeDaysUntilPurge, type RevisionView } from '@sop/client';
import {
  computeNextReview,
  formatCalendarDate,
  formatDateTime,
  isSopActive,
  type Revision,
} from '@sop/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Stamp from 'lucide-react-native/icons/stamp';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useCurrentTime } from '../../data/use-current-time';
import { usePermission } from '../../data/use-permission';
import { useIsTeam } from '../../data/use-team-query';
import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/text';
import { AcknowledgementBanner, PeriodicReviewBanner } from '../control/control-banners';
import { MergeBanners } from '../merge/merge-banners';
import { routes } from '../navigation/routes';
import { ConflictBanner } from '../sync/conflict-list';
import { RecoveredBanners } from '../sync/recovered-items';
import { UnsyncedBanner, useUnsyncedKind } from '../sync/unsynced-events';
import { useConflicts } from '../sync/use-conflicts';
import { LateEditsBanner } from './late-edits';

const OPEN_STATE_TEXTS: Partial<Record<Revision['state'], string>> = {
  draft: 'is a draft',
  in_review: 'is in review',
  returned: 'was returned',
};

function createOpenAction(revision: Revision): { label: string; onPress(): void } {
  return {
    label: `Open rev ${revision.number}`,
    onPress: () => router.replace(routes.detail(revision.start.sopId, revision.id)),
  };
}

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

function ApprovalBanner({ state, revision: { approval }, status, content }: RevisionView): ReactNode {
  if (!approval) return null;
  const nextReview = status === 'approved' && computeNextReview(state, content);
  const lines = [
    formatDateTime(approval.time) + (approval.isSelfApproval ? ' · Self-approved' : ''),
    nextReview && `Next review ${formatCalendarDate(nextReview.dueDate)}`,
  ];
  return (
    <Banner
      tone={status === 'approved' ? 'success' : 'neutral'}
      icon={Stamp}
      title={`Approved by ${approval.actor.name}`}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

function ApprovedRevisionBanners(view: RevisionView): ReactNode {
  const { state, revision, status } = view;
  const { suspension } = revision;
  const { approvedRevision, openRevision } = state;
  const canReadDrafts = usePermission('readDrafts');
  const isLatestApproved = approvedRevision?.id === revision.id;
  return (
    <>
      {suspension && (
        <Banner
          tone="danger"
          icon={OctagonX}
          title="Do not use"
          message={`${suspension.reason}\nSuspended by ${suspension.actor.name}, ${formatDateTime(suspension.time)}`}
        />
      )}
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
      <ApprovalBanner {...view} />
      {isLatestApproved && isSopActive(state) && <PeriodicReviewBanner {...view} />}
      {status === 'approved' && <AcknowledgementBanner {...view} />}
      {openRevision && isLatestApproved && (
        <Banner
          tone="info"
          icon={PencilLine}
          title={`Rev ${openRevision.number} ${canReadDrafts ? OPEN_STATE_TEXTS[openRevision.state] : 'is in progress'}`}
          message={
            status === 'approved'
              ? `Keep using rev ${revision.number} until it is approved.`
              : 'It is not approved.'
          }
          action={canReadDrafts ? createOpenAction(openRevision) : undefined}
        />
      )}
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
      {approvedRevision?.suspension && (
        <Banner
          tone="danger"
          icon={OctagonX}
          title={`Do not use rev ${approvedRevision.number}`}
          message={approvedRevision.suspension.reason}
        />
      )}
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

import { findOwnAcknowledgement, type RevisionView } from '@sop/client';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { useTeamQuery } from '../../data/use-team-query';
import { REVIEW_DUE_APPEARANCES, UNSIGNED_APPEARANCE } from '../control/control-badges';
import { useNextReview } from '../control/use-next-review';
import { routes } from '../navigation/routes';
import { NoticeRow } from './notice-row';

export function PeriodicReviewNotice(view: RevisionView): ReactNode {
  const nextReview = useNextReview(view);
  const canApprove = usePermission('approve');
  const openReviews = (): void => router.navigate(routes.periodicReviews(view.sopId));
  if (view.state.unsyncedPeriodicReviews.length > 0)
    return (
      <NoticeRow
        tone="attention"
        icon={CloudUpload}
        title="Periodic review waiting to sync"
        message="The date moves once the team server accepts it."
        action={{ label: 'View', onPress: openReviews }}
      />
    );
  if (!nextReview || nextReview.status === 'scheduled') return null;
  // The colour of "Do not use" is kept for what forbids the work, which a late review does not.
  const { label, icon } = REVIEW_DUE_APPEARANCES[nextReview.status];
  return (
    <NoticeRow
      tone="attention"
      icon={icon}
      title={label}
      message={nextReview.reason}
      action={{ label: canApprove ? 'Review' : 'View', onPress: openReviews }}
    />
  );
}

/** Asks a team's member to sign the revision in use. */
export function AcknowledgementNotice({ sopId, revision }: RevisionView): ReactNode {
  const query = useTeamQuery(['ownAcknowledgement', sopId], (client) =>
    findOwnAcknowledgement(client, sopId),
  );
  const { isReadOnly } = useWorkspace().member;
  if (isReadOnly || !query.isSuccess || query.data?.revision.id === revision.id) return null;
  return (
    <NoticeRow
      tone={UNSIGNED_APPEARANCE.tone}
      icon={UNSIGNED_APPEARANCE.icon}
      title={query.data ? `Changed since you signed rev ${query.data.revision.number}` : 'Not signed yet'}
      action={{ label: 'Read and sign', onPress: () => router.navigate(routes.acknowledge(sopId)) }}
    />
  );
}

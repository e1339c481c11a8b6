import type { ReviewView } from '@sop/client';
import { findUnsyncedDecision, hasPermission, isSopActive, type Member } from '@sop/domain';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import History from 'lucide-react-native/icons/history';
import UserX from 'lucide-react-native/icons/user-x';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/use-client-query';
import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/text';
import { routes } from '../navigation/routes';
import { RecoveredBanners } from '../sync/recovered-items';
import { UnsyncedBanner } from '../sync/unsynced-events';

const MAX_NAMED_APPROVER_COUNT = 3;

/** Returns true while the review can be decided or withdrawn. */
export function isReviewUndecided({ review, state, submissionId }: ReviewView): boolean {
  return review.state === 'pending' && isSopActive(state) && !findUnsyncedDecision(state, submissionId);
}

function formatApproverNames(approvers: Member[]): string {
  if (approvers.length > MAX_NAMED_APPROVER_COUNT) return `any of ${approvers.length} approvers`;
  return approvers.map(({ displayName }) => displayName).join(' or ');
}

function AskedApproversBanner({ view }: { view: ReviewView }): ReactNode {
  const { askedApprovers, isOwnSubmission, isUnsynced } = view;
  const { member } = useWorkspace();
  if (askedApprovers.length === 0) {
    return (
      <Banner
        tone="attention"
        icon={UserX}
        title="Nobody can approve this yet"
        message="It waits until the team has an approver who neither started nor submitted it."
      />
    );
  }
  if (askedApprovers.some(({ id }) => id === member.id)) return null;
  const approverMessage = isOwnSubmission
    ? 'You cannot approve your own work.'
    : 'You can decide in their place.';
  return (
    <Banner
      tone="info"
      icon={Clock}
      title={`${isUnsynced ? 'It will go to' : 'Waiting for'} ${formatApproverNames(askedApprovers)}`}
      message={hasPermission(member, 'approve') ? approverMessage : undefined}
    />
  );
}

/** What a team's review waits for: the server, an approver or its photos. */
export function TeamReviewNotices({ view }: { view: ReviewView }): ReactNode {
  const { sopId, submissionId, state, revision, missingPhotoCount } = view;
  const latestId = revision.reviews.at(-1)?.submission.id ?? submissionId;
  const isUndecided = isReviewUndecided(view);
  return (
    <>
      <RecoveredBanners sopId={sopId} />
      {latestId === submissionId ? (
        <UnsyncedBanner state={state} revision={revision} />
      ) : (
        <Banner
          tone="info"
          icon={History}
          title="It has been submitted again since."
          action={{
            label: 'Open latest',
            onPress: () => router.replace(routes.review({ sopId, submissionId: latestId })),
          }}
        />
      )}
      {isUndecided && <AskedApproversBanner view={view} />}
      {isUndecided && missingPhotoCount > 0 && (
        <Banner
          tone="attention"
          icon={CloudDownload}
          title={`${formatCount(missingPhotoCount, 'photo')} not on this phone yet`}
          message="An approver must be able to see every photo before approving."
          action={{ label: 'View', onPress: () => router.navigate('/sync') }}
        />
      )}
    </>
  );
}

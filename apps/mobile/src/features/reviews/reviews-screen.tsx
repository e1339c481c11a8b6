import {
  listPendingReviews,
  listSubmittedReviews,
  markSuspendedRows,
  type ReviewRow,
  type WithSuspension,
} from '@sop/client';
import { formatRelativeTime } from '@sop/domain';
import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Send from 'lucide-react-native/icons/send';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../data/query-fallback';
import { usePagedQuery, useWorkspaceCaption } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { usePermission } from '../../data/use-permission';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { Screen, TabHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { RevisionRow } from '../../ui/sop/revision-row';
import { SCREEN_MARGIN } from '../../ui/theme';
import { routes } from '../navigation/routes';
import { SyncBanner } from '../sync/sync-banner';
import { UnsyncedBadge, useUnsyncedEvents } from '../sync/unsynced-events';
import { useIsAwaitingFirstSync } from '../sync/use-sync-status';
import { ReviewBadge } from './review-badge';

const LISTS = {
  pending: {
    listReviews: listPendingReviews,
    permission: 'approve',
    roleMissingMessage: 'Reviews go to the team’s approvers, and you are not one.',
    emptyState: {
      icon: Stamp,
      title: 'Nothing to review',
      message: 'A procedure that is submitted for review waits here until you approve or return it.',
    },
  },
  submitted: {
    listReviews: listSubmittedReviews,
    permission: 'editDrafts',
    roleMissingMessage: 'The team’s authors submit procedures, and you are not one.',
    emptyState: {
      icon: Send,
      title: 'Nothing submitted yet',
      message: 'When a draft is ready, submit it for review. You can follow it here.',
    },
  },
} as const;
type ListName = keyof typeof LISTS;

const LIST_OPTIONS: { value: ListName; label: string }[] = [
  { value: 'pending', label: 'Pending for me' },
  { value: 'submitted', label: 'Submitted by me' },
];

function RowBadge({ row }: { row: WithSuspension<ReviewRow> }): ReactNode {
  const isSubmissionUnsynced = useUnsyncedEvents().some(({ id }) => id === row.submissionId);
  if (row.hasUnsyncedDecision || isSubmissionUnsynced) return <UnsyncedBadge />;
  return <ReviewBadge reviewState={row.state} approvedStatus={row.isSuspended ? 'suspended' : 'approved'} />;
}

function EmptyReviewList({ listName }: { listName: ListName }): ReactNode {
  const { emptyState, permission, roleMissingMessage } = LISTS[listName];
  const isPermitted = usePermission(permission);
  if (useIsAwaitingFirstSync() && isPermitted)
    return (
      <EmptyState
        icon={CloudDownload}
        tone="neutral"
        title="Not loaded yet"
        message="Reviews appear once this phone has reached the team server."
      />
    );
  return (
    <EmptyState
      {...emptyState}
      message={isPermitted ? emptyState.message : roleMissingMessage}
      action={{ label: 'Go to the Library', onPress: () => router.navigate('/') }}
    />
  );
}

function ReviewList({ listName }: { listName: ListName }): ReactNode {
  const { listReviews } = LISTS[listName];
  const now = useCurrentTime();
  const { query, loadMore } = usePagedQuery(['reviewRows', listName], async (client, limit) =>
    markSuspendedRows(client, await listReviews(client, limit)),
  );
  if (!query.isSuccess) return <QueryFallback query={query} />;
  return (
    <GroupedList
      items={query.data}
      getKey={(row) => row.submissionId}
      renderItem={(row) => (
        <RevisionRow
          code={row.code}
          revisionNumber={row.revisionNumber}
          title={row.title}
          description={row.changeSummary}
          badges={<RowBadge row={row} />}
          caption={`${row.submitterName} · ${formatRelativeTime(row.submittedAtMs, now)}`}
          onPress={() => router.navigate(routes.review(row))}
        />
      )}
      onEndReached={loadMore}
      header={
        <View style={styles.banners}>
          <SyncBanner />
        </View>
      }
      empty={<EmptyReviewList listName={listName} />}
    />
  );
}

export function ReviewsScreen(): ReactNode {
  const [listName, setListName] = useState<ListName>(usePermission('approve') ? 'pending' : 'submitted');
  return (
    <Screen>
      <TabHeader title="Reviews" caption={useWorkspaceCaption()} />
      <View style={styles.listSwitch}>
        <SegmentedControl<ListName> options={LIST_OPTIONS} value={listName} onChange={setListName} />
      </View>
      <ReviewList key={listName} listName={listName} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listSwitch: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  // The banners scroll with the list, since in large text they can fill a small screen. They bring their own margin.
  banners: { marginHorizontal: -SCREEN_MARGIN },
});

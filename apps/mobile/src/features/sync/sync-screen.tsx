import {
  getSyncStatus,
  listRecoveredItems,
  listWaitingItems,
  makeJobsDue,
  type Client,
  type RecoveredItem,
  type SyncStatus,
  type WaitingItem,
} from '@sop/client';
import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useIsTeam, useTeamQuery } from '../../data/use-team-query';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { EmptyStateScreen } from '../../ui/empty-state-screen';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { RecoveredSection } from './recovered-section';
import { useSyncPhase, type SyncPhase } from './sync-phase';
import { SyncSummary } from './sync-summary';
import { CHANGE_LABELS, formatJobFailure } from './sync-texts';

const TITLE = 'Sync';

interface SyncOverview {
  status: SyncStatus;
  waitingItems: WaitingItem[];
  recoveredItems: RecoveredItem[];
}

async function getSyncOverview(client: Client): Promise<SyncOverview> {
  return {
    status: await getSyncStatus(client),
    waitingItems: await listWaitingItems(client),
    recoveredItems: await listRecoveredItems(client),
  };
}

/** Returns null when the summary above the list already gives the reason. */
function formatWaitingReason({ kind, failureReason }: WaitingItem): string | null {
  if (failureReason === null || failureReason === 'unreachable' || failureReason === 'session_ended')
    return null;
  if (kind === 'photoDownload' && failureReason === 'not_found')
    return 'The phone that took it has not sent it yet.';
  return formatJobFailure(failureReason);
}

function WaitingRow({ item }: { item: WaitingItem }): ReactNode {
  const { sopId, title, kind, count } = item;
  const reason = formatWaitingReason(item);
  const label =
    count > 1 && kind !== 'draftEdited' ? `${CHANGE_LABELS[kind]} (${count})` : CHANGE_LABELS[kind];
  return (
    <ListRow
      icon={kind === 'photoDownload' ? CloudDownload : CloudUpload}
      tone={reason ? 'attention' : 'neutral'}
      title={sopId === null ? 'Team settings' : (title ?? 'A procedure')}
      description={reason ? `${label}\n${reason}` : label}
    />
  );
}

function SyncButton({ status, phase }: { status: SyncStatus; phase: SyncPhase }): ReactNode {
  const client = useClient();
  const { runAction } = useAction();
  if (phase === 'signed_out')
    return <Button label="Sign in again" onPress={() => router.navigate('/sign-in')} style={styles.button} />;
  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      isBusy={status.isSyncRequested}
      onPress={() => runAction(() => makeJobsDue(client))}
      style={styles.button}
    />
  );
}

function TeamSync({ status, waitingItems, recoveredItems }: SyncOverview): ReactNode {
  const phase = useSyncPhase(status);
  return (
    <Screen footer={phase !== 'removed' && <SyncButton status={status} phase={phase} />}>
      <ScreenHeader title={TITLE} />
      <GroupedList
        items={waitingItems}
        getKey={({ sopId, kind, failureReason }) => `${sopId} ${kind} ${failureReason}`}
        renderItem={(item) => <WaitingRow item={item} />}
        header={
          <View style={styles.header}>
            <SyncSummary status={status} phase={phase} />
            {recoveredItems.length > 0 && (
              <RecoveredSection items={recoveredItems} message="These did not reach the team." />
            )}
            {waitingItems.length > 0 && <Section title="Waiting" />}
          </View>
        }
      />
    </Screen>
  );
}

export function SyncScreen(): ReactNode {
  const query = useTeamQuery(['syncOverview'], getSyncOverview);
  if (useIsTeam())
    return query.isSuccess ? (
      <TeamSync {...query.data} />
    ) : (
      <QueryFallbackScreen query={query} title={TITLE} />
    );
  return (
    <EmptyStateScreen
      headerTitle={TITLE}
      icon={Smartphone}
      title="Nothing to sync"
      message="This workspace is on this phone only. Create or join a team to share procedures."
      action={{ label: 'Open Settings', onPress: () => router.dismissTo('/settings') }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: 4, paddingBottom: 10 },
  button: { flex: 1 },
});

import { listRunRows, listUnfinishedRuns, listWaitingHandovers, markSuspendedRows } from '@sop/client';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../data/query-fallback';
import { useClientQuery, usePagedQuery, useWorkspaceCaption } from '../../data/use-client-query';
import { Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { ListGroup } from '../../ui/list';
import { navigateBack, Screen, ScreenHeader, TabHeader } from '../../ui/screen';
import { SCREEN_MARGIN } from '../../ui/theme';
import { SyncBanner } from '../sync/sync-banner';
import { EndedRunRow, UnfinishedRunRow } from './run-rows';

interface RunListProps {
  /** Without it, the list has the runs of every SOP. */
  sopId?: string;
  /** It scrolls with the list, since large text can make it fill a small screen. */
  banner?: ReactNode;
  emptyAction: { label: string; onPress(): void };
}

function RunList({ sopId, banner, emptyAction }: RunListProps): ReactNode {
  const unfinishedQuery = useClientQuery(['unfinishedRuns'], listUnfinishedRuns);
  const handoverQuery = useClientQuery(['waitingHandovers', sopId], async (client) =>
    markSuspendedRows(client, await listWaitingHandovers(client, sopId)),
  );
  const { query: endedQuery, loadMore } = usePagedQuery(['runRows', sopId], async (client, limit) =>
    markSuspendedRows(client, await listRunRows(client, limit, sopId)),
  );
  if (!unfinishedQuery.isSuccess) return <QueryFallback query={unfinishedQuery} />;
  if (!handoverQuery.isSuccess) return <QueryFallback query={handoverQuery} />;
  if (!endedQuery.isSuccess) return <QueryFallback query={endedQuery} />;

  const unfinishedRuns = unfinishedQuery.data.filter((run) => sopId === undefined || run.sopId === sopId);
  const hasRunsToFinish = unfinishedRuns.length + handoverQuery.data.length > 0;
  const pastRows = endedQuery.data.filter(
    (row) => !handoverQuery.data.some(({ runId }) => runId === row.runId),
  );
  const runsToFinish = (
    <View style={styles.header}>
      <Section title="To finish">
        <ListGroup>
          {unfinishedRuns.map((unfinishedRun) => (
            <UnfinishedRunRow key={unfinishedRun.run.id} unfinishedRun={unfinishedRun} />
          ))}
          {handoverQuery.data.map((row) => (
            <EndedRunRow key={row.runId} row={row} />
          ))}
        </ListGroup>
      </Section>
      {pastRows.length > 0 && <Section title="Past runs" />}
    </View>
  );
  const empty = (
    <EmptyState
      icon={ClipboardCheck}
      title="No runs yet"
      message="Run the checklist of an approved procedure. Who ran it, when, and every answer are kept here."
      action={emptyAction}
    />
  );
  return (
    <GroupedList
      items={pastRows}
      getKey={(row) => row.runId}
      renderItem={(row) => <EndedRunRow row={row} />}
      onEndReached={loadMore}
      header={
        <>
          <View style={styles.banner}>{banner}</View>
          {hasRunsToFinish && runsToFinish}
        </>
      }
      empty={hasRunsToFinish ? null : empty}
    />
  );
}

export function RecordsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Records" caption={useWorkspaceCaption()} />
      <RunList
        banner={<SyncBanner />}
        emptyAction={{ label: 'Go to the Library', onPress: () => router.navigate('/') }}
      />
    </Screen>
  );
}

export function SopRecordsScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  return (
    <Screen>
      <ScreenHeader title="Run records" />
      <RunList sopId={sopId} emptyAction={{ label: 'Go back', onPress: navigateBack }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: -SCREEN_MARGIN },
  header: { gap: 20, paddingBottom: 10 },
});

import { getSopHistory, type RevisionSummary } from '@sop/client';
import { formatTitle, type SopState } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery } from '../../data/use-client-query';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SopHeading } from '../../ui/sop/sop-heading';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { routes } from '../navigation/routes';
import { RevisionConflicts } from '../sync/conflict-list';
import { DiscardedRevisionNote, RevisionCard } from './revision-card';
import { TrailList } from './trail-list';

const MARKER_SIZE = 30;

type PaneName = 'revisions' | 'trail';

const PANE_OPTIONS: { value: PaneName; label: string }[] = [
  { value: 'revisions', label: 'Revisions' },
  { value: 'trail', label: 'Full trail' },
];

interface TimelineEntryProps {
  state: SopState;
  summary: RevisionSummary;
  isLast: boolean;
}

function TimelineEntry({ state, summary, isLast }: TimelineEntryProps): ReactNode {
  const styles = useStyles();
  const { revision, status } = summary;
  const isDiscarded = revision.state === 'discarded';
  const isInUse = status === 'approved';
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.rail}>
        {isDiscarded ? (
          <View style={styles.discardedMarker} />
        ) : (
          <View style={[styles.marker, isInUse && styles.markerInUse]}>
            <Text variant="captionStrong" color={isInUse ? 'surface' : 'text'} maxFontSizeMultiplier={1.2}>
              {revision.number}
            </Text>
          </View>
        )}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        {isDiscarded ? (
          <DiscardedRevisionNote revision={revision} />
        ) : (
          <RevisionCard state={state} summary={summary} />
        )}
        <RevisionConflicts state={state} revision={revision} />
      </View>
    </View>
  );
}

export function HistoryScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  const styles = useStyles();
  const [paneName, setPaneName] = useState<PaneName>('revisions');
  const query = useClientQuery(['sopHistory', sopId], (client) => getSopHistory(client, sopId));
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title="History" />;

  const { code, state, revisions } = query.data;
  const header = (
    <View style={styles.header}>
      <SopHeading reference={code} title={formatTitle(query.data)} />
      <SegmentedControl<PaneName> options={PANE_OPTIONS} value={paneName} onChange={setPaneName} />
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title="History">
        <Button
          variant="text"
          label="Audit report"
          onPress={() => router.navigate(routes.auditReport(sopId))}
          style={styles.reportButton}
        />
      </ScreenHeader>
      {paneName === 'trail' ? (
        <TrailList sopId={sopId} state={state} header={header} />
      ) : (
        <CardList
          items={revisions}
          getKey={({ revision }) => revision.id}
          renderItem={(summary, index) => (
            <TimelineEntry state={state} summary={summary} isLast={index === revisions.length - 1} />
          )}
          header={header}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: 12 },
  reportButton: { marginRight: 4 },
  entry: { flexDirection: 'row', gap: 10 },
  rail: { width: MARKER_SIZE, alignItems: 'center', paddingTop: 12 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  markerInUse: { backgroundColor: colors.success },
  discardedMarker: {
    width: 12,
    height: 12,
    marginVertical: 9,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  // The negative margin carries the line across the gap to the next marker.
  line: { flex: 1, width: 2, marginTop: 4, marginBottom: -18, backgroundColor: colors.border },
  content: { flex: 1, gap: 8 },
}));

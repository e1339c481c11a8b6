import { listTrailEntries } from '@sop/client';
import {
  describeTrailEvent,
  formatZonedDateTime,
  type SopState,
  type TrailEntry,
  type TrailEvent,
} from '@sop/domain';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Eraser from 'lucide-react-native/icons/eraser';
import FilePlus from 'lucide-react-native/icons/file-plus';
import GitMerge from 'lucide-react-native/icons/git-merge';
import MessageSquare from 'lucide-react-native/icons/message-square';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import Stamp from 'lucide-react-native/icons/stamp';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../data/query-fallback';
import { usePagedQuery } from '../../data/use-client-query';
import { GroupedList } from '../../ui/grouped-list';
import { Icon, IconTile } from '../../ui/icon';
import { preventLineBreaksInFacts } from '../../ui/prevent-line-breaks';
import { formatCount, Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { routes } from '../navigation/routes';
import { RUN_APPEARANCES } from '../records/run-badges';
import { UnsyncedBadge } from '../sync/unsynced-events';

const EVENT_APPEARANCES: Record<
  Exclude<TrailEvent['kind'], 'checklistRunEnded'>,
  { icon: LucideIcon; tone: Tone }
> = {
  sopCreated: { icon: FilePlus, tone: 'neutral' },
  revisionStarted: { icon: FilePlus, tone: 'neutral' },
  revisionDiscarded: { icon: Eraser, tone: 'neutral' },
  reviewSubmitted: { icon: Send, tone: 'info' },
  reviewWithdrawn: { icon: CircleSlash, tone: 'neutral' },
  reviewApproved: { icon: Stamp, tone: 'success' },
  reviewReturned: { icon: Undo2, tone: 'attention' },
  draftReopened: { icon: PencilLine, tone: 'neutral' },
  revisionSuspended: { icon: OctagonX, tone: 'danger' },
  revisionReinstated: { icon: ShieldCheck, tone: 'success' },
  periodicReviewRecorded: { icon: CalendarCheck, tone: 'primary' },
  sopArchived: { icon: Archive, tone: 'neutral' },
  sopUnarchived: { icon: ArchiveRestore, tone: 'neutral' },
  sopDeleted: { icon: Trash2, tone: 'neutral' },
  sopRestored: { icon: RotateCcw, tone: 'neutral' },
  sopPurged: { icon: Trash2, tone: 'neutral' },
  commentAdded: { icon: MessageSquare, tone: 'neutral' },
  conflictLogged: { icon: GitMerge, tone: 'attention' },
  problemResolved: { icon: Wrench, tone: 'success' },
  revisionAcknowledged: { icon: Signature, tone: 'primary' },
};

function TrailRow({
  state,
  entry: { event, isUnsynced },
}: {
  state: SopState;
  entry: TrailEntry;
}): ReactNode {
  const { title, revision, lines } = describeTrailEvent(state, event);
  const isRun = event.kind === 'checklistRunEnded';
  const { icon, tone } = isRun ? RUN_APPEARANCES[event.run.outcome] : EVENT_APPEARANCES[event.kind];
  const failedCount = isRun
    ? Object.values(event.run.answers).filter(({ result }) => result === 'failed').length
    : 0;
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        {failedCount > 0 && (
          <Text variant="label" color="danger">
            {formatCount(failedCount, 'failed check')}
          </Text>
        )}
        {lines.length > 0 && <Text>{preventLineBreaksInFacts(lines.join('\n'))}</Text>}
        <Text variant="caption" color="textMuted">
          {[revision && `Rev ${revision.number}`, event.actor.name].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatZonedDateTime(event.time)}
        </Text>
        {isUnsynced && <UnsyncedBadge />}
      </View>
    </>
  );
  if (!isRun) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => router.navigate(routes.record(event.id))} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} size={20} color="textMuted" />
      </View>
    </Touchable>
  );
}

interface TrailListProps {
  sopId: string;
  state: SopState;
  header: ReactNode;
}

/** Every event that the member may see, newest first. It loads a page at a time. */
export function TrailList({ sopId, state, header }: TrailListProps): ReactNode {
  const { query, loadMore } = usePagedQuery(['trailEntries', sopId], (client, limit) =>
    listTrailEntries(client, sopId, limit),
  );
  return (
    <GroupedList
      items={query.data ?? []}
      getKey={({ event }) => event.id}
      renderItem={(entry) => <TrailRow state={state} entry={entry} />}
      onEndReached={loadMore}
      header={<View style={styles.header}>{header}</View>}
      empty={query.isSuccess ? null : <QueryFallback query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 10 },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  chevron: { justifyContent: 'center' },
});

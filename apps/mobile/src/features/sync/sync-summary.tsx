import type { SyncStatus } from '@sop/client';
import { formatRelativeTime, formatTime } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../data/use-current-time';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { TotalRow } from '../records/run-totals';
import type { SyncPhase } from './sync-phase';
import { formatJobFailure, PHASE_APPEARANCES } from './sync-texts';

const PHASE_MESSAGES: Record<Exclude<SyncPhase, 'failed'>, string> = {
  removed: 'Its procedures were cleared from this phone. Any work that you had not synced is kept here.',
  signed_out: 'Your sign-in has ended. Your work is saved on this phone, and is sent once you sign in.',
  offline: 'You can keep working. Everything is saved on this phone, and is sent once you have a signal.',
  unreachable:
    'The team server does not answer. You can keep working, and everything is saved on this phone.',
  loading: 'Once they have arrived, they open without a signal.',
  sending: 'They are saved on this phone, and are sent without your help.',
  downloading: 'Once they have arrived, they open without a signal.',
  synced: 'This phone has everything that your team has shared with you.',
};

export function SyncSummary({ status, phase }: { status: SyncStatus; phase: SyncPhase }): ReactNode {
  const now = useCurrentTime();
  const { title, icon, tone } = PHASE_APPEARANCES[phase];
  const { failure, lastSyncedAtMs, isSyncRequested } = status;

  function formatNextRetry(): string | null {
    if (phase === 'offline') return 'When back online';
    if (!failure || phase === 'removed' || phase === 'signed_out') return null;
    return isSyncRequested ? 'Now' : formatTime({ ...now, timeMs: failure.retryAtMs });
  }

  const nextRetryText = formatNextRetry();
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" aria-live="polite" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text>{phase === 'failed' ? failure && formatJobFailure(failure.reason) : PHASE_MESSAGES[phase]}</Text>
      <TotalRow
        label="Last sync"
        value={lastSyncedAtMs === null ? 'Not yet' : formatRelativeTime(lastSyncedAtMs, now)}
      />
      {nextRetryText && <TotalRow label="Next try" value={nextRetryText} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});

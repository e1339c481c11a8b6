import type { SyncStatus } from '@sop/client';
import { formatRelativeTime, formatTime } from '@sop/domain';
import type { ReactNode } from 'react';

import { useCurrentTime } from '../../data/use-current-time';
import { StatusCard } from '../../ui/status-card';
import { ValueRow } from '../../ui/value-row';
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
  const { failure, lastSyncedAtMs, isSyncRequested } = status;

  function formatNextRetry(): string | null {
    if (phase === 'offline') return 'When back online';
    if (!failure || phase === 'removed' || phase === 'signed_out') return null;
    return isSyncRequested ? 'Now' : formatTime({ ...now, timeMs: failure.retryAtMs });
  }

  const message =
    phase === 'failed' ? formatJobFailure(failure?.reason ?? 'device_error') : PHASE_MESSAGES[phase];
  const nextRetryText = formatNextRetry();
  return (
    <StatusCard {...PHASE_APPEARANCES[phase]} message={message}>
      <ValueRow
        label="Last sync"
        value={lastSyncedAtMs === null ? 'Not yet' : formatRelativeTime(lastSyncedAtMs, now)}
      />
      {nextRetryText && <ValueRow label="Next try" value={nextRetryText} />}
    </StatusCard>
  );
}

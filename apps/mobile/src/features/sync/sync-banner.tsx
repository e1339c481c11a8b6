import type { SyncStatus } from '@sop/client';
import { router, useIsFocused } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { BackupBanner } from '../backup/backup-banner';
import { countUnsentChanges, useSyncPhase, type SyncPhase } from './sync-phase';
import { PHASE_APPEARANCES } from './sync-texts';
import { useDelayedFlag } from './use-delayed-flag';
import { useSyncStatus } from './use-sync-status';

/** An ordinary sync, and the one after a reconnect, end sooner than this and show no banner. */
const BANNER_DELAY_MS = 2500;
const IMMEDIATE_PHASES: SyncPhase[] = ['removed', 'signed_out', 'offline'];

const VIEW_ACTION = { label: 'View', onPress: () => router.navigate('/sync') };
const SIGN_IN_ACTION = { label: 'Sign in', onPress: () => router.navigate('/sign-in') };

function formatBannerTitle(phase: SyncPhase, status: SyncStatus): string {
  const unsentCount = countUnsentChanges(status);
  const changesText = formatCount(unsentCount, 'change');
  const { title } = PHASE_APPEARANCES[phase];
  if (phase === 'sending') return `${changesText} waiting to sync.`;
  if (phase === 'downloading')
    return `${formatCount(status.waitingDownloadCount, 'photo')} still to download.`;
  if (unsentCount > 0) return `${title}. ${changesText} saved on this phone.`;
  return phase === 'offline' && status.lastSyncedAtMs !== null
    ? 'Offline. Showing the last sync.'
    : `${title}.`;
}

function TeamSyncBanner({
  status,
  hiddenPhases,
}: {
  status: SyncStatus;
  hiddenPhases: SyncPhase[];
}): ReactNode {
  const phase = useSyncPhase(status);
  // A covered screen's status is stale, so the delay starts when it has the focus again.
  const hasLasted = useDelayedFlag(useIsFocused() && phase !== 'synced', BANNER_DELAY_MS);
  const isPhaseShown = (hasLasted || IMMEDIATE_PHASES.includes(phase)) && !hiddenPhases.includes(phase);
  if (!isPhaseShown && status.recoveredCount === 0) return null;
  return (
    <View aria-live="polite" style={styles.banners}>
      {isPhaseShown && (
        <Banner
          {...PHASE_APPEARANCES[phase]}
          title={formatBannerTitle(phase, status)}
          action={phase === 'signed_out' ? SIGN_IN_ACTION : VIEW_ACTION}
        />
      )}
      {status.recoveredCount > 0 && (
        <Banner
          tone="danger"
          icon={CloudAlert}
          title={`${formatCount(status.recoveredCount, 'item')} did not reach the team.`}
          action={VIEW_ACTION}
        />
      )}
    </View>
  );
}

/** Says what keeps a team, except in `hiddenPhases`, or a backup from being up to date. It brings the screen margin. */
export function SyncBanner({ hiddenPhases = [] }: { hiddenPhases?: SyncPhase[] }): ReactNode {
  const { data: status } = useSyncStatus();
  return (
    <>
      {status && <TeamSyncBanner status={status} hiddenPhases={hiddenPhases} />}
      <BackupBanner />
    </>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});

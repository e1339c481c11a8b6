import type { SopLocation, SyncStatus } from '@sop/client';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { QueryFallback } from '../../data/query-fallback';
import { usePermission } from '../../data/use-permission';
import { useIsTeam } from '../../data/use-team-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScreenScroll } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { CreateOptions, SourceOptions } from '../create/create-options';
import { useCreateSop } from '../create/use-create-sop';
import { SyncBanner } from '../sync/sync-banner';
import { useSyncPhase } from '../sync/sync-phase';
import { PHASE_APPEARANCES } from '../sync/sync-texts';
import { useSyncStatus } from '../sync/use-sync-status';
import { OfflineBanner } from './offline-banner';
import { RemovedMemberState } from './removed-member-state';

interface EmptyLibraryProps {
  sopCounts: Record<SopLocation, number>;
}

function NoProcedures({ sopCounts }: EmptyLibraryProps): ReactNode {
  const createSop = useCreateSop();
  const canEditDrafts = usePermission('editDrafts');
  const canReadDrafts = usePermission('readDrafts');
  const waitingMessage = canReadDrafts
    ? 'They appear here as your team’s authors write them.'
    : 'Once your team approves a procedure, it appears here and opens without a signal.';
  return (
    <>
      <EmptyState
        icon={ClipboardList}
        title={canReadDrafts ? 'No procedures yet' : 'No approved procedures yet'}
        message={
          canEditDrafts
            ? 'Start with a job you know well. You can edit everything afterwards.'
            : waitingMessage
        }
      />
      {canEditDrafts && <CreateOptions onChoose={createSop} />}
      {canEditDrafts && <SourceOptions onChoose={(path) => router.navigate(path)} />}
      {sopCounts.archive > 0 && (
        <Button
          variant="text"
          label={`Open Archive (${sopCounts.archive})`}
          onPress={() => router.navigate('/archive')}
        />
      )}
      {sopCounts.trash > 0 && (
        <Button
          variant="text"
          label={`Open Trash (${sopCounts.trash})`}
          onPress={() => router.navigate('/trash')}
        />
      )}
    </>
  );
}

function FirstSyncState({ status }: { status: SyncStatus }): ReactNode {
  const { colors } = useTheme();
  const canEditDrafts = usePermission('editDrafts');
  const { icon, title } = PHASE_APPEARANCES.loading;
  if (useSyncPhase(status) !== 'loading') {
    return (
      <EmptyState
        icon={icon}
        tone="neutral"
        title="Not loaded yet"
        message={
          canEditDrafts
            ? 'Your team’s procedures appear, and you can write your own, once this phone has reached the team server.'
            : 'Your team’s procedures appear once this phone has reached the team server.'
        }
      />
    );
  }
  return (
    <>
      <EmptyState icon={icon} title={title} message="Once they have arrived, they open without a signal." />
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </>
  );
}

/** Before its first sync, a team's Library is not known to be empty. */
function EmptyTeamContent(props: EmptyLibraryProps): ReactNode {
  const query = useSyncStatus();
  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (query.data.isMemberRemoved) return <RemovedMemberState />;
  return query.data.lastSyncedAtMs === null ? (
    <FirstSyncState status={query.data} />
  ) : (
    <NoProcedures {...props} />
  );
}

export function EmptyLibrary(props: EmptyLibraryProps): ReactNode {
  return (
    <>
      <SyncBanner hiddenPhases={['loading', 'removed']} />
      <ScreenScroll>
        <OfflineBanner />
        {useIsTeam() ? <EmptyTeamContent {...props} /> : <NoProcedures {...props} />}
      </ScreenScroll>
    </>
  );
}

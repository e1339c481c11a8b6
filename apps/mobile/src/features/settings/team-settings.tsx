import type { SyncStatus } from '@sop/client';
import { formatRelativeTime, hasPermission, type ZonedTime } from '@sop/domain';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { useSessionState } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useWorkspace } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { Section } from '../../ui/card';
import { ListGroup, ListRow } from '../../ui/list';
import { formatCount } from '../../ui/text';
import { useIsAwaitingFirstSync, useSyncStatus } from '../sync/use-sync-status';
import { formatRoles } from '../teams/roles';
import { useMembersQuery } from '../teams/use-members-query';
import { useTeamExit } from '../teams/use-team-exit';
import { formatUnsyncedWork } from '../teams/workspace-summaries';
import { WorkspaceNameRow } from './workspace-name-row';

function formatSyncSummary(syncStatus: SyncStatus, now: ZonedTime): string {
  const unsyncedWork = formatUnsyncedWork([{ syncStatus }]);
  if (unsyncedWork) return `Only on this phone: ${unsyncedWork}`;
  if (syncStatus.isMemberRemoved) return 'Stopped';
  if (syncStatus.lastSyncedAtMs === null) return 'Not synced yet';
  return `Last synced: ${formatRelativeTime(syncStatus.lastSyncedAtMs, now)}`;
}

export function TeamSettings(): ReactNode {
  const { member } = useWorkspace();
  const now = useCurrentTime();
  const { data: members } = useMembersQuery();
  const { data: syncStatus } = useSyncStatus();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const isOwner = hasPermission(member, 'manageWorkspace');
  const isRemoved = syncStatus?.isMemberRemoved === true;
  return (
    <Section
      title="Team"
      detail={isRemoved ? 'You are no longer a member' : `You: ${formatRoles(member.roles)}`}
    >
      <ListGroup>
        {isOwner && <WorkspaceNameRow />}
        {!isRemoved && (
          <ListRow
            icon={UsersRound}
            title="Members"
            description={
              isAwaitingFirstSync ? 'Not loaded yet' : members && formatCount(members.length, 'member')
            }
            onPress={() => router.navigate('/members')}
          />
        )}
        {isOwner && (
          <ListRow
            icon={QrCode}
            title="Invites"
            description="Codes that let people join"
            onPress={() => router.navigate('/invites')}
          />
        )}
        {isOwner && (
          <ListRow
            icon={ScrollText}
            title="Member log"
            description="Who joined, left or changed roles"
            onPress={() => router.navigate('/member-log')}
          />
        )}
        <ListRow
          icon={RefreshCw}
          title="Sync"
          description={syncStatus && formatSyncSummary(syncStatus, now)}
          onPress={() => router.navigate('/sync')}
        />
      </ListGroup>
    </Section>
  );
}

export function TeamExitRow(): ReactNode {
  const { client, workspaces } = useSessionState();
  const { runAction } = useAction();
  const { confirmLeave, confirmForget } = useTeamExit();
  const { data: syncStatus } = useSyncStatus();
  const team = workspaces.find((entry) => entry.client === client);
  if (!team || !syncStatus) return null;
  const { icon, title, action } = syncStatus.isMemberRemoved
    ? { icon: Trash2, title: 'Remove from this phone', action: confirmForget }
    : { icon: DoorOpen, title: 'Leave team', action: confirmLeave };
  return (
    <ListGroup>
      <ListRow icon={icon} tone="danger" title={title} onPress={() => runAction(() => action(team))} />
    </ListGroup>
  );
}

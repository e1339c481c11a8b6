import {
  getSyncStatus,
  getWorkspace,
  listMembers,
  subscribeToCommits,
  type OpenWorkspace,
  type Session,
  type SyncStatus,
} from '@sop/client';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Factory from 'lucide-react-native/icons/factory';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useEffect } from 'react';

import { useSession, useSessionState } from '../../data/client-provider';
import { reloadQueries } from '../../data/reload-queries';
import { formatWorkspaceName } from '../../data/use-client-query';
import { formatCount } from '../../ui/text';
import { formatRoles } from './roles';

const SUMMARIES_QUERY_KEY = ['workspaceSummaries'];

export interface WorkspaceSummary {
  storageId: string;
  name: string;
  description: string;
  isActive: boolean;
  isBackupCopy: boolean;
  /** Null for the device-only workspace and for a backup copy. */
  syncStatus: SyncStatus | null;
  memberCount: number;
  isLastOwner: boolean;
}

export async function loadWorkspaceSummary(
  session: Session,
  { storageId, client, team, isBackupCopy = false }: OpenWorkspace,
): Promise<WorkspaceSummary> {
  const workspace = await getWorkspace(client);
  const members = await listMembers(client);
  const syncStatus = team && (await getSyncStatus(client));
  const owners = members.filter(({ roles }) => roles.includes('owner'));
  const teamDescription = syncStatus?.isMemberRemoved
    ? 'You are no longer a member'
    : `Team · ${formatRoles(workspace.member.roles)}`;
  const localDescription = isBackupCopy ? 'Team backup · Read-only' : 'Only on this phone';
  return {
    storageId,
    name: formatWorkspaceName(workspace),
    description: team ? teamDescription : localDescription,
    isBackupCopy,
    isActive: client === session.store.getState().client,
    syncStatus,
    memberCount: members.length,
    isLastOwner: owners.length === 1 && owners[0]?.id === workspace.member.id,
  };
}

export function loadWorkspaceSummaries(session: Session): Promise<WorkspaceSummary[]> {
  return Promise.all(
    session.store.getState().workspaces.map((entry) => loadWorkspaceSummary(session, entry)),
  );
}

/** Observes every workspace that the signed-in account can open. */
export function useWorkspaceSummaries(): UseQueryResult<WorkspaceSummary[]> {
  const session = useSession();
  const { account, workspaces } = useSessionState();
  const queryClient = useQueryClient();
  useEffect(() => {
    const reload = (): void => reloadQueries(queryClient, SUMMARIES_QUERY_KEY);
    reload();
    const unsubscribers = workspaces.map(({ client }) => subscribeToCommits(client, reload));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [workspaces, queryClient]);
  return useQuery({
    queryKey: [...SUMMARIES_QUERY_KEY, account?.serverUrl, account?.user.id],
    queryFn: () => loadWorkspaceSummaries(session),
  });
}

export function getWorkspaceIcon({ syncStatus, isBackupCopy }: WorkspaceSummary): LucideIcon {
  if (isBackupCopy) return ArchiveRestore;
  if (!syncStatus) return Smartphone;
  return syncStatus.isMemberRemoved ? UserRoundX : Factory;
}

/** Returns text such as "3 changes, 1 photo" for the work of `summaries` that is only on this phone, or an empty string. */
export function formatUnsyncedWork(summaries: Pick<WorkspaceSummary, 'syncStatus'>[]): string {
  const counts = [
    ['waitingChangeCount', 'change'],
    ['waitingUploadCount', 'photo'],
    ['recoveredCount', 'recovered item'],
  ] as const;
  return counts
    .flatMap(([key, noun]) => {
      const total = summaries.reduce((sum, { syncStatus }) => sum + (syncStatus?.[key] ?? 0), 0);
      return total > 0 ? formatCount(total, noun) : [];
    })
    .join(', ');
}

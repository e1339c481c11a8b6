import { deleteAccount, getServerApi, signOut } from '@sop/client';
import { ACCOUNT_ENDPOINTS } from '@sop/domain';
import { useState } from 'react';

import { useSession } from '../../data/client-provider';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { showToast } from '../../ui/toast';
import { useRootNavigation } from '../navigation/use-root-navigation';
import {
  formatUnsyncedWork,
  loadWorkspaceSummaries,
  type WorkspaceSummary,
} from '../teams/workspace-summaries';
import { useReloadServerQueries } from './use-server-query';

interface AccountActions {
  confirmSignOut(): Promise<void>;
  confirmSignOutOthers(): Promise<void>;
  confirmDeletion(): Promise<void>;
  /** True from a confirmation until the server has answered. */
  isWaitingForServer: boolean;
}

function formatNames(teams: WorkspaceSummary[]): string {
  return teams.map(({ name }) => name).join(', ');
}

function formatDeletionMessage(teams: WorkspaceSummary[]): string {
  const unsyncedWork = formatUnsyncedWork(teams);
  const abandonedTeams = teams.filter(({ isLastOwner }) => isLastOwner);
  return [
    'You leave all your teams, and they are erased from this phone. Records that you signed keep your name.',
    abandonedTeams.length > 0 &&
      `You are the only member of ${formatNames(abandonedTeams)}, so nobody can open those procedures again.`,
    unsyncedWork && `Work that has not synced is lost: ${unsyncedWork}.`,
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function useAccountActions(): AccountActions {
  const session = useSession();
  const dialogs = useDialogs();
  const { navigateHome } = useRootNavigation();
  const reloadServerQueries = useReloadServerQueries();
  const [isWaitingForServer, setIsWaitingForServer] = useState(false);
  const loadTeams = async (): Promise<WorkspaceSummary[]> =>
    (await loadWorkspaceSummaries(session)).filter(({ syncStatus }) => syncStatus !== null);

  function waitForServer(request: Promise<unknown>): Promise<unknown> {
    setIsWaitingForServer(true);
    return request.finally(() => setIsWaitingForServer(false));
  }

  async function confirmSignOut(): Promise<void> {
    const unsyncedWork = formatUnsyncedWork(await loadTeams());
    const isConfirmed = await dialogs.confirm({
      title: 'Sign out?',
      message: unsyncedWork
        ? `Not synced yet: ${unsyncedWork}. This phone keeps that work for you, hidden from anyone else, until you sign in here again.`
        : 'Nothing is waiting to sync. Your teams are hidden on this phone until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    await waitForServer(signOut(session));
    navigateHome();
  }

  async function confirmSignOutOthers(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Sign out other devices?',
      message:
        'They stop syncing at once, and need a new code from your email. What they already hold stays on them.',
      confirmLabel: 'Sign them out',
    });
    if (!isConfirmed) return;
    await waitForServer(getServerApi(session).call(ACCOUNT_ENDPOINTS.signOutOthers, {}));
    showToast('Your other devices are signed out.');
    await reloadServerQueries();
  }

  async function confirmDeletion(): Promise<void> {
    const teams = await loadTeams();
    const blockingTeams = teams.filter(({ isLastOwner, memberCount }) => isLastOwner && memberCount > 1);
    if (blockingTeams.length > 0) {
      const message = `You are the only owner of ${formatNames(blockingTeams)}. Make another member an owner in Settings, under Members. Then you can delete your account.`;
      return dialogs.showSheet<void>({ title: 'Your team needs an owner', message }, (close) => (
        <Button variant="secondary" label="OK" onPress={close} />
      ));
    }
    const isConfirmed = await dialogs.confirm({
      title: 'Delete your account?',
      message: formatDeletionMessage(teams),
      confirmLabel: 'Delete my account',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await waitForServer(deleteAccount(session));
    navigateHome();
    showToast('Your account is deleted.');
  }

  return { confirmSignOut, confirmSignOutOthers, confirmDeletion, isWaitingForServer };
}

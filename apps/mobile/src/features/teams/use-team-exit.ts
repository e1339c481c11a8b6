import { forgetTeam, leaveTeam, type OpenWorkspace } from '@sop/client';
import { router } from 'expo-router';

import { useSession } from '../../data/client-provider';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { showToast } from '../../ui/toast';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { formatUnsyncedWork, loadWorkspaceSummary } from './workspace-summaries';

interface TeamExit {
  confirmLeave(team: OpenWorkspace): Promise<void>;
  /** For a team that the user is no longer a member of. */
  confirmForget(team: OpenWorkspace): Promise<void>;
}

export function useTeamExit(): TeamExit {
  const session = useSession();
  const dialogs = useDialogs();
  const { navigateHome } = useRootNavigation();

  async function explainLastOwner(name: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Your team needs an owner',
      message: `You are the only owner of ${name}. Make another member an owner, then you can leave.`,
      confirmLabel: 'Open Members',
    });
    if (isConfirmed) router.navigate('/members');
  }

  async function confirmLeave(team: OpenWorkspace): Promise<void> {
    const summary = await loadWorkspaceSummary(session, team);
    if (summary.isLastOwner) return explainLastOwner(summary.name);
    const unsyncedWork = formatUnsyncedWork([summary]);
    const unsyncedText = unsyncedWork && ` Work that has not synced never reaches the team: ${unsyncedWork}.`;
    const isConfirmed = await dialogs.confirm({
      title: `Leave ${summary.name}?`,
      message: `Its procedures are erased from this phone, and you need an invite to come back. Records that you signed keep your name.${unsyncedText}`,
      confirmLabel: 'Leave this team',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveTeam(session, team);
    navigateHome();
    showToast(`You left ${summary.name}.`);
  }

  async function confirmForget(team: OpenWorkspace): Promise<void> {
    const summary = await loadWorkspaceSummary(session, team);
    const unsyncedWork = formatUnsyncedWork([summary]);
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${summary.name} from this phone?`,
      message: unsyncedWork
        ? `Your work that never reached the team is erased: ${unsyncedWork}. This cannot be undone.`
        : 'Its procedures are already erased, and none of your work is left in it.',
      confirmLabel: 'Remove team',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await forgetTeam(session, team.storageId);
    if (summary.isActive) navigateHome();
  }

  return { confirmLeave, confirmForget };
}

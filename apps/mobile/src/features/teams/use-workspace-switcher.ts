import { selectWorkspace } from '@sop/client';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { useSession } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { getWorkspaceIcon, loadWorkspaceSummaries, type WorkspaceSummary } from './workspace-summaries';

/** Returns a function that opens a sheet of the workspaces, and shows the Library of the chosen one. */
export function useWorkspaceSwitcher(): () => void {
  const session = useSession();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const { navigateHome } = useRootNavigation();

  async function chooseWorkspace(): Promise<void> {
    const workspaceChoices = (await loadWorkspaceSummaries(session)).map((summary) => ({
      value: summary,
      label: summary.name,
      description: summary.description,
      icon: getWorkspaceIcon(summary),
      isSelected: summary.isActive,
    }));
    const choice = await dialogs.choose<WorkspaceSummary | 'add'>({
      title: 'Switch workspace',
      choices: [...workspaceChoices, { value: 'add', label: 'Join or create a team', icon: Plus }],
    });
    if (choice === 'add') return router.navigate('/teams');
    if (!choice || choice.isActive) return;
    await selectWorkspace(session, choice.storageId);
    navigateHome();
  }

  return () => runAction(chooseWorkspace);
}

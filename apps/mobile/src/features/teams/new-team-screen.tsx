import { createTeam } from '@sop/client';
import Factory from 'lucide-react-native/icons/factory';
import { useState, type ReactNode } from 'react';

import { useSession } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { TeamNameScreen } from './team-name-screen';

export function NewTeamScreen(): ReactNode {
  const session = useSession();
  const { generateId, device } = useServices();
  const { navigateHome } = useRootNavigation();
  // Every try sends the same id, so a lost answer does not create a second team.
  const [workspaceId] = useState(() => generateId());

  async function submitTeam(name: string): Promise<void> {
    await createTeam(session, name, workspaceId);
    device.playHaptic('success');
    navigateHome();
  }

  return (
    <TeamNameScreen
      icon={Factory}
      title="Create a team"
      message="You are its owner. Invite authors, approvers and readers from Settings."
      initialName=""
      submitLabel="Create team"
      onSubmit={submitTeam}
    />
  );
}
